import type { Coordinates } from '../grid';
import { getWorldSize, getZoomForWorldSize } from './camera';
import { projectToWorld, unprojectFromWorld } from './mercator';
import type { MapCamera, Size } from './types';

/** The visible area in the form that system maps use. */
export interface Region extends Coordinates {
  readonly latitudeDelta: number;
  readonly longitudeDelta: number;
}

/** Google Maps rejects bounds whose west and east edges coincide. */
const MAX_LONGITUDE_DELTA = 359;

export function convertCameraToRegion(camera: MapCamera, size: Size): Region {
  const { x, y } = projectToWorld(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const halfHeight = size.height / 2 / worldSize;
  const north = unprojectFromWorld({ x, y: Math.max(0, y - halfHeight) }).latitude;
  const south = unprojectFromWorld({ x, y: Math.min(1, y + halfHeight) }).latitude;
  return {
    latitude: (north + south) / 2,
    longitude: camera.center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, (360 * size.width) / worldSize),
  };
}

export function convertRegionToCamera(region: Region, size: Size): MapCamera {
  const { latitude, longitude, latitudeDelta } = region;
  const top = projectToWorld({ latitude: latitude + latitudeDelta / 2, longitude });
  const bottom = projectToWorld({ latitude: latitude - latitudeDelta / 2, longitude });
  // The delta can be negative while the view contains the antimeridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    center: unprojectFromWorld({ x: top.x, y: (top.y + bottom.y) / 2 }),
    zoom: getZoomForWorldSize((360 * size.width) / longitudeDelta),
  };
}
