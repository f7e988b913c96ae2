import { REQUEST_TIMEOUT_MS } from '@api/ApiClient';
import { SYSTEM_AUDIO_DEVICE } from '@platform/SystemAudio';
import { BATCH_INTERVAL_MS, COLLECT_DELAY_MS } from '@services/community/ReportingService';
import { createCqMessages, startSignedIn } from '@test/support/community';
import { startServices } from '@test/support/startServices';

const startReporting = (profile = {}) => startSignedIn({ pskReportingOn: true, ...profile });
const getQueue = services => services.reporting.store.getState().queue;
const listCalls = batch => batch.spots.map(spot => spot.call);

test('reports the radio frequency with our callsign and grid', async () => {
  const { server, station } = await startReporting();

  await station.receiveSlot({ slot: 1, messages: [{ message: 'CQ K1ABC FN42', freqHz: 1500 }] });
  await station.advance(COLLECT_DELAY_MS);

  expect(server.batches).toMatchObject([{ receiverCall: 'W9XYZ', receiverGrid: 'EN37' }]);
  expect(server.batches[0].spots).toEqual([
    {
      call: 'K1ABC',
      grid: 'FN42',
      snrDb: -12,
      radioFreqHz: 14_075_500,
      mode: 'FT8',
      time: '2027-01-10T12:00:15.000Z',
    },
  ]);
});

test.each([
  ['an assisted decode', { message: 'CQ K1ABC FN42', isAssisted: true }],
  ['an unresolved hash', 'W9XYZ <...> -08'],
  ['free text', 'TNX 73 GL'],
  ['our own callsign', 'CQ W9XYZ EN37'],
])('does not queue %s', async (_description, message) => {
  const { services, station } = await startReporting();

  await station.receiveSlot({ messages: [message] });

  expect(getQueue(services)).toEqual([]);
});

test('does not report RR73 as a grid', async () => {
  const { services, station } = await startReporting();

  await station.receiveSlot({ messages: ['G4ABC K1ABC RR73'] });

  expect(getQueue(services)).toMatchObject([{ call: 'K1ABC', grid: null }]);
});

test('queues only slots that start after the dial frequency is confirmed', async () => {
  const { platform, services, station } = await startReporting({ isDialConfirmed: false });
  platform.network.setOnline(false);
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.advanceToSlot(1, 5000);

  await services.profile.update({ isDialConfirmed: true });
  await station.receiveSlot({ slot: 1, messages: ['CQ G4ABC IO91'] });
  await station.receiveSlot({ slot: 2, messages: ['CQ JA1XYZ PM95'] });

  expect(getQueue(services)).toMatchObject([{ call: 'JA1XYZ' }]);
});

test('queues only slots that start after system audio is turned off', async () => {
  const { platform, services, station } = await startReporting({
    inputDevice: SYSTEM_AUDIO_DEVICE,
  });
  platform.network.setOnline(false);
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.advanceToSlot(1, 5000);

  await services.profile.update({ inputDevice: null });
  await station.receiveSlot({ slot: 1, messages: ['CQ G4ABC IO91'] });
  await station.receiveSlot({ slot: 2, messages: ['CQ JA1XYZ PM95'] });

  expect(getQueue(services)).toMatchObject([{ call: 'JA1XYZ' }]);
});

test('keeps one spot per callsign, with the latest report and the known grid', async () => {
  const { platform, services, station } = await startReporting();
  platform.network.setOnline(false);

  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ messages: [{ message: 'G4ABC K1ABC -05', snrDb: 3 }] });

  expect(getQueue(services)).toMatchObject([{ call: 'K1ABC', grid: 'FN42', snrDb: 3 }]);
});

test('drops the oldest spots above 500', async () => {
  const { platform, services, station } = await startReporting();
  platform.network.setOnline(false);

  for (let slot = 0; slot < 17; slot++) {
    await station.receiveSlot({ messages: createCqMessages(30, slot * 30) });
  }

  expect(getQueue(services)).toHaveLength(500);
  expect(getQueue(services)[0].call).toBe('K0AAK');
});

test('sends at most one batch per five minutes', async () => {
  const { server, station } = await startReporting();

  for (let slot = 0; slot < 48; slot++) {
    await station.receiveSlot({ messages: createCqMessages(2, slot * 2) });
  }

  const times = server.getRequests('POST /spots').map(request => request.timeMs);
  expect(times).toEqual([0, 1, 2].map(index => times[0] + index * BATCH_INTERVAL_MS));
});

test('keeps the queue and the interval across a restart', async () => {
  const { platform, server, services, station } = await startReporting();
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ slot: 1, messages: ['CQ G4ABC IO91'] });
  services.stop();

  await startServices({ platform });
  await station.advance(BATCH_INTERVAL_MS);

  const [first, second] = server.getRequests('POST /spots');
  expect(second.timeMs - first.timeMs).toBe(BATCH_INTERVAL_MS);
  expect(server.batches.map(listCalls)).toEqual([['K1ABC'], ['G4ABC']]);
});

test('waits no longer than one interval after the device clock is set back', async () => {
  const { platform, server, services, station } = await startReporting();
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ slot: 1, messages: ['CQ G4ABC IO91'] });
  services.stop();
  platform.clock.stepWallTime(-86_400_000);

  await startServices({ platform });
  await station.advance(BATCH_INTERVAL_MS);

  expect(server.batches).toHaveLength(2);
});

test.each(['rateLimit', 'refuse', 'timeout', 'unreachable'])(
  'keeps the batch after %s and retries after the interval',
  async mode => {
    const { server, services, station } = await startReporting();
    server.mode = mode;
    await station.receiveSlot({ messages: createCqMessages(3) });
    await station.advance(BATCH_INTERVAL_MS);
    expect(server.getRequests('POST /spots')).toHaveLength(1);
    expect(getQueue(services)).toHaveLength(3);

    server.mode = 'accept';
    await station.advance(COLLECT_DELAY_MS + REQUEST_TIMEOUT_MS);

    expect(server.batches.map(listCalls)).toEqual([['K0AAA', 'K0AAB', 'K0AAC']]);
    expect(getQueue(services)).toEqual([]);
  },
);

test('obeys a Retry-After that exceeds the interval', async () => {
  const { server, station } = await startReporting();
  Object.assign(server, { mode: 'rateLimit', retryAfterSec: 900 });

  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });
  await station.advance(1_000_000);

  const [first, second] = server.getRequests('POST /spots');
  expect(second.timeMs - first.timeMs).toBe(900_000);
});

test('neither repeats nor loses spots when a response is lost', async () => {
  const { server, station } = await startReporting();
  server.mode = 'lostResponse';
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  await station.receiveSlot({ slot: 3, messages: ['CQ G4ABC IO91'] });

  server.mode = 'accept';
  await station.advance(2 * BATCH_INTERVAL_MS);

  expect(server.batches.map(listCalls)).toEqual([['K1ABC'], ['G4ABC']]);
});

test('reports each spot from the grid in which it was decoded', async () => {
  const { platform, server, services, station } = await startReporting();
  platform.network.setOnline(false);
  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });
  await services.profile.update({ grid: 'EM10' });
  await station.receiveSlot({ messages: ['CQ G4ABC IO91'] });

  platform.network.setOnline(true);
  await station.advance(BATCH_INTERVAL_MS);

  expect(server.batches.map(batch => [batch.receiverGrid, ...listCalls(batch)])).toEqual([
    ['EN37', 'K1ABC'],
    ['EM10', 'G4ABC'],
  ]);
});

test('discards the queue when reporting is turned off', async () => {
  const { server, services, station } = await startReporting();
  await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });

  await services.profile.update({ pskReportingOn: false });
  await station.advance(BATCH_INTERVAL_MS);

  expect(getQueue(services)).toEqual([]);
  expect(server.getRequests('POST /spots')).toEqual([]);
});
