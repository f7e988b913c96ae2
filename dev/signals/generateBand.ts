import type { SeededRandom } from '../band/SeededRandom';
import { generateMessage } from './generateMessages';
import type { GeneratedSignal } from './generateSlot';

const MIN_FREQ_HZ = 300;
const MAX_FREQ_HZ = 2800;

export interface BandOptions {
  readonly signalCount: number;
  readonly minSnrDb: number;
  readonly maxSnrDb: number;
}

/** Signals at random frequencies, so that many of them overlap. */
export function generateCrowdedBand(options: BandOptions, random: SeededRandom): GeneratedSignal[] {
  return Array.from({ length: options.signalCount }, () => ({
    text: generateMessage(random),
    freqHz: random.getUniform(MIN_FREQ_HZ, MAX_FREQ_HZ),
    snrDb: random.getUniform(options.minSnrDb, options.maxSnrDb),
    dtSec: random.getUniform(-0.2, 0.4),
  }));
}

/** Signals spread evenly over the passband; up to 20 of them do not overlap in either mode. */
export function generateSpacedBand(options: BandOptions, random: SeededRandom): GeneratedSignal[] {
  const spacingHz = (MAX_FREQ_HZ - MIN_FREQ_HZ) / options.signalCount;
  return generateCrowdedBand(options, random).map((signal, index) => ({
    ...signal,
    freqHz: MIN_FREQ_HZ + index * spacingHz + random.getUniform(0, 20),
  }));
}
