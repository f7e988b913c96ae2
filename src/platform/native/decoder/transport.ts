/** The string format between the app and the decoder page: JSON, with arrays as base64. */
import { fromByteArray, toByteArray } from 'base64-js';
import { convertToFloat32, convertToInt16 } from '@modem/dsp/pcm';
import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';

type AudioRequest = Extract<ModemRequest, { type: 'audio' }>;
type SpectrumEvent = Extract<ModemEvent, { type: 'spectrum' }>;

export type AppMessage =
  | Exclude<ModemRequest, AudioRequest>
  | (Omit<AudioRequest, 'samples'> & { readonly samples: string })
  | { readonly type: 'getWaveformPart'; readonly requestId: number; readonly offset: number };

/**
 * A waveform crosses in parts, and the app requests each after the previous one, so that decoding
 * it never occupies the app thread for long.
 */
export interface WaveformPart {
  readonly type: 'waveformPart';
  readonly requestId: number;
  readonly leadMs: number;
  readonly totalSampleCount: number;
  readonly offset: number;
  readonly samples: string;
}

export type PageMessage =
  | Exclude<ModemEvent, { type: 'spectrum' | 'waveform' }>
  | (Omit<SpectrumEvent, 'bins'> & { readonly bins: string })
  | WaveformPart
  | { readonly type: 'workerFailed'; readonly reason: string };

export const WAVEFORM_PART_SAMPLE_COUNT = 32768;

/** Returns base64 of 16-bit PCM, which is half the size of the samples. */
export function encodeSamples(samples: Float32Array): string {
  return fromByteArray(new Uint8Array(convertToInt16(samples).buffer));
}

export function decodeSamples(base64: string): Float32Array<ArrayBuffer> {
  return convertToFloat32(new Int16Array(toByteArray(base64).buffer));
}
