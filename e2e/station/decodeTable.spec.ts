import { expect, test } from '@playwright/test';

import { openStation, selectDevOption } from '../support/preview';

test('a banner does not move the row under a finger', async ({ page }) => {
  await openStation(page, { speed: '2' });
  const row = page.getByRole('button', { name: / dB, / }).first();
  await row.hover();
  await page.mouse.down();
  const expectedBox = await row.boundingBox();

  await selectDevOption(page, 'interruption', 'phone call');

  await expect(page.getByText('Another app is using the audio')).toBeAttached();
  expect(await row.boundingBox()).toEqual(expectedBox);
});
