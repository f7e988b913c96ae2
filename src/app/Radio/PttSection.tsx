import type { ReactElement } from 'react';

import { StepperRow } from '@app/Settings/StepperRow';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { RADIO_MODELS } from '@core/radio/models';
import { PTT_DELAY_RANGE_MS } from '@core/radio/settings';
import { useServices } from '@hooks/useServices';

import { useRadioSettings } from './useRadio';

const DELAYS = [
  { setting: 'pttLeadMs', label: 'Lead time' },
  { setting: 'pttTailMs', label: 'Tail time' },
] as const;

export function PttSection(): ReactElement {
  const { radioSettings } = useServices();
  const settings = useRadioSettings();
  if (!RADIO_MODELS[settings.model].hasPtt) {
    return (
      <Section title="PTT">
        <ListRow title="Use VOX" subtitle={`The ${settings.model} has no PTT over CI-V`} />
      </Section>
    );
  }
  const footer = settings.isPttEnabled
    ? 'The radio is keyed this long before the audio, and stays keyed this long after it. Lengthen the lead for an amplifier.'
    : 'Your radio or interface must key by VOX.';
  return (
    <Section title="PTT" footer={footer}>
      <SwitchRow
        title="PTT over CI-V"
        value={settings.isPttEnabled}
        onValueChange={isPttEnabled => radioSettings.update({ isPttEnabled })}
      />
      {settings.isPttEnabled &&
        DELAYS.map(({ setting, label }) => (
          <StepperRow
            key={setting}
            label={label}
            value={settings[setting]}
            {...PTT_DELAY_RANGE_MS}
            formatValue={delayMs => `${delayMs} ms`}
            onChange={delayMs => radioSettings.update({ [setting]: delayMs })}
          />
        ))}
    </Section>
  );
}
