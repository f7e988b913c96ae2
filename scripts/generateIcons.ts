/** Renders the app icons and launch images of both phone projects from assets/logo.svg. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const IOS_ASSET_DIRECTORY = 'ios/Faintwave/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Width and height of the logo's view box. */
const LOGO_SIZE = 96;
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_DP = 96;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
/** Keeps the bars inside the 66 dp circle that every adaptive icon mask shows. */
const ADAPTIVE_ICON_MARGIN = 32;
const DARK_ICON_BAR_COLOR = '#34D399';
const PNG_COLOR_TYPE_RGB = 2;

const logo = readFileSync('assets/logo.svg', 'utf8');
const [tile, ...barElements] = logo.match(/<rect [^>]+\/>/g) ?? [];
if (!tile) {
  throw new Error('assets/logo.svg must hold a background rect followed by one rect per bar');
}
const bars = barElements.join('');
const squareTile = tile.replace(/ rx="[^"]*"/, '');
const blackTile = squareTile.replace(/fill="[^"]*"/, 'fill="#000000"');
const accentBars = bars.replace(/fill="[^"]*"/g, `fill="${DARK_ICON_BAR_COLOR}"`);

function renderPng(elements: string, sizePx: number, margin = 0): Buffer {
  const extent = LOGO_SIZE + 2 * margin;
  const viewBox = `${-margin} ${-margin} ${extent} ${extent}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeImage(path: string, png: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, png);
}

function writeIosImages(): void {
  const iconPath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon`;
  writeImage(`${iconPath}.png`, removeAlphaChannel(renderPng(squareTile + bars, IOS_ICON_SIZE_PX)));
  writeImage(`${iconPath}-dark.png`, renderPng(accentBars, IOS_ICON_SIZE_PX));
  writeImage(
    `${iconPath}-tinted.png`,
    removeAlphaChannel(renderPng(blackTile + bars, IOS_ICON_SIZE_PX)),
  );
  for (const scale of [2, 3]) {
    writeImage(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderPng(tile + bars, LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      renderPng(tile + bars, LEGACY_ICON_SIZE_DP * scale),
    );
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      renderPng(bars, ADAPTIVE_ICON_SIZE_DP * scale, ADAPTIVE_ICON_MARGIN),
    );
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`,
      renderPng(tile + bars, LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

writeIosImages();
writeAndroidImages();
