import { formatBand, formatCountdown, formatMHz, formatSigned } from '@utils/format';

test.each([
  [14_074_000, '14.074'],
  [7_047_500, '7.0475'],
  [14_000_000, '14.000'],
  [14_075_501, '14.075501'],
])('formats %d Hz as %s MHz', (freqHz, expected) => {
  expect(formatMHz(freqHz)).toBe(expected);
});

test('a value that rounds to zero has no minus sign', () => {
  expect(formatSigned(-0.04, 1)).toBe('+0.0');
});

test('separates a band from its unit', () => {
  expect(formatBand('1.25m')).toBe('1.25 m');
});

test('rounds a countdown up to whole seconds', () => {
  expect(formatCountdown(271_200)).toBe('4:32');
});
