import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { useServices } from '@hooks/useServices';

import { DeviceSection } from './DeviceSection';
import { InputLevelSection } from './InputLevelSection';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';
import { TransmitLevelSection } from './TransmitLevelSection';

function CaptureProblemBanner(): ReactElement | null {
  const { audio, audioRoutes } = useServices();
  const { permission, status } = useStore(audio.store);
  if (permission !== null && permission !== 'granted') {
    const action =
      permission === 'denied'
        ? { label: 'Open settings', onPress: () => void audio.openSystemSettings() }
        : { label: 'Allow', onPress: () => void audio.requestPermission() };
    return (
      <Banner
        kind="error"
        icon="microphoneOff"
        title="Microphone access is off"
        message="Faintwave needs it for every input, USB included."
        action={action}
      />
    );
  }
  if (status === 'interrupted') {
    return (
      <Banner
        kind="warning"
        title="Another app is using the audio"
        action={{ label: 'Listen', onPress: () => audioRoutes.clearInterruption() }}
      />
    );
  }
  if (status === 'stalled' || status === 'failed') {
    return (
      <Banner
        kind="error"
        title="No audio from the input"
        message="Check the cable, close other apps that record, or choose another input."
        action={{ label: 'Try again', onPress: () => audio.restartCapture() }}
      />
    );
  }
  return null;
}

export function AudioScreen(): ReactElement {
  const navigation = useSettingsNavigation();
  return (
    <SettingsPage>
      <CaptureProblemBanner />
      <DeviceSection direction="input" />
      <InputLevelSection />
      <DeviceSection direction="output" />
      <TransmitLevelSection />
      <Section footer="Turn on Do Not Disturb while you operate: VOX transmits every sound, ringtones too.">
        <ListRow
          icon="connect"
          title="Connect your radio"
          onPress={() => navigation.navigate('ConnectRadio', undefined, { pop: true })}
        />
      </Section>
    </SettingsPage>
  );
}
