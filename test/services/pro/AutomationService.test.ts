import { startProServices } from '@test/support/pro';
import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

const LOOP_TEXT = 'W9XYZ TEST';

async function startStation(profile, start = startProServices) {
  const { services, platform } = await start({ profile: { loopMessage: LOOP_TEXT, ...profile } });
  const station = createStationDriver(platform);
  await station.advance(1000);
  services.transmit.setEnabled(true);
  return {
    ...services,
    platform,
    station,
    getSlots: () => station.getTransmissions().map(({ slot }) => slot),
  };
}

describe('auto-reply', () => {
  test('answers a station that calls us', async () => {
    const { station } = await startStation({ autoReply: true });

    await station.receiveSlot({ slot: 0, messages: ['W9XYZ K1ABC FN42'] });
    await station.advanceToSlot(2);

    expect(station.getTransmissions()).toEqual([{ slot: 1, text: 'K1ABC W9XYZ -12' }]);
  });

  test.each([
    ['in the free tier', { autoReply: true }, startServices, 'W9XYZ K1ABC FN42'],
    ['while the setting is off', {}, startProServices, 'W9XYZ K1ABC FN42'],
    ['for a CQ', { autoReply: true }, startProServices, 'CQ K1ABC FN42'],
  ])('sends nothing %s', async (_, profile, start, message) => {
    const { station } = await startStation(profile, start);

    await station.receiveSlot({ slot: 0, messages: [message] });
    await station.advanceToSlot(3);

    expect(station.getTransmissions()).toEqual([]);
  });

  test('does not answer, once TX is enabled again, a call that came after Halt', async () => {
    const { station, transmit } = await startStation({ autoReply: true });
    transmit.halt();
    await station.receiveSlot({ slot: 0, messages: ['W9XYZ K1ABC FN42'] });

    transmit.setEnabled(true);
    await station.advanceToSlot(4);

    expect(station.getTransmissions()).toEqual([]);
  });

  test('sends nothing after a relaunch', async () => {
    const { platform } = await startProServices({ profile: { autoReply: true } });
    const { services } = await startServices({ platform, profile: { autoReply: true } });
    const station = createStationDriver(platform);

    await station.receiveSlot({ slot: 0, messages: ['W9XYZ K1ABC FN42'] });
    await station.advanceToSlot(3);

    expect(services.automation.store.getState().isAutoReplyOn).toBe(true);
    expect(station.getTransmissions()).toEqual([]);
  });

  test('sends nothing after the watchdog has expired', async () => {
    const { station } = await startStation({ autoReply: true, watchdogMin: 1 });

    await station.receiveSlot({ slot: 4, messages: ['W9XYZ K1ABC FN42'] });
    await station.advanceToSlot(7);

    expect(station.getTransmissions()).toEqual([]);
  });
});

describe('message loop', () => {
  test.each([
    ['FT8', 4, [1, 5, 9]],
    ['FT8', 3, [1, 4, 7]],
    ['FT4', 2, [1, 3, 5, 7, 9]],
  ])('repeats in %s every %i slots', async (defaultMode, loopIntervalSlots, expectedSlots) => {
    const { automation, station } = await startStation({ defaultMode, loopIntervalSlots });

    automation.startLoop();
    await station.advanceToSlot(10);

    expect(station.getTransmissions()).toEqual(
      expectedSlots.map(slot => ({ slot, text: LOOP_TEXT })),
    );
  });

  test.each([
    ['in the free tier', {}, startServices],
    ['without a message', { loopMessage: null }, startProServices],
    ['with a message that cannot be sent', { loopMessage: 'W9XYZ @HOME' }, startProServices],
  ])('does not start %s', async (_, profile, start) => {
    const { automation, station, getSlots } = await startStation(profile, start);

    const isStarted = automation.startLoop();
    await station.advanceToSlot(3);

    expect(isStarted).toBe(false);
    expect(getSlots()).toEqual([]);
  });

  test('ends at the watchdog limit', async () => {
    const { automation, station, transmit, getSlots } = await startStation({
      watchdogMin: 1,
      loopIntervalSlots: 2,
    });

    automation.startLoop();
    await station.advanceToSlot(12);

    expect(getSlots()).toEqual([1, 3]);
    expect(transmit.store.getState().notice).toEqual({ kind: 'watchdog' });
    expect(automation.store.getState().loop).toBeNull();
  });

  test.each([
    ['Halt', ({ transmit }) => transmit.halt()],
    ['Stop', ({ automation }) => automation.stopLoop()],
    ['a band change', ({ tuning }) => tuning.selectDial(7_074_000)],
    ['a change of the message', ({ profile }) => profile.update({ loopMessage: 'W9XYZ QRV' })],
    ['going to the background', ({ platform }) => platform.lifecycle.setState('background')],
  ])('falls silent at %s and does not resume', async (_, interruptLoop) => {
    const app = await startStation();
    app.automation.startLoop();
    await app.station.advanceToSlot(1, 3000);

    interruptLoop(app);
    const isPlaying = app.platform.audioOutput.isPlaying();
    app.platform.lifecycle.setState('foreground');
    app.transmit.setEnabled(true);
    await app.station.advanceToSlot(10);

    expect(isPlaying).toBe(false);
    expect(app.getSlots()).toEqual([1]);
  });

  test('begins in the slot after TX is enabled', async () => {
    const { automation, station, transmit, getSlots } = await startStation();
    transmit.setEnabled(false);
    automation.startLoop();
    await station.advanceToSlot(2, 5000);

    transmit.setEnabled(true);
    await station.advanceToSlot(8);

    expect(getSlots()).toEqual([3, 7]);
  });

  test.each([
    ['Halt', ({ transmit }) => transmit.halt()],
    ['the watchdog limit', ({ station }) => station.advanceToSlot(6)],
  ])('stops waiting for TX Enable at %s', async (_, interruptLoop) => {
    const app = await startStation({ watchdogMin: 1, loopIntervalSlots: 120 });
    app.transmit.setEnabled(false);
    app.automation.startLoop();

    await interruptLoop(app);
    app.transmit.setEnabled(true);
    await app.station.advanceToSlot(10);

    expect(app.getSlots()).toEqual([]);
  });

  test('ends at a restore, which can change the TX frequency and level', async () => {
    const { automation, logTransfer, platform, station, getSlots } = await startStation();
    await logTransfer.createBackup();
    platform.fileStore.setPickedFile('backup.json', platform.fileStore.sharedFiles[0].text);
    await logTransfer.prepareRestore();
    automation.startLoop();

    await logTransfer.confirmRestore();
    await station.advanceToSlot(6);

    expect(getSlots()).toEqual([]);
  });

  test('gives way to a contact and continues after it', async () => {
    const { automation, station } = await startStation({ autoReply: true });
    automation.startLoop();

    await station.receiveSlot({ slot: 2, messages: ['W9XYZ K1ABC FN42'] });
    await station.receiveSlot({ slot: 4, messages: ['W9XYZ K1ABC R-08'] });
    await station.receiveSlot({ slot: 6, messages: ['W9XYZ K1ABC 73'] });
    await station.advanceToSlot(10);

    expect(station.getTransmissions()).toEqual([
      { slot: 1, text: LOOP_TEXT },
      { slot: 3, text: 'K1ABC W9XYZ -12' },
      { slot: 5, text: 'K1ABC W9XYZ RR73' },
      { slot: 9, text: LOOP_TEXT },
    ]);
  });

  test('is stopped after a relaunch', async () => {
    const app = await startStation();
    app.automation.startLoop();

    const { services } = await startServices({ platform: app.platform });

    expect(services.automation.store.getState().loop).toBeNull();
  });
});
