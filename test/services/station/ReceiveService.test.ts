import { startStation } from '@test/support/startStation';

const MODEM_DECODE = { snrDb: -12, dtSec: 0.1, freqHz: 800, isAssisted: false };

describe('the table', () => {
  test('lists decodes and own transmissions by slot, newest first', async () => {
    const station = await startStation();

    await station.answerCq();
    await station.advanceToSlot(2);

    expect(station.receive.store.getState().slots).toMatchObject([
      { parity: 'odd', decodes: [], transmission: { text: 'K1ABC W9XYZ EN37', freqHz: 1500 } },
      {
        parity: 'even',
        decodes: [{ fromCall: 'K1ABC', grid: 'FN42', mode: 'FT8', dialFreqHz: 14_074_000 }],
      },
    ]);
  });

  test('rounds the measurements as operators read them', async () => {
    const station = await startStation();

    await station.receiveMessages(0, {
      message: 'CQ K1ABC',
      snrDb: -11.6,
      dtSec: 0.26,
      freqHz: 747.22,
    });

    expect(station.getDecodes()).toMatchObject([{ snrDb: -12, dtSec: 0.3, freqHz: 747 }]);
  });

  test('shows a message once however often a slot yields it', async () => {
    const station = await startStation();

    await station.receiveMessages(0, 'CQ K1ABC FN42', 'CQ K1ABC FN42');
    await station.deliverDecodes(0, ['CQ K1ABC FN42']);

    expect(station.getDecodes()).toHaveLength(1);
  });

  test('is updated once for a burst of decodes', async () => {
    const station = await startStation();
    const listener = jest.fn();
    station.receive.store.subscribe(listener);
    const slotStartMs = station.getSlotStartMs(0);

    station.platform.decoderHost.emitDecodes(
      ['CQ K1ABC', 'CQ G0XYZ'].map(message => ({ ...MODEM_DECODE, slotStartMs, message })),
    );
    await station.advance(100);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(station.getDecodes()).toHaveLength(2);
  });

  test('keeps 40 slots', async () => {
    const station = await startStation();

    for (let slot = 0; slot < 45; slot++) {
      await station.receiveMessages(slot, 'CQ K1ABC FN42');
    }

    expect(station.receive.store.getState().slots).toHaveLength(40);
  });
});

describe('after a change of band', () => {
  test('audio from before the change is never labelled with the new band', async () => {
    const station = await startStation();
    const { decoderHost } = station.platform;
    const { streamId } = decoderHost;
    const decode = { ...MODEM_DECODE, slotStartMs: station.getSlotStartMs(0), message: 'CQ K1ABC' };
    decoderHost.emitDecodes([{ ...decode, message: 'CQ G0XYZ' }]);

    station.tuning.selectDial(7_074_000);
    decoderHost.emit({ type: 'decode', streamId, decode });
    await station.receiveMessages(1, 'CQ PA9XYZ');

    expect(station.history.store.getState().decodes).toMatchObject([
      { fromCall: 'G0XYZ', dialFreqHz: 14_074_000 },
      { fromCall: 'PA9XYZ', dialFreqHz: 7_074_000 },
    ]);
    expect(station.getDecodes()).toMatchObject([{ fromCall: 'PA9XYZ' }]);
  });
});

describe('the worker', () => {
  test('is restarted with the heard callsigns and the partner after it ends', async () => {
    const station = await startStation();
    const { decoderHost } = station.platform;
    await station.answerCq('CQ PJ4/K1ABC');
    decoderHost.priors = null;

    decoderHost.terminate();
    expect(station.decoder.store.getState().status).toBe('restarting');
    await station.advance(250);

    expect(station.decoder.store.getState().status).toBe('ready');
    expect(decoderHost.restoredCallsigns).toEqual(['PJ4/K1ABC']);
    expect(decoderHost.priors.partner).toEqual({ call: 'PJ4/K1ABC', freqHz: 400, parity: 'even' });
  });

  test('ending during synthesis does not cost the transmission', async () => {
    const station = await startStation();
    await station.receiveMessages(0, 'CQ K1ABC FN42');
    await station.advanceToSlot(1);

    station.tap('CQ K1ABC FN42');
    station.platform.decoderHost.terminate();
    await station.advanceToSlot(2);

    expect(station.listTransmissions()).toEqual(['T1 K1ABC W9XYZ EN37']);
  });

  test('is reported as failed when restarts stay silent, and still recovers', async () => {
    const station = await startStation();
    const { decoderHost } = station.platform;

    decoderHost.isResponsive = false;
    await station.advance(120_000);
    expect(station.decoder.store.getState().status).toBe('failed');
    decoderHost.isResponsive = true;
    await station.advance(60_000);

    expect(station.decoder.store.getState().status).toBe('ready');
  });

  test('is not restarted for being silent in the background', async () => {
    const station = await startStation();
    const { decoderHost, lifecycle } = station.platform;

    lifecycle.setState('background');
    decoderHost.isResponsive = false;
    await station.advance(600_000);

    expect(decoderHost.startCount).toBe(1);
  });

  test('reports a missing JIT', async () => {
    const station = await startStation();

    station.platform.decoderHost.emit({ type: 'speed', hasJit: false });

    expect(station.decoder.store.getState().hasJit).toBe(false);
  });
});
