import { expect } from '@playwright/test';

/**
 * Opens the preview at onboarding. `options` become its query string: the initial option of any
 * dev control, `speed` (clock rate) and `serverUrl`.
 */
export async function openPreview(page, options = {}) {
  const query = new URLSearchParams({
    frame: 'none',
    server: 'accept',
    missProbability: '0',
    ...options,
  });
  await page.goto(`/?${query}`);
}

export async function completeOnboarding(page, { callsign = 'W9XYZ', grid = 'EN37' } = {}) {
  await page.getByRole('textbox', { name: 'Callsign' }).fill(callsign);
  await page.getByRole('textbox', { name: 'Grid' }).fill(grid);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Station' })).toBeVisible();
}

export async function openStation(page, options = {}, identity = {}) {
  await openPreview(page, options);
  await completeOnboarding(page, identity);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Does what a click on that option of the dev panel does. */
export async function selectDevOption(page, controlId, option) {
  await page.evaluate(
    ([id, value]) => window.devControls.selectOption(id, value),
    [controlId, option],
  );
}

/** Answers the dial frequency question that precedes the first transmission. */
export async function confirmBand(page, band = '20 m') {
  await page.getByRole('button', { name: /^Band:/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${band}`) }).click();
}
