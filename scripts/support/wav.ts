import { readFileSync, writeFileSync } from 'node:fs';
import { getErrorMessage } from '@utils/errors';
import { decodeWav, encodeWav, type WavAudio } from './wavCodec';

export type { WavAudio };

/** Throws an error that names `path` if the file is missing, truncated or not a WAV file. */
export function readWavFile(path: string): WavAudio {
  try {
    return decodeWav(readFileSync(path));
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new Error(`${path}: ${isMissing ? 'file does not exist' : getErrorMessage(error)}`, {
      cause: error,
    });
  }
}

/** Writes 16-bit mono PCM. */
export function writeWavFile(path: string, audio: WavAudio): void {
  writeFileSync(path, encodeWav(audio));
}
