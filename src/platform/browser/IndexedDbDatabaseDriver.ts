import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { Loki } from '@nozbe/watermelondb/adapters/lokijs/type';

import type { AdapterOptions, DatabaseDriver } from '../DatabaseDriver';

/** The incremental adapter reports a failed transaction with its DOM event. */
function convertToError(failure: Error | Event): Error {
  if (failure instanceof Error) {
    return failure;
  }
  return (failure.target as IDBTransaction | null)?.error ?? new Error('IndexedDB write failed');
}

function saveDatabase(loki: Loki): Promise<void> {
  return new Promise((resolve, reject) => {
    // Without IndexedDB, WatermelonDB silently substitutes an adapter that only keeps memory.
    if (loki.persistenceAdapter.mode !== 'incremental') {
      reject(new Error('IndexedDB is unavailable'));
      return;
    }
    loki.saveDatabase((failure?: Error | Event) =>
      failure ? reject(convertToError(failure)) : resolve(),
    );
  });
}

/** LokiJS in memory, written to IndexedDB in one transaction by each `flush`. */
export class IndexedDbDatabaseDriver implements DatabaseDriver {
  private adapter: LokiJSAdapter | null = null;

  createAdapter({ nameSuffix, ...options }: AdapterOptions): DatabaseAdapter {
    this.adapter = new LokiJSAdapter({
      ...options,
      dbName: `faintwave${nameSuffix}`,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    });
    return this.adapter;
  }

  flush(): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.adapter) {
        resolve();
        return;
      }
      this.adapter.unsafeExecute({ loki: loki => resolve(saveDatabase(loki)) }, result => {
        if ('error' in result) {
          reject(result.error);
        }
      });
    });
  }
}
