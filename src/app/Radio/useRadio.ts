import { useStore } from 'zustand';

import type { RadioSettings } from '@core/radio/settings';
import { useServices } from '@hooks/useServices';
import type { RadioLink } from '@services/radio/RadioService';

export function useRadioSettings(): RadioSettings {
  return useStore(useServices().radioSettings.store, state => state.settings);
}

export function useRadioLink(): RadioLink {
  return useStore(useServices().radio.store, state => state.link);
}
