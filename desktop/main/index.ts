/** The Electron entry point. It only connects modules that run, and are tested, without Electron. */
import path from 'node:path';

import {
  app,
  type BrowserWindow,
  dialog,
  net,
  powerMonitor,
  powerSaveBlocker,
  protocol,
  safeStorage,
} from 'electron';

import { systemClock } from '@platform/Clock';
import { HttpQrzClient, QRZ_API_URL } from '@platform/HttpQrzClient';
import { getErrorMessage } from '@utils/errors';

import { RADIO_EVENT_CHANNEL, REQUEST_CHANNEL } from '../ipc/bridge';
import { RadioController } from '../radio/RadioController';
import { EncryptedStore } from './EncryptedStore';
import { FileKeyValueStore } from './FileKeyValueStore';
import { NodeSerialDriver } from './NodeSerialDriver';
import { NodeUdpClient } from './NodeUdpClient';
import {
  createWakeLock,
  DEFAULT_NTP_HOST,
  hasKeychain,
  hasSystemAudio,
  microphonePermission,
} from './operatingSystem';
import { bindRadioLifecycle } from './radioLifecycle';
import { APP_ORIGIN, APP_SCHEME, createAssetHandler } from './rendererAssets';
import { createRequestHandler, type MainServices } from './requestHandler';
import { createWindow } from './window';

/** Replaced at build time. */
declare const SERVER_URL: string | null;

const CRASH_TITLE = 'Faintwave stopped unexpectedly';

function createMainServices(window: BrowserWindow, radio: RadioController): MainServices {
  const createStore = (name: string): FileKeyValueStore =>
    new FileKeyValueStore(path.join(app.getPath('userData'), name));
  return {
    environment: {
      serverUrl: SERVER_URL,
      defaultNtpHost: DEFAULT_NTP_HOST,
      hasSystemAudio: hasSystemAudio(),
    },
    stores: {
      settings: createStore('settings'),
      secrets: new EncryptedStore(createStore('secrets'), safeStorage, hasKeychain),
    },
    microphonePermission,
    wakeLock: createWakeLock(),
    udpClient: new NodeUdpClient(systemClock),
    qrzClient: new HttpQrzClient({ url: QRZ_API_URL, clock: systemClock, fetch: net.fetch }),
    radio,
    grantUserActivation: () => window.webContents.executeJavaScript('undefined', true),
    async chooseSavePath(fileName) {
      const defaultPath = path.join(app.getPath('documents'), fileName);
      const { canceled, filePath } = await dialog.showSaveDialog(window, { defaultPath });
      return canceled ? null : filePath;
    },
  };
}

async function offerRestart(window: BrowserWindow): Promise<void> {
  const { response } = await dialog.showMessageBox(window, {
    type: 'error',
    message: CRASH_TITLE,
    detail: 'Check that your radio is not transmitting. Your log is safe.',
    buttons: ['Restart', 'Quit'],
    cancelId: 1,
  });
  if (response === 0) {
    window.reload();
  } else {
    app.quit();
  }
}

function quitWithError(title: string, error: unknown): void {
  dialog.showErrorBox(title, getErrorMessage(error));
  app.quit();
}

async function startApp(): Promise<void> {
  await app.whenReady();
  powerSaveBlocker.start('prevent-app-suspension');
  const rendererDirectory = path.join(app.getAppPath(), 'renderer');
  protocol.handle(APP_SCHEME, createAssetHandler(rendererDirectory, SERVER_URL));

  const window = createWindow();
  const { webContents } = window;
  const radio = new RadioController(new NodeSerialDriver(), systemClock);
  const handleRequest = createRequestHandler(createMainServices(window, radio));
  bindRadioLifecycle(radio, {
    app,
    mainProcess: process,
    powerMonitor,
    webContents,
    window,
    onFatalError: error => quitWithError(CRASH_TITLE, error),
  });
  // The handler belongs to this window, which has no frames and never leaves APP_ORIGIN.
  webContents.ipc.handle(REQUEST_CHANNEL, (_, method, parameter) =>
    handleRequest(method, parameter),
  );
  const unsubscribe = radio.subscribe(event => webContents.send(RADIO_EVENT_CHANNEL, event));
  webContents.once('destroyed', unsubscribe);
  webContents.on('render-process-gone', () => void offerRestart(window));
  const showWindow = (): void => window.show();
  app.on('second-instance', showWindow);
  window.once('closed', () => app.off('second-instance', showWindow));
  await window.loadURL(`${APP_ORIGIN}/`);
}

protocol.registerSchemesAsPrivileged([
  {
    scheme: APP_SCHEME,
    privileges: { standard: true, secure: true, supportFetchAPI: true, codeCache: true },
  },
]);
app.on('window-all-closed', () => app.quit());

// A second instance could open neither the log nor the serial port.
if (app.requestSingleInstanceLock()) {
  startApp().catch(error => quitWithError('Faintwave could not start', error));
} else {
  app.quit();
}
