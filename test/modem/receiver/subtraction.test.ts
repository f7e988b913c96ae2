import { SeededRandom } from '@dev/band/SeededRandom';
import { generateSpacedBand } from '@dev/signals/generateBand';
import type { GeneratedSignal } from '@dev/signals/generateSlot';
import { dropAudio, skewClock } from '@dev/signals/impairments';
import { getPower } from '@modem/dsp/complex';
import { packMessage } from '@modem/message';
import { type Mode, MODES } from '@modem/mode';
import { convertDtToSample, FRAME_FORMATS } from '@modem/receiver/frameFormat';
import { GapDetector } from '@modem/receiver/gaps/GapDetector';
import { repairGaps } from '@modem/receiver/gaps/repairGaps';
import type { SlotSpectrum } from '@modem/receiver/SlotSpectrum';
import { SignalCanceller } from '@modem/receiver/subtraction/SignalCanceller';
import { createCodeword, createSlot, createSpectrum, runSteps } from './receiverFixtures';

/** Subtracts `signals` as if each had been decoded with a timing error of half a sample. */
function subtractSignals(mode: Mode, samples: Float32Array, signals: readonly GeneratedSignal[]) {
  const format = FRAME_FORMATS[mode];
  const spectrum = createSpectrum(mode, samples);
  const canceller = new SignalCanceller(format, spectrum);
  for (const { text, freqHz, dtSec = 0 } of signals) {
    canceller.subtractSignal({
      codeword: createCodeword(mode, text),
      payload: packMessage(text)!,
      isAssisted: false,
      baseBin: Math.round(freqHz / spectrum.binHz),
      alignment: {
        startSample: convertDtToSample(format, dtSec) + 0.5,
        freqTones: 0,
        driftTones: 0,
      },
      signalPower: 100,
      noisePower: 1e-5,
    });
  }
  return { format, spectrum, canceller };
}

function getEnergy({ bins }: SlotSpectrum) {
  return bins.re.reduce((sum, re, bin) => sum + getPower(re, bins.im[bin]), 0);
}

describe.each(MODES)('%s', mode => {
  test.each([
    ['steady', undefined, 35],
    ['fading', 0.5, 22],
  ])('subtraction suppresses a %s signal', (_, spreadHz, minSuppressionDb) => {
    const signals = [{ text: 'CQ K1ABC FN42', freqHz: 1000, snrDb: 45, spreadHz }];
    const samples = createSlot(mode, signals);

    const { spectrum } = subtractSignals(mode, samples, signals);

    const suppressionDb =
      10 * Math.log10(getEnergy(createSpectrum(mode, samples)) / getEnergy(spectrum));
    expect(suppressionDb).toBeGreaterThan(minSuppressionDb);
  });

  describe('gap detection', () => {
    const signals = generateSpacedBand(
      { signalCount: 6, minSnrDb: -8, maxSnrDb: 0 },
      new SeededRandom(3),
    );

    function findGap(samples: Float32Array) {
      const { format, spectrum, canceller } = subtractSignals(mode, samples, signals);
      return runSteps(new GapDetector(format, spectrum).findGap(canceller.signals));
    }

    test('measures a dropped buffer to the sample', () => {
      const gap = findGap(dropAudio(createSlot(mode, signals), 3.5, 256 / 12000));

      expect(gap?.length).toBe(256);
      expect(Math.abs(gap!.index / 12000 - 3.5)).toBeLessThan(0.05);
    });

    test('measures inserted silence as a negative gap', () => {
      const gap = findGap(repairGaps(createSlot(mode, signals), [{ index: 42000, length: 240 }]));

      expect(gap?.length).toBe(-240);
    });

    test('does not mistake a sample-clock error for a gap', () => {
      expect(findGap(skewClock(createSlot(mode, signals), 500))).toBeUndefined();
    });
  });
});

test('repairGaps inserts silence for a positive length and removes samples for a negative one', () => {
  const gaps = [
    { index: 1, length: 2 },
    { index: 4, length: -1 },
  ];

  expect([...repairGaps(Float32Array.of(1, 2, 3, 4), gaps)]).toEqual([1, 0, 0, 2, 4]);
});
