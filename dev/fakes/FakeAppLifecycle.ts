import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { AppLifecycle, LifecycleState } from '@platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly store = createStore<LifecycleState>(() => 'foreground');

  getState(): LifecycleState {
    return this.store.getState();
  }

  subscribe(listener: (state: LifecycleState) => void): Unsubscribe {
    return this.store.subscribe(state => listener(state));
  }

  setState(state: LifecycleState): void {
    this.store.setState(state);
  }
}
