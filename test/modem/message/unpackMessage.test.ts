import fc from 'fast-check';
import { formatBits } from '@modem/coding/bits';
import { FT4_SCRAMBLING_VECTOR } from '@modem/coding/scrambling';
import { packMessage, unpackMessage } from '@modem/message';
import {
  A10,
  A27,
  A36,
  A37,
  A38,
  encodeMixedRadix,
  repeatAlphabet,
} from '@modem/message/fields/mixedRadix';
import { createHashTableFor, ENCODED_VECTORS } from '../protocolVectors';

function replaceField(text: string, offset: number, bitCount: number, value: number | bigint) {
  const payload = packMessage(text)!;
  return payload.slice(0, offset) + formatBits(value, bitCount) + payload.slice(offset + bitCount);
}

function encodeC28(paddedCallsign: string) {
  return 6257896n + encodeMixedRadix(paddedCallsign, [A37, A36, A10, A27, A27, A27]);
}

function encodeC58(paddedCallsign: string) {
  return encodeMixedRadix(paddedCallsign, repeatAlphabet(A38, 11));
}

test.each(ENCODED_VECTORS)('unpacks "$input" as the reference does', vector => {
  const message = unpackMessage(vector.payload, createHashTableFor(vector.input));

  expect(message).toMatchObject({ text: vector.decoded, type: vector.type });
});

test('prints an unknown hash as <...>', () => {
  expect(unpackMessage(packMessage('W9XYZ <PJ4/K1ABC> -11')!)?.text).toBe('W9XYZ <...> -11');
});

test.each([
  ['CQ DX G4ABC/P IO91', ['G4ABC/P']],
  ['K1ABC W9XYZ -11', ['K1ABC', 'W9XYZ']],
  ['<W9XYZ> PJ4/K1ABC RRR', ['PJ4/K1ABC']],
  ['TNX K1ABC 73', []],
])('lists the full callsigns of "%s"', (text, callsigns) => {
  expect(unpackMessage(packMessage(text)!, createHashTableFor(text))?.callsigns).toEqual(callsigns);
});

test.each([
  ['RR73 as the token 32403', replaceField('K1ABC W9XYZ 73', 59, 15, 32403), 'K1ABC W9XYZ RR73'],
  ['R1 before an acknowledgement', replaceField('K1ABC W9XYZ 73', 58, 1, 1), 'K1ABC W9XYZ 73'],
  [
    'a left-aligned c58',
    replaceField('CQ YW18FIFA', 12, 58, encodeC58('PJ4/K1ABC  ')),
    'CQ PJ4/K1ABC',
  ],
  ['h1 and r2 in a type 4 CQ', replaceField('CQ YW18FIFA', 70, 3, 7), 'CQ YW18FIFA'],
  ['a shortened 3X prefix', replaceField('CQ K1ABC', 29, 28, encodeC28('QY1D  ')), 'CQ QY1D'],
])('accepts %s', (_, payload, expectedText) => {
  expect(unpackMessage(payload)?.text).toBe(expectedText);
});

test.each([
  ["FT8's all-zero codeword", '0'.repeat(77)],
  ["FT4's all-zero codeword", FT4_SCRAMBLING_VECTOR],
  ...[2, 6, 7].map(n3 => [`type 0.${n3}`, replaceField('HELLO', 71, 3, n3)]),
  ...[6, 7].map(i3 => [`type ${i3}`, replaceField('CQ K1ABC', 74, 3, i3)]),
  ...[1003, 532444, 2063591].map(c28 => [`c28 ${c28}`, replaceField('CQ K1ABC', 0, 28, c28)]),
  ...[32400, 32506].map(g15 => [`g15 ${g15}`, replaceField('K1ABC W9XYZ', 59, 15, g15)]),
  ...[0, 87].map(s7 => [`S7 ${s7}`, replaceField('K1ABC W9XYZ 6A WI', 64, 7, s7)]),
  ...[0, 8000, 8172].map(s13 => [`s13 ${s13}`, replaceField('K1ABC W9XYZ 579 WI', 61, 13, s13)]),
  ['f71 of 42^13', replaceField('HELLO', 0, 71, 42n ** 13n)],
  ['g25 18662400', replaceField('<G4ABC> <PA9XYZ> 570123 IO91NP', 49, 25, 18662400)],
  ['s11 0', replaceField('<G4ABC> <PA9XYZ> 570123 IO91NP', 38, 11, 0)],
  ['a space in a CQ modifier', replaceField('CQ K1ABC', 0, 28, 1003 + 27)],
  ['a space in a c28 callsign', replaceField('CQ K1ABC', 29, 28, encodeC28(' K1A C'))],
  ['a space in a c58 callsign', replaceField('CQ YW18FIFA', 12, 58, encodeC58('  PJ4 K1ABC'))],
  ['a callsign without a suffix', replaceField('CQ K1ABC', 29, 28, encodeC28(' K1   '))],
  ['an all-digit prefix', replaceField('CQ K1ABC', 29, 28, encodeC28('121ABC'))],
  ['CQ as the sender', replaceField('K1ABC W9XYZ', 29, 28, 2)],
  ['CQ in a contest message', replaceField('K1ABC W9XYZ 6A WI', 0, 28, 2)],
  ['a CQ with a report', replaceField('K1ABC W9XYZ -10', 0, 28, 2)],
  ['a CQ with R before the grid', replaceField('K1ABC W9XYZ R EN37', 0, 28, 2)],
  ['a CQ from a hashed callsign', replaceField('K1ABC <W9XYZ> EN37', 0, 28, 2)],
])('discards %s', (_, payload) => {
  expect(unpackMessage(payload)).toBeNull();
});

test('returns null or printable text for any payload', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 2n ** 77n - 1n), value => {
      expect(unpackMessage(formatBits(value, 77))?.text ?? '').toMatch(/^[A-Z0-9 +\-./?<>;]*$/);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
