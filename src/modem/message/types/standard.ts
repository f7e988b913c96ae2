/** Types 1 and 2: c28 r1 c28 r1 R1 g15. A set r1 appends `/R` in type 1 and `/P` in type 2. */
import { type BitReader, type BitString, formatBits, type Payload } from '../../coding/bits';
import type { CallsignHashTable } from '../CallsignHashTable';
import {
  isStandardCallsign,
  packCallsign,
  packToken,
  unpackCallsign,
  unpackToken,
} from '../fields/callsignField';
import {
  type ExchangeField,
  isCqExchange,
  packExchange,
  unpackExchange,
} from '../fields/exchangeField';
import {
  createContent,
  createPayload,
  type MessageContent,
  type MessageType,
} from '../messageType';

/** Addressee (a CQ modifier included), sender, exchange. */
const MESSAGE_PATTERN = /^(CQ (?:\d{3}|[A-Z]{1,4})|\S+) (\S+) ?(.*)$/;

export function packStandard(text: string): Payload | null {
  const match = MESSAGE_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, addresseeText, senderText, exchangeText] = match;
  const type = addresseeText.endsWith('/P') || senderText.endsWith('/P') ? '2' : '1';
  const addressee = packAddressee(addresseeText, getSuffix(type));
  const sender = packSuffixedCallsign(senderText, getSuffix(type));
  const exchange = packExchange(exchangeText);
  if (addressee === null || sender === null || exchange === null) {
    return null;
  }
  if (isCqToken(addresseeText) && !isValidCq(senderText, exchange)) {
    return null;
  }
  return createPayload(type, [
    addressee,
    sender,
    formatBits(exchange.hasRoger, 1),
    formatBits(exchange.g15, 15),
  ]);
}

export function unpackStandard(
  reader: BitReader,
  hashTable: CallsignHashTable,
  type: MessageType,
): MessageContent | null {
  const addresseeField = reader.readNumber(28);
  const addresseeSuffix = reader.readFlag() ? getSuffix(type) : '';
  const senderField = reader.readNumber(28);
  const senderSuffix = reader.readFlag() ? getSuffix(type) : '';
  const exchange = { hasRoger: reader.readFlag(), g15: reader.readNumber(15) };

  const token = unpackToken(addresseeField);
  const addressee = token ?? unpackSuffixedCallsign(addresseeField, addresseeSuffix, hashTable);
  const sender = unpackSuffixedCallsign(senderField, senderSuffix, hashTable);
  const exchangeText = unpackExchange(exchange);
  if (addressee === null || sender === null || exchangeText === null) {
    return null;
  }
  if (isCqToken(addressee) && !isValidCq(sender, exchange)) {
    return null;
  }
  return createContent(
    [addressee, sender, exchangeText],
    token === null ? [addressee, sender] : [sender],
  );
}

function getSuffix(type: MessageType): string {
  return type === '2' ? '/P' : '/R';
}

function isCqToken(addressee: string): boolean {
  return addressee === 'CQ' || addressee.startsWith('CQ ');
}

function isValidCq(sender: string, exchange: ExchangeField): boolean {
  return !sender.startsWith('<') && isCqExchange(exchange);
}

function packAddressee(text: string, suffix: string): BitString | null {
  const token = packToken(text);
  return token === null
    ? packSuffixedCallsign(text, suffix)
    : formatBits(token, 28) + formatBits(false, 1);
}

/** Returns c28 followed by r1. */
function packSuffixedCallsign(word: string, suffix: string): BitString | null {
  const baseCallsign = word.slice(0, -suffix.length);
  const hasSuffix = word.endsWith(suffix) && isStandardCallsign(baseCallsign);
  const c28 = packCallsign(hasSuffix ? baseCallsign : word);
  return c28 === null ? null : formatBits(c28, 28) + formatBits(hasSuffix, 1);
}

/** A hash already covers the whole callsign, so it takes no suffix. */
function unpackSuffixedCallsign(
  c28: number,
  suffix: string,
  hashTable: CallsignHashTable,
): string | null {
  const callsign = unpackCallsign(c28, hashTable);
  return callsign === null || callsign.startsWith('<') ? callsign : callsign + suffix;
}
