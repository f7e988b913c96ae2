import type { SerialPortInfo } from '@platform/RadioControl';

export interface SerialOptions {
  readonly path: string;
  readonly baudRate: number;
  onData(bytes: Uint8Array): void;
  /** The device was unplugged or has failed. Not called for `close`. */
  onDisconnect(): void;
}

export interface SerialConnection {
  write(bytes: Uint8Array): void;
  /** Never rejects. */
  close(): Promise<void>;
}

export interface SerialDriver {
  listPorts(): Promise<SerialPortInfo[]>;
  /** Opens the port as 8N1 without flow control, with DTR and RTS cleared. */
  open(options: SerialOptions): Promise<SerialConnection>;
}
