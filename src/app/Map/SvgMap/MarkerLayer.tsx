import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@components/Touchable';
import { getOffsetFromCenter, OVERSCAN } from '@core/map/camera';
import { type MapViewProps, MARKER_SIZE } from '@platform/MapView';

interface MarkerLayerProps extends Pick<MapViewProps, 'size' | 'camera' | 'markers'> {
  /** True if the current touch has moved the map, so that its release is no press. */
  readonly hasMoved: () => boolean;
}

export const MarkerLayer = memo(function MarkerLayerContent({
  size,
  camera,
  markers,
  hasMoved,
}: MarkerLayerProps): ReactElement[] {
  return markers.map(({ key, position, accessibilityLabel, zIndex, content, onPress }) => {
    const { x, y } = getOffsetFromCenter(camera, position);
    const left = OVERSCAN + size.width / 2 + x - MARKER_SIZE / 2;
    const top = OVERSCAN + size.height / 2 + y - MARKER_SIZE / 2;
    const isOutside = Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2;
    const props = {
      'aria-label': accessibilityLabel,
      'aria-hidden': isOutside,
      style: [styles.marker, { left, top, zIndex }],
    };
    return onPress ? (
      <Touchable
        key={key}
        {...props}
        tabIndex={isOutside ? -1 : 0}
        onPress={() => hasMoved() || onPress()}
      >
        {content}
      </Touchable>
    ) : (
      <View key={key} {...props} accessible role="img">
        {content}
      </View>
    );
  });
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
