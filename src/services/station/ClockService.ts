import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import {
  type ClockSuggestion,
  type ClockWarning,
  getClockWarning,
  isSleepStep,
  selectNetworkOffset,
  suggestClockOffset,
} from '@core/clockCorrection';
import { createSntpRequest, measureClockOffset, SNTP_PORT } from '@core/sntp';
import type { CancelTimer } from '@platform/Clock';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { Timer, unsubscribeAll } from './subscriptions';

export interface ClockState {
  /** The correction that is added to the device time. */
  readonly offsetMs: number;
  readonly source: 'device' | 'network' | 'manual';
  /** Network time minus device time; null while the clock is unchecked. */
  readonly networkOffsetMs: number | null;
  readonly checkedAtMs: number | null;
  readonly isChecking: boolean;
  readonly hasCheckFailed: boolean;
  readonly warning: ClockWarning | null;
  readonly suggestion: ClockSuggestion | null;
}

export interface ClockDependencies {
  readonly platform: Pick<
    Platform,
    'clock' | 'defaultNtpHost' | 'lifecycle' | 'network' | 'udpClient'
  >;
  readonly profile: ProfileService;
}

/** A change of the corrected time above this is a step, which invalidates running slot timing. */
export const CLOCK_STEP_THRESHOLD_MS = 250;

const SYSTEM_TIME_POLL_INTERVAL_MS = 1000;
const MAX_DRIFT_MS = 10;
const CHECK_INTERVAL_MS = 30 * 60_000;
/** RFC 4330 forbids more frequent requests. */
const MIN_REQUEST_INTERVAL_MS = 15_000;
const REQUEST_TIMEOUT_MS = 3000;
/** The error of a measurement can reach half its round trip. */
const MAX_ROUND_TRIP_MS = 1000;
const MAX_DT_STATION_COUNT = 30;

/**
 * The corrected UTC that times slots. It runs on the monotonic clock, so it never jumps without a
 * `change` event.
 */
export class ClockService implements Service {
  readonly events = mitt<{ change: { readonly deltaMs: number } }>();
  readonly store = createStore<ClockState>(() => ({
    offsetMs: 0,
    source: 'device',
    networkOffsetMs: null,
    checkedAtMs: null,
    isChecking: false,
    hasCheckFailed: false,
    warning: null,
    suggestion: null,
  }));

  private readonly platform: ClockDependencies['platform'];
  private readonly profile: ProfileService;
  private readonly pollTimer: Timer;
  private readonly checkTimer: Timer;
  private readonly subscriptions: Unsubscribe[] = [];
  /** The latest time offset of each station, least recently heard first. */
  private readonly dtSecByCall = new Map<string, number>();
  /** Device time, and corrected time, at monotonic time 0. */
  private deviceOriginMs: number;
  private correctedOriginMs: number;
  private lastRequestMonotonicMs = -Infinity;
  private failureCount = 0;
  private wasInBackground = false;
  /** Incremented to discard the result of a request in flight. */
  private requestId = 0;

  constructor({ platform, profile }: ClockDependencies) {
    this.platform = platform;
    this.profile = profile;
    this.pollTimer = new Timer(platform.clock);
    this.checkTimer = new Timer(platform.clock);
    this.deviceOriginMs = this.readDeviceOriginMs();
    this.correctedOriginMs = this.deviceOriginMs;
  }

  start(): void {
    this.subscriptions.push(
      this.profile.subscribe((profile, previous) => {
        if (profile.manualClockOffsetMs !== previous.manualClockOffsetMs) {
          this.applyOffset();
        }
        if (profile.ntpHost !== previous.ntpHost) {
          void this.checkNetworkTime();
        }
      }),
      this.platform.network.subscribe(isOnline => {
        if (isOnline && this.store.getState().hasCheckFailed) {
          void this.checkNetworkTime();
        }
      }),
      // The monotonic clock pauses while a phone sleeps.
      this.platform.lifecycle.subscribe(() => this.pollSystemTime()),
    );
    this.applyOffset();
    this.pollSystemTime();
    void this.checkNetworkTime();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.pollTimer.cancel();
    this.checkTimer.cancel();
    this.requestId++;
  }

  getNowMs(): number {
    return this.toCorrectedTimeMs(this.platform.clock.getMonotonicTimeMs());
  }

  toCorrectedTimeMs(monotonicMs: number): number {
    return monotonicMs + this.correctedOriginMs;
  }

  toMonotonicTimeMs(timeMs: number): number {
    return timeMs - this.correctedOriginMs;
  }

  /** The timer does not follow a later `change`. */
  startTimerAt(timeMs: number, callback: () => void): CancelTimer {
    return this.platform.clock.startTimer(callback, Math.ceil(timeMs - this.getNowMs()));
  }

  /** null returns to network time. */
  setManualOffset(manualClockOffsetMs: number | null): void {
    void this.profile.update({ manualClockOffsetMs });
  }

  applySuggestion(): void {
    const { suggestion } = this.store.getState();
    if (suggestion) {
      this.setManualOffset(suggestion.offsetMs);
    }
  }

  /** Updates the suggested correction from the time offsets of `decodes`. */
  addDecodes(decodes: readonly Decode[]): void {
    const { source, offsetMs } = this.store.getState();
    if (source === 'network') {
      return;
    }
    for (const { fromCall, dtSec } of decodes) {
      if (fromCall !== null) {
        this.dtSecByCall.delete(fromCall);
        this.dtSecByCall.set(fromCall, dtSec);
      }
    }
    const oldestCalls = [...this.dtSecByCall.keys()].slice(0, -MAX_DT_STATION_COUNT);
    oldestCalls.forEach(call => this.dtSecByCall.delete(call));
    const suggestion = suggestClockOffset([...this.dtSecByCall.values()], offsetMs);
    this.store.setState({ suggestion });
  }

  /** Asks the time server now, or as soon as the minimum interval between requests allows. */
  async checkNetworkTime(): Promise<void> {
    const requestId = ++this.requestId;
    const monotonicMs = this.platform.clock.getMonotonicTimeMs();
    const waitMs = this.lastRequestMonotonicMs + MIN_REQUEST_INTERVAL_MS - monotonicMs;
    this.store.setState({ isChecking: true });
    if (waitMs > 0) {
      this.scheduleCheck(waitMs);
      return;
    }
    this.lastRequestMonotonicMs = monotonicMs;
    const networkOffsetMs = await this.requestNetworkOffsetMs().catch(() => null);
    if (requestId === this.requestId) {
      this.finishCheck(networkOffsetMs);
    }
  }

  private async requestNetworkOffsetMs(): Promise<number | null> {
    const { clock, defaultNtpHost, network, udpClient } = this.platform;
    if (!network.isOnline()) {
      return null;
    }
    const request = createSntpRequest(clock.getWallTimeMs());
    const { payload, sentAtMs, receivedAtMs } = await udpClient.exchange({
      host: this.profile.getProfile().ntpHost || defaultNtpHost,
      port: SNTP_PORT,
      payload: request,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    const measurement = measureClockOffset({ request, reply: payload, sentAtMs, receivedAtMs });
    if (measurement.roundTripMs > MAX_ROUND_TRIP_MS) {
      return null;
    }
    return selectNetworkOffset(measurement, this.store.getState().networkOffsetMs ?? 0);
  }

  private finishCheck(networkOffsetMs: number | null): void {
    this.store.setState({ isChecking: false, hasCheckFailed: networkOffsetMs === null });
    if (networkOffsetMs === null) {
      this.failureCount++;
      const backoffMs = MIN_REQUEST_INTERVAL_MS * 2 ** this.failureCount;
      this.scheduleCheck(Math.min(backoffMs, CHECK_INTERVAL_MS));
      return;
    }
    this.failureCount = 0;
    const checkedAtMs = this.platform.clock.getWallTimeMs() + networkOffsetMs;
    this.store.setState({ networkOffsetMs, checkedAtMs });
    this.applyOffset();
    this.scheduleCheck(CHECK_INTERVAL_MS);
  }

  private scheduleCheck(delayMs: number): void {
    this.checkTimer.start(() => void this.checkNetworkTime(), delayMs);
  }

  private pollSystemTime(): void {
    this.pollTimer.start(() => this.pollSystemTime(), SYSTEM_TIME_POLL_INTERVAL_MS);
    const { wasInBackground } = this;
    this.wasInBackground = this.platform.lifecycle.getState() === 'background';
    const stepMs = this.readDeviceOriginMs() - this.deviceOriginMs;
    if (Math.abs(stepMs) <= MAX_DRIFT_MS) {
      return;
    }
    this.deviceOriginMs += stepMs;
    if (Math.abs(stepMs) > CLOCK_STEP_THRESHOLD_MS) {
      const hasSlept =
        wasInBackground && isSleepStep(stepMs, this.store.getState().networkOffsetMs ?? 0);
      if (!hasSlept) {
        // The offset was measured against a system time that has been replaced.
        this.store.setState({ networkOffsetMs: null, checkedAtMs: null });
      }
      void this.checkNetworkTime();
    }
    this.applyOffset();
  }

  private applyOffset(): void {
    const { manualClockOffsetMs } = this.profile.getProfile();
    const { networkOffsetMs, suggestion } = this.store.getState();
    const offsetMs = manualClockOffsetMs ?? networkOffsetMs ?? 0;
    const automaticSource = networkOffsetMs === null ? 'device' : 'network';
    const source = manualClockOffsetMs === null ? automaticSource : 'manual';
    const deltaMs = this.deviceOriginMs + offsetMs - this.correctedOriginMs;
    this.correctedOriginMs += deltaMs;

    const areTimeOffsetsStale = source === 'network' || Math.abs(deltaMs) > 2 * MAX_DRIFT_MS;
    if (areTimeOffsetsStale) {
      this.dtSecByCall.clear();
    }
    this.store.setState({
      offsetMs,
      source,
      warning: getClockWarning(networkOffsetMs, manualClockOffsetMs),
      suggestion: areTimeOffsetsStale ? null : suggestion,
    });
    if (deltaMs !== 0) {
      this.events.emit('change', { deltaMs });
    }
  }

  private readDeviceOriginMs(): number {
    const { clock } = this.platform;
    return Math.round(clock.getWallTimeMs() - clock.getMonotonicTimeMs());
  }
}
