import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@app/Community/useIsOnline';
import { useEntryCount } from '@app/Log/useEntryCount';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { ListRow } from '@components/ListRow';
import { ProgressBar } from '@components/ProgressBar';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';
import { createScopeFilter } from '@core/pro/exportScope';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import type { QrzUploadState } from '@services/pro/QrzUploadService';
import { formatCount, formatInteger } from '@utils/format';

import { FAILURE_TEXTS } from './qrzText';
import { RefusedEntries } from './RefusedEntries';
import { useIsQrzReady } from './useIsQrzReady';

const PENDING_FILTER = createScopeFilter({ kind: 'notUploaded' });

const TITLES: Record<QrzUploadState['status'], string> = {
  idle: 'Upload to QRZ',
  running: 'Uploading to QRZ',
  finished: 'Upload finished',
  cancelled: 'Upload cancelled',
  failed: 'Upload stopped',
};

interface StepProps {
  onClose(): void;
}

function SettingsButton({ label, onClose }: StepProps & { readonly label: string }): ReactElement {
  const navigation = useRootNavigation();
  function openSettings(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Settings', params: { screen: 'Qrz', initial: false } });
  }
  return <Button label={label} icon="key" isLarge onPress={openSettings} />;
}

function StartStep({ onClose }: StepProps): ReactElement {
  const { qrzUpload } = useServices();
  const pendingCount = useEntryCount(PENDING_FILTER);
  const isOnline = useIsOnline();
  if (!useIsQrzReady()) {
    return (
      <>
        <Text color="textSecondary">Enter your logbook’s API key and allow uploads first.</Text>
        <SettingsButton label="Set up QRZ" onClose={onClose} />
      </>
    );
  }
  if (pendingCount === 0) {
    return (
      <>
        <Banner kind="success" title="Nothing to upload" message="No contact is waiting for QRZ." />
        <Button label="Done" isLarge onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Section footer="A contact that QRZ already has is not added twice.">
        <ListRow
          icon="log"
          title="Not yet uploaded"
          value={pendingCount === null ? '' : formatCount(pendingCount, 'contact')}
        />
      </Section>
      {!isOnline && (
        <Banner kind="info" icon="offline" title="You are offline" message="Connect to upload." />
      )}
      <Button
        label="Upload"
        icon="upload"
        isLarge
        disabled={!isOnline}
        onPress={() => void qrzUpload.uploadEntries()}
      />
    </>
  );
}

function ProgressStep(): ReactElement {
  const { qrzUpload } = useServices();
  const { processedCount, totalCount } = useStore(qrzUpload.store);
  return (
    <>
      <ProgressBar label={TITLES.running} fraction={processedCount / Math.max(totalCount, 1)} />
      <Text isTabular>
        {totalCount === 0
          ? 'Reading the log…'
          : `${formatInteger(processedCount)} of ${formatInteger(totalCount)}`}
      </Text>
      <Text variant="control" color="textSecondary">
        You can close this and keep operating.
      </Text>
      <Button label="Cancel" variant="secondary" isLarge onPress={() => qrzUpload.cancelUpload()} />
    </>
  );
}

function ResultStep({ onClose }: StepProps): ReactElement {
  const { qrzUpload } = useServices();
  const state = useStore(qrzUpload.store);
  const isFinished = state.status === 'finished';
  const counts = {
    'Added to QRZ': state.addedCount,
    'Already on QRZ': state.duplicateCount,
    Refused: state.refusedEntries.length,
    'Still to send': state.totalCount - state.processedCount,
  };
  const countRows = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([title, count]) => (
      <ListRow key={title} title={title} value={formatCount(count, 'contact')} />
    ));

  return (
    <>
      {state.failure && <Banner kind="error" {...FAILURE_TEXTS[state.failure]} />}
      {countRows.length > 0 && <Section>{countRows}</Section>}
      {state.failure === 'invalidKey' && (
        <SettingsButton label="Change the key" onClose={onClose} />
      )}
      {!isFinished && state.failure !== 'invalidKey' && (
        <Button
          label="Resume"
          icon="upload"
          isLarge
          onPress={() => void qrzUpload.uploadEntries()}
        />
      )}
      <RefusedEntries entries={state.refusedEntries} />
      <Button
        label="Done"
        variant={isFinished ? 'primary' : 'secondary'}
        isLarge
        onPress={onClose}
      />
    </>
  );
}

/** One sheet for every step of an upload. A running upload continues while it is closed. */
export function QrzUploadSheet({
  isVisible,
  onClose,
}: StepProps & { readonly isVisible: boolean }): ReactElement {
  const { qrzUpload } = useServices();
  const status = useStore(qrzUpload.store, state => state.status);

  function closeSheet(): void {
    qrzUpload.dismissResult();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={TITLES[status]} onClose={closeSheet}>
      {status === 'idle' && <StartStep onClose={closeSheet} />}
      {status === 'running' && <ProgressStep />}
      {status !== 'idle' && status !== 'running' && <ResultStep onClose={closeSheet} />}
    </Sheet>
  );
}
