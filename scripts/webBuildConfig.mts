import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

import { pathAliases } from './pathAliases.js';

const SOURCE_DIRECTORY = path.dirname(pathAliases['@app']).split(path.sep).join('/');
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_IMPORT = /from 'react-native-(reanimated|gesture-handler|worklets)'/;

/** Applies the worklets Babel plugin, as Metro does, to the sources that need it. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!id.startsWith(SOURCE_DIRECTORY) || !WORKLET_IMPORT.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

/** The Vite settings that run the app on react-native-web, for the preview and the desktop. */
export function createWebBuildConfig(mode: string): UserConfig {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  // Some React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: {
      alias: { ...pathAliases, 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Only the worker imports it; discovering it late would reload the page.
      include: ['fft.js'],
      rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: { chunkSizeWarningLimit: 6000, rolldownOptions: { moduleTypes } },
  };
}
