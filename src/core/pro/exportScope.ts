import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { parseUtcDate } from '../log/fieldValues';
import type { LogFilter, TimeRange } from '../log/filter';

export type ExportScope =
  | { readonly kind: 'all' }
  | { readonly kind: 'dateRange'; readonly range: TimeRange }
  | { readonly kind: 'band'; readonly band: string }
  | { readonly kind: 'notUploaded' };

const dateSchema = z
  .string()
  .trim()
  .transform(parseUtcDate)
  .pipe(z.number('Use year-month-day, like 2027-01-31.'));

/** Converts two typed UTC dates to the range that includes both days. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'This is before the first day.' })
  .transform(({ from, to }): TimeRange => ({ fromMs: from, toMs: to + millisecondsInDay - 1 }));

export function createScopeFilter(scope: ExportScope): LogFilter {
  switch (scope.kind) {
    case 'all':
      return {};
    case 'dateRange':
      return { timeRanges: [scope.range] };
    case 'band':
      return { band: scope.band };
    case 'notUploaded':
      return { qrzUploaded: false };
  }
}
