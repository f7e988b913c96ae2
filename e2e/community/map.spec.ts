import { expect, test } from '@playwright/test';

import { openStation, openTab } from '../support/preview';
import { dragMap, getButton, seedDecodeHistory } from './communityPage';

const MESSAGES = ['CQ K1ABC FN42', 'CQ K2ABC FN31', 'CQ K5ABC EM10'];

test.beforeEach(async ({ page }) => {
  await seedDecodeHistory(
    page,
    MESSAGES.map(message => ({ message, snrDb: -8 })),
  );
  await openStation(page, { permission: 'denied' });
  await openTab(page, 'Map');
});

test('moves the pins with a drag, and selects one afterwards', async ({ page }) => {
  const pin = page.getByRole('button', { name: /^K5ABC/ });
  const before = await pin.boundingBox();

  await dragMap(page, 100, 0);

  expect((await pin.boundingBox()).x - before.x).toBeGreaterThan(85);
  await pin.click();
  await expect(page.getByRole('heading', { name: 'K5ABC' })).toBeVisible();
});

test('does not select a pin on which a drag begins', async ({ page }) => {
  const pin = page.getByRole('button', { name: /^K5ABC/ });
  const { x, y } = await pin.boundingBox();

  await pin.hover();
  await page.mouse.down();
  await page.mouse.move(x + 90, y + 22, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, 'Zoom in')).toBeVisible();
});

test('splits a cluster by zooming with the wheel', async ({ page }) => {
  await page.getByRole('button', { name: /^2 stations near/ }).hover();

  await page.mouse.wheel(0, -900);

  await expect(page.getByRole('button', { name: /^K1ABC/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^K2ABC/ })).toBeVisible();
});

test('closes the station card on a press of the map', async ({ page }) => {
  await page.getByRole('button', { name: /^K5ABC/ }).click();

  await page.mouse.click(60, 150);

  await expect(page.getByRole('heading', { name: 'K5ABC' })).toBeHidden();
});

test('splits a cluster with a two-finger pinch', async ({ page }) => {
  const box = await page.getByRole('button', { name: /^2 stations near/ }).boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: center.x, y: center.y + offset })),
    });

  // One pinch magnifies five times, after the gesture's slop, and the pins separate at about seven.
  for (let pinchCount = 0; pinchCount < 2; pinchCount++) {
    await touch('touchStart', [-10, 10]);
    for (let offset = 20; offset <= 200; offset += 20) {
      await touch('touchMove', [-offset, offset]);
    }
    await touch('touchEnd', []);
  }

  await expect(page.getByRole('button', { name: /^K1ABC/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^K2ABC/ })).toBeVisible();
});
