import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseDriver } from '@platform/DatabaseDriver';

/** Android's backup rules in res/xml name this file. Renaming it loses every user's log. */
const DATABASE_NAME = 'faintwave';

export const sqliteDriver: DatabaseDriver = {
  // Without JSI, queries run on a native thread and cannot delay Halt.
  createAdapter: ({ nameSuffix, ...options }) =>
    new SQLiteAdapter({ ...options, dbName: DATABASE_NAME + nameSuffix, jsi: false }),
  // SQLite has committed a write by the time that it resolves.
  flush: () => Promise.resolve(),
};
