import mitt from 'mitt';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { StationProfile } from '@core/profile';
import { findProfileBlocker, hasStationChanged } from '@core/transmitRules';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { AudioRouteService, AudioRouteState } from './AudioRouteService';
import { CLOCK_STEP_THRESHOLD_MS, type ClockService } from './ClockService';
import type { DecoderService } from './DecoderService';
import { SlotScheduler } from './SlotScheduler';
import { subscribeToEvent, unsubscribeAll } from './subscriptions';
import { type JobEnvironment, Transmitter } from './Transmitter';
import type {
  Keyer,
  Transmission,
  TransmitBlocker,
  TransmitNotice,
  TransmitRequest,
  TransmitState,
} from './transmitTypes';
import { Watchdog } from './Watchdog';

export type * from './transmitTypes';

export interface TransmitDependencies {
  readonly platform: Pick<Platform, 'audioOutput' | 'clock' | 'lifecycle'>;
  readonly profile: ProfileService;
  readonly clock: ClockService;
  readonly audioRoutes: AudioRouteService;
  readonly decoder: DecoderService;
}

const TEST_TONE_DURATION_MS = 10_000;

/** Decides whether the station may transmit. Nothing reaches the audio output but through it. */
export class TransmitService implements Service {
  /** `halted` is emitted even if TX Enable was already off. */
  readonly events = mitt<{ started: Transmission; halted: undefined }>();
  readonly store = createStore<TransmitState>(() => ({
    isEnabled: false,
    blocker: null,
    onAir: null,
    isTestToneOn: false,
    queued: null,
    notice: null,
  }));

  private readonly subscriptions: Unsubscribe[] = [];
  private readonly transmitter: Transmitter;
  private readonly scheduler: SlotScheduler;
  private readonly watchdog: Watchdog;
  private isStarted = false;
  private isContactActive = false;

  constructor(private readonly dependencies: TransmitDependencies) {
    const { platform, profile, clock, decoder, audioRoutes } = dependencies;
    const environment: JobEnvironment = {
      getDeviceId: () => audioRoutes.store.getState().outputDeviceId,
      getGain: () => profile.getProfile().txLevelPercent / 100,
      isAllowed: () => this.isAutomationAllowed(),
      onFailure: failure => this.disable(failure),
    };
    const { audioOutput } = platform;
    this.transmitter = new Transmitter({
      clock: platform.clock,
      audioOutput,
      decoder,
      environment,
    });
    this.scheduler = new SlotScheduler({
      clock,
      profile,
      transmitter: this.transmitter,
      onStart: transmission => this.events.emit('started', transmission),
      onChange: () => this.update(),
    });
    this.watchdog = new Watchdog({
      clock: platform.clock,
      getTimeoutMs: () => profile.getProfile().watchdogMin * 60_000,
      onDeadline: () => this.update(),
    });
  }

  start(): void {
    const { audioRoutes, clock, platform, profile } = this.dependencies;
    this.isStarted = true;
    this.subscriptions.push(
      platform.lifecycle.subscribe(() => this.update()),
      profile.subscribe((current, previous) => this.handleProfileChange(current, previous)),
      audioRoutes.store.subscribe((current, previous) => this.handleRouteChange(current, previous)),
      subscribeToEvent(audioRoutes.events, 'deviceLost', () => {
        this.disable({ kind: 'deviceLost' });
      }),
      subscribeToEvent(clock.events, 'change', ({ deltaMs }) => {
        // After a step, the rest of the transmission could fall into the partner's slot.
        if (Math.abs(deltaMs) > CLOCK_STEP_THRESHOLD_MS) {
          this.scheduler.abort();
        }
        this.watchdog.scheduleDeadline();
        this.update();
      }),
    );
    this.recordUserInteraction();
    this.update();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.isStarted = false;
    this.halt();
    this.scheduler.stop();
    this.watchdog.stop();
  }

  setEnabled(isEnabled: boolean): void {
    this.recordUserInteraction();
    this.store.setState({ isEnabled, notice: null });
    this.update();
  }

  /** Stops the audio at once. Nothing more is sent until TX is enabled again. */
  halt(): void {
    this.setEnabled(false);
    this.events.emit('halted');
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  /** Restarts the watchdog. Only the operator's own actions may call this. */
  recordUserInteraction(): void {
    this.watchdog.reset();
  }

  /** Returns 0 once the watchdog has expired. */
  getWatchdogRemainingMs(): number {
    return this.watchdog.getRemainingMs();
  }

  /** True if a message that is queued now would be sent without an action of the operator. */
  isAutomationAllowed(): boolean {
    const { isEnabled } = this.store.getState();
    return isEnabled && this.findBlocker() === null && this.getWatchdogRemainingMs() > 0;
  }

  isTransmitting(): boolean {
    const { onAir, isTestToneOn } = this.store.getState();
    return onAir !== null || isTestToneOn;
  }

  setRequest(request: TransmitRequest | null): void {
    this.scheduler.setRequest(request);
    this.update();
  }

  /** A contact rules out the test tone, even while it waits for the partner with nothing queued. */
  setContactActive(isContactActive: boolean): void {
    this.isContactActive = isContactActive;
  }

  /** Ends the message on air without turning TX Enable off. */
  abortTransmission(): void {
    this.scheduler.abort();
    this.update();
  }

  setKeyer(keyer: Keyer | null): void {
    this.stopTestTone();
    this.transmitter.setKeyer(keyer);
    this.abortTransmission();
  }

  /** Plays a steady tone at the TX frequency and level. Returns why it cannot, or null. */
  startTestTone(): TransmitBlocker | 'disabled' | 'busy' | null {
    const { isEnabled, blocker, queued } = this.store.getState();
    if (blocker) {
      return blocker;
    }
    if (!isEnabled) {
      return 'disabled';
    }
    if (queued || this.isContactActive || this.isTransmitting()) {
      return 'busy';
    }
    const { defaultMode: mode, txFreqHz: freqHz } = this.dependencies.profile.getProfile();
    this.recordUserInteraction();
    this.store.setState({ isTestToneOn: true });
    this.transmitter.start({
      synthesis: { mode, freqHz, content: { kind: 'tone', durationMs: TEST_TONE_DURATION_MS } },
      dueMs: null,
      deadlineMs: Infinity,
      onEnd: () => this.store.setState({ isTestToneOn: false }),
    });
    return null;
  }

  stopTestTone(): void {
    if (this.store.getState().isTestToneOn) {
      this.transmitter.stop();
      this.store.setState({ isTestToneOn: false });
    }
  }

  /** Brings the audio in line with the request and every safety rule. Follows each change. */
  private update(): void {
    const hasWork = this.scheduler.getQueued() !== null || this.isTransmitting();
    if (this.store.getState().isEnabled && hasWork && this.getWatchdogRemainingMs() <= 0) {
      this.store.setState({ isEnabled: false, notice: { kind: 'watchdog' } });
    }
    const isAllowed = this.isStarted && this.isAutomationAllowed();
    if (!isAllowed || this.scheduler.getQueued()) {
      this.stopTestTone();
    }
    if (!isAllowed) {
      this.transmitter.close();
    }
    this.scheduler.update(isAllowed);

    const state = this.store.getState();
    const queued = this.scheduler.getQueued();
    const nextState = {
      ...state,
      blocker: this.findBlocker(),
      onAir: this.scheduler.getOnAir(),
      queued: shallow(queued, state.queued) ? state.queued : queued,
    };
    if (!shallow(nextState, state)) {
      this.store.setState(nextState);
    }
  }

  private findBlocker(): TransmitBlocker | null {
    const { audioRoutes, platform, profile } = this.dependencies;
    const { isCurrent, isInterrupted, missingOutputName } = audioRoutes.store.getState();
    if (platform.lifecycle.getState() === 'background') {
      return 'background';
    }
    if (!isCurrent) {
      return 'routeUnknown';
    }
    if (isInterrupted) {
      return 'interrupted';
    }
    return missingOutputName === null ? findProfileBlocker(profile.getProfile()) : 'outputMissing';
  }

  private disable(notice: TransmitNotice): void {
    if (this.store.getState().isEnabled) {
      this.store.setState({ isEnabled: false, notice });
    }
    this.update();
  }

  private handleProfileChange(profile: StationProfile, previous: StationProfile): void {
    if (hasStationChanged(profile, previous)) {
      this.disable({ kind: 'tuningChanged' });
    }
    if (profile.txLevelPercent !== previous.txLevelPercent && this.store.getState().isTestToneOn) {
      this.transmitter.updateGain();
    }
    this.watchdog.scheduleDeadline();
    this.update();
  }

  private handleRouteChange(state: AudioRouteState, previous: AudioRouteState): void {
    if (state.isInterrupted) {
      this.disable({ kind: 'interrupted' });
      return;
    }
    if (state.outputDeviceId !== previous.outputDeviceId) {
      this.stopTestTone();
      this.transmitter.close();
      this.scheduler.abort();
    }
    this.update();
  }
}
