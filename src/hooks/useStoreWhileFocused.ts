import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

function skipSubscription(): () => void {
  return () => {};
}

/** `useStore` for state that changes often: a screen behind another one does not render for it. */
export function useStoreWhileFocused<State, Value>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
