import { z } from 'zod';

import type { KeyValueStore } from '@platform/KeyValueStore';

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export interface StoredValueOptions<Value> {
  readonly key: string;
  readonly version: number;
  readonly schema: z.ZodType<Value>;
}

/** One JSON value in a KeyValueStore, stored as `{ version, value }`. Writes keep their order. */
export class StoredValue<Value> {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly options: StoredValueOptions<Value>,
  ) {}

  /** Resolves with null if nothing is stored. Rejects if the stored value is unreadable. */
  async read(): Promise<Value | null> {
    const { key, version, schema } = this.options;
    const text = await this.storage.getItem(key);
    if (text === null) {
      return null;
    }
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version !== version) {
      throw new Error(`${key} has version ${envelope.version}, expected ${version}`);
    }
    return schema.parse(envelope.value);
  }

  write(value: Value): Promise<void> {
    const text = JSON.stringify({ version: this.options.version, value });
    return this.enqueue(() => this.storage.setItem(this.options.key, text));
  }

  remove(): Promise<void> {
    return this.enqueue(() => this.storage.removeItem(this.options.key));
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(operation, operation);
    this.lastWrite = result;
    return result;
  }
}
