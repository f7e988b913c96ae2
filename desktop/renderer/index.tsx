import './configureZod';
import '@platform/browser/page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@app/index';

import { BRIDGE_NAME, type DesktopBridge } from '../ipc/bridge';
import { createDesktopPlatform } from './createDesktopPlatform';
import { MainProcessClient } from './MainProcessClient';

declare global {
  interface Window {
    readonly [BRIDGE_NAME]: DesktopBridge;
  }
}

async function renderApp(): Promise<void> {
  // Exempts the log from eviction when the disk runs low.
  void navigator.storage.persist();
  const platform = await createDesktopPlatform(new MainProcessClient(window[BRIDGE_NAME]));
  createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);
}

void renderApp();
