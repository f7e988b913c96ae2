import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface AdapterOptions {
  /** Appended to the database's name. Empty until a restore replaces an unreadable database. */
  readonly nameSuffix: string;
  readonly schema: AppSchema;
  readonly migrations: SchemaMigrations;
  onSetUpError(error: Error): void;
}

export interface DatabaseDriver {
  createAdapter(options: AdapterOptions): DatabaseAdapter;
  /** Resolves once every completed write through the latest adapter is durable. */
  flush(): Promise<void>;
}
