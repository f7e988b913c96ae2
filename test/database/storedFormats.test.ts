import { readFileSync } from 'node:fs';
import path from 'node:path';

import { appSchema, Database, tableSchema } from '@nozbe/watermelondb';

import { BACKUP_VERSION } from '@core/backup/backupFormat';
import { LogRepository } from '@database/LogRepository';
import { migrations, schema } from '@database/schema';
import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { createLogPlatform, startLog } from '@test/support/logFixtures';

function readFixture(name) {
  return readFileSync(path.join(__dirname, '../fixtures/log', name), 'utf8');
}

function listVersions(currentVersion) {
  return Array.from({ length: currentVersion }, (_, index) => index + 1);
}

/** Creates the database as the release with that schema version left it. */
async function createStoredDatabase(version) {
  const { table, rows, localStorage } = JSON.parse(readFixture(`database-v${version}.json`));
  const oldSchema = appSchema({ version, tables: [tableSchema(table)] });
  const adapter = new FakeDatabaseDriver().createAdapter({ schema: oldSchema });
  const database = new Database({ adapter, modelClasses: [] });
  await database.adapter.batch(rows.map(row => ['create', table.name, row]));
  await database.adapter.setLocal('manifest', localStorage.manifest);
  await database.adapter.unsafeExecute({ loki: loki => loki.saveDatabase() });
  return adapter;
}

const EXPECTED_ENTRIES = JSON.parse(readFixture('entries.json'));

test.each(listVersions(schema.version))('opens a database of version %i', async version => {
  const adapter = await (await createStoredDatabase(version)).testClone({ schema, migrations });

  const repository = await LogRepository.open({ createAdapter: () => adapter }, '');

  expect((await repository.fetchPage({}, 10)).entries).toEqual(EXPECTED_ENTRIES);
});

test('the newest database fixture has the columns of the current schema', () => {
  const { table } = JSON.parse(readFixture(`database-v${schema.version}.json`));

  expect(schema.tables[table.name].columnArray).toEqual(table.columns);
});

test.each(listVersions(BACKUP_VERSION))('restores a backup of version %i', async version => {
  const { restoreText, listAll, profile } = await startLog();

  await restoreText(readFixture(`backup-v${version}.json`));

  expect(await listAll()).toEqual(EXPECTED_ENTRIES);
  expect(profile.getProfile()).toMatchObject({ callsign: 'PA0ABC', watchdogMin: 9 });
});

test('stores the contacts of a version 1 journal', async () => {
  const platform = createLogPlatform();
  await platform.keyValueStore.setItem('pendingContacts', readFixture('pending-contacts-v1.json'));

  const { listAll } = await startLog(platform);

  expect(await listAll()).toEqual(EXPECTED_ENTRIES);
});
