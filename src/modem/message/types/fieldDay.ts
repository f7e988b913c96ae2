/** Types 0.3 and 0.4: c28 c28 R1 n4 k3 S7, as in `W9XYZ K1ABC R 17B EMA`. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import { packCallsign, unpackCallsign } from '../fields/callsignField';
import { ARRL_SECTIONS } from '../fields/contestRegions';
import {
  createContent,
  createPayload,
  type MessageContent,
  type MessageType,
} from '../messageType';

const MESSAGE_PATTERN = /^(\S+) (\S+) (R )?([1-9]\d?)([A-H]) (\S+)$/;
const CLASS_LETTERS = 'ABCDEFGH';
/** Type 0.3 carries 1..16 transmitters, and type 0.4 carries 17..32. */
const TRANSMITTERS_PER_TYPE = 16;

export function packFieldDay(text: string): Payload | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, addresseeWord, senderWord, roger, countDigits, classLetter, section] = match;
  const addressee = packCallsign(addresseeWord);
  const sender = packCallsign(senderWord);
  const transmitterCount = Number(countDigits);
  if (addressee === null || sender === null || !ARRL_SECTIONS.includes(section)) {
    return null;
  }
  if (transmitterCount > 2 * TRANSMITTERS_PER_TYPE) {
    return null;
  }
  return createPayload(transmitterCount > TRANSMITTERS_PER_TYPE ? '0.4' : '0.3', [
    formatBits(addressee, 28),
    formatBits(sender, 28),
    formatBits(roger !== undefined, 1),
    formatBits((transmitterCount - 1) % TRANSMITTERS_PER_TYPE, 4),
    formatBits(CLASS_LETTERS.indexOf(classLetter), 3),
    formatBits(ARRL_SECTIONS.indexOf(section) + 1, 7),
  ]);
}

export function unpackFieldDay(
  reader: BitReader,
  hashTable: CallsignHashTable,
  type: MessageType,
): MessageContent | null {
  const addressee = unpackCallsign(reader.readNumber(28), hashTable);
  const sender = unpackCallsign(reader.readNumber(28), hashTable);
  const roger = reader.readFlag() ? 'R' : '';
  const transmitterCount = reader.readNumber(4) + 1 + (type === '0.4' ? TRANSMITTERS_PER_TYPE : 0);
  const classLetter = CLASS_LETTERS[reader.readNumber(3)];
  const section = ARRL_SECTIONS[reader.readNumber(7) - 1];
  if (addressee === null || sender === null || section === undefined) {
    return null;
  }
  return createContent(
    [addressee, sender, roger, transmitterCount + classLetter, section],
    [addressee, sender],
  );
}
