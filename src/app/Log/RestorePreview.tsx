import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import type { BackupSummary } from '@core/backup/BackupParser';
import { useProfile } from '@hooks/useProfile';
import { formatCount } from '@utils/format';

interface RestorePreviewProps {
  readonly backup: BackupSummary;
  readonly currentCount: number;
}

function describeData(contactCount: number, station: { callsign: string; grid: string }): string {
  return `${formatCount(contactCount, 'contact')} · ${station.callsign} · ${station.grid}`;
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
      {currentCount > 0 && (
        <Text variant="control">
          Contacts that are not in the backup will be lost. This cannot be undone.
        </Text>
      )}
    </>
  );
}
