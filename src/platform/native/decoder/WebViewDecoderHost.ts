import { createStore } from 'zustand/vanilla';
import type { ModemRequest } from '@modem/worker/protocol';
import type { DecoderHost, DecoderHostListener } from '@platform/DecoderHost';
import { AppEndpoint } from './AppEndpoint';

export interface PagePort {
  postMessage(text: string): void;
}

/** What one web view needs from the host. Its calls are ignored once the page is replaced. */
export interface PageInstance {
  /** The React key: a new web view replaces the page, because `reload()` loses an HTML source. */
  readonly key: number;
  readonly portRef: { current: PagePort | null };
  receiveText(text: string): void;
  reportTermination(reason: string): void;
}

/** Runs the modem worker inside the web view that `DecoderWebView` renders for `pageStore`. */
export class WebViewDecoderHost implements DecoderHost {
  readonly pageStore = createStore<{ page: PageInstance | null }>(() => ({ page: null }));
  private endpoint: AppEndpoint | null = null;
  private nextKey = 0;

  start(listener: DecoderHostListener): void {
    const portRef: PageInstance['portRef'] = { current: null };
    const reportTermination = (reason: string): void => {
      // iOS also reports the teardown of a web view that has been replaced.
      if (this.endpoint !== endpoint) {
        return;
      }
      this.stop();
      listener.onTerminated(reason);
    };
    const endpoint = new AppEndpoint(text => portRef.current?.postMessage(text), {
      onEvent: event => listener.onEvent(event),
      onTerminated: reportTermination,
    });
    const receiveText = (text: string): void => {
      if (this.endpoint === endpoint) {
        endpoint.receiveText(text);
      }
    };
    this.endpoint = endpoint;
    this.pageStore.setState({
      page: { key: this.nextKey++, portRef, receiveText, reportTermination },
    });
  }

  send(request: ModemRequest): void {
    this.endpoint?.sendRequest(request);
  }

  stop(): void {
    this.endpoint = null;
    this.pageStore.setState({ page: null });
  }
}
