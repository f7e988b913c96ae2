import { filterHistory } from '@core/decodeHistory';
import { HISTORY_DECODE_LIMIT } from '@services/station/HistoryService';
import { startStation } from '@test/support/startStation';

const getDecodes = station => station.history.store.getState().decodes;

async function relaunchStation(station) {
  station.stop();
  await station.advance(0);
  const relaunched = await startStation({ platform: station.platform });
  while (relaunched.history.store.getState().isLoading) {
    await relaunched.advance(0);
  }
  return relaunched;
}

test('keeps decodes across a restart', async () => {
  const station = await startStation();
  await station.receiveMessages(0, 'CQ K1ABC FN42', 'K1ABC G0XYZ -10');

  const relaunched = await relaunchStation(station);

  expect(getDecodes(relaunched)).toEqual(station.getDecodes());
});

test('continues the stored history after a restart', async () => {
  const first = await startStation();
  await first.receiveMessages(0, 'CQ K1ABC FN42');
  const second = await relaunchStation(first);
  await second.receiveMessages(1, 'CQ G0XYZ IO91');

  const third = await relaunchStation(second);

  expect(getDecodes(third).map(({ fromCall }) => fromCall)).toEqual(['K1ABC', 'G0XYZ']);
});

test('keeps exactly the newest decodes up to the limit', async () => {
  const station = await startStation();
  const messages = Array.from({ length: 330 }, (_, index) => `TEST ${index}`);
  for (let slot = 0; slot < 35; slot++) {
    await station.receiveMessages(slot, ...messages);
  }

  const relaunched = await relaunchStation(station);

  expect(getDecodes(relaunched)).toHaveLength(HISTORY_DECODE_LIMIT);
  expect(getDecodes(relaunched).map(({ id }) => id)).toEqual(
    getDecodes(station).map(({ id }) => id),
  );
});

test('reports an unreadable page and loads the others', async () => {
  const station = await startStation();
  await station.receiveMessages(0, 'CQ K1ABC FN42');
  station.platform.keyValueStore.items.set('decodeHistory.7', '{"version":1,"val');

  const relaunched = await relaunchStation(station);

  expect(relaunched.history.store.getState()).toMatchObject({
    problem: 'unreadable',
    decodes: [{ fromCall: 'K1ABC' }],
  });
});

test('reports a failed write and repeats it with the next one', async () => {
  const station = await startStation();
  station.platform.keyValueStore.writeError = new Error('disk full');
  await station.receiveMessages(0, 'CQ K1ABC FN42');
  await station.receiveMessages(1, 'CQ G0XYZ IO91');
  expect(station.history.store.getState().problem).toBe('unsaved');

  station.platform.keyValueStore.writeError = null;
  const relaunched = await relaunchStation(station);

  expect(getDecodes(relaunched)).toHaveLength(2);
});

test('clear removes the stored history', async () => {
  const station = await startStation();
  await station.receiveMessages(0, 'CQ K1ABC FN42');
  await station.advance(5000);

  await station.history.clear();

  expect(getDecodes(await relaunchStation(station))).toEqual([]);
});

test.each([
  [{ callsign: '', isCqOnly: false }, [['K1ABC G0XYZ IO91'], ['CQ K1ABC FN42', 'CQ PA9XYZ JO22']]],
  [{ callsign: ' k1a', isCqOnly: false }, [['K1ABC G0XYZ IO91'], ['CQ K1ABC FN42']]],
  [{ callsign: 'K1ABC', isCqOnly: true }, [['CQ K1ABC FN42']]],
  [{ callsign: 'FN42', isCqOnly: false }, []],
])('filters by %j, newest slot first', async (filter, expectedMessages) => {
  const station = await startStation();
  await station.receiveMessages(0, 'CQ K1ABC FN42', 'CQ PA9XYZ JO22');
  await station.receiveMessages(1, 'K1ABC G0XYZ IO91');

  const slots = filterHistory(getDecodes(station), filter);

  expect(slots.map(slot => slot.decodes.map(({ message }) => message))).toEqual(expectedMessages);
});
