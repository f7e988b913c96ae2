import { Model } from '@nozbe/watermelondb';

import type { LogEntry } from '@appTypes/LogEntry';
import { findCountry } from '@core/country';
import type { ContactSummary } from '@core/log/LogTotals';

import { LOG_TABLE } from './schema';

/**
 * Registers the table. It is never instantiated: WatermelonDB caches each model until the app
 * exits, so the log is read and written as rows.
 */
export class LogEntryModel extends Model {
  static override table = LOG_TABLE;
}

export interface LogRow {
  readonly id: string;
  readonly _status: 'created';
  readonly _changed: '';
  readonly generation: number;
  readonly call: string;
  readonly grid: string | null;
  readonly band: string;
  readonly freq_mhz: number | null;
  readonly mode: string;
  readonly qso_date_ms: number;
  readonly rst_sent: string;
  readonly rst_rcvd: string;
  readonly my_call: string;
  readonly my_grid: string;
  readonly comment: string | null;
  readonly extra_fields_json: string;
  /** SQLite returns booleans as 0 and 1. */
  readonly qrz_uploaded: boolean | number;
  readonly qrz_log_id: string | null;
  readonly updated_at_ms: number;
  readonly deleted: boolean | number;
  readonly dxcc_code: number | null;
  readonly search_text: string;
}

export const SUMMARY_COLUMNS = [
  'call',
  'grid',
  'band',
  'mode',
  'qso_date_ms',
  'dxcc_code',
] as const;

export type SummaryRow = Pick<LogRow, (typeof SUMMARY_COLUMNS)[number]>;

/** The prefix lets two generations hold the same entry. */
export function getRowId(entryId: string, generation: number): string {
  return `${generation}-${entryId}`;
}

/** An imported DXCC field wins over the prefix, which may have been reassigned since. 0 is none. */
function findDxccCode({ call, extraFields }: LogEntry): number | null {
  return Number.parseInt(extraFields.DXCC, 10) || (findCountry(call)?.dxccCode ?? null);
}

export function convertEntryToRow(entry: LogEntry, generation: number): LogRow {
  return {
    id: getRowId(entry.id, generation),
    _status: 'created',
    _changed: '',
    generation,
    call: entry.call,
    grid: entry.grid,
    band: entry.band,
    freq_mhz: entry.freqMHz,
    mode: entry.mode,
    qso_date_ms: entry.qsoDateMs,
    rst_sent: entry.rstSent,
    rst_rcvd: entry.rstRcvd,
    my_call: entry.myCall,
    my_grid: entry.myGrid,
    comment: entry.comment,
    extra_fields_json: JSON.stringify(entry.extraFields),
    qrz_uploaded: entry.qrzUploaded,
    qrz_log_id: entry.qrzLogId,
    updated_at_ms: entry.updatedAtMs,
    deleted: entry.deleted,
    dxcc_code: findDxccCode(entry),
    search_text: `${entry.call} ${entry.grid ?? ''}`.toUpperCase(),
  };
}

export function convertRowToEntry(row: LogRow): LogEntry {
  return {
    id: row.id.slice(row.id.indexOf('-') + 1),
    call: row.call,
    grid: row.grid,
    band: row.band,
    freqMHz: row.freq_mhz,
    mode: row.mode,
    qsoDateMs: row.qso_date_ms,
    rstSent: row.rst_sent,
    rstRcvd: row.rst_rcvd,
    myCall: row.my_call,
    myGrid: row.my_grid,
    comment: row.comment,
    extraFields: JSON.parse(row.extra_fields_json),
    qrzUploaded: Boolean(row.qrz_uploaded),
    qrzLogId: row.qrz_log_id,
    updatedAtMs: row.updated_at_ms,
    deleted: Boolean(row.deleted),
  };
}

export function convertRowToSummary(row: SummaryRow): ContactSummary {
  return {
    call: row.call,
    grid: row.grid,
    band: row.band,
    mode: row.mode,
    qsoDateMs: row.qso_date_ms,
    dxccCode: row.dxcc_code,
  };
}
