import { startServices } from '@test/support/startServices';
import { createStationDriver } from '@test/support/stationDriver';

const REPLIES = ['W9XYZ K1ABC FN42', 'W9XYZ G0XYZ IO91', 'W9XYZ PA9XYZ JO22'];

test('selects each of three callers about a third of the time over 300 pile-ups', async () => {
  const { platform, services } = await startServices();
  const station = createStationDriver(platform);
  const selectionCounts = { K1ABC: 0, G0XYZ: 0, PA9XYZ: 0 };
  services.transmit.setEnabled(true);

  for (let trial = 0; trial < 300; trial++) {
    services.qso.callCq();
    await station.receiveSlot({ parity: 'odd', messages: REPLIES });
    selectionCounts[services.qso.store.getState().qso.partnerCall]++;
  }
  services.stop();

  for (const count of Object.values(selectionCounts)) {
    expect(count).toBeGreaterThanOrEqual(76);
    expect(count).toBeLessThanOrEqual(124);
  }
});
