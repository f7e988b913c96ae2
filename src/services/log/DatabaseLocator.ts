import { z } from 'zod';

import { schema } from '@database/schema';
import type { KeyValueStore } from '@platform/KeyValueStore';

import { StoredValue } from '../StoredValue';

const recordSchema = z.object({
  /** The highest schema version that the database has been opened with. */
  schemaVersion: z.int(),
  /** How often a restore has replaced an unreadable database with a new one. */
  replacementCount: z.int().min(0),
});

type DatabaseRecord = z.infer<typeof recordSchema>;

const INITIAL_RECORD: DatabaseRecord = { schemaVersion: 1, replacementCount: 0 };

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

function getNameSuffix(replacementCount: number): string {
  return replacementCount === 0 ? '' : `-${replacementCount}`;
}

/**
 * Names the database that holds the log. WatermelonDB erases a database with a newer schema as it
 * opens it, so the version is stored outside, and every method rejects with a NewerDatabaseError.
 */
export class DatabaseLocator {
  private readonly storedRecord: StoredValue<DatabaseRecord>;

  constructor(keyValueStore: KeyValueStore) {
    this.storedRecord = new StoredValue(keyValueStore, {
      key: 'logDatabase',
      // Older releases read this value, so its version must stay 1.
      version: 1,
      schema: recordSchema,
    });
  }

  async getActiveSuffix(): Promise<string> {
    return getNameSuffix((await this.synchronizeRecord()).replacementCount);
  }

  async getReplacementSuffix(): Promise<string> {
    return getNameSuffix((await this.synchronizeRecord()).replacementCount + 1);
  }

  async activateReplacement(): Promise<void> {
    const record = await this.synchronizeRecord();
    await this.storedRecord.write({ ...record, replacementCount: record.replacementCount + 1 });
  }

  /** Stores a raised schema version before the caller can start the migration to it. */
  private async synchronizeRecord(): Promise<DatabaseRecord> {
    const stored = (await this.storedRecord.read()) ?? INITIAL_RECORD;
    if (stored.schemaVersion > schema.version) {
      throw new NewerDatabaseError(
        `The log has schema version ${stored.schemaVersion}, expected at most ${schema.version}`,
      );
    }
    const record = { ...stored, schemaVersion: schema.version };
    if (stored.schemaVersion < schema.version) {
      await this.storedRecord.write(record);
    }
    return record;
  }
}
