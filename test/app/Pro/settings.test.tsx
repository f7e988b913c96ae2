import { screen } from '@testing-library/react-native';

import { QRZ_API_KEY } from '@test/support/pro';
import { openTab } from '@test/support/renderApp';

import { pressButton, renderProSettings, turnOnSwitch } from './proScreen';

test('shows auto-reply on Station, where it can be turned off', async () => {
  const { user, services } = await renderProSettings();
  await turnOnSwitch('Auto-reply');
  await openTab(user, 'Station');
  expect(screen.getByText('Auto-reply is on')).toBeOnTheScreen();

  await pressButton(user, 'Turn off');

  expect(screen.queryByText('Auto-reply is on')).toBeNull();
  expect(services.profile.getProfile().autoReply).toBe(false);
});

describe('message loop', () => {
  async function openLoopPage() {
    const app = await renderProSettings();
    await pressButton(app.user, /^Message loop/);
    return app;
  }

  test('starts and shows the loop on Station', async () => {
    const { user } = await openLoopPage();

    await user.type(screen.getByLabelText('Loop message'), 'w9xyz test');
    await pressButton(user, 'Start loop');

    expect(await screen.findByText('Looping “W9XYZ TEST”')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for TX Enable')).toBeOnTheScreen();
    await turnOnSwitch('TX Enable');
    expect(screen.getByText('Sends at 12:00:15 UTC')).toBeOnTheScreen();
  });

  test('refuses a message that cannot be sent', async () => {
    const { user, services } = await openLoopPage();

    await user.type(screen.getByLabelText('Loop message'), 'HI @HOME');
    await pressButton(user, 'Start loop');

    expect(await screen.findByText(/^Use only A–Z/)).toBeOnTheScreen();
    expect(services.automation.store.getState().loop).toBeNull();
  });

  test('says that an odd interval alternates parity', async () => {
    const { user } = await openLoopPage();

    await pressButton(user, 'Increase Interval');

    expect(screen.getByText(/^Every 75 s in FT8. An odd interval alternates/)).toBeOnTheScreen();
  });
});

describe('QRZ key', () => {
  async function saveKey(qrzChanges = {}) {
    const app = await renderProSettings();
    Object.assign(app.platform.qrzClient, qrzChanges);
    await pressButton(app.user, /^QRZ Logbook/);
    await app.user.paste(screen.getByLabelText('API key'), QRZ_API_KEY);
    await pressButton(app.user, 'Save and test');
    return app;
  }

  test.each([
    [{}, 'The key works'],
    [{ callsign: 'K1ABC' }, 'This key is for K1ABC'],
    [{ errorCode: 'invalidKey' }, 'QRZ did not accept the key'],
    [{ errorCode: 'noSubscription' }, 'QRZ needs a subscription'],
  ])('tests the key against %j and does not show it again', async (qrzChanges, expected) => {
    await saveKey(qrzChanges);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(QRZ_API_KEY)).toBeNull();
  });

  test('removes the key after a confirmation', async () => {
    const { user, services } = await saveKey();

    await pressButton(user, 'Remove or replace key');
    await pressButton(user, 'Remove key');

    expect(await screen.findByRole('button', { name: 'Save and test' })).toBeOnTheScreen();
    expect(await services.qrzKey.readKey()).toBeNull();
  });
});

test.each([
  ['available', 'Up to date'],
  ['signedOut', 'Not signed in to iCloud'],
  ['failed', 'iCloud did not respond'],
])('shows the result of "Sync now" while iCloud is %s', async (mode, expected) => {
  const { user, platform } = await renderProSettings();
  platform.cloudStore.mode = mode;
  await pressButton(user, /^iCloud sync/);
  await turnOnSwitch('Sync this log');

  await pressButton(user, 'Sync now');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
