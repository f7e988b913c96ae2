import path from 'node:path';

import { app, BrowserWindow, Menu, nativeTheme, shell } from 'electron';

import { WIDE_LAYOUT_MIN_WIDTH } from '@theme/layout';

import { configureSession } from './configureSession';

export function createWindow(): BrowserWindow {
  const window = new BrowserWindow({
    width: 1280,
    height: 820,
    minWidth: WIDE_LAYOUT_MIN_WIDTH / 2,
    minHeight: 600,
    autoHideMenuBar: true,
    backgroundColor: nativeTheme.shouldUseDarkColors ? 'black' : 'white',
    webPreferences: {
      preload: path.join(app.getAppPath(), 'preload.js'),
      contextIsolation: true,
      sandbox: true,
      nodeIntegration: false,
      // Slot timers must stay exact while the window is hidden.
      backgroundThrottling: false,
      autoplayPolicy: 'no-user-gesture-required',
      // The spell checker downloads its dictionaries.
      spellcheck: false,
    },
  });
  const { webContents } = window;
  configureSession(webContents.session);
  webContents.on('will-navigate', event => event.preventDefault());
  webContents.setWindowOpenHandler(({ url }) => {
    if (url.startsWith('https://')) {
      void shell.openExternal(url);
    }
    return { action: 'deny' };
  });
  Menu.setApplicationMenu(
    Menu.buildFromTemplate([
      { role: process.platform === 'darwin' ? 'appMenu' : 'fileMenu' },
      { role: 'editMenu' },
      {
        label: 'View',
        submenu: [
          { role: 'resetZoom' },
          { role: 'zoomIn' },
          { role: 'zoomOut' },
          { role: 'togglefullscreen' },
          { role: 'toggleDevTools', visible: !app.isPackaged, enabled: !app.isPackaged },
        ],
      },
      { role: 'windowMenu' },
    ]),
  );
  return window;
}
