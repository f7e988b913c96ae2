import { MODE_PARAMETERS } from '@modem/mode';
import type { AudioInput } from '@platform/Audio';
import type { Clock } from '@platform/Clock';
import { decodeWav } from '@scripts/support/wavCodec';
import { PacedAudioInput } from './PacedAudioInput';

/** A recording that overruns its last slot by less than this is cut, not given another slot. */
const MAX_OVERRUN_MS = 500;

/**
 * Loops a WAV file that begins at a slot start, padded to whole slots and aligned to UTC. Throws if
 * `wavBytes` is truncated or not a WAV file.
 */
export function createWavAudioInput(clock: Clock, wavBytes: Uint8Array): AudioInput {
  const { samples, sampleRateHz } = decodeWav(wavBytes);
  const durationMs = (1000 * samples.length) / sampleRateHz;
  const { slotMs } =
    durationMs > MODE_PARAMETERS.FT4.slotMs + MAX_OVERRUN_MS
      ? MODE_PARAMETERS.FT8
      : MODE_PARAMETERS.FT4;
  const periodMs = slotMs * Math.max(1, Math.ceil((durationMs - MAX_OVERRUN_MS) / slotMs));
  const periodSampleCount = Math.round((periodMs * sampleRateHz) / 1000);

  return new PacedAudioInput(clock, sampleRateHz, (startMs, sampleCount) => {
    const offset = Math.round(((startMs % periodMs) * sampleRateHz) / 1000);
    return new Float32Array(sampleCount).map(
      (_, index) => samples[(offset + index) % periodSampleCount] ?? 0,
    );
  });
}
