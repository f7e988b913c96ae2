import type { Payload } from '../coding/bits';
import { CallsignHashTable } from './CallsignHashTable';
import { parseBracketedCallsign } from './fields/callsignHash';
import type { MessageType } from './messageType';
import { normalizeMessageText, packMessage, type PackOptions } from './packMessage';
import { findInvalidFreeTextCharacters } from './types/freeText';
import { unpackMessage } from './unpackMessage';

export type MessageRefusal =
  | { readonly reason: 'empty' }
  /** No structured type fits, and free text cannot carry `characters`. */
  | { readonly reason: 'invalidCharacters'; readonly characters: readonly string[] }
  /** No structured type fits, and the text exceeds `MAX_FREE_TEXT_LENGTH`. */
  | { readonly reason: 'tooLong' }
  /** The text has a callsign in angle brackets, but no type carries it with the other words. */
  | { readonly reason: 'unsupportedFormat' }
  /** A receiver would print `receivedText` instead. */
  | { readonly reason: 'altered'; readonly receivedText: string };

export type MessageCheck =
  | {
      readonly isValid: true;
      readonly text: string;
      readonly payload: Payload;
      readonly type: MessageType;
    }
  | ({ readonly isValid: false } & MessageRefusal);

/**
 * Packs and unpacks `text`. It is valid only if a receiver that knows its hashed callsigns prints
 * exactly the normalized text.
 */
export function checkMessage(text: string, options: PackOptions = {}): MessageCheck {
  const normalizedText = normalizeMessageText(text);
  const payload = packMessage(normalizedText, options);
  if (payload === null) {
    return { isValid: false, ...explainRefusal(normalizedText, options) };
  }

  const hashTable = new CallsignHashTable();
  hashTable.setPreferredCallsigns(findBracketedCallsigns(normalizedText));
  const received = unpackMessage(payload, hashTable);
  if (received?.text !== normalizedText) {
    return { isValid: false, reason: 'altered', receivedText: received?.text ?? '' };
  }
  return { isValid: true, text: normalizedText, payload, type: received.type };
}

function findBracketedCallsigns(text: string): string[] {
  return text.split(' ').flatMap(word => parseBracketedCallsign(word) ?? []);
}

function explainRefusal(text: string, options: PackOptions): MessageRefusal {
  if (text === '') {
    return { reason: 'empty' };
  }
  if (!options.asFreeText && findBracketedCallsigns(text).length > 0) {
    return { reason: 'unsupportedFormat' };
  }
  const characters = findInvalidFreeTextCharacters(text);
  return characters.length > 0
    ? { reason: 'invalidCharacters', characters }
    : { reason: 'tooLong' };
}
