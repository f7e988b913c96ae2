import { getTransferables } from '@modem/worker/getTransferables';
import type { ModemEvent, ModemRequest } from '@modem/worker/protocol';
import type { DecoderHost, DecoderHostListener } from '@platform/DecoderHost';

/** Runs the modem in a Web Worker. */
export class WorkerDecoderHost implements DecoderHost {
  private worker: Worker | null = null;
  private isReady = false;

  start(listener: DecoderHostListener): void {
    this.stop();
    const worker = new Worker(new URL('../../modem/worker/main.browser.ts', import.meta.url), {
      type: 'module',
    });
    worker.onmessage = ({ data }: MessageEvent<ModemEvent>) => {
      this.isReady ||= data.type === 'ready';
      listener.onEvent(data);
    };
    worker.onerror = event => {
      event.preventDefault();
      this.stop();
      listener.onTerminated(event.message || 'modem worker failed to start');
    };
    this.worker = worker;
  }

  send(request: ModemRequest): void {
    if (this.isReady) {
      this.worker?.postMessage(request, getTransferables(request));
    }
  }

  stop(): void {
    if (this.worker === null) {
      return;
    }
    this.worker.onmessage = null;
    this.worker.onerror = null;
    this.worker.terminate();
    this.worker = null;
    this.isReady = false;
  }
}
