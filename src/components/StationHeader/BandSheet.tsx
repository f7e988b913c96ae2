import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findBandName } from '@core/band';
import { STANDARD_DIALS } from '@core/dialFrequency';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_DETAIL_FONT_SCALE } from '@theme/typography';
import { formatBand, formatMHz } from '@utils/format';

import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CustomDialForm } from './CustomDialForm';

interface BandSheetProps {
  readonly isVisible: boolean;
  onClose(): void;
}

export function BandSheet({ isVisible, onClose }: BandSheetProps): ReactElement {
  const { tuning } = useServices();
  const mode = useSetting('defaultMode');
  const dialFreqHz = useSetting('dialFreqHz');
  const standardDialsHz = STANDARD_DIALS.map(dial => dial[mode]).filter(freqHz => freqHz !== null);

  function selectDial(freqHz: number): void {
    tuning.selectDial(freqHz);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={`Band for ${mode}`} onClose={onClose}>
      <Text variant="control" color="textSecondary">
        Choose the frequency on your radio’s dial, in USB. Check that your licence covers it.
      </Text>
      <View role="radiogroup" aria-label="Band" style={styles.tiles}>
        {standardDialsHz.map(freqHz => (
          <Touchable
            key={freqHz}
            role="radio"
            aria-checked={freqHz === dialFreqHz}
            onPress={() => selectDial(freqHz)}
            style={styles.tileTarget}
          >
            <Card isActive={freqHz === dialFreqHz} style={styles.tile}>
              <Text
                color={freqHz === dialFreqHz ? 'accent' : 'textPrimary'}
                isBold
                isCentered
                maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
              >
                {formatBand(findBandName(freqHz) ?? '')}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                isTabular
                isCentered
                maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
              >
                {formatMHz(freqHz)} MHz
              </Text>
            </Card>
          </Touchable>
        ))}
      </View>
      <CustomDialForm onSubmit={selectDial} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  tileTarget: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
