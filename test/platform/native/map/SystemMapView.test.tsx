import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { convertCameraToRegion } from '@core/map/region';
import { SystemMapView } from '@platform/native/map/SystemMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-fs', () => ({ MainBundlePath: '/My Apps/Faintwave.app' }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  const names = ['LocalTile', 'Marker', 'Polygon', 'Polyline', 'UrlTile'];
  return {
    __esModule: true,
    default: MapView,
    ...Object.fromEntries(names.map(name => [name, name])),
  };
});

const SIZE = { width: 390, height: 700 };
const CAMERA = { center: { latitude: 52, longitude: 5 }, zoom: 3 };
const OTHER_CAMERA = { center: { latitude: 40, longitude: -75 }, zoom: 4 };

function createProps(changes = {}) {
  return {
    size: SIZE,
    camera: CAMERA,
    colorScheme: 'dark',
    isOffline: false,
    shades: [],
    strokes: [],
    markers: [],
    onCameraChange: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...changes,
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  mockAnimateToRegion.mockClear();
});

test('moves to a camera that the caller chose', () => {
  render(<SystemMapView {...createProps()} />);

  screen.rerender(<SystemMapView {...createProps({ camera: OTHER_CAMERA })} />);

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [convertCameraToRegion(OTHER_CAMERA, SIZE), 300],
  ]);
});

test('does not move again to a camera that it reported', () => {
  const props = createProps();
  render(<SystemMapView {...props} />);

  fireEvent(screen.root, 'regionChangeComplete', convertCameraToRegion(OTHER_CAMERA, SIZE));
  const [camera] = props.onCameraChange.mock.lastCall;
  screen.rerender(<SystemMapView {...props} camera={camera} />);

  expect(camera.zoom).toBeCloseTo(OTHER_CAMERA.zoom);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('reads the tiles from the app bundle while offline on iOS', () => {
  render(<SystemMapView {...createProps({ isOffline: true })} />);

  expect(screen.UNSAFE_getByType('UrlTile').props.urlTemplate).toBe(
    'file:///My%20Apps/Faintwave.app/map-tiles/dark/{z}/{x}/{y}.png',
  );
});

test('reads the tiles from the assets and limits the zoom while offline on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<SystemMapView {...createProps({ isOffline: true })} />);

  expect(screen.root.props).toMatchObject({ mapType: 'none', maxZoomLevel: 4 });
  expect(screen.UNSAFE_getByType('LocalTile').props).toMatchObject({
    useAssets: true,
    pathTemplate: 'map-tiles/dark/{z}/{x}/{y}.png',
  });
});

test('gives a marker one labelled native view, which React Native does not flatten', () => {
  const marker = { key: 'home', position: CAMERA.center, accessibilityLabel: 'Your station' };

  render(<SystemMapView {...createProps({ markers: [marker] })} />);

  expect(screen.getByRole('img', { name: 'Your station' }).props.collapsable).toBe(false);
});

test('draws dashes in pixels and with butt caps on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const lines = [[CAMERA.center, OTHER_CAMERA.center]];
  const stroke = { key: 'heard', lines, color: 'white', width: 1, dashPattern: [3, 4] };

  render(<SystemMapView {...createProps({ strokes: [stroke] })} />);

  expect(screen.UNSAFE_getByType('Polyline').props).toMatchObject({
    lineDashPattern: [9, 12],
    lineCap: 'butt',
  });
});
