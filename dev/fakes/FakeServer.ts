import type { HeardReport, LiveMessage, PresencePeer, SpotBatchRequest } from '@api/types';
import type { Clock } from '@platform/Clock';
import type { ServerConnection } from '@platform/ServerConnection';

import { createErrorReply, type FakeReply, FakeServerAccounts } from './FakeServerAccounts';
import { FakeServerSocket } from './FakeServerSocket';

export interface RecordedRequest {
  /** `POST /spots`; a WebSocket is `GET /live`. */
  readonly route: string;
  readonly body: unknown;
  readonly timeMs: number;
}

/** `timeout` never answers; `lostResponse` processes the request and then never answers. */
export type FakeServerMode =
  'accept' | 'rateLimit' | 'refuse' | 'timeout' | 'lostResponse' | 'unreachable';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** An in-memory stand-in for the Faintwave server, following server/openapi.yaml. */
export class FakeServer implements ServerConnection {
  baseUrl: string | null = 'https://faintwave.test';
  mode: FakeServerMode = 'accept';
  retryAfterSec = 60;
  acceptsSockets = true;
  readonly accounts = new FakeServerAccounts();
  readonly requests: RecordedRequest[] = [];
  /** The accepted batches. A repeated `batchId` is stored once. */
  readonly batches: SpotBatchRequest[] = [];
  readonly sockets: FakeServerSocket[] = [];
  /** Keyed by the account's e-mail address. */
  readonly peers = new Map<string, PresencePeer>();
  heardReports: HeardReport[] = [];
  /** Handlers that need no sign-in, keyed by route, such as `POST /receipts/legacy`. */
  readonly publicRoutes = new Map<string, (body: unknown) => FakeReply>();

  constructor(private readonly clock: Clock) {}

  readonly fetch = (async (request: Request): Promise<Response> => {
    const text = await request.text();
    const path = new URL(request.url).pathname;
    const body: unknown = text ? JSON.parse(text) : null;
    this.recordRequest(`${request.method} ${path}`, body);

    if (this.mode === 'unreachable') {
      throw new TypeError('Network request failed');
    }
    const reply = this.mode === 'timeout' ? null : this.answerRequest(request, path, body);
    if (!reply || this.mode === 'lostResponse') {
      return rejectOnAbort(request.signal as AbortSignal);
    }
    return new Response(reply.body ? JSON.stringify(reply.body) : null, { status: reply.status });
  }) as typeof fetch;

  createWebSocket(): WebSocket {
    this.recordRequest('GET /live', null);
    const socket: FakeServerSocket = new FakeServerSocket(({ accessToken }) => {
      if (!this.accounts.accessTokens.has(accessToken)) {
        socket.close(4401);
        return;
      }
      socket.deliver({ type: 'online_snapshot', removedCalls: [], ...this.getOnlinePeers() });
      socket.deliver({ type: 'heard_snapshot', reports: this.heardReports });
    });
    this.sockets.push(socket);
    const isAccepted = this.acceptsSockets && this.mode === 'accept';
    this.clock.startTimer(() => (isAccepted ? socket.onopen?.() : socket.close(1006)), 0);
    return socket as unknown as WebSocket;
  }

  broadcast(message: LiveMessage): void {
    this.sockets.forEach(socket => socket.deliver(message));
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private recordRequest(route: string, body: unknown): void {
    this.requests.push({ route, body, timeMs: this.clock.getWallTimeMs() });
  }

  private answerRequest(request: Request, path: string, body: unknown): FakeReply {
    if (this.mode === 'rateLimit') {
      const { retryAfterSec } = this;
      return { status: 429, body: { code: 'rate_limited', message: 'Rate limit', retryAfterSec } };
    }
    if (this.mode === 'refuse') {
      return createErrorReply(503, 'service_unavailable');
    }
    if (path.startsWith('/auth/')) {
      return this.accounts.answerAuthRequest(path, body);
    }
    const route = `${request.method} ${path}`;
    const publicHandler = this.publicRoutes.get(route);
    if (publicHandler) {
      return publicHandler(body);
    }
    const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const email = this.accounts.accessTokens.get(accessToken);
    return email
      ? this.answerAuthorizedRequest(route, email, body)
      : createErrorReply(401, 'unauthorized');
  }

  private answerAuthorizedRequest(route: string, email: string, body: unknown): FakeReply {
    switch (route) {
      case 'POST /account/delete':
        return this.accounts.deleteAccount(email, body);
      case 'POST /presence': {
        const lastSeen = new Date(this.clock.getWallTimeMs()).toISOString();
        this.peers.set(email, { ...(body as PresencePeer), lastSeen });
        return { status: 204 };
      }
      case 'DELETE /presence':
        this.peers.delete(email);
        return { status: 204 };
      case 'GET /presence/online':
        return { status: 200, body: this.getOnlinePeers() };
      case 'GET /heard':
        return { status: 200, body: { reports: this.heardReports } };
      case 'POST /spots':
        return this.storeBatch(body as SpotBatchRequest);
      default:
        return createErrorReply(404, 'not_found');
    }
  }

  private getOnlinePeers(): { peers: PresencePeer[]; totalCount: number } {
    return { peers: [...this.peers.values()], totalCount: this.peers.size };
  }

  private storeBatch(batch: SpotBatchRequest): FakeReply {
    const isDuplicate = this.batches.some(({ batchId }) => batchId === batch.batchId);
    if (!isDuplicate) {
      this.batches.push(batch);
    }
    const body = { acceptedCount: batch.spots.length, rejectedCount: 0, isDuplicate };
    return { status: 202, body };
  }
}
