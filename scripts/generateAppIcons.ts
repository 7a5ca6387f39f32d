// Renders every app icon and launch logo from assets/brand/icon.svg.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Steadyway/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_SIZES = [40, 58, 60, 80, 87, 120, 180, 1024];
const LAUNCH_LOGO_SIZE = 144;

const ICON_VIEW_BOX = '0 0 108 108';
/** A launcher shows the central two thirds of an adaptive icon. */
const ADAPTIVE_VIEW_BOX = '-27 -27 162 162';
const NOTIFICATION_VIEW_BOX = '16 16 76 76';

const iconSvg = readFileSync('assets/brand/icon.svg', 'utf8');

function renderSvg(svg: string, size: number, viewBox = ICON_VIEW_BOX): Sharp {
  const attributes = `width="${size}" height="${size}" viewBox="${viewBox}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, attributes)));
}

function extractElement(id: string): string {
  const element = iconSvg.match(new RegExp(`<\\w+ id="${id}"[^>]*/>`))?.[0];
  if (!element) {
    throw new Error(`icon.svg has no element with the id "${id}".`);
  }
  return element;
}

// Themed and notification icons use only the alpha channel, so the centre line is cut out.
const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${ICON_VIEW_BOX}">
  <mask id="cutout" maskUnits="userSpaceOnUse" x="0" y="0" width="108" height="108">
    <rect width="108" height="108" fill="white"/>
    ${extractElement('centre-line').replace(/stroke="[^"]*"/, 'stroke="black"')}
  </mask>
  <g mask="url(#cutout)">${extractElement('road')}</g>
</svg>`;

async function writePng(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function main(): Promise<void> {
  for (const size of IOS_ICON_SIZES) {
    // The App Store rejects an icon that has an alpha channel.
    await writePng(
      `${IOS_ASSETS}/AppIcon.appiconset/icon-${size}.png`,
      renderSvg(iconSvg, size).removeAlpha(),
    );
  }
  for (const size of [2 * LAUNCH_LOGO_SIZE, 3 * LAUNCH_LOGO_SIZE]) {
    await writePng(
      `${IOS_ASSETS}/LaunchLogo.imageset/logo-${size}.png`,
      renderSvg(markSvg, size),
    );
  }
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
    await writePng(
      `${mipmapDirectory}/ic_launcher_foreground.png`,
      renderSvg(markSvg, 108 * scale, ADAPTIVE_VIEW_BOX),
    );
    await writePng(
      `${drawableDirectory}/ic_notification.png`,
      renderSvg(markSvg, 24 * scale, NOTIFICATION_VIEW_BOX),
    );
    await writePng(
      `${drawableDirectory}/launch_logo.png`,
      renderSvg(markSvg, LAUNCH_LOGO_SIZE * scale),
    );
  }
}

main();
