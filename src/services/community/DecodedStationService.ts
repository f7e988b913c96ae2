import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { DECODED_WINDOW_MS, type DecodedStation } from '@core/map/stations';
import type { CancelTimer, Clock } from '@platform/Clock';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { StationServices } from '../station';
import { subscribeToEvent } from '../station/subscriptions';

const EXPIRY_INTERVAL_MS = 15_000;

export interface DecodedStationState {
  /** The most recently decoded station is last. */
  readonly stations: readonly DecodedStation[];
}

interface Dependencies {
  readonly clock: Clock;
  readonly profile: ProfileService;
  readonly station: Pick<StationServices, 'clock' | 'history' | 'receive'>;
}

/** Tracks the stations decoded in the last 60 minutes whose grid is known. */
export class DecodedStationService implements Service {
  readonly store = createStore<DecodedStationState>(() => ({ stations: [] }));
  private readonly stationsByCall = new Map<string, DecodedStation>();
  private subscriptions: Unsubscribe[] = [];
  private cancelExpiry: CancelTimer | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { history, receive } = this.dependencies.station;
    this.subscriptions = [
      subscribeToEvent(receive.events, 'decodes', decodes => this.addDecodes(decodes)),
      history.store.subscribe((state, previous) => {
        const hasLoaded = previous.isLoading && !state.isLoading;
        const isCleared = previous.decodes.length > 0 && state.decodes.length === 0;
        if (hasLoaded || isCleared) {
          this.replaceDecodes(state.decodes);
        }
      }),
    ];
    this.replaceDecodes(history.store.getState().decodes);
    this.removeExpired();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelExpiry?.();
  }

  private getOldestTimeMs(): number {
    return this.dependencies.station.clock.getNowMs() - DECODED_WINDOW_MS;
  }

  private replaceDecodes(decodes: readonly Decode[]): void {
    const oldestMs = this.getOldestTimeMs();
    this.stationsByCall.clear();
    this.addDecodes(decodes.filter(decode => decode.slotStartMs >= oldestMs));
  }

  private addDecodes(decodes: readonly Decode[]): void {
    const ownCall = this.dependencies.profile.getProfile().callsign;
    for (const decode of decodes) {
      const call = decode.fromCall;
      if (!call || call === ownCall) {
        continue;
      }
      // Reports and acknowledgements carry no grid.
      const grid = decode.grid ?? this.stationsByCall.get(call)?.grid;
      if (grid) {
        this.stationsByCall.delete(call);
        this.stationsByCall.set(call, { call, grid, lastDecode: decode });
      }
    }
    this.publishStations();
  }

  private removeExpired(): void {
    const oldestMs = this.getOldestTimeMs();
    const { stations } = this.store.getState();
    const expired = stations.filter(station => station.lastDecode.slotStartMs < oldestMs);
    if (expired.length > 0) {
      expired.forEach(station => this.stationsByCall.delete(station.call));
      this.publishStations();
    }
    this.cancelExpiry = this.dependencies.clock.startTimer(
      () => this.removeExpired(),
      EXPIRY_INTERVAL_MS,
    );
  }

  private publishStations(): void {
    this.store.setState({ stations: [...this.stationsByCall.values()] });
  }
}
