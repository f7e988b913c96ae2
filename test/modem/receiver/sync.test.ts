import type { GeneratedSignal } from '@dev/signals/generateSlot';
import { createComplexArray } from '@modem/dsp/complex';
import { type Mode, MODES } from '@modem/mode';
import { getFrameTones } from '@modem/receiver/decoding/codeword';
import { ChannelTracker, SPREADS_HZ } from '@modem/receiver/demodulation/ChannelTracker';
import { NoiseWeights } from '@modem/receiver/demodulation/NoiseWeights';
import { ToneGrid } from '@modem/receiver/demodulation/ToneGrid';
import { convertDtToSample, FRAME_FORMATS } from '@modem/receiver/frameFormat';
import { findMaxIndex } from '@modem/receiver/numeric';
import { CandidateSearch } from '@modem/receiver/sync/CandidateSearch';
import { CoarseSync } from '@modem/receiver/sync/CoarseSync';
import { FineSync } from '@modem/receiver/sync/FineSync';
import { KnownToneSync } from '@modem/receiver/sync/KnownToneSync';
import { createCodeword, createSlot, createSpectrum, runSteps } from './receiverFixtures';

const TEXT = 'W9XYZ K1ABC -15';
const BASE_FREQ_HZ = 1250;
const OFFSET_HZ = 1.1;
const DT_SEC = 0.237;

function createFrontEnd(mode: Mode, signal: Partial<GeneratedSignal>) {
  const format = FRAME_FORMATS[mode];
  const slot = createSlot(mode, [
    { text: TEXT, freqHz: BASE_FREQ_HZ + OFFSET_HZ, dtSec: DT_SEC, snrDb: -12, ...signal },
  ]);
  const spectrum = createSpectrum(mode, slot);
  const baseband = createComplexArray(spectrum.narrowLength);
  spectrum.extractNarrowBaseband(Math.round(BASE_FREQ_HZ / spectrum.binHz), baseband);
  const grid = new ToneGrid(format, spectrum, baseband);
  const trackers = SPREADS_HZ.map(spreadHz => new ChannelTracker(grid, spreadHz));
  const alignment = {
    startSample: convertDtToSample(format, DT_SEC),
    freqTones: OFFSET_HZ * format.symbolSec,
    driftTones: 0,
  };
  return { format, spectrum, baseband, grid, trackers, alignment, weights: new NoiseWeights(grid) };
}

describe.each(MODES)('%s', mode => {
  test('the candidate search ranks the signal first, within one grid cell', () => {
    const { format, spectrum, alignment } = createFrontEnd(mode, { snrDb: -16 });

    const [best] = runSteps(new CandidateSearch(format, spectrum).findCandidates());

    expect(spectrum.getFreqHz(best.baseBin, 0)).toBeCloseTo(BASE_FREQ_HZ);
    expect(Math.abs(best.startSample - alignment.startSample)).toBeLessThan(8);
  });

  test('coarse sync finds the time within 1.5 samples and the frequency within 0.05 tones', () => {
    const { format, spectrum, baseband, alignment } = createFrontEnd(mode, {});
    const gridSample = 8 * Math.round(alignment.startSample / 8);

    const [peak] = new CoarseSync(format, spectrum, baseband).findPeaks(gridSample);

    expect(Math.abs(peak.startSample - alignment.startSample)).toBeLessThan(1.5);
    expect(Math.abs(peak.freqTones - alignment.freqTones)).toBeLessThan(0.05);
  });

  test('fine sync corrects an error of one sample and 0.03 tones', () => {
    const { grid, trackers, weights, alignment } = createFrontEnd(mode, {});
    const start = {
      ...alignment,
      startSample: alignment.startSample + 1,
      freqTones: alignment.freqTones + 0.03,
    };
    const fineSync = new FineSync(grid, trackers);
    weights.loadGrid(start);

    const fine = fineSync.refineEstimate(fineSync.evaluateAlignment(start));

    expect(Math.abs(fine.startSample - alignment.startSample)).toBeLessThan(0.6);
    expect(Math.abs(fine.freqTones - alignment.freqTones)).toBeLessThan(0.015);
  });

  test('the tracker favours the sent tone in every data symbol', () => {
    const { format, trackers, weights, alignment } = createFrontEnd(mode, { snrDb: -8 });
    const { toneCount, toneOfValue, dataSymbols } = format;
    const sentTones = getFrameTones(format, createCodeword(mode, TEXT));
    weights.loadGrid(alignment);

    trackers[2].trackChannel(3);

    const likeliestTones = dataSymbols.map(
      (_, index) =>
        toneOfValue[
          findMaxIndex(trackers[2].likelihoods.subarray(index * toneCount, (index + 1) * toneCount))
        ],
    );
    expect(likeliestTones).toEqual(dataSymbols.map(symbol => sentTones[symbol]));
  });

  test('known tones locate a signal 3 dB below the blind threshold', () => {
    const { format, baseband, alignment } = createFrontEnd(mode, {
      snrDb: mode === 'FT8' ? -27 : -22.5,
    });
    const knownTones = format.costasTones.slice();
    knownTones.set(getFrameTones(format, createCodeword(mode, TEXT)).subarray(0, 26));

    const [stable] = runSteps(new KnownToneSync(format, baseband).findPeaks(knownTones, 0, 600));

    expect(Math.abs(stable.startSample - alignment.startSample)).toBeLessThan(3);
  });
});

test('coarse sync reports a drift of 4 Hz', () => {
  const { format, spectrum, baseband, alignment } = createFrontEnd('FT8', {
    driftHz: 4,
    freqHz: BASE_FREQ_HZ,
  });

  const peaks = new CoarseSync(format, spectrum, baseband).findPeaks(
    8 * Math.round(alignment.startSample / 8),
  );

  expect(Math.abs(peaks[peaks.length - 1].driftTones / format.symbolSec - 4)).toBeLessThan(0.6);
});

test('the noise weights discount a tone that holds a steady carrier', () => {
  const format = FRAME_FORMATS.FT8;
  const carrierHz = BASE_FREQ_HZ + 5 / format.symbolSec;
  const slot = createSlot('FT8', []).map(
    (sample, index) => sample + 0.002 * Math.sin((2 * Math.PI * carrierHz * index) / 12000),
  );
  const spectrum = createSpectrum('FT8', slot);
  const baseband = createComplexArray(spectrum.narrowLength);
  spectrum.extractNarrowBaseband(BASE_FREQ_HZ / spectrum.binHz, baseband);
  const grid = new ToneGrid(format, spectrum, baseband);

  new NoiseWeights(grid).loadGrid({ startSample: 100, freqTones: 0, driftTones: 0 });

  const symbolWeights = grid.weights.subarray(20 * 8, 21 * 8);
  expect(symbolWeights[5]).toBeLessThan(symbolWeights[1] / 20);
});
