import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { RadioConnection } from '@core/radio/settings';
import type { RadioStatus } from '@core/radio/status';

export type RadioErrorCode =
  | 'portUnavailable'
  | 'portClosed'
  | 'timeout'
  | 'collision'
  | 'refused'
  | 'transmitting'
  | 'cancelled';

export class RadioError extends Error {
  override readonly name = 'RadioError';

  constructor(
    readonly code: RadioErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface SerialPortInfo {
  readonly path: string;
  readonly description: string | null;
}

/** `unconfirmed`: the radio has not confirmed PTT off, which is being repeated. */
export type PttFault = 'stalled' | 'timeLimit' | 'suspended' | 'unconfirmed';

export type RadioEvent =
  | { readonly type: 'status'; readonly status: RadioStatus }
  | { readonly type: 'disconnected'; readonly code: RadioErrorCode }
  | { readonly type: 'pttFault'; readonly fault: PttFault };

export const PTT_RENEWAL_INTERVAL_MS = 500;

/** CAT control of one radio. The promises reject with a RadioError. */
export interface RadioControl {
  listPorts(): Promise<SerialPortInfo[]>;
  /** Replaces any open connection. `status` events follow until it ends. */
  connect(connection: RadioConnection): Promise<RadioStatus>;
  /** Releases PTT first. Never rejects. */
  disconnect(): Promise<void>;
  readStatus(): Promise<RadioStatus>;
  /** Sets the frequency, selects the data mode and turns split off. Refused while transmitting. */
  tune(freqHz: number): Promise<RadioStatus>;
  key(): Promise<void>;
  /** PTT is released unless this is called every PTT_RENEWAL_INTERVAL_MS after `key`. */
  renewPtt(): void;
  /** Also cancels a pending `key`. */
  unkey(): void;
  subscribe(listener: (event: RadioEvent) => void): Unsubscribe;
}
