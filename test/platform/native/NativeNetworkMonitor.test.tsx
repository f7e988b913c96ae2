import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { NativeNetworkMonitor } from '@platform/native/NativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitConnection(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected } as NetInfoState);
}

test("turns off the library's reachability requests", () => {
  const monitor = new NativeNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
  expect(monitor.isOnline()).toBe(true);
});

test('notifies only when the connection is lost or restored', () => {
  const listener = jest.fn();
  new NativeNetworkMonitor().subscribe(listener);

  [null, true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
