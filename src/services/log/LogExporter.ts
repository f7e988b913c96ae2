import type { LogEntry } from '@appTypes/LogEntry';
import { formatAdifHeader, formatAdifRecord } from '@core/adif/formatAdif';
import { BACKUP_FOOTER, formatBackupEntry, formatBackupHeader } from '@core/backup/backupFormat';
import { formatUtcDate } from '@core/log/fieldValues';
import type { LogFilter } from '@core/log/filter';
import type { Clock } from '@platform/Clock';
import type { FileStore, OutgoingFile } from '@platform/FileStore';

import { version as appVersion } from '../../../package.json';
import type { ProfileService } from '../ProfileService';
import type { Job } from './Job';
import type { LogbookService } from './LogbookService';

export interface WrittenFile {
  readonly file: OutgoingFile;
  readonly name: string;
  readonly contactCount: number;
}

interface FileFormat {
  readonly extension: string;
  readonly mimeType: string;
  readonly header: string;
  readonly footer: string;
  formatEntry(entry: LogEntry, index: number): string;
}

export interface LogExporterDependencies {
  readonly logbook: LogbookService;
  readonly profile: ProfileService;
  readonly fileStore: FileStore;
  readonly clock: Clock;
}

/** Writes the log to an ADIF or backup file, a chunk at a time. */
export class LogExporter {
  constructor(private readonly dependencies: LogExporterDependencies) {}

  writeAdif(filter: LogFilter, job: Job): Promise<WrittenFile> {
    const { profile, clock } = this.dependencies;
    const { callsign } = profile.getProfile();
    return this.writeFile(filter, job, {
      extension: 'adi',
      // With a text type, Android's save dialog would append `.txt` to the name.
      mimeType: 'application/octet-stream',
      header: formatAdifHeader(clock.getWallTimeMs(), appVersion),
      footer: '',
      formatEntry: entry => formatAdifRecord(entry, callsign),
    });
  }

  writeBackup(job: Job): Promise<WrittenFile> {
    const { profile, clock } = this.dependencies;
    return this.writeFile({}, job, {
      extension: 'json',
      mimeType: 'application/json',
      header: formatBackupHeader(profile.getProfile(), clock.getWallTimeMs()),
      footer: BACKUP_FOOTER,
      formatEntry: formatBackupEntry,
    });
  }

  private async writeFile(filter: LogFilter, job: Job, format: FileFormat): Promise<WrittenFile> {
    const { logbook, profile, fileStore, clock } = this.dependencies;
    const nameParts = [
      'faintwave',
      profile.getProfile().callsign.replace(/\//g, '-'),
      formatUtcDate(clock.getWallTimeMs()),
    ];
    const name = `${nameParts.filter(Boolean).join('-')}.${format.extension}`;
    await logbook.retryUnsavedContacts();
    const totalCount = await logbook.countEntries(filter);
    await job.passCheckpoint();
    const file = await fileStore.createFile(name, format.mimeType);

    // An entry whose time is edited during the scan could otherwise be written twice.
    const writtenIds = new Set<string>();
    await file.append(format.header);
    await logbook.scanEntries(filter, async entries => {
      let text = '';
      for (const entry of entries) {
        if (!writtenIds.has(entry.id)) {
          text += format.formatEntry(entry, writtenIds.size);
          writtenIds.add(entry.id);
        }
      }
      await file.append(text);
      job.reportProgress(Math.min(writtenIds.size / totalCount, 1));
      await job.passCheckpoint();
    });
    await file.append(format.footer);
    return { file, name, contactCount: writtenIds.size };
  }
}
