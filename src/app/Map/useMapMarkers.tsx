import { useMemo } from 'react';

import type { Coordinates } from '@core/grid';
import { selectLabeledPins } from '@core/map/labels';
import { createPin, getClusterZoom, type Pin, PinIndex } from '@core/map/PinIndex';
import { layOutPins } from '@core/map/pinLayout';
import type { MapStation } from '@core/map/stations';
import type { MapCamera, Size } from '@core/map/types';
import type { MapMarker } from '@platform/MapView';
import { formatCount } from '@utils/format';

import { LAYER_STYLES } from './layers';
import { HomePinView, PinView } from './PinView';

const Z_INDEX = { home: 1, pin: 2, selected: 3 };

interface MarkerOptions {
  readonly stations: readonly MapStation[];
  readonly selected: MapStation | null;
  readonly home: Coordinates;
  readonly camera: MapCamera;
  readonly size: Size;
  onPinPress(pin: Pin): void;
}

function describePin({ stations, layers }: Pin): string {
  const [{ call, location }] = stations;
  const subject =
    stations.length === 1
      ? `${call}, ${location.grid}`
      : `${formatCount(stations.length, 'station')} near ${location.grid}`;
  return [subject, ...layers.map(layer => LAYER_STYLES[layer].label.toLowerCase())].join(', ');
}

export function useMapMarkers({
  stations,
  selected,
  home,
  camera,
  size,
  onPinPress,
}: MarkerOptions): MapMarker[] {
  const clusterZoom = getClusterZoom(camera.zoom);
  const index = useMemo(() => new PinIndex(stations, clusterZoom), [stations, clusterZoom]);

  return useMemo(() => {
    const pins = layOutPins(index.findPins(camera, size), home, selected, camera.zoom);
    const selectedPins = selected ? [createPin([selected], selected.location.position)] : [];
    const labeledIds = selectLabeledPins([...selectedPins, ...pins], home, camera);

    function createMarker(pin: Pin, isSelected: boolean): MapMarker {
      const stationCount = pin.stations.length;
      const label = labeledIds.has(pin.id) ? pin.id : null;
      const [mainLayer, secondLayer, thirdLayer] = pin.layers;
      const look = { mainLayer, secondLayer, thirdLayer, stationCount, label, isSelected };
      return {
        key: [pin.id, ...Object.values(look)].join(':'),
        position: pin.position,
        accessibilityLabel: describePin(pin),
        zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.pin,
        content: <PinView {...look} />,
        onPress: () => onPinPress(pin),
      };
    }

    const homeMarker: MapMarker = {
      key: 'home',
      position: home,
      accessibilityLabel: 'Your station',
      zIndex: Z_INDEX.home,
      content: <HomePinView />,
    };
    return [
      homeMarker,
      ...pins.map(pin => createMarker(pin, false)),
      ...selectedPins.map(pin => createMarker(pin, true)),
    ];
  }, [index, selected, home, camera, size, onPinPress]);
}
