import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeWavFile } from '@scripts/support/wav';
import { createSlot } from './receiverFixtures';

const directory = mkdtempSync(path.join(tmpdir(), 'faintwave-decode-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeSlot(name: string, text: string, snrDb: number) {
  const file = path.join(directory, name);
  const samples = createSlot('FT4', [{ text, freqHz: 1500, dtSec: 0.1, snrDb }]);
  writeWavFile(file, { samples, sampleRateHz: 12000 });
  return file;
}

function runDecode(...args: string[]) {
  const command = ['scripts/runBundled.js', 'scripts/decode.ts', '--mode', 'FT4', ...args];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  const results = stdout
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));
  return { status, stderr, results };
}

test('prints one JSON line per file', () => {
  const file = writeSlot('cq.wav', 'CQ K1ABC FN42', -5);

  const { status, results } = runDecode(file);

  expect(status).toBe(0);
  expect(results).toEqual([
    {
      file,
      cpuMs: expect.any(Number),
      decodes: [{ message: 'CQ K1ABC FN42', snrDb: -5, dtSec: 0.1, freqHz: 1500 }],
    },
  ]);
});

test.each([
  [[], '<...> W9XYZ EN37'],
  [['--sequence'], '<PJ4/K1ABC> W9XYZ EN37'],
])('with options %j, a hash from the previous file prints as %s', (options, expected) => {
  const files = [
    writeSlot('1.wav', 'CQ PJ4/K1ABC', -5),
    writeSlot('2.wav', '<PJ4/K1ABC> W9XYZ EN37', -5),
  ];

  const { results } = runDecode(...options, ...files);

  expect(results[1].decodes[0].message).toBe(expected);
});

test("finds the partner's weak report in every file", () => {
  const file = writeSlot('report.wav', 'W9XYZ K1ABC -15', -22);

  const { results } = runDecode(
    '--my-call',
    'w9xyz',
    '--partner-call',
    'K1ABC',
    '--partner-freq',
    '1500',
    file,
    file,
  );

  const expected = { decodes: [{ message: 'W9XYZ K1ABC -15', isAssisted: true }] };
  expect(results).toMatchObject([expected, expected]);
});

test('names each missing, truncated or non-WAV file, and still decodes the others', () => {
  const good = writeSlot('good.wav', 'CQ K1ABC FN42', -5);
  const [missing, truncated, text] = ['missing.wav', 'truncated.wav', 'text.wav'].map(name =>
    path.join(directory, name),
  );
  writeFileSync(truncated, readFileSync(good).subarray(0, 5000));
  writeFileSync(text, 'This is not audio.');

  const { status, stderr, results } = runDecode(missing, truncated, text, good);

  expect(status).toBe(1);
  expect(stderr).toMatch(
    /missing\.wav: file does not exist\n.*truncated\.wav: .*truncated.*\n.*text\.wav: not a WAV file/,
  );
  expect(results).toMatchObject([{ file: good }]);
});

test('refuses a partner without our own callsign', () => {
  const { status, stderr } = runDecode('--partner-call', 'K1ABC', 'any.wav');

  expect(status).toBe(1);
  expect(stderr).toContain('a contact needs all of --my-call, --partner-call and --partner-freq');
});
