import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { qrzApiKeySchema } from '@core/pro/forms';
import { QrzError, type QrzErrorCode, type QrzLogbook } from '@core/qrz/types';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';
import type { EntitlementService } from './EntitlementService';

/** `storage`: the keychain or the log on this device could not be read or written. */
export type QrzFailure = QrzErrorCode | 'storage';

export type QrzKeyCheck =
  | { readonly status: 'idle' | 'checking' }
  | { readonly status: 'valid'; readonly logbook: QrzLogbook }
  | { readonly status: 'failed'; readonly failure: QrzFailure };

export interface QrzKeyState {
  readonly hasKey: boolean;
  readonly check: QrzKeyCheck;
}

export interface QrzKeyDependencies {
  readonly platform: Pick<Platform, 'qrzClient' | 'secureStore'>;
  readonly profile: ProfileService;
  readonly entitlement: EntitlementService;
}

export function classifyQrzFailure(error: unknown): QrzFailure {
  return error instanceof QrzError ? error.code : 'storage';
}

/** Keeps the QRZ API key in the keychain, and never in a store that a screen or backup reads. */
export class QrzKeyService implements Service {
  readonly store = createStore<QrzKeyState>(() => ({ hasKey: false, check: { status: 'idle' } }));
  private readonly storedKey: StoredValue<string>;
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly dependencies: QrzKeyDependencies) {
    this.storedKey = new StoredValue(dependencies.platform.secureStore, {
      key: 'qrzApiKey',
      version: 1,
      schema: z.string(),
    });
  }

  start(): Promise<void> {
    // The keychain outlives a reinstallation, so a restored purchase can find a key in it.
    this.unsubscribe = this.dependencies.entitlement.subscribe(() => void this.detectKey());
    return this.detectKey();
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Resolves with null while the feature is locked or no key is stored. */
  async readKey(): Promise<string | null> {
    return this.dependencies.entitlement.isUnlocked('qrzLogbook') ? this.storedKey.read() : null;
  }

  /** Stores `text` and turns uploading on. Resolves with whether it was stored. */
  async saveKey(text: string): Promise<boolean> {
    const apiKey = qrzApiKeySchema.safeParse(text).data;
    if (!apiKey || !this.dependencies.entitlement.isUnlocked('qrzLogbook')) {
      return false;
    }
    return this.applyKeyChange(this.storedKey.write(apiKey), true);
  }

  removeKey(): Promise<boolean> {
    return this.applyKeyChange(this.storedKey.remove(), false);
  }

  /** Asks QRZ which logbook the stored key selects. The result goes to `store`. */
  async checkKey(): Promise<void> {
    const pendingCheck: QrzKeyCheck = { status: 'checking' };
    this.store.setState({ check: pendingCheck });
    const check = await this.fetchCheck();
    // The key may have been removed or replaced meanwhile.
    if (this.store.getState().check === pendingCheck) {
      this.store.setState({ check });
    }
  }

  private async detectKey(): Promise<void> {
    if (await this.readKey().catch(() => null)) {
      this.store.setState({ hasKey: true });
    }
  }

  private async fetchCheck(): Promise<QrzKeyCheck> {
    try {
      const apiKey = await this.readKey();
      return apiKey === null
        ? { status: 'idle' }
        : {
            status: 'valid',
            logbook: await this.dependencies.platform.qrzClient.fetchLogbook(apiKey),
          };
    } catch (error) {
      return { status: 'failed', failure: classifyQrzFailure(error) };
    }
  }

  private async applyKeyChange(write: Promise<void>, hasKey: boolean): Promise<boolean> {
    try {
      await write;
    } catch {
      this.store.setState({ check: { status: 'failed', failure: 'storage' } });
      return false;
    }
    this.store.setState({ hasKey, check: { status: 'idle' } });
    await this.dependencies.profile.update({ qrzEnabled: hasKey });
    return true;
  }
}
