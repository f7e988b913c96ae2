import { LogRepository } from '@database/LogRepository';
import { schema } from '@database/schema';
import { NewerDatabaseError } from '@services/log/DatabaseLocator';
import {
  createAdifFile,
  createFields,
  createLogPlatform,
  startLog,
} from '@test/support/logFixtures';

async function createBackupText(contactCount) {
  const source = await startLog();
  await source.profile.update({ callsign: 'PA0ABC' });
  await source.importText(createAdifFile(contactCount));
  await source.logTransfer.createBackup();
  return source.getSharedText();
}

async function createPlatformWithSchemaVersion(schemaVersion) {
  const platform = createLogPlatform();
  const value = { schemaVersion, replacementCount: 0 };
  await platform.keyValueStore.setItem('logDatabase', JSON.stringify({ version: 1, value }));
  return platform;
}

/** The database holds one contact, which can be read again once `isCorrupt` is cleared. */
async function startCorruptLog() {
  const { logbook, platform } = await startLog();
  await logbook.addContact('old', createFields());
  platform.databaseDriver.isCorrupt = true;
  return startLog(platform);
}

afterEach(() => jest.restoreAllMocks());

describe('schema versions', () => {
  test('does not open a database that a newer release has migrated', async () => {
    const platform = await createPlatformWithSchemaVersion(schema.version + 1);
    const createAdapter = jest.spyOn(platform.databaseDriver, 'createAdapter');

    const { logbook } = await startLog(platform);

    await expect(logbook.countEntries()).rejects.toThrow(NewerDatabaseError);
    expect(createAdapter).not.toHaveBeenCalled();
  });

  test('does not restore over a database that a newer release has migrated', async () => {
    const log = await startLog(await createPlatformWithSchemaVersion(schema.version + 1));

    const state = await log.restoreText(await createBackupText(1));

    expect(state).toMatchObject({ status: 'failed', cause: 'newerDatabase' });
  });

  test('does not migrate a database until its new version is recorded', async () => {
    const platform = await createPlatformWithSchemaVersion(schema.version - 1);
    platform.keyValueStore.writeError = new Error('disk full');
    const createAdapter = jest.spyOn(platform.databaseDriver, 'createAdapter');

    await startLog(platform);

    expect(createAdapter).not.toHaveBeenCalled();
  });

  test('records the schema version that it opens a database with', async () => {
    const { platform } = await startLog(await createPlatformWithSchemaVersion(schema.version - 1));

    const { value } = JSON.parse(await platform.keyValueStore.getItem('logDatabase'));

    expect(value.schemaVersion).toBe(schema.version);
  });
});

describe('a corrupt database', () => {
  test('is replaced by a restore, also after a relaunch', async () => {
    const log = await startCorruptLog();

    const state = await log.restoreText(await createBackupText(3));

    expect(state.status).toBe('restored');
    expect(log.profile.getProfile().callsign).toBe('PA0ABC');
    expect(log.worked.store.getState().statistics.contactCount).toBe(3);
    expect(await (await startLog(log.platform)).logbook.countEntries()).toBe(3);
  });

  test('is replaced when it opens but its rows cannot be read', async () => {
    const backup = await createBackupText(3);
    const log = await startLog();
    const repository = await log.logDatabase.getRepository();
    for (const method of ['scanSummaries', 'insertEntries']) {
      jest.spyOn(repository, method).mockRejectedValue(new Error('disk image is malformed'));
    }

    await log.restoreText(backup);

    expect(await log.logbook.countEntries()).toBe(3);
  });

  test('loses no contact that was completed before the restore', async () => {
    const log = await startCorruptLog();
    await log.logbook.addContact('new', createFields({ call: 'G4NEW' }));

    await log.restoreText(await createBackupText(3));

    expect(await log.logbook.findEntry('new')).toMatchObject({ call: 'G4NEW' });
    expect(log.logbook.store.getState().unsavedContacts).toEqual([]);
  });

  test.each([
    ['the new database', 'databaseDriver', 'flushError'],
    ['the name of the new database', 'keyValueStore', 'writeError'],
  ])('stays in use if %s cannot be stored', async (_, member, failure) => {
    const backup = await createBackupText(3);
    const log = await startCorruptLog();
    log.platform[member][failure] = new Error('disk full');

    const state = await log.restoreText(backup);
    log.platform[member][failure] = null;
    log.platform.databaseDriver.isCorrupt = false;

    expect(state.status).toBe('failed');
    expect(log.profile.getProfile().callsign).toBe('W9XYZ');
    expect(await log.listAll()).toMatchObject([{ id: 'old' }]);
  });

  test('is replaced by the second backup alone after a failed restore', async () => {
    const backups = [await createBackupText(3), await createBackupText(2)];
    const log = await startCorruptLog();
    jest.spyOn(LogRepository.prototype, 'commitManifest').mockRejectedValueOnce(new Error('full'));
    await log.restoreText(backups[0]);

    await log.restoreText(backups[1]);

    expect(await log.logbook.countEntries()).toBe(2);
  });
});
