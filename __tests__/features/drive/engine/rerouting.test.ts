import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import type { Route } from '../../../../src/shared/api/types';
import {
  continueWith,
  driveToOffset,
  getPoint,
  listFixesBetween,
  listKinds,
  listStraightFixes,
} from '../support/driving';
import { leftTurnRoute } from '../support/routes';

/** Parallel to the first road, and 60 m east of it. */
const listParallelFixes = (count: number, overrides = {}) =>
  listStraightFixes(getPoint(310, 60), 0, 10, count, overrides);

function leaveRoute() {
  return continueWith(driveToOffset(leftTurnRoute, 300), listParallelFixes(3));
}

function receiveRoute(runner: EngineRunner, route: Route, requestIndex = -1) {
  runner.dispatch({
    type: 'route_received',
    requestId: runner.routeRequests.at(requestIndex)!.id,
    route,
  });
}

function failRequest(runner: EngineRunner) {
  runner.dispatch({
    type: 'route_failed',
    requestId: runner.routeRequests.at(-1)!.id,
  });
}

function buildReroute(firstTurnM: number) {
  return buildRoute(
    [{ lengthM: firstTurnM }, { direction: 'left', lengthM: 800 }],
    getPoint(330, 60),
  );
}

describe('off-route detection', () => {
  it.each([
    [2, 0],
    [3, 1],
  ])(
    'after %i fixes 60 m away has made %i requests',
    (fixCount, requestCount) => {
      const runner = continueWith(
        driveToOffset(leftTurnRoute, 300),
        listParallelFixes(fixCount),
      );

      expect(runner.routeRequests).toHaveLength(requestCount);
    },
  );

  it('starts counting again after a fix on the route', () => {
    const runner = continueWith(driveToOffset(leftTurnRoute, 300), [
      ...listParallelFixes(2),
      ...listStraightFixes(getPoint(330), 0, 10, 1),
      ...listParallelFixes(2),
    ]);

    expect(runner.routeRequests).toEqual([]);
  });

  it.each([
    ['less accurate than 40 m', { accuracyM: 45 }],
    ['stationary', { speedMps: 0 }],
  ])('does not count fixes that are %s', (_, overrides) => {
    const runner = continueWith(
      driveToOffset(leftTurnRoute, 300),
      listParallelFixes(10, overrides),
    );

    expect(runner.routeRequests).toEqual([]);
  });

  it('sends the heading and the speed', () => {
    expect(leaveRoute().routeRequests[0]).toMatchObject({
      headingDeg: 0,
      speedMps: 10,
    });
  });

  it.each([8, 20])(
    'reroutes once when the driver turns round and drives 80 m back at %i m/s',
    speedMps => {
      const runner = driveToOffset(leftTurnRoute, 400);

      continueWith(
        runner,
        listStraightFixes(getPoint(390), 180, speedMps, 80 / speedMps + 1),
      );

      expect(runner.routeRequests).toHaveLength(1);
    },
  );

  it.each([
    [9, 1],
    [11, 0],
  ])(
    'blocked for %i s plays the reroute clip %i times',
    (blockedS, expectedCount) => {
      const runner = driveToOffset(leftTurnRoute, 300);
      runner.dispatch({ type: 'mute_changed', isMuted: true });
      continueWith(runner, listParallelFixes(3 + blockedS));

      runner.dispatch({ type: 'mute_changed', isMuted: false });

      expect(runner.listUtterances('reroute')).toHaveLength(expectedCount);
    },
  );

  it('does not speak the turns of the route that was left', () => {
    const runner = leaveRoute();
    const utteranceCount = runner.utterances.length;

    continueWith(runner, listStraightFixes(getPoint(340, 60), 0, 10, 60));

    expect(runner.utterances).toHaveLength(utteranceCount);
  });

  it('cuts off a direction for the turn that was left behind', () => {
    const runner = driveToOffset(leftTurnRoute, 610);

    continueWith(runner, listStraightFixes(getPoint(615, 60), 0, 10, 3));

    expect(runner.utterances.slice(-2)).toMatchObject([
      { kind: 'advance', isCutOff: true },
      { kind: 'reroute' },
    ]);
  });
});

describe('a start away from the road', () => {
  it('causes no reroute during 60 s at a crawl', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0, 80), 0, 2, 60),
    );

    expect(runner.routeRequests).toEqual([]);
    expect(listKinds(runner)).not.toContain('reroute');
  });

  it('tells the driver which road to make for', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0, 80), 0, 0, 10),
    );

    expect(runner.utterances.at(-1)?.text).toBe('Make your way to Mill Lane.');
  });

  it('reroutes once the driver leaves by another road', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0, 80), 90, 10, 15),
    );

    expect(runner.routeRequests).toHaveLength(1);
  });
});

describe('a reply', () => {
  it('lets the reroute clip finish before the first new direction', () => {
    const runner = leaveRoute();

    receiveRoute(runner, buildReroute(400));
    continueWith(runner, listStraightFixes(getPoint(340, 60), 0, 10, 4));

    expect(runner.utterances.slice(-2)).toMatchObject([
      { kind: 'reroute', isCutOff: false },
      { kind: 'advance' },
    ]);
  });

  it('is applied after 8 s if its first turn is still ahead', () => {
    const runner = continueWith(
      leaveRoute(),
      listStraightFixes(getPoint(340, 60), 0, 10, 8),
    );

    receiveRoute(runner, buildReroute(400));

    expect(runner.state.tracking.progressM).toBeCloseTo(80, 0);
  });

  it.each([20, 70, 95])(
    'is replaced after 8 s if its first turn was at %i m',
    firstTurnM => {
      const runner = continueWith(
        leaveRoute(),
        listStraightFixes(getPoint(340, 60), 0, 10, 8),
      );

      receiveRoute(runner, buildReroute(firstTurnM));

      expect(runner.state.totals.rerouteCount).toBe(0);
      expect(runner.routeRequests).toHaveLength(2);
    },
  );

  it('to a superseded request is dropped', () => {
    const runner = continueWith(
      leaveRoute(),
      listStraightFixes(getPoint(340, 60), 0, 10, 22),
    );

    receiveRoute(runner, buildReroute(900), 0);

    expect(runner.state.route.source).toBe(leftTurnRoute);
  });

  it('is dropped if the driver has rejoined the route', () => {
    const runner = continueWith(
      leaveRoute(),
      listFixesBetween(leftTurnRoute, 340, 380),
    );

    receiveRoute(runner, buildReroute(400));

    expect(runner.state.route.source).toBe(leftTurnRoute);
  });
});

describe('a road that the map lacks', () => {
  /** Each new route starts 60 m to the west, on the nearest mapped road. */
  function driveThroughThreeReroutes() {
    const runner = leaveRoute();
    for (const northM of [330, 430, 530]) {
      receiveRoute(runner, buildRoute([{ lengthM: 2000 }], getPoint(northM)));
      continueWith(
        runner,
        listStraightFixes(getPoint(northM + 10, 60), 0, 10, 10),
      );
    }
    return runner;
  }

  it('keeps requesting routes', () => {
    expect(driveThroughThreeReroutes().routeRequests).toHaveLength(4);
  });

  it.each(['reroute', 'join_route'] as const)('plays %s once', kind => {
    expect(driveThroughThreeReroutes().listUtterances(kind)).toHaveLength(1);
  });
});

describe('a failed request', () => {
  it('is announced once, even when muted', () => {
    const runner = leaveRoute();
    runner.dispatch({ type: 'mute_changed', isMuted: true });

    failRequest(runner);
    continueWith(runner, listStraightFixes(getPoint(340, 60), 0, 10, 25));
    failRequest(runner);

    expect(runner.listUtterances('notice')).toHaveLength(1);
  });

  it('plays the offline clip again in a later outage', () => {
    const runner = leaveRoute();
    failRequest(runner);
    continueWith(runner, listStraightFixes(getPoint(340, 60), 0, 10, 21));
    receiveRoute(runner, buildRoute([{ lengthM: 2000 }], getPoint(530, 60)));
    continueWith(runner, listStraightFixes(getPoint(550, 60), 0, 10, 10));
    continueWith(runner, listStraightFixes(getPoint(650, 120), 0, 10, 10));

    failRequest(runner);

    expect(runner.listUtterances('offline')).toHaveLength(2);
  });

  it('is not retried once the driver rejoins the line', () => {
    const runner = leaveRoute();
    failRequest(runner);

    continueWith(runner, listFixesBetween(leftTurnRoute, 340, 990));

    expect(runner.routeRequests).toHaveLength(1);
    expect(runner.utterances.at(-1)?.kind).toBe('final');
  });

  it('lets the driver go round the block and approach a missed turn again', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0), 0, 10, 110),
    );
    failRequest(runner);
    continueWith(runner, listStraightFixes(getPoint(1090, 60), 180, 10, 50));

    continueWith(runner, listFixesBetween(leftTurnRoute, 600, 990));

    expect(
      runner.listUtterances('final').map(({ maneuverIndex }) => maneuverIndex),
    ).toEqual([1, 1]);
  });
});
