import seedrandom from 'seedrandom';

import { NoiseFloorTracker } from '@core/waterfall/NoiseFloorTracker';
import { getBinIndex, LEVEL_COUNT, LEVELS_PER_DB } from '@core/waterfall/spectrumScale';

import { createSpectrumRow } from './createSpectrumRow';

function measureSignalDb(tracker, options) {
  const bins = createSpectrumRow(seedrandom('floor'), { signalFreqsHz: [1000], ...options });
  return tracker.convertToLevels(bins)[getBinIndex(1020)] / LEVELS_PER_DB;
}

test('gives a signal the same level at any input gain', () => {
  const lowGainDb = measureSignalDb(new NoiseFloorTracker(), { noiseDbfs: -90 });
  const highGainDb = measureSignalDb(new NoiseFloorTracker(), { noiseDbfs: -40 });

  expect(lowGainDb).toBeGreaterThan(20);
  expect(highGainDb).toBe(lowGainDb);
});

test('keeps signals above the floor when half of the band is occupied', () => {
  const signalFreqsHz = Array.from({ length: 24 }, (_, index) => 300 + index * 100);

  expect(measureSignalDb(new NoiseFloorTracker(), { signalFreqsHz })).toBeGreaterThan(19);
});

test('measures the floor inside a filter that passes half of the band', () => {
  const bins = createSpectrumRow(seedrandom('floor'), { signalFreqsHz: [1000] });
  bins.fill(10, 0, getBinIndex(900)).fill(10, getBinIndex(2100));

  const levels = new NoiseFloorTracker().convertToLevels(bins);

  expect(levels[getBinIndex(1020)] / LEVELS_PER_DB).toBeLessThan(30);
});

test('follows a gain step in the first row after it', () => {
  const tracker = new NoiseFloorTracker();
  const expectedDb = measureSignalDb(tracker, { noiseDbfs: -100 });

  expect(measureSignalDb(tracker, { noiseDbfs: -50 })).toBe(expectedDb);
});

test('limits levels to the size of the palette', () => {
  const bins = new Uint8Array(480).fill(255, 100, 101);

  const levels = new NoiseFloorTracker().convertToLevels(bins);

  expect([levels[99], levels[100]]).toEqual([0, LEVEL_COUNT - 1]);
});
