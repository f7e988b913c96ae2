import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { findBandName } from '@core/band';
import { type BandDial, findNextDial, listHopDials, MIN_HOP_BAND_COUNT } from '@core/radio/bandHop';
import { getSlotDurationMs, getSlotStartMs } from '@core/slot';
import { hasTuningChanged } from '@core/transmitRules';
import type { CancelTimer } from '@platform/Clock';

import type { EntitlementService } from '../pro/EntitlementService';
import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import type { SlotProgress } from '../station/ReceiveService';
import { subscribeToEvent, unsubscribeAll } from '../station/subscriptions';
import type { RadioService } from './RadioService';
import type { RadioSettingsService } from './RadioSettingsService';

export type HopBlocker = 'locked' | 'tooFewBands' | 'radioOffline' | 'operating';

export interface BandHopState {
  /** False at every launch: the radio never moves unasked. */
  readonly isRunning: boolean;
  /** Why a run is paused, or cannot start. */
  readonly blocker: HopBlocker | null;
  /** The slot boundary of the next hop, in corrected time; null unless running and not blocked. */
  readonly nextHopMs: number | null;
  /** By band name, since the latest run started. */
  readonly decodeCounts: Readonly<Record<string, number>>;
}

export interface BandHopDependencies {
  readonly profile: ProfileService;
  readonly entitlement: EntitlementService;
  readonly radioSettings: RadioSettingsService;
  readonly radio: RadioService;
  readonly station: Pick<StationServices, 'clock' | 'qso' | 'receive' | 'transmit' | 'tuning'>;
}

/** A hop discards undelivered decodes, so it waits this long past the boundary for the last. */
const DECODE_TIMEOUT_MS = 2000;

/** Listens on the chosen bands in turn. It only moves the dial; RadioService retunes the radio. */
export class BandHopService implements Service {
  readonly store = createStore<BandHopState>(() => ({
    isRunning: false,
    blocker: 'locked',
    nextHopMs: null,
    decodeCounts: {},
  }));
  private readonly subscriptions: Unsubscribe[] = [];
  private cancelTimer: CancelTimer | null = null;
  /** The target of the last hop, so that a band which the radio refuses is passed over. */
  private lastBand: string | null = null;

  constructor(private readonly dependencies: BandHopDependencies) {}

  start(): void {
    const { entitlement, profile, radio, radioSettings, station } = this.dependencies;
    if (!entitlement.deviceFeatures.includes('bandHopping')) {
      return;
    }
    const updateBlocker = (): void => {
      if (this.findBlocker() !== this.store.getState().blocker) {
        this.restartDwell();
      }
    };
    this.subscriptions.push(
      entitlement.subscribe(updateBlocker),
      radio.store.subscribe(updateBlocker),
      station.qso.store.subscribe(updateBlocker),
      station.transmit.store.subscribe(updateBlocker),
      radioSettings.subscribe(() => this.restartDwell()),
      profile.subscribe((current, previous) => {
        if (hasTuningChanged(current, previous)) {
          this.restartDwell();
        }
      }),
      subscribeToEvent(station.clock.events, 'change', () => this.restartDwell()),
      subscribeToEvent(station.receive.events, 'decodes', decodes => this.countDecodes(decodes)),
      subscribeToEvent(station.receive.events, 'slotDecoded', slot => this.handleProgress(slot)),
    );
    this.restartDwell();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.stopHopping();
  }

  /** Stays on the current band for one dwell if it is a chosen one. Does nothing while blocked. */
  startHopping(): void {
    if (this.findBlocker()) {
      return;
    }
    this.lastBand = findBandName(this.dependencies.profile.getProfile().dialFreqHz);
    this.store.setState({ isRunning: true, decodeCounts: {} });
    if (this.listDials().some(({ band }) => band === this.lastBand)) {
      this.restartDwell();
    } else {
      this.hopToNextBand();
    }
  }

  stopHopping(): void {
    this.store.setState({ isRunning: false });
    this.restartDwell();
  }

  private listDials(): BandDial[] {
    const { profile, radioSettings } = this.dependencies;
    return listHopDials(radioSettings.getSettings().hopBands, profile.getProfile().defaultMode);
  }

  private findBlocker(): HopBlocker | null {
    const { entitlement, radio, station } = this.dependencies;
    if (!entitlement.isUnlocked('bandHopping')) {
      return 'locked';
    }
    if (radio.store.getState().link.state !== 'connected') {
      return 'radioOffline';
    }
    if (this.listDials().length < MIN_HOP_BAND_COUNT) {
      return 'tooFewBands';
    }
    return station.qso.isIdle() ? null : 'operating';
  }

  private restartDwell(): void {
    const { profile, radioSettings, station } = this.dependencies;
    const blocker = this.findBlocker();
    this.cancelTimer?.();
    if (blocker || !this.store.getState().isRunning) {
      this.store.setState({ blocker, nextHopMs: null });
      return;
    }
    const mode = profile.getProfile().defaultMode;
    const dwellEndMs = station.clock.getNowMs() + radioSettings.getSettings().dwellSec * 1000;
    // The nearest boundary, because a hop happens just before or just after one.
    const nextHopMs = getSlotStartMs(dwellEndMs + getSlotDurationMs(mode) / 2, mode);
    this.cancelTimer = station.clock.startTimerAt(nextHopMs + DECODE_TIMEOUT_MS, () =>
      this.hopToNextBand(),
    );
    this.store.setState({ blocker, nextHopMs });
  }

  private handleProgress({ slotStartMs, stage }: SlotProgress): void {
    const { nextHopMs } = this.store.getState();
    const slotMs = getSlotDurationMs(this.dependencies.profile.getProfile().defaultMode);
    if (stage === 'final' && nextHopMs !== null && slotStartMs + slotMs >= nextHopMs) {
      this.hopToNextBand();
    }
  }

  private hopToNextBand(): void {
    if (!this.findBlocker()) {
      const { band, dialFreqHz } = findNextDial(this.listDials(), this.lastBand);
      this.lastBand = band;
      this.dependencies.station.tuning.selectDial(dialFreqHz);
    }
    this.restartDwell();
  }

  private countDecodes(decodes: readonly Decode[]): void {
    const state = this.store.getState();
    if (!state.isRunning) {
      return;
    }
    const decodeCounts = { ...state.decodeCounts };
    for (const band of decodes.flatMap(({ dialFreqHz }) => findBandName(dialFreqHz) ?? [])) {
      decodeCounts[band] = (decodeCounts[band] ?? 0) + 1;
    }
    this.store.setState({ decodeCounts });
  }
}
