import { formatUtcDate } from '@core/log/fieldValues';
import { parseSearch } from '@core/log/parseSearch';
import { NOW_MS } from '@test/support/logFixtures';

function listPeriods(text) {
  return parseSearch(text, NOW_MS).timeRanges?.map(
    ({ fromMs, toMs }) => `${formatUtcDate(fromMs)}..${formatUtcDate(toMs)}`,
  );
}

test.each([
  ...['2026-06-27', '2026/6/27', '2026.06.27', '20260627', '27-06-2026', '27.6.26', '6/27/2026'],
  ...['27 jun 2026', '27-Jun-26', 'June 27, 2026', 'June 27th 2026', 'Saturday 27 June 2026'],
])('reads %s as one UTC day', text => {
  expect(listPeriods(text)).toEqual(['2026-06-27..2026-06-27']);
});

test.each([
  ['2026-06', ['2026-06-01..2026-06-30']],
  ['sept 2026', ['2026-09-01..2026-09-30']],
  ['2026', ['2026-01-01..2026-12-31']],
  ['today', ['2027-01-10..2027-01-10']],
  ['Yesterday', ['2027-01-09..2027-01-09']],
  ['01/02/2026', ['2026-02-01..2026-02-01', '2026-01-02..2026-01-02']],
])('reads %s as %j', (text, expected) => {
  expect(listPeriods(text)).toEqual(expected);
});

test('reads a day without a year as that day of every year', () => {
  expect(listPeriods('Friday 8 January')).toEqual(
    expect.arrayContaining(['1999-01-08..1999-01-08', '2027-01-08..2027-01-08']),
  );
});

test.each([
  ['20M', { band: '20m', terms: [] }],
  ['70 cm', { band: '70cm', terms: [] }],
  ['k1abc 20 m', { band: '20m', terms: ['K1ABC'] }],
  ['pj4/ fk52', { terms: ['PJ4/', 'FK52'] }],
  ['may', { terms: ['MAY'] }],
  ['2M0ABC', { terms: ['2M0ABC'] }],
  ['4', { terms: ['4'] }],
  ['PAØ', { terms: ['PA0'] }],
])('reads %s as %j', (text, expected) => {
  expect(parseSearch(text, NOW_MS)).toEqual(expected);
});

test('separates a month from the band after it', () => {
  expect(parseSearch('jan 2027 20 m', NOW_MS).band).toBe('20m');
  expect(listPeriods('jan 2027 20 m')).toEqual(['2027-01-01..2027-01-31']);
});
