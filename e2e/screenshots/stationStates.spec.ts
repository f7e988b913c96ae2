import { expect, test } from '@playwright/test';

import { buyPro } from '../pro/proPage';
import { deliverDecodes, recordModemWorker } from '../station/scriptedDecodes';
import { enableTransmit } from '../station/stationPage';
import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { confirmBand, openStation, openTab, selectDevOption } from '../support/preview';

/** So slow that no slot ends during a test. */
const STOPPED_CLOCK = { speed: '0.01' };

async function press(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Runs in the page. The next change of a setting then shows the unsaved-settings banner. */
function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error('The storage is full');
  };
}

async function showTimingBanner(page) {
  const messages = ['K1ABC', 'W2DEF', 'N3GHI', 'K4JKL', 'W5MNO'].map(call => `CQ ${call} FN42`);
  await deliverDecodes(page, messages, { dtSec: 1.4 });
  await expect(page.getByText('Your timing is 1.4 s off')).toBeVisible();
}

test.beforeEach(enableFontScaleEmulation);

test('long callsigns', async ({ page }) => {
  await recordModemWorker(page);
  await openStation(page, STOPPED_CLOCK, { callsign: 'VP2E/WB9XYZ' });
  await confirmBand(page);
  await deliverDecodes(page, [
    '<VP2E/WB9XYZ> VK6ABC R-17',
    'CQ POTA KH6ABC/P BL11',
    'CQ PJ4/KA1ABC',
    'VP8ABC <YW18FIFA> RR73',
    '<...> 3DA0/ZS6ABC 73',
    'TNX BOB 73 GL',
  ]);
  await page.getByRole('button', { name: /^CQ POTA/ }).click();
  await captureScreen(page, 'station-long');
  await captureLargeText(page, 'station-long');

  await selectDevOption(page, 'lifecycle', 'background');
  await selectDevOption(page, 'lifecycle', 'foreground');
  await captureLargeText(page, 'station-resume');
  await press(page, 'End contact');

  await press(page, 'History');
  await captureLargeText(page, 'station-history');
  await page.getByRole('textbox', { name: 'Filter by callsign' }).fill('ZL9');
  await captureScreen(page, 'station-history-unmatched');
});

test('timing correction, and typing below banners', async ({ page }) => {
  await recordModemWorker(page);
  await openStation(page, { ...STOPPED_CLOCK, time: 'unreachable' });
  await showTimingBanner(page);
  await captureScreen(page, 'station-timing');
  await captureLargeText(page, 'station-timing');

  await press(page, 'Hide composer');
  await press(page, 'Show composer');
  const field = page.getByRole('textbox', { name: 'Free text' });
  await field.fill('TNX 73!');
  await press(page, 'Send free text');
  await captureWithKeyboard(page, 'station-text', field);
});

test('stacked banners', async ({ page }) => {
  await recordModemWorker(page);
  await openStation(page, { ...STOPPED_CLOCK, time: 'unreachable' });
  await buyPro(page);
  await page.evaluate(failStorageWrites);
  await page.getByRole('switch', { name: 'Auto-reply' }).click();
  await openTab(page, 'Station');
  await showTimingBanner(page);
  await captureScreen(page, 'station-banners');
  await captureLargeText(page, 'station-banners');

  await captureScreen(page, 'station-banners-scrolled', {
    sizes: ['small'],
    afterResize: () => press(page, 'More notices below'),
  });
  await expect(page.getByRole('button', { name: 'Correct' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch', { name: 'TX Enable' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Halt TX' })).toBeInViewport({ ratio: 1 });
});

test('no answer, then the watchdog', async ({ page }) => {
  await openStation(page, { permission: 'denied', speed: '10' });
  await enableTransmit(page);
  await press(page, 'CQ');
  await expect(page.getByText('Nobody answered your CQ')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'station-unanswered');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Watchdog/ }).click();
  await page.getByRole('button', { name: 'Decrease Watchdog' }).click({ clickCount: 4 });
  await openTab(page, 'Station');
  await page.getByRole('switch', { name: 'TX Enable' }).check();
  await press(page, 'CQ');
  await expect(page.getByText('The watchdog stopped TX')).toBeVisible();
  await captureScreen(page, 'station-watchdog');
});

test('an unplugged radio and unsaved settings', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await enableTransmit(page);
  await openTab(page, 'Settings');
  await captureLargeText(page, 'settings-transmitting');
  await page.getByRole('button', { name: /^Input/ }).click();
  const deviceOptions = page.getByRole('radio', { name: /^Simulated radio/ });
  await deviceOptions.first().click();
  await page.evaluate(failStorageWrites);
  await deviceOptions.last().click();
  await selectDevOption(page, 'audio', 'microphone');
  await expect(page.getByText(/^Not connected. Reconnect/)).toBeVisible();
  await captureScreen(page, 'settings-audio-missing');

  await openTab(page, 'Station');
  await captureScreen(page, 'station-missing');
});

test('a rendering error', async ({ page }) => {
  await openStation(page, { permission: 'denied' });
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native -- makes the dial frequency fail to render
    Number.prototype.toFixed = function formatNumber(digitCount) {
      if (Number(this) === 14.074) {
        throw new Error('The frequency could not be formatted');
      }
      return toFixed.call(this, digitCount);
    };
  });
  await openTab(page, 'Waterfall');
  await expect(page.getByText('Faintwave ran into a problem')).toBeVisible();
  await captureScreen(page, 'error');
});
