import { createServices } from '@services/createServices';
import fixture from '@test/fixtures/storage/stored-values-v1.json';
import { createTestPlatform } from '@test/support/createTestPlatform';

const stored = fixture.keyValueStore;

async function startOnFixture() {
  const platform = createTestPlatform({ deviceKind: 'desktop' });
  for (const [storeName, items] of Object.entries(fixture)) {
    for (const [key, envelope] of Object.entries(items)) {
      await platform[storeName].setItem(key, JSON.stringify(envelope));
    }
  }
  const services = createServices(platform);
  await services.start();
  for (let page = 0; services.history.store.getState().isLoading && page < 100; page++) {
    await platform.clock.advance(0);
  }
  return services;
}

test.each([
  ['profile', { profile: stored.profile.value, problem: null }],
  ['history', { decodes: [{ message: 'CQ K1ABC FN42', dialFreqHz: 7_074_000 }], problem: null }],
  ['reporting', stored.reporting.value],
  ['entitlement', { entitlement: stored.entitlement.value }],
  ['radioSettings', { settings: stored.radio.value, problem: null }],
  ['account', { email: 'operator@example.org' }],
  ['qrzKey', { hasKey: true }],
])('the %s service opens its version 1 data', async (serviceName, expected) => {
  const services = await startOnFixture();

  expect(services[serviceName].store.getState()).toMatchObject(expected);
});
