import { createTestPlatform } from '@test/support/createTestPlatform';
import { startStation } from '@test/support/startStation';

const STATION_CALLS = ['K1ABC', 'G0XYZ', 'PA9XYZ', 'JA1ABC', 'VK2DEF'];

function startWithTimeServer(timeServer, profile) {
  const platform = createTestPlatform();
  Object.assign(platform.udpClient, timeServer);
  return startStation({ platform, profile });
}

function receiveLateDecodes(station, stationCount) {
  const calls = STATION_CALLS.slice(0, stationCount);
  return station.receiveMessages(0, ...calls.map(call => ({ message: `CQ ${call}`, dtSec: 1.4 })));
}

describe('with network time', () => {
  test.each([
    [1200, 'deviceClock'],
    [-1200, 'deviceClock'],
    [800, null],
  ])('an offset of %d ms gives the warning %s', async (offsetMs, warning) => {
    const station = await startWithTimeServer({ offsetMs });

    expect(station.clock.store.getState()).toMatchObject({ offsetMs, source: 'network', warning });
  });

  test('slots follow the corrected time', async () => {
    const station = await startWithTimeServer({ offsetMs: 1200 }, { cqParity: 'odd' });

    station.qso.callCq();
    await station.advanceToSlot(1);

    const [playback] = station.platform.audioOutput.playbacks;
    expect(playback.wallStartMs).toBe(station.getSlotStartMs(1) + 500 - 1200);
  });

  test('requests are at least 15 s apart, and go to the configured host', async () => {
    const station = await startStation();
    const { requestedHosts } = station.platform.udpClient;

    await station.profile.update({ ntpHost: 'ntp.test' });
    await station.clock.checkNetworkTime();
    await station.advance(14_999);
    expect(requestedHosts).toEqual(['time.test']);
    await station.advance(1);

    expect(requestedHosts).toEqual(['time.test', 'ntp.test']);
  });

  test('a step of the system time discards the offset and measures it again', async () => {
    const station = await startWithTimeServer({ offsetMs: 5000 });

    station.platform.clock.stepWallTime(5000);
    station.platform.udpClient.offsetMs = 0;
    await station.advance(1000);
    expect(station.clock.store.getState()).toMatchObject({ offsetMs: 0, networkOffsetMs: null });
    await station.advance(15_000);

    expect(station.clock.store.getState()).toMatchObject({ networkOffsetMs: 0, warning: null });
  });

  test('a delayed request does not move a clock that is within its error bound', async () => {
    const station = await startWithTimeServer({ offsetMs: 1200 });
    station.platform.udpClient.requestDelayMs = 800;

    await station.advance(15_000);
    await station.clock.checkNetworkTime();

    expect(station.clock.store.getState()).toMatchObject({ offsetMs: 1200, hasCheckFailed: false });
  });

  test('a delayed request corrects a clock that is outside its error bound', async () => {
    const station = await startWithTimeServer({ offsetMs: 5000, requestDelayMs: 200 });

    expect(station.clock.store.getState().offsetMs).toBe(5100);
  });
});

describe('on return from the background without a network', () => {
  async function stepTimeInBackground(stepMs) {
    const station = await startWithTimeServer({ offsetMs: 3000 });
    const { clock, lifecycle, network } = station.platform;
    network.setOnline(false);
    lifecycle.setState('background');
    clock.stepWallTime(stepMs);
    lifecycle.setState('foreground');
    await station.advance(20_000);
    return station;
  }

  test('the offset survives a sleep, which pauses the monotonic clock', async () => {
    const station = await stepTimeInBackground(600_000);

    expect(station.clock.getNowMs()).toBe(station.platform.clock.getWallTimeMs() + 3000);
    expect(station.clock.store.getState().source).toBe('network');
  });

  test.each([
    ['corrected', 3000],
    ['set back', -600_000],
  ])('the offset is discarded if the system time was %s', async (_, stepMs) => {
    const station = await stepTimeInBackground(stepMs);

    expect(station.clock.store.getState()).toMatchObject({ offsetMs: 0, networkOffsetMs: null });
  });
});

describe('without network time', () => {
  test.each([{ isReachable: false }, { stratum: 0, offsetMs: 9000 }])(
    'the clock is unchecked: %j',
    async timeServer => {
      const station = await startWithTimeServer(timeServer);

      expect(station.clock.store.getState()).toMatchObject({
        offsetMs: 0,
        networkOffsetMs: null,
        hasCheckFailed: true,
      });
    },
  );

  test('the clock is checked when the network returns', async () => {
    const platform = createTestPlatform();
    platform.network.setOnline(false);
    const station = await startStation({ platform });
    await station.advance(20_000);

    platform.network.setOnline(true);
    await station.advance(0);

    expect(station.clock.store.getState().source).toBe('network');
  });

  test('four stations are too few for a suggestion', async () => {
    const station = await startWithTimeServer({ isReachable: false });

    await receiveLateDecodes(station, 4);

    expect(station.clock.store.getState().suggestion).toBeNull();
  });

  test("the median of five stations' time offsets corrects RX and TX in one step", async () => {
    const station = await startWithTimeServer({ isReachable: false });
    const { audioOutput, decoderHost } = station.platform;
    await receiveLateDecodes(station, 5);

    station.clock.applySuggestion();
    station.tap('CQ K1ABC');
    await station.advanceToSlot(2, 100);

    expect(decoderHost.lastAudioStartMs).toBe(station.getSlotStartMs(2) - 1400);
    expect(audioOutput.playbacks[0].wallStartMs).toBe(station.getSlotStartMs(1) + 500 + 1400);
    expect(station.clock.store.getState().suggestion).toBeNull();
  });

  test('a manual offset survives a relaunch and a network check, with a warning', async () => {
    const first = await startWithTimeServer({ isReachable: false });
    first.clock.setManualOffset(-14_000);
    await first.advance(0);
    first.stop();
    first.platform.udpClient.isReachable = true;

    const second = await startStation({ platform: first.platform });

    expect(second.clock.store.getState()).toMatchObject({
      offsetMs: -14_000,
      source: 'manual',
      networkOffsetMs: 0,
      warning: 'manualOffset',
    });
  });
});
