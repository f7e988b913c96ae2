import { screen } from '@testing-library/react-native';

import { SLOW_BILLING_DELAY_MS } from '@dev/fakes/FakeBilling';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { openTab, renderApp } from '@test/support/renderApp';

import { pressButton } from './proScreen';

const BUY = 'Buy for €19.99';

async function openUpgradeScreen({
  platform = createTestPlatform(),
  rowName = /^Faintwave Pro/,
} = {}) {
  const app = await renderApp({ platform });
  await openTab(app.user, 'Settings');
  await pressButton(app.user, rowName);
  return app;
}

test.each([/^Auto-reply/, /^Message loop/, /^QRZ Logbook/, /^iCloud sync/])(
  'opens from the locked row %s',
  async rowName => {
    await openUpgradeScreen({ rowName });

    expect(await screen.findByRole('button', { name: BUY })).toBeOnTheScreen();
  },
);

test.each([
  ['ios', ['iCloud sync']],
  ['android', []],
])('lists only the features of %s', async (deviceKind, expected) => {
  await openUpgradeScreen({ platform: createTestPlatform({ deviceKind }) });

  const titles = ['iCloud sync', 'Icom radio control', 'System audio', 'Band hopping'];
  expect(await screen.findByText('Export scopes')).toBeOnTheScreen();
  expect(titles.filter(title => screen.queryByText(title))).toEqual(expected);
});

test('shows a pending purchase, then its success', async () => {
  const { user, platform, advance } = await openUpgradeScreen();
  platform.billing.mode = 'slow';

  await pressButton(user, BUY);
  expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
  await advance(SLOW_BILLING_DELAY_MS);

  expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY })).toBeNull();
});

test.each([
  ['fail', BUY, 'Your payment method was declined.'],
  ['cancel', BUY, 'Purchase cancelled'],
  ['defer', BUY, 'Purchase pending'],
  ['unreachable', BUY, 'The store is unavailable'],
  ['succeed', 'Restore purchase', 'Nothing to restore'],
])('stays free when the store is set to %s and "%s" is pressed', async (mode, button, expected) => {
  const { user, platform, services } = await openUpgradeScreen();
  platform.billing.mode = mode;

  await pressButton(user, button);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(services.entitlement.isPro()).toBe(false);
});

test('offers no purchase until the store has given a price', async () => {
  const platform = createTestPlatform();
  platform.billing.mode = 'unreachable';
  const { user } = await openUpgradeScreen({ platform });
  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy for/ })).toBeNull();
  platform.billing.mode = 'succeed';

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('button', { name: BUY })).toBeOnTheScreen();
});
