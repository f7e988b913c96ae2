/** Reported for digital silence, whose level would be minus infinity. */
export const MIN_LEVEL_DBFS = -127.5;
const CLIPPING_THRESHOLD = 0.99;

export function convertPowerToDbfs(power: number): number {
  return Math.max(MIN_LEVEL_DBFS, 10 * Math.log10(power));
}

/** Returns the RMS level; a full-scale sine measures -3 dBFS. */
export function measureRmsDbfs(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] * samples[index];
  }
  return convertPowerToDbfs(energy / samples.length);
}

export function hasClippedSample(samples: Float32Array): boolean {
  return samples.some(sample => Math.abs(sample) >= CLIPPING_THRESHOLD);
}
