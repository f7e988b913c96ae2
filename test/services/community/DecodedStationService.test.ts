import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

async function startListening() {
  const { platform, services } = await startServices();
  return { platform, services, station: createStationDriver(platform) };
}

const getStations = services => services.decodedStations.store.getState().stations;

test('keeps the grid of a station whose later message has none', async () => {
  const { services, station } = await startListening();

  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ messages: ['G4ABC K1ABC RR73'] });

  expect(getStations(services)).toMatchObject([
    { call: 'K1ABC', grid: 'FN42', lastDecode: { message: 'G4ABC K1ABC RR73' } },
  ]);
});

test('omits stations without a grid or a resolved callsign, and our own', async () => {
  const { services, station } = await startListening();

  await station.receiveSlot({
    messages: ['G4ABC K1ABC RR73', 'G4ABC <...> FN42', 'CQ W9XYZ EN37'],
  });

  expect(getStations(services)).toEqual([]);
});

test('removes a station 60 minutes after its last decode', async () => {
  const { services, station } = await startListening();
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ slot: 4, messages: ['CQ G4ABC IO91'] });

  await station.advanceToSlot(242);

  expect(getStations(services)).toMatchObject([{ call: 'G4ABC' }]);
});

test('restores the last hour from the decode history after a restart', async () => {
  const { platform, services, station } = await startListening();
  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });
  await station.advance(120_000);
  services.stop();

  const restarted = await startServices({ platform });

  expect(getStations(restarted.services)).toMatchObject([{ call: 'K1ABC' }]);
});

test('removes all stations when the decode history is cleared', async () => {
  const { services, station } = await startListening();
  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });

  await services.history.clear();

  expect(getStations(services)).toEqual([]);
});
