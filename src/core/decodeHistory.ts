import type { Decode } from '@appTypes/Decode';

import { normalizeCallsign } from './callsign';
import { parseMessage } from './message/parseMessage';
import { getSlotParity } from './slot';

export type DecodeSlot = Pick<Decode, 'slotStartMs' | 'mode' | 'parity' | 'dialFreqHz'>;

export interface HistorySlot extends DecodeSlot {
  readonly decodes: readonly Decode[];
}

export interface HistoryFilter {
  /** Any part of a sender's or addressee's callsign; empty matches every decode. */
  readonly callsign: string;
  readonly isCqOnly: boolean;
}

export type MeasuredDecode = Omit<Decode, 'parity' | 'fromCall' | 'toCall' | 'grid' | 'isCQ'>;

/** Adds the fields that follow from the slot and the message text. */
export function createDecode(measured: MeasuredDecode): Decode {
  const { fromCall, toCall, grid, isCQ } = parseMessage(measured.message);
  const parity = getSlotParity(measured.slotStartMs, measured.mode);
  return { ...measured, parity, fromCall, toCall, grid, isCQ };
}

/** Groups the decodes that match `filter` by slot, newest slot first. */
export function filterHistory(decodes: readonly Decode[], filter: HistoryFilter): HistorySlot[] {
  const query = normalizeCallsign(filter.callsign);
  const slots = new Map<string, DecodeSlot & { decodes: Decode[] }>();
  for (const decode of decodes) {
    if ((filter.isCqOnly && !decode.isCQ) || !matchesCallsign(decode, query)) {
      continue;
    }
    const { slotStartMs, mode, parity, dialFreqHz } = decode;
    const key = `${slotStartMs} ${mode} ${dialFreqHz}`;
    const slot = slots.get(key) ?? { slotStartMs, mode, parity, dialFreqHz, decodes: [] };
    slot.decodes.push(decode);
    slots.set(key, slot);
  }
  return [...slots.values()].sort((first, second) => second.slotStartMs - first.slotStartMs);
}

function matchesCallsign(decode: Decode, query: string): boolean {
  if (query === '') {
    return true;
  }
  return (
    decode.message.includes(query) &&
    [decode.fromCall, ...parseMessage(decode.message).parts.map(part => part.toCall)].some(
      callsign => callsign?.includes(query),
    )
  );
}
