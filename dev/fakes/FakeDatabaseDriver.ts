import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { AdapterOptions, DatabaseDriver } from '@platform/DatabaseDriver';

type WriteMethod = 'batch' | 'setLocal' | 'unsafeExecute';
type WriteFunction = (...parameters: unknown[]) => void;

const WRITE_METHODS: readonly WriteMethod[] = ['batch', 'setLocal', 'unsafeExecute'];

/** LokiJS in memory. A second app that starts on the same instance finds the first one's data. */
export class FakeDatabaseDriver implements DatabaseDriver {
  /** While set, opening the database fails with it. */
  openError: Error | null = null;
  /** While set, opening the first database fails, and a replacement can be opened. */
  isCorrupt = false;
  /** While set, writes fail with it, once `allowedWriteCount` more have succeeded. */
  writeError: Error | null = null;
  allowedWriteCount = 0;
  /** While set, writes reach memory and `flush` rejects with it. */
  flushError: Error | null = null;
  private readonly adapters = new Map<string, DatabaseAdapter>();
  /** Opening reads through `unsafeExecute`, which `writeError` must not fail. */
  private isOpening = false;

  createAdapter(options: AdapterOptions): DatabaseAdapter {
    if (this.openError) {
      options.onSetUpError(this.openError);
    }
    if (this.isCorrupt && options.nameSuffix === '') {
      options.onSetUpError(new Error('database disk image is malformed'));
    }
    this.isOpening = true;
    void Promise.resolve().then(() => (this.isOpening = false));
    const adapter = this.adapters.get(options.nameSuffix) ?? this.createMemoryAdapter(options);
    this.adapters.set(options.nameSuffix, adapter);
    return adapter;
  }

  async flush(): Promise<void> {
    if (this.flushError) {
      throw this.flushError;
    }
  }

  private createMemoryAdapter(options: AdapterOptions): DatabaseAdapter {
    logger.silence();
    const adapter = new LokiJSAdapter({
      ...options,
      // In a browser LokiJS loads the IndexedDB database of this name, which is never saved.
      dbName: 'faintwave-memory',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    });
    WRITE_METHODS.forEach(method => this.interceptWrites(adapter, method));
    return adapter;
  }

  private interceptWrites(adapter: DatabaseAdapter, method: WriteMethod): void {
    const write = adapter[method].bind(adapter) as WriteFunction;
    adapter[method] = (...parameters: unknown[]) => {
      if (this.writeError && !this.isOpening && this.allowedWriteCount-- <= 0) {
        const callback = parameters[parameters.length - 1] as (result: { error: Error }) => void;
        callback({ error: this.writeError });
        return;
      }
      write(...parameters);
    };
  }
}
