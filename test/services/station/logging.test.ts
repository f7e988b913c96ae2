import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

test.each([
  ['the database has stored it', null],
  ['the database could not store it', new Error('disk busy')],
])('an exit before the 73 leaves one entry after relaunch when %s', async (_, writeError) => {
  const { platform, services } = await startServices();
  const station = createStationDriver(platform);
  services.transmit.setEnabled(true);
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  services.qso.answerDecode(services.receive.store.getState().slots[0].decodes[0]);
  await station.receiveSlot({ slot: 2, messages: ['W9XYZ K1ABC -08'] });
  platform.databaseDriver.writeError = writeError;

  await station.receiveSlot({ slot: 4, messages: ['W9XYZ K1ABC RR73'] });
  await services.logbook.retryUnsavedContacts();
  services.stop();
  platform.databaseDriver.writeError = null;
  const { services: relaunched } = await startServices({ platform });
  await relaunched.logbook.retryUnsavedContacts();

  const { entries } = await relaunched.logbook.listEntries();
  relaunched.stop();
  expect(entries).toMatchObject([{ call: 'K1ABC', rstSent: '-12', rstRcvd: '-08' }]);
});
