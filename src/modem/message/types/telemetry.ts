/** Type 0.5: t71. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import { createContent, createPayload, type MessageContent } from '../messageType';

/** Up to 18 hexadecimal digits with a value below 2^71. */
const TELEMETRY_PATTERN = /^[0-7]?[0-9A-F]{1,17}$/;

export function packTelemetry(text: string): Payload | null {
  if (!TELEMETRY_PATTERN.test(text)) {
    return null;
  }
  return createPayload('0.5', [formatBits(BigInt(`0x${text}`), 71)]);
}

/** Prints no leading zeros, so the value 0 is empty text, as in WSJT-X. */
export function unpackTelemetry(reader: BitReader): MessageContent {
  const digits = reader.readBigInt(71).toString(16).toUpperCase();
  return createContent([digits.replace(/^0/, '')], []);
}
