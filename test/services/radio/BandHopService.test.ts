import { EXCHANGE_MS, startDesktop } from '../../support/radio';

async function startHopping({ hopBands = ['20m', '40m'], ...options } = {}) {
  const desktop = await startDesktop({ settings: { hopBands, dwellSec: 30 }, ...options });
  desktop.services.bandHop.startHopping();
  return desktop;
}

test('visits the chosen bands in turn, even when nothing is decoded', async () => {
  const { icom, station } = await startHopping({ hopBands: ['15m', '40m', '20m'] });

  await station.advanceToSlot(7);

  expect(icom.changes).toEqual(['freq 21074000', 'freq 7074000', 'freq 14074000']);
});

test('starts at once when the current band is not a chosen one', async () => {
  const { icom, station } = await startHopping({ hopBands: ['40m', '15m'] });

  await station.advance(EXCHANGE_MS);

  expect(icom.freqHz).toBe(7_074_000);
});

test('labels and counts each decode by the band on which it was heard', async () => {
  const { services, station } = await startHopping();

  await station.receiveSlot({ slot: 1, messages: ['CQ K1ABC FN42', 'CQ K2DEF FN20'] });
  await station.receiveSlot({ slot: 2, messages: ['CQ G4XYZ IO91'] });

  const { decodes } = services.history.store.getState();
  expect(decodes.map(decode => decode.dialFreqHz)).toEqual([14_074_000, 14_074_000, 7_074_000]);
  expect(services.bandHop.store.getState().decodeCounts).toEqual({ '20m': 2, '40m': 1 });
});

test('waits for a contact, then for one more dwell', async () => {
  const { icom, services, station } = await startHopping();
  services.transmit.setEnabled(true);
  await station.receiveSlot({ slot: 0, messages: ['CQ K1ABC FN42'] });
  services.qso.answerDecode(services.receive.store.getState().slots[0].decodes[0]);

  await station.receiveSlot({ slot: 2, messages: ['W9XYZ K1ABC -10'] });
  await station.receiveSlot({ slot: 4, messages: ['W9XYZ K1ABC RR73'] });
  await station.advanceToSlot(7);
  expect(icom.changes.join(', ')).toBe('ptt on, ptt off, ptt on, ptt off, ptt on, ptt off');
  await station.advanceToSlot(9);

  expect(icom.changes.at(-1)).toBe('freq 7074000');
  expect((await services.logbook.listEntries()).entries[0].band).toBe('20m');
  expect(services.transmit.store.getState().isEnabled).toBe(false);
});

test('waits for the test tone', async () => {
  const { icom, services, station } = await startHopping();
  await station.advanceToSlot(1, 12_000);
  services.transmit.setEnabled(true);
  services.transmit.startTestTone();

  await station.advanceToSlot(3);

  expect(icom.changes).toEqual(['ptt on', 'ptt off']);
});

test('passes over a band that the radio refuses', async () => {
  const { icom, station } = await startHopping({ hopBands: ['40m', '20m', '2m'] });

  await station.advanceToSlot(5);

  expect(icom.changes).toEqual(['freq 7074000']);
});

test('keeps the dial while the radio is unplugged', async () => {
  const { serial, services, station } = await startHopping();

  serial.setPluggedIn(false);
  await station.advanceToSlot(3);

  expect(services.profile.getProfile().dialFreqHz).toBe(14_074_000);
  expect(services.bandHop.store.getState().blocker).toBe('radioOffline');
});

test('stays on the band after it is stopped', async () => {
  const { icom, services, station } = await startHopping();

  services.bandHop.stopHopping();
  await station.advanceToSlot(5);

  expect(icom.changes).toEqual([]);
});

test.each([
  ['locked', { isPro: false }],
  ['tooFewBands', { hopBands: ['20m'] }],
])('does not start while %s', async (blocker, options) => {
  const { services } = await startHopping(options);

  expect(services.bandHop.store.getState()).toMatchObject({ isRunning: false, blocker });
});
