import type { ReactElement } from 'react';

import { findBandName } from '@core/band';
import { STANDARD_DIALS } from '@core/dialFrequency';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { formatBand, formatMHz } from '@utils/format';

import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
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
        Choose the frequency on your radio’s dial, in USB. It goes into your log.
      </Text>
      <Section footer="These are the usual frequencies. Check what your licence allows.">
        {standardDialsHz.map(freqHz => (
          <ListRow
            key={freqHz}
            title={formatBand(findBandName(freqHz) ?? '')}
            value={`${formatMHz(freqHz)} MHz`}
            isSelected={freqHz === dialFreqHz}
            onPress={() => selectDial(freqHz)}
          />
        ))}
      </Section>
      <CustomDialForm onSubmit={selectDial} />
    </Sheet>
  );
}
