import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface AdapterOptions {
  readonly schema: AppSchema;
  readonly migrations: SchemaMigrations;
  onSetUpError(error: Error): void;
}

export interface DatabaseDriver {
  createAdapter(options: AdapterOptions): DatabaseAdapter;
  /** Resolves once every completed write is durable. */
  flush(): Promise<void>;
}
