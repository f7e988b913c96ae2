import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS } from '@theme/layout';

interface CardProps extends ViewProps {
  /** Tints the card with the accent. */
  readonly isActive?: boolean;
}

export function Card({ isActive = false, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isActive && styles.active, style]} />;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  }),
);
