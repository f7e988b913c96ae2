import { type CancelTimer, type Clock, systemClock } from '@platform/Clock';

/** The system clock, running `speed` times as fast from the moment of its creation. */
export class ScaledClock implements Clock {
  private readonly wallOriginMs = systemClock.getWallTimeMs();
  private readonly monotonicOriginMs = systemClock.getMonotonicTimeMs();

  constructor(private readonly speed: number) {}

  getWallTimeMs(): number {
    return Math.floor(this.wallOriginMs + this.getMonotonicTimeMs());
  }

  getMonotonicTimeMs(): number {
    return (systemClock.getMonotonicTimeMs() - this.monotonicOriginMs) * this.speed;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    return systemClock.startTimer(callback, delayMs / this.speed);
  }
}
