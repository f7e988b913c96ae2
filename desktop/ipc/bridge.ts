import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { RadioEvent } from '@platform/RadioControl';

export const BRIDGE_NAME = 'desktopBridge';
export const REQUEST_CHANNEL = 'request';
export const RADIO_EVENT_CHANNEL = 'radioEvent';

/** Electron keeps only the message of a thrown error, so errors travel as values. */
export interface IpcError {
  readonly name: string;
  readonly message: string;
  readonly code?: string;
}

export type IpcResponse = { readonly result: unknown } | { readonly error: IpcError };

/** All that the preload script exposes to the renderer. */
export interface DesktopBridge {
  sendRequest(method: string, parameter: unknown): Promise<IpcResponse>;
  subscribeToRadio(listener: (event: RadioEvent) => void): Unsubscribe;
}
