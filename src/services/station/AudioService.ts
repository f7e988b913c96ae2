import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { CaptureTimeline } from '@core/CaptureTimeline';
import type { AudioChunk } from '@platform/Audio';
import type { PermissionStatus } from '@platform/MicrophonePermission';
import type { Platform } from '@platform/Platform';
import { getErrorMessage } from '@utils/errors';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { AudioRouteService } from './AudioRouteService';
import type { ClockService } from './ClockService';
import { LevelMeter } from './LevelMeter';
import { Timer, unsubscribeAll } from './subscriptions';

export type CaptureStatus =
  'stopped' | 'starting' | 'running' | 'stalled' | 'failed' | 'interrupted';

export interface AudioState {
  /** null until it has been read. */
  readonly permission: PermissionStatus | null;
  /** `stalled` and `failed` last while capture is being retried, until samples arrive. */
  readonly status: CaptureStatus;
  readonly errorMessage: string | null;
}

export interface TimedChunk extends AudioChunk {
  /** Corrected time of sample 0. */
  readonly startMs: number;
}

export interface AudioDependencies {
  readonly platform: Pick<
    Platform,
    'audioInput' | 'clock' | 'lifecycle' | 'microphonePermission' | 'wakeLock'
  >;
  readonly profile: ProfileService;
  readonly clock: ClockService;
  readonly audioRoutes: AudioRouteService;
}

const STALL_TIMEOUT_MS = 2000;
const OPEN_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 2000;

/** Captures audio whenever it is permitted and the app is in the foreground. */
export class AudioService implements Service {
  readonly events = mitt<{ chunk: TimedChunk }>();
  readonly store = createStore<AudioState>(() => ({
    permission: null,
    status: 'stopped',
    errorMessage: null,
  }));
  readonly levelMeter = new LevelMeter();
  readonly levelStore = this.levelMeter.store;

  private readonly platform: AudioDependencies['platform'];
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly restartTimer: Timer;
  /** Identifies the running capture, so that callbacks of an earlier one are ignored. */
  private timeline: CaptureTimeline | null = null;
  private isStarted = false;

  constructor(private readonly dependencies: AudioDependencies) {
    this.platform = dependencies.platform;
    this.restartTimer = new Timer(this.platform.clock);
  }

  async start(): Promise<void> {
    const { audioRoutes, profile } = this.dependencies;
    this.isStarted = true;
    this.subscriptions.push(
      this.platform.lifecycle.subscribe(state => {
        this.restartCapture();
        if (state === 'foreground') {
          void this.refreshPermission();
        }
      }),
      // Any route change can alter the input's format, so capture starts afresh.
      audioRoutes.store.subscribe((state, previous) => {
        if (
          JSON.stringify(state.routes) !== JSON.stringify(previous.routes) ||
          state.isCurrent !== previous.isCurrent ||
          state.inputDeviceId !== previous.inputDeviceId ||
          state.isInterrupted !== previous.isInterrupted
        ) {
          this.restartCapture();
        }
      }),
      profile.subscribe(({ keepScreenAwake }, previous) => {
        if (keepScreenAwake !== previous.keepScreenAwake) {
          this.updateWakeLock();
        }
      }),
    );
    await this.refreshPermission();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.isStarted = false;
    this.restartCapture();
  }

  async requestPermission(): Promise<PermissionStatus> {
    const permission = await this.platform.microphonePermission
      .request()
      .catch((): PermissionStatus => 'denied');
    this.setPermission(permission);
    // Some systems name their devices only to an app that may record.
    await this.dependencies.audioRoutes.refreshRoutes();
    return permission;
  }

  openSystemSettings(): Promise<void> {
    return this.platform.microphonePermission.openSystemSettings();
  }

  /** Stops capture, and starts it again if it is allowed now. */
  restartCapture(): void {
    const { isInterrupted } = this.dependencies.audioRoutes.store.getState();
    this.closeInput();
    this.updateWakeLock();
    if (!this.isCaptureAllowed()) {
      this.store.setState({ status: 'stopped', errorMessage: null });
    } else if (isInterrupted) {
      this.store.setState({ status: 'interrupted', errorMessage: null });
    } else {
      this.store.setState({ status: 'starting', errorMessage: null });
      void this.openInput();
    }
  }

  private isCaptureAllowed(): boolean {
    return (
      this.isStarted &&
      this.store.getState().permission === 'granted' &&
      this.platform.lifecycle.getState() === 'foreground' &&
      this.dependencies.audioRoutes.store.getState().isCurrent
    );
  }

  private async refreshPermission(): Promise<void> {
    const { microphonePermission } = this.platform;
    this.setPermission(
      await microphonePermission.getStatus().catch((): PermissionStatus => 'undetermined'),
    );
  }

  private setPermission(permission: PermissionStatus): void {
    if (permission !== this.store.getState().permission) {
      this.store.setState({ permission });
      this.restartCapture();
    }
  }

  private async openInput(): Promise<void> {
    const timeline = new CaptureTimeline();
    this.timeline = timeline;
    this.restartTimer.start(() => this.handleStall(), OPEN_TIMEOUT_MS);
    try {
      await this.platform.audioInput.start({
        deviceId: this.dependencies.audioRoutes.store.getState().inputDeviceId,
        onChunk: chunk => this.handleChunk(timeline, chunk),
        onError: error => this.handleError(timeline, error),
      });
    } catch (error) {
      this.handleError(timeline, error);
    }
    if (timeline === this.timeline) {
      this.restartTimer.start(() => this.handleStall(), STALL_TIMEOUT_MS);
    }
  }

  private closeInput(): void {
    this.restartTimer.cancel();
    if (this.timeline) {
      this.timeline = null;
      this.platform.audioInput.stop();
      this.levelMeter.reset();
    }
  }

  private handleChunk(timeline: CaptureTimeline, chunk: AudioChunk): void {
    if (timeline !== this.timeline) {
      return;
    }
    this.restartTimer.start(() => this.handleStall(), STALL_TIMEOUT_MS);
    if (this.store.getState().status !== 'running') {
      this.store.setState({ status: 'running', errorMessage: null });
    }
    const durationMs = (chunk.samples.length * 1000) / chunk.sampleRateHz;
    const monotonicMs = timeline.addChunk(durationMs, this.platform.clock.getMonotonicTimeMs());
    const startMs = this.dependencies.clock.toCorrectedTimeMs(monotonicMs);
    this.events.emit('chunk', { ...chunk, startMs });
  }

  private handleStall(): void {
    this.closeInput();
    this.store.setState({ status: 'stalled', errorMessage: null });
    void this.openInput();
  }

  private handleError(timeline: CaptureTimeline, error: unknown): void {
    if (timeline !== this.timeline) {
      return;
    }
    this.closeInput();
    this.store.setState({ status: 'failed', errorMessage: getErrorMessage(error) });
    this.restartTimer.start(() => void this.openInput(), RETRY_DELAY_MS);
  }

  private updateWakeLock(): void {
    const { keepScreenAwake } = this.dependencies.profile.getProfile();
    this.platform.wakeLock.setActive(keepScreenAwake && this.isCaptureAllowed());
  }
}
