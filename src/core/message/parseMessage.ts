import { parseReport } from '@modem/message';

import { isValidCallsign } from '../callsign';

/** What follows the two callsigns of a directed message. */
export type Exchange =
  | { readonly kind: 'grid' | 'rGrid'; readonly grid: string }
  | { readonly kind: 'report' | 'rReport'; readonly reportDb: number }
  | { readonly kind: 'callsignsOnly' | 'rrr' | 'rr73' | '73' | 'other' };

export interface DirectedPart {
  /** null for an unresolved hash. */
  readonly toCall: string | null;
  readonly exchange: Exchange;
}

export interface ParsedMessage {
  readonly isCQ: boolean;
  readonly fromCall: string | null;
  readonly toCall: string | null;
  readonly grid: string | null;
  /** One part for a directed message, two for a DXpedition's double message, else none. */
  readonly parts: readonly DirectedPart[];
}

const UNSTRUCTURED: ParsedMessage = {
  isCQ: false,
  fromCall: null,
  toCall: null,
  grid: null,
  parts: [],
};

const GRID_SQUARE = /^[A-R]{2}\d{2}$/;
const CQ_MODIFIER = /^([A-Z]{1,4}|\d{3})$/;
const ACKNOWLEDGEMENT_KINDS = new Map<string, 'rrr' | 'rr73' | '73'>([
  ['RRR', 'rrr'],
  ['RR73', 'rr73'],
  ['73', '73'],
]);

/** Splits decoded text into fields. Callsigns lose their angle brackets. */
export function parseMessage(text: string): ParsedMessage {
  const words = text.replace(/^TU; /, '').split(' ');
  if (words[0] === 'CQ' || words[0] === 'QRZ' || words[0] === 'DE') {
    return parseBroadcast(words);
  }
  if (words[1] === 'RR73;' && words.length === 5) {
    return parseDoubleMessage(words);
  }
  return parseDirectedMessage(words);
}

/** Returns what `text` says to `callsign`, or null if it is not addressed to that station. */
export function findExchange(text: string, callsign: string): Exchange | null {
  if (!text.includes(callsign)) {
    return null;
  }
  return parseMessage(text).parts.find(part => part.toCall === callsign)?.exchange ?? null;
}

export function isAddressedTo(text: string, callsign: string): boolean {
  return findExchange(text, callsign) !== null;
}

/** True if a whole word of `text` is `callsign`: `KW9XYZ` does not mention `W9XYZ`. */
export function mentionsCallsign(text: string, callsign: string): boolean {
  return (
    callsign !== '' &&
    text.includes(callsign) &&
    text.split(' ').some(word => removeBrackets(word) === callsign)
  );
}

/** `CQ K1ABC FN42`, `CQ POTA K1ABC`, `QRZ K1ABC` or `DE K1ABC FN42`. */
function parseBroadcast([token, ...words]: readonly string[]): ParsedMessage {
  const [sender = '', gridWord = ''] = CQ_MODIFIER.test(words[0]) ? words.slice(1) : words;
  const fromCall = parseCallsign(sender);
  return {
    ...UNSTRUCTURED,
    isCQ: token !== 'DE',
    fromCall,
    grid: fromCall !== null && isGridSquare(gridWord) ? gridWord : null,
  };
}

/** `G0XYZ RR73; W9XYZ <PJ4/K1ABC> -08` */
function parseDoubleMessage([first, , second, sender, report]: readonly string[]): ParsedMessage {
  return {
    ...UNSTRUCTURED,
    fromCall: parseCallsign(sender),
    toCall: parseCallsign(second),
    parts: [
      { toCall: parseCallsign(first), exchange: { kind: 'rr73' } },
      { toCall: parseCallsign(second), exchange: parseExchange([report]) },
    ],
  };
}

function parseDirectedMessage([addressee, sender = '', ...rest]: readonly string[]): ParsedMessage {
  const toCall = parseCallsign(addressee);
  const fromCall = parseCallsign(sender);
  if (toCall === null && !isHashed(addressee)) {
    return UNSTRUCTURED;
  }
  // Without a second callsign field, the text is free text such as `W9XYZ TNX 73`.
  const hasSenderField = fromCall !== null || isHashed(sender);
  const exchange: Exchange = hasSenderField ? parseExchange(rest) : { kind: 'other' };
  const grid = 'grid' in exchange ? exchange.grid : null;
  return { isCQ: false, fromCall, toCall, grid, parts: [{ toCall, exchange }] };
}

function parseExchange(words: readonly string[]): Exchange {
  if (words.length === 0) {
    return { kind: 'callsignsOnly' };
  }
  if (words.length === 2 && words[0] === 'R' && isGridSquare(words[1])) {
    return { kind: 'rGrid', grid: words[1] };
  }
  if (words.length > 1) {
    return { kind: 'other' };
  }
  const [word] = words;
  if (isGridSquare(word)) {
    return { kind: 'grid', grid: word };
  }
  const hasRoger = word.startsWith('R');
  const reportDb = parseReport(hasRoger ? word.slice(1) : word);
  if (reportDb !== null) {
    return { kind: hasRoger ? 'rReport' : 'report', reportDb };
  }
  return { kind: ACKNOWLEDGEMENT_KINDS.get(word) ?? 'other' };
}

/** `RR73` has the form of a locator, and some programs pack it as one, but it never is one. */
function isGridSquare(word: string): boolean {
  return word !== 'RR73' && GRID_SQUARE.test(word);
}

function parseCallsign(word: string): string | null {
  const callsign = removeBrackets(word);
  return isValidCallsign(callsign) ? callsign : null;
}

function isHashed(word: string): boolean {
  return word.startsWith('<');
}

function removeBrackets(word: string): string {
  return isHashed(word) ? word.slice(1, -1) : word;
}
