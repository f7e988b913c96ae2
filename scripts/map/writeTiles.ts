import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { OUTLINE_WORLD_SIZE, type WorldOutlines } from '@core/map/outline';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@core/map/tiles';
import { MAP_COLORS } from '@theme/mapColors';

type ColorScheme = keyof typeof MAP_COLORS;

const LINE_WIDTH_PX = 1.2;
const PALETTE_SIZE = 16;

function createWorldSvg(outlines: WorldOutlines, colorScheme: ColorScheme, sizePx: number): string {
  const colors = MAP_COLORS[colorScheme];
  const { cells } = outlines.detail;
  const lineWidth = (LINE_WIDTH_PX * OUTLINE_WORLD_SIZE) / sizePx;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${OUTLINE_WORLD_SIZE} ${OUTLINE_WORLD_SIZE}">
    <rect width="100%" height="100%" fill="${colors.water}"/>
    <path d="${cells.map(cell => cell.land).join('')}" fill="${colors.land}"/>
    <g fill="none" stroke-width="${lineWidth}" stroke-linejoin="round">
      <path d="${cells.map(cell => cell.borders).join('')}" stroke="${colors.border}"/>
      <path d="${outlines.graticule}" stroke="${colors.graticule}"/>
    </g>
  </svg>`;
}

/** Writes `{z}/{x}/{y}.png` under `outputDirectory` for every zoom up to `MAX_TILE_ZOOM`. */
export async function writeTiles(
  outlines: WorldOutlines,
  colorScheme: ColorScheme,
  outputDirectory: string,
): Promise<void> {
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const tilesPerSide = 2 ** zoom;
    const svg = createWorldSvg(outlines, colorScheme, tilesPerSide * TILE_SIZE_PX);
    const world = await sharp(Buffer.from(svg))
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    for (let x = 0; x < tilesPerSide; x++) {
      const columnDirectory = path.join(outputDirectory, String(zoom), String(x));
      await mkdir(columnDirectory, { recursive: true });
      for (let y = 0; y < tilesPerSide; y++) {
        await sharp(world.data, { raw: world.info })
          .extract({
            left: x * TILE_SIZE_PX,
            top: y * TILE_SIZE_PX,
            width: TILE_SIZE_PX,
            height: TILE_SIZE_PX,
          })
          .png({ colors: PALETTE_SIZE, dither: 0, compressionLevel: 9 })
          .toFile(path.join(columnDirectory, `${y}.png`));
      }
    }
  }
}
