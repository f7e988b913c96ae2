import { MODEM_SAMPLE_RATE_HZ } from '../mode';
import { createComplexArray } from './complex';
import { Fft } from './fft';
import { convertPowerToDbfs, measureRmsDbfs, MIN_LEVEL_DBFS } from './inputLevel';

export interface SpectrumLayout {
  readonly maxFreqHz: number;
  readonly binCount: number;
  readonly rowIntervalMs: number;
}

export interface SpectrumRow {
  /** Time at which the row's interval ends. */
  readonly timeMs: number;
  /** A value v means (v / 2 - 127.5) dBFS, where a full-scale sine has 0 dBFS. */
  readonly bins: Uint8Array;
  /** Level of the row's interval. */
  readonly rmsDbfs: number;
}

/** 341 ms: with a Hann window, this resolves FT8's tone spacing. */
const FFT_LENGTH = 4096;
const STEPS_PER_DB = 2;
const MAX_BIN_VALUE = 255;

/** Turns 12 kHz audio into waterfall rows. */
export class SpectrumAnalyzer {
  private readonly fft = new Fft(FFT_LENGTH);
  private readonly spectrum = createComplexArray(FFT_LENGTH);
  /** Hann window, scaled so that a full-scale sine has a magnitude of 1. */
  private readonly window = Float64Array.from(
    { length: FFT_LENGTH },
    (_, index) => (2 * (1 - Math.cos((2 * Math.PI * index) / FFT_LENGTH))) / FFT_LENGTH,
  );
  private readonly frame = new Float32Array(FFT_LENGTH);
  /** Index in `frame` at which the current row's new samples start. */
  private readonly rowOffset: number;
  private filledLength: number;

  constructor(private readonly layout: SpectrumLayout) {
    this.rowOffset = FFT_LENGTH - (layout.rowIntervalMs * MODEM_SAMPLE_RATE_HZ) / 1000;
    this.filledLength = this.rowOffset;
  }

  /** Returns the rows that `samples`, whose first has the time `startMs`, completes. */
  process(samples: Float32Array, startMs: number): SpectrumRow[] {
    const rows: SpectrumRow[] = [];
    for (let offset = 0; offset < samples.length;) {
      const part = samples.subarray(offset, offset + FFT_LENGTH - this.filledLength);
      this.frame.set(part, this.filledLength);
      this.filledLength += part.length;
      offset += part.length;
      if (this.filledLength < FFT_LENGTH) {
        break;
      }
      rows.push({
        timeMs: startMs + (1000 * offset) / MODEM_SAMPLE_RATE_HZ,
        bins: this.computeBins(),
        rmsDbfs: measureRmsDbfs(this.frame.subarray(this.rowOffset)),
      });
      this.frame.copyWithin(0, FFT_LENGTH - this.rowOffset);
      this.filledLength = this.rowOffset;
    }
    return rows;
  }

  /** Each bin takes the strongest FFT bin in its range, so that a narrow signal keeps its level. */
  private computeBins(): Uint8Array {
    const { re, im } = this.spectrum;
    for (let index = 0; index < FFT_LENGTH; index++) {
      re[index] = this.frame[index] * this.window[index];
    }
    im.fill(0);
    this.fft.transformForward(this.spectrum);

    const { maxFreqHz, binCount } = this.layout;
    const fftBinsPerBin = (maxFreqHz * FFT_LENGTH) / (MODEM_SAMPLE_RATE_HZ * binCount);
    return new Uint8Array(binCount).map((_, bin) => {
      let power = 0;
      for (let index = Math.ceil(bin * fftBinsPerBin); index < (bin + 1) * fftBinsPerBin; index++) {
        power = Math.max(power, re[index] * re[index] + im[index] * im[index]);
      }
      return Math.min(
        MAX_BIN_VALUE,
        Math.round((convertPowerToDbfs(power) - MIN_LEVEL_DBFS) * STEPS_PER_DB),
      );
    });
  }
}
