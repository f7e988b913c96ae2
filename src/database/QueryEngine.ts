import { ALL_TIME, type LogFilter, type TimeRange } from '@core/log/filter';

import type { LogRow, SummaryRow } from './logRow';

export type SortOrder = 'asc' | 'desc';

export type RowHandler<Row> = (rows: Row[]) => Promise<void>;

export interface RowSelection extends LogFilter {
  readonly generation: number;
  /** Sorted, oldest first. */
  readonly timeRanges: readonly TimeRange[];
}

/**
 * The operations that no single WatermelonDB query does quickly on both SQLite and LokiJS.
 *
 * A fetch returns the first `limit` rows by `qso_date_ms`, plus any that share the last one's time.
 * The next fetch can then start at the adjacent millisecond, and no write in between makes it skip
 * or repeat another row.
 */
export interface QueryEngine {
  /** The `limit` to use when the whole log is read. */
  readonly scanRowCount: number;
  findRows(rowIds: readonly string[]): Promise<LogRow[]>;
  countRows(selection: RowSelection): Promise<number>;
  fetchRows(selection: RowSelection, order: SortOrder, limit: number): Promise<LogRow[]>;
  /**
   * Delivers the rows that are not deleted, in any order, with at least the summary columns.
   * No batch may be deleted meanwhile.
   */
  scanSummaryRows(generation: number, onRows: RowHandler<SummaryRow>): Promise<void>;
  insertRows(rows: LogRow[]): Promise<void>;
  /** Deletes some of the rows of other generations, and returns their count. */
  deleteInactiveBatch(activeGeneration: number): Promise<number>;
}

/** Returns the time of the last row if more rows may follow it, or null. */
export function findCursorMs(rows: readonly SummaryRow[], limit: number): number | null {
  return rows.length < limit ? null : rows[rows.length - 1].qso_date_ms;
}

/** Repeats an ascending fetch, each time from where the last one ended, until no rows remain. */
export async function scanByTime<Row extends SummaryRow>(
  fetchRows: (range: TimeRange) => Promise<Row[]>,
  limit: number,
  onRows: RowHandler<Row>,
): Promise<void> {
  for (let fromMs = ALL_TIME.fromMs; fromMs <= ALL_TIME.toMs;) {
    const rows = await fetchRows({ ...ALL_TIME, fromMs });
    await onRows(rows);
    fromMs = (findCursorMs(rows, limit) ?? ALL_TIME.toMs) + 1;
  }
}
