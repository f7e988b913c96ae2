import fc from 'fast-check';

import { createLogEntry } from '@core/log/entry';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { FakeFileStore } from '@dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { createLogServices } from '@services/log';
import { ProfileService } from '@services/ProfileService';

export const NOW_MS = Date.UTC(2027, 0, 10, 12, 0, 0);
export const PROPERTY_OPTIONS = { seed: 73, numRuns: 300 };

export function createFields(overrides = {}) {
  return {
    call: 'K1ABC',
    grid: 'FN42',
    band: '20m',
    freqMHz: 14.0755,
    mode: 'FT8',
    qsoDateMs: Date.UTC(2027, 0, 8, 12, 0, 30),
    rstSent: '-12',
    rstRcvd: '-08',
    myCall: 'W9XYZ',
    myGrid: 'EN37',
    comment: null,
    extraFields: {},
    ...overrides,
  };
}

export function createEntry(id, overrides = {}) {
  return createLogEntry(id, createFields(overrides), NOW_MS);
}

/** An ADIF record of the default contact. A null override omits the field. */
export function createAdifRecord(overrides = {}) {
  const fields = {
    CALL: 'K1ABC',
    QSO_DATE: '20270108',
    TIME_ON: '120030',
    BAND: '20m',
    MODE: 'FT8',
    ...overrides,
  };
  const tags = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<${name}:${value.length}>${value} `);
  return `${tags.join('')}<EOR>\n`;
}

export function createAdifFile(recordCount) {
  return Array.from({ length: recordCount }, (_, index) =>
    createAdifRecord({ CALL: `K${index}A` }),
  ).join('');
}

/** Text made of the pieces that the ADIF and JSON grammars treat specially. */
export const awkwardText = fc
  .array(
    fc.oneof(
      fc.constantFrom('<', '>', '<EOR>', '<CALL:4>', '"', '\\', '{', '}', '[', ']', '\r\n', ' '),
      fc.constantFrom('é', '日本', '📻'),
      fc.string({ maxLength: 4 }),
    ),
    { maxLength: 8 },
  )
  .map(parts => `a${parts.join('')}z`);

export function splitText(text, chunkLength) {
  return Array.from({ length: Math.ceil(text.length / chunkLength) }, (_, index) =>
    text.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

export function createLogPlatform() {
  return {
    clock: new FakeClock(NOW_MS),
    databaseDriver: new FakeDatabaseDriver(),
    fileStore: new FakeFileStore(),
    keyValueStore: new FakeKeyValueStore(),
  };
}

/** Starts only the log's services. Pass an earlier result's platform to simulate a relaunch. */
export async function startLog(platform = createLogPlatform()) {
  const profile = new ProfileService(platform.keyValueStore);
  await profile.load();
  if (profile.getProfile().callsign === '') {
    await profile.update({ callsign: 'W9XYZ', grid: 'EN37' });
  }
  const { services, startOrder } = createLogServices({ platform, profile });
  for (const service of startOrder) {
    await service.start();
  }
  await waitForPromises();

  const { logbook, logTransfer } = services;
  return {
    ...services,
    platform,
    profile,
    listAll: async () => (await logbook.listEntries({}, { limit: 10_000 })).entries,
    async importText(text) {
      platform.fileStore.setPickedFile('log.adi', text);
      await logTransfer.importAdif();
      return logTransfer.store.getState();
    },
    async restoreText(text) {
      platform.fileStore.setPickedFile('backup.json', text);
      await logTransfer.prepareRestore();
      await logTransfer.confirmRestore();
      await waitForPromises();
      return logTransfer.store.getState();
    },
    getSharedText: () => platform.fileStore.sharedFiles.at(-1).text,
  };
}

export function waitForPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
