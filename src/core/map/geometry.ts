import { type GeoContext, geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';

import type { Coordinates } from '../grid';
import { unprojectFromWorld } from './mercator';

export type Line = readonly Coordinates[];

/** Curves are subdivided until they deviate by less than this, in world coordinates. */
const CURVE_TOLERANCE = 1 / 4096;

/**
 * Returns the lines or rings of a spherical `shape` as they lie on the Mercator map: subdivided,
 * cut at the antimeridian and clipped to the world coordinates `left`..`right`.
 */
export function flattenShape(
  shape: GeoPermissibleObjects,
  left: number = 0,
  right: number = 1,
): Line[] {
  const projection = geoMercator()
    .scale(1 / (2 * Math.PI))
    .translate([0.5, 0.5])
    .precision(CURVE_TOLERANCE)
    .clipExtent([
      [left, 0],
      [right, 1],
    ]);
  const lines: Coordinates[][] = [];
  const context: GeoContext = {
    moveTo: (x, y) => void lines.push([unprojectFromWorld({ x, y })]),
    lineTo: (x, y) => void lines[lines.length - 1].push(unprojectFromWorld({ x, y })),
    beginPath() {},
    closePath() {},
    arc() {},
  };
  geoPath(projection, context)(shape);
  return lines;
}

/** Returns the short path: one line, or two if it crosses the antimeridian. */
export function traceGreatCircle(from: Coordinates, to: Coordinates): Line[] {
  const coordinates = [from, to].map(({ longitude, latitude }) => [longitude, latitude]);
  return flattenShape({ type: 'LineString', coordinates });
}
