import type { ApiClient } from '@api/ApiClient';
import type { LiveMessage, LiveSubscription } from '@api/types';
import type { CancelTimer, Clock } from '@platform/Clock';

import type { AccountService } from './AccountService';

/** The server sends a message at least every 30 s. */
export const IDLE_TIMEOUT_MS = 75_000;
const CONNECT_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A connection that lasted this long resets the backoff. */
const STABLE_DURATION_MS = 30_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

interface Options {
  readonly api: ApiClient;
  readonly account: AccountService;
  readonly clock: Clock;
  readonly getRandom: () => number;
  readonly call: string;
  onMessage(message: LiveMessage): void;
  /** Called when a connection ends or an attempt fails. */
  onDisconnect(): void;
}

/** Keeps the live-update WebSocket open, reconnecting with exponential backoff and jitter. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private cancelTimer: CancelTimer | null = null;
  private firstMessageMs: number | null = null;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly options: Options) {}

  open(): void {
    const { api, account, call } = this.options;
    const accessToken = account.getAccessToken();
    const subscription: LiveSubscription = { accessToken, call };
    const socket = api.openLiveSocket();
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = event => this.receiveMessage(event.data);
    socket.onclose = event =>
      void this.reconnect(event.code === CLOSE_CODE_UNAUTHORIZED ? accessToken : null);
    this.socket = socket;
    this.restartTimer(() => void this.reconnect(null), CONNECT_TIMEOUT_MS);
  }

  close(): void {
    this.isClosed = true;
    this.releaseSocket();
  }

  isReceiving(): boolean {
    return this.firstMessageMs !== null;
  }

  private receiveMessage(text: string): void {
    this.firstMessageMs ??= this.options.clock.getMonotonicTimeMs();
    this.restartTimer(() => void this.reconnect(null), IDLE_TIMEOUT_MS);
    try {
      this.options.onMessage(JSON.parse(text));
    } catch {
      // After a malformed message the lists are incomplete; a new connection sends snapshots.
      void this.reconnect(null);
    }
  }

  private async reconnect(rejectedToken: string | null): Promise<void> {
    const { account, clock, getRandom, onDisconnect } = this.options;
    const nowMs = clock.getMonotonicTimeMs();
    if (nowMs - (this.firstMessageMs ?? nowMs) >= STABLE_DURATION_MS) {
      this.failureCount = 0;
    }
    this.releaseSocket();
    if (rejectedToken) {
      // If the refresh fails, the next connection is rejected too and repeats it.
      await account.replaceAccessToken(rejectedToken).catch(() => undefined);
    }
    if (this.isClosed) {
      return;
    }
    onDisconnect();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount++;
    this.restartTimer(() => this.open(), delayMs * (0.75 + getRandom() / 4));
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.startTimer(callback, delayMs);
  }

  private releaseSocket(): void {
    this.cancelTimer?.();
    this.firstMessageMs = null;
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
