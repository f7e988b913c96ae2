import { type ComponentRef, type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getOffsetFromCenter, OVERSCAN } from '@core/map/camera';
import type { MapViewProps } from '@platform/MapView';
import { MAP_COLORS } from '@theme/mapColors';

import { MarkerLayer } from './MarkerLayer';
import { useMapGestures } from './useMapGestures';
import { WorldLayer } from './WorldLayer';

interface WheelEvent {
  readonly deltaY: number;
  readonly clientX: number;
  readonly clientY: number;
}

/** The app's own map. A gesture transforms the last drawing, which is then drawn again once. */
export function SvgMap(props: MapViewProps): ReactElement {
  const { size, camera, colorScheme, shades, strokes, markers, onBackgroundPress } = props;
  const { gesture, liveCamera, hasMoved, zoomByWheel } = useMapGestures(props);
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const offset = getOffsetFromCenter(liveCamera, camera.center);
  const transform = [
    { translateX: offset.x },
    { translateY: offset.y },
    { scale: 2 ** (liveCamera.zoom - camera.zoom) },
  ];

  // React Native's types omit this handler, which only a mouse or trackpad triggers.
  const wheelProps = {
    onWheel({ deltaY, clientX, clientY }: WheelEvent): void {
      const frame = frameRef.current?.getBoundingClientRect();
      zoomByWheel(deltaY, { x: clientX - (frame?.x ?? 0), y: clientY - (frame?.y ?? 0) });
    },
  };

  return (
    <View ref={frameRef} {...wheelProps} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View style={[styles.frame, { backgroundColor: MAP_COLORS[colorScheme].water }]}>
          <View style={[styles.drawing, { transform }]}>
            <Pressable aria-hidden tabIndex={-1} onPress={() => hasMoved() || onBackgroundPress()}>
              <View style={styles.world}>
                <WorldLayer
                  size={size}
                  camera={camera}
                  colorScheme={colorScheme}
                  shades={shades}
                  strokes={strokes}
                />
              </View>
            </Pressable>
            <MarkerLayer size={size} camera={camera} markers={markers} hasMoved={hasMoved} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', inset: -OVERSCAN },
  world: { pointerEvents: 'none' },
});
