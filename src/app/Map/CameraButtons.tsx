import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/IconButton';
import { SPACING } from '@theme/layout';

import type { MapCameraControls } from './useMapCamera';

interface CameraButtonsProps {
  readonly controls: MapCameraControls;
  onShowAll(): void;
}

export function CameraButtons({ controls, onShowAll }: CameraButtonsProps): ReactElement {
  const look = { color: 'textPrimary', size: 20, isOutlined: true } as const;
  return (
    <View style={styles.row}>
      <IconButton {...look} icon="minus" label="Zoom out" onPress={() => controls.zoomBy(0.5)} />
      <IconButton {...look} icon="add" label="Zoom in" onPress={() => controls.zoomBy(2)} />
      <IconButton {...look} icon="map" label="Show all stations" onPress={onShowAll} />
      <IconButton {...look} icon="locate" label="Go to my station" onPress={controls.showHome} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'flex-end', gap: SPACING.sm },
});
