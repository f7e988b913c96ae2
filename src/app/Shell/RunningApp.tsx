import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Logo } from '@components/Logo';
import { findCountry } from '@core/country';
import { InteractionContext } from '@hooks/useInteractionListener';
import { useServices } from '@hooks/useServices';

import { Navigator } from './Navigator';

/** Runs the services for as long as it is mounted, and shows the screens once they have started. */
export function RunningApp(): ReactElement {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    async function startServices(): Promise<void> {
      await services.start();
      // The first lookup loads the prefix table. Here it delays no keystroke and no decode.
      findCountry(services.profile.getProfile().callsign);
      setIsStarted(true);
    }
    startServices().catch(showBoundary);
    return () => services.stop();
  }, [services, showBoundary]);

  const resetWatchdog = useCallback(() => services.transmit.recordUserInteraction(), [services]);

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
      <InteractionContext value={resetWatchdog}>
        <Navigator />
      </InteractionContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  app: { flex: 1 },
});
