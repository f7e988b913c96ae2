import { MODEM_SAMPLE_RATE_HZ } from '../mode';

/**
 * A Kaiser-windowed sinc of this half-width, in samples of the lower rate, is flat to 4500 Hz at
 * the 12 kHz output, and attenuates by 80 dB everything that would alias below that frequency.
 */
const KERNEL_HALF_WIDTH = 11;
const KAISER_BETA = 8.4;

/**
 * Streaming polyphase anti-alias resampler to `MODEM_SAMPLE_RATE_HZ`. The kernel is centred, so
 * output sample n has exactly the time n / 12000 s from input sample 0: the filter's group delay
 * postpones the delivery of a sample, by about 1 ms, and never shifts its time.
 */
export class Resampler {
  /** The rate ratio in lowest terms is `phaseCount` outputs per `phaseStep` inputs. */
  private readonly phaseCount: number;
  private readonly phaseStep: number;
  private readonly tapCount: number;
  private readonly taps: Float32Array;
  /** Input that later outputs still need, starting at the next output's first tap. */
  private history: Float32Array;
  private phase = 0;

  constructor(inputRateHz: number) {
    if (!Number.isInteger(inputRateHz) || inputRateHz <= 0) {
      throw new RangeError(`inputRateHz must be a positive integer, received ${inputRateHz}`);
    }
    const divisor = findGreatestCommonDivisor(inputRateHz, MODEM_SAMPLE_RATE_HZ);
    this.phaseCount = MODEM_SAMPLE_RATE_HZ / divisor;
    this.phaseStep = inputRateHz / divisor;
    const decimation = Math.max(1, inputRateHz / MODEM_SAMPLE_RATE_HZ);
    const halfTapCount = Math.ceil(KERNEL_HALF_WIDTH * decimation);
    this.tapCount = 2 * halfTapCount;
    this.history = new Float32Array(halfTapCount - 1);
    this.taps = new Float32Array(this.phaseCount * this.tapCount).map((_, index) => {
      const phaseOffset = Math.floor(index / this.tapCount) / this.phaseCount;
      const distance = (index % this.tapCount) - (halfTapCount - 1) - phaseOffset;
      return computeKernel(distance / decimation) / decimation;
    });
  }

  /** Returns the output samples that `samples` completes. Input at 12 kHz is returned as it is. */
  process(samples: Float32Array): Float32Array {
    const { phaseCount, phaseStep, tapCount, taps } = this;
    if (phaseCount === phaseStep) {
      return samples;
    }
    const input = new Float32Array(this.history.length + samples.length);
    input.set(this.history);
    input.set(samples, this.history.length);

    const positionLimit = (input.length - tapCount + 1) * phaseCount;
    const output = new Float32Array(
      Math.max(0, Math.ceil((positionLimit - this.phase) / phaseStep)),
    );
    let position = this.phase;
    for (let index = 0; index < output.length; index++, position += phaseStep) {
      const inputOffset = Math.floor(position / phaseCount);
      const tapOffset = (position % phaseCount) * tapCount;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += input[inputOffset + tap] * taps[tapOffset + tap];
      }
      output[index] = sum;
    }
    this.history = input.slice(Math.floor(position / phaseCount));
    this.phase = position % phaseCount;
    return output;
  }
}

/** Resamples a whole recording to `MODEM_SAMPLE_RATE_HZ`, keeping its duration. */
export function resampleAudio(samples: Float32Array, inputRateHz: number): Float32Array {
  // 10 ms of silence flushes the filter.
  const padded = new Float32Array(samples.length + Math.ceil(inputRateHz / 100));
  padded.set(samples);
  const outputLength = Math.round((samples.length * MODEM_SAMPLE_RATE_HZ) / inputRateHz);
  return new Resampler(inputRateHz).process(padded).subarray(0, outputLength);
}

function findGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : findGreatestCommonDivisor(b, a % b);
}

/** `x` is in samples of the lower rate. */
function computeKernel(x: number): number {
  if (Math.abs(x) >= KERNEL_HALF_WIDTH) {
    return 0;
  }
  const sinc = x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
  const window = computeBesselI0(KAISER_BETA * Math.sqrt(1 - (x / KERNEL_HALF_WIDTH) ** 2));
  return (sinc * window) / computeBesselI0(KAISER_BETA);
}

/** Power series of the modified Bessel function I0. */
function computeBesselI0(x: number): number {
  let sum = 1;
  for (let order = 1, term = 1; term > 1e-10; order++) {
    term *= (x / (2 * order)) ** 2;
    sum += term;
  }
  return sum;
}
