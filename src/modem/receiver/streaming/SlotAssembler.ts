/**
 * Cuts a stream of timestamped chunks into slots. Within a slot, samples stay contiguous whatever
 * the jitter or drift of their timestamps, because a slip of one sample turns the phase of every
 * signal. A larger step is dropped audio, and is filled with silence so that the timing is kept.
 */
import { MODEM_SAMPLE_RATE_HZ } from '../../mode';
import type { AudioGap } from '../gaps/repairGaps';

export const AUDIO_SAMPLES_PER_MS = MODEM_SAMPLE_RATE_HZ / 1000;
const MAX_JITTER_SAMPLES = 10 * AUDIO_SAMPLES_PER_MS;
/** Share of each timestamp's error that joins the running mean of that error. */
const ERROR_SMOOTHING = 0.1;

export interface SlotAudio {
  readonly slotStartMs: number;
  /** From the slot start; 0 where no audio has arrived. */
  readonly samples: Float32Array;
  /** End of the audio that has arrived. */
  endIndex: number;
  /** True once no more audio will arrive. */
  isClosed: boolean;
  /** The first silence that a jump in the timestamps inserted after audio of this slot. */
  timestampGap?: AudioGap;
}

export class SlotAssembler {
  private readonly slotLength: number;
  private slot: SlotAudio | undefined;
  /** Position of the next sample, counted from the Unix epoch. */
  private nextPosition = -Infinity;
  /** Mean of timestamp minus position, in samples; applied at the next slot boundary. */
  private meanError = 0;

  constructor(
    private readonly slotMs: number,
    private readonly onSlotStart: (slot: SlotAudio) => void,
  ) {
    this.slotLength = slotMs * AUDIO_SAMPLES_PER_MS;
  }

  pushAudio(samples: Float32Array, startMs: number): void {
    if (!Number.isFinite(startMs)) {
      throw new RangeError(`startMs must be finite, received ${startMs}`);
    }
    const position = this.locateChunk(startMs * AUDIO_SAMPLES_PER_MS, samples.length);
    this.nextPosition = position + samples.length;
    for (let offset = 0; offset < samples.length;) {
      const slotIndex = Math.floor((position + offset) / this.slotLength);
      const firstIndex = position + offset - slotIndex * this.slotLength;
      const part = samples.subarray(offset, offset + this.slotLength - firstIndex);
      const slotStartMs = slotIndex * this.slotMs;
      // A backward step across the boundary must not reopen the slot that has just ended.
      if (this.slot?.slotStartMs !== slotStartMs + this.slotMs) {
        writeSamples(this.openSlot(slotStartMs), part, firstIndex);
      }
      offset += part.length;
    }
  }

  closeSlot(): void {
    if (this.slot) {
      this.slot.isClosed = true;
    }
  }

  private locateChunk(stampedPosition: number, sampleCount: number): number {
    const { nextPosition, slotLength } = this;
    const error = stampedPosition - nextPosition - this.meanError;
    if (Math.abs(error) > MAX_JITTER_SAMPLES) {
      return Math.round(stampedPosition - this.meanError);
    }
    this.meanError += ERROR_SMOOTHING * error;
    // The decoder does not use the end of a slot, so samples may slip in the chunk that holds it.
    const endsSlot = (nextPosition % slotLength) + sampleCount >= slotLength;
    const correction = endsSlot ? Math.round(this.meanError) : 0;
    this.meanError -= correction;
    return nextPosition + correction;
  }

  private openSlot(slotStartMs: number): SlotAudio {
    if (this.slot?.slotStartMs === slotStartMs) {
      return this.slot;
    }
    this.closeSlot();
    const samples = new Float32Array(this.slotLength);
    this.slot = { slotStartMs, samples, endIndex: 0, isClosed: false };
    this.onSlotStart(this.slot);
    return this.slot;
  }
}

function writeSamples(slot: SlotAudio, samples: Float32Array, firstIndex: number): void {
  const target = slot.samples;
  if (slot.endIndex > 0 && firstIndex - slot.endIndex > MAX_JITTER_SAMPLES) {
    slot.timestampGap ??= { index: slot.endIndex, length: firstIndex - slot.endIndex };
  }
  for (let index = 0; index < samples.length; index++) {
    target[firstIndex + index] = Number.isFinite(samples[index]) ? samples[index] : 0;
  }
  slot.endIndex = Math.max(slot.endIndex, firstIndex + samples.length);
}
