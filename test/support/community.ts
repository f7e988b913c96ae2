import { createTestPlatform } from './createTestPlatform';
import { startServices } from './startServices';
import { createStationDriver } from './stationDriver';

export const TEST_CREDENTIALS = { email: 'w9xyz@example.com', password: 'correct horse' };

export function createPlatformWithAccount() {
  const platform = createTestPlatform();
  platform.server.accounts.passwords.set(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password);
  return platform;
}

/** Starts the services, signs in and then applies `profile`. */
export async function startSignedIn(profile = {}, platform = createPlatformWithAccount()) {
  const { services } = await startServices({ platform });
  await services.account.signIn(TEST_CREDENTIALS);
  await services.profile.update(profile);
  await platform.clock.advance(0);
  return { platform, services, server: platform.server, station: createStationDriver(platform) };
}

/** Returns `count` CQs from different stations: K0AAA, K0AAB and so on. */
export function createCqMessages(count, firstIndex = 0) {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    const letters = [676, 26, 1].map(unit =>
      String.fromCharCode(65 + (Math.floor(index / unit) % 26)),
    );
    return `CQ K0${letters.join('')} FN42`;
  });
}
