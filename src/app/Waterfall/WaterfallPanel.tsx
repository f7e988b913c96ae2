import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useServices } from '@hooks/useServices';
import { WATERFALL_COLORS } from '@theme/waterfallColors';

import { FrequencyMarkers } from './FrequencyMarkers';
import { FrequencyScale } from './FrequencyScale';
import { Spectrogram } from './Spectrogram';
import { TuningSurface } from './TuningSurface';
import { WaterfallControls } from './WaterfallControls';

/** The waterfall with its scale and controls. It fills its parent; `children` overlay the spectrum. */
export function WaterfallPanel({ children }: { readonly children?: ReactNode }): ReactElement {
  const { waterfall } = useServices();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  useFocusEffect(useCallback(() => waterfall.attachView(), [waterfall]));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout; keeping the size keeps its images mounted.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.panel}>
      <FrequencyScale width={width} />
      <View testID="waterfall" onLayout={handleLayout} style={styles.display}>
        {width > 0 && (
          <>
            <View aria-hidden style={styles.drawing}>
              <Spectrogram width={width} height={height} />
              <FrequencyMarkers width={width} />
            </View>
            <TuningSurface width={width} />
          </>
        )}
        {children}
      </View>
      <WaterfallControls />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  display: { flex: 1, overflow: 'hidden', backgroundColor: WATERFALL_COLORS.background },
  drawing: { flex: 1, pointerEvents: 'none' },
});
