import path from 'node:path';

import { defineConfig, mergeConfig } from 'vite';

import { createWebBuildConfig } from '../scripts/webBuildConfig.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebBuildConfig(mode), {
    root: path.join(import.meta.dirname, 'renderer'),
    // The content security policy allows no script or font from a data URL.
    build: { assetsInlineLimit: 0, emptyOutDir: true },
  }),
);
