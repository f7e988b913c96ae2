import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { ListRow } from '@components/ListRow';
import { ScrollContent } from '@components/ScrollContent';
import { Section } from '@components/Section';
import { useServices } from '@hooks/useServices';

import { SharingSwitchRow } from '../Community/SharingSwitchRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountDetailsScreen({ onDeleted }: { onDeleted(): void }): ReactElement {
  const { account } = useServices();
  const { email, isSessionUnsaved } = useStore(account.store);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);

  return (
    <ScrollContent>
      {isSessionUnsaved && (
        <Banner
          kind="warning"
          title="Your sign-in could not be saved"
          message="You will need to sign in again after closing Faintwave."
        />
      )}
      <Section>
        <ListRow icon="account" title="Signed in" subtitle={email ?? undefined} />
      </Section>
      <Section title="Sharing" footer="Your log and your audio never go to the Faintwave server.">
        <SharingSwitchRow setting="pskReportingOn" />
        <SharingSwitchRow setting="presenceOn" />
      </Section>
      <Section>
        <ListRow
          icon="signOut"
          title="Sign out"
          kind="action"
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="delete"
          title="Delete account"
          kind="destructive"
          onPress={() => setOpenSheet('delete')}
        />
      </Section>
      <ConfirmDialog
        isVisible={openSheet === 'signOut'}
        title="Sign out?"
        message="PSK Reporter and Presence turn off, and spots that are still queued are discarded."
        confirmLabel="Sign out and stop sharing"
        onConfirm={() => void account.signOut()}
        onCancel={() => setOpenSheet(null)}
      />
      {openSheet === 'delete' && (
        <DeleteAccountSheet onDeleted={onDeleted} onClose={() => setOpenSheet(null)} />
      )}
    </ScrollContent>
  );
}
