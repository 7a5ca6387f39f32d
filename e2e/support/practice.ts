import type { Page } from '@playwright/test';
import type { Point } from '../../src/shared/api/types';
import type { TestAccount } from './account';
import { getButton } from './trips';

export async function addCompletions(
  account: TestAccount,
  level: number,
  count: number,
) {
  for (let index = 0; index < count; index += 1) {
    await account.addDrive({ exposure_level: level, dest_label: 'Practice' });
  }
}

/** From Home. */
export function openExposure(page: Page) {
  return getButton(page, /^Gradual Exposure/).click();
}

export function getLevelButton(page: Page, level: number) {
  return getButton(page, new RegExp(`^Level ${level} `));
}

export function createGpxTrack(name: string, points: readonly Point[]) {
  const trackPoints = points.map(
    ({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`,
  );
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>${name}</name><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}

/** From Gradual Exposure. */
export async function importGpxFile(page: Page, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Import a route/).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'route.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(content),
  });
}
