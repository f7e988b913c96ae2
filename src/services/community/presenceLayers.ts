import type { LiveMessage } from '@api/types';
import type { HeardStation, OnlineStation } from '@core/map/stations';

export interface PresenceLayers {
  readonly heard: readonly HeardStation[];
  /** Other operators. Above 1,000 the server sends a sample. */
  readonly online: readonly OnlineStation[];
  /** All other operators who are online. */
  readonly onlineCount: number;
}

export const EMPTY_LAYERS: PresenceLayers = { heard: [], online: [], onlineCount: 0 };

function mergeByCall<Station extends { readonly call: string }>(
  current: readonly Station[],
  updates: readonly Station[],
  removedCalls: readonly string[] = [],
): readonly Station[] {
  // An unchanged list keeps its identity, so that the map is not clustered again.
  if (updates.length === 0 && removedCalls.length === 0) {
    return current;
  }
  const stations = new Map([...current, ...updates].map(station => [station.call, station]));
  removedCalls.forEach(call => stations.delete(call));
  return [...stations.values()];
}

/** Returns the layers that `message` changes. Unknown message types change none. */
export function applyLiveMessage(
  layers: PresenceLayers,
  message: LiveMessage,
  ownCall: string,
): Partial<PresenceLayers> {
  switch (message.type) {
    case 'heard_snapshot':
    case 'heard_delta': {
      const updates = message.reports.map(report => ({
        call: report.receiverCall,
        grid: report.receiverGrid,
        snrDb: report.snrDb,
        timeMs: Date.parse(report.time),
      }));
      const current = message.type === 'heard_delta' ? layers.heard : [];
      // A retried batch can arrive after the feed's later report of the same receiver.
      const timesMs = new Map(current.map(({ call, timeMs }) => [call, timeMs]));
      const latest = updates.filter(({ call, timeMs }) => timeMs >= (timesMs.get(call) ?? 0));
      return { heard: mergeByCall(current, latest) };
    }
    case 'online_snapshot':
    case 'online_delta': {
      const updates = message.peers
        .filter(peer => peer.call !== ownCall)
        .map(({ call, grid, lastSeen }) => ({ call, grid, lastSeenMs: Date.parse(lastSeen) }));
      const current = message.type === 'online_delta' ? layers.online : [];
      const online = mergeByCall(current, updates, message.removedCalls);
      // totalCount includes this operator once the first heartbeat has arrived.
      return { online, onlineCount: Math.max(online.length, message.totalCount - 1) };
    }
    default:
      return {};
  }
}
