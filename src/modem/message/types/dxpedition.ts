/** Type 0.1: c28 c28 h10 r5, as in `K1ABC RR73; W9XYZ <KH1/KH7Z> -08`. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import { packCallsign, unpackCallsign } from '../fields/callsignField';
import { packHashedCallsign } from '../fields/callsignHash';
import { formatReport, parseReport } from '../fields/reportField';
import { createContent, createPayload, type MessageContent } from '../messageType';

const MESSAGE_PATTERN = /^(\S+) RR73; (\S+) (\S+) (\S+)$/;
const MIN_REPORT_DB = -30;
const MAX_REPORT_DB = 32;

/** Refuses a report that r5 cannot carry exactly: an odd one, or one outside -30..+32. */
export function packDxpedition(text: string): Payload | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, firstWord, secondWord, senderWord, reportWord] = match;
  const first = packCallsign(firstWord);
  const second = packCallsign(secondWord);
  const senderHash = packHashedCallsign(senderWord, 10);
  const reportDb = parseReport(reportWord);
  if (first === null || second === null || senderHash === null || reportDb === null) {
    return null;
  }
  if (reportDb < MIN_REPORT_DB || reportDb > MAX_REPORT_DB || reportDb % 2 !== 0) {
    return null;
  }
  return createPayload('0.1', [
    formatBits(first, 28),
    formatBits(second, 28),
    formatBits(senderHash, 10),
    formatBits((reportDb - MIN_REPORT_DB) / 2, 5),
  ]);
}

export function unpackDxpedition(
  reader: BitReader,
  hashTable: CallsignHashTable,
): MessageContent | null {
  const first = unpackCallsign(reader.readNumber(28), hashTable);
  const second = unpackCallsign(reader.readNumber(28), hashTable);
  if (first === null || second === null) {
    return null;
  }
  const sender = hashTable.formatHash(reader.readNumber(10), 10);
  const report = formatReport(MIN_REPORT_DB + 2 * reader.readNumber(5));
  return createContent([first, 'RR73;', second, sender, report], [first, second]);
}
