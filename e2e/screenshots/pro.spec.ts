import { expect, test } from '@playwright/test';

import { clickButton, importAdif, selectMenuItem } from '../log/logPage';
import { buyPro, openSetting, openSilentStation, saveQrzKey } from '../pro/proPage';
import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { confirmBand, openTab, selectDevOption } from '../support/preview';

function createRecord(_, index) {
  return `<CALL:6>K${10 + index}ABC<BAND:3>20m<MODE:3>FT8<QSO_DATE:8>20260628<TIME_ON:4>1200<EOR>`;
}

async function captureWithText(page, name, text) {
  await captureScreen(page, name, {
    afterResize: () => page.getByText(text).last().scrollIntoViewIfNeeded(),
  });
}

test.beforeEach(enableFontScaleEmulation);

test('free tier and upgrade', async ({ page }) => {
  await openSilentStation(page);
  await openTab(page, 'Log');
  await importAdif(page);
  await selectMenuItem(page, 'Export ADIF');
  await captureWithText(page, 'pro-export-locked', 'More scopes with Pro');
  await clickButton(page, 'Close');
  await openTab(page, 'Settings');
  await captureWithText(page, 'pro-settings-locked', 'Buy or restore');

  await openSetting(page, 'Auto-reply');
  await captureScreen(page, 'pro-upgrade');
  await clickButton(page, 'Restore purchase');
  await captureWithText(page, 'pro-nothing-to-restore', 'Nothing to restore');
  await selectDevOption(page, 'billing', 'fail');
  await clickButton(page, 'Buy for €19.99');
  await captureWithText(page, 'pro-failed', 'Purchase failed');
  await captureLargeText(page, 'pro-failed');
  await selectDevOption(page, 'billing', 'defer');
  await clickButton(page, 'Buy for €19.99');
  await captureWithText(page, 'pro-pending', 'Purchase pending');
  await clickButton(page, 'Close');
  await selectDevOption(page, 'billing', 'unreachable');
  await openSetting(page, 'Auto-reply');
  await captureWithText(page, 'pro-unavailable', 'The store is unavailable');
  await selectDevOption(page, 'billing', 'succeed');
  await clickButton(page, 'Try again');
  await clickButton(page, 'Buy for €19.99');
  await captureWithText(page, 'pro-unlocked', 'Pro is unlocked');
});

test('automation and sync', async ({ page }) => {
  await openSilentStation(page);
  await confirmBand(page);
  await buyPro(page);
  await page.getByRole('switch', { name: 'Auto-reply' }).click();
  await captureWithText(page, 'pro-settings', 'Unlocked');
  await openSetting(page, 'Message loop');
  await page.getByLabel('Loop message').fill('W9XYZ TEST');
  await captureScreen(page, 'pro-loop');
  await captureLargeText(page, 'pro-loop');
  await captureWithKeyboard(page, 'pro-loop', page.getByLabel('Loop message'));
  await clickButton(page, 'Start loop');
  await page.getByRole('switch', { name: 'TX Enable' }).click();
  await captureScreen(page, 'pro-station');
  await clickButton(page, 'Halt TX');

  await openTab(page, 'Settings');
  await page.getByLabel(/back/i).click();
  await openSetting(page, 'iCloud sync');
  await page.getByRole('switch', { name: 'Sync this log' }).click();
  await captureWithText(page, 'pro-sync', 'Up to date');
  await selectDevOption(page, 'cloud', 'signed out');
  await clickButton(page, 'Sync now');
  await captureWithText(page, 'pro-sync-signed-out', 'Not signed in to iCloud');
});

test('export scopes and QRZ', async ({ page }) => {
  await openSilentStation(page);
  await buyPro(page);
  await openSetting(page, 'QRZ Logbook');
  await captureScreen(page, 'pro-qrz-key');
  await saveQrzKey(page);
  await captureScreen(page, 'pro-qrz-saved');

  await openTab(page, 'Log');
  await importAdif(page);
  await selectMenuItem(page, 'Export ADIF');
  await page.getByRole('radio', { name: /^Band/ }).click();
  await captureScreen(page, 'pro-export-band');
  await page.getByRole('radio', { name: /^Date range/ }).click();
  await page.getByLabel('First day (UTC)').fill('27 June');
  await captureScreen(page, 'pro-export-dates');
  await captureLargeText(page, 'pro-export-dates');
  await captureWithKeyboard(page, 'pro-export-dates', page.getByLabel('Last day (UTC)'));
  await clickButton(page, 'Close');

  await selectMenuItem(page, 'Upload to QRZ');
  await captureWithText(page, 'pro-qrz-start', 'Not yet uploaded');
  await selectDevOption(page, 'qrz', 'refuse');
  await clickButton(page, 'Upload');
  await captureWithText(page, 'pro-qrz-refused', 'Upload finished');
  await captureLargeText(page, 'pro-qrz-refused');
  await clickButton(page, 'Done');
  await selectDevOption(page, 'qrz', 'no subscription');
  await selectMenuItem(page, 'Upload to QRZ');
  await clickButton(page, 'Upload');
  await captureWithText(page, 'pro-qrz-stopped', 'Upload stopped');
  await clickButton(page, 'Close');

  // At one record a second, the upload outlasts the capture of all sizes.
  await selectDevOption(page, 'qrz', 'slow');
  await importAdif(page, Array.from({ length: 40 }, createRecord).join(''));
  await selectMenuItem(page, 'Upload to QRZ');
  await clickButton(page, 'Upload');
  await expect(page.getByText(/^[1-9] of 43/)).toBeVisible();
  await captureScreen(page, 'pro-qrz-progress');
});
