import type { SafeStorage } from 'electron';

import type { KeyValueStore } from '@platform/KeyValueStore';

type Cipher = Pick<SafeStorage, 'decryptStringAsync' | 'encryptStringAsync'>;

/** Encrypts values with a key that the operating system's keychain holds. */
export class EncryptedStore implements KeyValueStore {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly cipher: Cipher,
    private readonly hasKeychain: () => boolean,
  ) {}

  async getItem(key: string): Promise<string | null> {
    const base64 = await this.storage.getItem(key);
    if (base64 === null) {
      return null;
    }
    const { result, shouldReEncrypt } = await this.cipher.decryptStringAsync(
      Buffer.from(base64, 'base64'),
    );
    if (shouldReEncrypt) {
      await this.setItem(key, result);
    }
    return result;
  }

  async setItem(key: string, value: string): Promise<void> {
    // Without a keychain, Chromium encrypts with a publicly known password.
    if (!this.hasKeychain()) {
      throw new Error(`${key} cannot be stored: the system has no keychain`);
    }
    const encrypted = await this.cipher.encryptStringAsync(value);
    await this.storage.setItem(key, encrypted.toString('base64'));
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }
}
