import { SPECTRUM_BIN_COUNT, SPECTRUM_MAX_FREQ_HZ } from '@modem/worker/protocol';

import { MAX_RX_FREQ_HZ, MAX_TX_FREQ_HZ, MIN_TX_FREQ_HZ } from '../profile';

const BIN_WIDTH_HZ = SPECTRUM_MAX_FREQ_HZ / SPECTRUM_BIN_COUNT;

/** A level is a bin's power above the noise floor, in the 0.5 dB steps of a spectrum row. */
export const LEVELS_PER_DB = 2;
export const LEVEL_COUNT = 128;

export function getBinIndex(freqHz: number): number {
  return Math.floor(freqHz / BIN_WIDTH_HZ);
}

/** Returns the exclusive end index of a range of bins that extends up to `freqHz`. */
export function getEndBinIndex(freqHz: number): number {
  return Math.min(Math.ceil(freqHz / BIN_WIDTH_HZ), SPECTRUM_BIN_COUNT);
}

/** Returns the horizontal position of `freqHz` in a waterfall of `width`. */
export function convertFreqToX(freqHz: number, width: number): number {
  return (freqHz / SPECTRUM_MAX_FREQ_HZ) * width;
}

export function convertXToFreq(x: number, width: number): number {
  return (x / width) * SPECTRUM_MAX_FREQ_HZ;
}

export function clampTxFreq(freqHz: number): number {
  return Math.min(Math.max(Math.round(freqHz), MIN_TX_FREQ_HZ), MAX_TX_FREQ_HZ);
}

export function clampRxFreq(freqHz: number): number {
  return Math.min(Math.max(Math.round(freqHz), 0), MAX_RX_FREQ_HZ);
}
