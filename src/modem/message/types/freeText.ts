/** Type 0.0: f71. */
import { type BitReader, formatBits, type Payload } from '../../coding/bits';
import { A42, decodeMixedRadix, encodeMixedRadix, repeatAlphabet } from '../fields/mixedRadix';
import { createContent, createPayload, type MessageContent } from '../messageType';

export const MAX_FREE_TEXT_LENGTH = 13;
const ALPHABETS = repeatAlphabet(A42, MAX_FREE_TEXT_LENGTH);

/** Returns each distinct character of upper-case `text` that free text cannot carry. */
export function findInvalidFreeTextCharacters(text: string): string[] {
  return [...new Set(text)].filter(character => !A42.includes(character));
}

export function packFreeText(text: string): Payload | null {
  if (text === '' || text.length > MAX_FREE_TEXT_LENGTH) {
    return null;
  }
  if (findInvalidFreeTextCharacters(text).length > 0) {
    return null;
  }
  const f71 = encodeMixedRadix(text.padStart(MAX_FREE_TEXT_LENGTH), ALPHABETS);
  return createPayload('0.0', [formatBits(f71, 71)]);
}

/** Discards empty text, which is the payload of FT8's all-zero codeword. */
export function unpackFreeText(reader: BitReader): MessageContent | null {
  const text = decodeMixedRadix(reader.readBigInt(71), ALPHABETS)?.trim();
  return text ? createContent([text], []) : null;
}
