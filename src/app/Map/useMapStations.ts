import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import {
  createGridLocator,
  type MapStation,
  mergeLayers,
  type StationLayers,
} from '@core/map/stations';
import type { MapLayer } from '@core/map/types';
import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';

export interface LayerOption {
  readonly layer: MapLayer;
  readonly count: number;
  readonly isVisible: boolean;
}

interface MapStations {
  /** Hidden layers are empty. */
  readonly layers: StationLayers;
  readonly stations: readonly MapStation[];
  /** The presence layers are options only while presence is on. */
  readonly options: readonly LayerOption[];
  toggleLayer(layer: MapLayer): void;
}

export function useMapStations(homeGrid: string): MapStations {
  const { decodedStations, presence } = useServices();
  useFocusEffect(useCallback(() => presence.observeLayers(), [presence]));
  const decoded = useStoreWhileFocused(decodedStations.store, state => state.stations);
  const { heard, online, onlineCount, status } = useStoreWhileFocused(
    presence.store,
    state => state,
  );
  const [isVisible, setIsVisible] = useState({ decoded: true, heard: true, online: true });

  const layers = useMemo(
    () => ({
      decoded: isVisible.decoded ? decoded : [],
      heard: isVisible.heard ? heard : [],
      online: isVisible.online ? online : [],
    }),
    [decoded, heard, online, isVisible],
  );
  const locateGrid = useMemo(() => createGridLocator(homeGrid), [homeGrid]);
  const stations = useMemo(() => mergeLayers(layers, locateGrid), [layers, locateGrid]);

  const counts = { decoded: decoded.length, heard: heard.length, online: onlineCount };
  const offered: MapLayer[] = status === 'off' ? ['decoded'] : ['decoded', 'heard', 'online'];
  return {
    layers,
    stations,
    options: offered.map(layer => ({ layer, count: counts[layer], isVisible: isVisible[layer] })),
    toggleLayer: layer => setIsVisible(current => ({ ...current, [layer]: !current[layer] })),
  };
}
