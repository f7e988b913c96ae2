import { keychainStore } from '@platform/native/keychainStore';

import { keychainItems } from './support/keychainMock';

jest.mock('react-native-keychain', () => require('./support/keychainMock'));

afterEach(() => keychainItems.clear());

test('keeps each key separate', async () => {
  await keychainStore.setItem('qrzApiKey', 'ABCD-1234');
  await keychainStore.setItem('session', 'token');

  await keychainStore.removeItem('session');

  expect(await keychainStore.getItem('qrzApiKey')).toBe('ABCD-1234');
  expect(await keychainStore.getItem('session')).toBeNull();
});

test('stores a secret on this device only, without a biometric prompt', async () => {
  await keychainStore.setItem('qrzApiKey', 'ABCD-1234');

  expect([...keychainItems.values()]).toMatchObject([
    { accessible: 'AccessibleWhenUnlockedThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});
