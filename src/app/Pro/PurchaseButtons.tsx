import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@components/Button';
import { useServices } from '@hooks/useServices';

export function PurchaseButtons(): ReactElement {
  const { purchase } = useServices();
  const { product, pendingAction } = useStore(purchase.store);
  return (
    <>
      {product.status === 'loading' && <Button label="Loading the price" isLarge isBusy />}
      {product.status === 'unavailable' && (
        <Button
          label="Try again"
          variant="secondary"
          isLarge
          onPress={() => void purchase.loadProduct()}
        />
      )}
      {product.status === 'ready' && (
        <Button
          label={`Buy for ${product.displayPrice}`}
          isLarge
          isBusy={pendingAction === 'buy'}
          disabled={pendingAction === 'restore'}
          onPress={() => void purchase.buyPro()}
        />
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        isBusy={pendingAction === 'restore'}
        disabled={pendingAction === 'buy'}
        onPress={() => void purchase.restorePurchase()}
      />
    </>
  );
}
