import { type DatabaseAdapter, Q } from '@nozbe/watermelondb';
import type { UnsafeExecuteOperations } from '@nozbe/watermelondb/adapters/type';

import type { TimeRange } from '@core/log/filter';

import { SUMMARY_COLUMNS } from './logRow';
import { LOG_TABLE } from './schema';

export type SortOrder = 'asc' | 'desc';

/** The few operations for which no single query is fast on both SQLite and LokiJS. */
export interface Dialect {
  /** Rows per query when the whole log is read. */
  readonly scanRowCount: number;
  /** Orders by `qso_date_ms` and keeps the first `limit` rows. */
  createOrderClauses(order: SortOrder, limit: number): Q.Clause[];
  /** Selects only the summary columns, oldest first. null where reading whole rows is free. */
  createSummaryClause(generation: number, range: TimeRange, limit: number): Q.Clause | null;
  createDeleteOperation(keptGeneration: number): UnsafeExecuteOperations;
}

const sqliteDialect: Dialect = {
  scanRowCount: 1000,
  createOrderClauses: (order, limit) => [Q.sortBy('qso_date_ms', order), Q.take(limit)],
  createSummaryClause: (generation, range, limit) =>
    Q.unsafeSqlQuery(
      `select ${SUMMARY_COLUMNS.join(', ')} from ${LOG_TABLE}
       where generation = ${generation} and deleted = 0
       and qso_date_ms between ${range.fromMs} and ${range.toMs}
       order by qso_date_ms limit ${limit}`,
    ),
  createDeleteOperation: keptGeneration => ({
    sqls: [[`delete from ${LOG_TABLE} where generation != ${keptGeneration}`, []]],
  }),
};

/**
 * LokiJS returns references to the rows in its memory. A query whose first condition is a range of
 * `qso_date_ms` yields them in index order, whereas `Q.sortBy` would sort every match again.
 */
const lokiDialect: Dialect = {
  scanRowCount: 25_000,
  createOrderClauses: (order, limit) => [
    Q.unsafeLokiTransform(rows => (order === 'asc' ? rows : rows.reverse()).slice(0, limit)),
  ],
  createSummaryClause: () => null,
  createDeleteOperation: keptGeneration => ({
    loki: loki =>
      loki.getCollection(LOG_TABLE).findAndRemove({ generation: { $ne: keptGeneration } }),
  }),
};

export function selectDialect(adapter: DatabaseAdapter): Dialect {
  const { adapterType } = adapter.constructor as { adapterType?: string };
  return adapterType === 'loki' ? lokiDialect : sqliteDialect;
}
