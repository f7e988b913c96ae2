import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { convertXToFreq } from '@core/waterfall/spectrumScale';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';

const LONG_PRESS_MS = 450;
/** A touch that moves further is a swipe, and must not move the transmit frequency. */
const MAX_TAP_DISTANCE = 12;
/** One point is about 8 Hz on a phone, so finer digits would be noise. */
const RESOLUTION_HZ = 5;

/** Covers the waterfall: a tap sets the transmit frequency, a long press the receive frequency. */
export function TuningSurface({ width }: { readonly width: number }): ReactElement {
  const { waterfall } = useServices();
  const rxFreqHz = useSetting('rxFreqHz');
  const txFreqHz = useSetting('txFreqHz');
  const getFreqHz = (x: number): number =>
    Math.round(convertXToFreq(x, width) / RESOLUTION_HZ) * RESOLUTION_HZ;

  const longPress = useLongPressGesture({
    testID: 'waterfall-long-press',
    runOnJS: true,
    minDuration: LONG_PRESS_MS,
    onActivate: event => waterfall.setRxFreq(getFreqHz(event.x)),
  });
  const tap = useTapGesture({
    testID: 'waterfall-tap',
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => waterfall.setTxFreq(getFreqHz(event.x)),
  });

  return (
    <GestureDetector gesture={useExclusiveGestures(longPress, tap)}>
      <View
        accessible
        role="img"
        aria-label={`Waterfall. Receive ${rxFreqHz} Hz, transmit ${txFreqHz} Hz`}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
