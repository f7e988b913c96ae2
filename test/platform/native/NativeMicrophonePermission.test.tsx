import { check, openSettings, request } from 'react-native-permissions';

import { FakeKeyValueStore } from '@dev/fakes/FakeKeyValueStore';
import { NativeMicrophonePermission } from '@platform/native/NativeMicrophonePermission';

import { setDevice } from './support/setDevice';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

const createPermission = (store = new FakeKeyValueStore()) => new NativeMicrophonePermission(store);

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)("maps the library's %s to %s", async (result, expected) => {
  jest.mocked(check).mockResolvedValue(result);

  expect(await createPermission().getStatus()).toBe(expected);
});

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('on %s, requests %s', async (os, expected) => {
  setDevice(os);
  jest.mocked(request).mockResolvedValue('granted');

  const status = await createPermission().request();

  expect(status).toBe('granted');
  expect(request).toHaveBeenLastCalledWith(expected);
});

test('remembers a refusal on Android across launches', async () => {
  setDevice('android');
  const store = new FakeKeyValueStore();
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('denied');

  await createPermission(store).request();

  expect(await createPermission(store).getStatus()).toBe('denied');
});

test("reports a refusal that is still being stored when Android's prompt closes", async () => {
  setDevice('android');
  const permission = createPermission();
  jest.mocked(check).mockResolvedValue('denied');
  jest
    .mocked(request)
    .mockReturnValue(new Promise(resolve => setImmediate(() => resolve('denied'))));
  void permission.request();

  const status = await permission.getStatus();

  expect(status).toBe('denied');
});

test("opens the app's page in the system settings", async () => {
  await createPermission().openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
