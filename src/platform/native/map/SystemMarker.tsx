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
      // The content of one key never changes, so one snapshot after layout is enough.
      tracksViewChanges={false}
      stopPropagation
      onPress={marker.onPress}
    >
      <View
        // Android takes the marker's size from its first native child.
        collapsable={false}
        accessible
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        onLayout={() => markerRef.current?.redraw()}
        style={styles.target}
      >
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
