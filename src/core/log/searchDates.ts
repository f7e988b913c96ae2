import { UTCDate } from '@date-fns/utc';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { MIN_QSO_YEAR, type TimeRange } from './filter';

const MONTH_NAME = 'JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC';
const WEEKDAY_PREFIX = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]* /;
const ORDINAL_SUFFIX = /(\d)(ST|ND|RD|TH)\b/;
/** Numbers and month names, separated by single spaces. A month name alone could be a suffix. */
const DATE_WORDS = new RegExp(`^(?=.*\\d)((\\d+|(${MONTH_NAME})[A-Z]*)( |$))+$`);

/** A date-fns pattern, and the function that ends the period which it names. */
type DateFormat = readonly [string, (start: Date) => Date];

const DAY_PATTERNS = [
  ...['yyyy M d', 'd M yyyy', 'M d yyyy', 'd M yy', 'M d yy'],
  ...['d MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d', 'd MMMM yy'],
];
const MONTH_PATTERNS = ['yyyy M', 'M yyyy', 'MMMM yyyy', 'yyyy MMMM'];

const DATE_FORMATS: readonly DateFormat[] = [
  ...DAY_PATTERNS.map((pattern): DateFormat => [pattern, endOfDay]),
  ...MONTH_PATTERNS.map((pattern): DateFormat => [pattern, endOfMonth]),
  ['yyyy', endOfYear],
];
const YEARLESS_PATTERNS = ['d MMMM', 'MMMM d', 'd M', 'M d'];
const LEAP_YEAR_START_MS = Date.UTC(2000, 0, 1);

function createRange(start: Date, getEnd: DateFormat[1]): TimeRange {
  return { fromMs: start.getTime(), toMs: getEnd(start).getTime() };
}

function parseWithYear(words: string, now: UTCDate): TimeRange[] {
  return DATE_FORMATS.flatMap(([pattern, getEnd]) => {
    const start = parse(words, pattern, now);
    const year = start.getUTCFullYear();
    const isPlausible = year >= MIN_QSO_YEAR && year <= now.getUTCFullYear() + 1;
    return isPlausible ? [createRange(start, getEnd)] : [];
  });
}

/** A day without a year means that day of every year. */
function parseWithoutYear(words: string, now: UTCDate): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const pattern of YEARLESS_PATTERNS) {
    const day = parse(words, pattern, new UTCDate(LEAP_YEAR_START_MS));
    for (let year = MIN_QSO_YEAR; isValid(day) && year <= now.getUTCFullYear(); year++) {
      const start = new UTCDate(year, day.getUTCMonth(), day.getUTCDate());
      if (start.getUTCMonth() === day.getUTCMonth()) {
        ranges.push(createRange(start, endOfDay));
      }
    }
  }
  return ranges;
}

/**
 * Returns the UTC periods that upper-case `text` can mean, or none if it is not a date.
 * An ambiguous date such as 01/02/2027 gives both readings.
 */
export function parseSearchDate(text: string, nowMs: number): TimeRange[] {
  const now = new UTCDate(nowMs);
  if (text === 'TODAY' || text === 'YESTERDAY') {
    return [createRange(startOfDay(subDays(now, text === 'TODAY' ? 0 : 1)), endOfDay)];
  }
  const words = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/., ]+/g, ' ')
    .trim()
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(/\bSEPT\b/, 'SEP');
  if (!DATE_WORDS.test(words)) {
    return [];
  }
  const datedRanges = parseWithYear(words, now);
  const ranges = datedRanges.length > 0 ? datedRanges : parseWithoutYear(words, now);
  return [...new Map(ranges.map(range => [range.fromMs, range])).values()];
}
