import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExplanationRow } from '@app/Settings/ExplanationRow';
import { SettingsPage } from '@app/Settings/SettingsPage';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

import { describeSync } from './syncText';

export function CloudSyncScreen(): ReactElement {
  const { profile, sync } = useServices();
  const state = useStore(sync.store);
  const { kind, icon, title, message } = describeSync(state);
  return (
    <SettingsPage>
      <Section>
        <SwitchRow
          icon="cloud"
          title="Sync this log"
          subtitle="With your other iPhones and iPads"
          value={useSetting('syncEnabled')}
          onValueChange={isOn => void profile.update({ syncEnabled: isOn })}
        />
      </Section>
      {state.status !== 'off' && (
        <>
          <Banner kind={kind} icon={icon} title={title} message={message} />
          <Button
            label="Sync now"
            icon="refresh"
            variant="secondary"
            isLarge
            isBusy={state.status === 'syncing'}
            onPress={() => void sync.syncNow()}
          />
        </>
      )}
      <Section title="How it works">
        <ExplanationRow
          icon="privacy"
          title="Private"
          text="Contacts go to your own iCloud account, never to us. Settings and your QRZ key stay on this device."
        />
        <ExplanationRow
          icon="log"
          title="One log"
          text="New contacts, edits and deletions reach every device. If two devices change one contact, the later change is kept."
        />
        <ExplanationRow
          icon="backup"
          title="Keep a backup too"
          text="Restoring a backup brings its contacts back on every device, and deletes none from iCloud."
        />
      </Section>
    </SettingsPage>
  );
}
