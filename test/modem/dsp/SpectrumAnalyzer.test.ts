import { SpectrumAnalyzer } from '@modem/dsp/SpectrumAnalyzer';
import { createSine } from '../signalMeasurement';

function createAnalyzer() {
  return new SpectrumAnalyzer({ maxFreqHz: 3000, binCount: 480, rowIntervalMs: 160 });
}

test.each([203, 1503, 2997])('shows a -20 dBFS tone at %d Hz in its bin, at its level', freqHz => {
  const { bins, rmsDbfs } = createAnalyzer()
    .process(createSine(freqHz, 12000, 12000, 0.1), 0)
    .at(-1)!;

  const peak = Math.max(...bins);
  expect(bins.indexOf(peak)).toBe(Math.floor(freqHz / 6.25));
  expect(Math.abs(peak / 2 - 127.5 + 20)).toBeLessThanOrEqual(1.5);
  expect(rmsDbfs).toBeCloseTo(-23, 1);
});

test('emits one row per interval across chunk boundaries', () => {
  const analyzer = createAnalyzer();

  const rows = [0, 100, 200, 300, 400].flatMap(startMs =>
    analyzer.process(new Float32Array(1200), startMs),
  );

  expect(rows.map(row => row.timeMs)).toEqual([160, 320, 480]);
});

test('reports digital silence at the floor level', () => {
  const [row] = createAnalyzer().process(new Float32Array(1920), 0);

  expect(row).toMatchObject({ bins: new Uint8Array(480), rmsDbfs: -127.5 });
});
