/** Type 3: t1 c28 c28 R1 r3 s13, as in `TU; KA0DEF K1ABC R 569 MA`. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import { packCallsign, unpackCallsign } from '../fields/callsignField';
import { STATES_AND_PROVINCES } from '../fields/contestRegions';
import { createContent, createPayload, type MessageContent } from '../messageType';

const MESSAGE_PATTERN = /^(TU; )?(\S+) (\S+) (R )?5([2-9])9 (\S+)$/;
const MIN_STRENGTH = 2;
const MAX_SERIAL_NUMBER = 7999;
const FIRST_REGION_CODE = 8001;

export function packRttyRoundup(text: string): Payload | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, thanks, addresseeWord, senderWord, roger, strength, exchangeWord] = match;
  const addressee = packCallsign(addresseeWord);
  const sender = packCallsign(senderWord);
  const s13 = packSerialOrRegion(exchangeWord);
  if (addressee === null || sender === null || s13 === null) {
    return null;
  }
  return createPayload('3', [
    formatBits(thanks !== undefined, 1),
    formatBits(addressee, 28),
    formatBits(sender, 28),
    formatBits(roger !== undefined, 1),
    formatBits(Number(strength) - MIN_STRENGTH, 3),
    formatBits(s13, 13),
  ]);
}

export function unpackRttyRoundup(
  reader: BitReader,
  hashTable: CallsignHashTable,
): MessageContent | null {
  const thanks = reader.readFlag() ? 'TU;' : '';
  const addressee = unpackCallsign(reader.readNumber(28), hashTable);
  const sender = unpackCallsign(reader.readNumber(28), hashTable);
  const roger = reader.readFlag() ? 'R' : '';
  const report = `5${reader.readNumber(3) + MIN_STRENGTH}9`;
  const exchange = unpackSerialOrRegion(reader.readNumber(13));
  if (addressee === null || sender === null || exchange === null) {
    return null;
  }
  return createContent([thanks, addressee, sender, roger, report, exchange], [addressee, sender]);
}

function isSerialNumber(value: number): boolean {
  return value >= 1 && value <= MAX_SERIAL_NUMBER;
}

function packSerialOrRegion(word: string): number | null {
  if (STATES_AND_PROVINCES.includes(word)) {
    return FIRST_REGION_CODE + STATES_AND_PROVINCES.indexOf(word);
  }
  return /^\d{4}$/.test(word) && isSerialNumber(Number(word)) ? Number(word) : null;
}

function unpackSerialOrRegion(s13: number): string | null {
  if (isSerialNumber(s13)) {
    return String(s13).padStart(4, '0');
  }
  return STATES_AND_PROVINCES[s13 - FIRST_REGION_CODE] ?? null;
}
