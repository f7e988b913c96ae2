import { createStore } from 'zustand/vanilla';

import type { BackupSummary } from '@core/backup/BackupParser';
import type { LogFilter } from '@core/log/filter';
import { InvalidFileError } from '@core/log/InvalidFileError';
import type { Clock } from '@platform/Clock';
import type { FileStore, PickedFile } from '@platform/FileStore';
import { getErrorMessage } from '@utils/errors';

import type { Service } from '../Service';
import { AdifImport, type ImportSummary } from './AdifImport';
import { NewerDatabaseError } from './DatabaseLocator';
import { Job, JobCancelledError } from './Job';
import type { LogbookService } from './LogbookService';
import type { LogDatabase } from './LogDatabase';
import type { LogExporter, WrittenFile } from './LogExporter';
import type { RestoreService } from './RestoreService';

export type TransferKind = 'import' | 'export' | 'backup' | 'validate' | 'restore';

export type FailureCause = 'invalidFile' | 'newerDatabase' | 'storage';

export type TransferState =
  | { status: 'idle' }
  | { status: 'running'; kind: TransferKind; percent: number }
  | { status: 'imported'; summary: ImportSummary }
  | { status: 'shared'; kind: 'export' | 'backup'; fileName: string; contactCount: number }
  /** `currentCount` is null if the current log cannot be read. */
  | { status: 'validated'; file: PickedFile; backup: BackupSummary; currentCount: number | null }
  | { status: 'restored'; backup: BackupSummary }
  | { status: 'failed'; kind: TransferKind; message: string; cause: FailureCause };

const IDLE: TransferState = { status: 'idle' };

function getFailureCause(error: unknown): FailureCause {
  if (error instanceof InvalidFileError) {
    return 'invalidFile';
  }
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'storage';
}

export interface LogTransferDependencies {
  readonly database: LogDatabase;
  readonly logbook: LogbookService;
  readonly exporter: LogExporter;
  readonly restore: RestoreService;
  readonly fileStore: FileStore;
  readonly clock: Clock;
}

/** Runs one import, export, backup or restore at a time. Results go to `store`; nothing rejects. */
export class LogTransferService implements Service {
  readonly store = createStore<TransferState>(() => IDLE);
  private job: Job | null = null;
  private isExportFilterAllowed = false;

  constructor(private readonly dependencies: LogTransferDependencies) {}

  start(): void {}

  stop(): void {
    this.cancelJob();
  }

  importAdif(): Promise<void> {
    const { database, logbook, fileStore } = this.dependencies;
    return this.runJob('import', async job => {
      const file = await fileStore.pickFile();
      if (!file) {
        return IDLE;
      }
      job.reportProgress(0);
      await logbook.retryUnsavedContacts();
      const summary = await new AdifImport(database, job).importFile(file);
      return { status: 'imported', summary };
    });
  }

  setExportFilterAllowed(isAllowed: boolean): void {
    this.isExportFilterAllowed = isAllowed;
  }

  /** Does nothing if `filter` has a condition while filters are not allowed, as in the free tier. */
  async exportAdif(filter: LogFilter = {}): Promise<void> {
    if (this.isExportFilterAllowed || Object.keys(filter).length === 0) {
      await this.shareFile('export', job => this.dependencies.exporter.writeAdif(filter, job));
    }
  }

  createBackup(): Promise<void> {
    return this.shareFile('backup', job => this.dependencies.exporter.writeBackup(job));
  }

  /** Picks and validates a backup. Nothing changes until `confirmRestore`. */
  prepareRestore(): Promise<void> {
    const { restore, fileStore } = this.dependencies;
    return this.runJob('validate', async job => {
      const file = await fileStore.pickFile();
      if (!file) {
        return IDLE;
      }
      job.reportProgress(0);
      const backup = await restore.validateBackup(file, job);
      const currentCount = await restore.countCurrentContacts(job);
      return { status: 'validated', file, backup, currentCount };
    });
  }

  async confirmRestore(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'validated') {
      return;
    }
    const { logbook, restore } = this.dependencies;
    await this.runJob('restore', async job => {
      job.reportProgress(0);
      const backup =
        state.currentCount === null
          ? await restore.restoreIntoNewDatabase(state.file, job)
          : await restore.restoreBackup(state.file, job);
      await logbook.retryUnsavedContacts();
      return { status: 'restored', backup };
    });
  }

  cancelJob(): void {
    this.job?.cancel();
  }

  /** Clears a result, or declines a validated restore. */
  dismissResult(): void {
    if (!this.job) {
      this.store.setState(IDLE, true);
    }
  }

  private shareFile(
    kind: 'export' | 'backup',
    writeFile: (job: Job) => Promise<WrittenFile>,
  ): Promise<void> {
    return this.runJob(kind, async job => {
      job.reportProgress(0);
      const { file, name, contactCount } = await writeFile(job);
      return (await file.share()) ? { status: 'shared', kind, fileName: name, contactCount } : IDLE;
    });
  }

  private async runJob(
    kind: TransferKind,
    work: (job: Job) => Promise<TransferState>,
  ): Promise<void> {
    if (this.job) {
      return;
    }
    this.job = new Job(this.dependencies.clock, fraction => this.setProgress(kind, fraction));
    const result = await work(this.job).catch((error): TransferState => {
      if (error instanceof JobCancelledError) {
        return IDLE;
      }
      return {
        status: 'failed',
        kind,
        message: getErrorMessage(error),
        cause: getFailureCause(error),
      };
    });
    this.job = null;
    this.store.setState(result, true);
  }

  private setProgress(kind: TransferKind, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    const state = this.store.getState();
    if (state.status !== 'running' || state.percent !== percent) {
      this.store.setState({ status: 'running', kind, percent }, true);
    }
  }
}
