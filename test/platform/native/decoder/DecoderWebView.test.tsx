import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createWebViewDecoder } from '@platform/native/decoder';

// The library needs its native module at import.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderDecoder() {
  const { decoderHost, RootOverlay } = createWebViewDecoder();
  const listener = { onEvent: jest.fn(), onTerminated: jest.fn() };
  render(<RootOverlay />);
  act(() => decoderHost.start(listener));
  return { listener, webView: screen.UNSAFE_getByType(WebView) };
}

test('forwards the messages of the page', () => {
  const { listener, webView } = renderDecoder();

  act(() => webView.props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } }));

  expect(listener.onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s and unmounts the web view',
  handlerName => {
    const { listener, webView } = renderDecoder();

    act(() => webView.props[handlerName]());

    expect(listener.onTerminated).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
  },
);

test('allows no navigation away from the inline page', () => {
  const { onShouldStartLoadWithRequest } = renderDecoder().webView.props;

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});
