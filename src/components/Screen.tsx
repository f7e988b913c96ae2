import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@hooks/useTheme';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@theme/layout';

import { Text } from './Text';

interface ScreenProps {
  readonly title?: string;
  /** Buttons beside the title. */
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of a screen that has no native header. It keeps content below the status bar. */
export function Screen({ title, actions, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {title ? (
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      minHeight: MIN_TOUCH_SIZE + SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: SPACING.sm,
      paddingTop: SPACING.xs,
    },
    title: { flex: 1 },
  }),
);
