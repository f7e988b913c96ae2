import { type BitString, formatBits, type Payload } from '../coding/bits';

/** `i3`, or `0.n3` when `i3` is 0. */
export type MessageType = '0.0' | '0.1' | '0.3' | '0.4' | '0.5' | '1' | '2' | '3' | '4' | '5';

/** What one message type reads from a payload. */
export interface MessageContent {
  /** Text as WSJT-X prints it. */
  readonly text: string;
  /** Callsigns that the payload carries in full, not as a hash, in the order of the text. */
  readonly callsigns: readonly string[];
}

/** Concatenates the fields and appends the type bits: `n3` and `i3`, or `i3` alone. */
export function createPayload(type: MessageType, fields: readonly BitString[]): Payload {
  const typeFields = type.split('.').reverse();
  return [...fields, ...typeFields.map(digit => formatBits(Number(digit), 3))].join('');
}

/** Returns the type that the last bits of `payload` name, which may be an unassigned one. */
export function readTypeName(payload: Payload): string {
  const i3 = parseInt(payload.slice(-3), 2);
  return i3 === 0 ? `0.${parseInt(payload.slice(-6, -3), 2)}` : String(i3);
}

/** Joins the non-empty words, and keeps those of `callsignWords` that are not hashed. */
export function createContent(
  words: readonly string[],
  callsignWords: readonly string[],
): MessageContent {
  return {
    text: words.filter(word => word !== '').join(' '),
    callsigns: callsignWords.filter(word => !word.startsWith('<')),
  };
}
