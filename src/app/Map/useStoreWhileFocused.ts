import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Returns the store's state, but keeps the last one while another screen has the focus. */
export function useStoreWhileFocused<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(next => setState(next));
    }, [store]),
  );
  return state;
}
