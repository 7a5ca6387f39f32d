import type { Route as InterceptedRequest } from '@playwright/test';
import type { Route } from '../../src/shared/api/types';
import { expect } from '../support/fixtures';
import { findManeuver, startDriveAndGetRoute } from '../support/plannedRoute';
import type { ScreenState, StateContext } from '../support/screenStates';
import {
  BEYOND_BYPASS,
  BEYOND_MOTORWAY,
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
  ISLAND_HOSPITAL,
  openRoutePreview,
  selectFastestRoute,
  startDrive,
  waitForRoute,
} from '../support/trips';

const NOON_HOUR = 12;
const NIGHT_HOUR = 23;

/** Tomorrow, because the simulated clock never runs behind the real one. */
function getTimeMsAtHour(hour: number): number {
  return new Date().setUTCHours(24 + hour, 0, 0, 0);
}

async function startIslandDrive(
  { account, app, page }: StateContext,
  hour = NIGHT_HOUR,
) {
  await app.open({ account, speedMph: 24, timeMs: getTimeMsAtHour(hour) });
  return startDriveAndGetRoute(page, ISLAND_HOSPITAL);
}

async function startMotorwayNetworkDrive(
  { account, app, page }: StateContext,
  placeName: string,
) {
  await app.open({
    account,
    speedMph: 60,
    point: await getMotorwayNetworkStart(),
    timeMs: getTimeMsAtHour(NIGHT_HOUR),
  });
  return startDriveAndGetRoute(page, placeName);
}

async function replaceRoadNames(request: InterceptedRequest) {
  const response = await request.fetch();
  const route: Route = await response.json();
  const steps = route.steps.map(step => ({
    ...step,
    road_ref: 'A6182',
    road_name: 'Whitwell and Niton Undercliff Northern Relief Road',
  }));
  await request.fulfill({ response, json: { ...route, steps } });
}

/** Jumps most of the way, then drives the rest so that the engine accepts the new position. */
async function skipTo({ simulator }: StateContext, routeDistanceM: number) {
  await simulator.driveFor(2000);
  await simulator.jumpAhead(routeDistanceM - 300);
  await simulator.driveUntil({ routeDistanceM });
}

const driveStates: ScreenState[] = [
  {
    name: 'night-prompt',
    async arrange(context) {
      await startIslandDrive(context);
      await context.simulator.driveUntil({ routeDistanceM: 1500 });
      await context.simulator.advanceUntil({ audioStarts: 'junction' });
    },
  },
  {
    name: 'roundabout',
    async arrange(context) {
      const route = await startMotorwayNetworkDrive(context, BEYOND_BYPASS);
      const { startOffsetM } = findManeuver(route, 'roundabout');
      await context.simulator.updateSettings({ speedMph: 28 });
      await skipTo(context, startOffsetM - 180);
    },
  },
  {
    name: 'long-names',
    async arrange(context) {
      await context.page.route('**/route', replaceRoadNames);
      await startMotorwayNetworkDrive(context, BEYOND_MOTORWAY);
      await context.simulator.updateSettings({ speedMph: 18 });
      await context.simulator.driveUntil({ routeDistanceM: 100 });
    },
  },
  {
    name: 'day',
    async arrange(context) {
      await startIslandDrive(context, NOON_HOUR);
      await context.simulator.driveUntil({ routeDistanceM: 800 });
      await context.page.getByRole('switch', { name: 'Mute prompts' }).click();
    },
  },
  {
    name: 'motorway-exit',
    async arrange(context) {
      const route = await startMotorwayNetworkDrive(context, BEYOND_MOTORWAY);
      const { startOffsetM } = findManeuver(route, 'motorway_exit');
      await skipTo(context, startOffsetM - 3000);
      await context.simulator.driveUntil({ audioStarts: 'motorway_exit' });
    },
  },
  {
    name: 'lanes',
    async arrange(context) {
      const route = await startMotorwayNetworkDrive(context, BEYOND_MOTORWAY);
      const { startOffsetM } = findManeuver(route, 'motorway_exit');
      await skipTo(context, startOffsetM - 600);
      await expect(
        context.page.getByRole('img', { name: /^Use lane/ }),
      ).toBeVisible();
    },
  },
  {
    name: 'joining-route',
    async arrange({ account, app, page, simulator }) {
      const point = await getMotorwayNetworkStart();
      await app.open({ account, point, timeMs: getTimeMsAtHour(NOON_HOUR) });
      await openRoutePreview(page, BEYOND_BYPASS);
      await waitForRoute(page);
      // The simulator puts the car on a new route, so it is moved off before the first fix.
      await simulator.updateSettings({ isGpsEnabled: false });
      await startDrive(page);
      await simulator.deviate(50);
      await simulator.updateSettings({ isGpsEnabled: true });
      await expect(
        getVisibleText(page, 'Head for the blue line'),
      ).toBeVisible();
    },
  },
  {
    name: 'weak-gps',
    async arrange(context) {
      const { page, simulator } = context;
      await startIslandDrive(context);
      await simulator.driveUntil({ routeDistanceM: 800 });
      await simulator.updateSettings({ isGpsEnabled: false });
      await simulator.advanceClock(20_000);
      await expect(getVisibleText(page, 'GPS signal weak')).toBeVisible();
    },
  },
  {
    name: 'rerouting',
    async arrange(context) {
      const { app, page, simulator } = context;
      await startIslandDrive(context);
      await simulator.driveUntil({ routeDistanceM: 800 });
      await app.stallRequests('/route');
      await simulator.deviate(80);
      await simulator.updateSettings({ timeScale: 1 });
      await expect(getVisibleText(page, 'Finding a new way')).toBeVisible();
      await simulator.updateSettings({ timeScale: 0 });
    },
  },
  {
    name: 'offline-off-route',
    async arrange(context) {
      const { simulator } = context;
      await startIslandDrive(context);
      await simulator.driveUntil({ routeDistanceM: 800 });
      await simulator.updateSettings({ isOnline: false });
      await simulator.deviate(80);
      await simulator.advanceUntil({ audioStarts: 'offline' });
    },
  },
  {
    name: 'locked-end',
    // A rotation cancels the confirmation.
    hasLandscape: false,
    async arrange(context) {
      const { page, simulator } = context;
      await startIslandDrive(context);
      await simulator.driveUntil({ routeDistanceM: 400 });
      await getButton(page, 'End drive').click();
      await expect(getVisibleText(page, 'Tap again')).toBeVisible();
    },
  },
  {
    name: 'arriving',
    async arrange(context) {
      const route = await startMotorwayNetworkDrive(context, BEYOND_BYPASS);
      await context.simulator.updateSettings({ speedMph: 20 });
      await skipTo(context, route.line.lengthM - 100);
      await expect(getVisibleText(context.page, 'Nearly there')).toBeVisible();
    },
  },
  {
    name: 'rehearsal',
    async arrange({ account, app, page, simulator }) {
      await app.open({ account, timeMs: getTimeMsAtHour(NIGHT_HOUR) });
      await openRoutePreview(page, ISLAND_HOSPITAL);
      await selectFastestRoute(page);
      await getButton(page, 'Rehearse').click();
      await getButton(page, 'Next tricky spot').click();
      await simulator.advanceClock(10_000);
    },
  },
];

export const states = driveStates.map(state => ({
  hasLandscape: true,
  ...state,
}));
