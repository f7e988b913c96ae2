import { dateRangeSchema } from '@core/pro/exportScope';

test('includes the whole of both days', () => {
  expect(dateRangeSchema.parse({ from: '2026-06-27', to: ' 2026-06-28 ' })).toEqual({
    fromMs: Date.UTC(2026, 5, 27),
    toMs: Date.UTC(2026, 5, 29) - 1,
  });
});

test.each([
  ['2026-02-30', '2026-06-28', 'from', 'Use year-month-day, like 2027-01-31.'],
  ['2026-06-27', '', 'to', 'Use year-month-day, like 2027-01-31.'],
  ['2026-06-28', '2026-06-27', 'to', 'This is before the first day.'],
])('refuses "%s" to "%s"', (from, to, field, message) => {
  expect(dateRangeSchema.safeParse({ from, to }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});
