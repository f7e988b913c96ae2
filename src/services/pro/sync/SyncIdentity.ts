import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { formatSyncFileName } from '@core/sync/syncFile';
import type { Platform } from '@platform/Platform';

import { StoredValue } from '../../StoredValue';

const FILE_NAME_OPTIONS = { key: 'syncFileName', version: 1, schema: z.string() };

/**
 * The name of the one file that this installation writes. The keychain outlives a reinstallation,
 * and the settings are copied to a new phone, so the name counts only while both hold it.
 */
export class SyncIdentity {
  private readonly copies: StoredValue<string>[];

  constructor({ keyValueStore, secureStore }: Pick<Platform, 'keyValueStore' | 'secureStore'>) {
    this.copies = [keyValueStore, secureStore].map(
      store => new StoredValue(store, FILE_NAME_OPTIONS),
    );
  }

  async readFileName(): Promise<string | null> {
    const [first, second] = await Promise.all(this.copies.map(copy => copy.read()));
    return first === second ? first : null;
  }

  async createFileName(): Promise<string> {
    const name = formatSyncFileName(createUuid());
    await Promise.all(this.copies.map(copy => copy.write(name)));
    return name;
  }
}
