import { CAPTURE_WINDOW_MS } from '@modem/captureWindow';

interface Observation {
  /** Time of sample 0 of the capture, if this chunk had arrived without delay. */
  readonly originMs: number;
  readonly windowTimeMs: number;
}

/**
 * Assigns times to captured samples, which carry none. A chunk can arrive late but never early, so
 * the chunk with the least delay in a sliding window gives the origin of the sample count.
 */
export class CaptureTimeline {
  private observations: Observation[] = [];
  private capturedMs = 0;
  private windowTimeMs = 0;
  private lastArrivalMs: number | null = null;

  /** Returns the time of the chunk's first sample, on the clock of `arrivalMs`. */
  addChunk(durationMs: number, arrivalMs: number): number {
    // A blocked thread delivers a burst of late chunks. That must not age the window.
    this.windowTimeMs += Math.min(arrivalMs - (this.lastArrivalMs ?? arrivalMs), 2 * durationMs);
    this.lastArrivalMs = arrivalMs;
    const chunkOffsetMs = this.capturedMs;
    this.capturedMs += durationMs;

    const { windowTimeMs } = this;
    this.observations = this.observations.filter(
      observation => windowTimeMs - observation.windowTimeMs < CAPTURE_WINDOW_MS,
    );
    this.observations.push({ originMs: arrivalMs - this.capturedMs, windowTimeMs });
    return Math.min(...this.observations.map(({ originMs }) => originMs)) + chunkOffsetMs;
  }
}
