import { type Mode, MODE_PARAMETERS } from '@modem/mode';

import { findBandName } from './band';
import { MAX_TX_FREQ_HZ, MIN_TX_FREQ_HZ, type StationProfile } from './profile';
import { getSlotDurationMs, getSlotParity, getSlotStartMs, type Parity } from './slot';

export type ProfileBlocker = 'noCallsign' | 'frequencyOutOfRange' | 'outOfBand' | 'dialUnconfirmed';

/** A transmission that starts later than this into its slot loses too many symbols. */
export const LATEST_START_MS: Readonly<Record<Mode, number>> = { FT8: 4000, FT4: 1500 };

/** Returns the setting that forbids transmitting, or null if none does. */
export function findProfileBlocker(profile: StationProfile): ProfileBlocker | null {
  const { callsign, txFreqHz, dialFreqHz, defaultMode } = profile;
  if (callsign === '') {
    return 'noCallsign';
  }
  if (txFreqHz < MIN_TX_FREQ_HZ || txFreqHz > MAX_TX_FREQ_HZ) {
    return 'frequencyOutOfRange';
  }
  if (findBandName(dialFreqHz + txFreqHz + MODE_PARAMETERS[defaultMode].bandwidthHz) === null) {
    return 'outOfBand';
  }
  return profile.isDialConfirmed ? null : 'dialUnconfirmed';
}

/** True if a contact made with `previous` cannot continue with `profile`. */
export function hasStationChanged(profile: StationProfile, previous: StationProfile): boolean {
  return hasTuningChanged(profile, previous) || profile.callsign !== previous.callsign;
}

export function hasTuningChanged(profile: StationProfile, previous: StationProfile): boolean {
  return profile.dialFreqHz !== previous.dialFreqHz || profile.defaultMode !== previous.defaultMode;
}

export function canStartInSlot(slotStartMs: number, nowMs: number, mode: Mode): boolean {
  return nowMs - slotStartMs <= LATEST_START_MS[mode];
}

/** Returns the start of the first slot of `parity` that is unused and can still be started. */
export function findTransmitSlot(
  parity: Parity,
  nowMs: number,
  mode: Mode,
  usedSlotStartsMs: readonly number[],
): number {
  let slotStartMs = getSlotStartMs(nowMs, mode);
  while (
    getSlotParity(slotStartMs, mode) !== parity ||
    !canStartInSlot(slotStartMs, nowMs, mode) ||
    usedSlotStartsMs.includes(slotStartMs)
  ) {
    slotStartMs += getSlotDurationMs(mode);
  }
  return slotStartMs;
}
