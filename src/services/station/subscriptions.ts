import type { Emitter, EventType } from 'mitt';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { CancelTimer, Clock } from '@platform/Clock';

export function subscribeToEvent<
  Events extends Record<EventType, unknown>,
  Name extends keyof Events,
>(emitter: Emitter<Events>, name: Name, handler: (event: Events[Name]) => void): Unsubscribe {
  emitter.on(name, handler);
  return () => emitter.off(name, handler);
}

/** Empties `subscriptions` and ends each of them. */
export function unsubscribeAll(subscriptions: Unsubscribe[]): void {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
}

/** A one-shot timer. Starting it replaces the pending callback. */
export class Timer {
  private cancelPending: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  isPending(): boolean {
    return this.cancelPending !== null;
  }

  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelPending = this.clock.startTimer(() => {
      this.cancelPending = null;
      callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelPending?.();
    this.cancelPending = null;
  }
}
