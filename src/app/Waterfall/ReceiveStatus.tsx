import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import { GUTTER, MAX_CONTENT_WIDTH } from '@theme/layout';

/** Returns the reason why the waterfall is empty or not moving, or null while it runs. */
function useReceiveNotice(): BannerProps | null {
  const { audio, decoder, waterfall } = useServices();
  const navigation = useRootNavigation();
  const { permission, status } = useStore(audio.store);
  const isDecoderDown = useStore(decoder.store, state => state.status === 'failed');
  const isEmpty = useStore(waterfall.store, state => state.slots.length === 0);
  const action = {
    label: 'Audio settings',
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'Settings',
        params: { screen: 'Audio', initial: false },
      }),
  };

  if (permission !== null && permission !== 'granted') {
    const message = 'Allow the microphone to see the band.';
    return { kind: 'error', icon: 'microphoneOff', title: 'Not receiving', message, action };
  }
  if (status === 'interrupted') {
    return { kind: 'warning', title: 'Paused', message: 'Another app is using the audio.', action };
  }
  if (status === 'stalled' || status === 'failed') {
    return { kind: 'warning', title: 'No audio', message: 'Trying the input again.', action };
  }
  if (isDecoderDown) {
    return { kind: 'warning', title: 'Receiver stopped', message: 'Starting it again.' };
  }
  if (isEmpty) {
    const message = 'Signals appear at the top and scroll down.';
    return { kind: 'info', icon: 'waterfall', title: 'Waiting for audio', message };
  }
  return null;
}

export function ReceiveStatus(): ReactElement | null {
  const notice = useReceiveNotice();
  if (!notice) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Banner {...notice} style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: MAX_CONTENT_WIDTH / 2 },
});
