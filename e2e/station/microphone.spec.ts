import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { MODE_PARAMETERS, MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import { renderSlot } from '@scripts/support/renderSlot';
import { writeWavFile } from '@scripts/support/wav';

import { createFakeMicrophoneOptions } from '../support/chromium';
import { openStation, selectDevOption } from '../support/preview';

const WAV_PATH = path.resolve('test-results/microphone.wav');
/** The simulated band has no such station. */
const MESSAGE = 'CQ ZL9QQQ RD47';

test.use({ launchOptions: createFakeMicrophoneOptions(WAV_PATH) });

test.beforeAll(() => {
  const samples = renderSlot({ mode: 'FT8', text: MESSAGE, freqHz: 1234 });
  mkdirSync(path.dirname(WAV_PATH), { recursive: true });
  writeWavFile(WAV_PATH, { samples, sampleRateHz: MODEM_SAMPLE_RATE_HZ });
});

test('decodes a WAV file that plays into the microphone', async ({ page }) => {
  await openStation(page, { audio: 'microphone', permission: 'denied' });

  // Chromium loops the file from the moment at which the microphone opens.
  const { slotMs } = MODE_PARAMETERS.FT8;
  await page.waitForTimeout(slotMs - (Date.now() % slotMs));
  await selectDevOption(page, 'permission', 'granted');

  const row = page.getByRole('button', { name: new RegExp(`^${MESSAGE},.* 123[345] Hz`) });
  await expect(row.first()).toBeVisible({ timeout: 60_000 });
});
