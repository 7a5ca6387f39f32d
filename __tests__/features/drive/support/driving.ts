import {
  buildRoute,
  ROUTE_ORIGIN,
  type Leg,
} from '../../../../dev/driveHarness/buildRoute';
import {
  buildPlan,
  createTestController,
  type TestControllerOptions,
} from '../../../../dev/driveHarness/createTestController';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import {
  generateFixes,
  type DriverOptions,
} from '../../../../dev/driveHarness/generateFixes';
import type { DriveOptions } from '../../../../src/features/drive/engine/createDriveState';
import { indexRoute } from '../../../../src/features/drive/engine/indexedRoute';
import type { DrivePlan } from '../../../../src/features/drive/types';
import type { LocationFix } from '../../../../src/platform/location/LocationProvider';
import type { Point, Route } from '../../../../src/shared/api/types';
import { translatePoint } from '../../../../dev/utils/translatePoint';
import { MPS_PER_MPH } from '../../../../src/shared/utils/units';
import { PROMPT_CLIPS } from '../../../../src/shared/voices';

export const MPH_30 = 30 * MPS_PER_MPH;
export const MPH_70 = 70 * MPS_PER_MPH;

export function getPoint(northM: number, eastM = 0): Point {
  return translatePoint(translatePoint(ROUTE_ORIGIN, 0, northM), 90, eastM);
}

/** Fixes along `route` at 30 mph, unless `options` says otherwise. */
export function listFixes(route: Route, options: DriverOptions = {}) {
  return generateFixes(indexRoute(route), { speedMps: MPH_30, ...options });
}

export function listFixesBetween(
  route: Route,
  fromM: number,
  toM: number,
  options?: DriverOptions,
) {
  return listFixes(route, options).filter(
    ({ trueOffsetM }) => trueOffsetM >= fromM && trueOffsetM <= toM,
  );
}

/** `count` fixes, a second apart, in a straight line that starts at `point`. */
export function listStraightFixes(
  point: Point,
  headingDeg: number,
  speedMps: number,
  count: number,
  overrides: Partial<LocationFix> = {},
): LocationFix[] {
  return Array.from({ length: count }, (_, index) => ({
    point: translatePoint(point, headingDeg, speedMps * index),
    accuracyM: 5,
    speedMps,
    headingDeg,
    timestampMs: index * 1000,
    ...overrides,
  }));
}

export function driveRoute(
  route: Route,
  driver?: DriverOptions,
  options?: Partial<DriveOptions>,
) {
  return new EngineRunner(route, options).feedFixes(listFixes(route, driver));
}

/** Drives 1 km north, then through `legs`. */
export function driveThroughLegs(...legs: Leg[]) {
  return driveRoute(buildRoute([{ lengthM: 1000 }, ...legs]));
}

export function driveToOffset(
  route: Route,
  offsetM: number,
  driver?: DriverOptions,
) {
  return new EngineRunner(route).feedFixes(
    listFixesBetween(route, 0, offsetM, driver),
  );
}

/** Feeds `fixes` one a second from now, whatever their timestamps. */
export function continueWith(
  runner: EngineRunner,
  fixes: readonly LocationFix[],
) {
  const { timeMs } = runner.state;
  return runner.feedFixes(
    fixes.map((fix, index) => ({
      ...fix,
      timestampMs: timeMs + (index + 1) * 1000,
    })),
  );
}

export function listKinds(runner: EngineRunner) {
  return runner.utterances.map(({ kind }) => kind);
}

/** The real controller, with a server that answers each route request from `server.reply`. */
export function setUpController(options: TestControllerOptions = {}) {
  const server = {
    reply: null as Route | null,
    requests: [] as {
      path: string;
      body: Record<string, unknown>;
      timeMs: number;
    }[],
  };
  const harness = createTestController({
    async fetch(request) {
      server.requests.push({
        path: new URL(request.url).pathname,
        body: JSON.parse(await request.text()),
        timeMs: harness.clock.getTimeMs(),
      });
      if (!server.reply) {
        throw new TypeError('Network request failed');
      }
      return new Response(JSON.stringify(server.reply));
    },
    ...options,
  });
  const { clock, controller, locationProvider, audioLog } = harness;
  return {
    ...harness,
    server,
    getView: () => controller.store.getState(),
    async feedFixes(fixes: readonly LocationFix[]) {
      for (const fix of fixes) {
        locationProvider.emit({ ...fix, timestampMs: clock.getTimeMs() });
        // Reading a request's or a response's body takes a turn of the event loop.
        await new Promise(resolve => setImmediate(resolve));
        await clock.advance(1000);
      }
    },
    listSpeech: () => audioLog.filter(({ kind }) => kind === 'speech'),
    listClips: (category: string) =>
      audioLog.filter(({ content }) =>
        PROMPT_CLIPS.some(
          clip => clip.audio_file === content && clip.category === category,
        ),
      ),
  };
}

export function startDrive(route: Route, plan?: Partial<DrivePlan>) {
  const harness = setUpController();
  harness.controller.startDrive(buildPlan(route, plan));
  return harness;
}
