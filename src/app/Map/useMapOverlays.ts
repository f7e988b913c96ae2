import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Coordinates } from '@core/grid';
import { traceNight, traceTerminator } from '@core/map/night';
import { createPathTracer, selectPathGrids } from '@core/map/paths';
import type { MapStation, StationLayers } from '@core/map/stations';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useColors, useIsDark } from '@hooks/useTheme';
import type { MapShade, MapStroke } from '@platform/MapView';
import { MAP_COLORS } from '@theme/mapColors';

const NIGHT_UPDATE_INTERVAL_MS = 60_000;
/** Sunset, and the ends of civil and nautical twilight. */
const SUN_DEPRESSIONS_DEGREES = [0, 6, 12];
/** Alpha suffixes of `#RRGGBB` colours. */
const DECODED_PATH_ALPHA = '47';
const HEARD_PATH_ALPHA = '99';

export function useNight(): { shades: MapShade[]; terminator: MapStroke } {
  const nowMs = useCorrectedTime(NIGHT_UPDATE_INTERVAL_MS, useIsFocused());
  const timeMs = nowMs - (nowMs % NIGHT_UPDATE_INTERVAL_MS);
  const colors = MAP_COLORS[useIsDark() ? 'dark' : 'light'];
  return useMemo(
    () => ({
      shades: SUN_DEPRESSIONS_DEGREES.map(degrees => ({
        key: `night:${degrees}`,
        polygons: traceNight(timeMs, degrees),
        color: colors.night,
      })),
      terminator: {
        key: 'terminator',
        lines: traceTerminator(timeMs),
        color: colors.terminator,
        width: 0.75,
      },
    }),
    [timeMs, colors],
  );
}

/** Great circles from `home` to recent decodes, to stations that heard us and to the selection. */
export function usePathStrokes(
  home: Coordinates,
  layers: StationLayers,
  selected: MapStation | null,
): MapStroke[] {
  const colors = useColors();
  const tracePath = useMemo(() => createPathTracer(home), [home]);
  const selectedGrid = selected?.location.grid;
  const selectedColor = selected?.heard ? colors.mention : colors.accent;

  return useMemo(() => {
    const grids = selectPathGrids(layers);
    const strokes: MapStroke[] = [
      {
        key: 'decoded',
        lines: grids.decoded.flatMap(tracePath),
        color: colors.accent + DECODED_PATH_ALPHA,
        width: 1,
      },
      {
        key: 'heard',
        lines: grids.heard.flatMap(tracePath),
        color: colors.mention + HEARD_PATH_ALPHA,
        width: 1,
        dashPattern: [3, 4],
      },
      {
        key: 'selected',
        lines: selectedGrid ? tracePath(selectedGrid) : [],
        color: selectedColor,
        width: 2,
      },
    ];
    return strokes.filter(stroke => stroke.lines.length > 0);
  }, [layers, selectedGrid, selectedColor, tracePath, colors]);
}
