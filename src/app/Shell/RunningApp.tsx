import { type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Logo } from '@components/Logo';
import { useServices } from '@hooks/useServices';

import { Navigator } from './Navigator';

/** Runs the services for as long as it is mounted, and shows the screens once they have started. */
export function RunningApp(): ReactElement {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    services.start().then(() => setIsStarted(true), showBoundary);
    return () => services.stop();
  }, [services, showBoundary]);

  function resetWatchdog(): void {
    services.transmit.recordUserInteraction();
  }

  if (!isStarted) {
    return (
      <View style={styles.launch}>
        <Logo size={96} />
      </View>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onTouchStart={resetWatchdog}
      onPointerDown={resetWatchdog}
      style={styles.app}
    >
      <Navigator />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  app: { flex: 1 },
});
