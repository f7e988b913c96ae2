import { createComplexArray } from '@modem/dsp/complex';
import { MODES } from '@modem/mode';
import { createSlot, createSpectrum, runSteps } from './receiverFixtures';

describe.each(MODES)('%s', mode => {
  test('extracts a sine of amplitude A as a baseband of magnitude A / 2', () => {
    const sine = new Float32Array(72000).map(
      (_, index) => 0.4 * Math.sin((2 * Math.PI * 1010 * index) / 12000),
    );
    const spectrum = createSpectrum(mode, sine);
    const baseband = createComplexArray(spectrum.narrowLength);

    spectrum.extractNarrowBaseband(Math.round(1000 / spectrum.binHz), baseband);

    expect(Math.hypot(baseband.re[300], baseband.im[300])).toBeCloseTo(0.2, 3);
  });

  test('gives the same bins for audio appended in two parts as for the whole', () => {
    const samples = createSlot(mode, []);
    const expected = createSpectrum(mode, samples).bins;
    const spectrum = createSpectrum(mode, samples.subarray(0, 50001));

    runSteps(spectrum.appendAudio(samples));

    const errors = spectrum.bins.re.map((value, bin) => Math.abs(value - expected.re[bin]));
    expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThan(1e-12);
  });
});

test('treats a symbol in digital silence as not received', () => {
  const samples = createSlot('FT8', []).fill(0, 10 * 1920, 11 * 1920);

  const spectrum = createSpectrum('FT8', samples);

  expect([9, 10, 11].map(symbol => spectrum.isSymbolReceived(32 * symbol))).toEqual([
    true,
    false,
    true,
  ]);
});
