import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TILE_DIRECTORY } from '@core/map/tiles';

import { createOutlines } from './map/createOutlines';
import { writeTiles } from './map/writeTiles';

const MAP_DIRECTORY = path.join(__dirname, '..', 'assets', 'map');

/** Regenerates the svg map's outlines and the offline tiles from Natural Earth's countries. */
async function generateMap(): Promise<void> {
  const outlines = createOutlines();
  const tileDirectory = path.join(MAP_DIRECTORY, 'bundled', TILE_DIRECTORY);
  await rm(tileDirectory, { recursive: true, force: true });
  await mkdir(tileDirectory, { recursive: true });
  await writeFile(path.join(MAP_DIRECTORY, 'outlines.generated.json'), JSON.stringify(outlines));
  await writeTiles(outlines, 'light', path.join(tileDirectory, 'light'));
  await writeTiles(outlines, 'dark', path.join(tileDirectory, 'dark'));
}

void generateMap();
