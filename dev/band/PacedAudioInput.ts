import type { AudioInput, CaptureOptions } from '@platform/Audio';
import type { CancelTimer, Clock } from '@platform/Clock';

/** Returns `sampleCount` samples, the first of which has the wall time `startMs`. */
export type RenderChunk = (startMs: number, sampleCount: number) => Float32Array;

const CHUNK_MS = 100;
/** Chunks rendered in one task while catching up, before yielding to the event loop. */
const MAX_CHUNKS_PER_TASK = 5;
/** Audio older than this, as after a suspended tab, is dropped like an overrun driver buffer. */
const MAX_BACKLOG_MS = 10_000;

/** Delivers rendered audio as a sound card would: each chunk when its last sample is due. */
export class PacedAudioInput implements AudioInput {
  private capture: { cancelTimer: CancelTimer } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly sampleRateHz: number,
    private readonly renderChunk: RenderChunk,
  ) {}

  async start({ onChunk }: CaptureOptions): Promise<void> {
    this.stop();
    const { clock, sampleRateHz } = this;
    const sampleCount = Math.round((sampleRateHz * CHUNK_MS) / 1000);
    const chunkMs = (1000 * sampleCount) / sampleRateHz;
    const wallOffsetMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
    let dueMs = clock.getMonotonicTimeMs() + chunkMs;

    const deliverChunks = (): void => {
      const nowMs = clock.getMonotonicTimeMs();
      if (nowMs - dueMs > MAX_BACKLOG_MS) {
        dueMs += Math.floor((nowMs - dueMs) / chunkMs) * chunkMs;
      }
      for (let chunkCount = 0; chunkCount < MAX_CHUNKS_PER_TASK && dueMs <= nowMs; chunkCount++) {
        onChunk({
          samples: this.renderChunk(wallOffsetMs + dueMs - chunkMs, sampleCount),
          sampleRateHz,
        });
        if (this.capture !== capture) {
          return;
        }
        dueMs += chunkMs;
      }
      capture.cancelTimer = clock.startTimer(
        deliverChunks,
        Math.max(0, Math.ceil(dueMs - clock.getMonotonicTimeMs())),
      );
    };
    const capture = { cancelTimer: clock.startTimer(deliverChunks, Math.ceil(chunkMs)) };
    this.capture = capture;
  }

  stop(): void {
    this.capture?.cancelTimer();
    this.capture = null;
  }
}
