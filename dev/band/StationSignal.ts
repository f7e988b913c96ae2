import { encodeTones } from '@modem/coding/frame';
import { packMessage } from '@modem/message';
import { type Mode, MODE_PARAMETERS, TRANSMIT_START_MS } from '@modem/mode';
import { GfskSignal } from '@modem/transmitter';
import type { StationTransmission } from './BandActivity';
import type { SimulatedStationProfile } from './stationProfiles';

export const BAND_SAMPLE_RATE_HZ = 48000;

/** The phase is exact at the ends of a block and linear inside it. */
const BLOCK_LENGTH = 64;
const SINE_TABLE_LENGTH = 4096;
const SINE_TABLE = new Float32Array(SINE_TABLE_LENGTH).map((_, index) =>
  Math.sin((2 * Math.PI * (index + 0.5)) / SINE_TABLE_LENGTH),
);

/** One station's transmission, rendered chunk by chunk and cheaply enough for the app thread. */
export class StationSignal {
  readonly profile: SimulatedStationProfile;
  private readonly startMs: number;
  private readonly signal: GfskSignal;

  constructor(
    private readonly mode: Mode,
    { profile, text }: StationTransmission,
    slotStartMs: number,
  ) {
    const payload = packMessage(text);
    if (payload === null) {
      throw new Error(`text must fit a message type, received "${text}"`);
    }
    const { paddingSymbolCount, symbolMs } = MODE_PARAMETERS[mode];
    this.profile = profile;
    this.startMs =
      slotStartMs + TRANSMIT_START_MS + 1000 * profile.dtSec - paddingSymbolCount * symbolMs;
    this.signal = new GfskSignal(mode, encodeTones(mode, payload), profile.freqHz);
  }

  /** Adds the part of the signal that overlaps `output`, whose sample 0 has the time `startMs`. */
  addTo(output: Float32Array, startMs: number, amplitude: number): void {
    const { durationMs, toneSpacingHz } = MODE_PARAMETERS[this.mode];
    const symbolsPerSample = toneSpacingHz / BAND_SAMPLE_RATE_HZ;
    const carrierCyclesPerSample = this.profile.freqHz / BAND_SAMPLE_RATE_HZ;
    const firstSample = ((startMs - this.startMs) * BAND_SAMPLE_RATE_HZ) / 1000;
    const endIndex = Math.min(
      output.length,
      Math.floor((durationMs * BAND_SAMPLE_RATE_HZ) / 1000 - firstSample),
    );

    let index = Math.max(0, Math.ceil(-firstSample));
    if (index >= endIndex) {
      return;
    }
    let cycles = this.signal.getPhaseCycles((firstSample + index) * symbolsPerSample);
    while (index < endIndex) {
      const blockLength = Math.min(BLOCK_LENGTH, endIndex - index);
      const blockEnd = index + blockLength;
      const endSymbols = (firstSample + blockEnd) * symbolsPerSample;
      const endCycles = this.signal.getPhaseCycles(endSymbols);
      // Phases are known modulo 1, and modulation adds far less than half a cycle per block.
      const wrapCycles = Math.round(endCycles - cycles - carrierCyclesPerSample * blockLength);
      const phaseStep = ((endCycles - cycles - wrapCycles) * SINE_TABLE_LENGTH) / blockLength;
      const gain = amplitude * this.signal.getEnvelope(endSymbols);
      for (
        let phase = (cycles % 1) * SINE_TABLE_LENGTH;
        index < blockEnd;
        index++, phase += phaseStep
      ) {
        output[index] += gain * SINE_TABLE[phase & (SINE_TABLE_LENGTH - 1)];
      }
      cycles = endCycles;
    }
  }
}
