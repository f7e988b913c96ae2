export interface UdpRequest {
  readonly host: string;
  readonly port: number;
  readonly payload: Uint8Array;
  readonly timeoutMs: number;
}

export interface UdpReply {
  readonly payload: Uint8Array;
  /** Device wall time immediately before the request left, and when the reply arrived. */
  readonly sentAtMs: number;
  readonly receivedAtMs: number;
}

export interface UdpClient {
  /** Sends one datagram and resolves with the first reply from its port. Rejects on timeout. */
  exchange(request: UdpRequest): Promise<UdpReply>;
}
