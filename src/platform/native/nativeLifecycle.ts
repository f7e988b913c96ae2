import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@platform/AppLifecycle';

/** iOS is `inactive` under Control Center or a system prompt, where audio keeps running. */
function convertState(status: string | null | undefined): LifecycleState {
  return status === 'background' ? 'background' : 'foreground';
}

export const nativeLifecycle: AppLifecycle = {
  getState: () => convertState(AppState.currentState),
  subscribe(listener) {
    let previousState = convertState(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const state = convertState(status);
      if (state !== previousState) {
        previousState = state;
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
