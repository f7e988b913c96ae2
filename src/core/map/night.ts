import { geoCircle } from 'd3-geo';
import { millisecondsInDay } from 'date-fns/constants';
import type { Polygon } from 'geojson';

import type { Coordinates } from '../grid';
import { flattenShape, type Line } from './geometry';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const RADIANS_PER_DEGREE = Math.PI / 180;
/** System maps join vertices the shorter way around, so polygons must span under 180 degrees. */
const STRIP_COUNT = 3;

/** Returns where the sun is overhead, by the Astronomical Almanac's low-precision formulas. */
export function getSubsolarPoint(timeMs: number): Coordinates {
  const days = (timeMs - J2000_MS) / millisecondsInDay;
  const meanAnomaly = (357.528 + 0.9856003 * days) * RADIANS_PER_DEGREE;
  const equationOfCenter = 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const eclipticLongitude = (280.46 + 0.9856474 * days + equationOfCenter) * RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.0000004 * days) * RADIANS_PER_DEGREE;

  const declination = Math.asin(Math.sin(obliquity) * Math.sin(eclipticLongitude));
  const rightAscension = Math.atan2(
    Math.cos(obliquity) * Math.sin(eclipticLongitude),
    Math.cos(eclipticLongitude),
  );
  const siderealAngle = 280.46061837 + 360.98564736629 * days;
  const longitude = rightAscension / RADIANS_PER_DEGREE - siderealAngle;
  return {
    latitude: declination / RADIANS_PER_DEGREE,
    longitude: longitude - 360 * Math.round(longitude / 360),
  };
}

function createNightPolygon(timeMs: number, depressionDegrees: number): Polygon {
  const sun = getSubsolarPoint(timeMs);
  return geoCircle()
    .center([sun.longitude + 180, -sun.latitude])
    .radius(90 - depressionDegrees)
    .precision(3)();
}

/** Returns the area in which the sun is more than `depressionDegrees` below the horizon. */
export function traceNight(timeMs: number, depressionDegrees: number): Line[] {
  const night = createNightPolygon(timeMs, depressionDegrees);
  return Array.from({ length: STRIP_COUNT }, (_, index) =>
    flattenShape(night, index / STRIP_COUNT, (index + 1) / STRIP_COUNT),
  ).flat();
}

/** Returns the line on which the sun is at the horizon. */
export function traceTerminator(timeMs: number): Line[] {
  const { coordinates } = createNightPolygon(timeMs, 0);
  return flattenShape({ type: 'MultiLineString', coordinates });
}
