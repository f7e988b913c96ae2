import { AUDIO_SAMPLES_PER_MS } from './streaming/SlotAssembler';
import type { StreamingReceiver } from './StreamingReceiver';

const CHUNK_SAMPLES = 100 * AUDIO_SAMPLES_PER_MS;

/** Feeds recorded 12 kHz audio to `receiver` in 100 ms chunks, and runs every stage to its end. */
export function streamAudio(
  receiver: StreamingReceiver,
  samples: Float32Array,
  startMs: number,
): void {
  for (let offset = 0; offset < samples.length; offset += CHUNK_SAMPLES) {
    const chunk = samples.subarray(offset, offset + CHUNK_SAMPLES);
    receiver.pushAudio(chunk, startMs + offset / AUDIO_SAMPLES_PER_MS);
    runAllSteps(receiver);
  }
  receiver.flush();
  runAllSteps(receiver);
}

export function runAllSteps(receiver: StreamingReceiver): void {
  let hasWork = true;
  while (hasWork) {
    hasWork = receiver.runStep();
  }
}
