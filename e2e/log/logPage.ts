import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openStation, openTab } from '../support/preview';

export const SAMPLE_ADIF = `Sample log
<ADIF_VER:5>3.1.6 <EOH>
<CALL:5>K1ABC <GRIDSQUARE:4>FN42 <BAND:3>20m <FREQ:7>14.0755 <MODE:3>FT8 <QSO_DATE:8>20260627 <TIME_ON:6>120030 <NAME:5>José <EOR>
<CALL:9>PJ4/K1ABC <GRIDSQUARE:4>FK52 <BAND:3>10M <MODE:3>FT4 <QSO_DATE:8>20260627 <TIME_ON:4>1547 <EOR>
<CALL:5>G4ABC <FREQ:5>7.150 <MODE:3>SSB <RST_SENT:2>59 <QSO_DATE:8>20250102 <TIME_ON:4>0702 <EOR>
`;

export async function openLog(page) {
  await openStation(page, { permission: 'denied' });
  await openTab(page, 'Log');
}

export async function reloadLog(page) {
  await page.reload();
  await openTab(page, 'Log');
}

/** Overwrites a record of LokiJS's IndexedDB database, by default the root, for the next load. */
export function corruptDatabase(page, record = { key: 'loki', value: '{' }) {
  return page.evaluate(
    newRecord =>
      new Promise(resolve => {
        const request = indexedDB.open('faintwave');
        request.onsuccess = () => {
          const transaction = request.result.transaction('LokiIncrementalData', 'readwrite');
          transaction.objectStore('LokiIncrementalData').put(newRecord);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    record,
  );
}

/** From the next load, IndexedDB reads end in an error event until `allowDatabaseReads`. */
export function failDatabaseReads(page) {
  return page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function abortRead(...args) {
      const request = getAll.apply(this, args);
      if (!window.areDatabaseReadsAllowed) {
        this.transaction.abort();
      }
      return request;
    };
  });
}

export function allowDatabaseReads(page) {
  return page.evaluate(() => void (window.areDatabaseReadsAllowed = true));
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getEntryRow(page, call) {
  return page.getByRole('button', { name: new RegExp(`^${call},`) });
}

export async function selectMenuItem(page, title) {
  await clickButton(page, 'Log menu');
  // A button behind the menu may start with the same word. The open menu is last in the document.
  await page.getByRole('button', { name: /^Import ADIF/ }).waitFor();
  await page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();
}

export async function chooseFile(page, menuTitle, text) {
  const chooser = page.waitForEvent('filechooser');
  await selectMenuItem(page, menuTitle);
  await (
    await chooser
  ).setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function importAdif(page, text = SAMPLE_ADIF) {
  await chooseFile(page, 'Import ADIF', text);
  await expect(page.getByText('Import finished')).toBeVisible();
  await clickButton(page, 'Done');
}

/** Returns the text of the download that `startDownload` causes, and closes the result. */
export async function readDownload(page, startDownload) {
  const download = page.waitForEvent('download');
  await startDownload();
  const text = await readFile(await (await download).path(), 'utf8');
  await clickButton(page, 'Done');
  return text;
}

export function exportAdif(page) {
  return readDownload(page, async () => {
    await selectMenuItem(page, 'Export ADIF');
    await clickButton(page, 'Export');
  });
}
