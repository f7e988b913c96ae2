import { expect, test } from '@playwright/test';

import { openStation, openTab } from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openStation(page);
  await openTab(page, 'Settings');
});

test('refuses an invalid grid, then saves a valid one', async ({ page }) => {
  await page.getByRole('button', { name: /^Grid/ }).click();
  const field = page.getByRole('textbox', { name: 'Grid' });

  await field.fill('ZZ99');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/two letters A–R/)).toBeVisible();
  await field.fill('jo22KI');
  await field.press('Enter');

  await expect(page.getByRole('button', { name: /^Grid/ })).toContainText('JO22ki');
});

test('asks before discarding a typed callsign', async ({ page }) => {
  await page.getByRole('button', { name: /^Callsign/ }).click();
  await page.getByRole('textbox', { name: 'Callsign' }).fill('K1ABC');

  await page.getByLabel(/back$/i).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: /^Callsign/ })).toContainText('W9XYZ');
});

test('shows the level of the simulated band as good', async ({ page }) => {
  await page.getByRole('button', { name: /^Input/ }).click();

  await expect(page.getByText('Level is good', { exact: true })).toBeVisible();
});

test('opens the licence of a bundled font', async ({ page }) => {
  await page.getByRole('button', { name: 'About and privacy' }).click();
  await page.getByRole('button', { name: 'Licences' }).click();

  await page.getByRole('button', { name: /^JetBrains Mono/ }).click();

  await expect(page.getByText(/licensed under the SIL Open Font License/)).toBeVisible();
});
