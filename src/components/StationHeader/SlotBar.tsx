import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { getSlotDurationMs, getSlotParity, getSlotStartMs } from '@core/slot';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { useColors } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatUtcTime, PARITY_LABELS } from '@utils/format';

import { LevelMeter } from '../LevelMeter';
import { Text } from '../Text';

const UPDATE_INTERVAL_MS = 250;
const BAR_HEIGHT = 4;
/** The window width that fits the longest status on one line, at a font scale of 1. */
const SINGLE_LINE_MIN_WIDTH = 340;
const TEXT_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

function useActivity(): { label: string; color: ColorName } {
  const { audio, transmit } = useServices();
  const isOnAir = useStore(transmit.store, state => state.onAir !== null || state.isTestToneOn);
  const isCapturing = useStore(audio.store, state => state.status === 'running');
  if (isOnAir) {
    return { label: 'Transmitting', color: 'transmit' };
  }
  return isCapturing
    ? { label: 'Receiving', color: 'accent' }
    : { label: 'Not receiving', color: 'textSecondary' };
}

/** The current slot: activity, parity, UTC, input level and the time that remains. */
export function SlotBar(): ReactElement {
  const colors = useColors();
  const mode = useSetting('defaultMode');
  const nowMs = useCorrectedTime(UPDATE_INTERVAL_MS, useIsFocused());
  const activity = useActivity();
  const { width, fontScale } = useWindowDimensions();
  // Independent of the label, so that a change of activity never moves the decode rows.
  const isStacked = width < SINGLE_LINE_MIN_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const durationMs = getSlotDurationMs(mode);
  const elapsedMs = nowMs - getSlotStartMs(nowMs, mode);
  const remainingSec = Math.ceil((durationMs - elapsedMs) / 1000);

  return (
    <View style={styles.container}>
      <View style={[styles.status, isStacked && styles.stacked]}>
        <Text {...TEXT_PROPS} color={activity.color} isBold style={isStacked && styles.fullLine}>
          {activity.label} · {PARITY_LABELS[getSlotParity(nowMs, mode)]}
        </Text>
        <Text {...TEXT_PROPS} color="textSecondary" isTabular style={styles.time}>
          {formatUtcTime(nowMs)} UTC
        </Text>
        <LevelMeter />
        <Text
          {...TEXT_PROPS}
          aria-label={`${remainingSec} seconds left in this slot`}
          isBold
          isTabular
          style={styles.countdown}
        >
          {remainingSec} s
        </Text>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={2} fill={colors.surfaceElevated} />
        <Rect
          width={`${(elapsedMs / durationMs) * 100}%`}
          height={BAR_HEIGHT}
          rx={2}
          fill={colors[activity.color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  stacked: { flexWrap: 'wrap' },
  fullLine: { width: '100%' },
  time: { flex: 1 },
  countdown: { minWidth: 26, textAlign: 'right' },
});
