import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const INITIAL_WINDOW = Dimensions.get('window');

/** Sets the window's `width`, `height` or `fontScale`. The others return to their initial values. */
export function setWindow(overrides) {
  return act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...overrides } }));
}

export function resetWindow() {
  return setWindow({});
}
