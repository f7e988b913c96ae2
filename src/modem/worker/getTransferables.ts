import type { ModemEvent, ModemRequest } from './protocol';

/** Returns the sample buffer to move, not copy, with `message`, unless other views may share it. */
export function getTransferables(message: ModemRequest | ModemEvent): ArrayBuffer[] {
  if (!('samples' in message)) {
    return [];
  }
  const { buffer, byteLength } = message.samples;
  return buffer instanceof ArrayBuffer && buffer.byteLength === byteLength ? [buffer] : [];
}
