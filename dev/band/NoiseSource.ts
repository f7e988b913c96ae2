import type { SeededRandom } from './SeededRandom';

const TABLE_LENGTH = 16384;
const SNR_BANDWIDTH_HZ = 2500;

/** White Gaussian noise, drawn from a table because Box-Muller per sample is slow without a JIT. */
export class NoiseSource {
  private readonly table: Float32Array;

  constructor(
    private readonly random: SeededRandom,
    private readonly rms: number,
  ) {
    this.table = new Float32Array(TABLE_LENGTH).map(() => rms * random.getGaussian());
  }

  createSamples(sampleCount: number): Float32Array {
    const { random, table } = this;
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = table[(random.getFraction() * TABLE_LENGTH) | 0];
    }
    return samples;
  }

  /** Returns the peak amplitude of a sine that has `snrDb` in 2500 Hz of this noise. */
  getSignalAmplitude(snrDb: number, sampleRateHz: number): number {
    const noisePower = (this.rms ** 2 * SNR_BANDWIDTH_HZ) / (sampleRateHz / 2);
    return Math.sqrt(2 * noisePower * 10 ** (snrDb / 10));
  }
}
