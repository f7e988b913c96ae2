import { type GeoContext, geoGraticule, geoMercator, geoPath } from 'd3-geo';
import type { GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { MAX_LATITUDE } from '@core/map/mercator';
import { OUTLINE_WORLD_SIZE, type OutlineLevel, type WorldOutlines } from '@core/map/outline';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;
type Extent = [[number, number], [number, number]];

/** Neighbouring cells share this many units of land, which hides antialiasing seams. */
const CELL_OVERLAP = 8;
const DETAIL_CELLS_PER_SIDE = 8;

/** Writes compact path data: integer steps, without those shorter than `minimumStep`. */
function createPathData(shape: GeoPermissibleObjects, extent: Extent, minimumStep: number): string {
  const projection = geoMercator()
    .scale(OUTLINE_WORLD_SIZE / (2 * Math.PI))
    .translate([OUTLINE_WORLD_SIZE / 2, OUTLINE_WORLD_SIZE / 2])
    .clipExtent(extent);
  const subpaths: { x: number; y: number; start: string; steps: number[] }[] = [];
  const context: GeoContext = {
    moveTo(exactX, exactY) {
      const [x, y] = [Math.round(exactX), Math.round(exactY)];
      subpaths.push({ x, y, start: `M${x} ${y}`, steps: [] });
    },
    lineTo(exactX, exactY) {
      const subpath = subpaths[subpaths.length - 1];
      const [stepX, stepY] = [Math.round(exactX) - subpath.x, Math.round(exactY) - subpath.y];
      if (Math.hypot(stepX, stepY) >= minimumStep) {
        subpath.steps.push(stepX, stepY);
        subpath.x += stepX;
        subpath.y += stepY;
      }
    },
    beginPath() {},
    closePath() {},
    arc() {},
  };
  geoPath(projection, context)(shape);
  return subpaths
    .filter(subpath => subpath.steps.length > 0)
    .map(subpath => `${subpath.start}l${subpath.steps.join(' ').replaceAll(' -', '-')}`)
    .join('');
}

function getCellExtent(index: number, cellsPerSide: number, margin: number): Extent {
  const cellSize = OUTLINE_WORLD_SIZE / cellsPerSide;
  const left = (index % cellsPerSide) * cellSize;
  const top = Math.floor(index / cellsPerSide) * cellSize;
  return [
    [left - margin, top - margin],
    [left + cellSize + margin, top + cellSize + margin],
  ];
}

function createLevel(atlas: Atlas, cellsPerSide: number, minimumStep: number): OutlineLevel {
  const land = feature(atlas, atlas.objects.land);
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  const cells = Array.from({ length: cellsPerSide ** 2 }, (_, index) => ({
    land: createPathData(land, getCellExtent(index, cellsPerSide, CELL_OVERLAP), minimumStep),
    borders: createPathData(borders, getCellExtent(index, cellsPerSide, 0), minimumStep),
  }));
  return { cellsPerSide, cells };
}

export function createOutlines(): WorldOutlines {
  const graticule = geoGraticule()
    .extent([
      [-180, -MAX_LATITUDE],
      [180, MAX_LATITUDE],
    ])
    .step([20, 10]);
  return {
    graticule: createPathData(graticule(), getCellExtent(0, 1, 1), 1),
    overview: createLevel(require('world-atlas/countries-110m.json'), 1, 8),
    detail: createLevel(require('world-atlas/countries-50m.json'), DETAIL_CELLS_PER_SIDE, 4),
  };
}
