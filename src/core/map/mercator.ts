import type { Coordinates } from '../grid';
import type { Point } from './types';

/** The latitude at which the Web Mercator world is square. */
export const MAX_LATITUDE = 85.0511;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns world coordinates: 0..1 from west to east and from north to south. */
export function projectToWorld({ latitude, longitude }: Coordinates): Point {
  const limitedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  const northing = Math.atanh(Math.sin(limitedLatitude * RADIANS_PER_DEGREE));
  return { x: longitude / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI) };
}

/** The inverse of `projectToWorld`. */
export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}

/** Reduces a horizontal distance in world coordinates to the shorter way around, in -0.5..0.5. */
export function wrapOffset(offsetX: number): number {
  return offsetX - Math.round(offsetX);
}
