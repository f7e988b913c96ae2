import { IDLE_TIMEOUT_MS } from '@services/community/LiveConnection';
import { HEARTBEAT_INTERVAL_MS } from '@services/community/PresenceService';
import { createPlatformWithAccount, startSignedIn } from '@test/support/community';

const TIME = '2027-01-10T12:00:00Z';
const PEER = { call: 'G4ABC', grid: 'IO91', lastSeen: TIME };
const REPORT = { receiverCall: 'JA1XYZ', receiverGrid: 'PM95', snrDb: -17, time: TIME };

async function startPresence(serverSettings = {}) {
  const platform = createPlatformWithAccount();
  platform.server.peers.set('g4abc@example.com', PEER);
  Object.assign(platform.server, { heardReports: [REPORT], ...serverSettings });
  const started = await startSignedIn({ presenceOn: true }, platform);
  started.services.presence.observeLayers();
  await started.station.advance(0);
  return { ...started, getState: started.services.presence.store.getState };
}

const listOnlineCalls = server => [...server.peers.values()].map(peer => peer.call);

test('appears online and fills both layers without our own station', async () => {
  const { server, getState } = await startPresence();

  expect(listOnlineCalls(server)).toContain('W9XYZ');
  expect(getState()).toMatchObject({
    status: 'current',
    online: [{ call: 'G4ABC' }],
    onlineCount: 1,
    heard: [{ call: 'JA1XYZ', grid: 'PM95', snrDb: -17 }],
  });
});

test('applies live additions and removals', async () => {
  const { server, getState } = await startPresence();

  const peers = [{ ...PEER, call: 'K1ABC' }];
  server.broadcast({ type: 'online_delta', peers, removedCalls: ['G4ABC'], totalCount: 2 });
  server.broadcast({ type: 'heard_delta', reports: [{ ...REPORT, snrDb: -3 }] });

  expect(getState()).toMatchObject({ online: [{ call: 'K1ABC' }], heard: [{ snrDb: -3 }] });
});

test('keeps the latest report of a receiver when an older one arrives late', async () => {
  const { server, getState } = await startPresence();

  const olderReport = { ...REPORT, snrDb: -3, time: '2027-01-10T11:50:00Z' };
  server.broadcast({ type: 'heard_delta', reports: [olderReport] });

  expect(getState().heard).toMatchObject([{ snrDb: -17 }]);
});

test('removes us from the server and stops all requests when turned off', async () => {
  const { server, services, station, getState } = await startPresence();

  await services.profile.update({ presenceOn: false });
  await station.advance(10 * HEARTBEAT_INTERVAL_MS);

  expect(listOnlineCalls(server)).toEqual(['G4ABC']);
  expect(server.requests.at(-1).route).toBe('DELETE /presence');
  expect(server.sockets.every(socket => socket.isClosed)).toBe(true);
  expect(getState()).toMatchObject({ status: 'off', online: [], heard: [] });
});

test('removes us on reconnection when turned off while offline', async () => {
  const { platform, server, services, station } = await startPresence();
  platform.network.setOnline(false);
  await services.profile.update({ presenceOn: false });

  platform.network.setOnline(true);
  await station.advance(0);

  expect(listOnlineCalls(server)).toEqual(['G4ABC']);
});

test('keeps the last data when the server fails, and recovers', async () => {
  const { server, station, getState } = await startPresence();
  server.mode = 'refuse';
  server.sockets[0].close(1013);
  await station.advance(2 * HEARTBEAT_INTERVAL_MS);
  expect(getState()).toMatchObject({ status: 'failed', online: [{ call: 'G4ABC' }] });

  server.mode = 'accept';
  await station.advance(2 * HEARTBEAT_INTERVAL_MS);

  expect(getState().status).toBe('current');
});

test('doubles the reconnection delay up to one minute', async () => {
  const { server, station } = await startPresence({ acceptsSockets: false });

  await station.advance(300_000);

  const times = server.getRequests('GET /live').map(request => request.timeMs);
  [1, 2, 4, 8, 16, 32, 60, 60].forEach((delaySec, index) => {
    const actualMs = times[index + 1] - times[index];
    expect(actualMs).toBeGreaterThanOrEqual(delaySec * 750);
    expect(actualMs).toBeLessThanOrEqual(delaySec * 1000);
  });
});

test('polls the layers where WebSockets are blocked', async () => {
  const { server, station, getState } = await startPresence({ acceptsSockets: false });

  server.peers.set('k1abc@example.com', { ...PEER, call: 'K1ABC' });
  await station.advance(1.5 * HEARTBEAT_INTERVAL_MS);

  expect(getState()).toMatchObject({
    status: 'current',
    onlineCount: 2,
    heard: [{ call: 'JA1XYZ' }],
  });
});

test('refreshes an expired token and reconnects without a failure', async () => {
  const { server, services, station } = await startPresence();
  const statuses = [];
  services.presence.store.subscribe(state => statuses.push(state.status));

  server.accounts.accessTokens.clear();
  server.sockets[0].close(4401);
  await station.advance(1000);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  expect(statuses).not.toContain('failed');
});

test('reconnects after the idle timeout', async () => {
  const { server, station } = await startPresence();

  await station.advance(IDLE_TIMEOUT_MS + 1000);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('reconnects after a malformed message', async () => {
  const { server, station, getState } = await startPresence();

  server.sockets[0].onmessage({ data: '{"type":' });
  await station.advance(1000);

  expect(server.sockets).toHaveLength(2);
  expect(getState().status).toBe('current');
});

test('drops a heard report after 15 minutes', async () => {
  const { platform, station, getState } = await startPresence();
  platform.network.setOnline(false);
  await station.advance(15 * 60_000);
  expect(getState().heard).toHaveLength(1);

  await station.advance(15_000);

  expect(getState().heard).toEqual([]);
});

test('sends nothing in the background', async () => {
  const { platform, server, station } = await startPresence();
  const requestCount = server.requests.length;

  platform.lifecycle.setState('background');
  await station.advance(5 * HEARTBEAT_INTERVAL_MS);

  expect(server.requests).toHaveLength(requestCount);
});

test('announces a changed grid at once', async () => {
  const { server, services, station } = await startPresence();

  await services.profile.update({ grid: 'EM10' });
  await station.advance(0);

  expect(server.getRequests('POST /presence').at(-1).body).toEqual({ call: 'W9XYZ', grid: 'EM10' });
});

test('asks for a sign-in when the session has ended', async () => {
  const { server, station, getState } = await startPresence();
  server.accounts.accessTokens.clear();
  server.accounts.refreshTokens.clear();

  await station.advance(3 * HEARTBEAT_INTERVAL_MS);

  expect(getState().status).toBe('signedOut');
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});
