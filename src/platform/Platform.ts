import type { ComponentType } from 'react';

import type { DeviceKind } from '@core/pro/features';

import type { AppLifecycle } from './AppLifecycle';
import type { AudioDevices, AudioInput, AudioOutput } from './Audio';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { CloudStore } from './CloudStore';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DecoderHost } from './DecoderHost';
import type { FileStore } from './FileStore';
import type { HaltKey } from './HaltKey';
import type { IconGlyph } from './IconGlyph';
import type { KeyValueStore } from './KeyValueStore';
import type { MapView } from './MapView';
import type { MicrophonePermission } from './MicrophonePermission';
import type { NetworkMonitor } from './NetworkMonitor';
import type { QrzClient } from './QrzClient';
import type { RadioControl } from './RadioControl';
import type { ServerConnection } from './ServerConnection';
import type { SystemAudio } from './SystemAudio';
import type { UdpClient } from './UdpClient';
import type { WakeLock } from './WakeLock';

export type { DeviceKind };

/** Everything outside the app's own code. Each entry point supplies one. */
export interface Platform {
  readonly deviceKind: DeviceKind;
  readonly clock: Clock;
  /** Uniform in [0, 1). */
  readonly getRandom: () => number;
  readonly lifecycle: AppLifecycle;
  readonly wakeLock: WakeLock;

  readonly microphonePermission: MicrophonePermission;
  readonly audioInput: AudioInput;
  readonly audioOutput: AudioOutput;
  readonly audioDevices: AudioDevices;
  readonly decoderHost: DecoderHost;

  readonly keyValueStore: KeyValueStore;
  /** The keychain. Holds the account tokens and the QRZ API key. */
  readonly secureStore: KeyValueStore;
  readonly databaseDriver: DatabaseDriver;
  readonly fileStore: FileStore;

  readonly network: NetworkMonitor;
  readonly udpClient: UdpClient;
  /** The operating system vendor's time server. */
  readonly defaultNtpHost: string;
  readonly server: ServerConnection;

  readonly billing: Billing;
  readonly qrzClient: QrzClient;
  /** iCloud. null on other devices than iOS. */
  readonly cloudStore: CloudStore | null;

  /** null on phones, as are the next two. */
  readonly radioControl: RadioControl | null;
  readonly haltKey: HaltKey | null;
  /** Also null where the operating system offers no loopback. */
  readonly systemAudio: SystemAudio | null;

  readonly IconGlyph: IconGlyph;
  /** The system's map. Without one, the app draws its own. */
  readonly MapView: MapView | null;
  /** Mounted once at the root, outside the navigators. Phones mount the decoder's web view here. */
  readonly RootOverlay: ComponentType | null;
}
