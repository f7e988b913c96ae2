import { expect, test } from '@playwright/test';

import { answerStrongCq, enableTransmit, waitForLoggedContact } from '../station/stationPage';
import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { openPreview, openStation, openTab, selectDevOption } from '../support/preview';

test.beforeEach(enableFontScaleEmulation);

test('onboarding', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'onboarding');

  await page.getByRole('textbox', { name: 'Callsign' }).fill('PA0ABC');
  await page.getByRole('textbox', { name: 'Grid' }).fill('ZZ99');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-invalid');
  await captureLargeText(page, 'onboarding-invalid');
  await captureWithKeyboard(page, 'onboarding', page.getByRole('textbox', { name: 'Grid' }));
});

test('station before the first decode', async ({ page }) => {
  await openStation(page, { time: '1.8 s ahead', speed: '0.1' });
  await captureScreen(page, 'station-empty');

  await page.getByRole('button', { name: /^Band:/ }).click();
  await captureScreen(page, 'station-band');
  await captureLargeText(page, 'station-band');
  await captureWithKeyboard(page, 'station-band', page.getByRole('textbox', { name: /MHz/ }));
});

test('station without the microphone', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await captureScreen(page, 'station-denied');
  await captureLargeText(page, 'station-denied');
});

test('station during a contact', async ({ page }) => {
  await openStation(page);
  await enableTransmit(page);
  await answerStrongCq(page);
  await expect(page.getByText(/^Sen(ding|t) R-report/)).toBeVisible({ timeout: 120_000 });
  await expect(page.getByText(/^Transmitting/)).toBeVisible();
  await selectDevOption(page, 'storage', 'full');
  await captureScreen(page, 'station-contact');

  await expect(page.getByText(/not in the log yet$/)).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'station-unsaved');
  await selectDevOption(page, 'storage', 'working');
  await waitForLoggedContact(page);
  await captureScreen(page, 'station-logged');

  await page.getByRole('button', { name: 'CQ', exact: true }).click();
  await selectDevOption(page, 'lifecycle', 'background');
  await selectDevOption(page, 'lifecycle', 'foreground');
  await captureScreen(page, 'station-resume');
  await page.getByRole('button', { name: 'End contact' }).click();

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Compact/ }).check();
  await openTab(page, 'Station');
  await captureScreen(page, 'station-compact');

  await page.getByRole('button', { name: 'History' }).click();
  await captureScreen(page, 'station-history');
});
