import { ProfileService } from '@services/ProfileService';
import { createStationServices } from '@services/station';

import { createTestPlatform } from './createTestPlatform';
import { storeProfile } from './startServices';
import { createStationDriver } from './stationDriver';

/**
 * Starts the station's services as W9XYZ in EN37, with TX enabled and a 30-minute watchdog.
 * `entries` lists every call to the logbook, so a contact that is logged twice shows.
 */
export async function startStation({
  platform = createTestPlatform(),
  profile: profileChanges = {},
  isTxEnabled = true,
} = {}) {
  await storeProfile(platform, { watchdogMin: 30, ...profileChanges });
  const profile = new ProfileService(platform.keyValueStore);
  await profile.load();
  const entries = [];
  const logbook = { addContact: async (id, fields) => void entries.push({ id, ...fields }) };
  const { services, startOrder } = createStationServices({ platform, profile, log: { logbook } });
  for (const service of startOrder) {
    await service.start();
  }
  await platform.clock.advance(0);
  services.transmit.setEnabled(isTxEnabled);

  const driver = createStationDriver(platform);
  const getDecodes = () => services.receive.store.getState().slots.flatMap(slot => slot.decodes);
  const tap = message =>
    services.qso.answerDecode(getDecodes().find(decode => decode.message === message));

  return {
    ...services,
    ...driver,
    platform,
    profile,
    entries,
    getDecodes,
    tap,
    getQso: () => services.qso.store.getState().qso,
    /** Returns the transmissions as `T1 K1ABC W9XYZ EN37`, where 1 is the slot. */
    listTransmissions: () => driver.getTransmissions().map(({ slot, text }) => `T${slot} ${text}`),
    receiveMessages: (slot, ...messages) => driver.receiveSlot({ slot, messages }),
    /** Receives `message` in slot 0 and taps it. */
    async answerCq(message = 'CQ K1ABC FN42') {
      await driver.receiveSlot({ slot: 0, messages: [message] });
      tap(message);
    },
    stop: () => [...startOrder].reverse().forEach(service => service.stop()),
  };
}
