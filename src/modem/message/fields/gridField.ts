/** Maidenhead grids of four characters (in g15) and six characters (g25). */
import { A10, A26, decodeMixedRadix, encodeMixedRadix } from './mixedRadix';

const FIELD_LETTERS = A26.slice(0, 18);
const SUBSQUARE_LETTERS = A26.slice(0, 24);
const GRID4_ALPHABETS = [FIELD_LETTERS, FIELD_LETTERS, A10, A10];
const GRID6_ALPHABETS = [...GRID4_ALPHABETS, SUBSQUARE_LETTERS, SUBSQUARE_LETTERS];

export function packGrid4(word: string): number | null {
  return /^[A-R]{2}\d\d$/.test(word) ? Number(encodeMixedRadix(word, GRID4_ALPHABETS)) : null;
}

export function unpackGrid4(value: number): string | null {
  return decodeMixedRadix(value, GRID4_ALPHABETS);
}

export function packGrid6(word: string): number | null {
  return /^[A-R]{2}\d\d[A-X]{2}$/.test(word)
    ? Number(encodeMixedRadix(word, GRID6_ALPHABETS))
    : null;
}

export function unpackGrid6(value: number): string | null {
  return decodeMixedRadix(value, GRID6_ALPHABETS);
}
