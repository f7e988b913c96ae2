/** Renders the app icons and launch images of both phone projects from assets/logo.svg. */
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp, { type Sharp } from 'sharp';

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

const logo = readFileSync('assets/logo.svg', 'utf8');
const [tile, ...barElements] = logo.match(/<rect [^>]+\/>/g) ?? [];
if (!tile) {
  throw new Error('assets/logo.svg must hold a background rect followed by one rect per bar');
}
const bars = barElements.join('');
const squareTile = tile.replace(/ rx="[^"]*"/, '');
const blackTile = squareTile.replace(/fill="[^"]*"/, 'fill="#000000"');
const accentBars = bars.replace(/fill="[^"]*"/g, `fill="${DARK_ICON_BAR_COLOR}"`);

function renderImage(elements: string, sizePx: number, margin = 0): Sharp {
  const extent = LOGO_SIZE + 2 * margin;
  const viewBox = `${-margin} ${-margin} ${extent} ${extent}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${elements}</svg>`;
  return sharp(Buffer.from(svg));
}

function writeImage(path: string, image: Sharp): void {
  mkdirSync(dirname(path), { recursive: true });
  void image.toFile(path);
}

function writeIosImages(): void {
  const iconPath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon`;
  // The App Store rejects an icon that has an alpha channel.
  writeImage(`${iconPath}.png`, renderImage(squareTile + bars, IOS_ICON_SIZE_PX).removeAlpha());
  writeImage(`${iconPath}-dark.png`, renderImage(accentBars, IOS_ICON_SIZE_PX));
  writeImage(
    `${iconPath}-tinted.png`,
    renderImage(blackTile + bars, IOS_ICON_SIZE_PX).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    writeImage(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderImage(tile + bars, LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      renderImage(tile + bars, LEGACY_ICON_SIZE_DP * scale),
    );
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      renderImage(bars, ADAPTIVE_ICON_SIZE_DP * scale, ADAPTIVE_ICON_MARGIN),
    );
    writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`,
      renderImage(tile + bars, LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

writeIosImages();
writeAndroidImages();
