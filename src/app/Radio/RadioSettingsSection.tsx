import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { FEATURE_LABELS } from '@app/Pro/featureLabels';
import { LockedRow } from '@app/Pro/LockedRow';
import { useSettingsNavigation } from '@app/Settings/navigation';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { useIsUnlocked } from '@hooks/useIsUnlocked';
import { usePlatform } from '@hooks/usePlatform';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { SYSTEM_AUDIO_DEVICE } from '@platform/SystemAudio';

import { LINK_LABELS } from './radioText';
import { useRadioLink } from './useRadio';

interface PageRowProps {
  readonly feature: 'radioControl' | 'bandHopping';
  readonly page: 'RadioControl' | 'BandHopping';
  readonly value: string;
}

function PageRow({ feature, page, value }: PageRowProps): ReactElement {
  const navigation = useSettingsNavigation();
  const labels = FEATURE_LABELS[feature];
  if (!useIsUnlocked(feature)) {
    return <LockedRow {...labels} />;
  }
  return <ListRow {...labels} value={value} onPress={() => navigation.navigate(page)} />;
}

function SystemAudioRow(): ReactElement {
  const { systemAudio } = usePlatform();
  const { profile } = useServices();
  const inputDevice = useSetting('inputDevice');
  const isUnlocked = useIsUnlocked('systemAudio');
  const labels = FEATURE_LABELS.systemAudio;
  if (!systemAudio) {
    return (
      <ListRow {...labels} subtitle="Needs Windows, or macOS 14.2 or later" value="Unavailable" />
    );
  }
  if (!isUnlocked) {
    return <LockedRow {...labels} />;
  }
  return (
    <SwitchRow
      {...labels}
      value={inputDevice?.id === SYSTEM_AUDIO_DEVICE.id}
      onValueChange={isOn =>
        void profile.update({ inputDevice: isOn ? SYSTEM_AUDIO_DEVICE : null })
      }
    />
  );
}

export function RadioSettingsSection(): ReactElement | null {
  const { bandHop, entitlement } = useServices();
  const link = useRadioLink();
  const isHopping = useStore(bandHop.store, state => state.isRunning);
  if (!entitlement.deviceFeatures.includes('radioControl')) {
    return null;
  }
  return (
    <Section title="Radio" footer="The Escape key halts TX from any screen.">
      <PageRow feature="radioControl" page="RadioControl" value={LINK_LABELS[link.state]} />
      <PageRow feature="bandHopping" page="BandHopping" value={isHopping ? 'Running' : 'Off'} />
      <SystemAudioRow />
    </Section>
  );
}
