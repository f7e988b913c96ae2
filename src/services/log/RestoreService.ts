import type { LogEntry } from '@appTypes/LogEntry';
import {
  mergeRestoredProfile,
  type RestoredProfile,
  restoredProfileSchema,
} from '@core/backup/backupFormat';
import { BackupParser, type BackupSummary } from '@core/backup/BackupParser';
import type { LogRepository } from '@database/LogRepository';
import type { PickedFile } from '@platform/FileStore';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { assertFileSize, type Job, readFileText } from './Job';
import type { LogDatabase } from './LogDatabase';

export const MAX_BACKUP_MEGABYTES = 2000;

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
  ) {}

  start(): void {
    this.database.events.on('opened', this.recoverInterruptedRestore);
  }

  stop(): void {
    this.database.events.off('opened', this.recoverInterruptedRestore);
  }

  /** Checks the whole file and changes nothing. */
  validateBackup(file: PickedFile, job: Job): Promise<BackupSummary> {
    return readBackup(file, job, () => {});
  }

  /** A rejection means that the log and the profile are as before. */
  restoreBackup(file: PickedFile, job: Job): Promise<BackupSummary> {
    return this.database.runExclusive(async repository => {
      const generation = repository.getManifest().generation + 1;
      try {
        await repository.deleteInactiveGenerations();
        const summary = await readBackup(file, job, entries =>
          repository.insertEntries(entries, generation),
        );
        await this.commitGeneration(repository, generation, summary.profile);
        this.database.events.emit('replaced');
        return summary;
      } finally {
        await this.deleteUnusedRows(repository);
      }
    });
  }

  private async commitGeneration(
    repository: LogRepository,
    generation: number,
    pendingProfile: RestoredProfile,
  ): Promise<void> {
    const oldManifest = repository.getManifest();
    const oldProfile = this.profile.getProfile();
    await repository.commitManifest({ generation, pendingProfile });
    if (!(await this.applyProfile(pendingProfile))) {
      await this.profile.update(oldProfile);
      await repository.commitManifest(oldManifest);
      throw new Error('The settings could not be stored');
    }
    await repository.commitManifest({ generation }).catch(() => {
      // The restore is complete. The next launch applies the same profile once more.
    });
  }

  private applyProfile(restored: RestoredProfile): Promise<boolean> {
    return this.profile.update(mergeRestoredProfile(this.profile.getProfile(), restored));
  }

  private async deleteUnusedRows(repository: LogRepository): Promise<void> {
    try {
      await repository.deleteInactiveGenerations();
      await repository.flush();
    } catch {
      // No query selects these rows, and the next restore deletes them before it starts.
    }
  }

  /** Completes a restore whose process ended between the manifest and the profile. */
  private readonly recoverInterruptedRestore = (): void => {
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
  };
}
