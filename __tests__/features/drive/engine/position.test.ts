import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import { createRandom } from '../../../../dev/driveHarness/random';
import { translatePoint } from '../../../../dev/utils/translatePoint';
import {
  continueWith,
  driveRoute,
  driveToOffset,
  getPoint,
  listFixes,
  listFixesBetween,
  listKinds,
  listStraightFixes,
  MPH_30,
} from '../support/driving';
import {
  buildMotorwayRoute,
  leftTurnRoute,
  loopRoute,
} from '../support/routes';

describe('progress on a loop', () => {
  it('starts at 0 when the first fix is nearer the end than the start', () => {
    const runner = new EngineRunner(loopRoute).feedFixes(
      listStraightFixes(getPoint(0, 15), 0, 0, 30),
    );

    expect(runner.state.tracking.progressM).toBeLessThan(5);
    expect(runner.state.hasArrived).toBe(false);
  });

  it.each([1, 2, 3])(
    'follows each pass of a stem driven both ways, with 8 m of noise (seed %i)',
    seed => {
      const route = buildRoute([
        { lengthM: 700 },
        { direction: 'right', lengthM: 300 },
        { direction: 'right', lengthM: 300 },
        { direction: 'right', lengthM: 300 },
        { direction: 'left', lengthM: 400 },
      ]);
      const runner = new EngineRunner(route);

      const errorsM = listFixes(route, {
        speedMps: undefined,
        noiseM: 8,
        seed,
      }).map(fix =>
        Math.abs(
          runner.feedFixes([fix]).state.tracking.progressM - fix.trueOffsetM,
        ),
      );

      expect(Math.max(...errorsM)).toBeLessThan(30);
    },
  );

  it('gives no credit for a short cut to a later leg', () => {
    const figureOfEight = buildRoute([
      { lengthM: 1125 },
      { direction: 'right', lengthM: 625 },
      { direction: 'right', lengthM: 625 },
      { direction: 'right', lengthM: 1500 },
    ]);
    const runner = driveToOffset(figureOfEight, 500);

    continueWith(runner, listStraightFixes(getPoint(500, -10), 270, 10, 10));

    expect(runner.routeRequests).toHaveLength(1);
    expect(runner.state.totals.distanceM).toBeLessThan(620);
  });
});

describe('lost GPS', () => {
  const tunnelRoute = buildRoute([
    { lengthM: 600 },
    { maneuver: 'fork', direction: 'slight_left', lengthM: 150 },
    { maneuver: 'fork', direction: 'slight_right', lengthM: 150 },
    { maneuver: 'fork', direction: 'slight_left', lengthM: 355 },
    { maneuver: 'slip_road', direction: 'slight_left', lengthM: 500 },
  ]);

  function driveThroughTunnel() {
    const afterTunnel = listFixesBetween(tunnelRoute, 500 + 45 * MPH_30, 1250);
    return driveToOffset(tunnelRoute, 500).feedFixes(afterTunnel);
  }

  it.each([
    [10_000, false],
    [10_600, true],
  ])('after %i ms without a fix is %s', (silenceMs, isGpsLost) => {
    const runner = driveToOffset(leftTurnRoute, 100);

    runner.advanceTo(runner.state.timeMs + silenceMs + 1);

    expect(runner.state.isGpsLost).toBe(isGpsLost);
  });

  it('is announced once, even when muted', () => {
    const runner = new EngineRunner(leftTurnRoute, { isMuted: true }).feedFixes(
      listFixesBetween(leftTurnRoute, 0, 100),
    );

    runner.advanceTo(300_000);

    expect(runner.listUtterances('notice')).toHaveLength(1);
  });

  it('is not announced again within 2 minutes', () => {
    const runner = driveToOffset(leftTurnRoute, 100);

    runner.feedFixes(listFixesBetween(leftTurnRoute, 300, 350));
    runner.feedFixes(listFixesBetween(leftTurnRoute, 550, 580));

    expect(runner.listUtterances('notice')).toHaveLength(1);
  });

  it('ends with one fresh direction', () => {
    const runner = driveToOffset(leftTurnRoute, 100);

    runner.feedFixes(listFixesBetween(leftTurnRoute, 400, 550));

    expect(listKinds(runner).slice(-2)).toEqual(['notice', 'advance']);
  });

  it('causes no reroute in a 45 s tunnel', () => {
    expect(driveThroughTunnel().routeRequests).toEqual([]);
  });

  it('resumes after a tunnel at the exit ahead, three steps later', () => {
    expect(driveThroughTunnel().utterances.at(-1)).toMatchObject({
      kind: 'final',
      maneuverIndex: 4,
    });
  });

  it('counts the distance through a tunnel', () => {
    const { totals, tracking } = driveThroughTunnel().state;

    expect(totals.distanceM).toBeCloseTo(tracking.progressM, 0);
  });

  it('treats fixes that are less accurate than 100 m as no signal', () => {
    const runner = driveToOffset(leftTurnRoute, 100);

    continueWith(
      runner,
      listStraightFixes(getPoint(110), 0, 10, 12, { accuracyM: 500 }),
    );

    expect(runner.state.isGpsLost).toBe(true);
  });
});

describe('bad fixes', () => {
  it.each([
    ['5,000 km away', { lat: 7, lng: -1 }],
    ['with no coordinates', { lat: NaN, lng: NaN }],
  ])('ignores one %s', (_, point) => {
    const runner = driveToOffset(leftTurnRoute, 300);
    const { totals, tracking } = runner.state;

    continueWith(
      runner,
      listStraightFixes(getPoint(0), 0, MPH_30, 1, { point }),
    );

    expect(runner.state).toMatchObject({ totals, tracking });
  });

  it('recovers when the first fix was the one 5,000 km away', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes({ lat: 7, lng: -1 }, 0, 0, 1),
    );

    continueWith(runner, listFixes(leftTurnRoute));

    expect(runner.state.totals.distanceM).toBeCloseTo(1950, -2);
  });

  it('ignores a fix that is delivered twice', () => {
    const fixes = listFixes(leftTurnRoute).flatMap(fix => [fix, fix]);

    const runner = new EngineRunner(leftTurnRoute).feedFixes(fixes);

    expect(runner.state.totals).toEqual(driveRoute(leftTurnRoute).state.totals);
  });

  it('keeps guiding when inaccurate fixes put the vehicle 50 m from the road', () => {
    const runner = driveToOffset(leftTurnRoute, 300);

    continueWith(
      runner,
      listStraightFixes(getPoint(310, 50), 0, MPH_30, 50, { accuracyM: 65 }),
    );

    expect(runner.utterances.at(-1)?.kind).toBe('final');
  });

  it('guides from positions alone when the device reports no speed or heading', () => {
    const fixes = listFixes(leftTurnRoute).map(fix => ({
      ...fix,
      speedMps: null,
      headingDeg: null,
    }));

    const runner = new EngineRunner(leftTurnRoute).feedFixes(fixes);

    expect(listKinds(runner)).toEqual(
      expect.arrayContaining(['advance', 'junction', 'final', 'arrived']),
    );
  });

  it('changes nothing during 90 s at a red light with random bearings and 45 m of drift', () => {
    const runner = driveToOffset(leftTurnRoute, 300);
    continueWith(runner, listStraightFixes(getPoint(300), 0, 0, 1));
    const { totals, tracking } = runner.state;
    const { getUniform } = createRandom(1);
    const drift = listStraightFixes(getPoint(300), 0, 0, 90).map(fix => ({
      ...fix,
      point: translatePoint(fix.point, getUniform() * 360, 45),
      headingDeg: getUniform() * 360,
    }));

    continueWith(runner, drift);

    expect(runner.state.tracking.pose).toBe(tracking.pose);
    expect(runner.state.totals.distanceM).toBe(totals.distanceM);
    expect(runner.routeRequests).toEqual([]);
    expect(runner.state.isGpsLost).toBe(false);
  });
});

describe('motorway totals', () => {
  it('count one stretch, with its slip roads', () => {
    const { totals } = driveRoute(buildMotorwayRoute(5000)).state;

    expect(totals.motorwaySegmentCount).toBe(1);
    expect(totals.motorwayM).toBeCloseTo(6900, -2);
  });

  it('ignore a slip road that the driver went past', () => {
    const runner = new EngineRunner(buildMotorwayRoute(5000)).feedFixes(
      listStraightFixes(getPoint(0), 0, 20, 180),
    );

    expect(runner.state.totals).toMatchObject({
      motorwaySegmentCount: 0,
      motorwayM: 0,
    });
  });
});
