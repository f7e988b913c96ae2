export function createSine(
  freqHz: number,
  sampleRateHz: number,
  sampleCount: number,
  amplitude = 1,
) {
  return new Float32Array(sampleCount).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * freqHz * index) / sampleRateHz),
  );
}

/** Returns the amplitude of the component at `freqHz`, by correlation. */
export function measureAmplitude(samples: Float32Array, freqHz: number, sampleRateHz: number) {
  let re = 0;
  let im = 0;
  samples.forEach((sample, index) => {
    re += sample * Math.cos((2 * Math.PI * freqHz * index) / sampleRateHz);
    im += sample * Math.sin((2 * Math.PI * freqHz * index) / sampleRateHz);
  });
  return (2 * Math.hypot(re, im)) / samples.length;
}

export function measureMaxDifference(actual: Float32Array, expected: Float32Array) {
  return actual.reduce(
    (max, sample, index) => Math.max(max, Math.abs(sample - expected[index])),
    0,
  );
}

export function measurePeak(samples: Float32Array) {
  return samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
}
