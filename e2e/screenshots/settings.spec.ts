import { test } from '@playwright/test';

import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { openStation, openTab } from '../support/preview';

async function press(page, name) {
  await page.getByRole('button', { name }).first().click();
}

async function goBack(page) {
  await page
    .getByRole('link', { name: /back$/i })
    .or(page.getByRole('button', { name: /back$/i }))
    .click();
}

async function captureEnd(page, name) {
  await captureScreen(page, name, {
    afterResize: async () => {
      await page.mouse.move(page.viewportSize().width / 2, 300);
      await page.mouse.wheel(0, 3000);
    },
  });
}

test.beforeEach(enableFontScaleEmulation);

test('settings', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await captureLargeText(page, 'settings');
  await captureEnd(page, 'settings-end');

  for (const [rowName, name] of [
    [/^Input/, 'settings-audio-denied'],
    [/^Watchdog/, 'settings-safety'],
    [/^Calling CQ/, 'settings-cq'],
    [/^Park/, 'settings-park'],
    [/^Connect your radio/, 'settings-connect'],
  ]) {
    await press(page, rowName);
    await captureScreen(page, name);
    await goBack(page);
  }

  await press(page, /^Grid/);
  await page.getByRole('textbox', { name: 'Grid' }).fill('ZZ99');
  await press(page, 'Save');
  await captureScreen(page, 'settings-identity');
  await captureWithKeyboard(page, 'settings-identity', page.getByRole('textbox', { name: 'Grid' }));
  await goBack(page);
  await press(page, 'Discard');

  await press(page, /^About/);
  await captureScreen(page, 'settings-about');
  await press(page, 'Licences');
  await captureScreen(page, 'settings-licences');
  await press(page, /^JetBrains Mono/);
  await captureScreen(page, 'settings-licence');
});

test('clock settings', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await openTab(page, 'Settings');
  await press(page, /^Clock/);
  await captureScreen(page, 'settings-clock');
  await captureLargeText(page, 'settings-clock');
  await page.getByRole('switch', { name: 'Manual correction' }).click();
  await press(page, 'Adjust by +1.0 s');
  await press(page, 'Adjust by +1.0 s');
  await captureEnd(page, 'settings-clock-manual');
  await press(page, /^Time server/);
  await captureScreen(page, 'settings-time-server');
});

test('audio settings', async ({ page }) => {
  await openStation(page);
  await openTab(page, 'Settings');
  await press(page, /^Input/);
  await captureScreen(page, 'settings-audio');
  await captureLargeText(page, 'settings-audio');
  await press(page, 'Send test tone');
  await captureEnd(page, 'settings-audio-end');
});
