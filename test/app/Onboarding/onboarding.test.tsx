import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '@test/support/createTestPlatform';
import { renderApp } from '@test/support/renderApp';

async function submitOnboarding({ callsign = 'PA0ABC', grid = 'JO22', platform } = {}) {
  const app = await renderApp({ isOnboarded: false, platform });
  await app.user.paste(screen.getByLabelText('Callsign'), callsign);
  await app.user.paste(screen.getByLabelText('Grid'), grid);
  await app.user.press(screen.getByRole('button', { name: 'Continue' }));
  return app;
}

test('requires a callsign', async () => {
  await submitOnboarding({ callsign: '' });

  expect(await screen.findByText('Enter your callsign.')).toBeVisible();
});

test('rejects an invalid grid before asking for the microphone', async () => {
  const { platform } = await submitOnboarding({ grid: 'ZZ99' });

  expect(await screen.findByText(/^Use two letters A–R/)).toBeVisible();
  expect(platform.microphonePermission.status).toBe('undetermined');
});

test('stores the callsign and grid in their conventional letter case', async () => {
  const { services } = await submitOnboarding({ callsign: ' pa0abc ', grid: 'jo22KI' });

  await screen.findByRole('tab', { name: 'Station' });
  expect(services.profile.getProfile()).toMatchObject({ callsign: 'PA0ABC', grid: 'JO22ki' });
});

test('links to the system settings after the microphone is denied', async () => {
  const platform = createTestPlatform();
  platform.microphonePermission.promptResult = 'denied';
  const { user } = await submitOnboarding({ platform });

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(platform.microphonePermission.settingsOpenCount).toBe(1);
  expect(platform.audioInput.isCapturing).toBe(false);
});

test('reports a stored profile that cannot be read', async () => {
  const platform = createTestPlatform();
  await platform.keyValueStore.setItem('profile', '{"version":1,');

  await renderApp({ isOnboarded: false, platform });

  expect(screen.getByText('Your settings could not be read')).toBeVisible();
});
