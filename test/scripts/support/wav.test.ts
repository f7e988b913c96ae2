import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { readWavFile, writeWavFile } from '@scripts/support/wav';
import { encodeWav } from '@scripts/support/wavCodec';

const directory = mkdtempSync(path.join(tmpdir(), 'faintwave-wav-'));
const filePath = path.join(directory, 'audio.wav');
const audio = { samples: Float32Array.of(0, 0.5, -0.25, -1), sampleRateHz: 12000 };
const DATA_SIZE_OFFSET = 40;

afterAll(() => rmSync(directory, { recursive: true }));

function readBytes(bytes: Uint8Array | string) {
  writeFileSync(filePath, bytes);
  return readWavFile(filePath);
}

function createWav(bitDepth: string, channels: number[][], sampleRateHz = 12000) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, bitDepth, channels);
  return wav;
}

test('reads what it wrote', () => {
  writeWavFile(filePath, audio);

  expect(readWavFile(filePath)).toEqual(audio);
});

test.each([
  ['8', [128, 192, 96, 0]],
  ['24', [0, 2 ** 22, -(2 ** 21), -(2 ** 23)]],
  ['32', [0, 2 ** 30, -(2 ** 29), -(2 ** 31)]],
  ['32f', [0, 0.5, -0.25, -1]],
])('reads the first channel of a stereo file with bit depth %s', (bitDepth, samples) => {
  expect(readBytes(createWav(bitDepth, [samples, [0, 0, 0, 0]]).toBuffer())).toEqual(audio);
});

test('reads floating-point samples in the extensible format', () => {
  const bitPatterns = [...new Int32Array(audio.samples.buffer)];
  const wav = createWav('32', [bitPatterns, bitPatterns, bitPatterns]);
  Object.assign(wav.fmt, { audioFormat: 0xfffe, subformat: [3, 0, 0, 0] });

  expect(readBytes(wav.toBuffer())).toEqual(audio);
});

test('ignores a metadata chunk after the samples', () => {
  const wav = new WaveFile(encodeWav(audio));
  wav.setTag('ICMT', 'Mode=FT8; Freq=14.074');

  expect(readBytes(wav.toBuffer())).toEqual(audio);
});

test('reads to the end of a file that was written to a pipe', () => {
  const bytes = Buffer.from(encodeWav(audio));
  bytes.writeUInt32LE(0xffffffff, DATA_SIZE_OFFSET);

  expect(readBytes(bytes)).toEqual(audio);
});

test('names a missing file', () => {
  const missingPath = path.join(directory, 'missing.wav');

  expect(() => readWavFile(missingPath)).toThrow(`${missingPath}: file does not exist`);
});

test.each([
  ['an empty file', '', 'not a WAV file'],
  ['a text file', 'This file holds no audio.', 'not a WAV file'],
  ['a truncated header', encodeWav(audio).subarray(0, 30), 'WAV file is truncated'],
  [
    'truncated samples',
    encodeWav(audio).subarray(0, -3),
    'WAV file is truncated: data chunk declares 8 bytes, found 5',
  ],
  [
    'a file without samples',
    encodeWav({ ...audio, samples: new Float32Array(0) }),
    'WAV file contains no audio',
  ],
  ['compressed audio', createWav('8m', [[0, 0]]).toBuffer(), 'WAV audio format must be PCM'],
  ['a 100 Hz sample rate', createWav('16', [[0, 0]], 100).toBuffer(), 'WAV sample rate must be in'],
])('refuses %s', (_, bytes, expectedMessage) => {
  expect(() => readBytes(bytes)).toThrow(`${filePath}: ${expectedMessage}`);
});
