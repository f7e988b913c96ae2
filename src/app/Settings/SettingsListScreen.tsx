import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CommunitySettingsSection } from '@app/Community/CommunitySettingsSection';
import { ProSettingsSection } from '@app/Pro/ProSettingsSection';
import { RadioSettingsSection } from '@app/Radio/RadioSettingsSection';
import { ListRow } from '@components/ListRow';
import { Screen } from '@components/Screen';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { useProfile } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

import { summarizeClock } from './clockText';
import { useSettingsNavigation } from './navigation';
import { SettingsPage } from './SettingsPage';
import { useDeviceNames } from './useDeviceNames';

export function SettingsListScreen(): ReactElement {
  return (
    <Screen title="Settings" isColumn>
      <SettingsPage>
        <StationSection />
        <AudioSection />
        <RadioSettingsSection />
        <TxSafetySection />
        <OperatingSection />
        <CommunitySettingsSection />
        <ProSettingsSection />
        <DisplaySection />
        <HelpSection />
      </SettingsPage>
    </Screen>
  );
}

function StationSection(): ReactElement {
  const navigation = useSettingsNavigation();
  const { callsign, grid } = useProfile();
  const openIdentity = (): void => navigation.navigate('Identity');
  return (
    <Section title="Station">
      <ListRow
        icon="callsign"
        title="Callsign"
        value={callsign}
        isValueMono
        onPress={openIdentity}
      />
      <ListRow icon="grid" title="Grid" value={grid} isValueMono onPress={openIdentity} />
    </Section>
  );
}

function AudioSection(): ReactElement {
  const navigation = useSettingsNavigation();
  const { inputName, outputName } = useDeviceNames();
  const openAudio = (): void => navigation.navigate('Audio');
  return (
    <Section title="Audio">
      <ListRow icon="microphone" title="Input" value={inputName} onPress={openAudio} />
      <ListRow icon="speaker" title="Output" value={outputName} onPress={openAudio} />
    </Section>
  );
}

function TxSafetySection(): ReactElement {
  const navigation = useSettingsNavigation();
  const { watchdogMin, maxTxCycles } = useProfile();
  const openSafety = (): void => navigation.navigate('TxSafety');
  return (
    <Section title="TX safety">
      <ListRow icon="watchdog" title="Watchdog" value={`${watchdogMin} min`} onPress={openSafety} />
      <ListRow
        icon="cycles"
        title="Maximum TX cycles"
        value={String(maxTxCycles)}
        onPress={openSafety}
      />
    </Section>
  );
}

function OperatingSection(): ReactElement {
  const navigation = useSettingsNavigation();
  const { cqModifier, cqParity, parkReference } = useProfile();
  const clockSummary = useStore(useServices().clock.store, summarizeClock);
  const parityName = cqParity === 'even' ? 'Even' : 'Odd';
  return (
    <Section title="Operating">
      <ListRow
        icon="station"
        title="Calling CQ"
        value={cqModifier ? `${cqModifier} · ${parityName}` : parityName}
        onPress={() => navigation.navigate('CallingCq')}
      />
      <ListRow
        icon="park"
        title="Park activation"
        value={parkReference || 'Off'}
        isValueMono={parkReference !== ''}
        onPress={() => navigation.navigate('Park')}
      />
      <ListRow
        icon="clock"
        title="Clock"
        value={clockSummary}
        onPress={() => navigation.navigate('Clock')}
      />
    </Section>
  );
}

function DisplaySection(): ReactElement {
  const { profile } = useServices();
  const { compactRows, keepScreenAwake } = useProfile();
  return (
    <Section title="Display">
      <SwitchRow
        icon="compactRows"
        title="Compact rows"
        subtitle="One line for each decode"
        value={compactRows}
        onValueChange={isOn => void profile.update({ compactRows: isOn })}
      />
      <SwitchRow
        icon="screen"
        title="Keep screen awake"
        subtitle="While Faintwave is receiving"
        value={keepScreenAwake}
        onValueChange={isOn => void profile.update({ keepScreenAwake: isOn })}
      />
    </Section>
  );
}

function HelpSection(): ReactElement {
  const navigation = useSettingsNavigation();
  return (
    <Section title="Help">
      <ListRow
        icon="connect"
        title="Connect your radio"
        onPress={() => navigation.navigate('ConnectRadio')}
      />
      <ListRow icon="info" title="About and privacy" onPress={() => navigation.navigate('About')} />
    </Section>
  );
}
