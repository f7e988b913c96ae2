import { createAdifRecord, createFields } from '@test/support/logFixtures';
import { startSyncDevice, syncInOrder } from '@test/support/pro';

const ADIF_TEXT = createAdifRecord() + createAdifRecord({ CALL: 'PJ4/G4ABC', BAND: '1.25m' });
const IMPORTED_CALLS = ['K1ABC', 'PJ4/G4ABC'];

/** Returns two devices that have not synced. `phone` has imported `ADIF_TEXT`. */
async function startAfterImport() {
  const files = new Map();
  const phone = await startSyncDevice(files);
  const tablet = await startSyncDevice(files);
  await phone.importText(ADIF_TEXT);
  const { id } = (await phone.listAll()).find(entry => entry.call === 'K1ABC');
  return { phone, tablet, id };
}

test('keeps one entry of a contact that two devices imported', async () => {
  const { phone, tablet } = await startAfterImport();
  await tablet.importText(createAdifRecord({ CALL: 'JA1XYZ' }) + ADIF_TEXT);

  await syncInOrder(phone, tablet, phone);

  expect(await phone.listCalls()).toEqual(['JA1XYZ', ...IMPORTED_CALLS]);
  expect(await tablet.listAll()).toEqual(expect.arrayContaining(await phone.listAll()));
});

test('keeps an edit when another device imports the contact later', async () => {
  const { phone, tablet, id } = await startAfterImport();
  await phone.logbook.saveEntry(id, createFields({ comment: 'Edited' }));
  tablet.platform.clock.stepWallTime(86_400_000);
  await tablet.importText(ADIF_TEXT);

  await syncInOrder(tablet, phone, tablet);

  expect((await tablet.logbook.findEntry(id)).comment).toBe('Edited');
});

test('keeps a contact that is imported again after its deletion was synced', async () => {
  const { phone, tablet, id } = await startAfterImport();
  await phone.logbook.deleteEntry(id);
  await syncInOrder(phone, tablet);

  await tablet.importText(ADIF_TEXT);
  await syncInOrder(tablet, phone, tablet);

  expect(await phone.listCalls()).toEqual(IMPORTED_CALLS);
  expect(await tablet.listCalls()).toEqual(IMPORTED_CALLS);
});

test('does not overwrite an imported entry that was edited into another contact', async () => {
  const { phone, id } = await startAfterImport();
  await phone.logbook.updateEntry(id, { call: 'JA1XYZ' });

  await phone.importText(ADIF_TEXT);

  expect(await phone.listCalls()).toEqual(['JA1XYZ', ...IMPORTED_CALLS]);
});

test('skips a contact that sync delivers during the import', async () => {
  const { phone, tablet } = await startAfterImport();
  await syncInOrder(phone, tablet);
  // The import's scan for duplicates finds nothing, as if it had run before the pass.
  const repository = await tablet.logDatabase.getRepository();
  jest.spyOn(repository, 'scanSummaries').mockResolvedValueOnce(undefined);

  const { summary } = await tablet.importText(ADIF_TEXT);

  expect(summary).toMatchObject({ addedCount: 0, skippedByReason: { duplicate: 2 } });
  expect(await tablet.listCalls()).toEqual(IMPORTED_CALLS);
});

test('syncs an imported contact whose mode cannot be part of an id', async () => {
  const { phone, tablet } = await startAfterImport();
  await phone.importText(createAdifRecord({ CALL: 'JA1XYZ', MODE: 'VARA "HF"' }));

  await syncInOrder(phone, tablet);

  expect(await tablet.listCalls()).toContain('JA1XYZ');
});
