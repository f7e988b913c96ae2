import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@api/ApiClient';
import type { Entitlement } from '@appTypes/Entitlement';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { listDeviceFeatures, type ProFeature } from '@core/pro/features';
import type { Platform } from '@platform/Platform';

import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';

const entitlementSchema = z.object({
  pro: z.boolean(),
  source: z.enum(['purchase', 'legacy', 'none']),
  receiptId: z.string().nullable(),
  checkedAtMs: z.number(),
});

const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  source: 'none',
  receiptId: null,
  checkedAtMs: 0,
};

export interface EntitlementState {
  readonly entitlement: Entitlement;
  /** The last write failed, so Pro lasts only until the app is closed. */
  readonly isUnsaved: boolean;
}

type EntitlementPlatform = Pick<
  Platform,
  'billing' | 'clock' | 'deviceKind' | 'keyValueStore' | 'systemAudio'
>;

/** Says which Pro features may be used. Pro is stored, so it needs no connection. */
export class EntitlementService implements Service {
  readonly store = createStore<EntitlementState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    isUnsaved: false,
  }));
  /** The Pro features that exist on this device, locked or not. */
  readonly deviceFeatures: readonly ProFeature[];
  private readonly storedEntitlement: StoredValue<Entitlement>;

  constructor(
    private readonly platform: EntitlementPlatform,
    private readonly api: ApiClient,
  ) {
    this.deviceFeatures = listDeviceFeatures(platform.deviceKind).filter(
      feature => feature !== 'systemAudio' || platform.systemAudio !== null,
    );
    this.storedEntitlement = new StoredValue(platform.keyValueStore, {
      key: 'entitlement',
      version: 1,
      schema: entitlementSchema,
    });
  }

  async start(): Promise<void> {
    // "Restore purchase" replaces an unreadable value.
    const entitlement = await this.storedEntitlement.read().catch(() => null);
    if (entitlement) {
      this.store.setState({ entitlement });
      return;
    }
    this.verifyLegacyReceipt().catch(() => {
      // Nothing was stored, so the next launch tries again.
    });
  }

  stop(): void {}

  isPro(): boolean {
    return this.store.getState().entitlement.pro;
  }

  isUnlocked(feature: ProFeature): boolean {
    return this.isPro() && this.deviceFeatures.includes(feature);
  }

  /** Calls `listener` when `isPro()` changes. */
  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.entitlement.pro !== previous.entitlement.pro) {
        listener();
      }
    });
  }

  /** Applies and stores `entitlement`, unless that would revoke Pro. Never rejects. */
  async applyEntitlement(entitlement: Entitlement): Promise<void> {
    if (this.isPro() && !entitlement.pro) {
      return;
    }
    this.store.setState({ entitlement });
    await this.storedEntitlement.write(entitlement).then(
      () => this.store.setState({ isUnsaved: false }),
      () => this.store.setState({ isUnsaved: entitlement.pro }),
    );
  }

  /** Applies the server's verdict on the store's receipt. Rejects if either is unreachable. */
  async verifyLegacyReceipt(): Promise<void> {
    const receipt = await this.platform.billing.legacyReceipt();
    if (!receipt) {
      return;
    }
    const { isLegacyOwner, receiptId } = await this.api.send(client =>
      client.POST('/receipts/legacy', { body: receipt }),
    );
    await this.applyEntitlement({
      pro: isLegacyOwner,
      source: isLegacyOwner ? 'legacy' : 'none',
      receiptId: receiptId ?? null,
      checkedAtMs: this.platform.clock.getWallTimeMs(),
    });
  }
}
