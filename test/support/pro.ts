import { FakeCloudStore } from '@dev/fakes/FakeCloudStore';
import { SyncService } from '@services/pro/sync/SyncService';

import { createTestPlatform } from './createTestPlatform';
import { createFields, startLog } from './logFixtures';
import { startServices } from './startServices';

export const QRZ_API_KEY = 'ABCD-0A0B-1C1D-2E2F';

/** Starts the real services and buys Pro. */
export async function startProServices(options = {}) {
  const app = await startServices(options);
  await app.services.purchase.buyPro();
  return app;
}

/** Logs one contact for each set of field overrides, a minute apart, as `id0`, `id1` and so on. */
export async function addContacts(logbook, overridesList) {
  for (const [index, overrides] of overridesList.entries()) {
    const qsoDateMs = createFields().qsoDateMs + index * 60_000;
    await logbook.addContact(`id${index}`, createFields({ qsoDateMs, ...overrides }));
  }
}

/** Starts the log and sync of one device. Devices of one account share `cloudFiles`. */
export async function startSyncDevice(
  cloudFiles,
  platform = createTestPlatform({ cloudStore: new FakeCloudStore(cloudFiles) }),
) {
  const log = await startLog(platform);
  await log.profile.update({ syncEnabled: true });
  const entitlement = { isUnlocked: () => true, subscribe: () => () => {} };
  const sync = new SyncService({
    platform,
    profile: log.profile,
    entitlement,
    database: log.logDatabase,
  });
  sync.start();
  return {
    ...log,
    sync,
    addContact: (call, overrides = {}) =>
      log.logbook.addContact(call, createFields({ call, ...overrides })),
    listCalls: async () => (await log.listAll()).map(entry => entry.call).sort(),
    relaunch() {
      sync.stop();
      return startSyncDevice(cloudFiles, platform);
    },
  };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}
