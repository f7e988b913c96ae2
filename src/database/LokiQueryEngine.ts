import type { Database } from '@nozbe/watermelondb';

import { ALL_TIME, type TimeRange } from '@core/log/filter';

import type { LogRow, SummaryRow } from './logRow';
import type { QueryEngine, RowHandler, RowSelection, SortOrder } from './QueryEngine';
import { type RowBlock, RowBlockCache } from './RowBlockCache';
import { LOG_TABLE } from './schema';

const RANGE_BUCKET_COUNT = 65_536;
/** Each removal also makes LokiJS pass over every row. */
const DELETE_ROW_COUNT = 10_000;

/** The part of LokiJS's Collection that is used here; WatermelonDB ships no types for it. */
interface LokiCollection {
  readonly data: readonly LogRow[];
  by(uniqueField: 'id', value: string): LogRow | undefined;
  configureOptions(options: { adaptiveBinaryIndices: boolean }): void;
  get(lokiId: number, returnsPosition: true): [LogRow, number];
  on(event: 'update', listener: (row: { $loki: number }) => void): void;
  insert(rows: LogRow[]): void;
  removeBatchByPositions(positions: number[]): null | undefined;
}

/** Rejects most times without a search: a day of every year is about 100 ranges. */
interface RangeMask {
  readonly fromMs: number;
  readonly toMs: number;
  readonly bucketsPerMs: number;
  /** 1 for each equal part of `fromMs..toMs` that a range overlaps. */
  readonly buckets: Uint8Array;
}

function createRangeMask(ranges: readonly TimeRange[]): RangeMask {
  const fromMs = ranges[0]?.fromMs ?? Infinity;
  const toMs = ranges[ranges.length - 1]?.toMs ?? -Infinity;
  const bucketsPerMs = RANGE_BUCKET_COUNT / (toMs - fromMs + 1);
  const buckets = new Uint8Array(RANGE_BUCKET_COUNT + 1);
  for (const range of ranges) {
    buckets.fill(
      1,
      (range.fromMs - fromMs) * bucketsPerMs,
      (range.toMs - fromMs) * bucketsPerMs + 1,
    );
  }
  return { fromMs, toMs, bucketsPerMs, buckets };
}

function isInRanges(timeMs: number, ranges: readonly TimeRange[]): boolean {
  return ranges.some(range => timeMs >= range.fromMs && timeMs <= range.toMs);
}

/** Matching rows and their times. */
interface Matches {
  readonly rows: LogRow[];
  readonly timesMs: number[];
}

/** Appends to `matches` the rows of `block` that are in the selection and inside `bounds`. */
type RowSelector = (block: RowBlock, bounds: TimeRange, matches: Matches) => void;

function createRowSelector(selection: RowSelection): RowSelector {
  const mask = createRangeMask(selection.timeRanges);
  return ({ rows, timesMs, searchText }, bounds, matches) => {
    const { generation, timeRanges, terms = [], band, qrzUploaded, includeDeleted } = selection;
    if (!terms.every(term => searchText.includes(term))) {
      return;
    }
    const { buckets, bucketsPerMs, fromMs: originMs } = mask;
    const fromMs = Math.max(bounds.fromMs, mask.fromMs);
    const toMs = Math.min(bounds.toMs, mask.toMs);
    const isSingleRange = timeRanges.length === 1;
    const [firstTerm, ...otherTerms] = terms;

    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      const timeMs = timesMs[index];
      const isMatch =
        timeMs >= fromMs &&
        timeMs <= toMs &&
        (firstTerm === undefined || row.search_text.includes(firstTerm)) &&
        (isSingleRange ||
          (buckets[Math.trunc((timeMs - originMs) * bucketsPerMs)] === 1 &&
            isInRanges(timeMs, timeRanges))) &&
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
  };
}

function hasTerms(row: LogRow, terms: readonly string[]): boolean {
  return terms.every(term => row.search_text.includes(term));
}

/** Returns the times of the first `limit` matches. A native numeric sort needs no comparator. */
function findFirstRange({ timesMs }: Matches, order: SortOrder, limit: number): TimeRange {
  if (timesMs.length < limit) {
    return ALL_TIME;
  }
  const sortedMs = new Float64Array(timesMs).sort();
  return order === 'asc'
    ? { ...ALL_TIME, toMs: sortedMs[limit - 1] }
    : { ...ALL_TIME, fromMs: sortedMs[sortedMs.length - limit] };
}

function filterMatches({ rows, timesMs }: Matches, { fromMs, toMs }: TimeRange): Matches {
  const kept: Matches = { rows: [], timesMs: [] };
  for (let index = 0; index < timesMs.length; index++) {
    if (timesMs[index] >= fromMs && timesMs[index] <= toMs) {
      kept.rows.push(rows[index]);
      kept.timesMs.push(timesMs[index]);
    }
  }
  return kept;
}

function sortMatches({ rows, timesMs }: Matches, order: SortOrder): LogRow[] {
  const sign = order === 'asc' ? 1 : -1;
  return Array.from(timesMs.keys())
    .sort((left, right) => sign * (timesMs[left] - timesMs[right]))
    .map(index => rows[index]);
}

/**
 * LokiJS keeps every row in memory, and one pass over them is several times faster than its own
 * queries. Its indexes are therefore unused, and left stale: updating them costs O(n) per write.
 */
export class LokiQueryEngine implements QueryEngine {
  readonly scanRowCount = 2500;
  private readonly cache = new RowBlockCache(() => this.collection.data);

  private constructor(
    private readonly database: Database,
    private readonly collection: LokiCollection,
  ) {
    collection.on('update', row => this.cache.invalidateRow(collection.get(row.$loki, true)[1]));
  }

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
    const matches: Matches = { rows: [], timesMs: [] };
    const selectRows = createRowSelector(selection);
    for (let index = 0; index < this.cache.countBlocks(); index++) {
      selectRows(this.cache.getBlock(index), ALL_TIME, matches);
    }
    return matches.rows.length;
  }

  async fetchRows(selection: RowSelection, order: SortOrder, limit: number): Promise<LogRow[]> {
    const blockCount = this.cache.countBlocks();
    const selectRows = createRowSelector(selection);
    let matches: Matches = { rows: [], timesMs: [] };
    let bounds = ALL_TIME;
    for (let index = 0; index < blockCount; index++) {
      // Rows are mostly stored oldest first, so this order narrows the bounds soonest.
      const block = this.cache.getBlock(order === 'asc' ? index : blockCount - 1 - index);
      selectRows(block, bounds, matches);
      if (matches.rows.length >= 2 * limit) {
        bounds = findFirstRange(matches, order, limit);
        matches = filterMatches(matches, bounds);
      }
    }
    return sortMatches(filterMatches(matches, findFirstRange(matches, order, limit)), order);
  }

  async scanSummaryRows(generation: number, onRows: RowHandler<SummaryRow>): Promise<void> {
    for (let index = 0; index < this.cache.countBlocks(); index++) {
      const { rows } = this.cache.getBlock(index);
      await onRows(rows.filter(row => row.generation === generation && !row.deleted));
    }
  }

  /** `adapter.batch` would copy each row into a hash table, which is larger and slower to scan. */
  insertRows(rows: LogRow[]): Promise<void> {
    return this.database.adapter.unsafeExecute({ loki: () => this.collection.insert(rows) });
  }

  async deleteInactiveBatch(activeGeneration: number): Promise<number> {
    const positions: number[] = [];
    const removeRows = (): void => {
      const { data } = this.collection;
      for (let index = 0; index < data.length && positions.length < DELETE_ROW_COUNT; index++) {
        if (data[index].generation !== activeGeneration) {
          positions.push(index);
        }
      }
      if (positions.length === 0) {
        return;
      }
      this.cache.invalidateAll();
      // LokiJS reports a failed removal by returning null.
      if (this.collection.removeBatchByPositions(positions) === null) {
        throw new Error(`LokiJS failed to remove ${positions.length} rows`);
      }
    };
    await this.database.adapter.unsafeExecute({ loki: removeRows });
    return positions.length;
  }
}
