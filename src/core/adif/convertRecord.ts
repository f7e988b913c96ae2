import type { LogEntry } from '@appTypes/LogEntry';

import { BANDS, findBandByMHz } from '../band';
import { normalizeGrid } from '../grid';
import { normalizeBandName, parseFreqMHz, parseTimeOfDay, parseUtcDate } from '../log/fieldValues';
import type { AdifRecord } from './AdifParser';
import { convertFromAdifMode } from './modes';

export type InvalidRecordReason = 'noCallsign' | 'invalidDate' | 'invalidTime' | 'damaged';

export type ImportedContact = Omit<LogEntry, 'id' | 'updatedAtMs' | 'deleted'>;

/** Fields that become properties of the entry. */
const CONSUMED_FIELDS = new Set([
  ...['CALL', 'GRIDSQUARE', 'BAND', 'FREQ', 'MODE', 'SUBMODE', 'QSO_DATE', 'TIME_ON'],
  ...['RST_SENT', 'RST_RCVD', 'STATION_CALLSIGN', 'MY_GRIDSQUARE', 'COMMENT'],
]);

/** Other numeric fields that some programs write with the system's decimal comma. */
const DECIMAL_FIELDS = new Set([
  ...['FREQ_RX', 'TX_PWR', 'RX_PWR', 'DISTANCE', 'ANT_AZ', 'ANT_EL', 'A_INDEX', 'ALTITUDE'],
  'MY_ALTITUDE',
]);

function collectExtraFields(fields: Record<string, string>): Record<string, string> {
  const extraFields: Record<string, string> = {};
  for (const name in fields) {
    if (DECIMAL_FIELDS.has(name)) {
      extraFields[name] = fields[name].replace(/^(-?\d+),(\d+)$/, '$1.$2');
    } else if (!CONSUMED_FIELDS.has(name)) {
      extraFields[name] = fields[name];
    }
  }
  return extraFields;
}

/** Spreadsheet converters write `20` for 20m. */
function readBand(text: string): string {
  const band = normalizeBandName(text);
  const hasNoUnit = !band.endsWith('m') && BANDS.some(({ name }) => name === `${band}m`);
  return hasNoUnit ? `${band}m` : band;
}

/** Some programs write kHz, which is unambiguous only where the record's band confirms it. */
function readFreqMHz(text: string, band: string): number | null {
  const value = parseFreqMHz(text);
  if (value === null || value < 100) {
    return value;
  }
  return findBandByMHz(value / 1000)?.name === band ? Number((value / 1000).toFixed(9)) : value;
}

/** Returns the contact that `record` describes, or the reason why it describes none. */
export function convertRecord(record: AdifRecord): ImportedContact | InvalidRecordReason {
  const { fields } = record;
  if (record.isDamaged) {
    return 'damaged';
  }
  if (!fields.CALL) {
    return 'noCallsign';
  }
  const dateMs = parseUtcDate(fields.QSO_DATE ?? fields.QSO_DATE_OFF ?? '');
  if (dateMs === null) {
    return 'invalidDate';
  }
  const timeOfDayMs = parseTimeOfDay(fields.TIME_ON ?? fields.TIME_OFF ?? '');
  if (timeOfDayMs === null) {
    return 'invalidTime';
  }

  const declaredBand = readBand(fields.BAND ?? '');
  const freqMHz = readFreqMHz(fields.FREQ ?? '', declaredBand);
  const { mode, submode } = convertFromAdifMode(
    fields.MODE?.toUpperCase() ?? '',
    fields.SUBMODE?.toUpperCase() ?? null,
  );
  const extraFields = collectExtraFields(fields);
  if (submode) {
    extraFields.SUBMODE = submode;
  }
  if (fields.FREQ && freqMHz === null) {
    extraFields.FREQ = fields.FREQ;
  }
  const qrzLogId = fields.APP_QRZLOG_LOGID ?? null;

  return {
    call: fields.CALL.toUpperCase(),
    grid: fields.GRIDSQUARE ? normalizeGrid(fields.GRIDSQUARE) : null,
    band: declaredBand || (findBandByMHz(freqMHz ?? 0)?.name ?? ''),
    freqMHz,
    mode,
    qsoDateMs: dateMs + timeOfDayMs,
    rstSent: fields.RST_SENT ?? '',
    rstRcvd: fields.RST_RCVD ?? '',
    myCall: (fields.STATION_CALLSIGN ?? fields.OPERATOR ?? '').toUpperCase(),
    myGrid: normalizeGrid(fields.MY_GRIDSQUARE ?? ''),
    comment: fields.COMMENT ?? null,
    extraFields,
    qrzUploaded: qrzLogId !== null || fields.QRZCOM_QSO_UPLOAD_STATUS?.toUpperCase() === 'Y',
    qrzLogId,
  };
}
