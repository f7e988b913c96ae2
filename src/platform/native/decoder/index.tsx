import type { ComponentType } from 'react';
import type { DecoderHost } from '@platform/DecoderHost';
import { DecoderWebView } from './DecoderWebView';
import { WebViewDecoderHost } from './WebViewDecoderHost';

export interface WebViewDecoder {
  readonly decoderHost: DecoderHost;
  /** Must stay mounted for as long as `decoderHost` is used. */
  readonly RootOverlay: ComponentType;
}

export function createWebViewDecoder(): WebViewDecoder {
  const decoderHost = new WebViewDecoderHost();
  return { decoderHost, RootOverlay: () => <DecoderWebView host={decoderHost} /> };
}
