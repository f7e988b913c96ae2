import type { Coordinates } from '../grid';
import { projectToWorld, unprojectFromWorld, wrapOffset } from './mercator';
import type { MapCamera, Point, Size } from './types';

/** A four-character grid square is 91 points wide at this zoom. */
export const MAX_ZOOM = 6;
/** The map is drawn this many points beyond each edge, so that a drag reveals no gap. */
export const OVERSCAN = 160;

const WORLD_SIZE_AT_ZOOM_0 = 256;
const HOME_ZOOM = 1.5;
const MAX_FIT_ZOOM = 5;

/** Points at each edge that controls cover. */
export interface Padding {
  readonly top: number;
  readonly bottom: number;
  readonly horizontal: number;
}

export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
}

/** The whole world fits the width at the lowest zoom. */
function clampZoom(zoom: number, size: Size): number {
  return Math.min(MAX_ZOOM, Math.max(getZoomForWorldSize(size.width), zoom));
}

function createCamera(center: Point, zoom: number, size: Size): MapCamera {
  const margin = Math.min(0.5, size.height / 2 / getWorldSize(zoom));
  const y = Math.max(margin, Math.min(1 - margin, center.y));
  return { center: unprojectFromWorld({ x: 0.5 + wrapOffset(center.x - 0.5), y }), zoom };
}

export function centerCamera(position: Coordinates, zoom: number, size: Size): MapCamera {
  return createCamera(projectToWorld(position), clampZoom(zoom, size), size);
}

/** Centres on `home` at a zoom at which the world fills the view. */
export function createHomeCamera(home: Coordinates, size: Size): MapCamera {
  const fillingZoom = getZoomForWorldSize(Math.max(size.width, size.height));
  return centerCamera(home, Math.max(HOME_ZOOM, fillingZoom), size);
}

/** Returns the offset in points from the centre of the view to the nearest copy of `position`. */
export function getOffsetFromCenter(camera: MapCamera, position: Coordinates): Point {
  const center = projectToWorld(camera.center);
  const point = projectToWorld(position);
  const worldSize = getWorldSize(camera.zoom);
  return { x: wrapOffset(point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize };
}

/** Moves the map's content by `delta` points. */
export function panCamera(camera: MapCamera, delta: Point, size: Size): MapCamera {
  const { x, y } = projectToWorld(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return createCamera(
    { x: x - delta.x / worldSize, y: y - delta.y / worldSize },
    camera.zoom,
    size,
  );
}

/** Magnifies by `scale`. The location under `focus`, by default the centre, stays in position. */
export function zoomCamera(camera: MapCamera, scale: number, size: Size, focus?: Point): MapCamera {
  const zoom = clampZoom(camera.zoom + Math.log2(scale), size);
  const { x, y } = projectToWorld(camera.center);
  const shift = 1 / getWorldSize(camera.zoom) - 1 / getWorldSize(zoom);
  const offsetX = focus ? focus.x - size.width / 2 : 0;
  const offsetY = focus ? focus.y - size.height / 2 : 0;
  return createCamera({ x: x + offsetX * shift, y: y + offsetY * shift }, zoom, size);
}

/**
 * Returns the closest camera that shows all `positions`, each on the side of the first on which
 * the short path to it runs. There must be at least one.
 */
export function fitCamera(
  positions: readonly Coordinates[],
  size: Size,
  padding: Padding,
): MapCamera {
  const points = positions.map(projectToWorld);
  const offsets = points.map(point => wrapOffset(point.x - points[0].x));
  const west = offsets.reduce((minimum, offset) => Math.min(minimum, offset), 0);
  const east = offsets.reduce((maximum, offset) => Math.max(maximum, offset), 0);
  const top = points.reduce((minimum, point) => Math.min(minimum, point.y), 1);
  const bottom = points.reduce((maximum, point) => Math.max(maximum, point.y), 0);
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * padding.horizontal) / (east - west),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottom - top),
  );
  const zoom = clampZoom(Math.min(MAX_FIT_ZOOM, getZoomForWorldSize(worldSize)), size);
  const shiftY = (padding.bottom - padding.top) / 2 / getWorldSize(zoom);
  return createCamera(
    { x: points[0].x + (west + east) / 2, y: (top + bottom) / 2 + shiftY },
    zoom,
    size,
  );
}

/** True if `position` is inside the part of the view that `padding` leaves uncovered. */
export function isInView(
  camera: MapCamera,
  position: Coordinates,
  size: Size,
  padding: Padding,
): boolean {
  const { x, y } = getOffsetFromCenter(camera, position);
  return (
    Math.abs(x) <= size.width / 2 - padding.horizontal &&
    y >= padding.top - size.height / 2 &&
    y <= size.height / 2 - padding.bottom
  );
}

/** Returns the drawn area in world coordinates, overscan included. x may lie outside 0..1. */
export function getDrawnArea(camera: MapCamera, size: Size): { min: Point; max: Point } {
  const { x, y } = projectToWorld(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const halfWidth = (size.width / 2 + OVERSCAN) / worldSize;
  const halfHeight = (size.height / 2 + OVERSCAN) / worldSize;
  return {
    min: { x: x - halfWidth, y: y - halfHeight },
    max: { x: x + halfWidth, y: y + halfHeight },
  };
}

/** True if all that `camera` shows lies inside the area drawn for `drawnCamera`. */
export function isCoveredByDrawnArea(
  camera: MapCamera,
  drawnCamera: MapCamera,
  size: Size,
): boolean {
  const { x, y } = getOffsetFromCenter(drawnCamera, camera.center);
  const scale = 2 ** (drawnCamera.zoom - camera.zoom);
  return (
    Math.abs(x) + (size.width / 2) * scale <= size.width / 2 + OVERSCAN &&
    Math.abs(y) + (size.height / 2) * scale <= size.height / 2 + OVERSCAN
  );
}
