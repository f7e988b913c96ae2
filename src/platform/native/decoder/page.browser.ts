/** Script of the decoder page: relays between the app's string channel and the modem worker. */
import { getTransferables } from '@modem/worker/getTransferables';
import type { ModemEvent } from '@modem/worker/protocol';
import { PageEndpoint } from './PageEndpoint';

/** The bundled worker; scripts/buildDecoderPage.js defines it. */
declare const WORKER_SOURCE: string;
/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(text: string): void };

const worker = new Worker(
  URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
);
const endpoint = new PageEndpoint(
  text => ReactNativeWebView.postMessage(text),
  request => worker.postMessage(request, getTransferables(request)),
);

worker.onmessage = (event: MessageEvent<ModemEvent>) => endpoint.sendEvent(event.data);
worker.onerror = event => endpoint.sendFailure(event.message || 'modem worker failed to start');

// iOS dispatches the app's messages on window and Android on document; capturing receives both.
window.addEventListener('message', event => endpoint.receiveText(event.data), { capture: true });
