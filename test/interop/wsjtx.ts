/** Runs WSJT-X's programs as black boxes. */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Mode, MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import { readWavFile, writeWavFile } from '@scripts/support/wav';

const JT9_MODE_OPTIONS = { FT8: '-8', FT4: '-5' };
/** Time, SNR, DT, frequency, mode marker, and the text in a column of 37 characters. */
const JT9_LINE_PATTERN = /^(\d{6}) +(-?\d+) +(-?[\d.]+) +(\d+) [~+] +(.{1,37})/gm;

function runProgram(program: string, args: string[], directory: string) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    cwd: directory,
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(`${program} could not be run; it is part of WSJT-X (${error.message})`);
  }
  if (status !== 0) {
    throw new Error(`${program} exited with status ${status}: ${stderr}`);
  }
  return stdout;
}

function runInTemporaryDirectory<Result>(run: (directory: string) => Result) {
  const directory = mkdtempSync(path.join(tmpdir(), 'faintwave-interop-'));
  try {
    return run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Decodes up to 60 slots in one process, so that later slots resolve hashes from earlier ones. */
export function decodeWithJt9(mode: Mode, slots: Float32Array[]) {
  return runInTemporaryDirectory(directory => {
    const times = slots.map((_, minute) => `12${String(minute).padStart(2, '0')}00`);
    const fileNames = times.map(time => `270110_${time}.wav`);
    slots.forEach((samples, index) =>
      writeWavFile(path.join(directory, fileNames[index]), {
        samples,
        sampleRateHz: MODEM_SAMPLE_RATE_HZ,
      }),
    );
    const output = runProgram('jt9', [JT9_MODE_OPTIONS[mode], '-d', '1', ...fileNames], directory);
    const lines = [...output.matchAll(JT9_LINE_PATTERN)];
    return times.map(time =>
      lines
        .filter(line => line[1] === time)
        .map(([, , snrDb, dtSec, freqHz, message]) => ({
          message: message.trim(),
          snrDb: Number(snrDb),
          dtSec: Number(dtSec),
          freqHz: Number(freqHz),
        })),
    );
  });
}

/** Returns one FT8 slot. `ft8sim` adds no noise from an `snrDb` of 90 upwards. */
export function generateWithFt8sim(
  text: string,
  signal: { freqHz: number; dtSec: number; snrDb: number },
) {
  return runInTemporaryDirectory(directory => {
    // Message, frequency, DT, Doppler spread, delay, file count, SNR.
    runProgram(
      'ft8sim',
      [text, signal.freqHz, signal.dtSec, 0, 0, 1, signal.snrDb].map(String),
      directory,
    );
    const [fileName] = readdirSync(directory).filter(name => name.endsWith('.wav'));
    return readWavFile(path.join(directory, fileName)).samples;
  });
}
