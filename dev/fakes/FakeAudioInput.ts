import type { AudioInput, CaptureOptions } from '@platform/Audio';
import type { CancelTimer, Clock } from '@platform/Clock';

const CHUNK_DURATION_MS = 100;

/** Delivers a chunk every 100 ms of `clock`: silence, unless `renderChunk` is set. */
export class FakeAudioInput implements AudioInput {
  isCapturing = false;
  deviceId: string | null = null;
  startCount = 0;
  sampleRateHz = 48_000;
  /** While true, capture runs but delivers nothing. */
  isStalled = false;
  /** While set, `start` rejects with it. */
  startError: Error | null = null;
  /** Returns the `sampleCount` samples that begin at the monotonic time `startMs`. */
  renderChunk: ((startMs: number, sampleCount: number) => Float32Array) | null = null;

  private options: CaptureOptions | null = null;
  private cancelTimer: CancelTimer | null = null;
  private silence = new Float32Array(0);

  constructor(private readonly clock: Clock) {}

  async start(options: CaptureOptions): Promise<void> {
    this.stop();
    this.startCount++;
    if (this.startError) {
      throw this.startError;
    }
    this.options = options;
    this.deviceId = options.deviceId;
    this.isCapturing = true;
    this.scheduleChunk(options, this.clock.getMonotonicTimeMs());
  }

  stop(): void {
    this.cancelTimer?.();
    this.options = null;
    this.isCapturing = false;
  }

  emitError(error: Error): void {
    this.options?.onError(error);
  }

  private scheduleChunk(options: CaptureOptions, startMs: number): void {
    const endMs = startMs + CHUNK_DURATION_MS;
    this.cancelTimer = this.clock.startTimer(() => {
      this.scheduleChunk(options, endMs);
      if (!this.isStalled) {
        options.onChunk({ samples: this.getSamples(startMs), sampleRateHz: this.sampleRateHz });
      }
    }, endMs - this.clock.getMonotonicTimeMs());
  }

  private getSamples(startMs: number): Float32Array {
    const sampleCount = (this.sampleRateHz * CHUNK_DURATION_MS) / 1000;
    if (this.renderChunk) {
      return this.renderChunk(startMs, sampleCount);
    }
    // A host that transfers the buffer leaves it with length 0.
    if (this.silence.length !== sampleCount) {
      this.silence = new Float32Array(sampleCount);
    }
    return this.silence;
  }
}
