import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { StationProfile } from '@core/profile';
import { getSlotStartMs, type Parity } from '@core/slot';
import { ActivityHistory } from '@core/waterfall/ActivityHistory';
import { findClearFrequency } from '@core/waterfall/findClearFrequency';
import { NoiseFloorTracker } from '@core/waterfall/NoiseFloorTracker';
import { clampRxFreq, clampTxFreq } from '@core/waterfall/spectrumScale';
import { StripBuffer, type WaterfallSlot } from '@core/waterfall/StripBuffer';
import type { CancelTimer, Clock } from '@platform/Clock';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import type { SpectrumRow } from '../station/ReceiveService';
import { subscribeToEvent } from '../station/subscriptions';

export interface WaterfallState {
  /** Newest first. Rows are added only while a view is attached. */
  readonly slots: readonly WaterfallSlot[];
}

export interface ClearSearchResult {
  /** `quietest`: no frequency was free. `unheard`: no slot of `parity` was received recently. */
  readonly outcome: 'moved' | 'alreadyClear' | 'quietest' | 'unheard';
  readonly parity: Parity;
  /** The transmit frequency after the search. */
  readonly txFreqHz: number;
}

interface WaterfallDependencies {
  readonly clock: Clock;
  readonly profile: ProfileService;
  readonly station: StationServices;
}

/** Leaves a frame between the slots of a backlog, so that touches are handled meanwhile. */
const BACKLOG_INTERVAL_MS = 16;

/** Turns spectrum rows into waterfall images, and sets the audio frequencies. */
export class WaterfallService implements Service {
  readonly store = createStore<WaterfallState>(() => ({ slots: [] }));
  private readonly noiseFloor = new NoiseFloorTracker();
  private readonly strips = new StripBuffer();
  private activity = new ActivityHistory('FT8');
  private viewCount = 0;
  private cancelEncodeTimer: CancelTimer | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: WaterfallDependencies) {}

  start(): void {
    const { profile, station } = this.dependencies;
    this.reset();
    this.subscriptions = [
      subscribeToEvent(station.receive.events, 'spectrum', row => this.addRow(row)),
      subscribeToEvent(station.receive.events, 'decodes', decodes => this.addDecodes(decodes)),
      profile.subscribe((current, previous) => this.handleProfileChange(current, previous)),
    ];
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelEncodeTimer?.();
  }

  /** Encodes the retained rows, and new ones until the returned function is called. */
  attachView(): Unsubscribe {
    this.viewCount++;
    this.encodeStrips();
    this.publishSlots();
    return () => {
      this.viewCount--;
    };
  }

  /** Limits `freqHz` to the transmit range. */
  setTxFreq(freqHz: number): void {
    void this.dependencies.profile.update({ txFreqHz: clampTxFreq(freqHz) });
  }

  setRxFreq(freqHz: number): void {
    void this.dependencies.profile.update({ rxFreqHz: clampRxFreq(freqHz) });
  }

  /** Moves TX to the nearest frequency that has been free in the parity of our transmissions. */
  selectClearFrequency(): ClearSearchResult {
    const { profile, station } = this.dependencies;
    const { defaultMode: mode, txFreqHz: currentFreqHz } = profile.getProfile();
    const parity = this.getTransmitParity();
    const slots = this.activity.getActivity(parity, station.clock.getNowMs());
    const result = findClearFrequency({ slots, mode, currentFreqHz });
    if (!result) {
      return { outcome: 'unheard', parity, txFreqHz: currentFreqHz };
    }
    const txFreqHz = result.freqHz;
    this.setTxFreq(txFreqHz);
    if (!result.isClear) {
      return { outcome: 'quietest', parity, txFreqHz };
    }
    return { outcome: txFreqHz === currentFreqHz ? 'alreadyClear' : 'moved', parity, txFreqHz };
  }

  private getTransmitParity(): Parity {
    const { profile, station } = this.dependencies;
    const { queued, onAir } = station.transmit.store.getState();
    const { qso } = station.qso.store.getState();
    if (qso && qso.state !== 'Complete' && qso.state !== 'Abandoned') {
      return qso.myParity;
    }
    return (queued ?? onAir)?.parity ?? profile.getProfile().cqParity;
  }

  private addRow({ bins, timeMs }: SpectrumRow): void {
    const { profile, station } = this.dependencies;
    const slotStartMs = getSlotStartMs(timeMs, profile.getProfile().defaultMode);
    const levels = this.noiseFloor.convertToLevels(bins);
    this.strips.addRow(levels, timeMs, slotStartMs);
    this.activity.addRow(levels, timeMs);

    const { onAir, isTestToneOn } = station.transmit.store.getState();
    if (isTestToneOn || onAir?.slotStartMs === slotStartMs) {
      this.strips.markTransmission(slotStartMs);
      this.activity.markTransmission(slotStartMs);
    }
    this.encodeStrips();
  }

  private addDecodes(decodes: readonly Decode[]): void {
    for (const decode of decodes) {
      this.strips.addDecode(decode);
      this.activity.addDecode(decode);
    }
    if (this.viewCount > 0) {
      this.publishSlots();
    }
  }

  private handleProfileChange(current: StationProfile, previous: StationProfile): void {
    if (
      current.defaultMode !== previous.defaultMode ||
      current.dialFreqHz !== previous.dialFreqHz
    ) {
      this.reset();
    }
  }

  private reset(): void {
    this.activity = new ActivityHistory(this.dependencies.profile.getProfile().defaultMode);
    this.strips.clear();
    this.publishSlots();
  }

  /** Encodes one strip per task until none is due. */
  private encodeStrips(): void {
    if (this.viewCount === 0 || !this.strips.encodeNextStrip()) {
      return;
    }
    this.publishSlots();
    this.cancelEncodeTimer?.();
    this.cancelEncodeTimer = this.dependencies.clock.startTimer(
      () => this.encodeStrips(),
      BACKLOG_INTERVAL_MS,
    );
  }

  private publishSlots(): void {
    this.store.setState({ slots: this.strips.getSlots() });
  }
}
