import { formatBits } from '@modem/coding/bits';
import { computeCrc } from '@modem/coding/crc';
import { encodeTones } from '@modem/coding/frame';
import { encodeCodeword, PARITY_CHECK_COUNT } from '@modem/coding/ldpc';
import { LDPC_BIT_CHECKS } from '@modem/coding/ldpcTables';
import { applyScrambling } from '@modem/coding/scrambling';
import { ENCODED_VECTORS } from '../protocolVectors';

describe.each(ENCODED_VECTORS)('vector "$input"', vector => {
  test('has the reference CRCs', () => {
    expect(computeCrc(applyScrambling('FT8', vector.payload))).toBe(vector.ft8_crc);
    expect(computeCrc(applyScrambling('FT4', vector.payload))).toBe(vector.ft4_crc);
  });

  test('has the reference tones', () => {
    expect(encodeTones('FT8', vector.payload).join('')).toBe(vector.ft8_tones);
    expect(encodeTones('FT4', vector.payload).join('')).toBe(vector.ft4_tones);
  });
});

test('every generator codeword satisfies the parity-check table', () => {
  for (let payloadBit = 0; payloadBit < 77; payloadBit++) {
    const codeword = encodeCodeword('1'.padStart(payloadBit + 1, '0').padEnd(77, '0'));

    const syndrome = new Array(PARITY_CHECK_COUNT).fill(0);
    LDPC_BIT_CHECKS.forEach((checks, bit) =>
      checks.forEach(check => (syndrome[check] ^= Number(codeword[bit]))),
    );

    expect(syndrome).not.toContain(1);
  }
});

test('encodeTones refuses a payload of the wrong length', () => {
  expect(() => encodeTones('FT8', '0101')).toThrow('payload must have 77 bits, received 4');
});

test.each([8, -1])('formatBits refuses %d in 3 bits', value => {
  expect(() => formatBits(value, 3)).toThrow(RangeError);
});
