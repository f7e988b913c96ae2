/** Type 4: h12 c58 h1 r2 c1, as in `<W9XYZ> PJ4/K1ABC RRR` and `CQ PJ4/K1ABC`. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import { hashCallsign, isEncodableCallsign, packHashedCallsign } from '../fields/callsignHash';
import { ACKNOWLEDGEMENTS } from '../fields/exchangeField';
import { A38, decodeMixedRadix, encodeMixedRadix, repeatAlphabet } from '../fields/mixedRadix';
import { createContent, createPayload, type MessageContent } from '../messageType';

interface Fields {
  readonly hash: number;
  readonly callsign: string;
  readonly isHashSecond: boolean;
  readonly acknowledgement: string;
  readonly isCq: boolean;
}

const MESSAGE_PATTERN = /^(\S+) (\S+)(?: (RRR|RR73|73))?$/;
const ALPHABETS = repeatAlphabet(A38, 11);

export function packNonstandard(text: string): Payload | null {
  const fields = parseFields(text);
  if (fields === null) {
    return null;
  }
  return createPayload('4', [
    formatBits(fields.hash, 12),
    formatBits(encodeMixedRadix(fields.callsign.padStart(ALPHABETS.length), ALPHABETS), 58),
    formatBits(fields.isHashSecond, 1),
    formatBits(ACKNOWLEDGEMENTS.indexOf(fields.acknowledgement), 2),
    formatBits(fields.isCq, 1),
  ]);
}

export function unpackNonstandard(
  reader: BitReader,
  hashTable: CallsignHashTable,
): MessageContent | null {
  const hash = reader.readNumber(12);
  // Programs differ in the alignment of c58, so both ends are trimmed.
  const callsign = decodeMixedRadix(reader.readBigInt(58), ALPHABETS)?.trim() ?? '';
  const isHashSecond = reader.readFlag();
  const acknowledgement = ACKNOWLEDGEMENTS[reader.readNumber(2)];
  const isCq = reader.readFlag();
  if (!isEncodableCallsign(callsign)) {
    return null;
  }
  if (isCq) {
    return createContent(['CQ', callsign], [callsign]);
  }
  const hashed = hashTable.formatHash(hash, 12);
  const pair = isHashSecond ? [callsign, hashed] : [hashed, callsign];
  return createContent([...pair, acknowledgement], [callsign]);
}

function parseFields(text: string): Fields | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, first, second, acknowledgement = ''] = match;
  if (first === 'CQ') {
    if (acknowledgement !== '' || !isPlausibleCallsign(second)) {
      return null;
    }
    return {
      hash: hashCallsign(second, 12),
      callsign: second,
      isHashSecond: false,
      acknowledgement,
      isCq: true,
    };
  }
  const isHashSecond = second.startsWith('<');
  const [callsign, hashedWord] = isHashSecond ? [first, second] : [second, first];
  const hash = packHashedCallsign(hashedWord, 12);
  if (hash === null || !isEncodableCallsign(callsign)) {
    return null;
  }
  return { hash, callsign, isHashSecond, acknowledgement, isCq: false };
}

/** Requires a letter and a digit, so that `CQ TEST` is free text. */
function isPlausibleCallsign(word: string): boolean {
  return isEncodableCallsign(word) && /[A-Z]/.test(word) && /\d/.test(word);
}
