import { WaveFile } from 'wavefile';
import { convertToInt16 } from '@modem/dsp/pcm';

export interface WavAudio {
  /** Mono samples in -1..1. */
  readonly samples: Float32Array;
  readonly sampleRateHz: number;
}

/** The library declares both chunks as `object`. */
interface WavChunks {
  readonly fmt: {
    readonly audioFormat: number;
    readonly subformat: readonly number[];
    readonly numChannels: number;
    readonly sampleRate: number;
    readonly blockAlign: number;
    readonly bitsPerSample: number;
  };
  readonly data: { readonly chunkSize: number; readonly samples: Uint8Array };
}

const FORMAT_INTEGER = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;
const MIN_SAMPLE_RATE_HZ = 6000;
const MAX_SAMPLE_RATE_HZ = 384000;
/** Data chunk sizes from this value up mean "until the end of the file": the writer could not seek. */
const MIN_STREAMING_CHUNK_BYTES = 0x7fff0000;

/** Returns the first channel of integer or floating-point PCM. */
export function decodeWav(bytes: Uint8Array): WavAudio {
  const wav = parseWav(bytes);
  const { fmt, data } = wav as unknown as WavChunks;
  const format = fmt.audioFormat === FORMAT_EXTENSIBLE ? fmt.subformat[0] : fmt.audioFormat;
  if (format !== FORMAT_INTEGER && format !== FORMAT_FLOAT) {
    throw new Error(`WAV audio format must be PCM (1 or 3), received ${format}`);
  }
  if (fmt.sampleRate < MIN_SAMPLE_RATE_HZ || fmt.sampleRate > MAX_SAMPLE_RATE_HZ) {
    throw new Error(
      `WAV sample rate must be in ${MIN_SAMPLE_RATE_HZ}..${MAX_SAMPLE_RATE_HZ} Hz, received ${fmt.sampleRate}`,
    );
  }
  if (data.samples.length < data.chunkSize && data.chunkSize < MIN_STREAMING_CHUNK_BYTES) {
    throw new Error(
      `WAV file is truncated: data chunk declares ${data.chunkSize} bytes, found ${data.samples.length}`,
    );
  }
  const frameCount = Math.floor(Math.min(data.samples.length, data.chunkSize) / fmt.blockAlign);
  if (!(frameCount > 0)) {
    throw new Error('WAV file contains no audio samples');
  }

  const isFloat = format === FORMAT_FLOAT;
  // The library reads every extensible file as integers, whatever its subformat.
  const isMisread = isFloat && fmt.audioFormat === FORMAT_EXTENSIBLE && fmt.bitsPerSample === 32;
  const interleaved = isMisread
    ? new Float32Array(wav.getSamples(true, Int32Array).buffer)
    : wav.getSamples(true);
  const fullScale = isFloat ? 1 : 2 ** (fmt.bitsPerSample - 1);
  const zeroLevel = fmt.bitsPerSample === 8 ? fullScale : 0;
  const samples = new Float32Array(frameCount).map(
    (_, frame) => (interleaved[frame * fmt.numChannels] - zeroLevel) / fullScale,
  );
  return { samples, sampleRateHz: fmt.sampleRate };
}

/** Returns a 16-bit mono PCM file. */
export function encodeWav({ samples, sampleRateHz }: WavAudio): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '16', convertToInt16(samples));
  return wav.toBuffer();
}

function parseWav(bytes: Uint8Array): WaveFile {
  if (!/^(RIFF|RIFX|RF64).{4}WAVE$/s.test(String.fromCharCode(...bytes.subarray(0, 12)))) {
    throw new Error('not a WAV file: no RIFF WAVE header');
  }
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`WAV file is truncated or damaged: ${(error as Error).message}`);
  }
}
