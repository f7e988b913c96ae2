import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@api/ApiError';
import type { SpotBatchRequest } from '@api/types';
import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { StationProfile } from '@core/profile';
import {
  assignBatch,
  createSpot,
  enqueueSpots,
  type QueuedSpot,
  queuedSpotSchema,
  releaseBatch,
} from '@core/spotQueue';
import type { CancelTimer } from '@platform/Clock';
import type { Platform } from '@platform/Platform';
import { SYSTEM_AUDIO_DEVICE } from '@platform/SystemAudio';

import { version as appVersion } from '../../../package.json';
import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import { subscribeToEvent } from '../station/subscriptions';
import { StoredValue } from '../StoredValue';
import type { AccountService } from './AccountService';

export const BATCH_INTERVAL_MS = 5 * 60_000;
/** A slot's decodes arrive in stages; a batch that is already due waits this long for them. */
export const COLLECT_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

const storedReportingSchema = z.object({
  queue: z.array(queuedSpotSchema).readonly(),
  /** Device wall time. */
  lastAttemptMs: z.number().nullable(),
  lastBatch: z
    .object({ timeMs: z.number(), acceptedCount: z.number(), rejectedCount: z.number() })
    .nullable(),
});

type StoredReporting = Readonly<z.infer<typeof storedReportingSchema>>;

export interface ReportingState extends StoredReporting {
  readonly hasLastAttemptFailed: boolean;
  /** True if the last write failed, so that the queue would not survive a restart. */
  readonly isUnsaved: boolean;
}

interface Dependencies {
  readonly platform: Pick<Platform, 'clock' | 'keyValueStore' | 'network'>;
  readonly profile: ProfileService;
  readonly account: AccountService;
  readonly station: Pick<StationServices, 'clock' | 'receive'>;
}

/** A spot needs the dial frequency and our own receiver; system audio can be a recording or remote. */
function isInputReportable({ isDialConfirmed, inputDevice }: StationProfile): boolean {
  return isDialConfirmed && inputDevice?.id !== SYSTEM_AUDIO_DEVICE.id;
}

function createBatchRequest(batchId: string, spots: readonly QueuedSpot[]): SpotBatchRequest {
  return {
    batchId,
    receiverCall: spots[0].receiverCall,
    receiverGrid: spots[0].receiverGrid,
    appVersion,
    spots: spots.map(({ call, grid, snrDb, radioFreqHz, mode, timeMs }) => ({
      call,
      grid: grid ?? undefined,
      snrDb,
      radioFreqHz,
      mode,
      time: new Date(timeMs).toISOString(),
    })),
  };
}

/** Queues spots while reporting is on, and uploads at most one batch per `BATCH_INTERVAL_MS`. */
export class ReportingService implements Service {
  readonly store = createStore<ReportingState>(() => ({
    queue: [],
    lastAttemptMs: null,
    lastBatch: null,
    hasLastAttemptFailed: false,
    isUnsaved: false,
  }));
  private readonly storedState: StoredValue<StoredReporting>;
  private subscriptions: Unsubscribe[] = [];
  private cancelTimer: CancelTimer | null = null;
  private isRunning = false;
  private isSending = false;
  private nextAttemptMonotonicMs = 0;
  /** Slots that start before this time contain audio that fails `isInputReportable`. */
  private reportableSinceMs = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.storedState = new StoredValue(dependencies.platform.keyValueStore, {
      key: 'reporting',
      version: 1,
      schema: storedReportingSchema,
    });
  }

  async start(): Promise<void> {
    const { platform, profile, account, station } = this.dependencies;
    await this.loadState();
    this.isRunning = true;
    this.subscriptions = [
      subscribeToEvent(station.receive.events, 'decodes', decodes => this.addDecodes(decodes)),
      platform.network.subscribe(() => this.scheduleBatch()),
      account.store.subscribe(() => this.scheduleBatch()),
      profile.subscribe((current, previous) => {
        if (isInputReportable(current) && !isInputReportable(previous)) {
          this.reportableSinceMs = station.clock.getNowMs();
        }
        this.discardQueueIfOff();
      }),
    ];
    this.discardQueueIfOff();
    this.scheduleBatch();
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private async loadState(): Promise<void> {
    // Spots expire within the hour, so an unreadable queue is replaced without a notice.
    const stored = await this.storedState.read().catch(() => null);
    if (!stored) {
      return;
    }
    this.store.setState(stored);
    if (stored.lastAttemptMs !== null) {
      const elapsedMs = this.dependencies.platform.clock.getWallTimeMs() - stored.lastAttemptMs;
      this.delayNextAttempt(BATCH_INTERVAL_MS - Math.max(0, elapsedMs));
    }
  }

  private async saveState(changes: Partial<ReportingState>): Promise<void> {
    this.store.setState(changes);
    const { queue, lastAttemptMs, lastBatch } = this.store.getState();
    try {
      await this.storedState.write({ queue, lastAttemptMs, lastBatch });
      this.store.setState({ isUnsaved: false });
    } catch {
      this.store.setState({ isUnsaved: true });
    }
  }

  private getQueue(): readonly QueuedSpot[] {
    return this.store.getState().queue;
  }

  private discardQueueIfOff(): void {
    if (!this.dependencies.profile.getProfile().pskReportingOn && this.getQueue().length > 0) {
      void this.saveState({ queue: [], hasLastAttemptFailed: false });
    }
  }

  private addDecodes(decodes: readonly Decode[]): void {
    const profile = this.dependencies.profile.getProfile();
    if (
      !profile.pskReportingOn ||
      !isInputReportable(profile) ||
      !this.dependencies.account.isAvailable()
    ) {
      return;
    }
    const spots = decodes
      .filter(decode => decode.slotStartMs >= this.reportableSinceMs)
      .flatMap(decode => createSpot(decode, profile) ?? []);
    if (spots.length > 0) {
      void this.saveState({ queue: enqueueSpots(this.getQueue(), spots) });
      this.scheduleBatch(COLLECT_DELAY_MS);
    }
  }

  private canSend(): boolean {
    const { platform, account } = this.dependencies;
    return (
      this.isRunning &&
      !this.isSending &&
      this.getQueue().length > 0 &&
      platform.network.isOnline() &&
      account.isSignedIn()
    );
  }

  private delayNextAttempt(delayMs: number): void {
    this.nextAttemptMonotonicMs = this.dependencies.platform.clock.getMonotonicTimeMs() + delayMs;
  }

  private scheduleBatch(minimumDelayMs: number = 0): void {
    if (this.cancelTimer || !this.canSend()) {
      return;
    }
    const { clock } = this.dependencies.platform;
    const remainingMs = this.nextAttemptMonotonicMs - clock.getMonotonicTimeMs();
    this.cancelTimer = clock.startTimer(
      () => {
        this.cancelTimer = null;
        void this.sendBatch();
      },
      Math.max(minimumDelayMs, remainingMs),
    );
  }

  private async sendBatch(): Promise<void> {
    if (!this.canSend()) {
      return;
    }
    const { clock } = this.dependencies.platform;
    this.isSending = true;
    const retriedId = this.getQueue().find(spot => spot.batchId)?.batchId;
    const batchId = retriedId ?? createUuid();
    const queue = retriedId ? this.getQueue() : assignBatch(this.getQueue(), batchId);
    // Stored first, so that a restart during the request neither repeats nor duplicates it.
    await this.saveState({ queue, lastAttemptMs: clock.getWallTimeMs() });

    const spots = this.getQueue().filter(spot => spot.batchId === batchId);
    if (spots.length > 0) {
      await this.uploadBatch(createBatchRequest(batchId, spots));
    }
    await this.saveState({ lastAttemptMs: clock.getWallTimeMs() });
    this.isSending = false;
    this.scheduleBatch();
  }

  private async uploadBatch(body: SpotBatchRequest): Promise<void> {
    const { account, station } = this.dependencies;
    try {
      const { acceptedCount, rejectedCount } = await account.sendAuthorized(client =>
        client.POST('/spots', { body }),
      );
      this.delayNextAttempt(BATCH_INTERVAL_MS);
      this.store.setState({
        queue: this.getQueue().filter(spot => spot.batchId !== body.batchId),
        lastBatch: { timeMs: station.clock.getNowMs(), acceptedCount, rejectedCount },
        hasLastAttemptFailed: false,
      });
    } catch (error) {
      const retryAfterSec = hasErrorCode(error, 'rate_limited') ? (error.retryAfterSec ?? 0) : 0;
      this.delayNextAttempt(
        Math.min(MAX_RETRY_DELAY_MS, Math.max(BATCH_INTERVAL_MS, retryAfterSec * 1000)),
      );
      // Without a definite refusal the server may hold the batch, so its id must be kept.
      const isRefused = hasErrorCode(
        error,
        'rate_limited',
        'invalid_request',
        'invalid_refresh_token',
      );
      this.store.setState({
        queue: isRefused ? releaseBatch(this.getQueue()) : this.getQueue(),
        hasLastAttemptFailed: true,
      });
    }
  }
}
