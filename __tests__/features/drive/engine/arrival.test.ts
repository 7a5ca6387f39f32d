import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import {
  continueWith,
  driveRoute,
  driveToOffset,
  getPoint,
  listFixesBetween,
  listKinds,
  listStraightFixes,
} from '../support/driving';
import { leftTurnRoute } from '../support/routes';

describe('arrival', () => {
  const straightRoad = buildRoute([{ lengthM: 1000 }]);

  it('ends with the arrival direction, then the arrival prompt', () => {
    const runner = driveRoute(leftTurnRoute);

    expect(listKinds(runner).slice(-2)).toEqual(['arrived', 'arrival']);
  });

  it('happens when parked 15 m from the pin and 60 m from the end of the route', () => {
    const runner = new EngineRunner(straightRoad, {
      destination: getPoint(940, 15),
    });
    runner.feedFixes(listFixesBetween(straightRoad, 0, 940));

    continueWith(runner, listStraightFixes(getPoint(940), 0, 0, 20));

    expect(runner.state.hasArrived).toBe(true);
  });

  it('does not happen on a flyover above the pin, even in a queue', () => {
    const runner = new EngineRunner(leftTurnRoute, {
      destination: getPoint(500),
    });
    runner.feedFixes(listFixesBetween(leftTurnRoute, 0, 500));

    continueWith(runner, listStraightFixes(getPoint(500), 0, 0, 60));

    expect(runner.state.hasArrived).toBe(false);
  });

  it('happens when the destination is on a roundabout', () => {
    const route = buildRoute([
      { lengthM: 500 },
      { maneuver: 'roundabout', lengthM: 0 },
    ]);

    expect(driveToOffset(route, 535).state.hasArrived).toBe(true);
  });

  it('happens in a car park beside the destination', () => {
    const runner = driveToOffset(straightRoad, 960);

    continueWith(runner, listStraightFixes(getPoint(965, 55), 90, 0, 20));

    expect(runner.state.hasArrived).toBe(true);
  });

  it('happens after 15 s parked 9 m beyond the last junction, although the fixes lag', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { direction: 'straight', lengthM: 9 },
    ]);
    const runner = driveToOffset(route, 1001, { speedMps: 2 });

    continueWith(runner, listStraightFixes(getPoint(1002), 0, 0, 16));

    expect(runner.state.hasArrived).toBe(true);
  });

  it('does not happen during a wait at a junction 20 m before the destination', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { direction: 'left', lengthM: 15 },
    ]);
    const runner = driveToOffset(route, 995, { speedMps: 5 });

    continueWith(runner, listStraightFixes(getPoint(995), 0, 0, 40));

    expect(runner.state.hasArrived).toBe(false);
  });

  it('does not happen at a red light long after leaving the route 30 m from its end', () => {
    const runner = driveToOffset(straightRoad, 970, { speedMps: 5 });
    continueWith(runner, listStraightFixes(getPoint(970, 45), 90, 10, 50));

    continueWith(runner, listStraightFixes(getPoint(970, 540), 90, 0, 30));

    expect(runner.state.hasArrived).toBe(false);
  });

  it('is not preceded by a reroute while the driver looks for a parking space', () => {
    const runner = driveToOffset(straightRoad, 960);

    continueWith(runner, listStraightFixes(getPoint(965, 10), 90, 3, 18));

    expect(runner.routeRequests).toEqual([]);
  });
});
