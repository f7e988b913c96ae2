/** How to reach the Faintwave server. */
export interface ServerConnection {
  /** null in a build that has no server address. */
  readonly baseUrl: string | null;
  readonly fetch: typeof fetch;
  createWebSocket(url: string): WebSocket;
}
