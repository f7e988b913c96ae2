import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { DECODER_PAGE_HTML } from './decoderPage.generated';
import type { WebViewDecoderHost } from './WebViewDecoderHost';

const SOURCE = { html: DECODER_PAGE_HTML };
const INITIAL_URL = 'about:blank';
/** A URL outside the whitelist would open in the browser, so all go to the load request handler. */
const ORIGIN_WHITELIST = ['*'];

interface Props {
  readonly host: WebViewDecoderHost;
}

/** The invisible web view of `host`. Mount it once, at the app root and outside the navigators. */
export function DecoderWebView({ host }: Props): ReactElement | null {
  const page = useStore(host.pageStore, state => state.page);
  if (page === null) {
    return null;
  }
  return (
    <View
      style={styles.container}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <WebView
        key={page.key}
        ref={webView => {
          page.portRef.current = webView;
        }}
        source={SOURCE}
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={request => request.url === INITIAL_URL}
        onMessage={event => page.receiveText(event.nativeEvent.data)}
        onError={event =>
          page.reportTermination(`decoder page failed to load: ${event.nativeEvent.description}`)
        }
        onContentProcessDidTerminate={() =>
          page.reportTermination('web content process terminated')
        }
        onRenderProcessGone={() => page.reportTermination('web view render process terminated')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: iOS creates the web view only when it is attached to a window.
  container: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0 },
});
