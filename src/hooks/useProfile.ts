import { useStore } from 'zustand';

import type { StationProfile } from '@core/profile';

import { useServices } from './useServices';

/** Returns one setting, and renders again only when that setting changes. */
export function useSetting<Key extends keyof StationProfile>(key: Key): StationProfile[Key] {
  return useStore(useServices().profile.store, state => state.profile[key]);
}

export function useProfile(): StationProfile {
  return useStore(useServices().profile.store, state => state.profile);
}
