import type { Unsubscribe } from '@appTypes/Unsubscribe';

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
