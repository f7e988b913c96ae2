import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { NetworkMonitor } from '@platform/NetworkMonitor';

export class NativeNetworkMonitor implements NetworkMonitor {
  /** Online until the system says otherwise, so that no offline notice flashes at launch. */
  private readonly store = createStore<boolean>(() => true);

  constructor() {
    // By default the library polls a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => this.store.setState(isConnected !== false));
  }

  isOnline(): boolean {
    return this.store.getState();
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.store.subscribe(isOnline => listener(isOnline));
  }
}
