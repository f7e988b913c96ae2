import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@components/Card';
import type { Coordinates } from '@core/grid';
import { canSplitByZooming, type Pin } from '@core/map/PinIndex';
import type { MapStation } from '@core/map/stations';
import type { Size } from '@core/map/types';
import { usePlatform } from '@hooks/usePlatform';
import { useIsDark } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import { useIsOnline } from '../Community/useIsOnline';
import { CameraButtons } from './CameraButtons';
import { LayerChips } from './LayerChips';
import { MapNotice } from './MapNotice';
import { StationCard } from './StationCard';
import { StationListSheet } from './StationListSheet';
import { SummaryCard } from './SummaryCard';
import { SvgMap } from './SvgMap';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useNight, usePathStrokes } from './useMapOverlays';
import { useMapStations } from './useMapStations';

const MAX_PANEL_WIDTH = 440;
/** Apple's and Google's terms require their logo at the bottom edge to stay visible. */
const ATTRIBUTION_HEIGHT = 36;

interface StationMapProps {
  readonly homeGrid: string;
  readonly home: Coordinates;
  readonly size: Size;
}

function listPositions(stations: readonly MapStation[]): Coordinates[] {
  return stations.map(station => station.location.position);
}

export function StationMap({ homeGrid, home, size }: StationMapProps): ReactElement {
  const SystemMap = usePlatform().MapView;
  const MapView = SystemMap ?? SvgMap;
  const isOffline = !useIsOnline();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const { layers, stations, options, toggleLayer } = useMapStations(homeGrid);
  const [camera, controls] = useMapCamera(home, size);
  const [selectedCall, setSelectedCall] = useState<string | null>(null);
  const [listedStations, setListedStations] = useState<readonly MapStation[] | null>(null);
  const selected = stations.find(station => station.call === selectedCall) ?? null;

  const selectStation = useCallback(
    (station: MapStation) => {
      setListedStations(null);
      setSelectedCall(station.call);
      controls.revealPosition(station.location.position);
    },
    [controls],
  );
  const onPinPress = useCallback(
    (pin: Pin) => {
      if (pin.stations.length === 1) {
        selectStation(pin.stations[0]);
      } else if (canSplitByZooming(pin, camera.zoom)) {
        controls.showPositions(listPositions(pin.stations));
      } else {
        setListedStations(pin.stations);
      }
    },
    [camera.zoom, controls, selectStation],
  );

  const markers = useMapMarkers({ stations, selected, home, camera, size, onPinPress });
  const paths = usePathStrokes(home, layers, selected);
  const { shades, terminator } = useNight();
  const strokes = useMemo(() => [terminator, ...paths], [terminator, paths]);

  return (
    <>
      <MapView
        size={size}
        camera={camera}
        colorScheme={colorScheme}
        isOffline={isOffline}
        shades={shades}
        strokes={strokes}
        markers={markers}
        onCameraChange={controls.setCamera}
        onBackgroundPress={() => setSelectedCall(null)}
      />
      <View style={[styles.overlay, SystemMap && styles.aboveAttribution]}>
        <View style={styles.top}>
          <LayerChips options={options} onToggle={toggleLayer} />
          <MapNotice isOffline={isOffline} />
        </View>
        <View style={styles.bottom}>
          {!selected && (
            <CameraButtons
              controls={controls}
              onShowAll={() => controls.showPositions([home, ...listPositions(stations)])}
            />
          )}
          <Card style={styles.card}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cardContent}>
              {selected ? (
                <StationCard station={selected} onClose={() => setSelectedCall(null)} />
              ) : (
                <SummaryCard
                  stations={stations}
                  isDecodedLayerVisible={options[0].isVisible}
                  onListPress={() => setListedStations(stations)}
                />
              )}
            </ScrollView>
          </Card>
        </View>
      </View>
      {listedStations && (
        <StationListSheet
          stations={listedStations}
          onSelect={selectStation}
          onClose={() => setListedStations(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
  aboveAttribution: { paddingBottom: ATTRIBUTION_HEIGHT },
  top: { maxWidth: MAX_PANEL_WIDTH, gap: SPACING.xs, pointerEvents: 'box-none' },
  bottom: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    flexShrink: 1,
    alignSelf: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1 },
  cardContent: { gap: SPACING.sm, padding: SPACING.md },
});
