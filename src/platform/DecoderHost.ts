import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';

export interface DecoderHostListener {
  onEvent(event: ModemEvent): void;
  /** The worker or its process ended. The host stays stopped until the next `start`. */
  onTerminated(reason: string): void;
}

/** Runs the modem off the app thread. The worker is disposable: it holds no durable state. */
export interface DecoderHost {
  /** Starts a new worker, replacing any running one. Its first event is `ready`. */
  start(listener: DecoderHostListener): void;
  /** A request sent before `ready` is dropped. The host may detach the request's samples. */
  send(request: ModemRequest): void;
  stop(): void;
}
