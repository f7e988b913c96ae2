import { resampleAudio, Resampler } from '@modem/dsp/Resampler';
import { createSine, measureMaxDifference, measurePeak } from '../signalMeasurement';

/** Excludes the filter's response to the abrupt start and end of a test signal. */
function trimEdges(samples: Float32Array) {
  return samples.subarray(50, -50);
}

test.each([8000, 12000, 16000, 44100, 48000, 96000])(
  'keeps the level and timing of a tone sampled at %d Hz',
  rateHz => {
    const output = resampleAudio(createSine(2900, rateHz, rateHz), rateHz);

    expect(output).toHaveLength(12000);
    expect(
      measureMaxDifference(trimEdges(output), trimEdges(createSine(2900, 12000, 12000))),
    ).toBeLessThan(1e-3);
  },
);

describe.each([44100, 48000])('from %d Hz', rateHz => {
  test.each([7500, 9100, 10500, 13500, 21000])('attenuates the alias of %d Hz by 80 dB', freqHz => {
    const output = resampleAudio(createSine(freqHz, rateHz, rateHz / 10), rateHz);

    expect(measurePeak(trimEdges(output))).toBeLessThan(1e-4);
  });

  test.each([1, 192, 4801])('gives the same output for chunks of %d samples', chunkLength => {
    const input = createSine(1000, rateHz, 10_000);
    const resampler = new Resampler(rateHz);

    const output = [];
    for (let offset = 0; offset < input.length; offset += chunkLength) {
      output.push(...resampler.process(input.subarray(offset, offset + chunkLength)));
    }

    expect(output).toEqual([...new Resampler(rateHz).process(input)]);
  });
});

test.each([0, 44100.5, NaN])('refuses inputRateHz %d', rateHz => {
  expect(() => new Resampler(rateHz)).toThrow('inputRateHz must be a positive integer');
});
