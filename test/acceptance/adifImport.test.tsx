import { screen } from '@testing-library/react-native';

import { createAdifRecord } from '@test/support/logFixtures';
import { findEntryRow, renderLog, selectMenuItem } from '@test/support/logScreen';

test('adds two new contacts and skips the one that is already in the log', async () => {
  const { user, platform, services } = await renderLog([{ call: 'K1ABC' }]);
  const records = ['K1ABC', 'G4ABC', 'JA1XYZ'].map(call => createAdifRecord({ CALL: call }));
  platform.fileStore.setPickedFile('log.adi', records.join(''));

  await selectMenuItem(user, 'Import ADIF');

  expect(await screen.findByText('2 added, 1 skipped', {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.getByText('Already in the log')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Done' }));
  expect(await findEntryRow('JA1XYZ')).toBeOnTheScreen();
  expect(await services.logbook.countEntries()).toBe(3);
});
