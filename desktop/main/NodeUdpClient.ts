import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { Clock } from '@platform/Clock';
import type { UdpClient, UdpReply, UdpRequest } from '@platform/UdpClient';

export class NodeUdpClient implements UdpClient {
  constructor(private readonly clock: Clock) {}

  async exchange({ host, port, payload, timeoutMs }: UdpRequest): Promise<UdpReply> {
    const socket = createSocket('udp4');
    const timeout = new AbortController();
    const cancelTimeout = this.clock.startTimer(() => timeout.abort(), timeoutMs);
    const { signal } = timeout;
    try {
      // Connecting resolves the name before the round trip is timed, and filters out other senders.
      socket.connect(port, host);
      await once(socket, 'connect', { signal });
      const sentAtMs = this.clock.getWallTimeMs();
      socket.send(payload);
      const [message] = await once(socket, 'message', { signal });
      const receivedAtMs = this.clock.getWallTimeMs();
      return { payload: Uint8Array.from(message), sentAtMs, receivedAtMs };
    } catch (error) {
      throw signal.aborted ? new Error(`${host} did not reply within ${timeoutMs} ms`) : error;
    } finally {
      cancelTimeout();
      socket.close();
    }
  }
}
