import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { BackupSummary } from '@core/backup/BackupParser';
import { useProfile } from '@hooks/useProfile';
import { formatCount } from '@utils/format';

interface RestorePreviewProps {
  readonly backup: BackupSummary;
  /** null if the current log cannot be read. */
  readonly currentCount: number | null;
}

function describeData(
  contactCount: number | null,
  station: { callsign: string; grid: string },
): string {
  const contacts = contactCount === null ? 'Cannot be read' : formatCount(contactCount, 'contact');
  return `${contacts} · ${station.callsign} · ${station.grid}`;
}

/** Shows what will replace what. */
export function RestorePreview({ backup, currentCount }: RestorePreviewProps): ReactElement {
  const profile = useProfile();
  const createdAt = format(new UTCDate(backup.createdAtMs), "d MMM yyyy, HH:mm 'UTC'");
  return (
    <>
      <Section footer="Pro, the QRZ key, audio devices and the reporting, presence and sync switches stay as they are.">
        <ListRow
          icon="delete"
          title="Removed: your current log"
          subtitle={describeData(currentCount, profile)}
        />
        <ListRow
          icon="restore"
          title="Restored: the backup"
          subtitle={`${describeData(backup.contactCount, backup.profile)}\nMade ${createdAt}`}
        />
      </Section>
      {currentCount !== 0 && (
        <Text variant="control">
          Contacts that are not in the backup will be lost. This cannot be undone.
        </Text>
      )}
    </>
  );
}
