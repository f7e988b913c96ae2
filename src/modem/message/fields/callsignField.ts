/**
 * Field c28.
 *
 *   0..2                 DE, QRZ, CQ
 *   3..1002              CQ 000 to CQ 999
 *   1004..532443         CQ A to CQ ZZZZ
 *   2063592..6257895     22-bit hash
 *   6257896..268435455   standard callsign
 */
import type { CallsignHashTable } from '../CallsignHashTable';
import { packHashedCallsign } from './callsignHash';
import {
  A10,
  A27,
  A36,
  A37,
  decodeMixedRadix,
  encodeMixedRadix,
  repeatAlphabet,
} from './mixedRadix';

const TOKENS = ['DE', 'QRZ', 'CQ'];
const NUMERIC_CQ_OFFSET = 3;
const LETTER_CQ_OFFSET = 1003;
const HASH_OFFSET = 2063592;
const STANDARD_OFFSET = 6257896;

const MODIFIER_ALPHABETS = repeatAlphabet(A27, 4);
const CALLSIGN_ALPHABETS = [A37, A36, A10, A27, A27, A27];
/** Prefix, then area digit and suffix. */
const STANDARD_PATTERN = /^([A-Z][A-Z0-9]?|\d[A-Z])(\d[A-Z]{1,3})$/;

/** True if `callsign` fits c28 in full. A `/P` or `/R` suffix is not part of that field. */
export function isStandardCallsign(callsign: string): boolean {
  return STANDARD_PATTERN.test(callsign) && !callsign.startsWith('Q');
}

/** Packs a standard callsign or a callsign in angle brackets; returns null for any other word. */
export function packCallsign(word: string): number | null {
  if (isStandardCallsign(word)) {
    const padded = word.replace(
      STANDARD_PATTERN,
      (_, prefix: string, rest: string) => prefix.padStart(2) + rest.padEnd(4),
    );
    return STANDARD_OFFSET + Number(encodeMixedRadix(padded, CALLSIGN_ALPHABETS));
  }
  const hash = packHashedCallsign(word, 22);
  return hash === null ? null : HASH_OFFSET + hash;
}

/** Returns null for a token, an unassigned value or a malformed callsign. */
export function unpackCallsign(c28: number, hashTable: CallsignHashTable): string | null {
  if (c28 < HASH_OFFSET) {
    return null;
  }
  if (c28 < STANDARD_OFFSET) {
    return hashTable.formatHash(c28 - HASH_OFFSET, 22);
  }
  const callsign = decodeMixedRadix(c28 - STANDARD_OFFSET, CALLSIGN_ALPHABETS)?.trim() ?? '';
  // A leading Q is accepted: some programs send the prefix 3X that way.
  return STANDARD_PATTERN.test(callsign) ? callsign : null;
}

/** Packs `DE`, `QRZ`, `CQ` or `CQ` with a modifier; returns null for any other text. */
export function packToken(text: string): number | null {
  if (TOKENS.includes(text)) {
    return TOKENS.indexOf(text);
  }
  const modifier = text.slice('CQ '.length);
  if (/^CQ \d{3}$/.test(text)) {
    return NUMERIC_CQ_OFFSET + Number(modifier);
  }
  if (!/^CQ [A-Z]{1,4}$/.test(text)) {
    return null;
  }
  return LETTER_CQ_OFFSET + Number(encodeMixedRadix(modifier.padStart(4), MODIFIER_ALPHABETS));
}

/** Returns null for a callsign, an unassigned value or a modifier that contains a space. */
export function unpackToken(c28: number): string | null {
  if (c28 < NUMERIC_CQ_OFFSET) {
    return TOKENS[c28];
  }
  if (c28 < LETTER_CQ_OFFSET) {
    return `CQ ${String(c28 - NUMERIC_CQ_OFFSET).padStart(3, '0')}`;
  }
  const modifier = decodeMixedRadix(c28 - LETTER_CQ_OFFSET, MODIFIER_ALPHABETS)?.trimStart() ?? '';
  return /^[A-Z]+$/.test(modifier) ? `CQ ${modifier}` : null;
}
