import type { ServerConnection } from '@platform/ServerConnection';

import type { SimulatedBand } from '../band';
import { SimulatedCommunity } from '../community/SimulatedCommunity';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeServer, type FakeServerMode } from '../fakes/FakeServer';
import { FakeTimeServer } from '../fakes/FakeTimeServer';
import { createOptions } from '../panel/DevControls';
import type { HostPlatform, StandIns } from './StandIns';

/** null selects the Go dev server. */
const SERVER_MODES: Record<string, FakeServerMode | null> = {
  go: null,
  accept: 'accept',
  'rate limit': 'rateLimit',
  timeout: 'timeout',
  unreachable: 'unreachable',
};

/** Network time minus device time; null makes the time server unreachable. */
const TIME_OFFSETS_MS = { exact: 0, '1.8 s ahead': 1800, unreachable: null };

export function createNetworkStandIns(
  host: HostPlatform,
  band: SimulatedBand,
): StandIns<'network' | 'udpClient' | 'defaultNtpHost' | 'server'> {
  const network = new FakeNetworkMonitor();
  const timeServer = new FakeTimeServer(host.clock);
  const fakeServer = new FakeServer(host.clock);
  fakeServer.baseUrl = host.server.baseUrl;
  const community = new SimulatedCommunity(band, host.server);
  let server: ServerConnection = host.server;

  function selectServer(mode: FakeServerMode | null): void {
    fakeServer.mode = mode ?? 'accept';
    server = mode ? fakeServer : host.server;
    if (mode) {
      community.stop();
    } else {
      community.start();
    }
  }

  function selectTimeOffset(offsetMs: number | null): void {
    timeServer.isReachable = offsetMs !== null;
    timeServer.offsetMs = offsetMs ?? 0;
  }

  return {
    members: {
      network,
      udpClient: timeServer,
      defaultNtpHost: 'time.test',
      server: {
        baseUrl: host.server.baseUrl,
        fetch: (...args) =>
          network.isOnline()
            ? server.fetch(...args)
            : Promise.reject(new TypeError('Network request failed')),
        createWebSocket: url => server.createWebSocket(url),
      },
    },
    controls: [
      {
        id: 'network',
        label: 'Network',
        options: createOptions({ online: true, offline: false }, isOnline =>
          network.setOnline(isOnline),
        ),
      },
      {
        id: 'server',
        label: 'Server: the Go dev server, or a fake',
        options: createOptions(SERVER_MODES, selectServer),
      },
      {
        id: 'time',
        label: 'Time server, at the next check',
        options: createOptions(TIME_OFFSETS_MS, selectTimeOffset),
      },
    ],
  };
}
