import type { Page } from '@playwright/test';
import type { Point } from '../../src/shared/api/types';
import { unwrapResponse } from '../../src/shared/api/unwrapResponse';
import { decodePolyline } from '../../src/shared/utils/polyline';
import { devServer, type TestAccount } from './account';
import { getButton, selectPrediction } from './trips';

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

/** From Home, for a level 1 loop that starts miles from the island's start point. */
export async function openDistantPracticePreview(page: Page) {
  await openExposure(page);
  await getButton(page, 'Build route').click();
  await getButton(page, 'Somewhere else').click();
  await page.getByRole('searchbox').fill('Ryde');
  await selectPrediction(page, 'Ryde,');
}

export function getLevelButton(page: Page, level: number) {
  return getButton(page, new RegExp(`^Level ${level} `));
}

function createGpxTrack(name: string, points: readonly Point[]) {
  const trackPoints = points.map(
    ({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`,
  );
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>${name}</name><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}

/** A GPX track along the server's route from the island's start point to its hospital. */
export async function createIslandGpxTrack(account: TestAccount, name: string) {
  const [origin] = await devServer.getStartPoints();
  const { polyline } = await unwrapResponse(
    account.api.POST('/route', {
      body: {
        origin: { lat: origin!.lat, lng: origin!.lng },
        destination: { lat: 50.7109, lng: -1.3013 },
        avoid_motorways: false,
        avoid_traffic: false,
      },
    }),
  );
  return createGpxTrack(name, decodePolyline(polyline));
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
