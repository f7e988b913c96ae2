import type { Mode } from '@modem/mode';

import { findBandName } from './band';

export interface StandardDial extends Readonly<Record<Mode, number | null>> {
  readonly band: string;
}

/** Conventional dial frequencies in Hz; null where a mode has none. They are not permissions. */
export const STANDARD_DIALS: readonly StandardDial[] = [
  { band: '160m', FT8: 1_840_000, FT4: null },
  { band: '80m', FT8: 3_573_000, FT4: 3_575_000 },
  { band: '60m', FT8: 5_357_000, FT4: 5_357_000 },
  { band: '40m', FT8: 7_074_000, FT4: 7_047_500 },
  { band: '30m', FT8: 10_136_000, FT4: 10_140_000 },
  { band: '20m', FT8: 14_074_000, FT4: 14_080_000 },
  { band: '17m', FT8: 18_100_000, FT4: 18_104_000 },
  { band: '15m', FT8: 21_074_000, FT4: 21_140_000 },
  { band: '12m', FT8: 24_915_000, FT4: 24_919_000 },
  { band: '10m', FT8: 28_074_000, FT4: 28_180_000 },
  { band: '6m', FT8: 50_313_000, FT4: 50_318_000 },
  { band: '4m', FT8: 70_154_000, FT4: null },
  { band: '2m', FT8: 144_174_000, FT4: 144_170_000 },
  { band: '1.25m', FT8: 222_174_000, FT4: null },
  { band: '70cm', FT8: 432_174_000, FT4: null },
];

export function findStandardDialHz(band: string, mode: Mode): number | null {
  return STANDARD_DIALS.find(dial => dial.band === band)?.[mode] ?? null;
}

/** Returns the standard dial frequency of `mode` in the band of `dialFreqHz`, if it has one. */
export function getDialForMode(dialFreqHz: number, mode: Mode): number {
  const band = findBandName(dialFreqHz);
  return (band && findStandardDialHz(band, mode)) || dialFreqHz;
}
