import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import {
  chooseFile,
  clickButton,
  corruptDatabase,
  getEntryRow,
  importAdif,
  openLog,
  readDownload,
  reloadLog,
  selectMenuItem,
} from '../log/logPage';
import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { openPreview, openTab, selectDevOption } from '../support/preview';

const STATIONS = [
  'JA1XYZ PM95',
  'K1ABC FN42',
  'EA5XYZ IM99',
  'ZS6XYZ KG44',
  'PJ4/K1ABC FK52',
  'OH2ABC KP20',
  'G4ABC IO91',
  ...['VK6XYZ OF78', 'PY2XYZ GG66', 'DL1ABC JO62', 'VE7XYZ CN89', 'LU5XYZ GF05', 'ZL2ABC RE78'],
  ...['TF3XYZ HP94', 'W6XYZ CM97', 'I2ABC JN45', 'SM5XYZ JO89', 'KH6ABC BL11', 'CT1XYZ IM58'],
];
const FREQUENCIES = [
  '14.0755',
  '14.0762',
  '7.0748',
  '21.0751',
  '14.0759',
  '28.0755',
  '7.0752',
  '18.1012',
  '3.5741',
];
const MODES = ['FT8', 'FT8', 'FT4', 'FT8', 'FT8'];
const TODAY_MS = new Date().setUTCHours(0, 0, 0, 0);

function createRecord(_, index) {
  const [call, grid] = STATIONS[index % STATIONS.length].split(' ');
  const digits = new Date(TODAY_MS + 18 * 3_600_000 - 86_400_000 - index ** 1.02 * 19_700_000)
    .toISOString()
    .replace(/\D/g, '');
  const fields = {
    CALL: call,
    GRIDSQUARE: grid,
    FREQ: FREQUENCIES[index % FREQUENCIES.length],
    MODE: MODES[index % MODES.length],
    QSO_DATE: digits.slice(0, 8),
    TIME_ON: digits.slice(8, 14),
    RST_SENT: `-${10 + ((index * 7) % 11)}`,
    RST_RCVD: `${index % 4 ? '-' : '+'}0${1 + ((index * 5) % 9)}`,
    STATION_CALLSIGN: 'W9XYZ',
    MY_GRIDSQUARE: 'EN37',
    TX_PWR: '25',
    QRZCOM_QSO_UPLOAD_STATUS: index > 1 ? 'Y' : 'N',
  };
  const tags = Object.entries(fields).map(([name, value]) => `<${name}:${value.length}>${value}`);
  return `${tags.join('')}<EOR>\n`;
}

const RECORDS = Array.from({ length: 1284 }, createRecord);
const ADIF = `${RECORDS.join('')}${RECORDS[0]}<CALL:5>N0DAY<QSO_DATE:8>20261340<EOR>`;

test.beforeEach(enableFontScaleEmulation);

test('log', async ({ page }) => {
  await openLog(page);
  await expect(page.getByText('No contacts yet.')).toBeVisible();
  await captureScreen(page, 'log-empty');

  await chooseFile(page, 'Import ADIF', ADIF);
  await expect(page.getByText('Import finished')).toBeVisible();
  await captureScreen(page, 'log-import');
  await clickButton(page, 'Done');
  await captureScreen(page, 'log');
  await captureLargeText(page, 'log');

  await page.getByRole('button', { name: /^Statistics/ }).click();
  await captureScreen(page, 'log-statistics');
  await captureLargeText(page, 'log-statistics');
  await page.getByLabel(/back/i).click();

  const searchField = page.getByRole('textbox', { name: 'Search the log' });
  await searchField.fill('k1abc 20m');
  await captureScreen(page, 'log-search');
  await captureWithKeyboard(page, 'log-search', searchField);
  await clickButton(page, 'Clear search');

  await getEntryRow(page, 'JA1XYZ').first().click();
  await page.getByRole('textbox', { name: 'Time (UTC)' }).fill('25:00');
  await clickButton(page, 'Save');
  await captureScreen(page, 'log-editor');
  await captureLargeText(page, 'log-editor');
  await captureWithKeyboard(page, 'log-editor', page.getByRole('textbox', { name: 'Comment' }));
  await page.getByRole('button', { name: /more ADIF fields/ }).click();
  await captureScreen(page, 'log-editor-end', {
    afterResize: () =>
      page.getByRole('button', { name: 'Delete contact' }).scrollIntoViewIfNeeded(),
  });
  await page.getByLabel(/back/i).click();
  await clickButton(page, 'Discard');

  await clickButton(page, 'Log menu');
  await captureScreen(page, 'log-menu');
  await page.getByRole('button', { name: /^Export ADIF/ }).click();
  await captureScreen(page, 'log-export');
  await clickButton(page, 'Close');

  const backup = await readDownload(page, () => selectMenuItem(page, 'Backup'));
  await chooseFile(page, 'Restore', backup);
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await captureScreen(page, 'log-restore');
  await clickButton(page, 'Cancel');

  await chooseFile(page, 'Restore', ADIF);
  await captureScreen(page, 'log-restore-refused');
});

test('log import progress', async ({ page }) => {
  await openLog(page);
  // The fourth read of the file never completes.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    let readCount = 0;
    Blob.prototype.arrayBuffer = function readBlob() {
      return ++readCount > 3 ? new Promise(() => {}) : arrayBuffer.call(this);
    };
  });

  await chooseFile(page, 'Import ADIF', ADIF);
  await expect(page.getByText(/^[6-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'log-progress');
});

test('log failures', async ({ page }) => {
  await openLog(page);
  await importAdif(page);
  const backup = await readDownload(page, () => selectMenuItem(page, 'Backup'));
  const journal = readFileSync('test/fixtures/log/pending-contacts-v1.json', 'utf8');
  await page.evaluate(text => localStorage.setItem('pendingContacts', text), journal);

  await openPreview(page, { permission: 'denied', storage: 'full' });
  await openTab(page, 'Log');
  await expect(page.getByText(/not in the log yet/).last()).toBeVisible();
  await captureScreen(page, 'log-unsaved');

  await corruptDatabase(page);
  await reloadLog(page);
  await expect(page.getByText('The log could not be read').first()).toBeVisible();
  await captureScreen(page, 'log-unreadable');
  await chooseFile(page, 'Restore', backup);
  await captureScreen(page, 'log-restore-unreadable');
  await clickButton(page, 'Replace log and settings');
  await expect(page.getByText('Restore failed')).toBeVisible();
  await captureScreen(page, 'log-restore-failed');
  await clickButton(page, 'Done');

  await selectDevOption(page, 'storage', 'working');
  await chooseFile(page, 'Restore', backup);
  await clickButton(page, 'Replace log and settings');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreen(page, 'log-restored');

  await page.evaluate(() => {
    const value = { schemaVersion: 1000, replacementCount: 0 };
    localStorage.setItem('logDatabase', JSON.stringify({ version: 1, value }));
  });
  await reloadLog(page);
  await expect(page.getByText('Update Faintwave to open your log')).toBeVisible();
  await captureScreen(page, 'log-newer');
});
