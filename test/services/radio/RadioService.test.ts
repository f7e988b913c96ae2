import { ICOM_MODES } from '@dev/fakes/SimulatedIcom';
import { SYSTEM_AUDIO_DEVICE } from '@platform/SystemAudio';
import { RECONNECT_DELAY_MS } from '@services/radio/RadioService';

import { bindLifecycleSources, EXCHANGE_MS, startDesktop } from '../../support/radio';
import { startServices } from '../../support/startServices';

/** Queues a CQ for slot 2, and advances to `offsetMs` in it. */
async function callCq({ services, station }, offsetMs = 2000) {
  await station.advanceToSlot(1);
  services.transmit.setEnabled(true);
  services.qso.callCq();
  await station.advanceToSlot(2, offsetMs);
}

describe('dial', () => {
  test('is taken from the radio and confirmed on connecting', async () => {
    const { icom, services } = await startDesktop({ radioState: { freqHz: 7_074_000 } });

    expect(services.profile.getProfile()).toMatchObject({
      dialFreqHz: 7_074_000,
      isDialConfirmed: true,
    });
    expect(icom.changes).toEqual([]);
  });

  test('follows the radio without commanding it', async () => {
    const { icom, services, station } = await startDesktop();

    icom.turnDial(21_074_000);
    await station.advance(EXCHANGE_MS);

    expect(services.profile.getProfile().dialFreqHz).toBe(21_074_000);
    expect(icom.changes).toEqual([]);
  });

  test('is set and confirmed after a change of mode', async () => {
    const { icom, services, station } = await startDesktop();

    services.tuning.selectMode('FT4');
    await station.advance(EXCHANGE_MS);

    expect(icom.freqHz).toBe(14_080_000);
    expect(services.profile.getProfile().isDialConfirmed).toBe(true);
  });

  test('ends on the last of two quick choices', async () => {
    const { icom, services, station } = await startDesktop();

    services.tuning.selectDial(7_074_000);
    services.tuning.selectDial(14_074_000);
    await station.advance(2000);

    expect([icom.freqHz, services.profile.getProfile().dialFreqHz]).toEqual([
      14_074_000, 14_074_000,
    ]);
  });

  test('returns to the radio’s when a band is refused, with no decode on that band', async () => {
    const { services, station } = await startDesktop();

    services.tuning.selectDial(144_174_000);
    await station.deliverDecodes(0, ['CQ K1ABC FN42']);
    await station.advance(2000);

    expect(services.profile.getProfile().dialFreqHz).toBe(14_074_000);
    expect(services.radio.store.getState().notice.kind).toBe('tuningFailed');
    expect(services.history.store.getState().decodes).toEqual([]);
  });

  test('outside the amateur bands is unconfirmed and yields no decodes', async () => {
    const { icom, services, station } = await startDesktop();

    icom.turnDial(27_265_000);
    await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });

    expect(services.profile.getProfile().isDialConfirmed).toBe(false);
    expect(services.history.store.getState().decodes).toEqual([]);
  });

  test('stays unconfirmed when a band is chosen while the link is down', async () => {
    const { serial, services, station } = await startDesktop();
    serial.setPluggedIn(false);
    await station.advance(EXCHANGE_MS);

    services.tuning.selectDial(7_074_000);

    expect(services.profile.getProfile().isDialConfirmed).toBe(false);
  });

  test('yields no decodes after the link failed during a retune', async () => {
    const { icom, serial, services, station } = await startDesktop();

    services.tuning.selectDial(7_074_000);
    serial.setPluggedIn(false);
    await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });

    expect(icom.freqHz).toBe(14_074_000);
    expect(services.history.store.getState().decodes).toEqual([]);
  });

  test('yields decodes again once radio control is turned off', async () => {
    const { icom, services, station } = await startDesktop();
    icom.turnDial(27_265_000);
    await station.advance(EXCHANGE_MS);

    services.radioSettings.update({ isEnabled: false });
    await station.receiveSlot({ messages: ['CQ K1ABC FN42'] });

    expect(services.history.store.getState().decodes).toHaveLength(1);
  });
});

describe('sleep', () => {
  test.each([true, false])('between two calls ends them, with control on: %s', async isEnabled => {
    const desktop = await startDesktop({ settings: { isEnabled } });
    const { platform, services, station } = desktop;
    await callCq(desktop, 20_000);

    bindLifecycleSources(platform.radioControl).powerMonitor.emit('suspend');
    await station.advanceToSlot(6);

    expect(station.getTransmittedMessages()).toHaveLength(1);
    expect(services.radio.store.getState().notice).toEqual({ kind: 'suspended' });
  });

  test('is not reported while TX Enable is off', async () => {
    const { platform, services } = await startDesktop();

    bindLifecycleSources(platform.radioControl).powerMonitor.emit('suspend');

    expect(services.radio.store.getState().notice).toBeNull();
  });
});

describe('PTT', () => {
  test('covers the audio with the lead and tail times', async () => {
    const desktop = await startDesktop({ settings: { pttLeadMs: 300, pttTailMs: 200 } });
    const { icom, platform, station } = desktop;

    await callCq(desktop, 200);
    expect([icom.isTransmitting, platform.audioOutput.isPlaying()]).toEqual([true, false]);
    await station.advanceToSlot(2, 13_300);
    expect([icom.isTransmitting, platform.audioOutput.isPlaying()]).toEqual([true, false]);
    await station.advanceToSlot(2, 13_400);

    expect(icom.changes).toEqual(['ptt on', 'ptt off']);
    expect(station.getTransmittedMessages()).toEqual(['CQ W9XYZ EN37']);
  });

  test.each([
    ['Halt', ({ services }) => services.transmit.halt()],
    ['stopping the services', ({ services }) => services.stop()],
    ['turning control off', ({ services }) => services.radioSettings.update({ isEnabled: false })],
    ['turning the dial', ({ icom }) => icom.turnDial(14_075_000)],
    ['switching split on', ({ icom }) => (icom.isSplit = true)],
    ['choosing a band', ({ services }) => services.tuning.selectDial(7_074_000)],
  ])('is released, and the audio stopped, by %s', async (_, interrupt) => {
    const desktop = await startDesktop();
    await callCq(desktop);

    interrupt(desktop);
    await desktop.station.advance(1200);

    expect(desktop.icom.changes.slice(0, 2)).toEqual(['ptt on', 'ptt off']);
    expect(desktop.platform.audioOutput.isPlaying()).toBe(false);
  });

  test('stays off after a Halt during the read-back', async () => {
    const desktop = await startDesktop();
    await callCq(desktop, 302);

    desktop.services.transmit.halt();
    await desktop.station.advance(2000);

    expect(desktop.icom.changes).toEqual([]);
  });

  test('stays off when the dial returns from outside the amateur bands', async () => {
    const desktop = await startDesktop();
    const { icom, station } = desktop;
    await callCq(desktop, 20_000);

    icom.turnDial(15_000_000);
    await station.advance(EXCHANGE_MS);
    icom.turnDial(14_074_000);
    await station.advanceToSlot(6);

    expect(icom.changes).toEqual(['ptt on', 'ptt off']);
  });

  test('is left to VOX when it is turned off', async () => {
    const desktop = await startDesktop({ settings: { isPttEnabled: false } });

    await callCq(desktop);

    expect(desktop.platform.audioOutput.isPlaying()).toBe(true);
    expect(desktop.icom.changes).toEqual([]);
  });

  test.each([{ mode: ICOM_MODES.CW }, { isSplit: true }, { refusesPtt: true }])(
    'and audio are withheld from a radio with %j',
    async radioState => {
      const desktop = await startDesktop({ radioState });

      await callCq(desktop);

      expect(desktop.icom.changes).toEqual([]);
      expect(desktop.station.getTransmittedMessages()).toEqual([]);
      expect(desktop.services.transmit.store.getState().notice.kind).toBe('keyingFailed');
    },
  );

  test('is released on reconnecting after the cable was pulled on air', async () => {
    const desktop = await startDesktop();
    const { icom, platform, serial, services, station } = desktop;
    await callCq(desktop);

    serial.setPluggedIn(false);
    await station.advance(EXCHANGE_MS);
    expect(platform.audioOutput.isPlaying()).toBe(false);
    expect(services.radio.store.getState().notice).toEqual({ kind: 'unconfirmed' });
    serial.setPluggedIn(true);
    await station.advance(2 * RECONNECT_DELAY_MS);

    expect(icom.isTransmitting).toBe(false);
    expect(services.radio.store.getState().link.state).toBe('connected');
    expect(services.transmit.store.getState().isEnabled).toBe(false);
  });
});

describe('entitlement', () => {
  test('without Pro, the port stays closed', async () => {
    const { serial } = await startDesktop({ isPro: false });

    expect(serial.isOpen()).toBe(false);
  });

  test.each([true, false])('system audio is captured only with Pro: %s', async isPro => {
    const { loopbackInput, services, station } = await startDesktop({ isPro });

    await services.profile.update({ inputDevice: SYSTEM_AUDIO_DEVICE });
    await station.advance(0);

    expect(loopbackInput.isCapturing).toBe(isPro);
  });
});

test('the settings reconnect the radio at the next launch', async () => {
  const { platform, services, station } = await startDesktop();
  services.stop();

  const relaunched = await startServices({ platform });
  await station.advance(EXCHANGE_MS);

  expect(relaunched.services.radio.store.getState().link.state).toBe('connected');
});
