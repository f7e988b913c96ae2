import { expect, test } from '@playwright/test';

import { openStation, openTab } from '../support/preview';

function getWaterfall(page) {
  return page.getByRole('img', { name: /^Waterfall/ });
}

async function getPosition(page, freqHz) {
  const { width, height } = await getWaterfall(page).boundingBox();
  return { x: (freqHz / 3000) * width, y: height / 4 };
}

test.beforeEach(async ({ page }) => {
  await openStation(page);
  await openTab(page, 'Waterfall');
});

test('a tap sets the transmit frequency, within 200-2900 Hz', async ({ page }) => {
  for (const [tappedHz, expectedHz] of [
    [1000, 1000],
    [100, 200],
    [2980, 2900],
  ]) {
    await getWaterfall(page).click({ position: await getPosition(page, tappedHz) });

    await expect(getWaterfall(page)).toHaveAccessibleName(
      `Waterfall. Receive 1500 Hz, transmit ${expectedHz} Hz`,
    );
  }
});

test('a long press sets only the receive frequency', async ({ page }) => {
  await getWaterfall(page).hover({ position: await getPosition(page, 2000) });

  await page.mouse.down();
  await expect(getWaterfall(page)).toHaveAccessibleName(/Receive 2000 Hz/);
  await page.mouse.up();

  await expect(getWaterfall(page)).toHaveAccessibleName(
    'Waterfall. Receive 2000 Hz, transmit 1500 Hz',
  );
});

test('a swipe changes neither frequency', async ({ page }) => {
  await getWaterfall(page).hover({ position: await getPosition(page, 500) });

  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 3 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Increase transmit frequency' }).click();

  await expect(getWaterfall(page)).toHaveAccessibleName(
    'Waterfall. Receive 1500 Hz, transmit 1510 Hz',
  );
});

test('scrolls the band down, labels stations and finds a frequency', async ({ page }) => {
  const display = page.getByTestId('waterfall');
  const firstSlotTime = display.getByText(/^\d\d:\d\d:\d\d$/).first();
  const initialY = (await firstSlotTime.boundingBox()).y;

  await expect(display.getByText(/^CQ \w+/).first()).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(async () => (await firstSlotTime.boundingBox()).y)
    .toBeGreaterThan(initialY + 50);
  const image = display.locator('img').first();
  await expect(image).toHaveJSProperty('naturalWidth', 480);

  await expect(async () => {
    await page.getByRole('button', { name: 'Find clear' }).click();
    await expect(page.getByText(/clear in even slots/)).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
});
