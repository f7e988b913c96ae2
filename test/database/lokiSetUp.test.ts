import { Database } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { LogRepository } from '@database/LogRepository';

logger.silence();

/** A LokiJS database whose persistence adapter records deletions. */
function createLokiDriver() {
  let storedText = null;
  const persistence = {
    loadDatabase: (_name, callback) => callback(storedText),
    saveDatabase(_name, text, callback) {
      storedText = text;
      callback();
    },
    deleteDatabase: jest.fn((_name, callback) => callback()),
  };
  const driver = {
    persistence,
    adapter: null,
    createAdapter(options) {
      driver.adapter = new LokiJSAdapter({
        ...options,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: false, adapter: persistence },
      });
      return driver.adapter;
    },
  };
  return driver;
}

async function createDriverWithoutSchemaVersion() {
  const driver = createLokiDriver();
  await LogRepository.open(driver, '');
  const { adapter } = new Database({ adapter: driver.adapter, modelClasses: [] });
  await adapter.removeLocal('_loki_schema_version');
  await adapter.unsafeExecute({ loki: loki => loki.saveDatabase() });
  driver.persistence.deleteDatabase.mockClear();
  return driver;
}

test('sets up a new database without deleting it first', async () => {
  const driver = createLokiDriver();

  await LogRepository.open(driver, '');

  expect(driver.persistence.deleteDatabase).not.toHaveBeenCalled();
});

test('refuses a database that has tables and no schema version, and keeps it', async () => {
  const driver = await createDriverWithoutSchemaVersion();

  await expect(LogRepository.open(driver, '')).rejects.toThrow('no schema version');

  expect(driver.persistence.deleteDatabase).not.toHaveBeenCalled();
});
