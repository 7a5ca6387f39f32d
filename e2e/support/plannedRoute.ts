import type { Page } from '@playwright/test';
import {
  indexRoute,
  type IndexedRoute,
  type Maneuver,
} from '../../src/features/drive/engine/indexedRoute';
import type { Route, Step } from '../../src/shared/api/types';
import { startFastestDrive } from './trips';

/** Starts a drive from Home, and returns the route that the server gave the app. */
export async function startDriveAndGetRoute(
  page: Page,
  placeName: string,
): Promise<IndexedRoute> {
  const [response] = await Promise.all([
    page.waitForResponse(
      candidate =>
        candidate.url().endsWith('/route') &&
        candidate.request().postDataJSON()?.route_preference === 'fastest',
    ),
    startFastestDrive(page, placeName),
  ]);
  return indexRoute((await response.json()) as Route);
}

export function findManeuver(
  route: IndexedRoute,
  type: Step['maneuver'],
  minOffsetM = 0,
): Maneuver {
  const maneuver = route.maneuvers.find(
    ({ step, startOffsetM }) =>
      step.maneuver === type && startOffsetM >= minOffsetM,
  );
  if (!maneuver) {
    throw new Error(`The route has no ${type} step after ${minOffsetM} m.`);
  }
  return maneuver;
}
