import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { Section } from '@components/Section';

import { ExplanationRow } from './ExplanationRow';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';

export function ConnectRadioScreen(): ReactElement {
  const navigation = useSettingsNavigation();
  return (
    <SettingsPage>
      <Section title="1. Connect the audio">
        <ExplanationRow
          icon="connect"
          title="With a cable"
          text="Plug in the radio’s USB port or a USB audio interface, then choose it under Audio. A phone may need a USB adapter."
        />
        <ExplanationRow
          icon="microphone"
          title="Without a cable"
          text="Put this device beside the radio’s speaker in a quiet room. That is enough to start listening."
        />
      </Section>
      <Section title="2. Set up the radio">
        <ExplanationRow
          icon="radio"
          title="Upper sideband, widest filter"
          text="Use upper sideband or its data mode on every band. Turn off noise reduction, notch and speech compression."
        />
        <ExplanationRow
          icon="station"
          title="Match the dial"
          text="Tune to the frequency at the top of the Station tab. It is the one that goes in your log."
        />
        <ExplanationRow
          icon="speaker"
          title="Turn on VOX"
          text="The audio keys your radio, so any sound can go on the air. Turn on Do Not Disturb and silence keyboard clicks."
        />
      </Section>
      <Section title="3. Set the levels">
        <ExplanationRow
          icon="tune"
          title="Receive, then transmit"
          text="Adjust the radio’s audio until the meter says the level is good. Then send the test tone into a dummy load, and raise the TX level until the ALC meter barely moves."
        />
      </Section>
      <Button
        label="Set up audio"
        isLarge
        onPress={() => navigation.navigate('Audio', undefined, { pop: true })}
      />
    </SettingsPage>
  );
}
