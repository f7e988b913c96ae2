export interface WakeLock {
  /** Keeps the screen on while `isActive` is true. */
  setActive(isActive: boolean): void;
}
