import { encodeTones } from '@modem/coding/frame';
import { packMessage } from '@modem/message';
import { MODE_PARAMETERS, MODES } from '@modem/mode';
import { synthesizeWaveform } from '@modem/transmitter';
import { measureAmplitude, measureMaxDifference, measurePeak } from '../signalMeasurement';

const payload = packMessage('CQ K1ABC FN42')!;
const freqHz = 1503;

describe.each(MODES)('%s', mode => {
  const { durationMs, samplesPerSymbol, toneCount, toneSpacingHz } = MODE_PARAMETERS[mode];
  const samples = synthesizeWaveform({ mode, payload, freqHz, sampleRateHz: 12000 });

  test('sends the tone of each symbol', () => {
    const expectedTones = Array.from(encodeTones(mode, payload));

    const actualTones = expectedTones.map((_, symbol) => {
      const symbolSamples = samples.subarray(
        symbol * samplesPerSymbol,
        (symbol + 1) * samplesPerSymbol,
      );
      const amplitudes = [...Array(toneCount).keys()].map(tone =>
        measureAmplitude(symbolSamples, freqHz + tone * toneSpacingHz, 12000),
      );
      return amplitudes.indexOf(Math.max(...amplitudes));
    });

    expect(actualTones).toEqual(expectedTones);
  });

  test('ramps up from silence and down to silence', () => {
    expect(measurePeak(samples.subarray(0, 12))).toBeLessThan(0.01);
    expect(measurePeak(samples.subarray(-12))).toBeLessThan(0.01);
    expect(measurePeak(samples)).toBeCloseTo(1, 3);
  });

  test.each([1200, 1900, 3006])(
    'keeps the emission at %d Hz 100 dB below the signal',
    offBandHz => {
      expect(measureAmplitude(samples, offBandHz, 12000)).toBeLessThan(1e-5);
    },
  );

  test('renders the same signal at 44.1 kHz, where a symbol may be a fractional sample count', () => {
    const actual = synthesizeWaveform({ mode, payload, freqHz, sampleRateHz: 44100 });

    // The two rates share a sampling instant 300 times per second.
    const difference = measureMaxDifference(
      actual.filter((_, index) => index % 147 === 0),
      samples.filter((_, index) => index % 40 === 0),
    );

    expect(actual).toHaveLength((durationMs * 44100) / 1000);
    expect(difference).toBeLessThan(1e-4);
  });
});

test.each([0, 5990, NaN])('refuses freqHz %d at 12 kHz', invalidFreqHz => {
  expect(() =>
    synthesizeWaveform({ mode: 'FT8', payload, freqHz: invalidFreqHz, sampleRateHz: 12000 }),
  ).toThrow('freqHz must be in 1..5950');
});
