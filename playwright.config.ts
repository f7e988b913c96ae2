import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const viteOptions = `--config dev/browser/vite.config.mts --outDir ../../dist/preview-${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  // Each page runs a real-time decoder, so tests do not share the CPU.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: CHROMIUM_OPTIONS,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      // Hermes has no JIT.
      use: {
        launchOptions: {
          ...CHROMIUM_OPTIONS,
          args: [...CHROMIUM_OPTIONS.args, '--js-flags=--jitless'],
        },
      },
    },
  ],
  webServer: {
    command: `vite build ${viteOptions} --logLevel error && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
