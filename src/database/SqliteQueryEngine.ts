import { type Database, type Model, Q, type Query } from '@nozbe/watermelondb';

import type { TimeRange } from '@core/log/filter';

import { type LogRow, SUMMARY_COLUMNS, type SummaryRow } from './logRow';
import {
  type QueryEngine,
  type RowHandler,
  type RowSelection,
  scanByTime,
  type SortOrder,
} from './QueryEngine';
import { LOG_TABLE } from './schema';

type RangeFetcher<Row> = (range: TimeRange, limit: number) => Promise<Row[]>;

const MAX_SQL_LIMIT = 2 ** 31 - 1;
const DELETE_ROW_COUNT = 500;

async function fetchWithTies<Row extends SummaryRow>(
  fetchRange: RangeFetcher<Row>,
  range: TimeRange,
  limit: number,
): Promise<Row[]> {
  const rows = await fetchRange(range, limit);
  if (rows.length < limit) {
    return rows;
  }
  const lastMs = rows[rows.length - 1].qso_date_ms;
  const tiedRows = await fetchRange({ fromMs: lastMs, toMs: lastMs }, MAX_SQL_LIMIT);
  return rows.filter(row => row.qso_date_ms !== lastMs).concat(tiedRows);
}

/** Every selection is answered from the `log_entries_list` index, in its order. */
export class SqliteQueryEngine implements QueryEngine {
  readonly scanRowCount = 1000;

  constructor(private readonly database: Database) {}

  findRows(rowIds: readonly string[]): Promise<LogRow[]> {
    return this.createQuery([Q.where('id', Q.oneOf([...rowIds]))]).unsafeFetchRaw();
  }

  async countRows(selection: RowSelection): Promise<number> {
    const counts = await Promise.all(
      selection.timeRanges.map(range => this.selectRange(selection, range).fetchCount()),
    );
    return counts.reduce((total, count) => total + count, 0);
  }

  async fetchRows(selection: RowSelection, order: SortOrder, limit: number): Promise<LogRow[]> {
    const fetchRange: RangeFetcher<LogRow> = (range, rowCount) =>
      this.selectRange(selection, range)
        .extend(Q.sortBy('qso_date_ms', order), Q.take(rowCount))
        .unsafeFetchRaw();
    const ranges = order === 'asc' ? selection.timeRanges : [...selection.timeRanges].reverse();
    let rows: LogRow[] = [];
    for (let index = 0; index < ranges.length && rows.length < limit; index++) {
      rows = rows.concat(await fetchWithTies(fetchRange, ranges[index], limit - rows.length));
    }
    return rows;
  }

  scanSummaryRows(generation: number, onRows: RowHandler<SummaryRow>): Promise<void> {
    // Only numbers are interpolated. Android would bind parameters as text, which matches no number.
    const fetchRange: RangeFetcher<SummaryRow> = ({ fromMs, toMs }, rowCount) =>
      this.createQuery([
        Q.unsafeSqlQuery(
          `select ${SUMMARY_COLUMNS.join(', ')} from ${LOG_TABLE}
           where generation = ${generation} and deleted = 0
           and qso_date_ms between ${fromMs} and ${toMs}
           order by qso_date_ms limit ${rowCount}`,
        ),
      ]).unsafeFetchRaw();
    const limit = this.scanRowCount;
    return scanByTime(range => fetchWithTies(fetchRange, range, limit), limit, onRows);
  }

  insertRows(rows: LogRow[]): Promise<void> {
    return this.database.adapter.batch(rows.map(row => ['create', LOG_TABLE, row]));
  }

  async deleteInactiveBatch(activeGeneration: number): Promise<number> {
    const rowIds = await this.createQuery([
      // Two ranges, because `!=` cannot use the index.
      Q.or(
        Q.where('generation', Q.lt(activeGeneration)),
        Q.where('generation', Q.gt(activeGeneration)),
      ),
      Q.take(DELETE_ROW_COUNT),
    ]).fetchIds();
    await this.database.adapter.batch(rowIds.map(id => ['destroyPermanently', LOG_TABLE, id]));
    return rowIds.length;
  }

  private createQuery(clauses: Q.Clause[]): Query<Model> {
    return this.database.get(LOG_TABLE).query(clauses);
  }

  private selectRange(selection: RowSelection, range: TimeRange): Query<Model> {
    const { generation, terms = [], band, qrzUploaded, includeDeleted } = selection;
    return this.createQuery([
      Q.where('generation', generation),
      Q.where('qso_date_ms', Q.between(range.fromMs, range.toMs)),
      // `includes` is `instr`, for which `%` and `_` are ordinary characters.
      ...terms.map(term => Q.where('search_text', Q.includes(term))),
      ...(band === undefined ? [] : [Q.where('band', band)]),
      ...(qrzUploaded === undefined ? [] : [Q.where('qrz_uploaded', qrzUploaded)]),
      ...(includeDeleted ? [] : [Q.where('deleted', false)]),
    ]);
  }
}
