import type { Database } from '@nozbe/watermelondb';

import { ALL_TIME, intersectRanges, type TimeRange } from '@core/log/filter';

import type { LogRow, SummaryRow } from './logRow';
import {
  findCursorMs,
  type QueryEngine,
  type RowHandler,
  type RowSelection,
  type SortOrder,
} from './QueryEngine';
import { LOG_TABLE } from './schema';

/** About a year. */
const RANGE_BUCKET_MS = 2 ** 35;
const SAMPLE_ROW_COUNT = 4000;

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

/** Matching rows and their times. Reading a row misses the CPU cache, so each is read once. */
interface Matches {
  readonly rows: LogRow[];
  readonly timesMs: number[];
}

function selectRows(rows: readonly LogRow[], selection: RowSelection): Matches {
  const { generation, timeRanges, terms = [], band, qrzUploaded, includeDeleted } = selection;
  const matches: Matches = { rows: [], timesMs: [] };
  if (timeRanges.length === 0) {
    return matches;
  }
  const [{ fromMs }] = timeRanges;
  const { toMs } = timeRanges[timeRanges.length - 1];
  const isInRanges = timeRanges.length > 1 ? createRangeTest(timeRanges) : null;
  const [firstTerm, ...otherTerms] = terms;

  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (firstTerm !== undefined && !row.search_text.includes(firstTerm)) {
      continue;
    }
    const timeMs = row.qso_date_ms;
    const isMatch =
      timeMs >= fromMs &&
      timeMs <= toMs &&
      (isInRanges === null || isInRanges(timeMs)) &&
      row.generation === generation &&
      (includeDeleted || !row.deleted) &&
      (band === undefined || row.band === band) &&
      (qrzUploaded === undefined || row.qrz_uploaded === qrzUploaded) &&
      (otherTerms.length === 0 || hasTerms(row, otherTerms));
    if (isMatch) {
      matches.rows.push(row);
      matches.timesMs.push(timeMs);
    }
  }
  return matches;
}

function hasTerms(row: LogRow, terms: readonly string[]): boolean {
  return terms.every(term => row.search_text.includes(term));
}

/** Finds the last time to keep with a native numeric sort, so that only kept rows are compared. */
function takeFirstRows({ rows, timesMs }: Matches, order: SortOrder, limit: number): LogRow[] {
  const sortedMs = new Float64Array(timesMs).sort();
  const keptMs = order === 'asc' ? sortedMs.subarray(0, limit) : sortedMs.subarray(-limit);
  const [fromMs, toMs] = [keptMs[0], keptMs[keptMs.length - 1]];
  const indexes: number[] = [];
  for (let index = 0; index < timesMs.length; index++) {
    if (timesMs[index] >= fromMs && timesMs[index] <= toMs) {
      indexes.push(index);
    }
  }
  const sign = order === 'asc' ? 1 : -1;
  return indexes
    .sort((left, right) => sign * (timesMs[left] - timesMs[right]))
    .map(index => rows[index]);
}

/**
 * LokiJS keeps every row in memory, and one pass over them is several times faster than its own
 * queries. Its indexes are therefore unused, and left stale: updating them costs O(n) per write.
 */
export class LokiQueryEngine implements QueryEngine {
  readonly scanRowCount = 5000;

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
    return selectRows(this.collection.data, selection).rows.length;
  }

  async fetchRows(selection: RowSelection, order: SortOrder, limit: number): Promise<LogRow[]> {
    const { data } = this.collection;
    // The result can end no later than a sample's does, which leaves far fewer matches to sort.
    const sample =
      order === 'asc' ? data.slice(0, SAMPLE_ROW_COUNT) : data.slice(-SAMPLE_ROW_COUNT);
    const endMs = findCursorMs(takeFirstRows(selectRows(sample, selection), order, limit), limit);
    const bounds =
      order === 'asc'
        ? { ...ALL_TIME, toMs: endMs ?? ALL_TIME.toMs }
        : { ...ALL_TIME, fromMs: endMs ?? ALL_TIME.fromMs };
    const timeRanges = intersectRanges(selection.timeRanges, bounds);
    return takeFirstRows(selectRows(data, { ...selection, timeRanges }), order, limit);
  }

  async scanSummaryRows(generation: number, onRows: RowHandler<SummaryRow>): Promise<void> {
    const snapshot = this.collection.data.slice();
    for (let offset = 0; offset < snapshot.length; offset += this.scanRowCount) {
      const rows = snapshot.slice(offset, offset + this.scanRowCount);
      await onRows(rows.filter(row => row.generation === generation && !row.deleted));
    }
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
