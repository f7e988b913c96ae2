import { act, fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { openSettings } from './openSettings';

async function replaceText(user, label, text) {
  await user.clear(screen.getByLabelText(label));
  await user.type(screen.getByLabelText(label), text);
}

test('stores the grid in its conventional case and shows it in the list', async () => {
  const { user, pressButton } = await openSettings(/^Grid/);

  await replaceText(user, 'Grid', 'en37AB');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'EN37ab' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  const { user, pressButton } = await openSettings(/^Callsign/);
  await replaceText(user, 'Callsign', 'K1ABC');

  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('Discard changes?');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Callsign')).toHaveDisplayValue('K1ABC');
});

test('saves the CQ modifier and parity together', async () => {
  const { user, pressButton, getProfile } = await openSettings(/^Calling CQ/);

  await replaceText(user, 'Directed CQ', 'pota');
  await user.press(screen.getByRole('radio', { name: /^Odd slots/ }));
  await pressButton('Save');

  expect(getProfile()).toMatchObject({ cqModifier: 'POTA', cqParity: 'odd' });
});

test.each([
  ['Calling CQ', 'Directed CQ', 'TOOLONG', /up to four letters/],
  ['Park activation', 'Park reference', 'US1', /like US-0001/],
])('refuses an invalid value on the %s page', async (page, label, text, expectedError) => {
  const { user, pressButton, getProfile } = await openSettings(new RegExp(`^${page}`));
  const initialProfile = getProfile();

  await replaceText(user, label, text);
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(getProfile()).toEqual(initialProfile);
});

test('saves a park reference in upper case', async () => {
  const { user, pressButton } = await openSettings(/^Park activation/);

  await replaceText(user, 'Park reference', 'us-0001');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'US-0001' })).toBeOnTheScreen();
});

test('does not step the watchdog below 1 minute', async () => {
  const { pressButton, getProfile } = await openSettings(/^Watchdog/, {
    profile: { watchdogMin: 2 },
  });

  await pressButton('Decrease Watchdog');

  expect(getProfile().watchdogMin).toBe(1);
  expect(screen.getByRole('button', { name: 'Decrease Watchdog' })).toBeDisabled();
});

test('shows a failed save, and stores the change on a retry', async () => {
  const { platform, pressButton } = await openSettings();
  platform.keyValueStore.writeError = new Error('disk full');
  await act(async () =>
    fireEvent(screen.getByRole('switch', { name: 'Compact rows' }), 'valueChange', true),
  );
  expect(screen.getByText('Settings not saved')).toBeOnTheScreen();

  platform.keyValueStore.writeError = null;
  await pressButton('Try again');

  expect(screen.queryByText('Settings not saved')).toBeNull();
  expect(platform.keyValueStore.items.get('profile')).toContain('"compactRows":true');
});

test('shows the version and the privacy statement', async () => {
  await openSettings('About and privacy');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('No analytics, tracking or ads')).toBeOnTheScreen();
});
