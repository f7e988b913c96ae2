import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { KeyValueStore } from '@platform/KeyValueStore';

const OWNER_ONLY_MODE = 0o600;

/** One file per key, synced to disk on each write. localStorage would lose its last seconds. */
export class FileKeyValueStore implements KeyValueStore {
  constructor(private readonly directory: string) {}

  async getItem(key: string): Promise<string | null> {
    try {
      return await readFile(this.getPath(key), 'utf8');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await writeFileAtomic(this.getPath(key), value, { mode: OWNER_ONLY_MODE });
  }

  removeItem(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  private getPath(key: string): string {
    return path.join(this.directory, `${encodeURIComponent(key)}.value`);
  }
}
