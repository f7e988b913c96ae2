import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform as DevicePlatform } from 'react-native';

import { unavailableBilling } from '@platform/Billing';
import { systemClock } from '@platform/Clock';
import { HttpQrzClient, QRZ_API_URL } from '@platform/HttpQrzClient';
import { MaterialGlyph } from '@platform/MaterialGlyph';
import type { Platform } from '@platform/Platform';

import { AudioSession } from './audio/AudioSession';
import { NativeAudioDevices } from './audio/NativeAudioDevices';
import { NativeAudioInput } from './audio/NativeAudioInput';
import { NativeAudioOutput } from './audio/NativeAudioOutput';
import type { BuildSettings } from './BuildSettings';
import { createWebViewDecoder } from './decoder';
import { ICloudStore } from './ICloudStore';
import { keychainStore } from './keychainStore';
import { SystemMapView } from './map/SystemMapView';
import { nativeFileStore } from './nativeFileStore';
import { nativeLifecycle } from './nativeLifecycle';
import { NativeMicrophonePermission } from './NativeMicrophonePermission';
import { NativeNetworkMonitor } from './NativeNetworkMonitor';
import { NativeUdpClient } from './NativeUdpClient';
import { nativeWakeLock } from './nativeWakeLock';
import { sqliteDriver } from './sqliteDriver';
import { SymbolGlyph } from './SymbolGlyph';

/** Renaming it loses every user's settings. */
const KEY_VALUE_DATABASE_NAME = 'faintwave';

export function createNativePlatform({ serverUrl, hasSystemMap }: BuildSettings): Platform {
  const isIos = DevicePlatform.OS === 'ios';
  const keyValueStore = createAsyncStorage(KEY_VALUE_DATABASE_NAME);
  const audioSession = new AudioSession();
  const { decoderHost, RootOverlay } = createWebViewDecoder();

  return {
    deviceKind: isIos ? 'ios' : 'android',
    clock: systemClock,
    getRandom: Math.random,
    lifecycle: nativeLifecycle,
    wakeLock: nativeWakeLock,

    microphonePermission: new NativeMicrophonePermission(keyValueStore),
    audioInput: new NativeAudioInput(audioSession),
    audioOutput: new NativeAudioOutput(audioSession, systemClock),
    audioDevices: new NativeAudioDevices(systemClock),
    decoderHost,

    keyValueStore,
    secureStore: keychainStore,
    databaseDriver: sqliteDriver,
    fileStore: nativeFileStore,

    network: new NativeNetworkMonitor(),
    udpClient: new NativeUdpClient(systemClock),
    defaultNtpHost: isIos ? 'time.apple.com' : 'time.android.com',
    server: {
      baseUrl: serverUrl.trim().replace(/\/+$/, '') || null,
      fetch,
      createWebSocket: url => new WebSocket(url),
    },

    billing: unavailableBilling,
    qrzClient: new HttpQrzClient({ url: QRZ_API_URL, clock: systemClock, fetch }),
    cloudStore: isIos ? new ICloudStore() : null,

    radioControl: null,
    haltKey: null,
    systemAudio: null,

    IconGlyph: isIos ? SymbolGlyph : MaterialGlyph,
    MapView: hasSystemMap ? SystemMapView : null,
    RootOverlay,
  };
}
