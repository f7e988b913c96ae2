const INT16_FULL_SCALE = 32768;

/** Rounds samples in -1..1 to 16 bits, clipping those outside the range. */
export function convertToInt16(samples: Float32Array): Int16Array {
  const integers = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const value = Math.round(samples[index] * INT16_FULL_SCALE);
    integers[index] = Math.max(-INT16_FULL_SCALE, Math.min(INT16_FULL_SCALE - 1, value));
  }
  return integers;
}

export function convertToFloat32(integers: Int16Array): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(integers.length);
  for (let index = 0; index < integers.length; index++) {
    samples[index] = integers[index] / INT16_FULL_SCALE;
  }
  return samples;
}
