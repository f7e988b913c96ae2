import type { Decode } from '@appTypes/Decode';
import { isAddressedTo, mentionsCallsign } from '@core/message/parseMessage';
import type { Parity } from '@core/slot';
import type { Transmission } from '@services/station/transmitTypes';

export type DecodeFilter = 'all' | 'cq' | 'toMe';

export interface TableSlot {
  readonly slotStartMs: number;
  readonly parity: Parity;
  readonly dialFreqHz: number;
  readonly decodes: readonly Decode[];
  readonly transmission?: Transmission | null;
}

export type TableRow =
  | { readonly type: 'slot'; readonly key: string; readonly slot: TableSlot }
  | { readonly type: 'transmission'; readonly key: string; readonly transmission: Transmission }
  | { readonly type: 'decode'; readonly key: string; readonly decode: Decode };

/** A decode never changes, so each is parsed once per callsign rather than once per render. */
const relationCache = new WeakMap<Decode, { myCall: string; relation: Relation }>();

export type Relation = 'toMe' | 'mention' | 'other';

function parseRelation(message: string, myCall: string): Relation {
  if (isAddressedTo(message, myCall)) {
    return 'toMe';
  }
  return mentionsCallsign(message, myCall) ? 'mention' : 'other';
}

export function getRelation(decode: Decode, myCall: string): Relation {
  let cached = relationCache.get(decode);
  if (cached?.myCall !== myCall) {
    cached = { myCall, relation: parseRelation(decode.message, myCall) };
    relationCache.set(decode, cached);
  }
  return cached.relation;
}

/** Messages that mention `myCall` come first, and no filter hides them. */
function selectDecodes(decodes: readonly Decode[], filter: DecodeFilter, myCall: string): Decode[] {
  const mentions = decodes.filter(decode => getRelation(decode, myCall) !== 'other');
  const others = decodes.filter(
    decode =>
      getRelation(decode, myCall) === 'other' &&
      (filter === 'all' || (filter === 'cq' && decode.isCQ)),
  );
  return [...mentions, ...others];
}

/** Flattens `slots` into list rows, keeping their order. */
export function createTableRows(
  slots: readonly TableSlot[],
  filter: DecodeFilter,
  myCall: string,
): TableRow[] {
  const rows: TableRow[] = [];
  for (const slot of slots) {
    const slotKey = `${slot.slotStartMs}-${slot.dialFreqHz}`;
    if (slot.transmission) {
      rows.push({ type: 'transmission', key: `tx-${slotKey}`, transmission: slot.transmission });
    }
    const decodes = selectDecodes(slot.decodes, filter, myCall);
    if (decodes.length > 0) {
      rows.push({ type: 'slot', key: `slot-${slotKey}`, slot });
      decodes.forEach(decode => rows.push({ type: 'decode', key: decode.id, decode }));
    }
  }
  return rows;
}

export function countDecodes(
  decodes: readonly Decode[],
  myCall: string,
): Record<DecodeFilter, number> {
  return {
    all: decodes.length,
    cq: decodes.filter(decode => decode.isCQ).length,
    toMe: decodes.filter(decode => getRelation(decode, myCall) === 'toMe').length,
  };
}

/** Returns the decodes of `slots` that `earlierSlots` lacks. A slot's decodes only grow. */
export function findNewDecodes(
  slots: readonly TableSlot[],
  earlierSlots: readonly TableSlot[],
): Decode[] {
  const earlierCounts = new Map(earlierSlots.map(slot => [slot.slotStartMs, slot.decodes.length]));
  return slots.flatMap(slot => slot.decodes.slice(earlierCounts.get(slot.slotStartMs) ?? 0));
}
