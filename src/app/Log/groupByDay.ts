import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { LogEntry } from '@appTypes/LogEntry';

export type ListItem =
  | { type: 'day'; key: string; dayIndex: number }
  | { type: 'entry'; key: string; entry: LogEntry; isFirst: boolean; isLast: boolean };

/** Whole UTC days since 1970. */
export function getDayIndex(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInDay);
}

/** Inserts a heading before each UTC day of `entries`, which are sorted by time. */
export function groupByDay(entries: readonly LogEntry[]): ListItem[] {
  const dayIndexes = entries.map(entry => getDayIndex(entry.qsoDateMs));
  return entries.flatMap((entry, index): ListItem[] => {
    const dayIndex = dayIndexes[index];
    const isFirst = dayIndex !== dayIndexes[index - 1];
    const isLast = dayIndex !== dayIndexes[index + 1];
    const row: ListItem = { type: 'entry', key: entry.id, entry, isFirst, isLast };
    return isFirst ? [{ type: 'day', key: `day ${dayIndex}`, dayIndex }, row] : [row];
  });
}

/** `Today`, `Yesterday`, `Friday 8 January`, or with the year where it is not the current one. */
export function formatDay(dayIndex: number, todayIndex: number): string {
  if (dayIndex === todayIndex) {
    return 'Today';
  }
  if (dayIndex === todayIndex - 1) {
    return 'Yesterday';
  }
  const day = new UTCDate(dayIndex * millisecondsInDay);
  const isThisYear =
    day.getFullYear() === new UTCDate(todayIndex * millisecondsInDay).getFullYear();
  return format(day, isThisYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
