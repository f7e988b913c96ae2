/** Replaces every library that needs native code. Import it before the entry point. */
import './udpModuleMock';

jest.mock('@nozbe/watermelondb/adapters/sqlite', () => {
  const { FakeDatabaseDriver } = require('../../../../dev/fakes/FakeDatabaseDriver');
  return jest.fn(options => new FakeDatabaseDriver().createAdapter(options));
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-audio-api', () => require('./audioApiMock'));
jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: jest.fn(),
}));
jest.mock('react-native-fs', () => require('./fileSystemMock'));
jest.mock('react-native-keychain', () => require('./keychainMock'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
