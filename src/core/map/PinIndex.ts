import Supercluster from 'supercluster';

import type { Coordinates } from '../grid';
import { getDrawnArea, getWorldSize } from './camera';
import { unprojectFromWorld } from './mercator';
import { LAYER_PRIORITY, type MapStation } from './stations';
import { MAX_TILE_ZOOM } from './tiles';
import type { MapCamera, MapLayer, Size } from './types';

/** Stations closer than this many points share a pin. */
const CLUSTER_RADIUS = 32;
const ZOOM_STEP = 0.25;
/** A cluster of up to this many stations is quicker to choose from in a list. */
const MAX_LISTED_COUNT = 4;

export interface Pin {
  readonly id: string;
  readonly position: Coordinates;
  /** The layers of its stations, the most frequent first and otherwise by priority. */
  readonly layers: readonly MapLayer[];
  readonly stations: readonly MapStation[];
}

/** Rounds `zoom` down, so that small changes reuse a PinIndex. */
export function getClusterZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
}

export function createPin(stations: readonly MapStation[], position: Coordinates): Pin {
  const layers = LAYER_PRIORITY.map(layer => ({
    layer,
    count: stations.filter(station => station[layer]).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ layer }) => layer);
  return { id: stations[0].call, position, layers, stations };
}

/** True if pressing the cluster should zoom in. Every map can reach `MAX_TILE_ZOOM`. */
export function canSplitByZooming({ stations }: Pin, zoom: number): boolean {
  return (
    stations.length > MAX_LISTED_COUNT &&
    zoom < MAX_TILE_ZOOM - ZOOM_STEP &&
    stations.some(station => station.location.grid !== stations[0].location.grid)
  );
}

interface Members {
  stations: MapStation[];
}

/** Busy squares hold many stations, so one point per grid makes the index much smaller. */
function groupByGrid(stations: readonly MapStation[]): MapStation[][] {
  const groups = new Map<string, MapStation[]>();
  for (const station of stations) {
    const group = groups.get(station.location.grid);
    if (group) {
      group.push(station);
    } else {
      groups.set(station.location.grid, [station]);
    }
  }
  return [...groups.values()];
}

/** Clusters stations for one zoom. */
export class PinIndex {
  private readonly clusters: Supercluster<Members, Members>;

  constructor(stations: readonly MapStation[], zoom: number) {
    // One level with the world's size as its extent avoids building the levels that are not shown.
    this.clusters = new Supercluster<Members, Members>({
      minZoom: 0,
      maxZoom: 0,
      extent: getWorldSize(zoom),
      radius: CLUSTER_RADIUS,
      map: members => ({ stations: [...members.stations] }),
      reduce: (cluster, members) => void cluster.stations.push(...members.stations),
    });
    this.clusters.load(
      groupByGrid(stations).map(group => {
        const { longitude, latitude } = group[0].location.position;
        return {
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [longitude, latitude] },
          properties: { stations: group },
        };
      }),
    );
  }

  /** Returns the pins in the drawn area. */
  findPins(camera: MapCamera, size: Size): Pin[] {
    const { min, max } = getDrawnArea(camera, size);
    const northWest = unprojectFromWorld(min);
    const southEast = unprojectFromWorld(max);
    const features = this.clusters.getClusters(
      [northWest.longitude, southEast.latitude, southEast.longitude, northWest.latitude],
      0,
    );
    return features.map(({ geometry, properties }) => {
      const [longitude, latitude] = geometry.coordinates;
      return createPin(properties.stations, { latitude, longitude });
    });
  }
}
