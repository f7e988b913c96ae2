import { createContext, useContext } from 'react';

export const InteractionContext = createContext<() => void>(() => {});

/**
 * Returns the function that restarts the watchdog. Controls call it themselves, because screen
 * readers and keyboards operate them without a touch event.
 */
export function useInteractionListener(): () => void {
  return useContext(InteractionContext);
}
