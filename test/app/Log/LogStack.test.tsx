import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BACKUP_FOOTER, formatBackupEntry, formatBackupHeader } from '@core/backup/backupFormat';
import { BATCH_SIZE } from '@database/LogRepository';
import { schema } from '@database/schema';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { createEntry, createFields, NOW_MS } from '@test/support/logFixtures';
import { findEntryRow, renderLog, selectMenuItem } from '@test/support/logScreen';
import { resetWindow, setWindow } from '@test/support/windowDimensions';

afterEach(resetWindow);

/** A file whose first read returns `recordCount` records and whose second never completes. */
function createStalledAdifFile(recordCount) {
  const records = Array.from(
    { length: recordCount },
    (_, index) =>
      `<CALL:5>K1ABC<BAND:3>20m<MODE:3>FT8<QSO_DATE:8>${2026 - Math.floor(index / 10)}061${index % 10}<TIME_ON:4>1200<EOR>`,
  );
  const bytes = new TextEncoder().encode(records.join(''));
  return {
    name: 'log.adi',
    sizeBytes: 1_000_000,
    readBytes: offset => (offset === 0 ? Promise.resolve(bytes) : new Promise(() => {})),
  };
}

/** `user.paste` yields outside `act`, while the count of matches is still arriving. */
function enterSearchText(text) {
  fireEvent.changeText(screen.getByLabelText('Search the log'), text);
}

function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

async function openEditor(user, call) {
  await user.press(await findEntryRow(call));
  await screen.findByLabelText('Callsign');
}

async function replaceText(user, label, text) {
  await user.clear(screen.getByLabelText(label));
  await user.paste(screen.getByLabelText(label), text);
}

test('groups entries by UTC day', async () => {
  await renderLog([
    { qsoDateMs: Date.UTC(2027, 0, 10, 0, 0) },
    { qsoDateMs: Date.UTC(2027, 0, 9, 23, 59) },
    { qsoDateMs: Date.UTC(2026, 5, 27) },
  ]);

  for (const name of ['Today', 'Yesterday', 'Saturday 27 June 2026']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('lists only the entries that match the search', async () => {
  await renderLog([{ call: 'K1ABC' }, { call: 'PJ4/K1ABC' }]);

  enterSearchText('4/k');

  expect(await screen.findByText('1 contact found')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^K1ABC,/ })).toBeNull();
});

test('opens the statistics from the totals', async () => {
  const { user } = await renderLog([{ band: '40m' }, { band: '40m', call: 'G4ABC' }]);

  await user.press(await screen.findByRole('button', { name: /Contacts 2, Countries 2, Grids 1/ }));

  expect(await screen.findByLabelText('40 m: 2 contacts')).toBeOnTheScreen();
  expect(screen.getByLabelText('January: 2 contacts')).toBeOnTheScreen();
});

test('adds a manual entry on the band of its frequency', async () => {
  const { user } = await renderLog();
  await pressButton(user, 'Add contact');

  await replaceText(user, 'Callsign', 'g4abc');
  await replaceText(user, 'Frequency (MHz)', '7,074');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: /^G4ABC, 40 m, FT8/ })).toBeOnTheScreen();
});

test('shows an invalid grid beside its field and saves nothing', async () => {
  const { user, services } = await renderLog([{}]);
  await openEditor(user, 'K1ABC');

  await replaceText(user, 'Grid', 'ZZ99');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Use a grid like FN42 or FN42hk.')).toBeOnTheScreen();
  expect((await services.logbook.findEntry('id0')).grid).toBe('FN42');
});

test('keeps the typed text when saving fails', async () => {
  const { user, platform } = await renderLog([{}]);
  await openEditor(user, 'K1ABC');
  await replaceText(user, 'Comment', 'Long path');
  platform.databaseDriver.writeError = new Error('disk full');

  await pressButton(user, 'Save');

  expect(await screen.findByText('The contact was not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Long path');
});

test('deletes an entry only after the confirmation', async () => {
  const { user, services } = await renderLog([{}]);
  await openEditor(user, 'K1ABC');

  await pressButton(user, 'Delete contact');
  const countBeforeConfirmation = await services.logbook.countEntries();
  await pressButton(user, 'Delete');

  expect(countBeforeConfirmation).toBe(1);
  expect(await screen.findByText('No contacts yet.')).toBeOnTheScreen();
});

test('shows a contact whose write failed until a retry stores it', async () => {
  const { user, platform, services } = await renderLog();
  platform.databaseDriver.writeError = new Error('disk full');
  await act(() => services.logbook.addContact('a', createFields()));
  platform.databaseDriver.writeError = null;
  expect(screen.getByText('K1ABC not in the log yet')).toBeOnTheScreen();

  await pressButton(user, 'Retry');

  expect(await findEntryRow('K1ABC')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('K1ABC not in the log yet')).toBeNull());
});

test('offers to open the database again after a failure', async () => {
  const platform = createTestPlatform();
  platform.databaseDriver.openError = new Error('database is locked');
  const { user } = await renderLog([], { platform });
  await screen.findByText('The log could not be read');
  platform.databaseDriver.openError = null;

  await pressButton(user, 'Try again');

  expect(await screen.findByText('No contacts yet.')).toBeOnTheScreen();
});

test('restores a backup over a corrupt database', async () => {
  const platform = createTestPlatform();
  platform.databaseDriver.isCorrupt = true;
  const header = formatBackupHeader({ callsign: 'PA0ABC', grid: 'JO22' }, NOW_MS);
  const backup = header + formatBackupEntry(createEntry('a'), 0) + BACKUP_FOOTER;
  platform.fileStore.setPickedFile('backup.json', backup);
  const { user } = await renderLog([], { platform });

  await user.press(await screen.findByRole('button', { name: 'Restore a backup' }));
  await user.press(await screen.findByRole('button', { name: 'Replace log and settings' }));
  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await findEntryRow('K1ABC')).toBeOnTheScreen();
});

test('asks for an update when a newer release has migrated the database', async () => {
  const platform = createTestPlatform();
  const value = { schemaVersion: schema.version + 1, replacementCount: 0 };
  await platform.keyValueStore.setItem('logDatabase', JSON.stringify({ version: 1, value }));

  await renderLog([], { platform });

  expect(await screen.findByText('Update Faintwave to open your log')).toBeOnTheScreen();
});

test('shortens the search placeholder with large text', async () => {
  await setWindow({ fontScale: 2 });

  await renderLog();

  expect(screen.getByPlaceholderText('Search')).toBeOnTheScreen();
});

describe('rotation', () => {
  test('keeps the search when the layout becomes wide', async () => {
    await renderLog([{ call: 'K1ABC' }, { call: 'G4ABC' }]);
    enterSearchText('G4');
    await screen.findByText('1 contact found');

    await setWindow({ width: 1180 });

    expect(screen.getByLabelText('Search the log')).toHaveDisplayValue('G4');
    expect(await screen.findByText('1 contact found')).toBeOnTheScreen();
  });

  test('counts the rows that it lists during an import into an empty log', async () => {
    const { user, platform, services } = await renderLog();
    platform.fileStore.pickedFile = createStalledAdifFile(BATCH_SIZE + 10);
    await user.press(await screen.findByRole('button', { name: 'Import a log' }));
    await waitFor(async () => expect(await services.logbook.countEntries()).toBe(BATCH_SIZE));

    await setWindow({ width: 1180 });

    const name = `Statistics: Contacts ${BATCH_SIZE}, Countries 1, Grids 0`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('keeps the export sheet open when the layout becomes wide', async () => {
    const { user } = await renderLog([{}]);
    await selectMenuItem(user, 'Export ADIF');
    await screen.findByRole('button', { name: 'More scopes with Pro' });

    await setWindow({ width: 1180 });

    expect(await screen.findByText('By month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'More scopes with Pro' })).toBeOnTheScreen();
  });
});
