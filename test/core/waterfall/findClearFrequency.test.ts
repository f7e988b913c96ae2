import { findClearFrequency } from '@core/waterfall/findClearFrequency';
import { getBinIndex } from '@core/waterfall/spectrumScale';

/** `ranges` are `[startHz, endHz, level]`; the remaining bins hold noise. */
function createSlot(ranges = [], decodeFreqsHz = []) {
  const meanLevels = new Float32Array(480).fill(7);
  for (const [startHz, endHz, level] of ranges) {
    meanLevels.fill(level, getBinIndex(startHz), getBinIndex(endHz));
  }
  return { meanLevels, decodeFreqsHz };
}

function search(slots, options = {}) {
  return findClearFrequency({ slots, mode: 'FT8', currentFreqHz: 1500, ...options });
}

test('keeps a frequency that is already clear', () => {
  expect(search([createSlot()], { currentFreqHz: 1503 })).toEqual({ freqHz: 1503, isClear: true });
});

test('moves to the nearest gap and leaves a margin', () => {
  expect(search([createSlot([[1300, 1550, 30]])])).toEqual({ freqHz: 1580, isClear: true });
});

test('avoids a signal that was present in only one of the slots', () => {
  expect(search([createSlot(), createSlot([[1300, 1550, 30]])]).freqHz).toBe(1580);
});

test('avoids a decoded signal that is below the noise', () => {
  expect(search([createSlot([], [1490])]).freqHz).toBe(1570);
});

test('uses a narrow gap only if the mode fits in it', () => {
  const slot = createSlot([
    [300, 1400, 30],
    [1460, 3000, 30],
  ]);

  expect(search([slot])).toEqual({ freqHz: 1400, isClear: true });
  expect(search([slot], { mode: 'FT4' }).isClear).toBe(false);
});

test('does not take the stopband of the radio for a clear frequency', () => {
  const slot = createSlot([
    [1000, 1600, 30],
    [1600, 3000, 0],
  ]);

  expect(search([slot]).freqHz).toBe(920);
});

test('returns the least affected frequency when the band is full', () => {
  const slot = createSlot([
    [0, 3000, 40],
    [800, 850, 15],
  ]);

  expect(search([slot])).toEqual({ freqHz: 800, isClear: false });
});

test.each([
  ['no slot was heard', []],
  ['the input was silent', [createSlot([[0, 3000, 0]])]],
])('returns null if %s', (_, slots) => {
  expect(search(slots)).toBeNull();
});
