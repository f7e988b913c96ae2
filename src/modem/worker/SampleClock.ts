/** A larger timestamp error is a gap or a clock step; a smaller one is jitter or clock drift. */
const DISCONTINUITY_THRESHOLD_MS = 50;
/** 0.5% follows any sound card's rate error, and moves a 100 ms chunk by 0.5 ms at most. */
const MAX_SLEW_RATIO = 0.005;

/** Times a contiguous stream by counting its samples, slewing towards its jittery timestamps. */
export class SampleClock {
  private sampleCount = 0;

  /** `originMs` is the time of sample 0. */
  constructor(
    private originMs: number,
    private readonly sampleRateHz: number,
  ) {}

  /** True if a chunk stamped `startMs` continues the stream. */
  isContinuous(startMs: number, sampleRateHz: number): boolean {
    return (
      sampleRateHz === this.sampleRateHz &&
      Math.abs(this.getErrorMs(startMs)) <= DISCONTINUITY_THRESHOLD_MS
    );
  }

  addChunk(startMs: number, sampleCount: number): void {
    const maxSlewMs = (MAX_SLEW_RATIO * 1000 * sampleCount) / this.sampleRateHz;
    this.originMs += Math.max(-maxSlewMs, Math.min(maxSlewMs, this.getErrorMs(startMs)));
    this.sampleCount += sampleCount;
  }

  /** Returns the time of the point `offsetMs` into the stream. */
  getTimeMs(offsetMs: number): number {
    return this.originMs + offsetMs;
  }

  private getErrorMs(startMs: number): number {
    return startMs - this.getTimeMs((1000 * this.sampleCount) / this.sampleRateHz);
  }
}
