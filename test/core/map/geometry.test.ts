import { geoDistance } from 'd3-geo';
import fc from 'fast-check';

import { getGridCenter } from '@core/grid';
import { traceGreatCircle } from '@core/map/geometry';
import { getSubsolarPoint, traceNight } from '@core/map/night';

const getAngle = (a, b) => geoDistance([a.longitude, a.latitude], [b.longitude, b.latitude]);

/** Even-odd test on the flat map, as a renderer fills the polygons. */
function isShaded(polygons, { latitude, longitude }) {
  const crossings = polygons.flatMap(polygon =>
    polygon.filter((a, index) => {
      const b = polygon[(index + 1) % polygon.length];
      const fraction = (latitude - a.latitude) / (b.latitude - a.latitude);
      return (
        a.latitude > latitude !== b.latitude > latitude &&
        longitude < a.longitude + fraction * (b.longitude - a.longitude)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

test('splits a path at the antimeridian, at one latitude', () => {
  const [western, eastern] = traceGreatCircle(getGridCenter('CM87'), getGridCenter('PM95'));

  expect(western.at(-1).longitude).toBeCloseTo(-180);
  expect(eastern[0].longitude).toBeCloseTo(180);
  expect(eastern[0].latitude).toBeCloseTo(western.at(-1).latitude);
});

test('keeps every point of a path on the short great circle', () => {
  const [from, to] = [getGridCenter('JO22'), getGridCenter('FN42')];

  const [line] = traceGreatCircle(from, to);

  expect(line.length).toBeGreaterThan(8);
  for (const point of line) {
    expect(getAngle(from, point) + getAngle(point, to)).toBeCloseTo(getAngle(from, to), 5);
  }
});

test.each([
  ['the same square', 'JO22'],
  ['the antipode', 'AD27'],
])('returns finite coordinates for a path to %s', (_description, grid) => {
  const points = traceGreatCircle(getGridCenter('JO22'), getGridCenter(grid)).flat();

  expect(points.filter(point => !Number.isFinite(point.latitude + point.longitude))).toEqual([]);
});

test.each([
  // The sun is 16.4 minutes early on 3 November and 14.2 minutes late on 11 February.
  ['2026-11-03T12:00:00Z', -15.1, -4.1],
  ['2027-02-11T12:00:00Z', -14.0, 3.55],
  ['2027-06-21T18:00:00Z', 23.44, -89.55],
])('locates the sun at %s', (time, latitude, longitude) => {
  const sun = getSubsolarPoint(Date.parse(time));

  expect(Math.abs(sun.latitude - latitude)).toBeLessThan(0.15);
  expect(Math.abs(sun.longitude - longitude)).toBeLessThan(0.15);
});

test('shades exactly the locations where the sun is below the given depression', () => {
  const property = fc.property(
    fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) }),
    fc.constantFrom(0, 6, 12),
    fc.record({
      latitude: fc.integer({ min: -80, max: 80 }),
      longitude: fc.integer({ min: -180, max: 179 }).map(value => value + 0.5),
    }),
    (timeMs, depressionDegrees, position) => {
      const zenithDegrees = (getAngle(getSubsolarPoint(timeMs), position) * 180) / Math.PI;
      const margin = zenithDegrees - 90 - depressionDegrees;
      fc.pre(Math.abs(margin) > 0.5);

      expect(isShaded(traceNight(timeMs, depressionDegrees), position)).toBe(margin > 0);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
