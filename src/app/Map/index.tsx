import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@components/Screen';
import { getGridCenter } from '@core/grid';
import type { Size } from '@core/map/types';
import { useSetting } from '@hooks/useProfile';

import { StationMap } from './StationMap';

export function MapScreen(): ReactElement {
  const homeGrid = useSetting('grid');
  const home = useMemo(() => getGridCenter(homeGrid), [homeGrid]);
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });

  function updateSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden tab can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <Screen>
      <View onLayout={updateSize} style={styles.frame}>
        {home && <StationMap homeGrid={homeGrid} home={home} size={size} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
