/** Both ends are inclusive Unix milliseconds. */
export interface TimeRange {
  readonly fromMs: number;
  readonly toMs: number;
}

/** Selects log entries. An entry must meet every condition that is present. */
export interface LogFilter {
  /** `qsoDateMs` lies in one of these ranges, which must not overlap. */
  readonly timeRanges?: readonly TimeRange[];
  readonly band?: string;
  readonly qrzUploaded?: boolean;
  /** Each upper-case term is a literal part of the callsign or the grid. */
  readonly terms?: readonly string[];
  /** Also selects tombstones. */
  readonly includeDeleted?: boolean;
}

/** ADIF allows no earlier year. */
export const MIN_QSO_YEAR = 1930;

export const ALL_TIME: TimeRange = {
  fromMs: Date.UTC(MIN_QSO_YEAR, 0, 1),
  toMs: Date.UTC(10_000, 0, 1) - 1,
};

/** Returns the parts of `ranges` that lie inside `bounds`, oldest first. */
export function intersectRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ fromMs, toMs }) => ({
      fromMs: Math.max(fromMs, bounds.fromMs),
      toMs: Math.min(toMs, bounds.toMs),
    }))
    .filter(range => range.fromMs <= range.toMs)
    .sort((left, right) => left.fromMs - right.fromMs);
}
