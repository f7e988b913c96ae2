import { Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { LogEntry } from '@appTypes/LogEntry';
import { ALL_TIME, intersectRanges, type LogFilter, type TimeRange } from '@core/log/filter';
import type { ContactSummary } from '@core/log/LogTotals';
import type { DatabaseDriver } from '@platform/DatabaseDriver';

import {
  convertEntryToRow,
  convertRowToEntry,
  convertRowToSummary,
  getRowId,
  LogEntryModel,
  type LogRow,
} from './logRow';
import { LokiQueryEngine } from './LokiQueryEngine';
import {
  findCursorMs,
  type QueryEngine,
  type RowHandler,
  type RowSelection,
  scanByTime,
} from './QueryEngine';
import { LOG_TABLE, migrations, schema } from './schema';
import { SqliteQueryEngine } from './SqliteQueryEngine';

/**
 * The most entries to pass to one write, and the size of the chunks that a scan delivers. At 1000,
 * WatermelonDB would rebuild every index for each batch.
 */
export const BATCH_SIZE = 100;

/** A flush to IndexedDB serializes every row since the last one without yielding. */
const MAX_UNFLUSHED_ROW_COUNT = 2000;

const MANIFEST_KEY = 'manifest';

/** One stored value, so that changing it is atomic. */
export interface LogManifest {
  /** The generation of rows that is the log. */
  readonly generation: number;
  /** The profile of a committed restore, until the profile's own storage has it. */
  readonly pendingProfile?: unknown;
}

export interface LogPage {
  readonly entries: readonly LogEntry[];
  /** The `maxDateMs` of the next page, or null after the last one. */
  readonly nextMaxDateMs: number | null;
}

/** The effect of a write on the entries that are not deleted. An edit is in both lists. */
export interface LogChange {
  /** Every written entry, tombstones included. */
  readonly ids: readonly string[];
  readonly added: readonly ContactSummary[];
  readonly removed: readonly ContactSummary[];
}

export type ChunkHandler<Item> = (chunk: Item[]) => void | Promise<void>;

function summarizeLiveRows(rows: readonly LogRow[]): ContactSummary[] {
  return rows.filter(row => !row.deleted).map(convertRowToSummary);
}

function createChunkHandler<Row, Item>(
  convertRow: (row: Row) => Item,
  onChunk: ChunkHandler<Item>,
): RowHandler<Row> {
  return async rows => {
    for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
      await onChunk(rows.slice(offset, offset + BATCH_SIZE).map(convertRow));
    }
  };
}

async function createQueryEngine(database: Database): Promise<QueryEngine> {
  const { adapterType } = database.adapter.underlyingAdapter.constructor as {
    adapterType?: string;
  };
  return adapterType === 'loki'
    ? LokiQueryEngine.create(database)
    : new SqliteQueryEngine(database);
}

async function readManifest(database: Database): Promise<LogManifest> {
  const text = await database.adapter.getLocal(MANIFEST_KEY);
  return text ? JSON.parse(text) : { generation: 0 };
}

/** Reads and writes log entries. Callers serialize their writes and call `flush` after them. */
export class LogRepository {
  private unflushedRowCount = 0;

  private constructor(
    private readonly driver: DatabaseDriver,
    private readonly database: Database,
    private readonly engine: QueryEngine,
    private manifest: LogManifest,
  ) {}

  /** Opens the database and applies its migrations. */
  static open(driver: DatabaseDriver, nameSuffix: string): Promise<LogRepository> {
    // After a set-up error an adapter may never answer, so that error rejects directly.
    return new Promise((resolve, reject) => {
      const adapter = driver.createAdapter({
        nameSuffix,
        schema,
        migrations,
        onSetUpError: reject,
      });
      const database = new Database({ adapter, modelClasses: [LogEntryModel] });
      Promise.all([createQueryEngine(database), readManifest(database)]).then(
        ([engine, manifest]) => resolve(new LogRepository(driver, database, engine, manifest)),
        reject,
      );
    });
  }

  /** Returns the entries that exist among `ids`, tombstones included. */
  async findEntries(ids: readonly string[]): Promise<LogEntry[]> {
    return (await this.findRows(ids)).map(convertRowToEntry);
  }

  countEntries(filter: LogFilter): Promise<number> {
    return this.engine.countRows(this.createSelection(filter, ALL_TIME));
  }

  /** Returns about `limit` entries at or before `maxDateMs`, newest first. */
  async fetchPage(filter: LogFilter, limit: number, maxDateMs = ALL_TIME.toMs): Promise<LogPage> {
    const selection = this.createSelection(filter, { ...ALL_TIME, toMs: maxDateMs });
    const rows = await this.engine.fetchRows(selection, 'desc', limit);
    const cursorMs = findCursorMs(rows, limit);
    return {
      entries: rows.map(convertRowToEntry),
      nextMaxDateMs: cursorMs === null ? null : cursorMs - 1,
    };
  }

  /** Passes every matching entry to `onChunk`, oldest first. A rejection ends the scan. */
  scanEntries(filter: LogFilter, onChunk: ChunkHandler<LogEntry>): Promise<void> {
    const limit = this.engine.scanRowCount;
    return scanByTime(
      range => this.engine.fetchRows(this.createSelection(filter, range), 'asc', limit),
      limit,
      createChunkHandler(convertRowToEntry, onChunk),
    );
  }

  /** Passes a few columns of every entry to `onChunk`, in any order. Serialize it as a write. */
  scanSummaries(onChunk: ChunkHandler<ContactSummary>): Promise<void> {
    const onRows = createChunkHandler(convertRowToSummary, onChunk);
    return this.engine.scanSummaryRows(this.manifest.generation, onRows);
  }

  /** Adds entries whose ids are new to `generation`, in one transaction. */
  async insertEntries(
    entries: readonly LogEntry[],
    generation = this.manifest.generation,
  ): Promise<LogChange> {
    if (this.unflushedRowCount >= MAX_UNFLUSHED_ROW_COUNT) {
      await this.flush();
    }
    const rows = entries.map(entry => convertEntryToRow(entry, generation));
    await this.engine.insertRows(rows);
    this.unflushedRowCount += rows.length;
    return { ids: entries.map(entry => entry.id), added: summarizeLiveRows(rows), removed: [] };
  }

  /** Adds or overwrites entries by id, in one transaction. */
  async upsertEntries(entries: readonly LogEntry[]): Promise<LogChange> {
    const oldRows = await this.findRows(entries.map(entry => entry.id));
    const oldRowIds = new Set(oldRows.map(row => row.id));
    const removed = summarizeLiveRows(oldRows);
    const rows = entries.map(entry => convertEntryToRow(entry, this.manifest.generation));
    await this.database.adapter.batch(
      rows.map((row): BatchOperation =>
        oldRowIds.has(row.id) ? ['update', LOG_TABLE, row] : ['create', LOG_TABLE, row],
      ),
    );
    return { ids: entries.map(entry => entry.id), added: summarizeLiveRows(rows), removed };
  }

  flush(): Promise<void> {
    this.unflushedRowCount = 0;
    return this.driver.flush();
  }

  getManifest(): LogManifest {
    return this.manifest;
  }

  /** Stores `manifest` durably, or rejects and leaves the previous one in force. */
  async commitManifest(manifest: LogManifest): Promise<void> {
    const { adapter } = this.database;
    await adapter.setLocal(MANIFEST_KEY, JSON.stringify(manifest));
    try {
      await this.flush();
    } catch (error) {
      await adapter.setLocal(MANIFEST_KEY, JSON.stringify(this.manifest));
      throw error;
    }
    this.manifest = manifest;
  }

  /** Removes the rows that a restore replaced, or wrote without committing. */
  async deleteInactiveGenerations(onBatchDeleted: () => Promise<void>): Promise<void> {
    while ((await this.engine.deleteInactiveBatch(this.manifest.generation)) > 0) {
      await onBatchDeleted();
    }
  }

  private findRows(ids: readonly string[]): Promise<LogRow[]> {
    return this.engine.findRows(ids.map(id => getRowId(id, this.manifest.generation)));
  }

  /** Returns the part of `filter` that lies inside `bounds`. */
  private createSelection(filter: LogFilter, bounds: TimeRange): RowSelection {
    const timeRanges = intersectRanges(filter.timeRanges ?? [ALL_TIME], bounds);
    return { ...filter, timeRanges, generation: this.manifest.generation };
  }
}
