import { WATERFALL_RAMP } from '@theme/colors';

import { LEVEL_COUNT, LEVELS_PER_DB } from './spectrumScale';

const RAMP_CHANNELS = WATERFALL_RAMP.map(color =>
  [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16)),
);

/** Above 1, weak signals get more of the ramp, and strong ones saturate gradually. */
const COMPRESSION_EXPONENT = 1.2;

/** The power above the floor that reaches the last colour: 64 dB at contrast 1, 22 dB at 10. */
function getDynamicRangeDb(contrast: number): number {
  return 64 * 0.89 ** (contrast - 1);
}

/** Returns the red, green and blue bytes of every level, for a `contrast` in 1..10. */
export function createPalette(contrast: number): Uint8Array {
  const lastStopIndex = RAMP_CHANNELS.length - 1;
  const saturationLevel = getDynamicRangeDb(contrast) * LEVELS_PER_DB;
  const palette = new Uint8Array(LEVEL_COUNT * 3);
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const headroom = Math.max(1 - level / saturationLevel, 0);
    const position = (1 - headroom ** COMPRESSION_EXPONENT) * lastStopIndex;
    const stopIndex = Math.min(Math.floor(position), lastStopIndex - 1);
    const fraction = position - stopIndex;
    const color = RAMP_CHANNELS[stopIndex].map((value, channel) =>
      Math.round(value + fraction * (RAMP_CHANNELS[stopIndex + 1][channel] - value)),
    );
    palette.set(color, level * 3);
  }
  return palette;
}
