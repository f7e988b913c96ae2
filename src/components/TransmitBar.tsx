import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { createThemedStyles } from '@hooks/useTheme';
import type { TransmitBlocker } from '@services/station/transmitTypes';
import type { ColorName } from '@theme/colors';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatCountdown } from '@utils/format';

import { Button } from './Button';
import { Switch } from './Switch';
import { Text } from './Text';

const BLOCKER_LABELS: Record<TransmitBlocker, string> = {
  noCallsign: 'Set your callsign first',
  frequencyOutOfRange: 'TX frequency is out of range',
  outOfBand: 'Signal is outside the band',
  dialUnconfirmed: 'Confirm the dial first',
  background: 'Paused in the background',
  interrupted: 'Audio is interrupted',
  outputMissing: 'Output is not connected',
  routeUnknown: 'Checking the audio output',
};

function useTransmitStatus(): { label: string; color: ColorName } {
  const { transmit } = useServices();
  const { isEnabled, blocker, onAir, isTestToneOn } = useStore(transmit.store);
  const txFreqHz = useSetting('txFreqHz');
  // The watchdog countdown changes every second.
  useCorrectedTime(1000, isEnabled);

  if (onAir) {
    return { label: `On air · ${onAir.freqHz} Hz`, color: 'transmit' };
  }
  if (isTestToneOn) {
    return { label: `Test tone · ${txFreqHz} Hz`, color: 'transmit' };
  }
  if (!isEnabled) {
    return { label: `Off · ${txFreqHz} Hz`, color: 'textSecondary' };
  }
  if (blocker) {
    return { label: BLOCKER_LABELS[blocker], color: 'mention' };
  }
  const remainingMs = transmit.getWatchdogRemainingMs();
  if (remainingMs === 0) {
    return { label: 'Paused until you tap', color: 'mention' };
  }
  return { label: `Watchdog in ${formatCountdown(remainingMs)}`, color: 'textSecondary' };
}

interface TransmitBarProps {
  /** Otherwise the bar shows only while TX is enabled. */
  readonly isAlwaysVisible?: boolean;
}

export function TransmitBar({ isAlwaysVisible = false }: TransmitBarProps): ReactElement | null {
  const styles = useStyles();
  const { transmit } = useServices();
  const isEnabled = useStore(transmit.store, state => state.isEnabled);
  const status = useTransmitStatus();
  if (!isEnabled && !isAlwaysVisible) {
    return null;
  }
  return (
    <View style={[styles.bar, status.color === 'transmit' && styles.onAir]}>
      <Switch
        label="TX Enable"
        value={isEnabled}
        onValueChange={value => transmit.setEnabled(value)}
      />
      <View style={styles.labels}>
        <Text variant="control" isBold maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          TX Enable
        </Text>
        <Text
          variant="caption"
          color={status.color}
          isBold={status.color !== 'textSecondary'}
          isTabular
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {status.label}
        </Text>
      </View>
      <Button
        label="Halt TX"
        icon="stop"
        variant={isEnabled ? 'danger' : 'dangerOutline'}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => transmit.halt()}
        style={styles.halt}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    onAir: { backgroundColor: colors.transmitTint },
    halt: { paddingHorizontal: SPACING.md },
    labels: { flex: 1 },
  }),
);
