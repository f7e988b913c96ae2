import { BrowserFileStore } from '@platform/browser/BrowserFileStore';
import { escapeKey } from '@platform/browser/escapeKey';
import { IndexedDbDatabaseDriver } from '@platform/browser/IndexedDbDatabaseDriver';
import { localStorageStore } from '@platform/browser/localStorageStore';
import { WebAudioDevices } from '@platform/browser/WebAudioDevices';
import { WebAudioInput } from '@platform/browser/WebAudioInput';
import { WebAudioOutput } from '@platform/browser/WebAudioOutput';
import { WorkerDecoderHost } from '@platform/browser/WorkerDecoderHost';
import type { Clock } from '@platform/Clock';
import { MaterialGlyph } from '@platform/MaterialGlyph';
import type { DeviceKind } from '@platform/Platform';

import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeMicrophonePermission } from '../fakes/FakeMicrophonePermission';
import { FakeWakeLock } from '../fakes/FakeWakeLock';
import type { HostPlatform } from '../standIns/StandIns';

/** The browser, posing as a phone or as the desktop app. */
export function createBrowserHost(
  clock: Clock,
  serverUrl: string,
  deviceKind: DeviceKind,
): HostPlatform {
  const microphonePermission = new FakeMicrophonePermission();
  microphonePermission.status = 'granted';
  return {
    deviceKind,
    clock,
    getRandom: Math.random,
    lifecycle: new FakeAppLifecycle(),
    wakeLock: new FakeWakeLock(),
    microphonePermission,
    audioInput: new WebAudioInput(),
    audioOutput: new WebAudioOutput(clock),
    audioDevices: new WebAudioDevices(),
    decoderHost: new WorkerDecoderHost(),
    keyValueStore: localStorageStore,
    secureStore: localStorageStore,
    databaseDriver: new IndexedDbDatabaseDriver(),
    fileStore: new BrowserFileStore(),
    server: {
      baseUrl: serverUrl,
      fetch: (...args) => fetch(...args),
      createWebSocket: url => new WebSocket(url),
    },
    radioControl: null,
    haltKey: deviceKind === 'desktop' ? escapeKey : null,
    systemAudio: null,
    IconGlyph: MaterialGlyph,
    MapView: null,
    RootOverlay: null,
  };
}
