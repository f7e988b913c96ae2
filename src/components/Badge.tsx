import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useTheme';
import { type Tone, TONE_COLORS } from '@theme/colors';
import { RADIUS } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { Text } from './Text';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  /** For a badge on a background of the same tint. */
  readonly isSolid?: boolean;
}

export function Badge({ label, tone = 'neutral', isSolid = false }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[isSolid ? foreground : tint] }]}>
      <Text
        variant="caption"
        color={isSolid ? 'background' : foreground}
        isBold
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: 6, paddingVertical: 1 },
});
