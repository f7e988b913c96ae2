import { CallsignHashTable } from '@modem/message';
import vectors from './vectors.json';

/** Outputs of `ft8code` and `ft4code` from WSJT-X 2.6.1. */
export const ALL_VECTORS = vectors;
export const ENCODED_VECTORS = vectors.flatMap(vector => (vector.payload === null ? [] : vector));

/** Returns a table that knows every callsign that `text` has in angle brackets. */
export function createHashTableFor(text: string) {
  const hashTable = new CallsignHashTable();
  for (const [, callsign] of text.matchAll(/<(\S+)>/g)) {
    hashTable.addCallsign(callsign);
  }
  return hashTable;
}
