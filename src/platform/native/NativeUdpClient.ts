import UdpSockets from 'react-native-udp';

import type { CancelTimer, Clock } from '@platform/Clock';
import type { UdpClient, UdpReply, UdpRequest } from '@platform/UdpClient';

const ANY_PORT = 0;

interface RemoteInfo {
  readonly port: number;
  /** Wall time at which the native thread received the datagram, in Unix milliseconds. */
  readonly ts: number;
}

export class NativeUdpClient implements UdpClient {
  constructor(private readonly clock: Clock) {}

  async exchange({ host, port, payload, timeoutMs }: UdpRequest): Promise<UdpReply> {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    let cancelTimeout: CancelTimer | undefined;
    try {
      return await new Promise<UdpReply>((resolve, reject) => {
        cancelTimeout = this.clock.startTimer(
          () => reject(new Error(`No UDP reply from ${host}:${port} within ${timeoutMs} ms`)),
          timeoutMs,
        );
        // Stays attached after `close`, which also reports its failure through this event.
        socket.on('error', reject);
        socket.once('listening', () => {
          const sentAtMs = this.clock.getWallTimeMs();
          socket.on('message', (message: Uint8Array, remote: RemoteInfo) => {
            if (remote.port === port) {
              resolve({ payload: Uint8Array.from(message), sentAtMs, receivedAtMs: remote.ts });
            }
          });
          socket.send(payload, 0, payload.length, port, host);
        });
        socket.bind(ANY_PORT);
      });
    } finally {
      cancelTimeout?.();
      socket.close();
    }
  }
}
