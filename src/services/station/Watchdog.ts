import type { Clock } from '@platform/Clock';

import { Timer } from './subscriptions';

export interface WatchdogDependencies {
  readonly clock: Clock;
  getTimeoutMs(): number;
  /** The timeout may have been reached. */
  onDeadline(): void;
}

/** Measures the time since the operator's last interaction. */
export class Watchdog {
  private readonly timer: Timer;
  private resetAtMonotonicMs = 0;
  private resetAtWallMs = 0;

  constructor(private readonly dependencies: WatchdogDependencies) {
    this.timer = new Timer(dependencies.clock);
  }

  reset(): void {
    const { clock } = this.dependencies;
    this.resetAtMonotonicMs = clock.getMonotonicTimeMs();
    this.resetAtWallMs = clock.getWallTimeMs();
    this.scheduleDeadline();
  }

  /** Returns 0 once the timeout has been reached. */
  getRemainingMs(): number {
    const { clock, getTimeoutMs } = this.dependencies;
    // The monotonic clock pauses while a phone sleeps, and the wall clock can be set back.
    const elapsedMs = Math.max(
      clock.getMonotonicTimeMs() - this.resetAtMonotonicMs,
      clock.getWallTimeMs() - this.resetAtWallMs,
    );
    return Math.max(getTimeoutMs() - elapsedMs, 0);
  }

  /** Call after a change of the timeout or of the wall clock. */
  scheduleDeadline(): void {
    const remainingMs = this.getRemainingMs();
    if (remainingMs > 0) {
      this.timer.start(() => {
        // A timer can fire a fraction of a millisecond early.
        this.scheduleDeadline();
        this.dependencies.onDeadline();
      }, Math.ceil(remainingMs));
    }
  }

  stop(): void {
    this.timer.cancel();
  }
}
