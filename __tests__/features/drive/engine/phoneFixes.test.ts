import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import type { LocationFix } from '../../../../src/platform/location/LocationProvider';
import {
  continueWith,
  driveToOffset,
  getPoint,
  listFixes,
  listFixesBetween,
  listKinds,
  listStraightFixes,
  MPH_30,
  MPH_70,
} from '../support/driving';
import { leftTurnRoute } from '../support/routes';

function removeVelocity(fixes: readonly LocationFix[], accuracyM: number) {
  return fixes.map(fix => ({
    ...fix,
    accuracyM,
    speedMps: null,
    headingDeg: null,
  }));
}

describe('a cached first fix', () => {
  const startFrom = (northM: number, eastM: number) =>
    new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(northM, eastM), 0, 0, 1),
    );

  it('at the destination is not an arrival', () => {
    expect(startFrom(1000, -1000).state.hasArrived).toBe(false);
  });

  it('farther along the route causes no reroute', () => {
    const runner = continueWith(
      startFrom(1000, -500),
      listFixes(leftTurnRoute),
    );

    expect(runner.routeRequests).toEqual([]);
  });

  it('is replaced by a real fix that takes 20 s to come', () => {
    const runner = startFrom(1000, -500);

    runner.feedFixes(
      listFixes(leftTurnRoute, { startTimeMs: 20_000, speedMps: undefined }),
    );

    expect(runner.routeRequests).toEqual([]);
  });

  it('farther along the route does not skip the turn before it', () => {
    const runner = continueWith(
      startFrom(1000, -500),
      listFixes(leftTurnRoute),
    );

    expect(runner.listUtterances('final')[0].text).toBe(
      'Turn left onto Forest Road.',
    );
  });
});

describe('one stray fix beyond the next turn', () => {
  it.each([
    ['moving', MPH_30],
    ['stationary', 0],
  ])('does not count the turn as made while %s', (_, speedMps) => {
    const runner = driveToOffset(leftTurnRoute, 900);
    continueWith(runner, listStraightFixes(getPoint(905), 0, speedMps, 1));

    continueWith(
      runner,
      listStraightFixes(getPoint(1000, -30), 270, speedMps, 1),
    );

    expect(runner.state.approach.maneuverIndex).toBe(1);
  });

  it('is accepted once the next fix agrees', () => {
    const runner = driveToOffset(leftTurnRoute, 900);

    continueWith(runner, listFixesBetween(leftTurnRoute, 1020, 1050));

    expect(runner.state.approach.maneuverIndex).toBe(2);
  });
});

describe('fixes with no speed or heading', () => {
  it('give the speed of the vehicle when they are accurate to only 30 m', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      removeVelocity(listFixesBetween(leftTurnRoute, 0, 500), 30),
    );

    expect(runner.state.motion?.speedMps).toBeCloseTo(MPH_30, 0);
  });

  it('show that the vehicle has stopped', () => {
    const fixes = [
      ...listFixesBetween(leftTurnRoute, 0, 500),
      ...listStraightFixes(getPoint(500), 0, 0, 8),
    ];

    const runner = continueWith(
      new EngineRunner(leftTurnRoute),
      removeVelocity(fixes, 5),
    );

    expect(runner.state.motion?.speedMps).toBe(0);
  });
});

describe('a burst of fixes with one timestamp', () => {
  it('leaves the vehicle at the last of them', () => {
    const runner = driveToOffset(leftTurnRoute, 100, { speedMps: MPH_70 });
    const timestampMs = runner.state.timeMs + 6000;
    const burst = listFixesBetween(leftTurnRoute, 100, 290, {
      speedMps: MPH_70,
    });

    runner.feedFixes(burst.map(fix => ({ ...fix, timestampMs })));

    expect(runner.state.tracking.progressM).toBeGreaterThan(245);
  });
});

describe('fix timestamps that are offset from the clock', () => {
  it.each([-3_600_000, 3_600_000])('by %i ms change nothing', offsetMs => {
    const fixes = listFixes(leftTurnRoute);
    const runner = new EngineRunner(leftTurnRoute);

    for (const fix of fixes) {
      runner.advanceTo(fix.timestampMs);
      runner.dispatch(
        {
          type: 'location_fix',
          fix: { ...fix, timestampMs: fix.timestampMs + offsetMs },
        },
        fix.timestampMs,
      );
    }

    expect(listKinds(runner)).toEqual(
      listKinds(new EngineRunner(leftTurnRoute).feedFixes(fixes)),
    );
  });
});

describe('fixes far from the line that are too inaccurate to reroute from', () => {
  it('are announced as a weak signal, because directions have stopped', () => {
    const runner = driveToOffset(leftTurnRoute, 300);

    continueWith(
      runner,
      listStraightFixes(getPoint(300, 90), 90, MPH_30, 20, { accuracyM: 65 }),
    );

    expect(runner.state.isGpsLost).toBe(true);
    expect(runner.listUtterances('notice')).toHaveLength(1);
  });
});
