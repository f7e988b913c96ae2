import type { LogFilter, TimeRange } from '@core/log/filter';

import type { LogRow, SummaryRow } from './logRow';

export type SortOrder = 'asc' | 'desc';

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
  /** Fetches the rows that are not deleted, oldest first, with at least the summary columns. */
  fetchSummaryRows(generation: number, range: TimeRange, limit: number): Promise<SummaryRow[]>;
  insertRows(rows: LogRow[]): Promise<void>;
  deleteOtherGenerations(generation: number): Promise<void>;
}
