import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings, Modal, StyleSheet, View } from 'react-native';

import { App } from '@app/index';
import { Button } from '@components/Button';
import { createThemedStyles } from '@hooks/useTheme';
import { createWebViewDecoder } from '@platform/native/decoder';
import type { Platform } from '@platform/Platform';
import { SPACING } from '@theme/layout';

import { createDevEnvironment } from '../createDevEnvironment';
import { DevPanel } from '../panel/DevPanel';

/** Simulated audio must never produce a spot on a deployed server, which always uses HTTPS. */
function restrictToDevServer(platform: Platform): Platform {
  const isDevServer = platform.server.baseUrl?.startsWith('http://');
  return isDevServer ? platform : { ...platform, server: { ...platform.server, baseUrl: null } };
}

/** The app with stand-ins. "Dev panel" in React Native's dev menu opens their controls. */
export function DevApp({ platform: phone }: { readonly platform: Platform }): ReactElement {
  const styles = useStyles();
  const [{ decoderHost, RootOverlay: StationDecoder }] = useState(createWebViewDecoder);
  const [{ platform, devControls }] = useState(() =>
    createDevEnvironment({ host: restrictToDevServer(phone), stationDecoderHost: decoderHost }),
  );
  const [isPanelVisible, setIsPanelVisible] = useState(false);

  useEffect(() => {
    void devControls.applyInitialOptions();
    DevSettings.addMenuItem('Dev panel', () => setIsPanelVisible(true));
  }, [devControls]);

  return (
    <>
      <App platform={platform} />
      <StationDecoder />
      <Modal visible={isPanelVisible} onRequestClose={() => setIsPanelVisible(false)}>
        <View style={styles.panel}>
          <DevPanel devControls={devControls} />
          <Button label="Close" variant="plain" onPress={() => setIsPanelVisible(false)} />
        </View>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: { flex: 1, paddingVertical: SPACING.xxl * 2, backgroundColor: colors.background },
  }),
);
