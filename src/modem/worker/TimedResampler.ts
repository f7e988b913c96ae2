import { Resampler } from '../dsp/Resampler';
import { MODEM_SAMPLE_RATE_HZ } from '../mode';
import { SampleClock } from './SampleClock';

export interface TimedAudio {
  readonly samples: Float32Array;
  /** Time of sample 0. */
  readonly startMs: number;
}

/** A run of input without a gap, a clock step or a rate change. */
interface Segment {
  readonly clock: SampleClock;
  readonly resampler: Resampler;
  outputCount: number;
}

/** Converts captured audio of any rate to 12 kHz, stamped by its sample count. */
export class TimedResampler {
  private segment: Segment | null = null;

  process({ samples, startMs }: TimedAudio, sampleRateHz: number): TimedAudio {
    if (!this.segment?.clock.isContinuous(startMs, sampleRateHz)) {
      this.segment = {
        clock: new SampleClock(startMs, sampleRateHz),
        resampler: new Resampler(Math.round(sampleRateHz)),
        outputCount: 0,
      };
    }
    const { clock, resampler, outputCount } = this.segment;
    clock.addChunk(startMs, samples.length);
    const output = resampler.process(samples);
    this.segment.outputCount += output.length;
    return {
      samples: output,
      startMs: clock.getTimeMs((1000 * outputCount) / MODEM_SAMPLE_RATE_HZ),
    };
  }
}
