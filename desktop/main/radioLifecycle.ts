import type { App, BrowserWindow, PowerMonitor, WebContents } from 'electron';

import type { RadioController } from '../radio/RadioController';

export interface LifecycleSources {
  readonly app: Pick<App, 'once' | 'quit'>;
  readonly mainProcess: Pick<NodeJS.Process, 'on'>;
  readonly powerMonitor: Pick<PowerMonitor, 'on'>;
  readonly webContents: Pick<WebContents, 'on'>;
  readonly window: Pick<BrowserWindow, 'on'>;
  /** Called once the radio is disconnected, so it may block. */
  onFatalError(error: Error): void;
}

/** Releases PTT whenever the renderer that keyed the radio can no longer do so. */
export function bindRadioLifecycle(
  radio: RadioController,
  { app, mainProcess, powerMonitor, webContents, window, onFatalError }: LifecycleSources,
): void {
  const disconnectRadio = (): void => void radio.disconnect();
  webContents.on('render-process-gone', disconnectRadio);
  webContents.on('did-navigate', disconnectRadio);
  webContents.on('destroyed', disconnectRadio);
  webContents.on('unresponsive', () => radio.forceRelease('stalled'));
  powerMonitor.on('suspend', () => radio.suspend());
  // Electron's own handler opens a dialog that blocks every timer, those of PttGuard included.
  mainProcess.on('uncaughtException', error => {
    void radio.disconnect().then(() => onFatalError(error));
  });
  // At shutdown and log-off, Windows would end the process without `will-quit`.
  window.on('query-session-end', event => {
    event.preventDefault();
    app.quit();
  });
  // The windows are closed by now, so nothing can key the radio again.
  app.once('will-quit', event => {
    event.preventDefault();
    void radio.disconnect().then(() => setImmediate(() => app.quit()));
  });
}
