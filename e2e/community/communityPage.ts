import { expect } from '@playwright/test';

import testLogins from '../../dev/testLogins.json';
import { openTab } from '../support/preview';
import { getJson } from './devServer';

const HISTORY_PAGE_SIZE = 200;

/** Clicks a sharing toggle in Settings. While signed out, that opens the sign-in. */
export async function clickSharingToggle(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name }).click();
}

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export async function signIn(page, email, password = testLogins.password) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Fills the form that follows "Create an account" or "Forgot password", and the mailed code. */
export async function chooseCredentials(page, serverUrl, { email, password }) {
  const findCode = async () =>
    (await getJson(`${serverUrl}/dev/mail?to=${email}`)).messages.at(-1)?.code;
  await getField(page, 'New password').fill(password);
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect.poll(findCode).toBeTruthy();
  await getField(page, 'Code').fill(await findCode());
  await getField(page, 'Code').press('Enter');
}

/** Stores `{ message, snrDb }` items as the decode history of the last slot, before the app starts. */
export async function seedDecodeHistory(page, decodes) {
  const slotStartMs = Math.floor(Date.now() / 15_000 - 1) * 15_000;
  const rows = decodes.map(({ message, snrDb }, index) => [
    `seed-${index}`,
    slotStartMs,
    'FT8',
    14_074_000,
    message,
    snrDb,
    0.1,
    1500,
    false,
  ]);
  const items = Array.from(
    { length: Math.ceil(rows.length / HISTORY_PAGE_SIZE) },
    (_, pageNumber) => [
      `decodeHistory.${pageNumber}`,
      JSON.stringify({
        version: 1,
        value: {
          pageNumber,
          rows: rows.slice(pageNumber * HISTORY_PAGE_SIZE, (pageNumber + 1) * HISTORY_PAGE_SIZE),
        },
      }),
    ],
  );
  await page.addInitScript(
    entries => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    items,
  );
}

export async function dragMap(page, deltaX, deltaY) {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + deltaX, 300 + deltaY, { steps: 20 });
  await page.mouse.up();
}
