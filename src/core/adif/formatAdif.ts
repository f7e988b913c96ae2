import type { LogEntryFields } from '@appTypes/LogEntry';

import { PROGRAM_ID } from './AdifParser';
import { convertToAdifMode } from './modes';

const ADIF_VERSION = '3.1.6';
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/**
 * The length counts code points. Readers disagree on the unit for non-ASCII text, and with this
 * one a reader that counts bytes shortens the value but never loses the next field.
 */
function formatField(name: string, value: string | null): string {
  if (!value) {
    return '';
  }
  const length = value.length - (value.match(SURROGATE_PAIRS)?.length ?? 0);
  return `<${name}:${length}>${value} `;
}

/** Returns `['20270110', '120415']`. */
function formatDateAndTime(timeMs: number): [string, string] {
  const digits = new Date(timeMs).toISOString().replace(/\D/g, '');
  return [digits.slice(0, 8), digits.slice(8, 14)];
}

export function formatAdifHeader(createdAtMs: number, programVersion: string): string {
  return [
    `${PROGRAM_ID} ADIF export`,
    formatField('ADIF_VER', ADIF_VERSION),
    formatField('PROGRAMID', PROGRAM_ID),
    formatField('PROGRAMVERSION', programVersion),
    formatField('CREATED_TIMESTAMP', formatDateAndTime(createdAtMs).join(' ')),
    '<EOH>\r\n',
  ].join('\r\n');
}

/** `fallbackCall` is the station of an entry that names none; QRZ and POTA require one. */
export function formatAdifRecord(entry: LogEntryFields, fallbackCall: string): string {
  const { extraFields } = entry;
  const [date, time] = formatDateAndTime(entry.qsoDateMs);
  const { mode, submode } = convertToAdifMode(entry.mode, extraFields.SUBMODE ?? null);
  const fields: Record<string, string | null> = {
    CALL: entry.call,
    QSO_DATE: date,
    TIME_ON: time,
    BAND: entry.band,
    FREQ: entry.freqMHz?.toString() ?? extraFields.FREQ,
    MODE: mode,
    SUBMODE: submode,
    GRIDSQUARE: entry.grid,
    RST_SENT: entry.rstSent,
    RST_RCVD: entry.rstRcvd,
    STATION_CALLSIGN: entry.myCall || fallbackCall,
    MY_GRIDSQUARE: entry.myGrid,
    COMMENT: entry.comment,
  };

  let text = '';
  for (const name in fields) {
    text += formatField(name, fields[name]);
  }
  for (const name in extraFields) {
    text += name in fields ? '' : formatField(name, extraFields[name]);
  }
  return `${text}<EOR>\r\n`;
}
