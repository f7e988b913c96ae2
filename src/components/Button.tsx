import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerOutline';

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'label', ColorName>> = {
  primary: { fill: 'accentFill', border: 'accentFill', label: 'onFill' },
  secondary: { fill: 'background', border: 'border', label: 'accent' },
  plain: { fill: 'transparent', border: 'transparent', label: 'accent' },
  danger: { fill: 'dangerFill', border: 'dangerFill', label: 'onFill' },
  dangerOutline: { fill: 'background', border: 'border', label: 'transmit' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** For a screen's main action. */
  readonly isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly maxFontScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLarge = false,
  isBusy = false,
  maxFontScale,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, border, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant={isLarge ? 'body' : 'control'}
        color={labelColor}
        isBold
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
});
