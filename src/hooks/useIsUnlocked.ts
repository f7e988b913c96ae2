import { useStore } from 'zustand';

import type { ProFeature } from '@core/pro/features';

import { useServices } from './useServices';

/** Whether the user has Pro and this device has `feature`. */
export function useIsUnlocked(feature: ProFeature): boolean {
  const { entitlement } = useServices();
  return useStore(entitlement.store, () => entitlement.isUnlocked(feature));
}
