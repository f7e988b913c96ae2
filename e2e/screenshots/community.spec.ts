import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createDecodedStations } from '../../bench/map/createDecodedStations';
import testLogins from '../../dev/testLogins.json';
import {
  clickSharingToggle,
  dragMap,
  getButton,
  getField,
  seedDecodeHistory,
  signIn,
} from '../community/communityPage';
import { test } from '../community/devServer';
import {
  captureLargeText,
  captureScreen,
  captureWithKeyboard,
  enableFontScaleEmulation,
} from '../support/captureScreen';
import { openStation, openTab, selectDevOption } from '../support/preview';

const IDENTITY = { callsign: 'PA0ABC', grid: 'JO22' };
const RECEIVERS = { TF3XYZ: 'HP94', W4XYZ: 'FM05', YV5XYZ: 'FK60', SV1XYZ: 'KM17', ZS1XYZ: 'JF96' };

async function postJson(url, body, accessToken) {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function reportHearingUs(serverUrl) {
  const { password, simulatedStations } = testLogins;
  for (const [index, [receiverCall, receiverGrid]] of Object.entries(RECEIVERS).entries()) {
    const email = simulatedStations.at(-1 - index);
    const session = await (await postJson(`${serverUrl}/auth/sign-in`, { email, password })).json();
    const spot = {
      call: IDENTITY.callsign,
      snrDb: -14,
      radioFreqHz: 14_075_500,
      mode: 'FT8',
      time: new Date(),
    };
    const batch = {
      batchId: randomUUID(),
      receiverCall,
      receiverGrid,
      appVersion: '1',
      spots: [spot],
    };
    await postJson(`${serverUrl}/spots`, batch, session.accessToken);
  }
}

async function openMap(page, stationCount, options = {}) {
  const decodes = createDecodedStations(stationCount, 0).map(station => station.lastDecode);
  await seedDecodeHistory(page, [
    ...decodes,
    ...(stationCount ? [{ message: 'CQ VE1ABC FN84', snrDb: -8 }] : []),
  ]);
  await openStation(page, { permission: 'denied', ...options }, IDENTITY);
  await openTab(page, 'Map');
}

test.beforeEach(enableFontScaleEmulation);

test('map', async ({ page, serverUrl }) => {
  await reportHearingUs(serverUrl);
  await openMap(page, 40, { server: 'go', serverUrl });
  await clickSharingToggle(page, 'Presence');
  await signIn(page, testLogins.operators[0]);
  await openTab(page, 'Map');
  await expect(page.getByRole('checkbox', { name: 'Heard me 5' })).toBeVisible();
  await page.getByRole('button', { name: /List/ }).click();
  await getButton(page, 'Show more').click();
  await page.getByRole('button', { name: /^VE1ABC, Canada/ }).click();
  await dragMap(page, 45, 40);
  await captureScreen(page, 'map-station');
  await captureLargeText(page, 'map-station');
  await getButton(page, 'Close').click();
  await getButton(page, 'Go to my station').click();
  await captureScreen(page, 'map');
  await getButton(page, 'Show all stations').click();
  await captureScreen(page, 'map-world');
  await page.getByRole('button', { name: /List/ }).click();
  await captureScreen(page, 'map-list');
  await getButton(page, 'Close').click();
  await getButton(page, 'Go to my station').click();
  await selectDevOption(page, 'network', 'offline');
  await captureScreen(page, 'map-offline');
  await captureLargeText(page, 'map-offline');

  await selectDevOption(page, 'server', 'unreachable');
  await selectDevOption(page, 'network', 'online');
  await expect(page.getByText('Reconnecting to Faintwave')).toBeVisible();
  await captureScreen(page, 'map-reconnecting');

  // The fake server rejects the tokens that the Go server issued, which ends the session.
  await selectDevOption(page, 'network', 'offline');
  await selectDevOption(page, 'server', 'accept');
  await selectDevOption(page, 'network', 'online');
  await expect(page.getByText('Presence needs your account')).toBeVisible();
  await captureScreen(page, 'map-signed-out');
  await captureLargeText(page, 'map-signed-out');
});

test('empty map', async ({ page }) => {
  await openMap(page, 0);
  await captureScreen(page, 'map-empty');
});

test('dense map', async ({ page }) => {
  await openMap(page, 2000);
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'map-dense');
});

test('account', async ({ page }) => {
  await openStation(page, { permission: 'denied' }, IDENTITY);
  await clickSharingToggle(page, 'PSK Reporter');
  await captureScreen(page, 'account-sign-in');
  await signIn(page, 'pa0abc@example.com', 'wrong');
  await captureScreen(page, 'account-sign-in-error');
  await captureLargeText(page, 'account-sign-in-error');
  await captureWithKeyboard(page, 'account-sign-in', getField(page, 'Password'));
  await getButton(page, 'Create an account').click();
  await getField(page, 'New password').fill('long enough');
  await captureScreen(page, 'account-create');
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill('123456');
  await captureScreen(page, 'account-code');
  await getButton(page, 'Verify').click();
  const accountRow = page.getByRole('button', { name: /^Account/ });
  await captureScreen(page, 'settings-community', {
    afterResize: () => accountRow.scrollIntoViewIfNeeded(),
  });
  await accountRow.click();
  await captureScreen(page, 'account');
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
  await captureWithKeyboard(page, 'account-delete', getField(page, 'Password'));
});
