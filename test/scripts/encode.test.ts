import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readWavFile } from '@scripts/support/wav';
import { measurePeak } from '../modem/signalMeasurement';

const directory = mkdtempSync(path.join(tmpdir(), 'faintwave-encode-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runEncode(outputPath: string, args: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/encode.ts', '--output', outputPath, ...args],
    {
      encoding: 'utf8',
    },
  );
}

test('writes one 12 kHz slot whose signal starts at 0.5 s', () => {
  const outputPath = path.join(directory, 'slot.wav');

  runEncode(outputPath, ['--mode', 'FT4', '--freq', '1500', 'CQ K1ABC FN42']);

  const { samples, sampleRateHz } = readWavFile(outputPath);
  expect([samples.length, sampleRateHz]).toEqual([90000, 12000]);
  expect(measurePeak(samples.subarray(0, 6000))).toBe(0);
  expect(measurePeak(samples.subarray(6000, 7200))).toBeCloseTo(0.5);
});

test.each([
  [['--freq', '3100', 'CQ K1ABC FN42'], '--freq must be in 200..2900, received 3100'],
  [['--mode', 'JT65', 'CQ K1ABC FN42'], 'Allowed choices are FT8, FT4'],
  [['CQ POTA PJ4/K1ABC'], 'text cannot be sent unchanged'],
])('refuses %j without writing a file', (args, expectedMessage) => {
  const outputPath = path.join(directory, 'refused.wav');

  const { status, stderr } = runEncode(outputPath, args);

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
  expect(existsSync(outputPath)).toBe(false);
});
