import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoreButtonProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly icon: 'chevronUp' | 'chevronDown';
  onPress(): void;
}

/** Sits below a scroll view that overflows, since iOS hides an idle scroll indicator. */
export function MoreButton({ label, icon, onPress }: MoreButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="caption" color="accent" isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          More
        </Text>
        <Icon name={icon} size={16} color="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // The touch target overlaps the scroll view, to leave it more height.
    target: {
      minHeight: MIN_TOUCH_SIZE,
      alignSelf: 'center',
      justifyContent: 'flex-end',
      marginTop: -SPACING.lg,
      paddingBottom: 2,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
      paddingVertical: 1,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
