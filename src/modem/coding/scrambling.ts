import type { Mode } from '../mode';
import type { BitString } from './bits';

export const FT4_SCRAMBLING_VECTOR: BitString =
  '01001010010111101000100110110100101100001000101001111001010101011011111000101';

/** Scrambles or descrambles 77 bits: the operation is its own inverse. FT8 is not scrambled. */
export function applyScrambling(mode: Mode, bits: BitString): BitString {
  if (mode === 'FT8') {
    return bits;
  }
  return Array.from(bits, (bit, index) => (bit === FT4_SCRAMBLING_VECTOR[index] ? '0' : '1')).join(
    '',
  );
}
