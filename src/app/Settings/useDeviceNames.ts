import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';

export const DEFAULT_DEVICE_NAME = 'System default';

/** Returns the names of the audio devices in use. */
export function useDeviceNames(): { inputName: string; outputName: string } {
  const { activeInput, activeOutput, missingOutputName } = useStore(
    useServices().audioRoutes.store,
  );
  const outputName = activeOutput?.name ?? DEFAULT_DEVICE_NAME;
  return {
    inputName: activeInput?.name ?? DEFAULT_DEVICE_NAME,
    outputName: missingOutputName === null ? outputName : 'Not connected',
  };
}
