import { expect } from '@playwright/test';

import { test } from '../community/devServer';
import { openPreview } from '../support/preview';
import { openSetting, openSilentStation } from './proPage';

test('grants Pro to a legacy owner at the first launch that reaches the server', async ({
  page,
  serverUrl,
}) => {
  const options = { serverUrl, storeAccount: 'legacy', permission: 'denied' };
  await openSilentStation(page, { ...options, server: 'unreachable' });
  await openSetting(page, 'Faintwave Pro');
  await expect(page.getByText('Pay once. No subscription.')).toBeVisible();

  await openPreview(page, { ...options, server: 'go' });
  await openSetting(page, 'Faintwave Pro');

  await expect(page.getByText('Included with your earlier purchase.')).toBeVisible();
});
