import seedrandom from 'seedrandom';

import { RETAINED_ROW_COUNT } from '@core/waterfall/StripBuffer';
import { SPECTRUM_ROW_INTERVAL_MS } from '@modem/worker/protocol';
import { createSpectrumRow } from '@test/core/waterfall/createSpectrumRow';
import { TEST_START_MS } from '@test/support/createTestPlatform';
import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

const SLOT_MS = 15_000;

async function startWaterfall() {
  const { platform, services } = await startServices();
  const getRandom = seedrandom('waterfall');
  const { waterfall } = services;

  /** Emits spectrum rows until the start of slot `endSlot`. */
  async function receiveRows(endSlot, signalFreqsHz = []) {
    while (platform.clock.getWallTimeMs() < TEST_START_MS + endSlot * SLOT_MS) {
      platform.decoderHost.emitSpectrum({ bins: createSpectrumRow(getRandom, { signalFreqsHz }) });
      await platform.clock.advance(SPECTRUM_ROW_INTERVAL_MS);
    }
  }

  return {
    platform,
    services,
    waterfall,
    receiveRows,
    station: createStationDriver(platform),
    getSlots: () => waterfall.store.getState().slots,
    getRowCount: () =>
      waterfall.store.getState().slots.reduce((sum, slot) => sum + slot.encodedRowCount, 0),
    getTxFreqHz: () => services.profile.getProfile().txFreqHz,
  };
}

describe('strips', () => {
  test('cuts strips at slot boundaries and leaves no row out', async () => {
    const { waterfall, receiveRows, getSlots } = await startWaterfall();
    waterfall.attachView();

    await receiveRows(1.1);

    const [current, previous] = getSlots();
    expect(previous).toMatchObject({ slotStartMs: TEST_START_MS, encodedRowCount: 94 });
    expect(current).toMatchObject({ slotStartMs: TEST_START_MS + SLOT_MS, firstRowIndex: 94 });
    expect(previous.strips.at(-1)).toMatchObject({ rowOffset: 92, rowCount: 2 });
  });

  test('encodes nothing after the view is detached', async () => {
    const { waterfall, receiveRows, getRowCount } = await startWaterfall();
    const detachView = waterfall.attachView();

    detachView();
    await receiveRows(1);

    expect(getRowCount()).toBe(0);
  });

  test('encodes a backlog one slot per task, newest first', async () => {
    const { platform, waterfall, receiveRows, getSlots } = await startWaterfall();
    await receiveRows(3);
    const getStripCounts = () => getSlots().map(slot => slot.strips.length);

    waterfall.attachView();
    const initialCounts = getStripCounts();
    await platform.clock.advance(100);

    expect(initialCounts).toEqual([1, 0, 0]);
    expect(getStripCounts()).toEqual([1, 1, 1]);
  });

  test('drops the rows that have scrolled out', async () => {
    const { waterfall, receiveRows, getRowCount } = await startWaterfall();
    waterfall.attachView();

    await receiveRows(20);

    expect(getRowCount()).toBeGreaterThanOrEqual(RETAINED_ROW_COUNT);
    expect(getRowCount()).toBeLessThan(RETAINED_ROW_COUNT + 2 * 94);
  });

  test('starts empty after a change of band', async () => {
    const { services, waterfall, receiveRows, getSlots } = await startWaterfall();
    waterfall.attachView();
    await receiveRows(1);

    services.tuning.selectDial(7_074_000);

    expect(getSlots()).toEqual([]);
    expect(waterfall.selectClearFrequency().outcome).toBe('unheard');
  });
});

describe('selectClearFrequency', () => {
  test('avoids the signals of the CQ parity and ignores those of the other', async () => {
    const { waterfall, receiveRows, getTxFreqHz } = await startWaterfall();
    await receiveRows(1, [1450, 1500]);
    await receiveRows(2, [1580]);

    const result = waterfall.selectClearFrequency();

    expect(result).toMatchObject({ outcome: 'moved', parity: 'even' });
    expect(getTxFreqHz()).toBe(1580);
  });

  test('uses the parity of the current contact', async () => {
    const { services, station, waterfall, receiveRows } = await startWaterfall();
    await receiveRows(1, [1500]);
    await station.deliverDecodes(0, [{ message: 'CQ K1ABC FN42', freqHz: 1500 }]);
    await receiveRows(2);
    services.qso.answerDecode(services.receive.store.getState().slots[0].decodes[0]);

    expect(waterfall.selectClearFrequency()).toMatchObject({
      outcome: 'alreadyClear',
      parity: 'odd',
    });
  });

  test('avoids a station that was decoded below the noise', async () => {
    const { station, waterfall, receiveRows, getTxFreqHz } = await startWaterfall();
    await receiveRows(1);
    await station.deliverDecodes(0, [{ message: 'CQ K1ABC FN42', freqHz: 1490, snrDb: -23 }]);

    waterfall.selectClearFrequency();

    expect(getTxFreqHz()).toBe(1570);
  });

  test('ignores our own signal in a slot in which we transmitted', async () => {
    const { services, station, waterfall, receiveRows } = await startWaterfall();
    await receiveRows(1.9);
    services.transmit.setEnabled(true);
    services.qso.callCq();
    await receiveRows(3, [1500]);

    expect(station.getTransmissions()).toEqual([{ slot: 2, text: 'CQ W9XYZ EN37' }]);
    expect(waterfall.selectClearFrequency().outcome).toBe('alreadyClear');
  });

  test('does not move before a slot of our parity has been heard', async () => {
    const { waterfall, receiveRows, getTxFreqHz } = await startWaterfall();
    await receiveRows(0.3, [1500]);

    expect(waterfall.selectClearFrequency()).toMatchObject({ outcome: 'unheard', parity: 'even' });
    expect(getTxFreqHz()).toBe(1500);
  });

  test('does not rely on a slot heard more than five minutes ago', async () => {
    const { station, waterfall, receiveRows } = await startWaterfall();
    await receiveRows(1);

    await station.advance(5 * 60_000);

    expect(waterfall.selectClearFrequency().outcome).toBe('unheard');
  });
});
