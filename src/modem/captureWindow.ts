/**
 * Length of the sliding window in which `CaptureTimeline` selects the chunk with the least delay.
 * A shorter window follows dropped buffers sooner; a longer one rejects more jitter.
 */
export const CAPTURE_WINDOW_MS = 2000;
