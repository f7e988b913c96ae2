import { screen } from '@testing-library/react-native';

import { ProfileService } from '@services/ProfileService';
import { openTab, renderApp } from '@test/support/renderApp';

test('shows a validation error for the grid ZZ99 and does not save it', async () => {
  const { user, platform, services } = await renderApp();
  await openTab(user, 'Settings');
  await user.press(screen.getByRole('button', { name: /^Grid/ }));

  await user.clear(screen.getByLabelText('Grid'));
  await user.type(screen.getByLabelText('Grid'), 'ZZ99');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert', { name: /two letters A–R/ })).toBeOnTheScreen();
  expect(services.profile.getProfile().grid).toBe('EN37');
  const relaunchedProfile = new ProfileService(platform.keyValueStore);
  await relaunchedProfile.load();
  expect(relaunchedProfile.getProfile().grid).toBe('EN37');
});
