import { getBinIndex, LEVEL_COUNT, LEVELS_PER_DB } from './spectrumScale';

/** Only the passband of a typical SSB filter is measured. */
const FIRST_BIN_INDEX = getBinIndex(300);
const END_BIN_INDEX = getBinIndex(2700);
/** Low enough to fall between the signals of a crowded band. */
const FLOOR_QUANTILE = 0.2;
/** Bins this far below the passband quantile are outside a narrow filter, and are not counted. */
const STOPBAND_DEPTH = 30 * LEVELS_PER_DB;
const PASSBAND_QUANTILE = 0.7;
const SMOOTHING_FACTOR = 0.3;
/** A larger change is a gain step, such as the end of a transmission, and is applied at once. */
const MAX_SMOOTHED_CHANGE = 3 * LEVELS_PER_DB;

function findQuantile(histogram: Uint16Array, quantile: number): number {
  let remainingCount = quantile * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex(count => {
    remainingCount -= count;
    return remainingCount <= 0;
  });
}

/** Follows the noise floor of successive spectrum rows. */
export class NoiseFloorTracker {
  private readonly histogram = new Uint16Array(256);
  private floor = -Infinity;

  /** Updates the floor from `bins` and returns each bin's level above it. */
  convertToLevels(bins: Uint8Array): Uint8Array {
    const rowFloor = this.measureFloor(bins);
    const change = rowFloor - this.floor;
    this.floor =
      Math.abs(change) > MAX_SMOOTHED_CHANGE ? rowFloor : this.floor + SMOOTHING_FACTOR * change;

    const floor = Math.round(this.floor);
    const levels = new Uint8Array(bins.length);
    for (let index = 0; index < bins.length; index++) {
      const level = bins[index] - floor;
      if (level > 0) {
        levels[index] = level < LEVEL_COUNT ? level : LEVEL_COUNT - 1;
      }
    }
    return levels;
  }

  private measureFloor(bins: Uint8Array): number {
    const histogram = this.histogram.fill(0);
    for (let index = FIRST_BIN_INDEX; index < END_BIN_INDEX; index++) {
      histogram[bins[index]]++;
    }
    const stopbandEnd = findQuantile(histogram, PASSBAND_QUANTILE) - STOPBAND_DEPTH;
    return findQuantile(histogram.fill(0, 0, Math.max(stopbandEnd, 0)), FLOOR_QUANTILE);
  }
}
