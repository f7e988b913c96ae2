import { type Coordinates, getGridCenter } from '../grid';
import { type Line, traceGreatCircle } from './geometry';
import type { StationLayers } from './stations';

/** More paths per layer than this would hide the map. */
const MAX_PATH_COUNT = 30;

/** Returns the grids of the latest stations in the layers that have paths. */
export function selectPathGrids(layers: StationLayers): { decoded: string[]; heard: string[] } {
  const listGrids = (stations: readonly { grid: string }[]): string[] => [
    ...new Set(stations.slice(-MAX_PATH_COUNT).map(station => station.grid)),
  ];
  const heard = listGrids([...layers.heard].sort((a, b) => a.timeMs - b.timeMs));
  return { decoded: listGrids(layers.decoded).filter(grid => !heard.includes(grid)), heard };
}

/** Returns a function that traces the great circle from `home` to a grid and caches it. */
export function createPathTracer(home: Coordinates): (grid: string) => Line[] {
  const cache = new Map<string, Line[]>();
  return grid => {
    let lines = cache.get(grid);
    if (!lines) {
      const position = getGridCenter(grid);
      lines = position ? traceGreatCircle(home, position) : [];
      cache.set(grid, lines);
    }
    return lines;
  };
}
