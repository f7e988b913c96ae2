import { type ReactElement, useEffect, useState } from 'react';

import type { LogEntry } from '@appTypes/LogEntry';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { LoadingState } from '@components/LoadingState';
import { createLogEntry } from '@core/log/entry';
import { createBlankFields } from '@core/log/entryForm';
import { usePlatform } from '@hooks/usePlatform';
import { useServices } from '@hooks/useServices';

import { EntryForm } from './EntryForm';
import type { LogScreenProps } from './navigation';

function NewEntry(): ReactElement {
  const { logbook, profile } = useServices();
  const { clock } = usePlatform();
  // The id is fixed now, so that saving again after a failure cannot add a second entry.
  const [entry] = useState(() => {
    const nowMs = clock.getWallTimeMs();
    const fields = createBlankFields(profile.getProfile(), nowMs);
    return createLogEntry(logbook.createEntryId(), fields, nowMs);
  });
  return <EntryForm entry={entry} isNew />;
}

function StoredEntry({
  entryId,
  onBack,
}: {
  readonly entryId: string;
  onBack(): void;
}): ReactElement {
  const { logbook } = useServices();
  const [entry, setEntry] = useState<LogEntry | null | 'loading'>('loading');

  useEffect(() => {
    logbook.findEntry(entryId).then(setEntry, () => setEntry(null));
  }, [logbook, entryId]);

  if (entry === 'loading') {
    return <LoadingState label="Opening the contact" />;
  }
  if (entry === null) {
    return (
      <EmptyState
        icon="error"
        tone="transmit"
        title="This contact could not be opened"
        message="It may have been deleted."
      >
        <Button label="Back to the log" onPress={onBack} />
      </EmptyState>
    );
  }
  return <EntryForm entry={entry} isNew={false} />;
}

export function EntryScreen({ route, navigation }: LogScreenProps<'Entry'>): ReactElement {
  const { entryId } = route.params;
  if (entryId === undefined) {
    return <NewEntry />;
  }
  return <StoredEntry key={entryId} entryId={entryId} onBack={navigation.goBack} />;
}
