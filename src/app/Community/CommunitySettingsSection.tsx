import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { useSetting } from '@hooks/useProfile';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';

import { ReportingStatusRow } from './ReportingStatusRow';
import { SharingSwitchRow } from './SharingSwitchRow';

const UNAVAILABLE_MESSAGE =
  'This build has no Faintwave server, so PSK Reporter, presence and accounts are unavailable.';

export function CommunitySettingsSection(): ReactElement {
  const { account } = useServices();
  const navigation = useRootNavigation();
  const email = useStore(account.store, state => state.email);
  const isReportingOn = useSetting('pskReportingOn');
  const isPresenceOn = useSetting('presenceOn');

  if (!account.isAvailable()) {
    return (
      <Section title="Community">
        <ListRow icon="info" title="Not available" subtitle={UNAVAILABLE_MESSAGE} />
      </Section>
    );
  }
  const signedOutHint =
    isReportingOn || isPresenceOn
      ? 'Signed out. Sign in to resume sharing.'
      : 'Free, and only needed for these two.';
  return (
    <Section title="Community">
      <SharingSwitchRow setting="pskReportingOn" />
      {isReportingOn && <ReportingStatusRow />}
      <SharingSwitchRow setting="presenceOn" />
      <ListRow
        icon="account"
        title={email ? 'Account' : 'Sign in'}
        subtitle={email ?? signedOutHint}
        onPress={() => navigation.navigate('Account')}
      />
    </Section>
  );
}
