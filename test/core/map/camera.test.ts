import { getGridCenter } from '@core/grid';
import {
  fitCamera,
  getOffsetFromCenter,
  getWorldSize,
  isInView,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
} from '@core/map/camera';
import { convertCameraToRegion, convertRegionToCamera } from '@core/map/region';
import { findWorldCopies } from '@core/map/scene';

import outlines from '../../../assets/map/outlines.generated.json';

const SIZE = { width: 390, height: 700 };
const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 };
const CAMERA = { center: { latitude: 40, longitude: 175 }, zoom: 3 };

test('wraps the longitude when panning across the antimeridian', () => {
  const camera = panCamera(CAMERA, { x: -getWorldSize(3) / 36, y: 0 }, SIZE);

  expect(camera.center.longitude).toBeCloseTo(-175);
});

test('stops panning at the top of the world', () => {
  const camera = panCamera(CAMERA, { x: 0, y: 10_000 }, SIZE);

  expect(getOffsetFromCenter(camera, { latitude: 90, longitude: 0 }).y).toBeCloseTo(-350);
});

test('keeps the location under the focus in position while zooming', () => {
  const position = { latitude: 50, longitude: -170 };
  const before = getOffsetFromCenter(CAMERA, position);

  const camera = zoomCamera(CAMERA, 2.5, SIZE, { x: before.x + 195, y: before.y + 350 });

  expect(getOffsetFromCenter(camera, position).x).toBeCloseTo(before.x);
  expect(getOffsetFromCenter(camera, position).y).toBeCloseTo(before.y);
});

test('limits the zoom to one world width and MAX_ZOOM', () => {
  expect(getWorldSize(zoomCamera(CAMERA, 0.001, SIZE).zoom)).toBeCloseTo(SIZE.width);
  expect(zoomCamera(CAMERA, 1000, SIZE).zoom).toBe(MAX_ZOOM);
});

test('fits stations on both sides of the Pacific across the antimeridian', () => {
  const positions = ['PM95', 'CM87', 'RF73'].map(getGridCenter);

  const camera = fitCamera(positions, SIZE, { top: 80, bottom: 200, horizontal: 30 });

  expect(Math.abs(camera.center.longitude)).toBeGreaterThan(160);
  expect(positions.every(position => isInView(camera, position, SIZE, NO_PADDING))).toBe(true);
});

test('fits a single position at a finite zoom', () => {
  const camera = fitCamera([getGridCenter('JO22')], SIZE, NO_PADDING);

  expect(camera.zoom).toBe(5);
  expect(camera.center.longitude).toBeCloseTo(5);
});

test('converts a camera to a region and back', () => {
  const camera = convertRegionToCamera(convertCameraToRegion(CAMERA, SIZE), SIZE);

  expect(camera.zoom).toBeCloseTo(CAMERA.zoom);
  expect(camera.center.latitude).toBeCloseTo(CAMERA.center.latitude);
});

test('draws only the visible cells of both world copies at the antimeridian', () => {
  const copies = findWorldCopies(outlines, { ...CAMERA, zoom: 6 }, SIZE);

  expect(copies.map(({ index, cells }) => [index, cells.map(cell => cell.key)])).toEqual([
    [0, ['8:2:7', '8:3:7']],
    [1, ['8:2:0', '8:3:0']],
  ]);
});
