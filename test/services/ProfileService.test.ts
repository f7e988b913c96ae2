import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { ProfileService } from '@services/ProfileService';

async function loadProfile(storage = new FakeKeyValueStore()) {
  const profile = new ProfileService(storage);
  await profile.load();
  return { profile, storage };
}

test('a change survives a relaunch', async () => {
  const { profile, storage } = await loadProfile();

  await profile.update({ callsign: 'K1ABC', watchdogMin: 12 });

  const relaunched = await loadProfile(storage);
  expect(relaunched.profile.getProfile()).toMatchObject({ callsign: 'K1ABC', watchdogMin: 12 });
});

test('an invalid value changes nothing', async () => {
  const { profile } = await loadProfile();

  expect(() => profile.update({ callsign: 'K1ABC', txFreqHz: 3100 })).toThrow('200 to 2900');
  expect(profile.getProfile().callsign).toBe('');
});

test('reports a failed write and keeps the change in effect', async () => {
  const { profile, storage } = await loadProfile();
  storage.writeError = new Error('Storage is full');

  await profile.update({ watchdogMin: 12 });

  expect(profile.store.getState()).toMatchObject({
    problem: 'unsaved',
    profile: { watchdogMin: 12 },
  });
});

test('reports a stored profile of a newer version', async () => {
  const storage = new FakeKeyValueStore();
  await storage.setItem('profile', JSON.stringify({ version: 2, value: {} }));

  const { profile } = await loadProfile(storage);

  expect(profile.store.getState().problem).toBe('unreadable');
});
