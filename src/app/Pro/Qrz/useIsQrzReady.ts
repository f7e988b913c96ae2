import { useStore } from 'zustand';

import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

/** Whether a key is stored and uploading is switched on. */
export function useIsQrzReady(): boolean {
  const hasKey = useStore(useServices().qrzKey.store, state => state.hasKey);
  return useSetting('qrzEnabled') && hasKey;
}
