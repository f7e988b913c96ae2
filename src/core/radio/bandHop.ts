import type { Mode } from '@modem/mode';

import { STANDARD_DIALS } from '../dialFrequency';

export interface BandDial {
  readonly band: string;
  readonly dialFreqHz: number;
}

export const MIN_HOP_BAND_COUNT = 2;

/** Returns the bands that have a standard dial frequency for `mode`, by rising frequency. */
export function listBandDials(mode: Mode): BandDial[] {
  return STANDARD_DIALS.flatMap(({ band, [mode]: dialFreqHz }) =>
    dialFreqHz === null ? [] : [{ band, dialFreqHz }],
  );
}

export function listHopDials(bands: readonly string[], mode: Mode): BandDial[] {
  return listBandDials(mode).filter(({ band }) => bands.includes(band));
}

/** Returns the dial after that of `band`, or the first if `band` is the last or not in `dials`. */
export function findNextDial(dials: readonly BandDial[], band: string | null): BandDial {
  return dials[(dials.findIndex(dial => dial.band === band) + 1) % dials.length];
}
