import { createStore } from 'zustand/vanilla';

import { SPECTRUM_ROW_INTERVAL_MS } from '@modem/worker/protocol';

export interface LevelState {
  /** null while nothing is captured. */
  readonly rmsDbfs: number | null;
  readonly advice: 'silence' | 'clipping' | null;
}

export interface LevelReading {
  readonly rmsDbfs: number;
  readonly isClipping: boolean;
}

const SILENCE_THRESHOLD_DBFS = -75;
const SILENCE_READING_COUNT = 3000 / SPECTRUM_ROW_INTERVAL_MS;
/** One click is not worth advice: it takes this many clipped readings in the window. */
const CLIPPED_READING_COUNT = 3;
const CLIPPING_WINDOW_READING_COUNT = 20;

/** Turns the input level of each spectrum row into a meter value and steady advice. */
export class LevelMeter {
  readonly store = createStore<LevelState>(() => ({ rmsDbfs: null, advice: null }));
  private silentReadingCount = 0;
  private clippingFlags: boolean[] = [];

  /** A transmitting radio mutes its receiver or monitors itself, so no advice is given then. */
  addReading({ rmsDbfs, isClipping }: LevelReading, isTransmitting: boolean): void {
    const isSilent = !isTransmitting && rmsDbfs < SILENCE_THRESHOLD_DBFS;
    this.silentReadingCount = isSilent ? this.silentReadingCount + 1 : 0;
    this.clippingFlags = [...this.clippingFlags, !isTransmitting && isClipping].slice(
      -CLIPPING_WINDOW_READING_COUNT,
    );
    this.store.setState({ rmsDbfs, advice: this.getAdvice() });
  }

  reset(): void {
    this.silentReadingCount = 0;
    this.clippingFlags = [];
    this.store.setState({ rmsDbfs: null, advice: null });
  }

  private getAdvice(): LevelState['advice'] {
    if (this.clippingFlags.filter(Boolean).length >= CLIPPED_READING_COUNT) {
      return 'clipping';
    }
    return this.silentReadingCount >= SILENCE_READING_COUNT ? 'silence' : null;
  }
}
