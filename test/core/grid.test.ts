import { getDistanceKm, getGridCenter, isValidGrid, normalizeGrid } from '@core/grid';

test.each(['JO22', 'jo22KI', 'RR99xx'])('accepts the grid %s', grid => {
  expect(isValidGrid(grid)).toBe(true);
});

test.each(['ZZ99', 'JO2', 'JO22k', 'JO22yz', 'JO22ki12', ''])('rejects the grid "%s"', grid => {
  expect(isValidGrid(grid)).toBe(false);
});

test('writes the subsquare in lower case', () => {
  expect(normalizeGrid('en37AB')).toBe('EN37ab');
});

test('locates a grid at the centre of its square', () => {
  expect(getGridCenter('JO22')).toEqual({ latitude: 52.5, longitude: 5 });
});

test('two squares on one meridian are one degree of arc apart', () => {
  expect(getDistanceKm('JO22', 'JO23')).toBeCloseTo(111.2, 1);
});

test('has no distance to a two-character locator', () => {
  expect(getDistanceKm('JO22', 'FN')).toBeNull();
});
