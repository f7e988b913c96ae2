import { checkMessage } from '../message';
import { TRANSMIT_START_MS } from '../mode';
import { synthesizeTone, synthesizeWaveform } from '../transmitter';
import type { SynthesisRequest } from './protocol';

const MAX_TONE_DURATION_MS = 10_000;

export interface Transmission {
  readonly samples: Float32Array;
  /** Duration of the lead tone that precedes the message. */
  readonly leadMs: number;
}

/** Throws if a parameter is out of range or a receiver would not print exactly the given text. */
export function synthesizeTransmission(
  request: Omit<SynthesisRequest, 'type' | 'requestId'>,
): Transmission {
  const { mode, freqHz, sampleRateHz, content } = request;
  if (content.kind === 'tone') {
    validateRange('durationMs', content.durationMs, MAX_TONE_DURATION_MS);
    validateRange('freqHz', freqHz, sampleRateHz / 2);
    return { samples: synthesizeTone(freqHz, content.durationMs, sampleRateHz), leadMs: 0 };
  }

  validateRange('leadToneMs', content.leadToneMs, TRANSMIT_START_MS);
  const check = checkMessage(content.text, { asFreeText: content.isFreeText });
  if (!check.isValid) {
    throw new Error(`text cannot be sent unchanged (${check.reason}), received "${content.text}"`);
  }
  const waveform = synthesizeWaveform({ mode, payload: check.payload, freqHz, sampleRateHz });
  const leadTone = synthesizeTone(freqHz, content.leadToneMs, sampleRateHz);
  const samples = new Float32Array(leadTone.length + waveform.length);
  samples.set(leadTone);
  samples.set(waveform, leadTone.length);
  return { samples, leadMs: content.leadToneMs };
}

function validateRange(name: string, value: number, maxValue: number): void {
  if (!(value >= 0 && value <= maxValue)) {
    throw new RangeError(`${name} must be in 0..${maxValue}, received ${value}`);
  }
}
