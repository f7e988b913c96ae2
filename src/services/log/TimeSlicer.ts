import type { Clock } from '@platform/Clock';

/** The event loop gets a turn after this much continuous work. */
const SLICE_DURATION_MS = 25;

/** Splits a long job into slices, so that touches, Halt and the slot timer are never held up. */
export class TimeSlicer {
  private sliceStartMs: number;

  constructor(private readonly clock: Clock) {
    this.sliceStartMs = clock.getMonotonicTimeMs();
  }

  async yieldIfDue(): Promise<void> {
    if (this.clock.getMonotonicTimeMs() - this.sliceStartMs < SLICE_DURATION_MS) {
      return;
    }
    await new Promise<void>(resolve => this.clock.startTimer(resolve, 0));
    this.sliceStartMs = this.clock.getMonotonicTimeMs();
  }
}
