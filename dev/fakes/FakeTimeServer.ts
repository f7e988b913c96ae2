import {
  ORIGINATE_TIMESTAMP_OFFSET,
  RECEIVE_TIMESTAMP_OFFSET,
  SNTP_PACKET_BYTES,
  TRANSMIT_TIMESTAMP_OFFSET,
  writeTimestamp,
} from '@core/sntp';
import type { Clock } from '@platform/Clock';
import type { UdpClient, UdpReply, UdpRequest } from '@platform/UdpClient';

/** Leap indicator 0, version 4, mode 4 (server). */
const SERVER_HEADER = 0x24;

/** Answers every datagram as an SNTP server, without a network. */
export class FakeTimeServer implements UdpClient {
  /** Network time minus device time. */
  offsetMs = 0;
  isReachable = true;
  /** 0 makes the reply a kiss-of-death packet. */
  stratum = 2;
  /** Delay of the request alone, as a DNS lookup or a waking mobile radio causes it. */
  requestDelayMs = 0;
  readonly requestedHosts: string[] = [];

  constructor(private readonly clock: Clock) {}

  async exchange({ host, payload, timeoutMs }: UdpRequest): Promise<UdpReply> {
    this.requestedHosts.push(host);
    if (!this.isReachable) {
      throw new Error(`${host} did not reply within ${timeoutMs} ms`);
    }
    const nowMs = this.clock.getWallTimeMs();
    const reply = new Uint8Array(SNTP_PACKET_BYTES);
    reply.set([SERVER_HEADER, this.stratum]);
    reply.set(payload.subarray(TRANSMIT_TIMESTAMP_OFFSET), ORIGINATE_TIMESTAMP_OFFSET);
    writeTimestamp(reply, RECEIVE_TIMESTAMP_OFFSET, nowMs + this.offsetMs);
    writeTimestamp(reply, TRANSMIT_TIMESTAMP_OFFSET, nowMs + this.offsetMs);
    return { payload: reply, sentAtMs: nowMs - this.requestDelayMs, receivedAtMs: nowMs };
  }
}
