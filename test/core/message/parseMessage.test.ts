import { findExchange, mentionsCallsign, parseMessage } from '@core/message/parseMessage';
import { packMessage, unpackMessage } from '@modem/message';

test.each([
  ['CQ K1ABC FN42', true, 'K1ABC', null, 'FN42'],
  ['CQ POTA K1ABC/P FN42', true, 'K1ABC/P', null, 'FN42'],
  ['CQ PJ4/K1ABC', true, 'PJ4/K1ABC', null, null],
  ['CQ K1ABC RR73', true, 'K1ABC', null, null],
  ['CQ TEST', true, null, null, null],
  ['CQ', true, null, null, null],
  ['QRZ K1ABC FN42', true, 'K1ABC', null, 'FN42'],
  ['DE K1ABC FN42', false, 'K1ABC', null, 'FN42'],
  ['W9XYZ K1ABC R FN42', false, 'K1ABC', 'W9XYZ', 'FN42'],
  ['W9XYZ K1ABC RR73', false, 'K1ABC', 'W9XYZ', null],
  ['<W9XYZ> PJ4/K1ABC RRR', false, 'PJ4/K1ABC', 'W9XYZ', null],
  ['<...> K1ABC FN42', false, 'K1ABC', null, 'FN42'],
  ['W9XYZ <...> FN42', false, null, 'W9XYZ', 'FN42'],
  ['TU; W9XYZ K1ABC R 579 MA', false, 'K1ABC', 'W9XYZ', null],
  ['G0XYZ RR73; W9XYZ <PJ4/K1ABC> -08', false, 'PJ4/K1ABC', 'W9XYZ', null],
  ['W9XYZ TNX 73', false, null, 'W9XYZ', null],
  ['TNX K1ABC 73', false, null, null, null],
  ['123456789ABCDEF012', false, null, null, null],
  ['', false, null, null, null],
])('parses "%s"', (text, isCQ, fromCall, toCall, grid) => {
  expect(parseMessage(text)).toMatchObject({ isCQ, fromCall, toCall, grid });
});

test.each([
  ['W9XYZ K1ABC', { kind: 'callsignsOnly' }],
  ['W9XYZ K1ABC RA12', { kind: 'grid', grid: 'RA12' }],
  ['W9XYZ K1ABC +05', { kind: 'report', reportDb: 5 }],
  ['W9XYZ K1ABC R-08', { kind: 'rReport', reportDb: -8 }],
  ['W9XYZ K1ABC RRR', { kind: 'rrr' }],
  ['W9XYZ K1ABC 2B EMA', { kind: 'other' }],
  ['W9XYZ TNX 73', { kind: 'other' }],
  ['K1ABC W9XYZ -08', null],
  ['W9XYZ/P K1ABC -08', null],
])('finds what "%s" says to W9XYZ', (text, expectedExchange) => {
  expect(findExchange(text, 'W9XYZ')).toEqual(expectedExchange);
});

test.each([
  ['PJ4/K1ABC <W9XYZ> 73', true],
  ['TNX W9XYZ', true],
  ['CQ KH6/W9XYZ', false],
])('whether "%s" mentions W9XYZ is %s', (text, isMentioned) => {
  expect(mentionsCallsign(text, 'W9XYZ')).toBe(isMentioned);
});

test.each([32_373, 32_403])('reads the exchange value %d as RR73, not as a grid', g15 => {
  const payload = packMessage('W9XYZ K1ABC FN42');
  const exchangeBits = g15.toString(2).padStart(15, '0');

  const { text } = unpackMessage(payload.slice(0, 59) + exchangeBits + payload.slice(74));

  expect(parseMessage(text)).toMatchObject({ grid: null, parts: [{ exchange: { kind: 'rr73' } }] });
});
