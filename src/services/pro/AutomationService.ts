import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { loopMessageSchema } from '@core/pro/forms';
import { getSlotDurationMs, getSlotStartMs } from '@core/slot';
import { hasStationChanged } from '@core/transmitRules';
import type { CancelTimer } from '@platform/Clock';
import type { Platform } from '@platform/Platform';

import type { LogDatabase } from '../log/LogDatabase';
import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import type { AutomaticText } from '../station/qsoTypes';
import { subscribeToEvent, unsubscribeAll } from '../station/subscriptions';
import type { EntitlementService } from './EntitlementService';

export interface AutomationState {
  readonly isAutoReplyOn: boolean;
  /** The loop's current or next transmission. null while the loop is stopped, as at every launch. */
  readonly loop: AutomaticText | null;
}

export interface AutomationDependencies {
  readonly platform: Pick<Platform, 'lifecycle'>;
  readonly profile: ProfileService;
  readonly entitlement: EntitlementService;
  readonly database: Pick<LogDatabase, 'events'>;
  readonly station: Pick<StationServices, 'clock' | 'qso' | 'transmit'>;
}

/** Switches auto-reply and schedules the message loop. TransmitService checks each transmission. */
export class AutomationService implements Service {
  readonly store = createStore<AutomationState>(() => ({ isAutoReplyOn: false, loop: null }));
  private readonly subscriptions: Unsubscribe[] = [];
  private cancelLoopTimer: CancelTimer | null = null;

  constructor(private readonly dependencies: AutomationDependencies) {}

  start(): void {
    const { database, entitlement, platform, profile, station } = this.dependencies;
    this.subscriptions.push(
      entitlement.subscribe(() => this.applyAutoReplySetting()),
      profile.subscribe((current, previous) => {
        this.applyAutoReplySetting();
        if (hasStationChanged(current, previous) || current.loopMessage !== previous.loopMessage) {
          this.stopLoop();
        }
      }),
      platform.lifecycle.subscribe(state => {
        if (state === 'background') {
          this.stopLoop();
        }
      }),
      station.transmit.store.subscribe((current, previous) => {
        if (current.isEnabled !== previous.isEnabled) {
          this.followTransmitSwitch(current.isEnabled);
        }
      }),
      // Halt changes no state while TX is already off.
      subscribeToEvent(station.transmit.events, 'halted', () => this.stopLoop()),
      // A restore can change the TX frequency, the level and the interval.
      subscribeToEvent(database.events, 'replaced', () => this.stopLoop()),
      subscribeToEvent(station.clock.events, 'change', () => {
        this.scheduleLoop(this.store.getState().loop);
      }),
    );
    this.applyAutoReplySetting();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.stopLoop();
  }

  /** Begins in the next slot. Returns false if the loop is locked or has no valid message. */
  startLoop(): boolean {
    const { entitlement, profile, station } = this.dependencies;
    const text = loopMessageSchema.safeParse(profile.getProfile().loopMessage).data;
    if (!text || !entitlement.isUnlocked('messageLoop')) {
      return false;
    }
    station.transmit.recordUserInteraction();
    this.scheduleInNextSlot(text);
    return true;
  }

  /** Also stops the loop's message if it is on air. */
  stopLoop(): void {
    const { transmit } = this.dependencies.station;
    const { loop } = this.store.getState();
    if (!loop) {
      return;
    }
    this.scheduleLoop(null);
    if (transmit.store.getState().onAir?.text === loop.text) {
      transmit.abortTransmission();
    }
  }

  private applyAutoReplySetting(): void {
    const { entitlement, profile, station } = this.dependencies;
    const isAutoReplyOn = profile.getProfile().autoReply && entitlement.isUnlocked('autoReply');
    station.qso.setAutoReplyEnabled(isAutoReplyOn);
    this.store.setState({ isAutoReplyOn });
  }

  /** Halt, the watchdog and every fault turn TX off. Enabling TX again must not resume the loop. */
  private followTransmitSwitch(isEnabled: boolean): void {
    if (!isEnabled) {
      this.stopLoop();
    } else if (this.store.getState().loop) {
      this.startLoop();
    }
  }

  private scheduleInNextSlot(text: string): void {
    const { profile, station } = this.dependencies;
    const { defaultMode } = profile.getProfile();
    const currentSlotMs = getSlotStartMs(station.clock.getNowMs(), defaultMode);
    this.scheduleLoop({ text, slotStartMs: currentSlotMs + getSlotDurationMs(defaultMode) });
  }

  private scheduleLoop(loop: AutomaticText | null): void {
    const { profile, station } = this.dependencies;
    this.cancelLoopTimer?.();
    if (loop) {
      const slotEndMs = loop.slotStartMs + getSlotDurationMs(profile.getProfile().defaultMode);
      this.cancelLoopTimer = station.clock.startTimerAt(slotEndMs, () => this.handleSlotEnd(loop));
    }
    this.store.setState({ loop });
    station.qso.scheduleAutomaticText(loop);
  }

  /** The watchdog also ends a loop that waits for TX Enable, so a forgotten one never starts. */
  private handleSlotEnd(loop: AutomaticText): void {
    const { transmit } = this.dependencies.station;
    if (transmit.store.getState().isEnabled) {
      this.advanceLoop(loop);
    } else if (transmit.getWatchdogRemainingMs() > 0) {
      this.scheduleInNextSlot(loop.text);
    } else {
      this.stopLoop();
    }
  }

  /** Repetitions that a contact or a clock step displaced are skipped, not sent later. */
  private advanceLoop({ text, slotStartMs }: AutomaticText): void {
    const { profile, station } = this.dependencies;
    const { defaultMode, loopIntervalSlots } = profile.getProfile();
    const periodMs = loopIntervalSlots * getSlotDurationMs(defaultMode);
    const periodCount = Math.max(Math.ceil((station.clock.getNowMs() - slotStartMs) / periodMs), 1);
    this.scheduleLoop({ text, slotStartMs: slotStartMs + periodCount * periodMs });
  }
}
