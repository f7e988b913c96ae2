import '@platform/browser/page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@app/index';
import { WorkerDecoderHost } from '@platform/browser/WorkerDecoderHost';
import { systemClock } from '@platform/Clock';

import { createDevEnvironment } from '../createDevEnvironment';
import type { DevControls } from '../panel/DevControls';
import { ScaledClock } from '../ScaledClock';
import { createBrowserHost } from './createBrowserHost';
import { PhoneFrame } from './PhoneFrame';

declare global {
  interface Window {
    devControls?: DevControls;
  }
}

const DEV_SERVER_URL = 'http://127.0.0.1:8080';
/** A narrower window has no room for the panel, so the app fills it. */
const MIN_FRAMED_WIDTH = 640;

const root = createRoot(document.getElementById('root') as HTMLElement);
const query = Object.fromEntries(new URLSearchParams(location.search));
const deviceKind = query.device === 'desktop' ? 'desktop' : 'ios';

async function renderApp(): Promise<void> {
  const clock = query.speed ? new ScaledClock(Number(query.speed)) : systemClock;
  const { platform, devControls } = createDevEnvironment({
    host: createBrowserHost(clock, query.serverUrl ?? DEV_SERVER_URL, deviceKind),
    stationDecoderHost: new WorkerDecoderHost(),
    missProbability: query.missProbability ? Number(query.missProbability) : undefined,
  });
  window.devControls = devControls;
  await devControls.applyInitialOptions(query);
  root.render(<App platform={platform} />);
}

if (query.frame === 'none' || window.innerWidth < MIN_FRAMED_WIDTH) {
  void renderApp();
} else {
  root.render(
    <PhoneFrame
      isDesktop={deviceKind === 'desktop'}
      appUrl={`?${new URLSearchParams({ ...query, frame: 'none' })}`}
    />,
  );
}
