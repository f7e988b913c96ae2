import { FakeClock } from '@dev/fakes/FakeClock';
import { AudioSession } from '@platform/native/audio/AudioSession';
import { NativeAudioOutput } from '@platform/native/audio/NativeAudioOutput';

import {
  ANDROID_USB,
  audioSystem,
  emitSystemEvent,
  IOS_USB,
  resetAudioSystem,
} from '../support/audioApiMock';
import { setDevice } from '../support/setDevice';

jest.mock('react-native-audio-api', () => require('../support/audioApiMock'));

const waitUntilIdle = () => new Promise(resolve => setImmediate(resolve));

afterEach(() => {
  resetAudioSystem();
  jest.restoreAllMocks();
});

/** One second, due 500 ms from now. */
const PLAYBACK = {
  samples: new Float32Array(48000),
  sampleRateHz: 48000,
  startMonotonicMs: 500,
  gain: 0.4,
};

const createOutput = (clock = new FakeClock(0)) => new NativeAudioOutput(new AudioSession(), clock);

async function openOutput(deviceId: string | null = null) {
  const clock = new FakeClock(0);
  const output = createOutput(clock);
  await output.open(deviceId);
  const [context] = audioSystem.contexts;
  context.currentTime = 20;
  return { output, context, clock };
}

test('schedules a buffer on the audio clock at the requested gain', async () => {
  const { output, context } = await openOutput();

  output.play(PLAYBACK);

  expect(context.getAudibleSources()).toMatchObject([
    { schedule: { whenSec: 20.5, offsetSec: 0 }, output: { gain: { value: 0.4 } } },
  ]);
});

test('plays exactly the samples of a subarray', async () => {
  const { output, context } = await openOutput();

  output.play({ ...PLAYBACK, samples: Float32Array.of(1, 0.5, 0.25, 0).subarray(1, 3) });

  expect(context.getAudibleSources()[0].buffer?.getChannelData()).toEqual(
    Float32Array.of(0.5, 0.25),
  );
});

test('omits the samples that are already due', async () => {
  const { output, context } = await openOutput();

  output.play({ ...PLAYBACK, startMonotonicMs: -250 });

  expect(context.getAudibleSources()[0].schedule).toEqual({ whenSec: 20, offsetSec: 0.25 });
});

test('plays nothing when the whole buffer is overdue', async () => {
  const { output, context } = await openOutput();

  output.play({ ...PLAYBACK, startMonotonicMs: -1000 });

  expect(context.getAudibleSources()).toEqual([]);
});

test('replaces the scheduled buffer', async () => {
  const { output, context } = await openOutput();
  output.play(PLAYBACK);

  output.play({ ...PLAYBACK, startMonotonicMs: 1000 });

  expect(context.getAudibleSources()).toMatchObject([{ schedule: { whenSec: 21 } }]);
});

test.each(['stop', 'close'] as const)('%s silences the output synchronously', async method => {
  const { output, context } = await openOutput();
  output.play(PLAYBACK);

  output[method]();

  expect(context.getAudibleSources()).toEqual([]);
});

test('silences the output when iOS loses the device', async () => {
  const { output, context } = await openOutput();
  output.play(PLAYBACK);

  emitSystemEvent('routeChange', { reason: 'OldDeviceUnavailable' });

  expect(context.getAudibleSources()).toEqual([]);
});

test('silences a buffer that a paused audio clock has delayed past its end', async () => {
  const { output, context, clock } = await openOutput();
  output.play(PLAYBACK);

  await clock.advance(1500);
  expect(context.getAudibleSources()).toHaveLength(1);
  await clock.advance(500);

  expect(context.getAudibleSources()).toEqual([]);
});

test('is open only once the driver has started', async () => {
  audioSystem.isDriverStartPending = true;
  const clock = new FakeClock(0);
  const output = createOutput(clock);
  const pendingPlay = output.open(null).then(() => output.play(PLAYBACK));
  await clock.advance(100);
  const [context] = audioSystem.contexts;

  context.state = 'running';
  await clock.advance(100);
  await pendingPlay;

  expect(context.getAudibleSources()).toHaveLength(1);
});

test('releases a starting driver without a timer, which Android pauses in the background', async () => {
  audioSystem.isDriverStartPending = true;
  const output = createOutput();
  void output.open(null);
  await waitUntilIdle();

  output.close();
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ contexts: [{ state: 'closed' }], focus: false });
});

test('refuses a sample rate that would play at the wrong pitch', async () => {
  const { output } = await openOutput();

  expect(() => output.play({ ...PLAYBACK, sampleRateHz: 12000 })).toThrow(
    'must be 48000, received 12000',
  );
});

test('refuses to play after the driver has stopped', async () => {
  const { output, context } = await openOutput();

  context.state = 'suspended';

  expect(() => output.play(PLAYBACK)).toThrow('not open');
});

test('refuses to play on the previous device while another one opens', async () => {
  const { output } = await openOutput();

  const pendingOpen = output.open(null);

  expect(() => output.play(PLAYBACK)).toThrow('not open');
  await pendingOpen;
});

test('releases the driver and audio focus on close', async () => {
  const { output } = await openOutput();

  output.close();
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ contexts: [{ state: 'closed' }], focus: false });
});

test('never starts the driver when close follows a pending open', async () => {
  const output = createOutput();

  const pendingOpen = output.open(null);
  output.close();
  await pendingOpen;
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ contexts: [], focus: false });
});

test('rejects and releases the driver when it cannot start', async () => {
  audioSystem.startError = 'Failed to resume audio context.';
  const output = createOutput();

  await expect(output.open(null)).rejects.toThrow('Failed to resume');
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ contexts: [{ state: 'closed' }], focus: false });
});

test('selects the Android device before it creates the context', async () => {
  setDevice('android');
  audioSystem.devices.availableOutputs = [ANDROID_USB];

  const { context } = await openOutput('usb:USB Audio CODEC');

  expect(context.outputId).toBe(ANDROID_USB.id);
});

test('leaves the route to iOS', async () => {
  audioSystem.devices.availableOutputs = [IOS_USB];

  const { context } = await openOutput(IOS_USB.id);

  expect(context).toMatchObject({ state: 'running', outputId: null });
});

test('rejects an absent device instead of using the loudspeaker', async () => {
  setDevice('android');
  const output = createOutput();

  await expect(output.open('usb:USB Audio CODEC')).rejects.toThrow('is not connected');

  expect(audioSystem.contexts).toEqual([]);
});
