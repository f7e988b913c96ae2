import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStore } from '@platform/KeyValueStore';

/** The library holds one secret per service. */
function getService(key: string): string {
  return `app.faintwave.${key}`;
}

export const keychainStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Android's other ciphers show a biometric prompt on every read.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
