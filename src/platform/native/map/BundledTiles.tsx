import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { MainBundlePath } from 'react-native-fs';
import { LocalTile, UrlTile } from 'react-native-maps';

import { MAX_TILE_ZOOM, TILE_DIRECTORY, TILE_SIZE_PX } from '@core/map/tiles';

import type { MapViewProps } from '../../MapView';

export function BundledTiles({ colorScheme }: Pick<MapViewProps, 'colorScheme'>): ReactElement {
  const template = `${TILE_DIRECTORY}/${colorScheme}/{z}/{x}/{y}.png`;
  if (Platform.OS === 'android') {
    return <LocalTile useAssets pathTemplate={template} tileSize={TILE_SIZE_PX} zIndex={-1} />;
  }
  // MapKit chooses the tile zoom by screen density, and only UrlTile enlarges a lower level.
  return (
    <UrlTile
      urlTemplate={`file://${encodeURI(MainBundlePath)}/${template}`}
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={MAX_TILE_ZOOM}
      shouldReplaceMapContent
    />
  );
}
