/** Fields h10, h12 and h22. */
import { A38, encodeMixedRadix, repeatAlphabet } from './mixedRadix';

export type HashBitCount = 10 | 12 | 22;

const MAX_CALLSIGN_LENGTH = 11;
const ALPHABETS = repeatAlphabet(A38, MAX_CALLSIGN_LENGTH);
const MULTIPLIER = 47055833459n;
const CALLSIGN_PATTERN = /^[A-Z0-9/]{3,11}$/;

/** True if the protocol can carry `callsign`, both in full (c58) and as a hash. */
export function isEncodableCallsign(callsign: string): boolean {
  return CALLSIGN_PATTERN.test(callsign);
}

/** Returns the leading `bitCount` bits of the 64-bit product; `callsign` must be encodable. */
export function hashCallsign(callsign: string, bitCount: HashBitCount): number {
  const value = encodeMixedRadix(callsign.padEnd(MAX_CALLSIGN_LENGTH), ALPHABETS);
  return Number(BigInt.asUintN(64, MULTIPLIER * value) >> BigInt(64 - bitCount));
}

/** Returns the callsign of a word in angle brackets, or null for any other word. */
export function parseBracketedCallsign(word: string): string | null {
  const callsign = word.slice(1, -1);
  return word === `<${callsign}>` && isEncodableCallsign(callsign) ? callsign : null;
}

/** Returns the hash of a word in angle brackets, or null for any other word. */
export function packHashedCallsign(word: string, bitCount: HashBitCount): number | null {
  const callsign = parseBracketedCallsign(word);
  return callsign === null ? null : hashCallsign(callsign, bitCount);
}
