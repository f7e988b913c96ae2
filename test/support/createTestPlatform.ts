import seedrandom from 'seedrandom';

import { FakeAppLifecycle } from '@dev/fakes/FakeAppLifecycle';
import { FakeAudioDevices } from '@dev/fakes/FakeAudioDevices';
import { FakeAudioInput } from '@dev/fakes/FakeAudioInput';
import { FakeAudioOutput } from '@dev/fakes/FakeAudioOutput';
import { FakeBilling } from '@dev/fakes/FakeBilling';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeCloudStore } from '@dev/fakes/FakeCloudStore';
import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { FakeDecoderHost } from '@dev/fakes/FakeDecoderHost';
import { FakeFileStore } from '@dev/fakes/FakeFileStore';
import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { FakeMicrophonePermission } from '@dev/fakes/FakeMicrophonePermission';
import { FakeNetworkMonitor } from '@dev/fakes/FakeNetworkMonitor';
import { FakeQrzClient } from '@dev/fakes/FakeQrzClient';
import { FakeServer } from '@dev/fakes/FakeServer';
import { FakeTimeServer } from '@dev/fakes/FakeTimeServer';
import { FakeWakeLock } from '@dev/fakes/FakeWakeLock';

/** The start of slot 0, which is even. */
export const TEST_START_MS = Date.UTC(2027, 0, 10, 12, 0, 0);

/** Returns a platform of fakes. Pass one platform to two apps in turn to simulate a relaunch. */
export function createTestPlatform(overrides = {}) {
  const clock = overrides.clock ?? new FakeClock(TEST_START_MS);
  return {
    deviceKind: 'ios',
    clock,
    getRandom: seedrandom('faintwave'),
    lifecycle: new FakeAppLifecycle(),
    wakeLock: new FakeWakeLock(),
    microphonePermission: new FakeMicrophonePermission(),
    audioInput: new FakeAudioInput(clock),
    audioOutput: new FakeAudioOutput(clock),
    audioDevices: new FakeAudioDevices(),
    decoderHost: new FakeDecoderHost(clock),
    keyValueStore: new FakeKeyValueStore(),
    secureStore: new FakeKeyValueStore(),
    databaseDriver: new FakeDatabaseDriver(),
    fileStore: new FakeFileStore(),
    network: new FakeNetworkMonitor(),
    udpClient: new FakeTimeServer(clock),
    defaultNtpHost: 'time.test',
    server: new FakeServer(clock),
    billing: new FakeBilling(clock),
    qrzClient: new FakeQrzClient(clock),
    cloudStore: new FakeCloudStore(),
    radioControl: null,
    haltKey: null,
    systemAudio: null,
    IconGlyph: () => null,
    MapView: null,
    RootOverlay: null,
    ...overrides,
  };
}
