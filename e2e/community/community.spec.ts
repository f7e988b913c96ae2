import { expect } from '@playwright/test';

import testLogins from '../../dev/testLogins.json';
import { enableTransmit } from '../station/stationPage';
import { confirmBand, openStation, openTab } from '../support/preview';
import {
  chooseCredentials,
  clickSharingToggle,
  getButton,
  getField,
  signIn,
} from './communityPage';
import { getJson, test } from './devServer';

const DECODE_TIMEOUT_MS = 120_000;
const NO_AUDIO = { permission: 'denied' };

test('forwards decodes as IPFIX, and shows the reporter to the decoded operator', async ({
  page,
  browser,
  serverUrl,
}) => {
  await openStation(page, { server: 'go', serverUrl }, { callsign: 'PA3XYZ', grid: 'JO22' });
  await confirmBand(page);
  await clickSharingToggle(page, 'PSK Reporter');
  await getButton(page, 'Create an account').click();
  await chooseCredentials(page, serverUrl, {
    email: 'pa3xyz@example.com',
    password: 'long enough',
  });
  await expect(page.getByRole('switch', { name: 'PSK Reporter' })).toBeChecked();
  await page.getByRole('switch', { name: 'Presence' }).click();

  await expect(page.getByText(/Last sent/)).toBeVisible({ timeout: DECODE_TIMEOUT_MS });
  const getBatches = async () =>
    (await getJson(`${serverUrl}/dev/psk?receiverCall=PA3XYZ`)).batches;
  await expect.poll(getBatches).not.toEqual([]);
  const [{ receiverGrid, spots }] = await getBatches();
  const spot = spots.find(({ grid }) => grid);
  expect(receiverGrid).toBe('JO22');
  expect(spot.radioFreqHz).toBeGreaterThan(14_074_000);
  expect(spot.radioFreqHz).toBeLessThan(14_077_000);

  const secondPage = await browser.newPage();
  await openStation(
    secondPage,
    { server: 'go', serverUrl, ...NO_AUDIO },
    { callsign: spot.call, grid: spot.grid },
  );
  await clickSharingToggle(secondPage, 'Presence');
  await signIn(secondPage, testLogins.operators[0]);
  await openTab(secondPage, 'Map');
  await expect(secondPage.getByRole('checkbox', { name: 'Heard me 1' })).toBeVisible();
  await secondPage.getByRole('button', { name: /List/ }).click();
  await secondPage.getByRole('button', { name: /^PA3XYZ, Netherlands.*Heard me, Online$/ }).click();
  await expect(secondPage.getByText('Online in Faintwave')).toBeVisible();

  await page.getByRole('switch', { name: 'Presence' }).click();
  await expect(secondPage.getByText('Online in Faintwave')).toBeHidden();
  await expect(secondPage.getByText(/^Heard you at/)).toBeVisible();
  await secondPage.close();
});

test('fills both layers from the simulated stations after a CQ', async ({ page, serverUrl }) => {
  await openStation(page, { server: 'go', serverUrl });
  await enableTransmit(page);
  await getButton(page, 'CQ').click();

  await clickSharingToggle(page, 'Presence');
  await signIn(page, testLogins.operators[0]);
  await openTab(page, 'Map');

  for (const name of [/^Online [1-9]/, /^Heard me [1-9]/]) {
    await expect(page.getByRole('checkbox', { name })).toBeVisible({ timeout: DECODE_TIMEOUT_MS });
  }
});

test('resets a password, stays signed in after a reload, and deletes the account', async ({
  page,
  serverUrl,
}) => {
  const credentials = { email: testLogins.operators[1], password: 'a new password' };
  await openStation(page, { server: 'go', serverUrl, ...NO_AUDIO });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await getButton(page, 'Forgot password').click();
  await chooseCredentials(page, serverUrl, credentials);
  await expect(page.getByText('Signed in')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(credentials.password);
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  await signIn(page, credentials.email, credentials.password);
  await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();
});
