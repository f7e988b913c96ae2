import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@api/ApiClient';
import type { LiveMessage } from '@api/types';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { HEARD_WINDOW_MS } from '@core/map/stations';
import type { CancelTimer } from '@platform/Clock';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import type { AccountService } from './AccountService';
import { LiveConnection } from './LiveConnection';
import { applyLiveMessage, EMPTY_LAYERS, type PresenceLayers } from './presenceLayers';

export const HEARTBEAT_INTERVAL_MS = 60_000;
const EXPIRY_INTERVAL_MS = 15_000;

/** `paused`: offline or in the background. `paused` and `failed` keep the last data. */
export type PresenceStatus = 'off' | 'signedOut' | 'paused' | 'connecting' | 'current' | 'failed';

export interface PresenceState extends PresenceLayers {
  readonly status: PresenceStatus;
}

interface Dependencies {
  readonly platform: Pick<Platform, 'clock' | 'getRandom' | 'lifecycle' | 'network'>;
  readonly api: ApiClient;
  readonly account: AccountService;
  readonly profile: ProfileService;
  readonly station: Pick<StationServices, 'clock'>;
}

/** One uninterrupted period of appearing online with one callsign and grid. */
interface Activity {
  readonly call: string;
  readonly grid: string;
  /** null while nothing observes the layers. */
  connection: LiveConnection | null;
  cancelHeartbeat?: CancelTimer;
  hasHeartbeatFailed?: boolean;
}

/** While presence is on, shows this station as online and keeps observed layers current. */
export class PresenceService implements Service {
  readonly store = createStore<PresenceState>(() => ({ ...EMPTY_LAYERS, status: 'off' }));
  private subscriptions: Unsubscribe[] = [];
  private cancelExpiry: CancelTimer | null = null;
  private activity: Activity | null = null;
  /** Presence writes are sequential, so that a slow heartbeat cannot follow a removal. */
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isRemovalDue = false;
  private observerCount = 0;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { platform, account, profile } = this.dependencies;
    this.subscriptions = [
      profile.subscribe((current, previous) => {
        if (current.presenceOn !== previous.presenceOn) {
          this.isRemovalDue = !current.presenceOn;
        }
        if (current.callsign !== previous.callsign) {
          this.store.setState({ heard: [] });
        }
        this.updateActivity();
      }),
      account.store.subscribe(() => this.updateActivity()),
      platform.network.subscribe(() => this.updateActivity()),
      platform.lifecycle.subscribe(() => this.updateActivity()),
    ];
    this.updateActivity();
    this.removeExpiredReports();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelExpiry?.();
    this.endActivity();
  }

  /** Keeps the layers current until unsubscribed. Live updates can arrive every second. */
  observeLayers(): Unsubscribe {
    this.observerCount++;
    this.updateConnection();
    return () => {
      this.observerCount--;
      this.updateConnection();
    };
  }

  /** Returns why presence cannot run, or null if it can. */
  private getInactiveStatus(): PresenceStatus | null {
    const { platform, account, profile } = this.dependencies;
    const { presenceOn, callsign } = profile.getProfile();
    if (!presenceOn || !callsign || !account.isAvailable()) {
      return 'off';
    }
    if (!account.isSignedIn()) {
      return 'signedOut';
    }
    const isInForeground = platform.lifecycle.getState() === 'foreground';
    return isInForeground && platform.network.isOnline() ? null : 'paused';
  }

  private updateActivity(): void {
    const status = this.getInactiveStatus();
    if (status) {
      this.endActivity();
      this.store.setState(status === 'paused' ? { status } : { ...EMPTY_LAYERS, status });
      this.sendRemovalIfDue();
      return;
    }
    const { callsign, grid } = this.dependencies.profile.getProfile();
    if (this.activity?.call !== callsign || this.activity.grid !== grid) {
      this.endActivity();
      this.beginActivity(callsign, grid);
    }
  }

  private beginActivity(call: string, grid: string): void {
    this.activity = { call, grid, connection: null };
    this.store.setState({ status: 'connecting' });
    this.updateConnection();
    void this.sendHeartbeat(this.activity);
  }

  private updateConnection(): void {
    const { platform, api, account } = this.dependencies;
    const { activity } = this;
    if (!activity) {
      return;
    }
    if (this.observerCount === 0) {
      activity.connection?.close();
      activity.connection = null;
      return;
    }
    if (!activity.connection) {
      this.store.setState({ status: 'connecting' });
      activity.connection = new LiveConnection({
        api,
        account,
        clock: platform.clock,
        getRandom: platform.getRandom,
        call: activity.call,
        onMessage: message => this.applyMessage(activity, message),
        onDisconnect: () => void this.pollLayers(activity),
      });
      activity.connection.open();
    }
  }

  private endActivity(): void {
    this.activity?.connection?.close();
    this.activity?.cancelHeartbeat?.();
    this.activity = null;
  }

  private enqueueWrite(write: () => Promise<unknown>): Promise<unknown> {
    this.lastWrite = this.lastWrite.then(write, write);
    return this.lastWrite;
  }

  private sendRemovalIfDue(): void {
    const { platform, account } = this.dependencies;
    if (!this.isRemovalDue || !platform.network.isOnline()) {
      return;
    }
    this.isRemovalDue = false;
    // If this fails, the server expires the presence three minutes after the last heartbeat.
    this.enqueueWrite(() => account.sendAuthorized(client => client.DELETE('/presence'))).catch(
      () => undefined,
    );
  }

  private async sendHeartbeat(activity: Activity): Promise<void> {
    const { platform, account } = this.dependencies;
    const body = { call: activity.call, grid: activity.grid };
    activity.cancelHeartbeat = platform.clock.startTimer(
      () => void this.sendHeartbeat(activity),
      HEARTBEAT_INTERVAL_MS,
    );
    try {
      await this.enqueueWrite(async () => {
        if (this.activity === activity) {
          await account.sendAuthorized(client => client.POST('/presence', { body }));
        }
      });
      activity.hasHeartbeatFailed = false;
    } catch {
      activity.hasHeartbeatFailed = true;
      if (this.activity === activity) {
        this.store.setState({ status: 'failed' });
      }
    }
  }

  /** Refreshes the layers over HTTP between attempts to connect; some networks block WebSockets. */
  private async pollLayers(activity: Activity): Promise<void> {
    const { account } = this.dependencies;
    const query = { call: activity.call };
    const results = await Promise.all([
      account.sendAuthorized(client => client.GET('/presence/online')),
      account.sendAuthorized(client => client.GET('/heard', { params: { query } })),
    ]).catch(() => null);
    if (this.activity !== activity || activity.connection?.isReceiving()) {
      return;
    }
    if (!results) {
      this.store.setState({ status: 'failed' });
      return;
    }
    const [online, heard] = results;
    this.applyMessage(activity, { type: 'online_snapshot', removedCalls: [], ...online });
    this.applyMessage(activity, { type: 'heard_snapshot', ...heard });
  }

  private applyMessage(activity: Activity, message: LiveMessage): void {
    this.store.setState(state => ({
      ...applyLiveMessage(state, message, activity.call),
      status: activity.hasHeartbeatFailed ? 'failed' : 'current',
    }));
  }

  private removeExpiredReports(): void {
    const { platform, station } = this.dependencies;
    const oldestMs = station.clock.getNowMs() - HEARD_WINDOW_MS;
    const { heard } = this.store.getState();
    if (heard.some(report => report.timeMs < oldestMs)) {
      this.store.setState({ heard: heard.filter(report => report.timeMs >= oldestMs) });
    }
    this.cancelExpiry = platform.clock.startTimer(
      () => this.removeExpiredReports(),
      EXPIRY_INTERVAL_MS,
    );
  }
}
