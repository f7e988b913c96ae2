import type { AudioOutput, Playback } from '@platform/Audio';
import type { Clock } from '@platform/Clock';

/** What the simulated radio sends, in wall time. It is on the air from `keyDownMs` to `keyUpMs`. */
export interface UserTransmission {
  readonly samples: Float32Array;
  readonly sampleRateHz: number;
  /** Time of sample 0, which precedes `keyDownMs` after a late start. */
  readonly startMs: number;
  readonly keyDownMs: number;
  keyUpMs: number;
}

/** The simulated radio's transmit input. It makes no sound. */
export class SimulatedAudioOutput implements AudioOutput {
  private isOpen = false;
  private transmission: UserTransmission | null = null;

  constructor(private readonly clock: Clock) {}

  async open(): Promise<void> {
    this.isOpen = true;
  }

  play({ samples, sampleRateHz, startMonotonicMs, gain }: Playback): void {
    if (!this.isOpen) {
      throw new Error('audio output must be open before play');
    }
    const nowMs = this.clock.getWallTimeMs();
    const startMs = nowMs + startMonotonicMs - this.clock.getMonotonicTimeMs();
    const keyUpMs = startMs + (1000 * samples.length) / sampleRateHz;
    this.transmission =
      gain > 0
        ? { samples, sampleRateHz, startMs, keyDownMs: Math.max(startMs, nowMs), keyUpMs }
        : null;
  }

  stop(): void {
    if (this.transmission) {
      this.transmission.keyUpMs = Math.min(this.transmission.keyUpMs, this.clock.getWallTimeMs());
    }
  }

  close(): void {
    this.stop();
    this.isOpen = false;
  }

  /** Returns the transmission that is on the air during any part of `startMs`..`endMs`. */
  findTransmission(startMs: number, endMs: number): UserTransmission | null {
    const { transmission } = this;
    const isOnAir =
      transmission &&
      Math.max(startMs, transmission.keyDownMs) < Math.min(endMs, transmission.keyUpMs);
    return isOnAir ? transmission : null;
  }
}
