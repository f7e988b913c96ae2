/** What a phone's audio path does to a slot. Each function returns new 12 kHz samples. */
import { resampleAudio } from '@modem/dsp/Resampler';
import { MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import type { SeededRandom } from '../band/SeededRandom';

const REFLECTION_COUNT = 60;
const REVERBERATION_TIME_SEC = 0.3;

/** Deletes audio without a trace, so that everything after it arrives early. */
export function dropAudio(
  samples: Float32Array,
  startSec: number,
  durationSec: number,
): Float32Array {
  const first = Math.round(startSec * MODEM_SAMPLE_RATE_HZ);
  const end = first + Math.round(durationSec * MODEM_SAMPLE_RATE_HZ);
  const result = samples.slice(0, samples.length - (end - first));
  result.set(samples.subarray(end), first);
  return result;
}

/** Clips at `rmsFraction` times the RMS level. */
export function clipAudio(samples: Float32Array, rmsFraction: number): Float32Array {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const limit = rmsFraction * Math.sqrt(energy / samples.length);
  return samples.map(sample => Math.max(-limit, Math.min(limit, sample)));
}

/** A multiple of 250 ppm keeps the resampler's rate a whole number. */
export function skewClock(samples: Float32Array, errorPpm: number): Float32Array {
  return resampleAudio(samples, Math.round(MODEM_SAMPLE_RATE_HZ * (1 + errorPpm / 1e6)));
}

/** A room between a loudspeaker and a microphone: reflections with half the direct sound's power. */
export function addReverberation(samples: Float32Array, random: SeededRandom): Float32Array {
  const reflections = Array.from({ length: REFLECTION_COUNT }, () => {
    const delaySec = random.getUniform(0.002, REVERBERATION_TIME_SEC / 2);
    const gain = random.getGaussian() * 10 ** ((-3 * delaySec) / REVERBERATION_TIME_SEC);
    return { delay: Math.round(delaySec * MODEM_SAMPLE_RATE_HZ), gain };
  });
  const scale = Math.sqrt(0.5 / reflections.reduce((sum, { gain }) => sum + gain * gain, 0));
  const result = samples.slice();
  for (const { delay, gain } of reflections) {
    for (let index = delay; index < result.length; index++) {
      result[index] += scale * gain * samples[index - delay];
    }
  }
  return result;
}
