import { unavailableBilling } from '@platform/Billing';
import { escapeKey } from '@platform/browser/escapeKey';
import { IndexedDbDatabaseDriver } from '@platform/browser/IndexedDbDatabaseDriver';
import { WebAudioDevices } from '@platform/browser/WebAudioDevices';
import { UNPROCESSED_AUDIO_CONSTRAINTS, WebAudioInput } from '@platform/browser/WebAudioInput';
import { WebAudioOutput } from '@platform/browser/WebAudioOutput';
import { WorkerDecoderHost } from '@platform/browser/WorkerDecoderHost';
import { systemClock } from '@platform/Clock';
import { MaterialGlyph } from '@platform/MaterialGlyph';
import type { NetworkMonitor } from '@platform/NetworkMonitor';
import type { Platform } from '@platform/Platform';

import { LoopbackAudio } from '../audio/LoopbackAudio';
import { createMainProcessAdapters } from './mainProcessAdapters';
import type { MainProcessClient } from './MainProcessClient';

const network: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    for (const name of ['online', 'offline']) {
      window.addEventListener(name, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};

/** The main process answers the request with the system's loopback. */
async function openLoopbackStream(main: MainProcessClient): Promise<MediaStream> {
  // getDisplayMedia requires a user gesture, and capture also starts at launch.
  await main.callMethod('grantUserActivation');
  const stream = await navigator.mediaDevices.getDisplayMedia({
    audio: UNPROCESSED_AUDIO_CONSTRAINTS,
    video: true,
  });
  stream.getVideoTracks().forEach(track => track.stop());
  return stream;
}

export async function createDesktopPlatform(main: MainProcessClient): Promise<Platform> {
  const { serverUrl, defaultNtpHost, hasSystemAudio } = await main.callMethod('getEnvironment');
  const audio = new LoopbackAudio({
    audioInput: new WebAudioInput(),
    audioDevices: new WebAudioDevices(),
    loopbackInput: new WebAudioInput(() => openLoopbackStream(main)),
  });

  return {
    ...createMainProcessAdapters(main),
    deviceKind: 'desktop',
    clock: systemClock,
    getRandom: Math.random,
    lifecycle: { getState: () => 'foreground', subscribe: () => () => {} },

    audioInput: audio.audioInput,
    audioOutput: new WebAudioOutput(systemClock),
    audioDevices: audio.audioDevices,
    systemAudio: hasSystemAudio ? audio : null,
    decoderHost: new WorkerDecoderHost(),
    databaseDriver: new IndexedDbDatabaseDriver(),
    haltKey: escapeKey,

    network,
    defaultNtpHost,
    server: {
      baseUrl: serverUrl,
      fetch: (...args) => fetch(...args),
      createWebSocket: url => new WebSocket(url),
    },
    billing: unavailableBilling,
    cloudStore: null,

    IconGlyph: MaterialGlyph,
    MapView: null,
    RootOverlay: null,
  };
}
