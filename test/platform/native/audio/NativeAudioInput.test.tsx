import { FakeClock } from '@dev/fakes/FakeClock';
import { AudioSession } from '@platform/native/audio/AudioSession';
import { NativeAudioInput } from '@platform/native/audio/NativeAudioInput';
import { NativeAudioOutput } from '@platform/native/audio/NativeAudioOutput';

import {
  AudioManager,
  ANDROID_MICROPHONE,
  ANDROID_USB,
  audioSystem,
  emitSystemEvent,
  resetAudioSystem,
} from '../support/audioApiMock';
import { setDevice } from '../support/setDevice';

jest.mock('react-native-audio-api', () => require('../support/audioApiMock'));

const waitUntilIdle = () => new Promise(resolve => setImmediate(resolve));

afterEach(() => {
  resetAudioSystem();
  jest.restoreAllMocks();
});

function createInput(deviceId: string | null = null) {
  const session = new AudioSession();
  return {
    session,
    input: new NativeAudioInput(session),
    options: { deviceId, onChunk: jest.fn(), onError: jest.fn() },
  };
}

test('records unprocessed mono audio at 48 kHz in 100 ms chunks', async () => {
  const { input, options } = createInput();

  await input.start(options);

  expect(audioSystem.sessionOptions).toMatchObject({
    iosCategory: 'playAndRecord',
    iosMode: 'measurement',
  });
  expect(audioSystem.recorders).toMatchObject([
    { isRecording: true, options: { sampleRate: 48000, bufferLength: 4800, channelCount: 1 } },
  ]);
});

test('delivers the recorded samples', async () => {
  const { input, options } = createInput();
  const samples = Float32Array.of(0.25, -0.5);
  await input.start(options);

  audioSystem.recorders[0].emitSamples(samples);

  expect(options.onChunk).toHaveBeenCalledWith({ samples, sampleRateHz: 48000 });
});

test('reports a recorder error', async () => {
  const { input, options } = createInput();
  await input.start(options);

  audioSystem.recorders[0].emitError('ErrorInternal');

  expect(options.onError).toHaveBeenCalledWith(new Error('ErrorInternal'));
});

test('opens an Android device by its current system id', async () => {
  setDevice('android');
  audioSystem.devices.availableInputs = [ANDROID_MICROPHONE, { ...ANDROID_USB, id: '57' }];
  const { input, options } = createInput('usb:USB Audio CODEC');

  await input.start(options);

  expect(audioSystem.recorders[0].inputId).toBe('57');
});

test('clears an earlier selection for the default device', async () => {
  audioSystem.inputId = 'mic';
  const { input, options } = createInput(null);

  await input.start(options);

  expect(audioSystem.recorders[0].inputId).toBe('');
});

test('rejects a device that is not connected', async () => {
  const { input, options } = createInput('usb-uid');

  await expect(input.start(options)).rejects.toThrow('"usb-uid" is not connected');
});

test('rejects and releases the session when the recorder cannot start', async () => {
  audioSystem.startError = 'Failed to open audio stream';
  const { input, options } = createInput();

  await expect(input.start(options)).rejects.toThrow('Failed to open audio stream');
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ isSessionActive: false, focus: false });
});

test('releases the microphone and audio focus on stop', async () => {
  const { input, options } = createInput();
  await input.start(options);

  input.stop();
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({
    recorders: [{ isRecording: false }],
    isSessionActive: false,
    focus: false,
  });
});

test('drops the samples that the recorder flushes after stop', async () => {
  const { input, options } = createInput();
  await input.start(options);

  input.stop();
  audioSystem.recorders[0].emitSamples(new Float32Array(10));

  expect(options.onChunk).not.toHaveBeenCalled();
});

test('never opens the microphone when stop follows a pending start', async () => {
  const { input, options } = createInput();

  const pendingStart = input.start(options);
  input.stop();
  await pendingStart;
  await waitUntilIdle();

  expect(audioSystem).toMatchObject({ recorders: [], isSessionActive: false });
});

test('leaves only the new recorder running after an immediate restart', async () => {
  const { input, options } = createInput();
  await input.start(options);

  input.stop();
  await input.start(options);

  expect(audioSystem.recorders.map(recorder => recorder.isRecording)).toEqual([false, true]);
});

test('keeps the session active across a restart', async () => {
  const { input, options } = createInput();
  await input.start(options);
  const setActivity = jest.spyOn(AudioManager, 'setAudioSessionActivity');

  input.stop();
  await input.start(options);
  await waitUntilIdle();

  expect(setActivity).not.toHaveBeenCalledWith(false);
});

test('keeps recording when the output closes', async () => {
  const { session, input, options } = createInput();
  const output = new NativeAudioOutput(session, new FakeClock(0));
  await Promise.all([input.start(options), output.open(null)]);

  output.close();
  await waitUntilIdle();

  expect(audioSystem.recorders[0].isRecording).toBe(true);
});

test('keeps observing an interruption after stop, until it ends', async () => {
  const { input, options } = createInput();
  await input.start(options);

  emitSystemEvent('interruption', { type: 'began' });
  input.stop();
  await waitUntilIdle();
  const focusDuringInterruption = audioSystem.focus;
  emitSystemEvent('interruption', { type: 'ended' });
  await waitUntilIdle();

  expect([focusDuringInterruption, audioSystem.focus]).toEqual(['gainTransientExclusive', false]);
});
