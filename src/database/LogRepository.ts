import { Database, type DatabaseAdapter, Q, type Query } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

import type { LogEntry } from '@appTypes/LogEntry';
import { ALL_TIME, type LogFilter, type TimeRange } from '@core/log/filter';
import type { ContactSummary } from '@core/log/LogTotals';
import type { DatabaseDriver } from '@platform/DatabaseDriver';

import { type Dialect, selectDialect, type SortOrder } from './dialect';
import {
  convertEntryToRow,
  convertRowToEntry,
  convertRowToSummary,
  getRowId,
  LogEntryModel,
  type LogRow,
  type SummaryRow,
} from './logRow';
import { LOG_TABLE, migrations, schema } from './schema';

/**
 * The most entries to pass to one write, and the size of the chunks that a scan delivers. At 1000,
 * WatermelonDB would rebuild every index for each batch.
 */
export const BATCH_SIZE = 100;

const MANIFEST_KEY = 'manifest';
const UNLIMITED = Number.MAX_SAFE_INTEGER;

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
  readonly added: readonly ContactSummary[];
  readonly removed: readonly ContactSummary[];
}

export type ChunkHandler<Item> = (chunk: Item[]) => void | Promise<void>;

type RowFetcher<Row> = (range: TimeRange, limit: number) => Promise<Row[]>;

function summarizeLiveRows(rows: readonly LogRow[]): ContactSummary[] {
  return rows.filter(row => !row.deleted).map(convertRowToSummary);
}

function sortRanges({ timeRanges = [ALL_TIME] }: LogFilter): TimeRange[] {
  return [...timeRanges].sort((left, right) => left.fromMs - right.fromMs);
}

/**
 * Fetches `limit` rows, plus any that share the last one's time. The next chunk can then start
 * at the adjacent millisecond, and no concurrent write makes it skip or repeat a row.
 */
async function fetchChunk<Row extends SummaryRow>(
  fetchRows: RowFetcher<Row>,
  range: TimeRange,
  limit: number,
): Promise<{ rows: Row[]; lastMs: number | null }> {
  const rows = await fetchRows(range, limit);
  if (rows.length < limit) {
    return { rows, lastMs: null };
  }
  const lastMs = rows[rows.length - 1].qso_date_ms;
  const tiedRows = await fetchRows({ fromMs: lastMs, toMs: lastMs }, UNLIMITED);
  return { rows: rows.filter(row => row.qso_date_ms !== lastMs).concat(tiedRows), lastMs };
}

/** Reads and writes log entries. Callers serialize their writes and call `flush` after them. */
export class LogRepository {
  private readonly database: Database;
  private readonly dialect: Dialect;
  private manifest: LogManifest = { generation: 0 };

  private constructor(
    private readonly driver: DatabaseDriver,
    adapter: DatabaseAdapter,
  ) {
    this.database = new Database({ adapter, modelClasses: [LogEntryModel] });
    this.dialect = selectDialect(adapter);
  }

  /** Opens the database and applies its migrations. */
  static open(driver: DatabaseDriver): Promise<LogRepository> {
    // After a set-up error an adapter may never answer, so that error rejects directly.
    return new Promise((resolve, reject) => {
      const adapter = driver.createAdapter({ schema, migrations, onSetUpError: reject });
      const repository = new LogRepository(driver, adapter);
      repository.loadManifest().then(() => resolve(repository), reject);
    });
  }

  /** Returns the entries that exist among `ids`, tombstones included. */
  async findEntries(ids: readonly string[]): Promise<LogEntry[]> {
    return (await this.findRows(ids)).map(convertRowToEntry);
  }

  async countEntries(filter: LogFilter): Promise<number> {
    const counts = await Promise.all(
      sortRanges(filter).map(range => this.createQuery(filter, range).fetchCount()),
    );
    return counts.reduce((total, count) => total + count, 0);
  }

  /** Returns about `limit` entries at or before `maxDateMs`, newest first. */
  async fetchPage(filter: LogFilter, limit: number, maxDateMs = ALL_TIME.toMs): Promise<LogPage> {
    const fetchRows = this.createRowFetcher(filter, 'desc');
    const ranges = sortRanges(filter).filter(range => range.fromMs <= maxDateMs);
    let entries: LogEntry[] = [];
    for (const { fromMs, toMs } of ranges.reverse()) {
      const range = { fromMs, toMs: Math.min(toMs, maxDateMs) };
      const { rows, lastMs } = await fetchChunk(fetchRows, range, limit - entries.length);
      entries = entries.concat(rows.map(convertRowToEntry));
      if (lastMs !== null) {
        return { entries, nextMaxDateMs: lastMs - 1 };
      }
    }
    return { entries, nextMaxDateMs: null };
  }

  /** Passes every matching entry to `onChunk`, oldest first. A rejection ends the scan. */
  async scanEntries(filter: LogFilter, onChunk: ChunkHandler<LogEntry>): Promise<void> {
    const fetchRows = this.createRowFetcher(filter, 'asc');
    for (const range of sortRanges(filter)) {
      await this.scanRows(fetchRows, range, rows => onChunk(rows.map(convertRowToEntry)));
    }
  }

  /** Like `scanEntries` for the whole log, but reads only a few columns. */
  scanSummaries(onChunk: ChunkHandler<ContactSummary>): Promise<void> {
    const fetchWholeRows = this.createRowFetcher({}, 'asc');
    const fetchRows: RowFetcher<SummaryRow> = (range, limit) => {
      const clause = this.dialect.createSummaryClause(this.manifest.generation, range, limit);
      return clause
        ? this.database.get(LOG_TABLE).query(clause).unsafeFetchRaw()
        : fetchWholeRows(range, limit);
    };
    return this.scanRows(fetchRows, ALL_TIME, rows => onChunk(rows.map(convertRowToSummary)));
  }

  /** Adds entries whose ids are new to `generation`, in one transaction. */
  async insertEntries(
    entries: readonly LogEntry[],
    generation = this.manifest.generation,
  ): Promise<LogChange> {
    const rows = entries.map(entry => convertEntryToRow(entry, generation));
    await this.database.adapter.batch(rows.map(row => ['create', LOG_TABLE, row]));
    return { added: summarizeLiveRows(rows), removed: [] };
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
    return { added: summarizeLiveRows(rows), removed };
  }

  flush(): Promise<void> {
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
  deleteInactiveGenerations(): Promise<void> {
    return this.database.adapter.unsafeExecute(
      this.dialect.createDeleteOperation(this.manifest.generation),
    );
  }

  private async loadManifest(): Promise<void> {
    const text = await this.database.adapter.getLocal(MANIFEST_KEY);
    if (text) {
      this.manifest = JSON.parse(text);
    }
  }

  private findRows(ids: readonly string[]): Promise<LogRow[]> {
    const rowIds = ids.map(id => getRowId(id, this.manifest.generation));
    return this.database
      .get(LOG_TABLE)
      .query(Q.where('id', Q.oneOf(rowIds)))
      .unsafeFetchRaw();
  }

  private createQuery(filter: LogFilter, range: TimeRange): Query<LogEntryModel> {
    const { terms = [], band, qrzUploaded, includeDeleted } = filter;
    // LokiJS uses an index for the first condition only, and applies the others in this order.
    const conditions = [
      Q.where('qso_date_ms', Q.between(range.fromMs, range.toMs)),
      ...terms.map(term => Q.where('search_text', Q.includes(term))),
      ...(band === undefined ? [] : [Q.where('band', band)]),
      ...(qrzUploaded === undefined ? [] : [Q.where('qrz_uploaded', qrzUploaded)]),
      ...(includeDeleted ? [] : [Q.where('deleted', false)]),
      Q.where('generation', this.manifest.generation),
    ];
    return this.database.get<LogEntryModel>(LOG_TABLE).query(conditions);
  }

  private createRowFetcher(filter: LogFilter, order: SortOrder): RowFetcher<LogRow> {
    return (range, limit) =>
      this.createQuery(filter, range)
        .extend(this.dialect.createOrderClauses(order, limit))
        .unsafeFetchRaw();
  }

  private async scanRows<Row extends SummaryRow>(
    fetchRows: RowFetcher<Row>,
    { fromMs, toMs }: TimeRange,
    onChunk: ChunkHandler<Row>,
  ): Promise<void> {
    for (let startMs = fromMs; startMs <= toMs;) {
      const range = { fromMs: startMs, toMs };
      const { rows, lastMs } = await fetchChunk(fetchRows, range, this.dialect.scanRowCount);
      for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
        await onChunk(rows.slice(offset, offset + BATCH_SIZE));
      }
      startMs = (lastMs ?? toMs) + 1;
    }
  }
}
