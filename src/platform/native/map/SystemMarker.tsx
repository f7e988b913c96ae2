import { type ComponentRef, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { type MapMarker, MARKER_SIZE } from '../../MapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function SystemMarker({ marker }: { readonly marker: MapMarker }): ReactElement {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={marker.position}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      // The content of one key never changes, so one snapshot after layout is enough.
      tracksViewChanges={false}
      stopPropagation
      onPress={marker.onPress}
    >
      <View onLayout={() => markerRef.current?.redraw()} style={styles.target}>
        {marker.content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
