import { getSlotParity, getSlotStartMs } from '@core/slot';

const MINUTE_START_MS = Date.UTC(2027, 0, 10, 12, 0, 0);

test.each([
  ['FT8', 14_999, 0, 'even'],
  ['FT8', 15_000, 15_000, 'odd'],
  ['FT4', 7499, 0, 'even'],
  ['FT4', 8000, 7500, 'odd'],
])('in %s, %d ms past the minute is in the slot from %d ms', (mode, offsetMs, startMs, parity) => {
  const timeMs = MINUTE_START_MS + offsetMs;

  expect(getSlotStartMs(timeMs, mode)).toBe(MINUTE_START_MS + startMs);
  expect(getSlotParity(timeMs, mode)).toBe(parity);
});
