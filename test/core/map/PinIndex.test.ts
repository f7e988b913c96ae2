import { selectLabeledPins } from '@core/map/labels';
import { canSplitByZooming, PinIndex } from '@core/map/PinIndex';
import { createGridLocator, mergeLayers } from '@core/map/stations';

const SIZE = { width: 390, height: 700 };

function createStations(layers) {
  const entries = Object.entries({ decoded: {}, heard: {}, online: {}, ...layers }).map(
    ([layer, grids]) => [layer, Object.entries(grids).map(([call, grid]) => ({ call, grid }))],
  );
  return mergeLayers(Object.fromEntries(entries), createGridLocator('EN37'));
}

function findPins(stations, zoom, center = stations[0].location.position) {
  return new PinIndex(stations, zoom).findPins({ center, zoom }, SIZE);
}

test('joins the layers of one callsign in one pin', () => {
  const stations = createStations({ decoded: { K1ABC: 'FN42' }, heard: { K1ABC: 'FN42hn' } });

  expect(findPins(stations, 3)).toMatchObject([
    { layers: ['heard', 'decoded'], stations: [{ location: { grid: 'FN42hn' } }] },
  ]);
});

test('gives a cluster the layer of most of its stations', () => {
  const stations = createStations({
    decoded: { K1A: 'FN42', K1B: 'FN42' },
    heard: { K1C: 'FN42' },
  });

  expect(findPins(stations, 3)[0].layers).toEqual(['decoded', 'heard']);
});

test('clusters neighbours at a low zoom and separates them at a high one', () => {
  const stations = createStations({ decoded: { K1ABC: 'FN42', K2ABC: 'FN31' } });

  expect(findPins(stations, 2).map(pin => pin.stations.length)).toEqual([2]);
  expect(findPins(stations, 6).map(pin => pin.stations.length)).toEqual([1, 1]);
});

test('finds pins on both sides of the antimeridian and none out of view', () => {
  const stations = createStations({ decoded: { ZL1A: 'RF73', A35A: 'AG28', G4ABC: 'IO91' } });

  expect(
    findPins(stations, 3)
      .map(pin => pin.id)
      .sort(),
  ).toEqual(['A35A', 'ZL1A']);
});

test('puts each of 2,000 stations in exactly one pin', () => {
  const grids = Array.from({ length: 2000 }, (_, index) => [
    `K${index}A`,
    `${'ABCDEFGHIJKLMNOPQR'[index % 18]}${'FGHIJKLMNO'[(index >> 2) % 10]}${String(index % 97).padStart(2, '0')}`,
  ]);
  const stations = createStations({ decoded: Object.fromEntries(grids) });

  const pins = findPins(stations, 1, { latitude: 0, longitude: 0 });

  expect(pins.length).toBeLessThan(100);
  expect(pins.flatMap(pin => pin.stations)).toHaveLength(2000);
  expect(new Set(pins.flatMap(pin => pin.stations)).size).toBe(2000);
});

test('does not zoom in on a cluster whose stations share one grid', () => {
  const calls = ['K1A', 'K1B', 'K1C', 'K1D', 'K1E', 'K1F'];
  const stations = createStations({
    decoded: Object.fromEntries(calls.map(call => [call, 'FN42'])),
  });

  expect(canSplitByZooming(findPins(stations, 2)[0], 2)).toBe(false);
});

test('omits a label that would cover the pin below it', () => {
  const stations = createStations({ decoded: { NORTH: 'JJ06', SOUTH: 'JJ00' } });
  const camera = { center: stations[0].location.position, zoom: 3.1 };

  const labeledIds = selectLabeledPins(
    findPins(stations, 3.1),
    { latitude: 50, longitude: 0 },
    camera,
  );

  expect([...labeledIds]).toEqual(['SOUTH']);
});
