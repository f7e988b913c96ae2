import { type Mode, MODE_PARAMETERS } from '@modem/mode';

export type Parity = 'even' | 'odd';

export function getSlotDurationMs(mode: Mode): number {
  return MODE_PARAMETERS[mode].slotMs;
}

/** Returns the start of the slot that contains `timeMs`. */
export function getSlotStartMs(timeMs: number, mode: Mode): number {
  const durationMs = getSlotDurationMs(mode);
  return Math.floor(timeMs / durationMs) * durationMs;
}

/** The slot that starts on the minute is even. */
export function getSlotParity(timeMs: number, mode: Mode): Parity {
  return Math.floor(timeMs / getSlotDurationMs(mode)) % 2 === 0 ? 'even' : 'odd';
}

export function getOppositeParity(parity: Parity): Parity {
  return parity === 'even' ? 'odd' : 'even';
}
