import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSettingsNavigation } from '@app/Settings/navigation';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import type { ProFeature } from '@core/pro/features';
import { useSetting } from '@hooks/useProfile';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';

import { FEATURE_LABELS } from './featureLabels';
import { LockedRow } from './LockedRow';
import { useIsQrzReady } from './Qrz/useIsQrzReady';
import { describeSync } from './syncText';

function AutoReplyRow(): ReactElement {
  const { profile } = useServices();
  return (
    <SwitchRow
      {...FEATURE_LABELS.autoReply}
      value={useSetting('autoReply')}
      onValueChange={isOn => void profile.update({ autoReply: isOn })}
    />
  );
}

interface PageRowProps {
  readonly feature: ProFeature;
  readonly page: 'MessageLoop' | 'Qrz' | 'CloudSync';
  readonly value: string;
}

function PageRow({ feature, page, value }: PageRowProps): ReactElement {
  const navigation = useSettingsNavigation();
  const { icon, title } = FEATURE_LABELS[feature];
  return (
    <ListRow icon={icon} title={title} value={value} onPress={() => navigation.navigate(page)} />
  );
}

export function ProSettingsSection(): ReactElement {
  const navigation = useRootNavigation();
  const { automation, entitlement, sync } = useServices();
  const isPro = useStore(entitlement.store, state => state.entitlement.pro);
  const loopValue = useStore(automation.store, state => (state.loop ? 'Running' : 'Off'));
  const qrzValue = useIsQrzReady() ? 'On' : 'Off';
  const syncValue = useStore(sync.store, state => describeSync(state).summary);

  function renderRow(feature: ProFeature, unlockedRow: ReactElement): ReactElement | null {
    if (!entitlement.deviceFeatures.includes(feature)) {
      return null;
    }
    return entitlement.isUnlocked(feature) ? (
      unlockedRow
    ) : (
      <LockedRow {...FEATURE_LABELS[feature]} />
    );
  }

  return (
    <Section title="Pro">
      {renderRow('autoReply', <AutoReplyRow />)}
      {renderRow(
        'messageLoop',
        <PageRow feature="messageLoop" page="MessageLoop" value={loopValue} />,
      )}
      {renderRow('qrzLogbook', <PageRow feature="qrzLogbook" page="Qrz" value={qrzValue} />)}
      {renderRow('cloudSync', <PageRow feature="cloudSync" page="CloudSync" value={syncValue} />)}
      <ListRow
        icon="pro"
        title="Faintwave Pro"
        subtitle={isPro ? 'Unlocked' : 'Buy or restore'}
        onPress={() => navigation.navigate('Pro')}
      />
    </Section>
  );
}
