import { z } from 'zod';

import type { Decode } from '@appTypes/Decode';

import { findBandName } from './band';
import { isValidCallsign } from './callsign';

export const MAX_QUEUED_SPOTS = 500;

export const queuedSpotSchema = z.object({
  call: z.string(),
  grid: z.string().nullable(),
  snrDb: z.number(),
  /** Dial frequency plus audio frequency. */
  radioFreqHz: z.number(),
  band: z.string(),
  mode: z.enum(['FT8', 'FT4']),
  timeMs: z.number(),
  receiverCall: z.string(),
  receiverGrid: z.string(),
  /** Set while the server may hold this spot's batch, so that a retry is not counted twice. */
  batchId: z.string().nullable(),
});

export type QueuedSpot = Readonly<z.infer<typeof queuedSpotSchema>>;

/** Returns null for a decode that must not be reported. */
export function createSpot(
  decode: Decode,
  receiver: { readonly callsign: string; readonly grid: string },
): QueuedSpot | null {
  const call = decode.fromCall;
  const radioFreqHz = decode.dialFreqHz + decode.freqHz;
  const band = findBandName(radioFreqHz);
  if (decode.isAssisted || !band || !call || !isValidCallsign(call) || call === receiver.callsign) {
    return null;
  }
  return {
    call,
    grid: decode.grid,
    snrDb: decode.snrDb,
    radioFreqHz,
    band,
    mode: decode.mode,
    timeMs: decode.slotStartMs,
    receiverCall: receiver.callsign,
    receiverGrid: receiver.grid,
    batchId: null,
  };
}

function isSameReceiver(a: QueuedSpot, b: QueuedSpot): boolean {
  return a.receiverCall === b.receiverCall && a.receiverGrid === b.receiverGrid;
}

function isDuplicate(a: QueuedSpot, b: QueuedSpot): boolean {
  return (
    a.call === b.call &&
    a.band === b.band &&
    a.mode === b.mode &&
    a.batchId === b.batchId &&
    isSameReceiver(a, b)
  );
}

/** Appends `spots`. Each replaces its duplicate, and the oldest are dropped above the limit. */
export function enqueueSpots(
  queue: readonly QueuedSpot[],
  spots: readonly QueuedSpot[],
): QueuedSpot[] {
  const result = [...queue];
  for (const spot of spots) {
    const index = result.findIndex(queued => isDuplicate(queued, spot));
    const [replaced] = index < 0 ? [] : result.splice(index, 1);
    result.push({ ...spot, grid: spot.grid ?? replaced?.grid ?? null });
  }
  return result.slice(-MAX_QUEUED_SPOTS);
}

/** Gives `batchId` to the spots of the oldest spot's receiver. A batch has one receiver. */
export function assignBatch(queue: readonly QueuedSpot[], batchId: string): QueuedSpot[] {
  return queue.map(spot => (isSameReceiver(spot, queue[0]) ? { ...spot, batchId } : spot));
}

/** Merges the spots of a batch that the server did not store back into the queue. */
export function releaseBatch(queue: readonly QueuedSpot[]): QueuedSpot[] {
  return enqueueSpots(
    [],
    queue.map(spot => ({ ...spot, batchId: null })),
  );
}
