import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { NetworkMonitor } from '@platform/NetworkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly store = createStore<boolean>(() => true);

  isOnline(): boolean {
    return this.store.getState();
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.store.subscribe(isOnline => listener(isOnline));
  }

  setOnline(isOnline: boolean): void {
    this.store.setState(isOnline);
  }
}
