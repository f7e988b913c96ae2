import { MIN_QSO_YEAR } from './filter';

const DATE_PATTERN = /^(\d{4})(?:(\d\d)(\d\d)|[-/.](\d\d?)[-/.](\d\d?))$/;
const TIME_PATTERN = /^(?:(\d\d)(\d\d)(\d\d)?|(\d\d?)[:.](\d\d)(?:[:.](\d\d))?)$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;
const MIN_FREQ_MHZ = 0.001;
const MAX_FREQ_MHZ = 1e9;

/** Returns midnight UTC of `20270110` or `2027-01-10`, or null if there is no such day. */
export function parseUtcDate(text: string): number | null {
  const match = DATE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const year = Number(match[1]);
  const monthIndex = Number(match[2] ?? match[4]) - 1;
  const dateMs = Date.UTC(year, monthIndex, Number(match[3] ?? match[5]));
  return year >= MIN_QSO_YEAR && new Date(dateMs).getUTCMonth() === monthIndex ? dateMs : null;
}

/** Returns the milliseconds since midnight of `1204`, `120415` or `12:04:15`, or null. */
export function parseTimeOfDay(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const hours = Number(match[1] ?? match[4]);
  const minutes = Number(match[2] ?? match[5]);
  const seconds = Number(match[3] ?? match[6] ?? 0);
  const isValid = hours < 24 && minutes < 60 && seconds < 60;
  return isValid ? ((hours * 60 + minutes) * 60 + seconds) * 1000 : null;
}

/** Reads a frequency with a decimal point or comma. Returns null for anything else. */
export function parseFreqMHz(text: string): number | null {
  const freqMHz = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
  return freqMHz >= MIN_FREQ_MHZ && freqMHz < MAX_FREQ_MHZ ? freqMHz : null;
}

/** `20 M` becomes `20m`, and `1,25m` becomes `1.25m`. */
export function normalizeBandName(text: string): string {
  return text.toLowerCase().replace(/\s/g, '').replace(',', '.');
}

/** `2027-01-10` */
export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}
