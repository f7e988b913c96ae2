import { gridToLocation } from '@ham2k/lib-maidenhead-grid';
import { geoDistance } from 'd3-geo';

export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

const GRID_PATTERN = /^[A-R]{2}\d{2}([A-X]{2})?$/i;
const EARTH_RADIUS_KM = 6371;

/** True for a 4- or 6-character Maidenhead locator in any letter case. */
export function isValidGrid(text: string): boolean {
  return GRID_PATTERN.test(text);
}

/** Applies the conventional letter case: `en37AB` becomes `EN37ab`. */
export function normalizeGrid(text: string): string {
  const trimmed = text.trim();
  return trimmed.slice(0, 4).toUpperCase() + trimmed.slice(4).toLowerCase();
}

/** Returns the first four characters, which are all that a standard message carries. */
export function getGridSquare(grid: string): string {
  return grid.slice(0, 4).toUpperCase();
}

/** Returns the centre of the square, or null if `grid` does not start with a valid locator. */
export function getGridCenter(grid: string): Coordinates | null {
  const locator = grid.slice(0, 6);
  if (!isValidGrid(locator)) {
    return null;
  }
  const [latitude, longitude] = gridToLocation(locator);
  return { latitude, longitude };
}

/** Returns the great-circle distance between the centres, or null if a grid is invalid. */
export function getDistanceKm(fromGrid: string, toGrid: string): number | null {
  const from = getGridCenter(fromGrid);
  const to = getGridCenter(toGrid);
  if (!from || !to) {
    return null;
  }
  const radians = geoDistance([from.longitude, from.latitude], [to.longitude, to.latitude]);
  return radians * EARTH_RADIUS_KM;
}
