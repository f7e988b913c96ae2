import type { Unsubscribe } from '@appTypes/Unsubscribe';

export type LifecycleState = 'foreground' | 'background';

/** The desktop implementation always reports `foreground`, so its audio stays live. */
export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
