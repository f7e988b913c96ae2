import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import {
  MAX_FONT_SCALE,
  MONO_BOLD_FONT,
  MONO_FONT,
  TEXT_VARIANTS,
  type TextVariant,
} from '@theme/typography';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isBold?: boolean;
  /** For callsigns, grids and messages. */
  readonly isMono?: boolean;
  /** Equal-width digits, for numbers that change or align. */
  readonly isTabular?: boolean;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isBold = false,
  isMono = false,
  isTabular = false,
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isMono && (isBold ? styles.monoBold : styles.mono),
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  // Each weight is its own family; Android ignores a custom font that has a bold fontWeight.
  mono: { fontFamily: MONO_FONT, fontWeight: 'normal' },
  monoBold: { fontFamily: MONO_BOLD_FONT, fontWeight: 'normal' },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
