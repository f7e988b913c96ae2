import { FakeClock } from '@dev/fakes/FakeClock';
import { WebAudioOutput } from '@platform/browser/WebAudioOutput';

const CONTEXT_TIME_SEC = 100;
const OUTPUT_LATENCY_SEC = 0.04;
const playback = { samples: new Float32Array(48000 * 5), sampleRateHz: 48000, gain: 0.5 };

/** Installs the parts of Web Audio that the output uses. */
function createOutput() {
  const source = {
    start: jest.fn(),
    stop: jest.fn(),
    disconnect: jest.fn(),
    connect: () => ({ connect: jest.fn() }),
  };
  const context = {
    currentTime: CONTEXT_TIME_SEC,
    outputLatency: OUTPUT_LATENCY_SEC,
    createBuffer: (_: number, length: number, sampleRateHz: number) => ({
      duration: length / sampleRateHz,
      getChannelData: () => new Float32Array(length),
    }),
    setSinkId: jest.fn(async () => {}),
    resume: async () => {},
    close: jest.fn(),
  };
  Object.assign(globalThis, {
    AudioContext: jest.fn(() => context),
    AudioBufferSourceNode: jest.fn(() => source),
    GainNode: jest.fn(),
  });
  return { output: new WebAudioOutput(new FakeClock(0)), context, source };
}

test('schedules sample 0 early by the output latency', async () => {
  const { output, source } = createOutput();
  await output.open(null);

  output.play({ ...playback, startMonotonicMs: 500 });

  expect(source.start).toHaveBeenCalledWith(expect.closeTo(100.46, 6), 0);
});

test('omits the samples that are already due, and keeps the rest aligned', async () => {
  const { output, source } = createOutput();
  await output.open(null);

  output.play({ ...playback, startMonotonicMs: -2500 });

  const [startSec, offsetSec] = source.start.mock.calls[0];
  expect(startSec).toBeGreaterThan(CONTEXT_TIME_SEC);
  expect(startSec - offsetSec).toBeCloseTo(CONTEXT_TIME_SEC - 2.5 - OUTPUT_LATENCY_SEC, 6);
});

test('stops the source and releases the driver on close', async () => {
  const { output, context, source } = createOutput();
  await output.open(null);
  output.play({ ...playback, startMonotonicMs: 500 });

  output.close();

  expect(source.stop).toHaveBeenCalledTimes(1);
  expect(context.close).toHaveBeenCalledTimes(1);
});

test('stays closed when close cancels a pending open', async () => {
  const { output } = createOutput();

  const opening = output.open(null);
  output.close();
  await opening;

  expect(() => output.play({ ...playback, startMonotonicMs: 0 })).toThrow('must be open');
});

test('does not fall back to the default output when the selected one is missing', async () => {
  const { output, context } = createOutput();
  context.setSinkId.mockRejectedValue(new Error('device not found'));

  await expect(output.open('usb-codec')).rejects.toThrow('device not found');

  expect(() => output.play({ ...playback, startMonotonicMs: 0 })).toThrow('must be open');
});
