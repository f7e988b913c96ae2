import { RETRY_INTERVAL_MS } from '@services/log/LogbookService';
import {
  createFields,
  createLogPlatform,
  NOW_MS,
  startLog,
  waitForPromises,
} from '@test/support/logFixtures';

const DISK_FULL = new Error('disk full');

test('adds a contact once however often its id is passed', async () => {
  const { logbook, listAll } = await startLog();

  await Promise.all([
    logbook.addContact('a', createFields()),
    logbook.addContact('a', createFields()),
  ]);
  await logbook.addContact('a', createFields({ rstSent: '+01' }));

  expect(await listAll()).toMatchObject([{ id: 'a', rstSent: '-12' }]);
});

test('does not bring back a deleted contact that is passed again', async () => {
  const { logbook, listAll } = await startLog();
  await logbook.addContact('a', createFields());
  await logbook.deleteEntry('a');

  await logbook.addContact('a', createFields());

  expect(await listAll()).toEqual([]);
});

test('exports the station and park of the time of the contact', async () => {
  const { logbook, logTransfer, profile, getSharedText } = await startLog();
  await profile.update({ parkReference: 'US-0001' });
  await logbook.addContact('a', createFields());
  await profile.update({ parkReference: '', callsign: 'PA0ABC', grid: 'JO22' });

  await logTransfer.exportAdif();

  expect(getSharedText()).toContain(
    '<STATION_CALLSIGN:5>W9XYZ <MY_GRIDSQUARE:4>EN37 <MY_SIG:4>POTA <MY_SIG_INFO:7>US-0001 <EOR>',
  );
});

test.each(['writeError', 'flushError'])(
  'reports a contact after a %s and retries it',
  async failure => {
    const { logbook, platform, listAll } = await startLog();
    platform.databaseDriver[failure] = DISK_FULL;

    await logbook.addContact('a', createFields());
    const stateAfterFailure = logbook.store.getState();
    platform.databaseDriver[failure] = null;
    await platform.clock.advance(RETRY_INTERVAL_MS);
    await waitForPromises();

    expect(stateAfterFailure).toMatchObject({
      unsavedContacts: [{ id: 'a' }],
      saveError: 'disk full',
    });
    expect(logbook.store.getState().unsavedContacts).toEqual([]);
    expect(await listAll()).toHaveLength(1);
  },
);

test('writes an unsaved contact after a relaunch', async () => {
  const { logbook, platform } = await startLog();
  platform.databaseDriver.writeError = DISK_FULL;
  await logbook.addContact('a', createFields());
  platform.databaseDriver.writeError = null;

  const relaunched = await startLog(platform);

  expect(await relaunched.listAll()).toMatchObject([{ id: 'a' }]);
});

test('logs a contact when only the journal cannot be written', async () => {
  const { logbook, platform, listAll } = await startLog();
  platform.keyValueStore.writeError = DISK_FULL;

  await logbook.addContact('a', createFields());

  expect(await listAll()).toHaveLength(1);
});

test('keeps contacts while the database cannot be opened, and stores them once it can', async () => {
  const platform = createLogPlatform();
  platform.databaseDriver.openError = new Error('database is locked');
  const { logbook, worked } = await startLog(platform);
  await logbook.addContact('a', createFields());
  const markWhileClosed = worked.getMark('K1ABC', null);

  platform.databaseDriver.openError = null;
  await logbook.retryUnsavedContacts();
  await waitForPromises();

  expect(markWhileClosed).toBeNull();
  expect(worked.store.getState().statistics.contactCount).toBe(1);
});

test('keeps a deleted entry as a tombstone with a later updatedAtMs', async () => {
  const { logbook, platform } = await startLog();
  await logbook.addContact('a', createFields());
  platform.clock.stepWallTime(-60_000);

  await logbook.deleteEntry('a');

  const { entries } = await logbook.listEntries({ includeDeleted: true });
  expect(entries).toMatchObject([{ id: 'a', deleted: true, updatedAtMs: NOW_MS + 1 }]);
  expect(await logbook.findEntry('a')).toBeNull();
});

test('keeps the QRZ state of an edited entry', async () => {
  const { logbook } = await startLog();
  await logbook.addContact('a', createFields());
  await logbook.updateEntry('a', { qrzUploaded: true, qrzLogId: '42' });

  await logbook.saveEntry('a', createFields({ comment: 'Edited' }));

  expect(await logbook.findEntry('a')).toMatchObject({
    comment: 'Edited',
    qrzUploaded: true,
    qrzLogId: '42',
  });
});

test('keeps the contacts of a journal that could not be read at launch', async () => {
  const { logbook, platform } = await startLog();
  platform.databaseDriver.writeError = new Error('disk full');
  await logbook.addContact('a', createFields());
  platform.databaseDriver.writeError = null;
  const getItem = platform.keyValueStore.getItem.bind(platform.keyValueStore);
  const spy = jest.spyOn(platform.keyValueStore, 'getItem');
  spy.mockImplementation(key =>
    key === 'pendingContacts' ? Promise.reject(new Error('I/O error')) : getItem(key),
  );
  await (await startLog(platform)).logbook.addContact('b', createFields({ call: 'G4ABC' }));
  spy.mockRestore();

  const relaunched = await startLog(platform);

  expect(await relaunched.logbook.countEntries()).toBe(2);
});
