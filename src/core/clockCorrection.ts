import { MAX_MANUAL_OFFSET_MS } from './profile';
import type { SntpMeasurement } from './sntp';

export type ClockWarning = 'deviceClock' | 'manualOffset';

export interface ClockSuggestion {
  readonly medianDtSec: number;
  readonly stationCount: number;
  /** The manual offset that brings the median time offset to zero. */
  readonly offsetMs: number;
}

const MAX_CLOCK_ERROR_MS = 1000;
const MIN_SUGGESTION_STATION_COUNT = 5;
/** Audio latency alone gives time offsets of a few tenths of a second. */
const MIN_SUGGESTION_DT_SEC = 0.5;

/** Says which clock is more than 1 s off network time: the hand-corrected one, or the device's. */
export function getClockWarning(
  networkOffsetMs: number | null,
  manualOffsetMs: number | null,
): ClockWarning | null {
  if (networkOffsetMs === null) {
    return null;
  }
  if (Math.abs(networkOffsetMs - (manualOffsetMs ?? 0)) <= MAX_CLOCK_ERROR_MS) {
    return null;
  }
  return manualOffsetMs === null ? 'deviceClock' : 'manualOffset';
}

/**
 * The error of a measurement can reach half its round trip, which on a phone includes the DNS
 * lookup and waking the radio. A current offset within that bound is kept.
 */
export function selectNetworkOffset(measurement: SntpMeasurement, currentOffsetMs: number): number {
  const isWithinError =
    Math.abs(measurement.offsetMs - currentOffsetMs) <= measurement.roundTripMs / 2;
  return isWithinError ? currentOffsetMs : measurement.offsetMs;
}

/**
 * True if the wall clock's gain of `stepMs` on the monotonic clock, in the background, is taken for
 * sleep. A gain that matches `networkOffsetMs` is the operator correcting the system time.
 */
export function isSleepStep(stepMs: number, networkOffsetMs: number): boolean {
  return stepMs > 0 && Math.abs(stepMs - networkOffsetMs) > MAX_CLOCK_ERROR_MS;
}

/** `dtValuesSec` holds one time offset per station, measured while `offsetMs` was applied. */
export function suggestClockOffset(
  dtValuesSec: readonly number[],
  offsetMs: number,
): ClockSuggestion | null {
  const stationCount = dtValuesSec.length;
  if (stationCount < MIN_SUGGESTION_STATION_COUNT) {
    return null;
  }
  const sorted = [...dtValuesSec].sort((first, second) => first - second);
  const medianDtSec = (sorted[(stationCount - 1) >> 1] + sorted[stationCount >> 1]) / 2;
  // Signals that seem late mean that our clock is ahead.
  const suggestedOffsetMs = Math.round(offsetMs - medianDtSec * 1000);
  const isUseful =
    Math.abs(medianDtSec) >= MIN_SUGGESTION_DT_SEC &&
    Math.abs(suggestedOffsetMs) <= MAX_MANUAL_OFFSET_MS;
  return isUseful ? { medianDtSec, stationCount, offsetMs: suggestedOffsetMs } : null;
}
