import type { Database } from '@nozbe/watermelondb';

import type { TimeRange } from '@core/log/filter';

import type { LogRow, SummaryRow } from './logRow';
import type { QueryEngine, RowSelection, SortOrder } from './QueryEngine';
import { LOG_TABLE } from './schema';

/** About a year. */
const RANGE_BUCKET_MS = 2 ** 35;

/** The part of LokiJS's Collection that is used here; WatermelonDB ships no types for it. */
interface LokiCollection {
  readonly data: readonly LogRow[];
  by(uniqueField: 'id', value: string): LogRow | undefined;
  configureOptions(options: { adaptiveBinaryIndices: boolean }): void;
  insert(rows: LogRow[]): void;
  removeWhere(isRemoved: (row: LogRow) => boolean): void;
}

/** A day of every year is about 100 ranges, so each time is compared only with nearby ones. */
function createRangeTest(ranges: readonly TimeRange[]): (timeMs: number) => boolean {
  const rangesByBucket: Record<number, TimeRange[]> = {};
  return timeMs => {
    const bucket = Math.floor(timeMs / RANGE_BUCKET_MS);
    const nearby = (rangesByBucket[bucket] ??= ranges.filter(
      ({ fromMs, toMs }) =>
        toMs >= bucket * RANGE_BUCKET_MS && fromMs < (bucket + 1) * RANGE_BUCKET_MS,
    ));
    for (let index = 0; index < nearby.length; index++) {
      if (timeMs >= nearby[index].fromMs && timeMs <= nearby[index].toMs) {
        return true;
      }
    }
    return false;
  };
}

function selectRows(rows: readonly LogRow[], selection: RowSelection): LogRow[] {
  const { generation, timeRanges, terms = [], band, qrzUploaded, includeDeleted } = selection;
  if (timeRanges.length === 0) {
    return [];
  }
  const [{ fromMs }] = timeRanges;
  const { toMs } = timeRanges[timeRanges.length - 1];
  const isInRanges = timeRanges.length > 1 ? createRangeTest(timeRanges) : null;
  const [firstTerm, ...otherTerms] = terms;

  const matches = rows.filter(
    row =>
      (firstTerm === undefined || row.search_text.includes(firstTerm)) &&
      row.qso_date_ms >= fromMs &&
      row.qso_date_ms <= toMs &&
      (isInRanges === null || isInRanges(row.qso_date_ms)) &&
      row.generation === generation &&
      (includeDeleted || !row.deleted) &&
      (band === undefined || row.band === band) &&
      (qrzUploaded === undefined || row.qrz_uploaded === qrzUploaded),
  );
  return otherTerms.reduce(
    (remaining, term) => remaining.filter(row => row.search_text.includes(term)),
    matches,
  );
}

/** Finds the last time to keep with a native numeric sort, so that only kept rows are compared. */
function takeFirstRows(rows: LogRow[], order: SortOrder, limit: number): LogRow[] {
  const sign = order === 'asc' ? 1 : -1;
  const keys = new Float64Array(rows.length);
  for (let index = 0; index < rows.length; index++) {
    keys[index] = sign * rows[index].qso_date_ms;
  }
  const lastKey = rows.length > limit ? keys.slice().sort()[limit - 1] : Infinity;
  return rows
    .filter((_, index) => keys[index] <= lastKey)
    .sort((left, right) => sign * (left.qso_date_ms - right.qso_date_ms));
}

/**
 * LokiJS keeps every row in memory, and one pass over them is several times faster than its own
 * queries. Its indexes are therefore unused, and left stale: updating them costs O(n) per write.
 */
export class LokiQueryEngine implements QueryEngine {
  readonly scanRowCount = 10_000;

  private constructor(
    private readonly database: Database,
    private readonly collection: LokiCollection,
  ) {}

  static async create(database: Database): Promise<LokiQueryEngine> {
    const collection = await new Promise<LokiCollection>((resolve, reject) => {
      database.adapter
        .unsafeExecute({ loki: loki => resolve(loki.getCollection(LOG_TABLE)) })
        .catch(reject);
    });
    collection.configureOptions({ adaptiveBinaryIndices: false });
    return new LokiQueryEngine(database, collection);
  }

  async findRows(rowIds: readonly string[]): Promise<LogRow[]> {
    return rowIds.flatMap(id => this.collection.by('id', id) ?? []);
  }

  async countRows(selection: RowSelection): Promise<number> {
    return selectRows(this.collection.data, selection).length;
  }

  async fetchRows(selection: RowSelection, order: SortOrder, limit: number): Promise<LogRow[]> {
    return takeFirstRows(selectRows(this.collection.data, selection), order, limit);
  }

  fetchSummaryRows(generation: number, range: TimeRange, limit: number): Promise<SummaryRow[]> {
    return this.fetchRows({ generation, timeRanges: [range] }, 'asc', limit);
  }

  /** `adapter.batch` would copy each row into a hash table, which is larger and slower to scan. */
  insertRows(rows: LogRow[]): Promise<void> {
    return this.database.adapter.unsafeExecute({ loki: () => this.collection.insert(rows) });
  }

  deleteOtherGenerations(generation: number): Promise<void> {
    return this.database.adapter.unsafeExecute({
      loki: () => this.collection.removeWhere(row => row.generation !== generation),
    });
  }
}
