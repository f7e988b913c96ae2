import { expect, test } from '@playwright/test';

import { clickButton } from '../log/logPage';
import { openPreview, openTab } from '../support/preview';
import { buyPro, openSetting, openSilentStation } from './proPage';

test('keeps a purchase after a reload with the store and the network unreachable', async ({
  page,
}) => {
  await openSilentStation(page);
  await buyPro(page);

  await openPreview(page, { permission: 'denied', billing: 'unreachable', network: 'offline' });
  await openTab(page, 'Settings');

  await expect(page.getByRole('switch', { name: 'Auto-reply' })).toBeVisible();
});

test('shows the message of a failed purchase and stays free', async ({ page }) => {
  await openSilentStation(page, { billing: 'fail' });
  await openSetting(page, 'Auto-reply');

  await clickButton(page, 'Buy for €19.99');

  await expect(page.getByText('Your payment method was declined.')).toBeVisible();
  await clickButton(page, 'Close');
  await expect(page.getByText('Buy or restore')).toBeVisible();
});

test('restores the purchase of the store account', async ({ page }) => {
  await openSilentStation(page, { storeAccount: 'purchased' });
  await openSetting(page, 'Faintwave Pro');

  await clickButton(page, 'Restore purchase');

  await expect(page.getByText('Your purchase is restored')).toBeVisible();
});
