import { createWavAudioInput } from '@dev/band';
import { FakeClock } from '@dev/fakes/FakeClock';
import { encodeWav } from '@scripts/support/wavCodec';

/** Starts a file whose only non-zero sample is 1 s into it, at `startMs` past a minute. */
async function startInput(durationMs: number, startMs: number) {
  const clock = new FakeClock(Date.UTC(2027, 0, 10, 12) + startMs);
  const samples = new Float32Array(12 * durationMs);
  samples[12000] = 0.5;
  const input = createWavAudioInput(clock, encodeWav({ samples, sampleRateHz: 12000 }));
  const impulseTimesMs: number[] = [];
  await input.start({
    deviceId: null,
    onError: () => {},
    onChunk: chunk => {
      const index = chunk.samples.indexOf(0.5);
      if (index >= 0) {
        impulseTimesMs.push((clock.getWallTimeMs() % 60_000) - 100 + index / 12);
      }
    },
  });
  return { clock, input, impulseTimesMs };
}

test.each([
  [15_000, [16_000, 31_000]],
  [15_200, [16_000, 31_000]],
  [13_500, [16_000, 31_000]],
  [6000, [8500, 16_000, 23_500, 31_000]],
])('loops a file of %d ms aligned to slots', async (durationMs, expectedTimesMs) => {
  const { clock, impulseTimesMs } = await startInput(durationMs, 3333);

  await clock.advance(30_000);

  expect(impulseTimesMs).toEqual(expectedTimesMs);
});

test('delivers nothing after stop', async () => {
  const { clock, input, impulseTimesMs } = await startInput(15_000, 0);

  input.stop();
  await clock.advance(2000);

  expect(impulseTimesMs).toEqual([]);
});

test('refuses bytes that are not a WAV file', () => {
  expect(() => createWavAudioInput(new FakeClock(0), new Uint8Array(100))).toThrow(
    'not a WAV file',
  );
});
