import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="control"
                color={isSelected ? 'onFill' : 'textSecondary'}
                isBold
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    control: { flexDirection: 'row', paddingHorizontal: 3 },
    track: {
      position: 'absolute',
      top: 4,
      bottom: 4,
      left: 0,
      right: 0,
      borderRadius: RADIUS.button + 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    segment: {
      minHeight: 30,
      minWidth: 50,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.button,
    },
    selected: { backgroundColor: colors.accentFill },
  }),
);
