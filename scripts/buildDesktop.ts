/** Builds the Electron app directory: main process, preload script, renderer and manifest. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Option, program } from 'commander';
import { build as buildScripts } from 'esbuild';
import sharp from 'sharp';
import { z } from 'zod';

import { getErrorMessage } from '@utils/errors';

import manifest from '../package.json';

const OUTPUT_DIRECTORY = path.resolve('dist/desktop');
const ICON_SIZE_PX = 1024;

function parseServerUrl(text: string = ''): string | null {
  const serverUrl = text.trim().replace(/\/+$/, '');
  if (serverUrl && !z.url({ protocol: /^https?$/ }).safeParse(serverUrl).success) {
    throw new Error(`FAINTWAVE_SERVER_URL must be an http or https URL, received ${text}`);
  }
  return serverUrl || null;
}

function writeManifest(): void {
  const { name, version, description, license, dependencies } = manifest;
  const appManifest = {
    name,
    // Names the user data directory: changing it loses every user's log.
    productName: 'Faintwave',
    author: 'Faintwave',
    version,
    description,
    license,
    main: 'main.js',
    // It has a native binding, so it cannot be bundled.
    dependencies: { serialport: dependencies.serialport },
  };
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(appManifest, null, 2));
}

async function buildDesktop(options: { serverUrl?: string }): Promise<void> {
  const serverUrl = parseServerUrl(options.serverUrl);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeManifest();
  await sharp('assets/logo.svg')
    .resize(ICON_SIZE_PX)
    .toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));
  await buildScripts({
    entryPoints: { main: 'desktop/main/index.ts', preload: 'desktop/preload/index.ts' },
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    external: ['electron', 'serialport'],
    define: { SERVER_URL: JSON.stringify(serverUrl) },
  });
  const { build: buildRenderer } = await import('vite');
  await buildRenderer({
    configFile: 'desktop/vite.config.mts',
    logLevel: 'error',
    build: { outDir: path.join(OUTPUT_DIRECTORY, 'renderer') },
  });
  console.log(`${OUTPUT_DIRECTORY}: server ${serverUrl ?? 'not configured'}`);
}

program
  .addOption(new Option('--server-url <url>', "the server's address").env('FAINTWAVE_SERVER_URL'))
  .action(buildDesktop)
  .parseAsync()
  .catch(error => program.error(getErrorMessage(error)));
