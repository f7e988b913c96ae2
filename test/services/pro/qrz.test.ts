import { createTestPlatform } from '@test/support/createTestPlatform';
import { waitForPromises } from '@test/support/logFixtures';
import { addContacts, QRZ_API_KEY, startProServices } from '@test/support/pro';
import { startServices } from '@test/support/startServices';

const THREE_CONTACTS = [{ call: 'K1ABC' }, { call: 'G4ABC' }, { call: 'JA1XYZ' }];
const REQUEST_DELAY_MS = 1000;

async function startWithKey(contacts = THREE_CONTACTS) {
  const { services, platform } = await startProServices();
  await services.qrzKey.saveKey(` ${QRZ_API_KEY}\n`);
  await addContacts(services.logbook, contacts);
  return {
    ...services,
    platform,
    qrzClient: platform.qrzClient,
    getState: () => services.qrzUpload.store.getState(),
    countPending: () => services.logbook.countEntries({ qrzUploaded: false }),
    async completeRequest() {
      await waitForPromises();
      await platform.clock.advance(REQUEST_DELAY_MS);
      await waitForPromises();
    },
  };
}

describe('key', () => {
  test('is trimmed and stored in the keychain', async () => {
    const { platform } = await startWithKey();

    const { services } = await startServices({ platform });

    expect(await services.qrzKey.readKey()).toBe(QRZ_API_KEY);
    expect([...platform.secureStore.items.values()].join()).toContain(QRZ_API_KEY);
  });

  test('appears in no setting, backup, export or sync file', async () => {
    const { logTransfer, platform, profile, sync } = await startWithKey();
    await profile.update({ syncEnabled: true });

    await logTransfer.createBackup();
    await logTransfer.exportAdif();
    await sync.syncNow();

    const texts = [
      ...platform.fileStore.sharedFiles.map(file => file.text),
      ...platform.cloudStore.files.values(),
    ];
    expect(texts).toHaveLength(3);
    expect([...texts, ...platform.keyValueStore.items.values()].join()).not.toContain(QRZ_API_KEY);
  });

  test('is found in the keychain when Pro is restored after a reinstallation', async () => {
    const { secureStore } = (await startWithKey()).platform;

    const { services } = await startProServices({ platform: createTestPlatform({ secureStore }) });
    await waitForPromises();

    expect(services.qrzKey.store.getState().hasKey).toBe(true);
  });

  test('is not stored in the free tier', async () => {
    const { services, platform } = await startServices();

    expect(await services.qrzKey.saveKey(QRZ_API_KEY)).toBe(false);
    expect(platform.secureStore.items.size).toBe(0);
  });

  test('reports a keychain that refuses the write', async () => {
    const { services, platform } = await startProServices();
    platform.secureStore.writeError = new Error('Keychain locked');

    await services.qrzKey.saveKey(QRZ_API_KEY);

    expect(services.qrzKey.store.getState()).toEqual({
      hasKey: false,
      check: { status: 'failed', failure: 'storage' },
    });
  });
});

describe('upload', () => {
  test('marks each added entry and stores its log id', async () => {
    const { logbook, qrzUpload, getState } = await startWithKey();

    await qrzUpload.uploadEntries();

    expect(getState()).toMatchObject({ status: 'finished', addedCount: 3, processedCount: 3 });
    expect(await logbook.findEntry('id2')).toMatchObject({ qrzUploaded: true, qrzLogId: '3' });
  });

  test('counts a duplicate as uploaded', async () => {
    const { logbook, qrzUpload, getState, countPending } = await startWithKey();
    await qrzUpload.uploadEntries();
    await logbook.updateEntry('id0', { qrzUploaded: false });

    await qrzUpload.uploadEntries();

    expect(getState()).toMatchObject({ totalCount: 1, addedCount: 0, duplicateCount: 1 });
    expect(await countPending()).toBe(0);
  });

  test('continues after a refused entry and leaves it unmarked', async () => {
    const { qrzClient, qrzUpload, getState, countPending } = await startWithKey();
    const refusal = { reason: 'unknownEntity', detail: 'DXCC could not be determined' };
    qrzClient.findRefusal = call => (call === 'G4ABC' ? refusal : null);

    await qrzUpload.uploadEntries();

    expect(getState()).toMatchObject({
      addedCount: 2,
      refusedEntries: [{ entry: { call: 'G4ABC' }, refusal }],
    });
    expect(await countPending()).toBe(1);
  });

  test('sends only one entry of a station callsign that the logbook refuses', async () => {
    const { qrzClient, qrzUpload, getState } = await startWithKey([
      { myCall: 'W9XYZ/P' },
      { myCall: 'W9XYZ/P' },
      {},
    ]);

    await qrzUpload.uploadEntries();

    expect(qrzClient.requestCount).toBe(2);
    expect(getState().refusedEntries.map(({ refusal }) => refusal.reason)).toEqual([
      'wrongCallsign',
      'wrongCallsign',
    ]);
  });

  test.each(['invalidKey', 'noSubscription', 'unavailable'])(
    'stops at the first %s',
    async failure => {
      const { qrzClient, qrzUpload, getState, countPending } = await startWithKey();
      qrzClient.errorCode = failure;

      await qrzUpload.uploadEntries();

      expect(getState()).toMatchObject({ status: 'failed', failure });
      expect(qrzClient.requestCount).toBe(1);
      expect(await countPending()).toBe(3);
    },
  );

  test('resumes a cancelled upload without sending an entry twice', async () => {
    const { qrzClient, qrzUpload, getState, completeRequest } = await startWithKey();
    qrzClient.delayMs = REQUEST_DELAY_MS;
    void qrzUpload.uploadEntries();
    await completeRequest();
    qrzUpload.cancelUpload();
    await completeRequest();
    const cancelledState = getState();
    qrzClient.delayMs = 0;

    await qrzUpload.uploadEntries();

    expect(cancelledState).toMatchObject({ status: 'cancelled', addedCount: 1 });
    expect(getState()).toMatchObject({ status: 'finished', totalCount: 1 });
    expect(qrzClient.requestCount).toBe(3);
  });

  test('skips an entry that is deleted during the upload', async () => {
    const { logbook, qrzClient, qrzUpload, completeRequest } = await startWithKey();
    qrzClient.delayMs = REQUEST_DELAY_MS;
    const upload = qrzUpload.uploadEntries();
    await completeRequest();

    await logbook.deleteEntry('id2');
    await completeRequest();
    await upload;

    expect(qrzClient.records).toHaveLength(2);
  });

  test('sends nothing while uploads are switched off', async () => {
    const { profile, qrzClient, qrzUpload } = await startWithKey();
    await profile.update({ qrzEnabled: false });

    await qrzUpload.uploadEntries();

    expect(qrzClient.requestCount).toBe(0);
  });

  test('sends nothing in the free tier, even with a key in the keychain', async () => {
    const { platform, qrzClient } = await startWithKey();
    await platform.keyValueStore.removeItem('entitlement');
    const { services } = await startServices({ platform });

    await services.qrzUpload.uploadEntries();
    await services.qrzKey.checkKey();

    expect(qrzClient.requestCount).toBe(0);
  });

  test('sends ASCII with valid field lengths', async () => {
    const { qrzClient, qrzUpload } = await startWithKey([{ comment: 'José 日本📻' }]);

    await qrzUpload.uploadEntries();

    expect(qrzClient.records[0]).toMatch(/<COMMENT:8>Jose \?\?\? <EOR>$/);
  });
});
