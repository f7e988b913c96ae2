import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';
import { useColors } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import { Icon } from './Icon';

/** The level at which each bar lights. */
const BAR_THRESHOLDS_DBFS = [-75, -62, -50, -38, -24, -12];

/** The microphone indicator with the input level. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const { audio } = useServices();
  const isCapturing = useStore(audio.store, state => state.status === 'running');
  const isClipping = useStore(audio.levelStore, state => state.advice === 'clipping');
  const litBarCount = useStoreWhileFocused(
    audio.levelStore,
    ({ rmsDbfs }) => BAR_THRESHOLDS_DBFS.filter(dbfs => rmsDbfs !== null && rmsDbfs >= dbfs).length,
  );
  const litColor = isClipping ? colors.transmit : colors.accent;

  return (
    <View
      accessible
      role="img"
      aria-label={isCapturing ? 'Microphone on' : 'Microphone off'}
      style={styles.meter}
    >
      <Icon name={isCapturing ? 'microphone' : 'microphoneOff'} size={14} />
      <View style={styles.bars}>
        {BAR_THRESHOLDS_DBFS.map((dbfs, index) => (
          <View
            key={dbfs}
            style={[
              styles.bar,
              {
                backgroundColor:
                  isCapturing && index < litBarCount ? litColor : colors.surfaceElevated,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 4, height: 11, borderRadius: 1 },
});
