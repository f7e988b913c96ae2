import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '@test/support/createTestPlatform';
import { renderApp } from '@test/support/renderApp';
import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

async function logContact(platform) {
  const { services } = await startServices({ platform });
  const station = createStationDriver(platform);
  services.transmit.setEnabled(true);
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  services.qso.answerDecode(services.receive.store.getState().slots[0].decodes[0]);
  await station.receiveSlot({ slot: 2, messages: ['W9XYZ K1ABC -08'] });
  await station.receiveSlot({ slot: 4, messages: ['W9XYZ K1ABC RR73'] });
  await station.advanceToSlot(6);
  await services.logbook.retryUnsavedContacts();
  services.stop();
}

test('reports an unreadable profile and keeps the log', async () => {
  const platform = createTestPlatform();
  await logContact(platform);
  platform.keyValueStore.items.set('profile', '{"version":1,"val');

  const { services } = await renderApp({ platform, isOnboarded: false });

  expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();
  expect((await services.logbook.listEntries()).entries).toMatchObject([{ call: 'K1ABC' }]);
});
