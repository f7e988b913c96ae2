import type { LogEntry } from '@appTypes/LogEntry';
import {
  mergeRestoredProfile,
  type RestoredProfile,
  restoredProfileSchema,
} from '@core/backup/backupFormat';
import { BackupParser, type BackupSummary } from '@core/backup/BackupParser';
import type { LogManifest, LogRepository } from '@database/LogRepository';
import type { Clock } from '@platform/Clock';
import type { PickedFile } from '@platform/FileStore';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { NewerDatabaseError } from './DatabaseLocator';
import { assertFileSize, type Job, JobCancelledError, readFileText } from './Job';
import type { LogDatabase } from './LogDatabase';
import { TimeSlicer } from './TimeSlicer';

const MAX_BACKUP_MEGABYTES = 2000;

async function readBackup(
  file: PickedFile,
  job: Job,
  onEntries: (entries: LogEntry[]) => Promise<unknown> | void,
): Promise<BackupSummary> {
  assertFileSize(file, MAX_BACKUP_MEGABYTES);
  const parser = new BackupParser();
  await readFileText(file, job, async text => {
    await onEntries(parser.parseChunk(text));
  });
  return parser.finish();
}

/**
 * Replaces the log and the profile atomically. The backup's entries are written beside the old
 * ones as the next generation, and one write of the manifest then switches to them.
 */
export class RestoreService implements Service {
  constructor(
    private readonly database: LogDatabase,
    private readonly profile: ProfileService,
    private readonly clock: Clock,
  ) {}

  start(): void {
    this.database.events.on('opened', this.applyPendingProfile);
  }

  stop(): void {
    this.database.events.off('opened', this.applyPendingProfile);
  }

  /** Checks the whole file and changes nothing. */
  validateBackup(file: PickedFile, job: Job): Promise<BackupSummary> {
    return readBackup(file, job, () => {});
  }

  /** Reads every row, because a corrupt table can still be counted. Returns null if that fails. */
  async countCurrentContacts(job: Job): Promise<number | null> {
    let contactCount = 0;
    try {
      await this.database.runExclusive(repository =>
        repository.scanSummaries(contacts => {
          contactCount += contacts.length;
          return job.passCheckpoint();
        }),
      );
      return contactCount;
    } catch (error) {
      if (error instanceof JobCancelledError || error instanceof NewerDatabaseError) {
        throw error;
      }
      return null;
    }
  }

  /** A rejection means that the log and the profile are as before. */
  restoreBackup(file: PickedFile, job: Job): Promise<BackupSummary> {
    return this.database.runExclusive(async repository => {
      const oldManifest = repository.getManifest();
      try {
        const summary = await this.writeNextGeneration(repository, file, job);
        await this.applyProfileOrRollBack(repository, summary.profile, oldManifest);
        this.database.events.emit('replaced');
        return summary;
      } finally {
        await this.deleteUnusedRows(repository);
      }
    });
  }

  /** For a log that cannot be read. A rejection leaves it, and the profile, as before. */
  async restoreIntoNewDatabase(file: PickedFile, job: Job): Promise<BackupSummary> {
    const summary = await this.database.runOnReplacement(repository =>
      this.writeNextGeneration(repository, file, job),
    );
    await this.applyPendingProfile();
    return summary;
  }

  private async writeNextGeneration(
    repository: LogRepository,
    file: PickedFile,
    job: Job,
  ): Promise<BackupSummary> {
    const generation = repository.getManifest().generation + 1;
    await repository.deleteInactiveGenerations(() => job.passCheckpoint());
    const summary = await readBackup(file, job, entries =>
      repository.insertEntries(entries, generation),
    );
    await repository.commitManifest({ generation, pendingProfile: summary.profile });
    return summary;
  }

  /** Rejects only if the old log and the old profile are in force again. */
  private async applyProfileOrRollBack(
    repository: LogRepository,
    restored: RestoredProfile,
    oldManifest: LogManifest,
  ): Promise<void> {
    const oldProfile = this.profile.getProfile();
    const isStored = await this.applyProfile(restored);
    const { generation } = repository.getManifest();
    try {
      await repository.commitManifest(isStored ? { generation } : oldManifest);
    } catch {
      // The restore stands. Its manifest still holds the profile, which the next launch stores.
      return;
    }
    if (!isStored) {
      await this.profile.update(oldProfile);
      throw new Error('The settings could not be stored');
    }
  }

  private applyProfile(restored: RestoredProfile): Promise<boolean> {
    return this.profile.update(mergeRestoredProfile(this.profile.getProfile(), restored));
  }

  private async deleteUnusedRows(repository: LogRepository): Promise<void> {
    const slicer = new TimeSlicer(this.clock);
    try {
      await repository.deleteInactiveGenerations(() => slicer.yieldIfDue());
      await repository.flush();
    } catch {
      // No query selects these rows, and the next restore deletes them before it starts.
    }
  }

  /** Completes a restore that has committed its manifest but not stored its profile. */
  private readonly applyPendingProfile = (): Promise<void> =>
    this.database
      .runExclusive(async repository => {
        const { generation, pendingProfile } = repository.getManifest();
        const restored = restoredProfileSchema.safeParse(pendingProfile);
        if (restored.success && (await this.applyProfile(restored.data))) {
          await repository.commitManifest({ generation });
          await this.deleteUnusedRows(repository);
        }
      })
      .catch(() => {
        // The manifest still holds the profile, so the next launch tries again.
      });
}
