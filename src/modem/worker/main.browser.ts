/** Entry point of the modem's Web Worker. */
import { warmUpReceiver } from '../receiver';
import { getTransferables } from './getTransferables';
import { ModemSession } from './ModemSession';
import type { ModemEvent, ModemRequest } from './protocol';

/** Decoding yields this often, which bounds the wait of a synthesis request. */
const TIME_SLICE_MS = 8;

const getTimeMs = (): number => performance.now();
const session = new ModemSession({ emitEvent, getTimeMs });
/** Queues a task behind the pending requests. Timers would be clamped, and throttled when hidden. */
const yieldChannel = new MessageChannel();
let isSliceScheduled = false;

function emitEvent(event: ModemEvent): void {
  self.postMessage(event, { transfer: getTransferables(event) });
}

function scheduleSlice(): void {
  if (isSliceScheduled) {
    return;
  }
  isSliceScheduled = true;
  yieldChannel.port2.postMessage(null);
}

function runSlice(): void {
  isSliceScheduled = false;
  const endMs = getTimeMs() + TIME_SLICE_MS;
  while (session.runStep()) {
    if (getTimeMs() >= endMs) {
      return scheduleSlice();
    }
  }
}

yieldChannel.port1.onmessage = runSlice;
self.onmessage = ({ data }: MessageEvent<ModemRequest>) => {
  session.handleRequest(data);
  scheduleSlice();
};

emitEvent({ type: 'ready' });
emitEvent({ type: 'speed', hasJit: warmUpReceiver('FT8', getTimeMs).hasJit });
