import type { AudioOutput, Playback } from '@platform/Audio';
import type { Clock } from '@platform/Clock';

export interface PlaybackRecord extends Playback {
  readonly deviceId: string | null;
  /** The monotonic times between which the buffer is audible. Stopping it lowers `endMs`. */
  readonly audibleStartMs: number;
  endMs: number;
  /** Device wall time of `audibleStartMs`. */
  readonly wallStartMs: number;
}

/** Records what is played, and when it is audible. */
export class FakeAudioOutput implements AudioOutput {
  /** A buffer that was cancelled before it became audible is not listed. */
  readonly playbacks: PlaybackRecord[] = [];
  isOpen = false;
  /** While set, `open` rejects with it. */
  openError: Error | null = null;

  private deviceId: string | null = null;

  constructor(private readonly clock: Clock) {}

  async open(deviceId: string | null): Promise<void> {
    if (this.openError) {
      throw this.openError;
    }
    this.deviceId = deviceId;
    this.isOpen = true;
  }

  play(playback: Playback): void {
    if (!this.isOpen) {
      throw new Error('play requires an open output');
    }
    this.stop();
    const nowMs = this.clock.getMonotonicTimeMs();
    const audibleStartMs = Math.max(nowMs, playback.startMonotonicMs);
    this.playbacks.push({
      ...playback,
      deviceId: this.deviceId,
      audibleStartMs,
      endMs: playback.startMonotonicMs + (playback.samples.length * 1000) / playback.sampleRateHz,
      wallStartMs: this.clock.getWallTimeMs() + audibleStartMs - nowMs,
    });
  }

  stop(): void {
    const record = this.playbacks[this.playbacks.length - 1];
    if (!record) {
      return;
    }
    record.endMs = Math.min(record.endMs, this.clock.getMonotonicTimeMs());
    if (record.endMs <= record.audibleStartMs) {
      this.playbacks.pop();
    }
  }

  close(): void {
    this.stop();
    this.isOpen = false;
  }

  /** Returns the buffer that is audible now, if any. */
  getCurrentPlayback(): PlaybackRecord | null {
    const nowMs = this.clock.getMonotonicTimeMs();
    const record = this.playbacks[this.playbacks.length - 1];
    return record && record.audibleStartMs <= nowMs && nowMs < record.endMs ? record : null;
  }

  isPlaying(): boolean {
    return this.getCurrentPlayback() !== null;
  }
}
