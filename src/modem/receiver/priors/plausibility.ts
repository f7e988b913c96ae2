/**
 * How much a payload looks like real traffic. A random payload is mostly invalid or holds callsigns
 * that no country issues in numbers, so a penalty on those lowers the false-decode rate and costs
 * real signals almost nothing. A rare prefix still decodes, from a slightly stronger signal.
 */
import type { Payload } from '../../coding/bits';
import { unpackMessage } from '../../message';

const RARE_CALLSIGN_PENALTY_NATS = 3;

/** Prefixes of the countries with many active stations. */
const COMMON_PREFIXES = [
  '[KNW][A-Z]?|A[A-L]|V[AEKOUY]|XE|C[EMOTUX]|L[AUWYZB]|P[AD-EPUY]|HK|YV',
  '[FGIMR]|2[EMW]|[GM][IMW]|E[ABCI]|E[RSUW7]|D[B-DF-HJ-MOU]|I[KNTUWZ]|H[ABL]|O[EHKMNZ]',
  'S[AMPQV5]|9A|Y[BCDLOU]|R[A-DKNU-XZ]|U[ABNRSTX]|TA|4[XZ]',
  'J[AE-S]|7[K-N]|B[ADGHIV]|Z[LS]',
];
const COMMON_CALLSIGN_PATTERN = new RegExp(`^(?:${COMMON_PREFIXES.join('|')})\\d`);

/** Returns a penalty on the acceptance score in nats; infinite if the payload must be discarded. */
export function computeImplausibility(payload: Payload): number {
  const message = unpackMessage(payload);
  if (!message) {
    return Infinity;
  }
  const rareCallsigns = message.callsigns.filter(call => !COMMON_CALLSIGN_PATTERN.test(call));
  return rareCallsigns.length * RARE_CALLSIGN_PENALTY_NATS;
}
