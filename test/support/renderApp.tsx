import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@app/index';
import { createServices } from '@services/createServices';

import { createTestPlatform } from './createTestPlatform';
import { storeProfile } from './startServices';

/** Renders the whole app on a platform of fakes, by default as W9XYZ in EN37 on Station. */
export async function renderApp({
  platform = createTestPlatform(),
  profile = {},
  isOnboarded = true,
} = {}) {
  if (isOnboarded) {
    await storeProfile(platform, profile);
  }
  const services = createServices(platform);
  render(<App platform={platform} createServices={() => services} />);
  const advance = durationMs => act(() => platform.clock.advance(durationMs));
  await advance(0);
  await screen.findByRole(isOnboarded ? 'tab' : 'button', {
    name: isOnboarded ? 'Station' : 'Continue',
  });
  return { platform, services, advance, user: userEvent.setup() };
}

export async function openTab(user, name) {
  await user.press(screen.getByRole('tab', { name }));
}
