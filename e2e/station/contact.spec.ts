import { expect, test } from '@playwright/test';

import { openStation, openTab } from '../support/preview';
import { answerStrongCq, enableTransmit, waitForLoggedContact } from './stationPage';

const OPTIONS = { speed: '2' };

async function expectLogEntry(page, callsign, mode) {
  await openTab(page, 'Log');
  const entry = page.getByRole('button', { name: new RegExp(`^${callsign}\\b`) });
  await expect(entry).toHaveCount(1);
  await expect(entry).toContainText(mode);
}

for (const mode of ['FT8', 'FT4']) {
  test(`answers a CQ in ${mode} and logs the contact`, async ({ page }) => {
    await openStation(page, OPTIONS);
    await page.getByRole('radio', { name: mode }).click();
    await enableTransmit(page);

    const callsign = await answerStrongCq(page);

    expect(await waitForLoggedContact(page)).toBe(callsign);
    await expectLogEntry(page, callsign, mode);
  });
}

test('a CQ run works two stations out of a pile-up', async ({ page }) => {
  await openStation(page, OPTIONS);
  await enableTransmit(page);

  await page.getByRole('button', { name: 'CQ', exact: true }).click();

  await expect(page.getByRole('radio', { name: /^To me [2-9]/ })).toBeVisible({ timeout: 120_000 });
  const firstCallsign = await waitForLoggedContact(page);
  await page.getByRole('button', { name: /^Dismiss: Logged/ }).click();
  const secondCallsign = await waitForLoggedContact(page);
  await expectLogEntry(page, firstCallsign, 'FT8');
  await expectLogEntry(page, secondCallsign, 'FT8');
  expect(secondCallsign).not.toBe(firstCallsign);
});

test('Halt ends the transmission, and the next slot stays silent', async ({ page }) => {
  await openStation(page, OPTIONS);
  await enableTransmit(page);
  await page.getByRole('button', { name: 'CQ', exact: true }).click();
  await expect(page.getByText('Transmitting · Even')).toBeVisible({ timeout: 60_000 });
  const haltedRow = await page.getByLabel(/^Sent /).getAttribute('aria-label');

  await page.getByRole('button', { name: 'Halt TX' }).click();

  await expect(page.getByText('Off · 1500 Hz')).toBeVisible();
  for (const parity of ['Odd', 'Even', 'Odd']) {
    await expect(page.getByText(`Receiving · ${parity}`)).toBeVisible();
  }
  await expect(page.locator(`[aria-label^="Sent "]:not([aria-label="${haltedRow}"])`)).toHaveCount(
    0,
  );
});
