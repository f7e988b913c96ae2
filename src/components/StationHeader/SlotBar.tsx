import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const durationMs = getSlotDurationMs(mode);
  const elapsedMs = nowMs - getSlotStartMs(nowMs, mode);
  const remainingSec = Math.ceil((durationMs - elapsedMs) / 1000);

  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Text {...TEXT_PROPS} color={activity.color} isBold>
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
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { flex: 1 },
  countdown: { minWidth: 26, textAlign: 'right' },
});
