import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly isSelected: boolean;
  /** `radio` for one option of a choice, `checkbox` for an independent filter. */
  readonly role?: 'radio' | 'checkbox';
  readonly leading?: ReactNode;
  onPress(): void;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  leading,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text
          variant="control"
          color={isSelected ? 'accent' : 'textPrimary'}
          isBold={isSelected}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  }),
);
