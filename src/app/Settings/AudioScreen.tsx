import type { ReactElement } from 'react';

import { CaptureBanner } from '@components/CaptureBanner';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';

import { DeviceSection } from './DeviceSection';
import { InputLevelSection } from './InputLevelSection';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';
import { TransmitLevelSection } from './TransmitLevelSection';

export function AudioScreen(): ReactElement {
  const navigation = useSettingsNavigation();
  return (
    <SettingsPage>
      <CaptureBanner />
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
