import { MAX_ADIF_MEGABYTES } from '@services/log/AdifImport';
import {
  createAdifFile,
  createAdifRecord,
  createFields,
  startLog,
} from '@test/support/logFixtures';

test.each([
  [{ TIME_ON: '000100' }, 0],
  [{ QSO_DATE: '20270108', TIME_ON: '235700', CALL: 'k1abc', BAND: '20M' }, 0],
  [{ TIME_ON: '000100', MODE: 'MFSK', SUBMODE: 'FT4' }, 0],
  [{ TIME_ON: '000101' }, 1],
  [{ TIME_ON: '000100', BAND: '40m' }, 1],
  [{ TIME_ON: '000100', MODE: 'FT8' }, 1],
])('against an FT4 entry at 23:59:00 the day before, %j adds %i', async (fields, expected) => {
  const { logbook, importText } = await startLog();
  await logbook.addContact(
    'a',
    createFields({ mode: 'FT4', qsoDateMs: Date.UTC(2027, 0, 8, 23, 59) }),
  );

  const { summary } = await importText(
    createAdifRecord({ QSO_DATE: '20270109', MODE: 'FT4', ...fields }),
  );

  expect(summary.addedCount).toBe(expected);
});

test('counts skipped records by reason', async () => {
  const { importText } = await startLog();
  const records = [{}, {}, { CALL: null }, { QSO_DATE: '20271301' }].map(createAdifRecord);

  const { summary } = await importText(`\ufeff${records.join('')}<CALL:5>G4ABC`);

  expect(summary).toMatchObject({
    addedCount: 1,
    skippedCount: 4,
    skippedByReason: { duplicate: 1, noCallsign: 1, invalidDate: 1, damaged: 1 },
  });
  expect(summary.invalidRecords.map(record => record.recordNumber)).toEqual([3, 4, 5]);
});

test('does not count a deleted entry as a duplicate', async () => {
  const { logbook, importText } = await startLog();
  await logbook.addContact('a', createFields());
  await logbook.deleteEntry('a');

  expect((await importText(createAdifRecord())).summary.addedCount).toBe(1);
});

test('imports Latin-1 text and counts the records with replaced characters', async () => {
  const { importText } = await startLog();
  const text = createAdifRecord({ NAME: 'José' }) + createAdifRecord({ CALL: 'G4ABC' });

  const { summary } = await importText(Buffer.from(text, 'latin1'));

  expect(summary).toMatchObject({ addedCount: 2, replacedCharacterRecordCount: 1 });
});

test('keeps multi-byte characters that span two reads', async () => {
  const { importText, listAll } = await startLog();
  const notes = '日本語'.repeat(20_000);

  await importText(createAdifRecord({ NOTES: notes }));

  expect((await listAll())[0].extraFields.NOTES).toBe(notes);
});

test('completes a cancelled import on the second run, without duplicates', async () => {
  const { logbook, logTransfer, importText } = await startLog();
  const text = createAdifFile(2000);
  const unsubscribe = logTransfer.store.subscribe(
    state => state.percent > 0 && logTransfer.cancelJob(),
  );
  const first = (await importText(text)).summary;
  unsubscribe();

  const second = (await importText(text)).summary;

  expect(first.isCancelled).toBe(true);
  expect(first.addedCount).toBeGreaterThan(0);
  expect(second).toMatchObject({
    skippedCount: first.addedCount,
    addedCount: 2000 - first.addedCount,
  });
  expect(await logbook.countEntries()).toBe(2000);
});

test('completes a failed import on the second run, without duplicates', async () => {
  const { logbook, platform, importText } = await startLog();
  Object.assign(platform.databaseDriver, {
    writeError: new Error('disk full'),
    allowedWriteCount: 1,
  });
  const first = await importText(createAdifFile(300));
  platform.databaseDriver.writeError = null;

  await importText(createAdifFile(300));

  expect(first).toMatchObject({ status: 'failed', message: 'disk full' });
  expect(await logbook.countEntries()).toBe(300);
});

test('yields to timers during a long import', async () => {
  const { platform, importText } = await startLog();
  let nowMs = 0;
  platform.clock.getMonotonicTimeMs = () => (nowMs += 100);
  platform.clock.startTimer = jest.fn(callback => setImmediate(callback));

  await importText(createAdifFile(1000));

  expect(platform.clock.startTimer).toHaveBeenCalledWith(expect.any(Function), 0);
});

test.each([
  ['an empty file', '', /empty/],
  ['CSV', 'call,band\nK1ABC,20m\n', /no ADIF records/],
  ['ADX', '<?xml version="1.0"?><ADX><RECORD><CALL>K1ABC</CALL></RECORD></ADX>', /ADX/],
])('rejects %s with its cause', async (_, text, expected) => {
  const { importText } = await startLog();

  expect((await importText(text)).message).toMatch(expected);
});

test('rejects a file over the size limit without reading it', async () => {
  const { logTransfer, platform } = await startLog();
  const readBytes = jest.fn();
  platform.fileStore.pickedFile = {
    name: 'a.adi',
    sizeBytes: MAX_ADIF_MEGABYTES * 1e6 + 1,
    readBytes,
  };

  await logTransfer.importAdif();

  expect(logTransfer.store.getState().message).toBe(
    'This file is 501 MB, and the limit is 500 MB.',
  );
  expect(readBytes).not.toHaveBeenCalled();
});

test('exports only the entries that match the filter', async () => {
  const { logTransfer, importText, getSharedText } = await startLog();
  await importText(createAdifRecord() + createAdifRecord({ CALL: 'G4ABC', BAND: '40m' }));
  logTransfer.setExportFilterAllowed(true);

  await logTransfer.exportAdif({ band: '40m' });

  expect(getSharedText().match(/<CALL:5>\w+/g)).toEqual(['<CALL:5>G4ABC']);
});

test('shares nothing when the file cannot be written', async () => {
  const { logTransfer, platform } = await startLog();
  platform.fileStore.writeError = new Error('disk full');

  await logTransfer.exportAdif();

  expect(logTransfer.store.getState()).toMatchObject({ status: 'failed', kind: 'export' });
  expect(platform.fileStore.sharedFiles).toEqual([]);
});

test.each([
  ['two contacts with one station', createAdifRecord({ TIME_ON: '180000' })],
  ['a contact and the header of an appended file', `<EOH>${createAdifRecord({ CALL: 'G4ABC' })}`],
])('reports a missing <EOR> between %s', async (_, nextText) => {
  const { importText } = await startLog();

  const { summary } = await importText(createAdifRecord().replace('<EOR>', '') + nextText);

  expect(summary.skippedByReason).toEqual({ damaged: 1 });
});

test('takes a band without its unit as that band', async () => {
  const { importText } = await startLog();

  const { summary } = await importText(createAdifRecord() + createAdifRecord({ BAND: '20' }));

  expect(summary.skippedByReason).toEqual({ duplicate: 1 });
});

test('makes a long import durable in parts', async () => {
  const { importText, platform } = await startLog();
  const flush = jest.spyOn(platform.databaseDriver, 'flush');

  await importText(createAdifFile(4500));

  expect(flush).toHaveBeenCalledTimes(3);
});
