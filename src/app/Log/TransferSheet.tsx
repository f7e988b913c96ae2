import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ExportScopes } from '@app/Pro/ExportScopes';
import { RestoreSyncNotice } from '@app/Pro/RestoreSyncNotice';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';
import { useServices } from '@hooks/useServices';
import type { TransferKind, TransferState } from '@services/log/LogTransferService';
import { formatCount } from '@utils/format';

import { ImportResult } from './ImportResult';
import { RestorePreview } from './RestorePreview';
import { NEWER_DATABASE_TEXT } from './UnreadableLog';

const UNCHANGED = 'Your log and settings are unchanged.';

const TEXTS: Record<TransferKind, Record<'running' | 'failed' | 'consequence', string>> = {
  import: {
    running: 'Importing',
    failed: 'Import failed',
    consequence: 'Import the file again to continue. Contacts already added are skipped.',
  },
  export: { running: 'Exporting', failed: 'Export failed', consequence: 'No file was shared.' },
  backup: { running: 'Backing up', failed: 'Backup failed', consequence: 'No backup was made.' },
  validate: { running: 'Checking the backup', failed: 'Cannot restore', consequence: UNCHANGED },
  restore: { running: 'Restoring', failed: 'Restore failed', consequence: UNCHANGED },
};

type Failure = Extract<TransferState, { status: 'failed' }>;

function describeFailure({ kind, cause, message }: Failure): { title: string; message: string } {
  switch (cause) {
    case 'invalidFile':
      return { title: message, message: UNCHANGED };
    case 'newerDatabase':
      return NEWER_DATABASE_TEXT;
    case 'storage':
      return {
        title: TEXTS[kind].consequence,
        message: `Check that the device has free storage. (${message})`,
      };
  }
}

interface TransferSheetProps {
  readonly isChoosingScope: boolean;
  onCloseScope(): void;
}

/** One sheet for every step of an import, export, backup or restore. */
export function TransferSheet({ isChoosingScope, onCloseScope }: TransferSheetProps): ReactElement {
  const { logTransfer } = useServices();
  const state = useStore(logTransfer.store);
  const dismiss = (): void => logTransfer.dismissResult();
  const doneButton = <Button label="Done" isLarge onPress={dismiss} />;

  switch (state.status) {
    case 'idle':
      return (
        <Sheet isVisible={isChoosingScope} title="Export ADIF" onClose={onCloseScope}>
          <ExportScopes onClose={onCloseScope} />
        </Sheet>
      );
    case 'running':
      return (
        <Sheet isVisible title={TEXTS[state.kind].running}>
          <ProgressBar label={TEXTS[state.kind].running} fraction={state.percent / 100} />
          <Text color="textSecondary" isTabular>
            {state.percent}%
          </Text>
          <Button
            label="Cancel"
            variant="secondary"
            isLarge
            onPress={() => logTransfer.cancelJob()}
          />
        </Sheet>
      );
    case 'imported':
      return (
        <Sheet
          isVisible
          title={state.summary.isCancelled ? 'Import cancelled' : 'Import finished'}
          onClose={dismiss}
        >
          <ImportResult summary={state.summary} />
          {doneButton}
        </Sheet>
      );
    case 'shared':
      return (
        <Sheet
          isVisible
          title={state.kind === 'export' ? 'Export finished' : 'Backup finished'}
          onClose={dismiss}
        >
          <Banner
            kind="success"
            title={formatCount(state.contactCount, 'contact')}
            message={state.fileName}
          />
          {doneButton}
        </Sheet>
      );
    case 'validated':
      return (
        <Sheet isVisible title="Restore this backup?" onClose={dismiss}>
          <RestorePreview backup={state.backup} currentCount={state.currentCount} />
          <RestoreSyncNotice />
          <Button
            label="Replace log and settings"
            variant="danger"
            isLarge
            onPress={() => void logTransfer.confirmRestore()}
          />
          <Button label="Cancel" variant="secondary" isLarge onPress={dismiss} />
        </Sheet>
      );
    case 'restored':
      return (
        <Sheet isVisible title="Backup restored" onClose={dismiss}>
          <Banner
            kind="success"
            title={formatCount(state.backup.contactCount, 'contact')}
            message={`Your station is ${state.backup.profile.callsign} in ${state.backup.profile.grid}.`}
          />
          {doneButton}
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet isVisible title={TEXTS[state.kind].failed} onClose={dismiss}>
          <Banner kind="error" {...describeFailure(state)} />
          {doneButton}
        </Sheet>
      );
  }
}
