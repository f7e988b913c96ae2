const { configure } = require('@testing-library/react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An upper bound for `findBy` and `waitFor` on a slow machine; passing tests never wait for it.
configure({ asyncUtilTimeout: 20_000 });
