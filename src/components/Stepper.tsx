import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the quantity for screen readers: "Decrease <label>". */
  readonly label: string;
  readonly value: number;
  readonly minimum: number;
  readonly maximum: number;
  readonly step?: number;
  /** Shown under the value. */
  readonly caption?: string;
  readonly formatValue?: (value: number) => string;
  readonly style?: StyleProp<ViewStyle>;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  caption,
  formatValue = String,
  style,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="textPrimary"
        size={18}
        isOutlined
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(value - step, minimum))}
      />
      <View style={styles.value}>
        <Text
          isBold
          isTabular
          isCentered
          aria-live="polite"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatValue(value)}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        color="textPrimary"
        size={18}
        isOutlined
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(value + step, maximum))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexGrow: 1, minWidth: 60 },
});
