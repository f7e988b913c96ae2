import { getDrawnArea } from './camera';
import type { Line } from './geometry';
import { projectToWorld } from './mercator';
import { OUTLINE_WORLD_SIZE, type OutlineCell, type WorldOutlines } from './outline';
import type { MapCamera, Size } from './types';

const MIN_DETAIL_ZOOM = 3;
/** A world coordinate this close to 0 or 1 lies on the top or bottom edge. */
const EDGE_TOLERANCE = 1e-4;

/** One repetition of the world from west to east. */
export interface WorldCopy {
  /** 0 spans the world coordinates 0..1, -1 lies to its west. */
  readonly index: number;
  readonly cells: readonly (OutlineCell & { readonly key: string })[];
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

/** Returns the copies of the world in the drawn area, each with only its visible cells. */
export function findWorldCopies(
  outlines: WorldOutlines,
  camera: MapCamera,
  size: Size,
): WorldCopy[] {
  const { cellsPerSide, cells } =
    camera.zoom < MIN_DETAIL_ZOOM ? outlines.overview : outlines.detail;
  const { min, max } = getDrawnArea(camera, size);
  const listCellIndexes = (from: number, to: number): number[] =>
    listIntegers(
      Math.max(0, Math.floor(from * cellsPerSide)),
      Math.min(cellsPerSide - 1, Math.floor(to * cellsPerSide)),
    );

  return listIntegers(Math.floor(min.x), Math.floor(max.x)).map(index => ({
    index,
    cells: listCellIndexes(min.y, max.y).flatMap(row =>
      listCellIndexes(min.x - index, max.x - index).map(column => ({
        ...cells[row * cellsPerSide + column],
        key: `${cellsPerSide}:${row}:${column}`,
      })),
    ),
  }));
}

/** A view taller than the world shows beyond its edges, so shapes that touch an edge continue. */
function extendPastEdge(y: number): number {
  if (y < EDGE_TOLERANCE) {
    return -2;
  }
  return y > 1 - EDGE_TOLERANCE ? 3 : y;
}

const pathDataCache = new WeakMap<Line, string>();

function formatLine(line: Line): string {
  let pathData = pathDataCache.get(line);
  if (pathData === undefined) {
    const points = line.map(position => {
      const { x, y } = projectToWorld(position);
      return [x, extendPastEdge(y)].map(value => Math.round(value * OUTLINE_WORLD_SIZE)).join(' ');
    });
    pathData = `M${points.join('L')}`;
    pathDataCache.set(line, pathData);
  }
  return pathData;
}

/** Returns SVG path data in the coordinates of the outlines. */
export function formatPathData(lines: readonly Line[]): string {
  return lines.map(formatLine).join('');
}
