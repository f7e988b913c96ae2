/** Type 5: h12 h22 R1 r3 s11 g25, as in `<PA9XYZ> <G4ABC/P> R 590003 JO22DB`. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import { packHashedCallsign } from '../fields/callsignHash';
import { packGrid6, unpackGrid6 } from '../fields/gridField';
import { createContent, createPayload, type MessageContent } from '../messageType';

const MESSAGE_PATTERN = /^(\S+) (\S+) (R )?5([2-9])(\d{4}) (\S+)$/;
const MIN_STRENGTH = 2;
const MAX_SERIAL_NUMBER = 2047;

export function packEuVhfContest(text: string): Payload | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, addresseeWord, senderWord, roger, strength, serialDigits, gridWord] = match;
  const addresseeHash = packHashedCallsign(addresseeWord, 12);
  const senderHash = packHashedCallsign(senderWord, 22);
  const serialNumber = Number(serialDigits);
  const g25 = packGrid6(gridWord);
  if (addresseeHash === null || senderHash === null || g25 === null) {
    return null;
  }
  if (serialNumber < 1 || serialNumber > MAX_SERIAL_NUMBER) {
    return null;
  }
  return createPayload('5', [
    formatBits(addresseeHash, 12),
    formatBits(senderHash, 22),
    formatBits(roger !== undefined, 1),
    formatBits(Number(strength) - MIN_STRENGTH, 3),
    formatBits(serialNumber, 11),
    formatBits(g25, 25),
  ]);
}

export function unpackEuVhfContest(
  reader: BitReader,
  hashTable: CallsignHashTable,
): MessageContent | null {
  const addressee = hashTable.formatHash(reader.readNumber(12), 12);
  const sender = hashTable.formatHash(reader.readNumber(22), 22);
  const roger = reader.readFlag() ? 'R' : '';
  const strength = reader.readNumber(3) + MIN_STRENGTH;
  const serialNumber = reader.readNumber(11);
  const grid = unpackGrid6(reader.readNumber(25));
  if (serialNumber === 0 || grid === null) {
    return null;
  }
  const exchange = `5${strength}${String(serialNumber).padStart(4, '0')}`;
  return createContent([addressee, sender, roger, exchange, grid], []);
}
