import { createStore } from 'zustand/vanilla';

import { ApiError } from '@api/ApiError';
import { type Billing, BillingError, type BillingErrorCode } from '@platform/Billing';
import { getErrorMessage } from '@utils/errors';

import type { EntitlementService } from './EntitlementService';

export type PurchaseAction = 'buy' | 'restore';

export type ProductState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly displayPrice: string }
  | { readonly status: 'unavailable'; readonly message: string };

export interface PurchaseResult {
  readonly action: PurchaseAction;
  /** `unverified`: the server could not check the legacy receipt. */
  readonly kind: 'unlocked' | 'nothingToRestore' | 'unverified' | BillingErrorCode;
  /** The store's own text. */
  readonly message?: string;
}

export interface PurchaseState {
  readonly product: ProductState;
  readonly pendingAction: PurchaseAction | null;
  readonly result: PurchaseResult | null;
}

function describeFailure(action: PurchaseAction, error: unknown): PurchaseResult {
  if (error instanceof ApiError) {
    return { action, kind: 'unverified' };
  }
  const kind = error instanceof BillingError ? error.code : 'failed';
  return { action, kind, message: getErrorMessage(error) };
}

/** Buys or restores the lifetime unlock. Results go to `store`; nothing rejects. */
export class PurchaseService {
  readonly store = createStore<PurchaseState>(() => ({
    product: { status: 'loading' },
    pendingAction: null,
    result: null,
  }));

  constructor(
    private readonly billing: Billing,
    private readonly entitlement: EntitlementService,
  ) {}

  /** Fetches the price, and clears the result of an earlier attempt. */
  async loadProduct(): Promise<void> {
    this.store.setState({ product: { status: 'loading' }, result: null });
    try {
      const { displayPrice } = await this.billing.getProduct();
      this.store.setState({ product: { status: 'ready', displayPrice } });
    } catch (error) {
      this.store.setState({ product: { status: 'unavailable', message: getErrorMessage(error) } });
    }
  }

  buyPro(): Promise<void> {
    return this.runAction('buy', async () => {
      await this.entitlement.applyEntitlement(await this.billing.buy());
      return this.entitlement.isPro() ? 'unlocked' : 'failed';
    });
  }

  /** Looks for a purchase of the unlock, then for one of the earlier paid app. */
  restorePurchase(): Promise<void> {
    return this.runAction('restore', async () => {
      const restored = await this.billing.restore();
      if (restored.pro) {
        await this.entitlement.applyEntitlement(restored);
      } else {
        await this.entitlement.verifyLegacyReceipt();
      }
      return this.entitlement.isPro() ? 'unlocked' : 'nothingToRestore';
    });
  }

  private async runAction(
    action: PurchaseAction,
    work: () => Promise<PurchaseResult['kind']>,
  ): Promise<void> {
    if (this.store.getState().pendingAction) {
      return;
    }
    this.store.setState({ pendingAction: action, result: null });
    const result = await work().then(
      kind => ({ action, kind }),
      error => describeFailure(action, error),
    );
    this.store.setState({ pendingAction: null, result });
  }
}
