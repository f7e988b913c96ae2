import { useMemo } from 'react';

import type { Coordinates } from '@core/grid';
import { traceNight } from '@core/map/night';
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

export function useNightShades(): MapShade[] {
  const timeMs = useCorrectedTime(NIGHT_UPDATE_INTERVAL_MS);
  const color = MAP_COLORS[useIsDark() ? 'dark' : 'light'].night;
  return useMemo(
    () =>
      SUN_DEPRESSIONS_DEGREES.map(degrees => ({
        key: `night:${degrees}`,
        polygons: traceNight(timeMs, degrees),
        color,
      })),
    [timeMs, color],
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
