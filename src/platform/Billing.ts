import type { Entitlement } from '@appTypes/Entitlement';

export interface ProProduct {
  /** Formatted by the store in the user's currency, such as `€19.99`. */
  readonly displayPrice: string;
}

/** The store's signed record of the first download. Only the server can verify it. */
export interface LegacyReceipt {
  readonly store: 'apple' | 'google';
  readonly signedData: string;
  readonly signature?: string;
}

/** `deferred`: the payment awaits an approval. `unavailable`: the store cannot be reached. */
export type BillingErrorCode = 'cancelled' | 'deferred' | 'failed' | 'unavailable';

/** `message` is shown to the user. */
export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** The store that sells the lifetime unlock. Every method rejects with a BillingError. */
export interface Billing {
  getProduct(): Promise<ProProduct>;
  buy(): Promise<Entitlement>;
  /** Resolves with `pro: false` if the store account owns no unlock. */
  restore(): Promise<Entitlement>;
  /** Never prompts the user. Resolves with null if the store has no receipt. */
  legacyReceipt(): Promise<LegacyReceipt | null>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(
    new BillingError('unavailable', 'Purchases are not available in this version of Faintwave.'),
  );
}

/** For a build without a store connection. It never grants Pro. */
export const unavailableBilling: Billing = {
  getProduct: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  legacyReceipt: rejectAsUnavailable,
};
