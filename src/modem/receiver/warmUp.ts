/**
 * Decodes a synthetic slot at start-up. This lets the JIT compile the receiver before the first real
 * slot, and reveals an engine that has none (iOS Lockdown Mode), which is 20 to 100 times slower.
 */
import { CallsignHashTable, packMessage } from '../message';
import { type Mode, MODE_PARAMETERS, MODEM_SAMPLE_RATE_HZ } from '../mode';
import { synthesizeWaveform } from '../transmitter';
import { Fft } from '../dsp/fft';
import { StreamingReceiver } from './StreamingReceiver';

const MESSAGES = ['CQ K1ABC FN42', 'W9XYZ G4ABC -12', 'PA9XYZ JA1ABC RR73'];
const SIGNAL_AMPLITUDE = 0.01;
const NOISE_AMPLITUDE = 0.1;
/** The warm-up blocks its thread, so it is cut short on a slow engine. */
const MAX_DECODE_MS = 600;

const PROBE_FFT_LENGTH = 4096;
const PROBE_BATCH_SIZE = 16;
const MAX_PROBE_BATCH_COUNT = 12;
/** One such FFT takes about 0.1 ms with a JIT on a desktop, and 2.5 to 10 ms without one. */
const MAX_JIT_FFT_MS = 1;

export interface WarmUpResult {
  readonly hasJit: boolean;
  readonly elapsedMs: number;
}

export function warmUpReceiver(mode: Mode, getTimeMs: () => number): WarmUpResult {
  const startMs = getTimeMs();
  const receiver = new StreamingReceiver({
    mode,
    hashTable: new CallsignHashTable(),
    onDecode: () => {},
  });
  receiver.pushAudio(synthesizeSlot(mode), 0);
  receiver.flush();
  const deadlineMs = getTimeMs() + MAX_DECODE_MS;
  let hasWork = true;
  while (hasWork && getTimeMs() < deadlineMs) {
    hasWork = receiver.runStep();
  }
  return { hasJit: detectJit(getTimeMs), elapsedMs: getTimeMs() - startMs };
}

/** One fast batch proves a JIT; a slow one may only mean that the thread was preempted. */
function detectJit(getTimeMs: () => number): boolean {
  const fft = new Fft(PROBE_FFT_LENGTH);
  fft.input.forEach((_, index) => (fft.input[index] = Math.sin(index)));
  for (let batch = 0; batch < MAX_PROBE_BATCH_COUNT; batch++) {
    const startMs = getTimeMs();
    for (let count = 0; count < PROBE_BATCH_SIZE; count++) {
      fft.transformInput();
    }
    if (getTimeMs() - startMs < PROBE_BATCH_SIZE * MAX_JIT_FFT_MS) {
      return true;
    }
  }
  return false;
}

function synthesizeSlot(mode: Mode): Float32Array {
  const audio = new Float32Array((MODE_PARAMETERS[mode].slotMs * MODEM_SAMPLE_RATE_HZ) / 1000);
  let state = 1;
  for (let index = 0; index < audio.length; index++) {
    // A linear congruential generator keeps the warm-up the same on every start.
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    audio[index] = (NOISE_AMPLITUDE * state) / 2 ** 31;
  }
  const payloads = MESSAGES.map(text => packMessage(text)).filter(payload => payload !== null);
  payloads.forEach((payload, index) => {
    const freqHz = 1000 + 30 * index;
    const waveform = synthesizeWaveform({
      mode,
      payload,
      freqHz,
      sampleRateHz: MODEM_SAMPLE_RATE_HZ,
    });
    const offset = (MODEM_SAMPLE_RATE_HZ * (4 + index)) / 10;
    waveform.forEach((sample, position) => (audio[offset + position] += SIGNAL_AMPLITUDE * sample));
  });
  return audio;
}
