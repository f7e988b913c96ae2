const { act, configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Navigation ends every tab change with a state update on a timer of this length. Any link
// can change the tab, so the timer's callback is wrapped in `act` here rather than in each test.
const TAB_TRANSITION_MS = 32;
const setRealTimeout = global.setTimeout;
global.setTimeout = (callback, delayMs, ...args) =>
  setRealTimeout(delayMs === TAB_TRANSITION_MS ? () => act(callback) : callback, delayMs, ...args);

// FlashList updates its state in the frame after it mounts. Importing Reanimated replaces
// `requestAnimationFrame`, so this runs after the test file's imports.
beforeAll(() => {
  global.requestAnimationFrame = callback =>
    setRealTimeout(() => act(() => void callback(performance.now())), 0);
});

// An upper bound for `findBy` and `waitFor` on a slow machine; passing tests never wait for it.
configure({ asyncUtilTimeout: 20_000 });
