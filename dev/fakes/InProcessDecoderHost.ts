import { ModemSession } from '@modem/worker/ModemSession';
import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';
import type { DecoderHost, DecoderHostListener } from '@platform/DecoderHost';

/**
 * The real modem on the caller's thread. `send` decodes without a deadline until no work remains,
 * and events arrive in microtasks, so results do not depend on the machine's speed.
 */
export class InProcessDecoderHost implements DecoderHost {
  private worker: { session: ModemSession; listener: DecoderHostListener } | null = null;
  private isReady = false;

  start(listener: DecoderHostListener): void {
    const emitEvent = (event: ModemEvent): void => {
      void Promise.resolve().then(() => {
        if (this.worker !== worker) {
          return;
        }
        this.isReady = true;
        listener.onEvent(event);
      });
    };
    const worker = { session: new ModemSession({ emitEvent }), listener };
    this.worker = worker;
    this.isReady = false;
    emitEvent({ type: 'ready' });
    emitEvent({ type: 'speed', hasJit: true });
  }

  send(request: ModemRequest): void {
    if (this.worker === null || !this.isReady) {
      return;
    }
    const { session } = this.worker;
    session.handleRequest(request);
    while (session.runStep()) {}
  }

  stop(): void {
    this.worker = null;
  }
}
