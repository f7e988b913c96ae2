import { hasClippedSample } from '../dsp/inputLevel';
import { SpectrumAnalyzer } from '../dsp/SpectrumAnalyzer';
import type { CallsignHashTable } from '../message';
import type { Mode } from '../mode';
import { StreamingReceiver } from '../receiver';
import {
  type ModemEvent,
  SPECTRUM_BIN_COUNT,
  SPECTRUM_MAX_FREQ_HZ,
  SPECTRUM_ROW_INTERVAL_MS,
} from './protocol';
import { type TimedAudio, TimedResampler } from './TimedResampler';

export interface ReceiveStreamOptions {
  readonly streamId: number;
  readonly mode: Mode;
  readonly hashTable: CallsignHashTable;
  readonly getTimeMs: (() => number) | undefined;
  readonly emitEvent: (event: ModemEvent) => void;
}

/** The receive path of one `startStream` request: resampler, then waterfall and receiver. */
export class ReceiveStream {
  readonly receiver: StreamingReceiver;
  private readonly resampler = new TimedResampler();
  private readonly analyzer = new SpectrumAnalyzer({
    maxFreqHz: SPECTRUM_MAX_FREQ_HZ,
    binCount: SPECTRUM_BIN_COUNT,
    rowIntervalMs: SPECTRUM_ROW_INTERVAL_MS,
  });
  private isClipping = false;

  constructor(private readonly options: ReceiveStreamOptions) {
    const { streamId, mode, hashTable, getTimeMs, emitEvent } = options;
    this.receiver = new StreamingReceiver({
      mode,
      hashTable,
      getTimeMs,
      onDecode: decode => emitEvent({ type: 'decode', streamId, decode }),
      onStageEnd: ({ slotStartMs, stage }) =>
        emitEvent({ type: 'slotDecoded', streamId, slotStartMs, stage }),
    });
  }

  pushAudio(audio: TimedAudio, sampleRateHz: number): void {
    const { streamId, emitEvent } = this.options;
    // Clipping is detected before the filter, which rounds off the clipped peaks.
    this.isClipping ||= hasClippedSample(audio.samples);
    const { samples, startMs } = this.resampler.process(audio, sampleRateHz);
    if (samples.length === 0) {
      return;
    }
    this.receiver.pushAudio(samples, startMs);
    const rows = this.analyzer.process(samples, startMs);
    for (const row of rows) {
      emitEvent({ type: 'spectrum', streamId, ...row, isClipping: this.isClipping });
    }
    if (rows.length > 0) {
      this.isClipping = false;
    }
  }
}
