import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { PTT_STALL_TIMEOUT_MS } from '@desktop/radio/PttGuard';

import { clickButton, importAdif, selectMenuItem } from '../log/logPage';
import { waitForLoggedContact } from '../station/stationPage';
import { createFakeMicrophoneOptions } from '../support/chromium';
import { openTab } from '../support/preview';
import { connectRadio, startHttpServer, test } from './desktopApp';
import { installPartner, setPartnerMessage } from './partner';

const SLOT_WAIT = { timeout: 60_000 };

test.use({ launchOptions: createFakeMicrophoneOptions() });

test.beforeAll(() => void execSync('npm run desktop:build'));

async function openConnectedStation(page, desktop) {
  await desktop.launch();
  await connectRadio(page);
  await openTab(page, 'Station');
}

async function openFt4Station(page, desktop) {
  await openConnectedStation(page, desktop);
  await page.getByRole('radio', { name: 'FT4' }).click();
  await expect.poll(() => desktop.icom.freqHz).toBe(14_080_000);
}

async function startTransmitting(page, desktop) {
  await page.getByRole('switch', { name: 'TX Enable' }).check();
  await page.getByRole('button', { name: 'CQ', exact: true }).click();
  await expect(page.getByText(/^Transmitting/)).toBeVisible(SLOT_WAIT);
  expect(desktop.icom.isTransmitting).toBe(true);
}

async function waitForSentMessage(page, text) {
  await expect(page.getByLabel(new RegExp(`^Sent .*${text}`)).first()).toBeVisible(SLOT_WAIT);
}

async function expectContactInLog(page) {
  await openTab(page, 'Log');
  await expect(page.getByRole('button', { name: /^K1ABC\b/ })).toHaveCount(1);
}

test('logs a contact with PTT, and keeps it through a kill and a reload', async ({
  context,
  desktop,
  page,
}) => {
  await installPartner(page);
  await openFt4Station(page, desktop);
  await page.getByRole('switch', { name: 'TX Enable' }).check();

  await setPartnerMessage(page, 'CQ K1ABC FN42');
  await page
    .getByRole('button', { name: /^CQ K1ABC FN42/ })
    .first()
    .click(SLOT_WAIT);
  await waitForSentMessage(page, 'K1ABC W9XYZ EN37');
  await setPartnerMessage(page, 'W9XYZ K1ABC -10');
  await waitForSentMessage(page, 'K1ABC W9XYZ R');
  await setPartnerMessage(page, 'W9XYZ K1ABC RR73');
  expect(await waitForLoggedContact(page)).toBe('K1ABC');
  const crash = page.waitForEvent('crash');
  void (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await crash;

  await expect
    .poll(() => desktop.icom.changes.join())
    .toMatch(/^freq 14080000(,ptt on,ptt off){2,}$/);
  const nextWindow = await context.newPage();
  await desktop.openWindow(nextWindow);
  await expectContactInLog(nextWindow);
  await nextWindow.reload();
  await expectContactInLog(nextWindow);
  expect(desktop.problems).toEqual([]);
});

test('hops between bands and counts the decodes of each', async ({ desktop, page }) => {
  await installPartner(page);
  await openFt4Station(page, desktop);
  await setPartnerMessage(page, 'CQ K1ABC FN42');
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Band hopping/ }).click();
  await page.getByRole('checkbox', { name: '20 m' }).click();
  await page.getByRole('checkbox', { name: '40 m' }).click();
  await page.getByRole('button', { name: /^Decrease Time on each band/i }).click({ clickCount: 3 });

  await page.getByRole('button', { name: 'Start hopping' }).click();

  await expect(page.getByLabel(/^Now 40 m, [1-9] decode/)).toBeVisible(SLOT_WAIT);
  await expect(page.getByLabel(/^20 m, [1-9] decode/)).toBeVisible();
  expect(desktop.icom.changes).toEqual(['freq 14080000', 'freq 7047500']);
});

test('Escape halts TX from inside a text field', async ({ desktop, page }) => {
  await openFt4Station(page, desktop);
  await startTransmitting(page, desktop);

  await page.getByRole('textbox', { name: 'Free text' }).press('Escape');

  await expect(page.getByRole('switch', { name: 'TX Enable' })).not.toBeChecked();
  await expect.poll(() => desktop.icom.isTransmitting).toBe(false);
});

test('PTT is released while the renderer is stalled', async ({ desktop, page }) => {
  await openConnectedStation(page, desktop);
  await startTransmitting(page, desktop);

  await page.evaluate(durationMs => {
    const endMs = Date.now() + durationMs;
    while (Date.now() < endMs) {
      // Blocks the renderer's thread.
    }
  }, PTT_STALL_TIMEOUT_MS + 1000);

  expect(desktop.icom.isTransmitting).toBe(false);
  await expect(page.getByText('TX stopped: the app was not responding')).toBeVisible();
});

test('the policy admits the configured server and no other', async ({ desktop, page }) => {
  const otherServer = await startHttpServer((_, response) => {
    response.writeHead(204, { 'Access-Control-Allow-Origin': '*' }).end();
  });
  await desktop.launch();

  const results = await page.evaluate(
    urls => Promise.allSettled(urls.map(async url => (await fetch(url)).status)),
    [desktop.serverUrl, otherServer.url],
  );

  otherServer.close();
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('checks the clock through the main process', async ({ desktop, page }) => {
  desktop.timeServer.offsetMs = 3000;

  await desktop.launch();

  await expect(page.getByText(/Your clock is 3\.0\ss slow/)).toBeVisible();
});

test('imports a file and exports through the save dialog', async ({ desktop, page }) => {
  await desktop.launch();
  await openTab(page, 'Log');
  await importAdif(page);

  await selectMenuItem(page, 'Export ADIF');
  await clickButton(page, 'Export');
  await clickButton(page, 'Done');

  expect(readFileSync(desktop.savePath, 'utf8')).toContain('PJ4/K1ABC');
});
