export type CancelTimer = () => void;

/** The device's own time. ClockService adds the correction that slot timing needs. */
export interface Clock {
  /** Unix milliseconds. Steps when the system time is changed. */
  getWallTimeMs(): number;
  /** Milliseconds from an arbitrary origin. Never steps. */
  getMonotonicTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
