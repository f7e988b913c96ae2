import { Fragment, type ReactElement, useEffect, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import NativeMap, { type MapPressEvent, Polygon, Polyline, type Region } from 'react-native-maps';

import { MAX_ZOOM } from '@core/map/camera';
import { convertCameraToRegion, convertRegionToCamera } from '@core/map/region';
import { MAX_TILE_ZOOM } from '@core/map/tiles';

import type { MapViewProps } from '../../MapView';
import { BundledTiles } from './BundledTiles';
import { SystemMarker } from './SystemMarker';

const ANIMATION_DURATION_MS = 300;

function getBaseMapProps(isOffline: boolean): Partial<NativeMap['props']> {
  if (Platform.OS === 'ios') {
    return { mapType: 'mutedStandard' };
  }
  // LocalTile draws nothing above the highest bundled zoom.
  return isOffline
    ? { mapType: 'none', maxZoomLevel: MAX_TILE_ZOOM }
    : { mapType: 'standard', maxZoomLevel: MAX_ZOOM };
}

/** Google Maps measures dashes in pixels, MapKit in points. */
function convertDashLength(length: number): number {
  return Platform.OS === 'android' ? length * PixelRatio.get() : length;
}

/** Apple Maps or Google Maps. While offline, the bundled tiles replace the base map. */
export function SystemMapView({
  size,
  camera,
  colorScheme,
  isOffline,
  shades,
  strokes,
  markers,
  onCameraChange,
  onBackgroundPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMap>(null);
  const shownCamera = useRef(camera);

  useEffect(() => {
    if (camera !== shownCamera.current) {
      shownCamera.current = camera;
      mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), ANIMATION_DURATION_MS);
    }
  }, [camera, size]);

  function reportRegion(region: Region): void {
    shownCamera.current = convertRegionToCamera(region, size);
    onCameraChange(shownCamera.current);
  }

  function reportPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onBackgroundPress();
    }
  }

  return (
    <NativeMap
      // Google Maps reads its colour scheme only when it is created.
      key={colorScheme}
      ref={mapRef}
      {...getBaseMapProps(isOffline)}
      initialRegion={convertCameraToRegion(camera, size)}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={reportRegion}
      onPress={reportPress}
      style={StyleSheet.absoluteFill}
    >
      {isOffline && <BundledTiles colorScheme={colorScheme} />}
      {/* MapKit stacks overlays in the order of insertion, so these are added again after tiles. */}
      <Fragment key={String(isOffline)}>
        {shades.flatMap(({ key, polygons, color }) =>
          polygons.map((polygon, index) => (
            <Polygon
              key={`${key}:${index}`}
              coordinates={[...polygon]}
              fillColor={color}
              strokeColor="transparent"
              strokeWidth={0}
            />
          )),
        )}
        {strokes.flatMap(({ key, lines, color, width, dashPattern }) =>
          lines.map((line, index) => (
            <Polyline
              key={`${key}:${index}`}
              coordinates={[...line]}
              strokeColor={color}
              strokeWidth={width}
              lineDashPattern={dashPattern?.map(convertDashLength)}
              // With the default round cap, Android draws each dash as a dot.
              lineCap="butt"
              zIndex={1}
            />
          )),
        )}
      </Fragment>
      {markers.map(marker => (
        <SystemMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}
