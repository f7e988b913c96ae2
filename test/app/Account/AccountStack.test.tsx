import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_MAIL_CODE } from '@dev/fakes/FakeServerAccounts';
import { createPlatformWithAccount, TEST_CREDENTIALS } from '@test/support/community';
import { openTab, renderApp } from '@test/support/renderApp';

async function renderSettings(platform = createPlatformWithAccount()) {
  const app = await renderApp({ platform });
  await openTab(app.user, 'Settings');
  async function pressButton(name) {
    await app.user.press(screen.getByRole('button', { name }));
    await app.advance(0);
  }
  const fill = (label, text) => app.user.paste(screen.getByLabelText(label), text);
  return { ...app, server: platform.server, pressButton, fill };
}

async function renderSignIn() {
  const app = await renderSettings();
  await app.pressButton(/^Sign in/);
  return app;
}

async function renderAccount() {
  const app = await renderSettings();
  await act(() => app.services.account.signIn(TEST_CREDENTIALS));
  await app.pressButton(/^Account/);
  return app;
}

const turnOn = name => fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);

test('turns a toggle on after creating and verifying an account', async () => {
  const { server, pressButton, fill } = await renderSettings();

  turnOn('Presence');
  await pressButton('Create an account');
  await fill('E-mail', ' new@example.com ');
  await fill('New password', 'long enough');
  await pressButton('Send code');
  await fill('Code', FAKE_MAIL_CODE);
  await pressButton('Verify');

  expect(screen.getByRole('switch', { name: 'Presence' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'PSK Reporter' })).not.toBeChecked();
  expect(server.peers.get('new@example.com')).toMatchObject({ call: 'W9XYZ' });
});

test('leaves the toggle off when the sign-in is closed', async () => {
  const { server, pressButton } = await renderSettings();

  turnOn('PSK Reporter');
  await pressButton('Close');

  expect(screen.getByRole('switch', { name: 'PSK Reporter' })).not.toBeChecked();
  expect(server.requests).toEqual([]);
});

test('validates the fields before sending', async () => {
  const { server, pressButton, fill } = await renderSignIn();

  await fill('E-mail', 'w9xyz');
  await pressButton('Sign in');

  expect(screen.getByText('Use an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test.each([
  ['accept', 'The e-mail address or the password is wrong.'],
  ['rateLimit', 'Too many attempts. Try again in 60 seconds.'],
  ['unreachable', /cannot be reached/],
  ['refuse', /The server has a problem/],
])('explains a failed sign-in in server mode %s', async (mode, expected) => {
  const { server, pressButton, fill } = await renderSignIn();
  server.mode = mode;

  await fill('E-mail', TEST_CREDENTIALS.email);
  await fill('Password', 'wrong');
  await pressButton('Sign in');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_CREDENTIALS.email);
});

test('resets a forgotten password after a wrong code', async () => {
  const { server, pressButton, fill } = await renderSignIn();
  await fill('E-mail', TEST_CREDENTIALS.email);
  await pressButton('Forgot password');
  await fill('New password', 'another password');
  await pressButton('Send code');
  await fill('Code', '000000');
  await pressButton('Change password');
  expect(screen.getByText(/This code is wrong/)).toBeOnTheScreen();

  await fill('Code', FAKE_MAIL_CODE);
  await pressButton('Change password');

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
  expect(server.accounts.passwords.get(TEST_CREDENTIALS.email)).toBe('another password');
});

test('asks before discarding typed credentials', async () => {
  const { pressButton, fill } = await renderSignIn();
  await fill('E-mail', TEST_CREDENTIALS.email);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const { server, pressButton } = await renderAccount();

  await pressButton('Sign out');
  await pressButton('Sign out and stop sharing');

  expect(screen.getByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  expect(server.accounts.refreshTokens.size).toBe(0);
});

test('deletes the account only with the right password', async () => {
  const { server, pressButton, fill } = await renderAccount();
  await pressButton('Delete account');
  await fill('Password', 'wrong');
  await pressButton('Delete for good');
  expect(screen.getByText('The password is wrong.')).toBeOnTheScreen();

  await fill('Password', TEST_CREDENTIALS.password);
  await pressButton('Delete for good');

  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  expect(server.accounts.passwords.size).toBe(0);
});

test('says that the features are unavailable in a build without a server', async () => {
  const platform = createPlatformWithAccount();
  platform.server.baseUrl = null;

  await renderSettings(platform);

  expect(screen.getByText(/This build has no Faintwave server/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Presence' })).toBeNull();
});
