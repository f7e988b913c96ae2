import { createServices } from '@services/createServices';
import { ProfileService } from '@services/ProfileService';

import { createTestPlatform } from './createTestPlatform';

export const TEST_PROFILE = { callsign: 'W9XYZ', grid: 'EN37', isDialConfirmed: true };

/** Puts `platform` in the state that follows onboarding. */
export async function storeProfile(platform, changes = {}) {
  const profile = new ProfileService(platform.keyValueStore);
  await profile.load();
  await profile.update({ ...TEST_PROFILE, ...changes });
  await platform.microphonePermission.request();
}

/** Starts the real services on a platform of fakes, as W9XYZ in EN37. */
export async function startServices({ platform = createTestPlatform(), profile = {} } = {}) {
  await storeProfile(platform, profile);
  const services = createServices(platform);
  await services.start();
  await platform.clock.advance(0);
  return { platform, services };
}
