import type { Clock } from '@platform/Clock';
import { type PttFault, RadioError } from '@platform/RadioControl';
import { Timer } from '@services/station/subscriptions';

import type { IcomRadio } from './IcomRadio';

/** The longest transmission, FT8 with every lead and tail at its maximum, lasts 14 s. */
export const PTT_TIME_LIMIT_MS = 18_000;
export const PTT_STALL_TIMEOUT_MS = 3000;
const RELEASE_RETRY_DELAY_MS = 100;
/** A radio may need a moment to return to receive, so earlier failures are not reported. */
const UNREPORTED_ATTEMPT_COUNT = 3;

/** Owns PTT. CI-V PTT stays on until it is cleared, so every keying ends in a confirmed release. */
export class PttGuard {
  private readonly limitTimer: Timer;
  private readonly stallTimer: Timer;
  private keying: AbortController | null = null;
  private release: Promise<void> | null = null;

  constructor(
    private readonly radio: IcomRadio,
    private readonly clock: Clock,
    private readonly onFault: (fault: PttFault) => void,
  ) {
    this.limitTimer = new Timer(clock);
    this.stallTimer = new Timer(clock);
  }

  isReleasing(): boolean {
    return this.release !== null;
  }

  async key(): Promise<void> {
    if (this.keying) {
      throw new RadioError('transmitting', 'key was called again before unkey');
    }
    const keying = new AbortController();
    this.keying = keying;
    this.limitTimer.start(() => this.forceRelease('timeLimit'), PTT_TIME_LIMIT_MS);
    this.renew();
    try {
      await this.release;
      await this.radio.key(keying.signal);
    } catch (error) {
      // The radio may have keyed although its reply was lost.
      if (this.keying === keying) {
        void this.unkey();
      }
      throw error;
    }
  }

  renew(): void {
    if (this.keying) {
      this.stallTimer.start(() => this.forceRelease('stalled'), PTT_STALL_TIMEOUT_MS);
    }
  }

  /** Resolves once the radio has confirmed that PTT is off, or the port has closed. */
  async unkey(): Promise<void> {
    if (this.keying) {
      this.keying.abort();
      this.keying = null;
      this.limitTimer.cancel();
      this.stallTimer.cancel();
      this.release ??= this.repeatPttOff().finally(() => (this.release = null));
    }
    await this.release;
  }

  forceRelease(fault: PttFault): void {
    if (this.keying) {
      void this.unkey();
      this.onFault(fault);
    }
  }

  private async repeatPttOff(): Promise<void> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await this.radio.unkey();
      } catch (error) {
        if (error instanceof RadioError && error.code === 'portClosed') {
          return this.onFault('unconfirmed');
        }
      }
      if (attemptCount === UNREPORTED_ATTEMPT_COUNT) {
        this.onFault('unconfirmed');
      }
      await new Promise<void>(resolve => this.clock.startTimer(resolve, RELEASE_RETRY_DELAY_MS));
    }
  }
}
