import type { Entitlement } from '@appTypes/Entitlement';
import { type Billing, BillingError, type LegacyReceipt, type ProProduct } from '@platform/Billing';
import type { Clock } from '@platform/Clock';

export const SLOW_BILLING_DELAY_MS = 2000;

export type FakeBillingMode = 'succeed' | 'fail' | 'slow' | 'unreachable' | 'cancel' | 'defer';

export class FakeBilling implements Billing {
  mode: FakeBillingMode = 'succeed';
  failureMessage = 'Your payment method was declined.';
  /** Whether the store account owns the unlock. */
  isPurchased = false;
  getReceipt: () => Promise<LegacyReceipt | null> = async () => null;

  constructor(private readonly clock: Clock) {}

  async getProduct(): Promise<ProProduct> {
    await this.connectToStore();
    return { displayPrice: '€19.99' };
  }

  async buy(): Promise<Entitlement> {
    await this.authorizeUser();
    if (this.mode === 'defer') {
      throw new BillingError('deferred', 'The purchase awaits approval.');
    }
    this.isPurchased = true;
    return this.getEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.authorizeUser();
    return this.getEntitlement();
  }

  async legacyReceipt(): Promise<LegacyReceipt | null> {
    await this.connectToStore();
    return this.getReceipt();
  }

  private async connectToStore(): Promise<void> {
    if (this.mode === 'slow') {
      await new Promise<void>(resolve => this.clock.startTimer(resolve, SLOW_BILLING_DELAY_MS));
    }
    if (this.mode === 'unreachable') {
      throw new BillingError('unavailable', 'Check your connection and try again.');
    }
  }

  private async authorizeUser(): Promise<void> {
    await this.connectToStore();
    if (this.mode === 'fail') {
      throw new BillingError('failed', this.failureMessage);
    }
    if (this.mode === 'cancel') {
      throw new BillingError('cancelled', 'The purchase was cancelled.');
    }
  }

  private getEntitlement(): Entitlement {
    const checkedAtMs = this.clock.getWallTimeMs();
    return this.isPurchased
      ? { pro: true, source: 'purchase', receiptId: 'fake-purchase', checkedAtMs }
      : { pro: false, source: 'none', receiptId: null, checkedAtMs };
  }
}
