import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { useServices } from '@hooks/useServices';
import type { PurchaseResult } from '@services/pro/PurchaseService';

const STORE_UNAVAILABLE = 'The store is unavailable';

function describeResult({ action, kind, message }: PurchaseResult): BannerProps {
  const subject = action === 'buy' ? 'Purchase' : 'Restore';
  switch (kind) {
    case 'unlocked':
      return {
        kind: 'success',
        title: action === 'buy' ? 'Pro is unlocked' : 'Your purchase is restored',
        message: 'Thank you for supporting Faintwave.',
      };
    case 'cancelled':
      return { kind: 'info', title: `${subject} cancelled`, message: 'You were not charged.' };
    case 'deferred':
      return {
        kind: 'info',
        icon: 'clock',
        title: 'Purchase pending',
        message: 'Once the payment is approved, tap Restore purchase.',
      };
    case 'nothingToRestore':
      return {
        kind: 'info',
        title: 'Nothing to restore',
        message: 'This store account has not bought Pro or the earlier paid app.',
      };
    case 'unverified':
      return {
        kind: 'warning',
        title: 'Your earlier purchase could not be checked',
        message: 'Check your connection and try again.',
      };
    case 'unavailable':
      return { kind: 'warning', title: STORE_UNAVAILABLE, message };
    case 'failed':
      return { kind: 'error', title: `${subject} failed`, message };
  }
}

/** The state of the purchase, or the reason why none is possible. */
export function PurchaseBanner(): ReactElement | null {
  const { entitlement, purchase } = useServices();
  const { product, pendingAction, result } = useStore(purchase.store);
  const { entitlement: current, isUnsaved } = useStore(entitlement.store);

  if (isUnsaved) {
    return (
      <Banner
        kind="warning"
        title="Pro is unlocked, but could not be saved"
        message="Free some storage and try again, or restore your purchase at the next launch."
        action={{ label: 'Retry', onPress: () => void entitlement.applyEntitlement(current) }}
      />
    );
  }
  if (pendingAction) {
    return <Banner kind="info" icon="clock" title="Waiting for the store…" />;
  }
  if (result) {
    return <Banner {...describeResult(result)} />;
  }
  if (!current.pro && product.status === 'unavailable') {
    return <Banner kind="warning" title={STORE_UNAVAILABLE} message={product.message} />;
  }
  return null;
}
