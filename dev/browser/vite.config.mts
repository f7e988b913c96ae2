import { defineConfig, mergeConfig } from 'vite';

import { createWebBuildConfig } from '../../scripts/webBuildConfig.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebBuildConfig(mode), {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite',
    clearScreen: false,
    server: { port: 5173, strictPort: true },
    build: { outDir: '../../dist/preview', emptyOutDir: true },
  }),
);
