import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test as base } from '@playwright/test';

import { BRIDGE_NAME } from '@desktop/ipc/bridge';
import { FileKeyValueStore } from '@desktop/main/FileKeyValueStore';
import { createAssetHandler } from '@desktop/main/rendererAssets';
import { createRequestHandler } from '@desktop/main/requestHandler';
import { RadioController } from '@desktop/radio/RadioController';
import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { FakeMicrophonePermission } from '@dev/fakes/FakeMicrophonePermission';
import { FakeQrzClient } from '@dev/fakes/FakeQrzClient';
import { FakeSerialDriver } from '@dev/fakes/FakeSerialDriver';
import { FakeTimeServer } from '@dev/fakes/FakeTimeServer';
import { FakeWakeLock } from '@dev/fakes/FakeWakeLock';
import { systemClock } from '@platform/Clock';
import { StoredValue } from '@services/StoredValue';

import { PRO_ENTITLEMENT } from '../../test/support/proEntitlement';
import { completeOnboarding, openTab } from '../support/preview';

const RENDERER_DIRECTORY = 'dist/desktop/renderer';

/** Starts an HTTP server on a free loopback port. */
export async function startHttpServer(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

/** Stands in for the preload script and Electron's IPC. */
async function installBridge(page, handleRequest, radio) {
  await page.exposeFunction('sendDesktopRequest', handleRequest);
  await page.addInitScript(bridgeName => {
    window[bridgeName] = {
      sendRequest: (method, parameter) => window.sendDesktopRequest(method, parameter),
      subscribeToRadio(listener) {
        const forwardEvent = event => listener(event.detail);
        window.addEventListener('radio', forwardEvent);
        return () => window.removeEventListener('radio', forwardEvent);
      },
    };
  }, BRIDGE_NAME);
  radio.subscribe(event => {
    // As in Electron, an event for a page that has gone is lost.
    page
      .evaluate(detail => window.dispatchEvent(new CustomEvent('radio', { detail })), event)
      .catch(() => {});
  });
}

/** The built renderer under its real policy, with the real request handler, storage and CI-V. */
export const test = base.extend({
  viewport: { width: 1280, height: 820 },

  desktop: async ({ page }, provideFixture, testInfo) => {
    const backend = await startHttpServer((_, response) => {
      response.writeHead(204, { 'Access-Control-Allow-Origin': '*' }).end();
    });
    const handleAsset = createAssetHandler(RENDERER_DIRECTORY, backend.url);
    const assets = await startHttpServer(async (request, response) => {
      const asset = await handleAsset({ url: assets.url + request.url });
      response.writeHead(asset.status, Object.fromEntries(asset.headers));
      response.end(Buffer.from(await asset.arrayBuffer()));
    });

    const serial = new FakeSerialDriver(systemClock);
    const radio = new RadioController(serial, systemClock);
    const settings = new FileKeyValueStore(testInfo.outputPath('settings'));
    const timeServer = new FakeTimeServer(systemClock);
    const savePath = testInfo.outputPath('saved-file');
    const handleRequest = createRequestHandler({
      environment: { serverUrl: backend.url, defaultNtpHost: 'time.test', hasSystemAudio: true },
      stores: { settings, secrets: new FakeKeyValueStore() },
      microphonePermission: new FakeMicrophonePermission(),
      wakeLock: new FakeWakeLock(),
      udpClient: timeServer,
      qrzClient: new FakeQrzClient(systemClock),
      radio,
      chooseSavePath: async () => savePath,
    });
    const problems = [];

    async function openWindow(target) {
      target.on('pageerror', error => problems.push(error.message));
      target.on('console', message => message.type() === 'error' && problems.push(message.text()));
      await installBridge(target, handleRequest, radio);
      await target.goto(assets.url);
    }

    // The release build has no store, so Pro is stored as an earlier purchase would have left it.
    await new StoredValue(settings, { key: 'entitlement', version: 1 }).write(PRO_ENTITLEMENT);
    await provideFixture({
      icom: serial.radio,
      serverUrl: backend.url,
      savePath,
      timeServer,
      problems,
      openWindow,
      async launch() {
        await openWindow(page);
        await completeOnboarding(page);
      },
    });

    await page.close();
    await radio.disconnect();
    assets.close();
    backend.close();
  },
});

export async function connectRadio(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Icom radio control/ }).click();
  await page.getByRole('button', { name: 'Test connection' }).click();
  await page.getByRole('radio', { name: /ttyUSB0/ }).click();
  await expect(page.getByText('Connected to the IC-7300')).toBeVisible();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
}
