/** The bundled tiles: `{light,dark}/{z}/{x}/{y}.png` in this directory of the app bundle. */
export const TILE_DIRECTORY = 'map-tiles';
export const TILE_SIZE_PX = 512;
export const MAX_TILE_ZOOM = 4;
