import { expect } from '@playwright/test';

import { confirmBand } from '../support/preview';

/** Rows of the decode table whose CQ is at −9 dB or stronger. */
const STRONG_CQ = /^CQ .*, (\+\d+|−\d) dB/;
const CONTACT_TIMEOUT_MS = 180_000;

export async function enableTransmit(page) {
  await confirmBand(page);
  await page.getByRole('switch', { name: 'TX Enable' }).check();
}

/** Taps a strong CQ as soon as one is decoded, and returns the caller's callsign. */
export async function answerStrongCq(page) {
  await page.getByRole('radio', { name: /^CQ/ }).click();
  const row = page.getByRole('button', { name: STRONG_CQ }).first();
  await row.click({ timeout: CONTACT_TIMEOUT_MS });
  await page.getByRole('radio', { name: /^All/ }).click();
  const message = await page.getByRole('status', { name: /^(Next|On air)/ }).textContent();
  return message.match(/([A-Z0-9/]+)>? W9XYZ/)[1];
}

/** Waits for the confirmation of a logged contact, and returns the partner's callsign. */
export async function waitForLoggedContact(page) {
  const confirmation = page.getByText(/^Logged /);
  await expect(confirmation).toBeVisible({ timeout: CONTACT_TIMEOUT_MS });
  return (await confirmation.textContent()).split(' ')[1];
}
