import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { useCaptureProblem } from '@components/CaptureBanner';
import { useServices } from '@hooks/useServices';
import { GUTTER } from '@theme/layout';

/** Returns the reason why the waterfall is empty or not moving, or null while it runs. */
function useReceiveNotice(): BannerProps | null {
  const { decoder, waterfall } = useServices();
  const captureProblem = useCaptureProblem();
  const isDecoderDown = useStore(decoder.store, state => state.status === 'failed');
  const isEmpty = useStore(waterfall.store, state => state.slots.length === 0);

  if (captureProblem) {
    return captureProblem;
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
  banner: { width: '100%', maxWidth: 400 },
});
