import { TimedResampler } from '@modem/worker/TimedResampler';

const ORIGIN_MS = 1_800_000_000_000;

function processChunks(offsetsMs: number[], sampleRateHz = 48000) {
  const resampler = new TimedResampler();
  return offsetsMs.map(offsetMs =>
    resampler.process(
      { samples: new Float32Array(sampleRateHz / 10), startMs: ORIGIN_MS + offsetMs },
      sampleRateHz,
    ),
  );
}

test.each([44100, 48000])('stamps an impulse at %d Hz with its capture time', sampleRateHz => {
  const resampler = new TimedResampler();
  const input = new Float32Array(sampleRateHz / 10);
  resampler.process({ samples: input, startMs: ORIGIN_MS }, sampleRateHz);
  input[sampleRateHz / 20] = 1;

  const { samples, startMs } = resampler.process(
    { samples: input, startMs: ORIGIN_MS + 100 },
    sampleRateHz,
  );

  expect(startMs - ORIGIN_MS + samples.indexOf(Math.max(...samples)) / 12).toBeCloseTo(150, 2);
});

test('reduces timestamp jitter to steps of 0.5 ms', () => {
  const outputs = processChunks([0, 112, 191, 320, 400]);

  const stepsMs = outputs
    .slice(1)
    .map(
      ({ startMs }, index) => startMs - outputs[index].startMs - outputs[index].samples.length / 12,
    );

  expect(Math.max(...stepsMs.map(Math.abs))).toBeLessThan(0.501);
});

test('follows a sound card that runs 0.1% slow', () => {
  const outputs = processChunks(
    Array.from({ length: 600 }, (_, index) => index * 100.1),
    12000,
  );

  expect(outputs[599].startMs - ORIGIN_MS).toBeCloseTo(599 * 100.1, 1);
});

test.each([700, -3000])('restarts the count when the timestamp jumps to %d ms', offsetMs => {
  expect(processChunks([0, 100, offsetMs])[2].startMs).toBe(ORIGIN_MS + offsetMs);
});

test('adapts to a change of the input rate', () => {
  const resampler = new TimedResampler();
  resampler.process({ samples: new Float32Array(4800), startMs: 0 }, 48000);

  const output = resampler.process({ samples: new Float32Array(1200), startMs: 100 }, 12000);

  expect(output).toEqual({ samples: new Float32Array(1200), startMs: 100 });
});
