import { CaptureTimeline } from '@core/CaptureTimeline';

/** Returns the assigned start times of 100 ms chunks, less those of a capture that began at 0. */
function getShiftsMs(chunkCount, getArrivalMs) {
  const timeline = new CaptureTimeline();
  return Array.from(
    { length: chunkCount },
    (_, index) => timeline.addChunk(100, getArrivalMs((index + 1) * 100, index)) - index * 100,
  );
}

test('ignores jitter in the arrival of chunks', () => {
  const shiftsMs = getShiftsMs(100, (endMs, index) => endMs + (index % 7) * 12);

  expect(new Set(shiftsMs)).toEqual(new Set([0]));
});

test('ignores a burst after the thread was blocked for 8 s', () => {
  const shiftsMs = getShiftsMs(200, endMs => (endMs > 3000 ? Math.max(endMs, 11_000) : endMs));

  expect(new Set(shiftsMs)).toEqual(new Set([0]));
});

test('follows dropped buffers within 2 s', () => {
  const shiftsMs = getShiftsMs(100, (endMs, index) => (index < 50 ? endMs : endMs + 300));

  expect(new Set(shiftsMs.slice(70))).toEqual(new Set([300]));
});

test('follows a sample clock that is 200 ppm slow for an hour', () => {
  const shiftsMs = getShiftsMs(36_000, endMs => endMs * 1.0002);

  expect(Math.abs(shiftsMs.at(-1) - 720)).toBeLessThan(1);
});
