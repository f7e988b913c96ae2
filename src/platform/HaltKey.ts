import type { Unsubscribe } from '@appTypes/Unsubscribe';

/** The keyboard shortcut for Halt TX. */
export interface HaltKey {
  subscribe(listener: () => void): Unsubscribe;
}
