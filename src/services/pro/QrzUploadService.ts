import { createStore } from 'zustand/vanilla';

import type { LogEntry } from '@appTypes/LogEntry';
import { formatQrzRecord } from '@core/qrz/formatQrzRecord';
import type { QrzRefusal } from '@core/qrz/types';
import type { Platform } from '@platform/Platform';

import { Job } from '../log/Job';
import type { LogbookService } from '../log/LogbookService';
import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { classifyQrzFailure, type QrzFailure, type QrzKeyService } from './QrzKeyService';

export interface RefusedEntry {
  readonly entry: LogEntry;
  readonly refusal: QrzRefusal;
}

export interface QrzUploadState {
  readonly status: 'idle' | 'running' | 'finished' | 'cancelled' | 'failed';
  readonly failure: QrzFailure | null;
  readonly totalCount: number;
  readonly processedCount: number;
  readonly addedCount: number;
  /** Entries that QRZ already had. They count as uploaded. */
  readonly duplicateCount: number;
  /** Empty while `status` is `running`. */
  readonly refusedEntries: readonly RefusedEntry[];
}

export interface QrzUploadDependencies {
  readonly platform: Pick<Platform, 'clock' | 'qrzClient'>;
  readonly profile: ProfileService;
  readonly logbook: LogbookService;
  readonly qrzKey: QrzKeyService;
}

interface Upload {
  readonly job: Job;
  readonly refusedEntries: RefusedEntry[];
  /** A logbook serves one callsign, so one such refusal applies to every entry of that station. */
  readonly refusalsByStation: Map<string, QrzRefusal>;
}

const IDLE_STATE: QrzUploadState = {
  status: 'idle',
  failure: null,
  totalCount: 0,
  processedCount: 0,
  addedCount: 0,
  duplicateCount: 0,
  refusedEntries: [],
};

/** Sends entries one at a time and marks each at once, so that any later upload resumes the work. */
export class QrzUploadService implements Service {
  readonly store = createStore<QrzUploadState>(() => IDLE_STATE);
  private upload: Upload | null = null;

  constructor(private readonly dependencies: QrzUploadDependencies) {}

  start(): void {}

  stop(): void {
    this.cancelUpload();
  }

  /** Does nothing without Pro, a key and `qrzEnabled`. The result goes to `store`. */
  async uploadEntries(): Promise<void> {
    if (this.upload) {
      return;
    }
    const job = new Job(this.dependencies.platform.clock);
    const upload: Upload = { job, refusedEntries: [], refusalsByStation: new Map() };
    this.upload = upload;
    this.store.setState({ ...IDLE_STATE, status: 'running' });
    try {
      this.endUpload(upload, { status: await this.sendPendingEntries(upload) });
    } catch (error) {
      this.endUpload(upload, { status: 'failed', failure: classifyQrzFailure(error) });
    }
  }

  /** An entry whose request is in flight is still marked if QRZ accepts it. */
  cancelUpload(): void {
    if (this.upload) {
      this.upload.job.cancel();
      this.endUpload(this.upload, { status: 'cancelled' });
    }
  }

  dismissResult(): void {
    if (!this.upload) {
      this.store.setState(IDLE_STATE);
    }
  }

  private endUpload(upload: Upload, result: Partial<QrzUploadState>): void {
    if (this.upload === upload) {
      this.upload = null;
      this.store.setState({ ...result, refusedEntries: [...upload.refusedEntries] });
    }
  }

  private async sendPendingEntries(upload: Upload): Promise<QrzUploadState['status']> {
    const { logbook, profile, qrzKey } = this.dependencies;
    const apiKey = await qrzKey.readKey();
    if (apiKey === null || !profile.getProfile().qrzEnabled) {
      return 'idle';
    }
    const ids: string[] = [];
    await logbook.scanEntries({ qrzUploaded: false }, entries => {
      ids.push(...entries.map(entry => entry.id));
      return upload.job.passCheckpoint();
    });
    this.store.setState({ totalCount: ids.length });

    for (const id of ids) {
      // The entry may have been edited, deleted or marked since the scan.
      const entry = await logbook.findEntry(id);
      await upload.job.passCheckpoint();
      if (!profile.getProfile().qrzEnabled) {
        return 'cancelled';
      }
      if (entry && !entry.qrzUploaded) {
        await this.sendEntry(upload, apiKey, entry);
      }
      this.incrementCount(upload, 'processedCount');
    }
    return 'finished';
  }

  private async sendEntry(upload: Upload, apiKey: string, entry: LogEntry): Promise<void> {
    const { logbook, platform, profile } = this.dependencies;
    const knownRefusal = upload.refusalsByStation.get(entry.myCall);
    if (knownRefusal) {
      upload.refusedEntries.push({ entry, refusal: knownRefusal });
      return;
    }
    const record = formatQrzRecord(entry, profile.getProfile().callsign);
    const result = await platform.qrzClient.insertRecord(apiKey, record);
    switch (result.status) {
      case 'added':
        await logbook.updateEntry(entry.id, { qrzUploaded: true, qrzLogId: result.logId });
        this.incrementCount(upload, 'addedCount');
        break;
      case 'duplicate':
        await logbook.updateEntry(entry.id, { qrzUploaded: true });
        this.incrementCount(upload, 'duplicateCount');
        break;
      case 'refused':
        upload.refusedEntries.push({ entry, refusal: result.refusal });
        if (result.refusal.reason === 'wrongCallsign') {
          upload.refusalsByStation.set(entry.myCall, result.refusal);
        }
    }
  }

  private incrementCount(
    upload: Upload,
    name: 'processedCount' | 'addedCount' | 'duplicateCount',
  ): void {
    if (this.upload === upload) {
      this.store.setState(state => ({ [name]: state[name] + 1 }));
    }
  }
}
