import {
  createAdifFile,
  createAdifRecord,
  createFields,
  startLog,
  waitForPromises,
} from '@test/support/logFixtures';

const DISK_FULL = new Error('disk full');

async function createBackupText(adifText, profileChanges = {}) {
  const source = await startLog();
  await source.profile.update({ callsign: 'PA0ABC', grid: 'JO22', ...profileChanges });
  await source.importText(adifText);
  await source.logTransfer.createBackup();
  return source.getSharedText();
}

async function startLogWithOneEntry() {
  const log = await startLog();
  await log.logbook.addContact('old', createFields({ call: 'G4OLD' }));
  return log;
}

async function summarizeData(log) {
  const { callsign } = log.profile.getProfile();
  return {
    callsign,
    count: await log.logbook.countEntries(),
    mark: log.worked.getMark('G4OLD', null),
  };
}

const OLD_DATA = { callsign: 'W9XYZ', count: 1, mark: 'worked' };

test('an SSB record survives import, backup, restore and export unchanged', async () => {
  const fields = {
    MODE: 'SSB',
    RST_SENT: '59',
    STATION_CALLSIGN: 'W9XYZ',
    NAME: 'José',
    MY_SIG_INFO: 'US-0001',
  };
  const backup = await createBackupText(createAdifRecord(fields));
  const log = await startLogWithOneEntry();

  await log.restoreText(backup);
  await log.logTransfer.exportAdif();

  expect(log.getSharedText().split('<EOH>')[1].trim()).toBe(createAdifRecord(fields).trim());
});

test('replaces the log, the marks and the profile, also after a relaunch', async () => {
  const log = await startLogWithOneEntry();

  await log.restoreText(await createBackupText(createAdifFile(3)));

  const expected = { callsign: 'PA0ABC', count: 3, mark: 'newCountry' };
  expect(await summarizeData(log)).toEqual(expected);
  expect(await summarizeData(await startLog(log.platform))).toEqual(expected);
});

test('restores a backup over the entries that it was made from', async () => {
  const log = await startLogWithOneEntry();
  const expected = await log.listAll();
  await log.logTransfer.createBackup();
  await log.logbook.deleteEntry('old');

  await log.restoreText(log.getSharedText());

  expect(await log.listAll()).toEqual(expected);
});

test('changes nothing before the confirmation', async () => {
  const log = await startLogWithOneEntry();
  log.platform.fileStore.setPickedFile('backup.json', await createBackupText(createAdifFile(3)));

  await log.logTransfer.prepareRestore();

  expect(log.logTransfer.store.getState()).toMatchObject({
    currentCount: 1,
    backup: { contactCount: 3 },
  });
  expect(await summarizeData(log)).toEqual(OLD_DATA);
});

test('switches on no reporting, presence, sync or automation, and stores no unknown key', async () => {
  const switches = ['pskReportingOn', 'presenceOn', 'syncEnabled', 'qrzEnabled', 'autoReply'];
  const backup = JSON.parse(
    await createBackupText(createAdifFile(1), Object.fromEntries(switches.map(key => [key, true]))),
  );
  backup.profile.pro = true;
  backup.entitlement = { pro: true };
  const log = await startLog();

  const state = await log.restoreText(JSON.stringify(backup));

  expect(state.status).toBe('restored');
  expect(switches.filter(key => log.profile.getProfile()[key])).toEqual([]);
  expect([...log.platform.keyValueStore.items.values()].join()).not.toContain('"pro"');
});

test('leaves either all old or all new data, whichever database write fails', async () => {
  const backup = await createBackupText(createAdifFile(150));
  const statuses = new Set();

  for (let allowedWriteCount = 0; allowedWriteCount < 12; allowedWriteCount++) {
    const log = await startLogWithOneEntry();
    Object.assign(log.platform.databaseDriver, { writeError: DISK_FULL, allowedWriteCount });
    const { status } = await log.restoreText(backup);
    log.platform.databaseDriver.writeError = null;

    statuses.add(status);
    expect(await summarizeData(await startLog(log.platform))).toEqual(
      status === 'failed' ? OLD_DATA : { callsign: 'PA0ABC', count: 150, mark: 'newCountry' },
    );
  }

  expect(statuses).toEqual(new Set(['failed', 'restored']));
});

test.each([
  ['the database cannot be flushed', 'databaseDriver', 'flushError'],
  ['the profile cannot be stored', 'keyValueStore', 'writeError'],
])('keeps the old data when %s', async (_, member, failure) => {
  const backup = await createBackupText(createAdifFile(3));
  const log = await startLogWithOneEntry();
  log.platform[member][failure] = DISK_FULL;

  const state = await log.restoreText(backup);
  log.platform[member][failure] = null;

  expect(state.status).toBe('failed');
  expect(await summarizeData(log)).toEqual(OLD_DATA);
  expect(await summarizeData(await startLog(log.platform))).toEqual(OLD_DATA);
});

test('keeps the old data when the restore is cancelled', async () => {
  const backup = await createBackupText(createAdifFile(500));
  const log = await startLogWithOneEntry();
  log.logTransfer.store.subscribe(({ kind, percent }) => {
    if (kind === 'restore' && percent > 0) {
      log.logTransfer.cancelJob();
    }
  });

  await log.restoreText(backup);

  expect(await summarizeData(log)).toEqual(OLD_DATA);
});

test('applies the profile at the next launch if the process ended before storing it', async () => {
  const backup = await createBackupText(createAdifFile(3));
  const log = await startLogWithOneEntry();
  const setItem = jest.spyOn(log.platform.keyValueStore, 'setItem');
  setItem.mockImplementation(() => new Promise(() => {}));
  log.restoreText(backup);
  await waitForPromises();
  setItem.mockRestore();

  const relaunched = await startLog(log.platform);

  expect(await summarizeData(relaunched)).toMatchObject({ callsign: 'PA0ABC', count: 3 });
});

test('keeps a contact that is completed during the restore', async () => {
  const backup = await createBackupText(createAdifFile(500));
  const log = await startLog();
  log.logTransfer.store.subscribe(({ kind, percent }) => {
    if (kind === 'restore' && percent > 0) {
      log.logbook.addContact('new', createFields());
    }
  });

  await log.restoreText(backup);

  expect(await log.logbook.findEntry('new')).not.toBeNull();
  expect(log.worked.store.getState().statistics.contactCount).toBe(501);
});

test('completes the restore if neither the profile nor the rollback can be stored', async () => {
  const backup = await createBackupText(createAdifFile(3));
  const log = await startLogWithOneEntry();
  const setItem = jest.spyOn(log.platform.keyValueStore, 'setItem').mockImplementation(() => {
    log.platform.databaseDriver.flushError = DISK_FULL;
    return Promise.reject(DISK_FULL);
  });

  const state = await log.restoreText(backup);
  setItem.mockRestore();
  log.platform.databaseDriver.flushError = null;

  const expected = { callsign: 'PA0ABC', count: 3, mark: 'newCountry' };
  expect(state.status).toBe('restored');
  expect(await summarizeData(log)).toEqual(expected);
  expect(await summarizeData(await startLog(log.platform))).toEqual(expected);
});
