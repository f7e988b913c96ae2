import { expect, test } from '@playwright/test';

import {
  allowDatabaseReads,
  chooseFile,
  clickButton,
  corruptDatabase,
  exportAdif,
  failDatabaseReads,
  getEntryRow,
  importAdif,
  openLog,
  readDownload,
  reloadLog,
  SAMPLE_ADIF,
  selectMenuItem,
} from './logPage';

test.beforeEach(async ({ page }) => {
  await openLog(page);
  await importAdif(page);
});

test('an edit survives a reload and is exported with the hidden fields', async ({ page }) => {
  await getEntryRow(page, 'K1ABC').click();
  await page.getByRole('radio', { name: '40 m' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Long path');
  await clickButton(page, 'Save');
  await expect(getEntryRow(page, 'K1ABC')).toContainText('40 m');

  await reloadLog(page);
  const text = await exportAdif(page);

  expect(text).toMatch(
    /K1ABC .*<BAND:3>40m <FREQ:5>7.074 .*<COMMENT:9>Long path <NAME:4>José <EOR>/,
  );
  expect(text).toContain('<MODE:4>MFSK <SUBMODE:3>FT4');
});

test('a second import of the same file skips every record', async ({ page }) => {
  await chooseFile(page, 'Import ADIF', SAMPLE_ADIF);

  await expect(page.getByText('0 added, 3 skipped')).toBeVisible();
});

test('a file that is not ADIF is refused with its cause', async ({ page }) => {
  await chooseFile(page, 'Import ADIF', 'call,band\nK1ABC,20m\n');

  await expect(page.getByText(/This file has no ADIF records/)).toBeVisible();
});

test('a restore replaces the log with the backup, durably', async ({ page }) => {
  const backup = await readDownload(page, () => selectMenuItem(page, 'Backup'));
  await importAdif(page, '<CALL:6>JA1XYZ<QSO_DATE:8>20260701<TIME_ON:4>1200<EOR>');
  await getEntryRow(page, 'G4ABC').click();
  await clickButton(page, 'Delete contact');
  await clickButton(page, 'Delete');

  await chooseFile(page, 'Restore', backup);
  await clickButton(page, 'Replace log and settings');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await reloadLog(page);

  await expect(getEntryRow(page, 'G4ABC')).toBeVisible();
  await expect(getEntryRow(page, 'JA1XYZ')).toBeHidden();
  await expect(page.getByRole('button', { name: /Contacts 3,/ })).toBeVisible();
});

test('scrolling loads the pages after the first', async ({ page }) => {
  const records = Array.from(
    { length: 130 },
    (_, index) =>
      `<CALL:5>N${100 + index}A<QSO_DATE:8>${1936 + Math.floor(index / 2)}0${1 + (index % 2)}01<TIME_ON:4>1200<EOR>`,
  );
  await importAdif(page, records.join('\n'));
  await getEntryRow(page, 'K1ABC').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getEntryRow(page, 'N100A')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('beside the list, the editor asks before another entry replaces its changes', async ({
  page,
}) => {
  await getEntryRow(page, 'K1ABC').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Not saved');
  await page.setViewportSize({ width: 1180, height: 820 });

  await getEntryRow(page, 'G4ABC').click();
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Not saved');
  await getEntryRow(page, 'G4ABC').click();
  await clickButton(page, 'Discard');

  await expect(page.getByRole('textbox', { name: 'Callsign', exact: true })).toHaveValue('G4ABC');
});

for (const [damage, record] of [
  ['a corrupt root record', { key: 'loki', value: '{' }],
  ['no schema version', { key: 'local_storage.chunk.0', value: '[]' }],
]) {
  test(`a backup replaces a database with ${damage}, also after a reload`, async ({ page }) => {
    const backup = await readDownload(page, () => selectMenuItem(page, 'Backup'));
    await corruptDatabase(page, record);
    await reloadLog(page);
    await expect(page.getByText('The log could not be read')).toBeVisible();

    await chooseFile(page, 'Restore', backup);
    await clickButton(page, 'Replace log and settings');
    await expect(page.getByText('Backup restored')).toBeVisible();
    await reloadLog(page);

    await expect(page.getByRole('button', { name: /Contacts 3,/ })).toBeVisible();
  });
}

test('a failed read is reported, and a second attempt finds the whole log', async ({ page }) => {
  await failDatabaseReads(page);
  await reloadLog(page);
  await expect(page.getByText('The log could not be read')).toBeVisible();

  await allowDatabaseReads(page);
  await clickButton(page, 'Try again');

  await expect(page.getByRole('button', { name: /Contacts 3,/ })).toBeVisible();
});
