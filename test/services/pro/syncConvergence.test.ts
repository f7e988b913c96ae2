import fc from 'fast-check';

import { awkwardText } from '@test/support/logFixtures';
import { startSyncDevice, syncInOrder } from '@test/support/pro';

const DEVICE_COUNT = 3;
const MAX_SKEW_MS = 86_400_000;

const actionArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ kind: 'add' }) },
  {
    weight: 4,
    arbitrary: fc.record({ kind: fc.constant('edit'), entryIndex: fc.nat(), comment: awkwardText }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('delete'), entryIndex: fc.nat() }) },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      mode: fc.constantFrom(
        'available',
        'available',
        'available',
        'available',
        'full',
        'signedOut',
      ),
      visibleFraction: fc.constantFrom(1, 1, 1, 0.9, 0.5, 0.02),
    }),
  },
  fc.record({
    kind: fc.constant('skewClock'),
    deltaMs: fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }),
  }),
  fc.constant({ kind: 'relaunch' }),
  fc.record({
    kind: fc.constant('damageFile'),
    fileIndex: fc.nat(),
    keptFraction: fc.constantFrom(0, 0.3, 0.8),
  }),
);

const stepsArbitrary = fc.array(fc.tuple(fc.nat(DEVICE_COUNT - 1), actionArbitrary), {
  minLength: 20,
  maxLength: 80,
  size: 'max',
});

async function listStoredEntries({ logbook }) {
  const { entries } = await logbook.listEntries({ includeDeleted: true }, { limit: 10_000 });
  return [...entries].sort((left, right) => left.id.localeCompare(right.id));
}

/** Three devices, and every version of an entry that a user wrote on one of them. */
async function startAccount() {
  const files = new Map();
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => startSyncDevice(files)),
  );
  const versionsById = new Map();

  async function recordVersion(device, id) {
    const version = (await listStoredEntries(device)).find(entry => entry.id === id);
    versionsById.set(id, [...(versionsById.get(id) ?? []), version]);
  }

  async function changeEntry(device, entryIndex, changes) {
    const entries = await device.listAll();
    if (entries.length > 0) {
      const { id } = entries[entryIndex % entries.length];
      await device.logbook.updateEntry(id, changes);
      await recordVersion(device, id);
    }
  }

  function damageFile({ fileIndex, keptFraction }) {
    const name = [...files.keys()][fileIndex % files.size];
    if (name && keptFraction > 0) {
      files.set(name, files.get(name).slice(0, files.get(name).length * keptFraction));
    } else {
      files.delete(name);
    }
  }

  async function applyAction(deviceIndex, action) {
    const device = devices[deviceIndex];
    const newCall = `K${versionsById.size}ABC`;
    switch (action.kind) {
      case 'add':
        await device.addContact(newCall);
        return recordVersion(device, newCall);
      case 'edit':
        return changeEntry(device, action.entryIndex, { comment: action.comment });
      case 'delete':
        return changeEntry(device, action.entryIndex, { deleted: true });
      case 'sync':
        device.platform.cloudStore.mode = action.mode;
        device.platform.cloudStore.visibleFraction = action.visibleFraction;
        return device.sync.syncNow();
      case 'skewClock':
        return device.platform.clock.stepWallTime(action.deltaMs);
      case 'relaunch':
        devices[deviceIndex] = await device.relaunch();
        return;
      case 'damageFile':
        return damageFile(action);
    }
  }

  return { devices, versionsById, applyAction };
}

test('three devices converge on the latest version of every contact', async () => {
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2], { minLength: DEVICE_COUNT });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, orderArbitrary, async (steps, finalOrder) => {
      const { devices, versionsById, applyAction } = await startAccount();

      for (const [deviceIndex, action] of steps) {
        await applyAction(deviceIndex, action);
      }
      for (const deviceIndex of finalOrder) {
        await applyAction(deviceIndex, { kind: 'sync', mode: 'available', visibleFraction: 1 });
      }
      await syncInOrder(...devices);

      const [entries, ...otherLogs] = await Promise.all(devices.map(listStoredEntries));
      expect(otherLogs).toEqual([entries, entries]);
      expect(entries).toHaveLength(versionsById.size);
      for (const entry of entries) {
        const versions = versionsById.get(entry.id);
        const latestMs = Math.max(...versions.map(version => version.updatedAtMs));
        const latestVersions = versions.filter(version => version.updatedAtMs === latestMs);
        expect(latestVersions).toContainEqual(entry);
        expect(entry.deleted).toBe(latestVersions.every(version => version.deleted));
      }
    }),
    { seed: 73, numRuns: 150 },
  );
});
