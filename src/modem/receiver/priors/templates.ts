/** Message templates: payloads with some bits unknown, and how likely a signal is to fit them. */
import { formatBits, type Payload, PAYLOAD_BITS } from '../../coding/bits';

export const UNKNOWN_BIT = '.';

export interface MessageTemplate {
  /** 77 characters, unscrambled: '0', '1' or UNKNOWN_BIT. */
  readonly pattern: string;
  /** Prior probability of the template. The weights of a mixture need not sum to 1. */
  readonly weight: number;
  /** Where the station was last heard; the weight applies near that frequency. */
  readonly freqHz?: number;
}

/** Where a message type with two 28-bit callsign fields keeps them. */
export interface Layout {
  /** The bits that all messages of the layout share. */
  readonly pattern: string;
  readonly addresseeBit: number;
  readonly senderBit: number;
  /** The exchange follows the R flag and ends at the type bits. */
  readonly exchangeBit: number;
  readonly exchangeEndBit: number;
}

/** Each field is a pattern, and may be shorter than its place in the payload. */
export interface MessageFields {
  readonly addressee?: string;
  readonly sender?: string;
  /** The R flag, then the exchange. */
  readonly exchange?: string;
}

const CALLSIGN_BITS = 28;
export const ANY_PAYLOAD = UNKNOWN_BIT.repeat(PAYLOAD_BITS);

/** Type 1 without the rare /R suffixes. */
export const STANDARD_LAYOUT: Layout = {
  pattern: writeBits(writeBits(createTypePattern('001'), 28, '0'), 57, '0'),
  addresseeBit: 0,
  senderBit: 29,
  exchangeBit: 58,
  exchangeEndBit: 74,
};
export const PORTABLE_LAYOUT: Layout = { ...STANDARD_LAYOUT, pattern: createTypePattern('010') };
const FIELD_DAY_LAYOUT: Layout = {
  pattern: createTypePattern('011000'),
  addresseeBit: 0,
  senderBit: 28,
  exchangeBit: 56,
  exchangeEndBit: 71,
};
const RTTY_ROUNDUP_LAYOUT: Layout = {
  pattern: createTypePattern('011'),
  addresseeBit: 1,
  senderBit: 29,
  exchangeBit: 57,
  exchangeEndBit: 74,
};
export const CONTEST_LAYOUTS: readonly Layout[] = [FIELD_DAY_LAYOUT, RTTY_ROUNDUP_LAYOUT];
const LAYOUTS = [STANDARD_LAYOUT, PORTABLE_LAYOUT, ...CONTEST_LAYOUTS];

export const CQ_FIELD = formatBits(2, CALLSIGN_BITS);
/** Values below 2^20: DE, QRZ and every CQ. */
const TOKEN_FIELD = '0'.repeat(8);
/** g15 of 32256..32511, with or without R: every report, RRR, RR73 and 73. */
export const REPORT_EXCHANGE = `${UNKNOWN_BIT}1111110`;
/** Any grid without R. */
export const GRID_EXCHANGE = '0';

/** What holds on any band, without knowledge of a station. */
export const GENERAL_TEMPLATES: readonly MessageTemplate[] = [
  { pattern: ANY_PAYLOAD, weight: 0.01 },
  { pattern: createPattern(STANDARD_LAYOUT, { exchange: GRID_EXCHANGE }), weight: 0.33 },
  { pattern: createPattern(STANDARD_LAYOUT, { exchange: REPORT_EXCHANGE }), weight: 0.38 },
  {
    pattern: createPattern(STANDARD_LAYOUT, { addressee: CQ_FIELD, exchange: GRID_EXCHANGE }),
    weight: 0.18,
  },
  {
    pattern: createPattern(STANDARD_LAYOUT, { addressee: TOKEN_FIELD, exchange: GRID_EXCHANGE }),
    weight: 0.04,
  },
  { pattern: PORTABLE_LAYOUT.pattern, weight: 0.02 },
  { pattern: FIELD_DAY_LAYOUT.pattern, weight: 0.01 },
  // Type 4, a nonstandard callsign, and its CQ.
  { pattern: createTypePattern('100'), weight: 0.01 },
  { pattern: createTypePattern('0001100'), weight: 0.02 },
];

export function createPattern(layout: Layout, fields: MessageFields): string {
  const { addressee = '', sender = '', exchange = '' } = fields;
  const withAddressee = writeBits(layout.pattern, layout.addresseeBit, addressee);
  const withSender = writeBits(withAddressee, layout.senderBit, sender);
  return writeBits(withSender, layout.exchangeBit, exchange);
}

export function findLayout(payload: Payload): Layout | undefined {
  return LAYOUTS.find(({ pattern }) => matchesPattern(pattern, payload));
}

export function matchesPattern(pattern: string, payload: Payload): boolean {
  for (let bit = 0; bit < PAYLOAD_BITS; bit++) {
    if (pattern[bit] !== UNKNOWN_BIT && pattern[bit] !== payload[bit]) {
      return false;
    }
  }
  return true;
}

export function readFields(layout: Layout, payload: Payload): Required<MessageFields> {
  const { addresseeBit, senderBit, exchangeBit, exchangeEndBit } = layout;
  return {
    addressee: payload.slice(addresseeBit, addresseeBit + CALLSIGN_BITS),
    sender: payload.slice(senderBit, senderBit + CALLSIGN_BITS),
    exchange: payload.slice(exchangeBit, exchangeEndBit),
  };
}

export function isTokenField(field: string): boolean {
  return field.startsWith(TOKEN_FIELD);
}

export function isReportExchange(exchange: string): boolean {
  return exchange.startsWith(REPORT_EXCHANGE.slice(1), 1);
}

function createTypePattern(typeBits: string): string {
  return typeBits.padStart(PAYLOAD_BITS, UNKNOWN_BIT);
}

function writeBits(pattern: string, firstBit: number, bits: string): string {
  return pattern.slice(0, firstBit) + bits + pattern.slice(firstBit + bits.length);
}
