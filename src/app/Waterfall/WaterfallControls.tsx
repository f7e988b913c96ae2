import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { Stepper } from '@components/Stepper';
import { Text } from '@components/Text';
import { MAX_RX_FREQ_HZ, MAX_TX_FREQ_HZ, MIN_TX_FREQ_HZ } from '@core/profile';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { usePlatform } from '@hooks/usePlatform';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import type { ClearSearchResult } from '@services/waterfall/WaterfallService';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

const FREQ_STEP_HZ = 10;
const RESULT_TIMEOUT_MS = 6000;

function formatHz(freqHz: number): string {
  return `${freqHz} Hz`;
}

function describeSearch({ outcome, parity }: ClearSearchResult): string {
  switch (outcome) {
    case 'moved':
      return `Moved to a frequency clear in ${parity} slots.`;
    case 'alreadyClear':
      return `You are already clear in ${parity} slots.`;
    case 'quietest':
      return `Nothing is clear in ${parity} slots. This is the quietest.`;
    case 'unheard':
      return `Listen to one whole ${parity} slot, then try again.`;
  }
}

function AdjustmentRow(): ReactElement {
  const { profile, waterfall } = useServices();
  const rxFreqHz = useSetting('rxFreqHz');
  const contrast = useSetting('waterfallContrast');
  return (
    <View style={[styles.row, styles.adjustments]}>
      <Stepper
        label="receive frequency"
        caption="Receive"
        formatValue={formatHz}
        value={rxFreqHz}
        minimum={0}
        maximum={MAX_RX_FREQ_HZ}
        step={FREQ_STEP_HZ}
        onChange={freqHz => waterfall.setRxFreq(freqHz)}
        style={styles.stepper}
      />
      <Stepper
        label="contrast"
        caption="Contrast"
        value={contrast}
        minimum={1}
        maximum={10}
        onChange={waterfallContrast => void profile.update({ waterfallContrast })}
        style={styles.stepper}
      />
    </View>
  );
}

export function WaterfallControls(): ReactElement {
  const { clock } = usePlatform();
  const { waterfall } = useServices();
  const txFreqHz = useSetting('txFreqHz');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [lastSearch, setLastSearch] = useState<ClearSearchResult | null>(null);
  useEffect(
    () => (lastSearch ? clock.startTimer(() => setLastSearch(null), RESULT_TIMEOUT_MS) : undefined),
    [clock, lastSearch],
  );
  const search = lastSearch?.txFreqHz === txFreqHz ? lastSearch : null;
  const isClear = search?.outcome === 'moved' || search?.outcome === 'alreadyClear';
  const resultColor = isClear ? 'accent' : 'mention';
  const resultText = search ? describeSearch(search) : undefined;
  useAnnouncement(resultText);

  return (
    <View style={styles.controls}>
      {isAdjusting && <AdjustmentRow />}
      <View style={styles.row}>
        <Stepper
          label="transmit frequency"
          caption="Transmit"
          formatValue={formatHz}
          value={txFreqHz}
          minimum={MIN_TX_FREQ_HZ}
          maximum={MAX_TX_FREQ_HZ}
          step={FREQ_STEP_HZ}
          onChange={freqHz => waterfall.setTxFreq(freqHz)}
          style={styles.stepper}
        />
        <Button
          label="Find clear"
          variant="secondary"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => setLastSearch(waterfall.selectClearFrequency())}
          style={styles.findClear}
        />
        <IconButton
          icon="tune"
          label="Contrast and receive frequency"
          color={isAdjusting ? 'accent' : 'textPrimary'}
          isOutlined
          aria-expanded={isAdjusting}
          onPress={() => setIsAdjusting(!isAdjusting)}
        />
      </View>
      <Text
        variant="caption"
        color={search ? resultColor : 'textSecondary'}
        isCentered
        aria-live="polite"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {resultText ?? 'Tap to set transmit. Press and hold to set receive.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  adjustments: { flexWrap: 'wrap' },
  stepper: { flexGrow: 1 },
  findClear: { flexGrow: 2, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
