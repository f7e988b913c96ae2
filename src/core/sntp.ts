/** The client side of SNTP version 4 (RFC 4330). */

export const SNTP_PORT = 123;
export const SNTP_PACKET_BYTES = 48;
export const ORIGINATE_TIMESTAMP_OFFSET = 24;
export const RECEIVE_TIMESTAMP_OFFSET = 32;
export const TRANSMIT_TIMESTAMP_OFFSET = 40;

/** Leap indicator 0, version 4, mode 3 (client). */
const CLIENT_HEADER = 0x23;
const SERVER_MODE = 4;
const LEAP_UNSYNCHRONIZED = 3;
const MAX_STRATUM = 15;
const TIMESTAMP_BYTES = 8;
const UNIX_EPOCH_NTP_SEC = 2_208_988_800;
const UINT32_RANGE = 2 ** 32;

export interface SntpExchange {
  readonly request: Uint8Array;
  readonly reply: Uint8Array;
  readonly sentAtMs: number;
  readonly receivedAtMs: number;
}

export interface SntpMeasurement {
  /** Network time minus device time. */
  readonly offsetMs: number;
  readonly roundTripMs: number;
}

export function createSntpRequest(deviceTimeMs: number): Uint8Array {
  const packet = new Uint8Array(SNTP_PACKET_BYTES);
  packet[0] = CLIENT_HEADER;
  writeTimestamp(packet, TRANSMIT_TIMESTAMP_OFFSET, deviceTimeMs);
  return packet;
}

/** Throws if the reply does not answer the request or carries no usable time. */
export function measureClockOffset(exchange: SntpExchange): SntpMeasurement {
  const { request, reply, sentAtMs, receivedAtMs } = exchange;
  validateReply(request, reply);
  const serverReceivedMs = readTimestamp(reply, RECEIVE_TIMESTAMP_OFFSET);
  const serverSentMs = readTimestamp(reply, TRANSMIT_TIMESTAMP_OFFSET);
  return {
    offsetMs: Math.round((serverReceivedMs - sentAtMs + (serverSentMs - receivedAtMs)) / 2),
    roundTripMs: Math.round(receivedAtMs - sentAtMs - (serverSentMs - serverReceivedMs)),
  };
}

export function writeTimestamp(packet: Uint8Array, byteOffset: number, unixMs: number): void {
  const view = new DataView(packet.buffer, packet.byteOffset);
  const unixSec = Math.floor(unixMs / 1000);
  view.setUint32(byteOffset, (unixSec + UNIX_EPOCH_NTP_SEC) % UINT32_RANGE);
  view.setUint32(byteOffset + 4, ((unixMs - unixSec * 1000) / 1000) * UINT32_RANGE);
}

function readTimestamp(packet: Uint8Array, byteOffset: number): number {
  const view = new DataView(packet.buffer, packet.byteOffset);
  const seconds = view.getUint32(byteOffset);
  // The 32-bit seconds wrap in 2036; a clear top bit means the era after that.
  const eraSec = seconds < UINT32_RANGE / 2 ? UINT32_RANGE : 0;
  const fraction = view.getUint32(byteOffset + 4) / UINT32_RANGE;
  return (seconds + eraSec - UNIX_EPOCH_NTP_SEC + fraction) * 1000;
}

function validateReply(request: Uint8Array, reply: Uint8Array): void {
  if (reply.length < SNTP_PACKET_BYTES) {
    throw new Error(`SNTP reply has ${reply.length} bytes, expected ${SNTP_PACKET_BYTES}`);
  }
  const [header, stratum] = reply;
  if ((header & 7) !== SERVER_MODE) {
    throw new Error(`SNTP reply has mode ${header & 7}, expected ${SERVER_MODE}`);
  }
  // Stratum 0 is a kiss-of-death packet.
  if (stratum < 1 || stratum > MAX_STRATUM) {
    throw new Error(`SNTP reply has stratum ${stratum}, expected 1..${MAX_STRATUM}`);
  }
  if (header >> 6 === LEAP_UNSYNCHRONIZED) {
    throw new Error('SNTP server is unsynchronized');
  }
  const sentBytes = getTimestampBytes(request, TRANSMIT_TIMESTAMP_OFFSET);
  const originateBytes = getTimestampBytes(reply, ORIGINATE_TIMESTAMP_OFFSET);
  if (originateBytes.some((byte, index) => byte !== sentBytes[index])) {
    throw new Error('SNTP originate timestamp differs from the request');
  }
  if (getTimestampBytes(reply, TRANSMIT_TIMESTAMP_OFFSET).every(byte => byte === 0)) {
    throw new Error('SNTP transmit timestamp is zero');
  }
}

function getTimestampBytes(packet: Uint8Array, byteOffset: number): Uint8Array {
  return packet.subarray(byteOffset, byteOffset + TIMESTAMP_BYTES);
}
