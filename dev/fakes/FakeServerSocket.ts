import type { LiveMessage, LiveSubscription } from '@api/types';

/** The part of a WebSocket that the app uses, with controls for the server's end. */
export class FakeServerSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(private readonly onSubscribe: (subscription: LiveSubscription) => void) {}

  send(text: string): void {
    this.onSubscribe(JSON.parse(text));
  }

  close(code: number = 1000): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.onclose?.({ code });
    }
  }

  deliver(message: LiveMessage): void {
    if (!this.isClosed) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }
  }
}
