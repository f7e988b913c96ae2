import { computeRamp } from './ramp';

/** A raised-cosine ramp of this duration at each end prevents key clicks. */
const RAMP_MS = 10;

/** Returns a steady tone with a peak amplitude of 1. */
export function synthesizeTone(
  freqHz: number,
  durationMs: number,
  sampleRateHz: number,
): Float32Array<ArrayBuffer> {
  const sampleCount = Math.round((durationMs * sampleRateHz) / 1000);
  const rampSampleCount = (RAMP_MS * sampleRateHz) / 1000;
  return new Float32Array(sampleCount).map((_, index) => {
    const envelope = computeRamp(Math.min(index, sampleCount - index) / rampSampleCount);
    return envelope * Math.sin((2 * Math.PI * freqHz * index) / sampleRateHz);
  });
}
