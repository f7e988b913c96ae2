import type { CancelTimer, Clock } from '@platform/Clock';

interface Timer {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** Upper bound on the length of a promise chain that one timer callback starts. */
const MICROTASK_DEPTH = 50;

async function flushMicrotasks(): Promise<void> {
  for (let depth = 0; depth < MICROTASK_DEPTH; depth++) {
    await Promise.resolve();
  }
}

/** A clock that moves only in `advance`. */
export class FakeClock implements Clock {
  private monotonicMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private wallOffsetMs: number) {}

  getWallTimeMs(): number {
    return this.wallOffsetMs + this.monotonicMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicMs;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.monotonicMs + Math.max(delayMs, 0), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Changes the system time without affecting timers. */
  stepWallTime(deltaMs: number): void {
    this.wallOffsetMs += deltaMs;
  }

  /** Runs the timers that fall due, in order, and lets promises settle after each. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.timers.delete(timer);
      this.monotonicMs = timer.dueMs;
      timer.callback();
      await flushMicrotasks();
    }
    this.monotonicMs = endMs;
  }

  advanceTo(wallTimeMs: number): Promise<void> {
    return this.advance(Math.max(wallTimeMs - this.getWallTimeMs(), 0));
  }

  private findNextTimer(endMs: number): Timer | null {
    let next: Timer | null = null;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && (!next || timer.dueMs < next.dueMs)) {
        next = timer;
      }
    }
    return next;
  }
}
