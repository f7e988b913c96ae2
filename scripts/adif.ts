import { open, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { program } from 'commander';

import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { FakeFileStore } from '@dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { systemClock } from '@platform/Clock';
import { createLogServices } from '@services/log';
import type { ImportSummary, SkipReason } from '@services/log/AdifImport';
import { ProfileService } from '@services/ProfileService';
import { getErrorMessage } from '@utils/errors';

const fileStore = new FakeFileStore();
const keyValueStore = new FakeKeyValueStore();
const { logTransfer } = createLogServices({
  platform: {
    clock: systemClock,
    databaseDriver: new FakeDatabaseDriver(),
    fileStore,
    keyValueStore,
  },
  profile: new ProfileService(keyValueStore),
}).services;

function createFailure(path: string): Error {
  const state = logTransfer.store.getState();
  return new Error(`${path}: ${state.status === 'failed' ? state.message : state.status}`);
}

async function importFile(path: string): Promise<ImportSummary> {
  const handle = await open(path);
  try {
    fileStore.pickedFile = {
      name: basename(path),
      sizeBytes: (await handle.stat()).size,
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
    };
    await logTransfer.importAdif();
  } finally {
    await handle.close();
  }
  const state = logTransfer.store.getState();
  if (state.status !== 'imported') {
    throw createFailure(path);
  }
  return state.summary;
}

async function exportFile(path: string): Promise<void> {
  await logTransfer.exportAdif();
  if (logTransfer.store.getState().status !== 'shared') {
    throw createFailure(path);
  }
  await writeFile(path, fileStore.sharedFiles[0].text);
}

async function importFiles(paths: string[], { output }: { output?: string }): Promise<void> {
  const total = {
    addedCount: 0,
    skippedCount: 0,
    skippedByReason: {} as ImportSummary['skippedByReason'],
    replacedCharacterRecordCount: 0,
    invalidRecords: [] as object[],
  };
  for (const path of paths) {
    const summary = await importFile(path);
    total.addedCount += summary.addedCount;
    total.skippedCount += summary.skippedCount;
    total.replacedCharacterRecordCount += summary.replacedCharacterRecordCount;
    total.invalidRecords.push(...summary.invalidRecords.map(record => ({ file: path, ...record })));
    for (const [reason, count] of Object.entries(summary.skippedByReason) as [
      SkipReason,
      number,
    ][]) {
      total.skippedByReason[reason] = (total.skippedByReason[reason] ?? 0) + count;
    }
  }
  if (output) {
    await exportFile(output);
  }
  console.log(JSON.stringify(total));
}

program
  .name('adif')
  .description(
    "Imports ADIF files into an empty log with the app's importer and prints the totals.",
  )
  .argument('<file...>', 'ADI files, imported in this order')
  .option('--output <file>', 'export the resulting log to this file')
  .action(importFiles)
  .parseAsync()
  .catch(error => program.error(`error: ${getErrorMessage(error)}`));
