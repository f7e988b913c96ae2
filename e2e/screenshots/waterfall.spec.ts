import { expect, test } from '@playwright/test';

import {
  captureLargeText,
  captureScreen,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { openStation, openTab } from '../support/preview';

test.beforeEach(enableFontScaleEmulation);

test('waterfall', async ({ page }) => {
  await openStation(page);
  await openTab(page, 'Waterfall');
  const display = page.getByTestId('waterfall');
  await expect(display.getByText(/^\d\d:\d\d:\d\d$/).nth(4)).toBeAttached({ timeout: 90_000 });

  await page.getByRole('button', { name: 'Find clear' }).click();
  await captureScreen(page, 'waterfall');
  await page.getByRole('button', { name: 'Contrast and receive frequency' }).click();
  await captureScreen(page, 'waterfall-adjustments');
});

test('waterfall without the microphone', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await openTab(page, 'Waterfall');
  await captureScreen(page, 'waterfall-denied');
  await captureLargeText(page, 'waterfall-denied');
});
