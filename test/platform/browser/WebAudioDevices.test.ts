import { WebAudioDevices } from '@platform/browser/WebAudioDevices';

function getRoutes(devices: string[][]) {
  const enumerateDevices = async () =>
    devices.map(([kind, deviceId, groupId, label]) => ({ kind, deviceId, groupId, label }));
  Object.defineProperty(globalThis, 'navigator', {
    value: { mediaDevices: { enumerateDevices } },
    configurable: true,
  });
  Object.assign(globalThis, {
    AudioContext: class {
      setSinkId() {}
    },
  });
  return new WebAudioDevices().getRoutes();
}

test('lists each device once and resolves the default alias', async () => {
  const radio = { id: 'b', name: 'IC-7300 (08bb:2901)', kind: 'usb' };

  const routes = await getRoutes([
    ['audioinput', 'default', '2', 'Default - IC-7300 (08bb:2901)'],
    ['audioinput', 'a', '1', 'Microphone (Built-in)'],
    ['audioinput', 'b', '2', 'IC-7300 (08bb:2901)'],
    ['audiooutput', 'c', '3', 'HDMI'],
    ['videoinput', 'd', '4', 'Camera'],
  ]);

  expect(routes).toEqual({
    inputs: [{ id: 'a', name: 'Microphone (Built-in)', kind: 'builtIn' }, radio],
    outputs: [{ id: 'c', name: 'HDMI', kind: 'other' }],
    defaultInput: radio,
    defaultOutput: null,
    canSelectInput: true,
    canSelectOutput: true,
  });
});

test('lists no device before the permission is granted', async () => {
  expect((await getRoutes([['audioinput', '', '', '']])).inputs).toEqual([]);
});
