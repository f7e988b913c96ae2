import { shallow } from 'zustand/vanilla/shallow';

import { canStartInSlot, findTransmitSlot, LATEST_START_MS } from '@core/transmitRules';
import { TRANSMIT_START_MS } from '@modem/mode';
import type { CancelTimer } from '@platform/Clock';

import type { ProfileService } from '../ProfileService';
import type { ClockService } from './ClockService';
import type { Transmitter } from './Transmitter';
import type { QueuedMessage, Transmission, TransmitRequest } from './transmitTypes';

export interface SlotSchedulerDependencies {
  readonly clock: ClockService;
  readonly profile: ProfileService;
  readonly transmitter: Transmitter;
  onStart(transmission: Transmission): void;
  /** Time has passed or a transmission has begun or ended, so `update` is due. */
  onChange(): void;
}

interface Attempt {
  readonly request: TransmitRequest;
  readonly transmission: Transmission;
  isOnAir: boolean;
}

/** Synthesis and opening the output begin this long before the slot. */
const PREPARATION_LEAD_MS = 1000;
/** Time allowed for preparing a transmission that was requested at the last moment. */
const LATE_PREPARATION_MS = 500;
const MAX_USED_SLOT_COUNT = 32;

/** Assigns the current request to slots, and runs the transmitter for each of them. */
export class SlotScheduler {
  private request: TransmitRequest | null = null;
  private attempt: Attempt | null = null;
  /** Prevents a second transmission in a slot, even after the clock has been set back. */
  private usedSlotStartsMs: number[] = [];
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly dependencies: SlotSchedulerDependencies) {}

  setRequest(request: TransmitRequest | null): void {
    const { attempt } = this;
    this.request = request;
    const isForNextSlot = request !== null && request.slotStartMs === undefined;
    if (!isForNextSlot || !attempt?.isOnAir || !attempt.request.isReplaceable) {
      return;
    }
    const { parity, slotStartMs, mode, text } = attempt.transmission;
    const isEarly = canStartInSlot(slotStartMs, this.dependencies.clock.getNowMs(), mode);
    if (request.parity !== parity) {
      this.abort();
    } else if (isEarly && request.text !== text) {
      // A late decode or tap still gets its reply in this slot.
      this.usedSlotStartsMs = this.usedSlotStartsMs.filter(usedMs => usedMs !== slotStartMs);
      this.abort();
    }
  }

  getOnAir(): Transmission | null {
    return this.attempt?.isOnAir ? this.attempt.transmission : null;
  }

  getQueued(): QueuedMessage | null {
    const { request, attempt } = this;
    if (!request) {
      return null;
    }
    const { text, parity } = request;
    if (attempt?.request === request && !attempt.isOnAir) {
      return { text, parity, slotStartMs: attempt.transmission.slotStartMs };
    }
    if (attempt?.request === request && request.isLastRepetition?.()) {
      return null;
    }
    const { clock, profile } = this.dependencies;
    const nowMs = Math.max(clock.getNowMs(), request.slotStartMs ?? 0);
    const { defaultMode } = profile.getProfile();
    const slotStartMs = findTransmitSlot(parity, nowMs, defaultMode, this.usedSlotStartsMs);
    const isExpired = request.slotStartMs !== undefined && request.slotStartMs !== slotStartMs;
    return isExpired ? null : { text, parity, slotStartMs };
  }

  /** Starts, replaces or ends the attempt to match the request and `isAllowed`. */
  update(isAllowed: boolean): void {
    if (!isAllowed || this.isPreparationStale()) {
      this.abort();
    }
    const { request } = this;
    const queued = this.getQueued();
    const nowMs = this.dependencies.clock.getNowMs();
    const isDue = queued && nowMs >= queued.slotStartMs - PREPARATION_LEAD_MS;
    if (isAllowed && request && isDue && !this.attempt) {
      this.beginAttempt(request, queued);
    }
    this.scheduleUpdate(queued);
  }

  /** Stops the attempt. A slot in which audio has begun stays used. */
  abort(): void {
    const { attempt } = this;
    if (!attempt) {
      return;
    }
    this.attempt = null;
    this.dependencies.transmitter.stop();
    if (attempt.isOnAir) {
      attempt.request.onEnd?.(attempt.transmission.slotStartMs, false);
    }
  }

  stop(): void {
    this.request = null;
    this.cancelTimer?.();
  }

  private isPreparationStale(): boolean {
    const { attempt } = this;
    if (!attempt || attempt.isOnAir) {
      return false;
    }
    const { request, transmission } = attempt;
    return request !== this.request || !shallow(transmission, this.describe(transmission));
  }

  private describe({ text, parity, slotStartMs }: QueuedMessage): Transmission {
    const { defaultMode, txFreqHz, dialFreqHz } = this.dependencies.profile.getProfile();
    return { text, parity, slotStartMs, mode: defaultMode, freqHz: txFreqHz, dialFreqHz };
  }

  private beginAttempt(request: TransmitRequest, queued: QueuedMessage): void {
    const { clock, profile, transmitter } = this.dependencies;
    const transmission = this.describe(queued);
    const attempt = { request, transmission, isOnAir: false };
    const { mode, freqHz, text, slotStartMs } = transmission;
    const { isFreeText } = request;
    const leadToneMs = profile.getProfile().voxLeadMs;
    const slotMonotonicMs = clock.toMonotonicTimeMs(slotStartMs);
    this.attempt = attempt;
    transmitter.start({
      synthesis: { mode, freqHz, content: { kind: 'message', text, isFreeText, leadToneMs } },
      dueMs: slotMonotonicMs + TRANSMIT_START_MS,
      deadlineMs: slotMonotonicMs + LATEST_START_MS[mode] + LATE_PREPARATION_MS,
      onStart: () => this.handleStart(attempt),
      onEnd: () => this.handleEnd(attempt),
    });
  }

  private handleStart(attempt: Attempt): void {
    const { request, transmission } = attempt;
    attempt.isOnAir = true;
    this.usedSlotStartsMs = [...this.usedSlotStartsMs, transmission.slotStartMs].slice(
      -MAX_USED_SLOT_COUNT,
    );
    request.onStart?.();
    this.dependencies.onStart(transmission);
    this.dependencies.onChange();
  }

  private handleEnd({ request, transmission, isOnAir }: Attempt): void {
    this.attempt = null;
    if (isOnAir) {
      request.onEnd?.(transmission.slotStartMs, true);
    }
    this.dependencies.onChange();
  }

  /** Wakes up when the queued slot is to be prepared, or else when it can no longer be started. */
  private scheduleUpdate(queued: QueuedMessage | null): void {
    const { clock, profile, onChange } = this.dependencies;
    this.cancelTimer?.();
    if (!queued) {
      return;
    }
    const preparationMs = queued.slotStartMs - PREPARATION_LEAD_MS;
    const expiryMs = queued.slotStartMs + LATEST_START_MS[profile.getProfile().defaultMode] + 1;
    const dueMs = [preparationMs, expiryMs].find(timeMs => timeMs > clock.getNowMs());
    if (dueMs !== undefined) {
      this.cancelTimer = clock.startTimerAt(dueMs, onChange);
    }
  }
}
