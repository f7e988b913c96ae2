import { type ReactElement, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from '@hooks/usePlatform';
import { ServicesContext } from '@hooks/useServices';
import { createThemedStyles, useIsDark } from '@hooks/useTheme';
import type { Platform } from '@platform/Platform';
import { createServices as createAppServices, type Services } from '@services/createServices';

import { ErrorBoundary } from './Shell/ErrorBoundary';
import { RunningApp } from './Shell/RunningApp';

interface AppProps {
  readonly platform: Platform;
  /** For an entry point that needs access to the services. */
  readonly createServices?: (platform: Platform) => Services;
}

export function App({ platform, createServices = createAppServices }: AppProps): ReactElement {
  const styles = useStyles();
  const isDark = useIsDark();
  const [services, setServices] = useState(() => createServices(platform));
  const { RootOverlay } = platform;

  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.root}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary
            onError={() => services.transmit.halt()}
            onRestart={() => setServices(createServices(platform))}
          >
            <ServicesContext value={services}>
              <RunningApp />
            </ServicesContext>
          </ErrorBoundary>
          {RootOverlay && <RootOverlay />}
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </PlatformContext>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
  }),
);
