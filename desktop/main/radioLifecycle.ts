import type { App, PowerMonitor, WebContents } from 'electron';

import type { RadioController } from '../radio/RadioController';

export interface LifecycleSources {
  readonly app: Pick<App, 'once' | 'quit'>;
  readonly powerMonitor: Pick<PowerMonitor, 'on'>;
  readonly webContents: Pick<WebContents, 'on'>;
}

/** Releases PTT whenever the renderer that keyed the radio can no longer do so. */
export function bindRadioLifecycle(
  radio: RadioController,
  { app, powerMonitor, webContents }: LifecycleSources,
): void {
  const disconnectRadio = (): void => void radio.disconnect();
  webContents.on('render-process-gone', disconnectRadio);
  webContents.on('did-navigate', disconnectRadio);
  webContents.on('destroyed', disconnectRadio);
  webContents.on('unresponsive', () => radio.forceRelease('stalled'));
  powerMonitor.on('suspend', () => radio.forceRelease('suspended'));
  // The windows are closed by now, so nothing can key the radio again.
  app.once('will-quit', event => {
    event.preventDefault();
    void radio.disconnect().then(() => setImmediate(() => app.quit()));
  });
}
