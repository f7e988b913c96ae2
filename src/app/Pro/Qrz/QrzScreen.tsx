import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ExplanationRow } from '@app/Settings/ExplanationRow';
import { SettingsPage } from '@app/Settings/SettingsPage';
import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

import { KeyCheckBanner } from './KeyCheckBanner';
import { KeyForm } from './KeyForm';

function StoredKeyControls(): ReactElement {
  const { profile, qrzKey } = useServices();
  const isChecking = useStore(qrzKey.store, state => state.check.status === 'checking');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeKey(): void {
    setIsConfirmingRemoval(false);
    void qrzKey.removeKey();
  }

  return (
    <>
      <Section>
        <SwitchRow
          icon="upload"
          title="Allow uploads"
          value={useSetting('qrzEnabled')}
          onValueChange={isOn => void profile.update({ qrzEnabled: isOn })}
        />
        <ListRow icon="key" title="API key" value="Saved" />
        <ListRow
          icon="delete"
          title="Remove or replace key"
          kind="destructive"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Section>
      <KeyCheckBanner />
      <Button
        label="Test key"
        variant="secondary"
        isLarge
        isBusy={isChecking}
        onPress={() => void qrzKey.checkKey()}
      />
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title="Remove the key?"
        message="Uploads stop until you enter a key again. Your contacts stay, here and on QRZ."
        confirmLabel="Remove key"
        isDestructive
        onConfirm={removeKey}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

export function QrzScreen(): ReactElement {
  const hasKey = useStore(useServices().qrzKey.store, state => state.hasKey);
  return (
    <SettingsPage>
      {hasKey ? <StoredKeyControls /> : <KeyForm />}
      <Section title="How it works">
        <ExplanationRow
          icon="upload"
          title="You choose when"
          text="Open the Log menu and tap Upload to QRZ. QRZ asks for its own paid subscription, XML level or higher."
        />
        <ExplanationRow
          icon="privacy"
          title="Your key stays yours"
          text="It is kept in this device’s keychain and sent only to QRZ. Backups and sync leave it out."
        />
      </Section>
    </SettingsPage>
  );
}
