import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { CloudError, type CloudErrorCode } from '@platform/CloudStore';
import type { Platform } from '@platform/Platform';

import { Job, JobCancelledError } from '../../log/Job';
import type { LogDatabase } from '../../log/LogDatabase';
import type { ProfileService } from '../../ProfileService';
import type { Service } from '../../Service';
import { subscribeToEvent, Timer, unsubscribeAll } from '../../station/subscriptions';
import { StoredValue } from '../../StoredValue';
import type { EntitlementService } from '../EntitlementService';
import { LogSynchronizer } from './LogSynchronizer';
import type { FileProblem } from './readCloudChanges';
import { SyncIdentity } from './SyncIdentity';

/** Follows a launch, a reconnection and the last of a series of changes. */
export const SYNC_DELAY_MS = 5000;
export const POLL_INTERVAL_MS = 60_000;
/** Longer than the poll interval, because a pass after a failure compares the whole log. */
export const RETRY_INTERVAL_MS = 300_000;

/** `localFailed`: the log or the settings on this device could not be read or written. */
export type SyncStatus =
  'off' | 'waiting' | 'syncing' | 'synced' | 'offline' | 'localFailed' | CloudErrorCode;

export interface SyncState {
  readonly status: SyncStatus;
  /** The end of the last successful pass since the launch. */
  readonly syncedAtMs: number | null;
  /** One for each file that that pass could not read completely. */
  readonly fileProblems: readonly FileProblem[];
}

export interface SyncDependencies {
  readonly platform: Pick<
    Platform,
    'clock' | 'cloudStore' | 'keyValueStore' | 'lifecycle' | 'network' | 'secureStore'
  >;
  readonly profile: ProfileService;
  readonly entitlement: Pick<EntitlementService, 'isUnlocked' | 'subscribe'>;
  readonly database: LogDatabase;
}

const OFF_STATE: SyncState = { status: 'off', syncedAtMs: null, fileProblems: [] };

/** Decides when the log is synchronized, and reports the result. */
export class SyncService implements Service {
  readonly store = createStore<SyncState>(() => OFF_STATE);
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly timer: Timer;
  private readonly mergedGeneration: StoredValue<number>;
  /** null while sync is off. */
  private synchronizer: LogSynchronizer | null = null;
  private job: Job | null = null;
  private lastPass: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: SyncDependencies) {
    this.timer = new Timer(dependencies.platform.clock);
    this.mergedGeneration = new StoredValue(dependencies.platform.keyValueStore, {
      key: 'syncMergedGeneration',
      version: 1,
      schema: z.number(),
    });
  }

  start(): void {
    const { database, entitlement, platform, profile } = this.dependencies;
    const scheduleSoon = (): void => this.schedulePass(SYNC_DELAY_MS);
    this.subscriptions.push(
      profile.subscribe(() => this.applySetting(0)),
      entitlement.subscribe(() => this.applySetting(0)),
      platform.network.subscribe(scheduleSoon),
      platform.lifecycle.subscribe(state => {
        // The app has a few seconds in the background, enough to publish the last contact.
        this.schedulePass(state === 'background' ? 0 : SYNC_DELAY_MS);
      }),
      subscribeToEvent(database.events, 'replaced', () => this.handleRestore()),
      subscribeToEvent(database.events, 'changed', ({ ids }) => {
        if (this.synchronizer?.recordChanges(ids)) {
          scheduleSoon();
        }
      }),
    );
    this.applySetting(SYNC_DELAY_MS);
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.turnOff();
  }

  /** Runs a pass after any that is in progress. Does nothing while sync is off. Never rejects. */
  syncNow(): Promise<void> {
    this.lastPass = this.lastPass.then(() => this.runPass());
    return this.lastPass;
  }

  private applySetting(firstDelayMs: number): void {
    const { database, entitlement, platform, profile } = this.dependencies;
    const isOn = profile.getProfile().syncEnabled && entitlement.isUnlocked('cloudSync');
    if (!isOn || !platform.cloudStore) {
      this.turnOff();
    } else if (!this.synchronizer) {
      this.synchronizer = new LogSynchronizer(
        platform.cloudStore,
        database,
        new SyncIdentity(platform),
        this.mergedGeneration,
      );
      this.store.setState({ status: 'waiting' });
      this.schedulePass(firstDelayMs);
    }
  }

  /** A restore into a new database repeats a generation, so no state of the old log may remain. */
  private handleRestore(): void {
    this.turnOff();
    this.lastPass = this.lastPass
      .then(() => this.mergedGeneration.remove())
      .catch(() => {
        // Every other restore is still detected by its raised generation.
      });
    this.applySetting(SYNC_DELAY_MS);
  }

  private turnOff(): void {
    this.synchronizer = null;
    this.job?.cancel();
    this.timer.cancel();
    this.store.setState(OFF_STATE, true);
  }

  private schedulePass(delayMs: number): void {
    if (this.synchronizer) {
      this.timer.start(() => void this.syncNow(), delayMs);
    }
  }

  private async runPass(): Promise<void> {
    const { synchronizer } = this;
    if (!synchronizer) {
      return;
    }
    this.timer.cancel();
    const result = await this.synchronize(synchronizer);
    if (synchronizer !== this.synchronizer) {
      return;
    }
    this.store.setState(result);
    if (!this.timer.isPending()) {
      this.schedulePass(result.status === 'synced' ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS);
    }
  }

  private async synchronize(synchronizer: LogSynchronizer): Promise<Partial<SyncState>> {
    const { clock, network } = this.dependencies.platform;
    if (!network.isOnline()) {
      return { status: 'offline' };
    }
    this.store.setState({ status: 'syncing' });
    this.job = new Job(clock);
    try {
      const fileProblems = await synchronizer.synchronize(this.job);
      return { status: 'synced', syncedAtMs: clock.getWallTimeMs(), fileProblems };
    } catch (error) {
      if (error instanceof JobCancelledError) {
        return { status: 'waiting' };
      }
      return { status: error instanceof CloudError ? error.code : 'localFailed' };
    }
  }
}
