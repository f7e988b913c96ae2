import { formatSyncLine, SYNC_HEADER } from '@core/sync/syncFile';
import { FakeCloudStore } from '@dev/fakes/FakeCloudStore';
import { POLL_INTERVAL_MS, SYNC_DELAY_MS } from '@services/pro/sync/SyncService';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { createEntry, waitForPromises } from '@test/support/logFixtures';
import { addContacts, startProServices, startSyncDevice, syncInOrder } from '@test/support/pro';
import { startServices } from '@test/support/startServices';

/** Returns two devices whose logs both hold G4ABC and K1ABC, which `phone` published. */
async function startSyncedDevices() {
  const files = new Map();
  const phone = await startSyncDevice(files);
  const tablet = await startSyncDevice(files);
  await phone.addContact('G4ABC');
  await phone.addContact('K1ABC', { comment: 'José 📻\n"73"', extraFields: { NAME: 'José' } });
  await syncInOrder(phone, tablet);
  const [phoneFileName] = files.keys();
  return { files, phone, tablet, phoneFileName };
}

async function advanceClock({ platform }, durationMs) {
  await platform.clock.advance(durationMs);
  await waitForPromises();
}

describe('setting', () => {
  test.each([
    ['by default', startProServices, 'ios', {}],
    ['in the free tier', startServices, 'ios', { syncEnabled: true }],
    ['on Android', startProServices, 'android', { syncEnabled: true }],
  ])('is off %s', async (_, start, deviceKind, profile) => {
    const { services, platform } = await start({
      platform: createTestPlatform({ deviceKind }),
      profile,
    });
    await addContacts(services.logbook, [{}]);

    await services.sync.syncNow();

    expect(services.sync.store.getState().status).toBe('off');
    expect(platform.cloudStore.files.size).toBe(0);
  });

  test('publishes what was logged while it was off', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await phone.profile.update({ syncEnabled: false });
    await phone.addContact('JA1XYZ');

    await phone.profile.update({ syncEnabled: true });
    await syncInOrder(phone, tablet);

    expect(await tablet.listCalls()).toContain('JA1XYZ');
  });
});

describe('merge', () => {
  test('copies every field', async () => {
    const { phone, tablet } = await startSyncedDevices();

    expect(await tablet.logbook.findEntry('K1ABC')).toEqual(await phone.logbook.findEntry('K1ABC'));
  });

  test('propagates a new contact without a tap', async () => {
    const { phone, tablet } = await startSyncedDevices();

    await phone.addContact('JA1XYZ');
    await advanceClock(phone, SYNC_DELAY_MS);
    await advanceClock(tablet, POLL_INTERVAL_MS);

    expect(await tablet.listCalls()).toContain('JA1XYZ');
  });

  test('propagates a deletion', async () => {
    const { phone, tablet } = await startSyncedDevices();

    await tablet.logbook.deleteEntry('K1ABC');
    await syncInOrder(tablet, phone);

    expect(await phone.listCalls()).toEqual(['G4ABC']);
  });

  test('applies an edit from a device whose clock is a day behind', async () => {
    const { phone, tablet } = await startSyncedDevices();
    tablet.platform.clock.stepWallTime(-86_400_000);

    await tablet.logbook.updateEntry('K1ABC', { comment: 'Edited' });
    await syncInOrder(tablet, phone);

    expect((await phone.logbook.findEntry('K1ABC')).comment).toBe('Edited');
  });

  test('keeps the contact when an edit and a deletion have the same time', async () => {
    const { phone, tablet } = await startSyncedDevices();

    await phone.logbook.deleteEntry('K1ABC');
    await tablet.logbook.updateEntry('K1ABC', { comment: 'Edited' });
    await syncInOrder(phone, tablet, phone);

    expect(await phone.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });

  test('writes nothing when the logs are equal, also after a relaunch', async () => {
    const { files, phone, tablet } = await startSyncedDevices();
    const expected = new Map(files);

    await syncInOrder(phone, tablet, await phone.relaunch(), await tablet.relaunch());

    expect(files).toEqual(expected);
  });

  test('gives a phone that was set up from the settings of another its own file', async () => {
    const { files, phone } = await startSyncedDevices();
    const { keyValueStore } = phone.platform;
    const clone = await startSyncDevice(
      files,
      createTestPlatform({ keyValueStore, cloudStore: new FakeCloudStore(files) }),
    );

    await clone.addContact('JA1XYZ');
    await clone.sync.syncNow();

    expect(files.size).toBe(2);
  });
});

describe('failures', () => {
  test.each(['signedOut', 'full', 'failed'])('reports %s and publishes afterwards', async mode => {
    const { phone, tablet } = await startSyncedDevices();
    await phone.addContact('JA1XYZ');
    phone.platform.cloudStore.mode = mode;
    await phone.sync.syncNow();
    const { status } = phone.sync.store.getState();

    phone.platform.cloudStore.mode = 'available';
    await syncInOrder(phone, tablet);

    expect(status).toBe(mode);
    expect(await tablet.listCalls()).toContain('JA1XYZ');
  });

  test('reports offline and syncs after reconnecting', async () => {
    const { phone } = await startSyncedDevices();
    phone.platform.network.setOnline(false);
    await phone.sync.syncNow();
    const { status } = phone.sync.store.getState();

    phone.platform.network.setOnline(true);
    await advanceClock(phone, SYNC_DELAY_MS);

    expect([status, phone.sync.store.getState().status]).toEqual(['offline', 'synced']);
  });

  test('merges again after the database refused a write', async () => {
    const { phone, tablet } = await startSyncedDevices();
    await phone.addContact('JA1XYZ');
    tablet.platform.databaseDriver.writeError = new Error('Disk full');
    await syncInOrder(phone, tablet);
    const { status } = tablet.sync.store.getState();

    tablet.platform.databaseDriver.writeError = null;
    await tablet.sync.syncNow();

    expect(status).toBe('localFailed');
    expect(await tablet.listCalls()).toContain('JA1XYZ');
  });

  test('merges the complete lines of a half-written file, and the rest later', async () => {
    const { files } = await startSyncedDevices();
    const device = await startSyncDevice(files);
    device.platform.cloudStore.visibleFraction = 0.9;
    await device.sync.syncNow();
    const partial = { calls: await device.listCalls(), ...device.sync.store.getState() };

    device.platform.cloudStore.visibleFraction = 1;
    await device.sync.syncNow();

    expect(partial).toMatchObject({ calls: ['G4ABC'], fileProblems: ['incomplete'] });
    expect(await device.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });

  test.each([
    ['missing', null, []],
    ['empty', '', ['incomplete']],
    ['not a sync file', '<html>\n</html>\n', ['unreadable']],
    ['of a newer version', '{"format":"faintwave-sync","version":2}\n', ['newerVersion']],
    ['full of invalid lines', `${SYNC_HEADER}["K1ABC",9e99,true]\n["G4ABC"\n\nnull\n`, []],
  ])(
    'deletes nothing, and publishes its log, when a remote file is %s',
    async (_, text, fileProblems) => {
      const { files, tablet, phoneFileName } = await startSyncedDevices();
      files.delete(phoneFileName);
      if (text !== null) {
        files.set(phoneFileName, text);
      }
      const newDevice = await startSyncDevice(files);

      await syncInOrder(tablet, newDevice);

      expect(tablet.sync.store.getState()).toMatchObject({ status: 'synced', fileProblems });
      expect(await tablet.listCalls()).toEqual(['G4ABC', 'K1ABC']);
      expect(await newDevice.listCalls()).toEqual(['G4ABC', 'K1ABC']);
    },
  );

  test('repairs its own half-written file', async () => {
    const { files, phone, phoneFileName } = await startSyncedDevices();
    files.set(phoneFileName, files.get(phoneFileName).slice(0, -20));
    const newDevice = await startSyncDevice(files);

    await syncInOrder(phone, newDevice);

    expect(await newDevice.listCalls()).toEqual(['G4ABC', 'K1ABC']);
    expect(newDevice.sync.store.getState().fileProblems).toEqual([]);
  });

  test('publishes only after its own file has been downloaded', async () => {
    const { files, phone, tablet, phoneFileName } = await startSyncedDevices();
    const filesBefore = new Map(files);
    phone.platform.cloudStore.pendingNames.add(phoneFileName);
    await phone.addContact('JA1XYZ');
    await phone.sync.syncNow();
    const filesWhilePending = new Map(files);

    phone.platform.cloudStore.pendingNames.clear();
    await syncInOrder(phone, tablet);

    expect(filesWhilePending).toEqual(filesBefore);
    expect(await tablet.listCalls()).toContain('JA1XYZ');
  });
});

describe('restore while sync is on', () => {
  async function startWithBackup() {
    const devices = await startSyncedDevices();
    await devices.phone.logTransfer.createBackup();
    return { ...devices, backupText: devices.phone.getSharedText() };
  }

  test('brings a deleted contact back on every device', async () => {
    const { phone, tablet, backupText } = await startWithBackup();
    await tablet.logbook.deleteEntry('K1ABC');
    await syncInOrder(tablet, phone);

    await phone.restoreText(backupText);
    await syncInOrder(await phone.relaunch(), tablet);

    expect(await phone.listCalls()).toEqual(['G4ABC', 'K1ABC']);
    expect(await tablet.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });

  test('brings a deleted contact back when it replaces a corrupt, once restored log', async () => {
    const { phone, tablet, backupText } = await startWithBackup();
    await phone.restoreText(backupText);
    await phone.sync.syncNow();
    await tablet.logbook.deleteEntry('K1ABC');
    await tablet.sync.syncNow();
    phone.platform.databaseDriver.isCorrupt = true;
    const relaunchedPhone = await phone.relaunch();

    await relaunchedPhone.restoreText(backupText);
    await syncInOrder(relaunchedPhone, tablet);

    expect(await tablet.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });

  test('keeps the contacts and edits that are newer than the backup', async () => {
    const { phone, tablet, backupText } = await startWithBackup();
    await phone.addContact('JA1XYZ');
    await phone.logbook.updateEntry('K1ABC', { comment: 'Edited' });
    await phone.sync.syncNow();

    await phone.restoreText(backupText);
    await syncInOrder(phone, tablet);

    expect(await phone.listCalls()).toEqual(['G4ABC', 'JA1XYZ', 'K1ABC']);
    expect((await phone.logbook.findEntry('K1ABC')).comment).toBe('Edited');
  });

  test('outlives a tombstone in a file that is downloaded later', async () => {
    const { files, phone, backupText } = await startWithBackup();
    const tombstone = { ...createEntry('K1ABC'), deleted: true, updatedAtMs: Date.UTC(2030, 0) };
    files.set('log-other.jsonl', `${SYNC_HEADER}${formatSyncLine(tombstone)}\n`);
    phone.platform.cloudStore.pendingNames.add('log-other.jsonl');
    await phone.restoreText(backupText);
    await phone.sync.syncNow();

    phone.platform.cloudStore.pendingNames.clear();
    await phone.sync.syncNow();

    expect(await phone.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });

  test('accepts deletions again once the restored log has been merged', async () => {
    const { phone, tablet, backupText } = await startWithBackup();
    await phone.restoreText(backupText);
    await phone.sync.syncNow();

    await tablet.logbook.deleteEntry('K1ABC');
    await syncInOrder(tablet, phone);

    expect(await phone.listCalls()).toEqual(['G4ABC']);
  });

  test('does not let a pass that began before it delete a restored contact', async () => {
    const { phone, tablet, backupText } = await startWithBackup();
    await tablet.logbook.deleteEntry('K1ABC');
    await tablet.sync.syncNow();
    const { cloudStore } = phone.platform;
    jest.spyOn(cloudStore, 'readFile').mockImplementationOnce(async name => {
      await phone.restoreText(backupText);
      return cloudStore.files.get(name);
    });

    await syncInOrder(phone, phone, tablet);

    expect(await tablet.listCalls()).toEqual(['G4ABC', 'K1ABC']);
  });
});
