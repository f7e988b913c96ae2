import { CAPTURE_WINDOW_MS } from '../../captureWindow';
import { MODEM_SAMPLE_RATE_HZ } from '../../mode';

/** The gap and the chunk that reports it occupy about this much of the capture window. */
const WINDOW_OVERHEAD_MS = 150;
/** `CaptureTimeline` reports dropped audio this long afterwards, once its window has passed the gap. */
const CAPTURE_TIMESTAMP_LAG_SEC = (CAPTURE_WINDOW_MS - WINDOW_OVERHEAD_MS) / 1000;

/** In audio samples. A negative length means that audio was inserted rather than dropped. */
export interface AudioGap {
  readonly index: number;
  readonly length: number;
}

/** Returns `audio` with its timing restored. Each gap's index refers to the audio before its repair. */
export function repairGaps(audio: Float32Array, gaps: readonly AudioGap[]): Float32Array {
  return gaps.reduce(repairGap, audio);
}

/** Returns the repairs that move the silence of a timestamp jump back to where capture dropped it. */
export function backdateGap({ index, length }: AudioGap): AudioGap[] {
  const lag = Math.round(CAPTURE_TIMESTAMP_LAG_SEC * MODEM_SAMPLE_RATE_HZ);
  return [
    { index, length: -length },
    { index: Math.max(index - lag, 0), length },
  ];
}

function repairGap(audio: Float32Array, { index, length }: AudioGap): Float32Array {
  const head = audio.subarray(0, index);
  const tail = audio.subarray(index + Math.max(-length, 0));
  const tailIndex = head.length + Math.max(length, 0);
  const repaired = new Float32Array(tailIndex + tail.length);
  repaired.set(head);
  repaired.set(tail, tailIndex);
  return repaired;
}
