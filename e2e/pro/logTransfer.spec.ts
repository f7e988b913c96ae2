import { expect, test } from '@playwright/test';

import { clickButton, importAdif, readDownload, selectMenuItem } from '../log/logPage';
import { openTab, selectDevOption } from '../support/preview';
import { buyPro, openSilentStation, saveQrzKey } from './proPage';

test.beforeEach(async ({ page }) => {
  await openSilentStation(page);
  await buyPro(page);
  await openTab(page, 'Log');
  await importAdif(page);
});

test('exports only the contacts in the date range', async ({ page }) => {
  await selectMenuItem(page, 'Export ADIF');
  await page.getByRole('radio', { name: /^Date range/ }).click();
  await page.getByLabel('First day (UTC)').fill('2026-06-27');
  await page.getByLabel('Last day (UTC)').fill('2026-06-27');
  await expect(page.getByRole('radio', { name: /^Date range/ })).toContainText('2 contacts');

  const text = await readDownload(page, () => clickButton(page, 'Export'));

  expect(text.match(/<CALL:\d+>\S+/g)).toEqual(['<CALL:5>K1ABC', '<CALL:9>PJ4/K1ABC']);
});

test('sets up QRZ, and resumes an upload that could not reach it', async ({ page }) => {
  await selectMenuItem(page, 'Upload to QRZ');
  await clickButton(page, 'Set up QRZ');
  await saveQrzKey(page);
  await openTab(page, 'Log');
  await selectDevOption(page, 'qrz', 'unreachable');
  await selectMenuItem(page, 'Upload to QRZ');
  await clickButton(page, 'Upload');
  await expect(page.getByRole('dialog').getByText('QRZ could not be reached')).toBeVisible();

  await selectDevOption(page, 'qrz', 'accept');
  await clickButton(page, 'Resume');

  await expect(page.getByRole('dialog')).toContainText(/Upload finished.*Added to QRZ3 contacts/);
  await clickButton(page, 'Done');
  await selectMenuItem(page, 'Upload to QRZ');
  await expect(page.getByText('Nothing to upload')).toBeVisible();
});
