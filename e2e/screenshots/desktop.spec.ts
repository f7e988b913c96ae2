import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openStation, openTab, selectDevOption } from '../support/preview';

const SIZES = ['phone', 'tablet'];

test.use({ viewport: { width: 1180, height: 820 } });

async function pressButton(page, name) {
  await page.getByRole('button', { name }).click();
}

async function captureText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, `desktop-${name}`, { sizes: SIZES });
}

test('desktop', async ({ page }) => {
  await openStation(page, { device: 'desktop', permission: 'denied', radio: 'unplugged' });
  await openTab(page, 'Settings');
  await captureText(page, 'Icom radio control', 'settings-locked');
  await pressButton(page, /^Band hopping/);
  await captureText(page, /^Buy for/, 'upgrade');
  await pressButton(page, /^Buy for/);
  await pressButton(page, 'Done');

  await pressButton(page, /^Band hopping/);
  await captureText(page, /needs a connected radio/, 'hopping-offline');
  await pressButton(page, /^Set up/);
  await captureText(page, 'Radio control is off', 'radio-off');
  await pressButton(page, 'Test connection');
  await captureText(page, 'No serial port found', 'ports-empty');
  await selectDevOption(page, 'radio', 'off');
  await pressButton(page, 'Search again');
  await captureText(page, 'Simulated IC-7300', 'ports');
  await page.getByRole('radio', { name: /ttyUSB0/ }).click();
  await captureText(page, 'The radio does not answer', 'radio-failed');
  await selectDevOption(page, 'radio', 'on');
  await captureText(page, 'Connected to the IC-7300', 'radio-connected');

  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  for (const band of ['40 m', '20 m', '15 m', '10 m']) {
    await page.getByRole('checkbox', { name: band, exact: true }).click();
  }
  await pressButton(page, 'Start hopping');
  await selectDevOption(page, 'permission', 'granted');
  await expect(page.getByLabel(/^Now 20 m, [1-9]/)).toBeVisible({ timeout: 60_000 });
  await captureText(page, /^Next band in/, 'station-hopping');
  await pressButton(page, 'Stop band hopping');
  await selectDevOption(page, 'radioDial', '27.265');
  await captureText(page, /outside the amateur bands/, 'station-out-of-band');
  await selectDevOption(page, 'permission', 'denied');
  await openTab(page, 'Settings');
  await captureText(page, 'Heard in the last run', 'hopping');
});
