import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from '@hooks/usePlatform';

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(
    useCallback(onChange => network.subscribe(onChange), [network]),
    () => network.isOnline(),
  );
}
