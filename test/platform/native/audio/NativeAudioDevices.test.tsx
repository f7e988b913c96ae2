import { FakeClock } from '@dev/fakes/FakeClock';
import {
  NativeAudioDevices,
  ROUTE_POLL_INTERVAL_MS,
} from '@platform/native/audio/NativeAudioDevices';

import {
  ANDROID_MICROPHONE,
  ANDROID_USB,
  audioSystem,
  emitSystemEvent,
  IOS_MICROPHONE,
  IOS_SPEAKER,
  IOS_USB,
  resetAudioSystem,
} from '../support/audioApiMock';
import { setDevice } from '../support/setDevice';

jest.mock('react-native-audio-api', () => require('../support/audioApiMock'));

afterEach(() => {
  resetAudioSystem();
  jest.restoreAllMocks();
});

const getRoutes = () => new NativeAudioDevices(new FakeClock(0)).getRoutes();

async function subscribeToDevices() {
  const clock = new FakeClock(0);
  const listener = jest.fn();
  const unsubscribe = new NativeAudioDevices(clock).subscribe(listener);
  await clock.advance(0);
  return { clock, listener, unsubscribe };
}

test('forwards the start and end of an interruption', async () => {
  const { listener } = await subscribeToDevices();

  emitSystemEvent('interruption', { type: 'began' });
  emitSystemEvent('interruption', { type: 'ended' });

  expect(listener.mock.calls).toEqual([['interruptionBegan'], ['interruptionEnded']]);
});

describe('iOS', () => {
  test('offers the inputs and shows the output that the system chose', async () => {
    audioSystem.devices = {
      availableInputs: [IOS_MICROPHONE, IOS_USB],
      availableOutputs: [IOS_SPEAKER],
      currentInputs: [IOS_USB],
      currentOutputs: [IOS_SPEAKER],
    };

    expect(await getRoutes()).toMatchObject({
      inputs: [
        { id: 'mic', kind: 'builtIn' },
        { id: 'usb-uid', kind: 'usb' },
      ],
      defaultInput: { name: 'USB Audio CODEC' },
      defaultOutput: { name: 'Speaker', kind: 'builtIn' },
      canSelectInput: true,
      canSelectOutput: false,
    });
  });

  test('reports a route change', async () => {
    const { clock, listener } = await subscribeToDevices();

    audioSystem.devices.currentOutputs = [IOS_USB];
    emitSystemEvent('routeChange', { reason: 'NewDeviceAvailable' });
    await clock.advance(0);

    expect(listener.mock.calls).toEqual([['routesChanged']]);
  });

  test('ignores a notification that changes no device', async () => {
    const { clock, listener } = await subscribeToDevices();

    emitSystemEvent('routeChange', { reason: 'CategoryChange' });
    await clock.advance(0);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  beforeEach(() => setDevice('android'));

  test('lists each usable input once', async () => {
    const telephony = { id: '9', name: 'Pixel 9', category: 'Other (18)' };
    const rearMicrophone = { ...ANDROID_MICROPHONE, id: '4' };
    audioSystem.devices.availableInputs = [
      ANDROID_MICROPHONE,
      rearMicrophone,
      telephony,
      ANDROID_USB,
    ];

    expect((await getRoutes()).inputs).toMatchObject([
      { name: 'Built-in microphone', kind: 'builtIn' },
      { name: 'USB Audio CODEC', kind: 'usb' },
    ]);
  });

  test('keeps the id of a device that is reconnected', async () => {
    audioSystem.devices.availableOutputs = [ANDROID_USB];
    const expected = await getRoutes();

    audioSystem.devices.availableOutputs = [{ ...ANDROID_USB, id: '57' }];

    expect(await getRoutes()).toEqual(expected);
  });

  test.each([
    [26, false],
    [27, true],
  ])('at API level %i, device selection is %s', async (apiLevel, expected) => {
    setDevice('android', apiLevel);

    expect(await getRoutes()).toMatchObject({
      canSelectInput: expected,
      canSelectOutput: expected,
    });
  });

  test.each([
    ['unplugged', []],
    ['reconnected between two polls', [{ ...ANDROID_USB, id: '57' }]],
  ])('reports once that a device was %s', async (_change, outputs) => {
    audioSystem.devices.availableOutputs = [ANDROID_USB];
    const { clock, listener } = await subscribeToDevices();

    audioSystem.devices.availableOutputs = outputs;
    await clock.advance(3 * ROUTE_POLL_INTERVAL_MS);

    expect(listener.mock.calls).toEqual([['routesChanged']]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { clock, listener, unsubscribe } = await subscribeToDevices();

    unsubscribe();
    audioSystem.devices.availableOutputs = [ANDROID_USB];
    emitSystemEvent('interruption', { type: 'began' });
    await clock.advance(ROUTE_POLL_INTERVAL_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
