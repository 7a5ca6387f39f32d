import { expect, type Page } from '@playwright/test';
import type { Point } from '../../src/shared/api/types';
import { devServer } from './account';

/** Places in the default road data. */
export const ISLAND_HOSPITAL = 'St Mary’s Hospital';
/** From the motorway network's start, the quickest way here is by motorway. */
export const BEYOND_MOTORWAY = 'Cresthaven Garden Centre';
/** From that start, the way here has a roundabout after a long 30 mph road. */
export const BEYOND_BYPASS = 'Brackenford Leisure Centre';
export const ONLY_BY_MOTORWAY = 'Larkfield Services';

export async function getMotorwayNetworkStart(): Promise<Point> {
  const [, startPoint] = await devServer.getStartPoints();
  if (!startPoint) {
    throw new Error('GET /dev/start-points has no motorway network entry.');
  }
  return { lat: startPoint.lat, lng: startPoint.lng };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function searchFromHome(page: Page, query: string) {
  await getButton(page, 'Where to?').click();
  await page.getByRole('searchbox').fill(query);
}

export async function selectPrediction(page: Page, placeName: string) {
  // The road data has both kinds of apostrophe, and "St" with and without a stop.
  const pattern = placeName.replace('’', '.').replace('St ', 'St\\.? ');
  await getButton(page, new RegExp(`^${pattern}`))
    .first()
    .click();
}

export async function openRoutePreview(page: Page, placeName: string) {
  await searchFromHome(page, placeName);
  await selectPrediction(page, placeName);
}

export async function waitForRoute(page: Page) {
  await expect(getButton(page, 'Start')).toBeEnabled();
}

export async function selectFastestRoute(page: Page) {
  await waitForRoute(page);
  // When the two routes are the same, there is one card and nothing to choose.
  for (const card of await page
    .getByRole('radio', { name: /^Fastest/ })
    .all()) {
    await card.click();
  }
}

export async function startDrive(page: Page) {
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'End drive')).toBeVisible();
}

/** From Home. */
export async function startFastestDrive(page: Page, placeName: string) {
  await openRoutePreview(page, placeName);
  await selectFastestRoute(page);
  await startDrive(page);
}

/** From Home, for level 1 and the driver's location. */
export async function openPracticePreview(page: Page) {
  await getButton(page, /Gradual Exposure/).click();
  await getButton(page, 'Build route').click();
  await getButton(page, /^Current location/).click();
}
