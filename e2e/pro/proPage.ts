import { expect } from '@playwright/test';

import { clickButton } from '../log/logPage';
import { openStation, openTab } from '../support/preview';

/** Without the microphone the simulated band does not run, which saves a core. */
export function openSilentStation(page, options = {}) {
  return openStation(page, { permission: 'denied', ...options });
}

export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function buyPro(page) {
  await openSetting(page, 'Faintwave Pro');
  await clickButton(page, 'Buy for €19.99');
  await expect(page.getByText('Pro is unlocked')).toBeVisible();
  await clickButton(page, 'Done');
}

export async function saveQrzKey(page) {
  await page.getByLabel('API key').fill('ABCD-0A0B-1C1D-2E2F');
  await clickButton(page, 'Save and test');
  await expect(page.getByText('The key works')).toBeVisible();
}
