import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import { MPS_PER_MPH } from '../../../../src/shared/utils/units';
import {
  continueWith,
  driveRoute,
  driveToOffset,
  getPoint,
  listFixes,
  listKinds,
  listStraightFixes,
  MPH_70,
} from '../support/driving';
import {
  buildMotorwayRoute,
  leftTurnRoute,
  roundaboutRoute,
} from '../support/routes';

const listTexts = (
  runner: EngineRunner,
  kind: Parameters<EngineRunner['listUtterances']>[0],
) => runner.listUtterances(kind).map(({ text }) => text);

describe('directions', () => {
  it('gives the advance direction, the prompt and the final direction in order', () => {
    const runner = driveRoute(leftTurnRoute);

    const beforeTurn = runner.utterances.filter(
      ({ maneuverIndex }) => maneuverIndex === 1,
    );

    expect(beforeTurn.slice(-3).map(({ kind }) => kind)).toEqual([
      'advance',
      'junction',
      'final',
    ]);
  });

  it.each([20, 30, 50, 70])(
    'starts the final direction 5 to 6 s before a turn at %i mph',
    speedMph => {
      const speedMps = speedMph * MPS_PER_MPH;

      const [final] = driveRoute(leftTurnRoute, { speedMps }).listUtterances(
        'final',
      );

      const leadS = 1000 / speedMps - final.startTimeMs / 1000;
      expect(leadS).toBeGreaterThanOrEqual(5);
      expect(leadS).toBeLessThanOrEqual(6.01);
    },
  );

  it('starts the final direction at least 5 s ahead for a driver who is speeding up', () => {
    const route = buildRoute([
      { lengthM: 180, limitMph: 70 },
      { maneuver: 'fork', direction: 'slight_left', lengthM: 500 },
    ]);
    const fixes = listFixes(route, { speedMps: undefined });

    const [final] = new EngineRunner(route)
      .feedFixes(fixes)
      .listUtterances('final');

    const lastFixBeforeFork = fixes
      .filter(fix => fix.trueOffsetM <= 180)
      .at(-1)!;
    expect(
      lastFixBeforeFork.timestampMs - final.startTimeMs,
    ).toBeGreaterThanOrEqual(5000);
  });

  it('starts the final direction for a merge 5 s ahead of a driver who is about to speed up', () => {
    const route = buildRoute([
      { lengthM: 600, limitMph: 20 },
      { maneuver: 'merge', direction: 'slight_right', lengthM: 500 },
    ]);
    const speedMps = 20 * MPS_PER_MPH;
    const acceleratingTravelM = 5 * speedMps + (2 * 5 ** 2) / 2;

    const [final] = driveRoute(route, { speedMps }).listUtterances('final');

    expect(final.maneuverDistanceM).toBeGreaterThan(acceleratingTravelM);
  });

  it('starts the final direction 5 s ahead although one fix lags by 25 m', () => {
    const fixes = listStraightFixes(getPoint(4), 0, 9, 110);
    // The vehicle is at 949 m, where the direction is due.
    fixes[105].point = getPoint(949 - 25);

    const [final] = new EngineRunner(leftTurnRoute)
      .feedFixes(fixes)
      .listUtterances('final');

    expect(996 / 9 - final.startTimeMs / 1000).toBeGreaterThanOrEqual(5);
  });

  it('starts the final direction 50 m out in slow traffic', () => {
    const [final] = driveRoute(leftTurnRoute, { speedMps: 3 }).listUtterances(
      'final',
    );

    expect(final.maneuverDistanceM).toBeCloseTo(50, -1);
  });

  it('announces a motorway exit at one mile, half a mile and 300 yards', () => {
    const runner = driveRoute(buildMotorwayRoute(8000), { speedMps: MPH_70 });

    const distancesM = runner.utterances
      .filter(
        ({ kind, maneuverIndex }) =>
          maneuverIndex === 3 && (kind === 'advance' || kind === 'final'),
      )
      .map(({ maneuverDistanceM }) => maneuverDistanceM);

    expect(distancesM).toEqual([
      expect.closeTo(1609, -2),
      expect.closeTo(805, -2),
      expect.closeTo(274, -2),
    ]);
  });

  it('joins two mini-roundabouts 30 m apart with "then", and announces each', () => {
    const route = buildRoute([
      { lengthM: 600 },
      { maneuver: 'mini_roundabout', lengthM: 30 },
      { maneuver: 'mini_roundabout', direction: 'right', lengthM: 600 },
    ]);

    const finals = listTexts(driveRoute(route, { speedMps: 6 }), 'final');

    expect(finals.slice(0, 2)).toEqual([
      'At the mini-roundabout, continue straight ahead, then at the next mini-roundabout, turn right.',
      'At the mini-roundabout, turn right.',
    ]);
  });

  it('does not join manoeuvres that are over 10 s apart', () => {
    const route = buildRoute([
      { lengthM: 600 },
      { direction: 'left', lengthM: 150 },
      { direction: 'right', lengthM: 600 },
    ]);

    expect(listTexts(driveRoute(route), 'final')[0]).toBe('Turn left.');
  });

  it('announces a T-junction whose arms share one name', () => {
    const route = buildRoute([
      { lengthM: 600, road_name: 'Elm Grove' },
      {
        maneuver: 'end_of_road',
        direction: 'right',
        lengthM: 600,
        road_name: 'Elm Grove',
      },
    ]);

    expect(listTexts(driveRoute(route), 'final')[0]).toBe(
      'At the end of the road, turn right to stay on Elm Grove.',
    );
  });

  it('says how far to follow the road after a manoeuvre onto a long step', () => {
    const route = buildRoute([
      { lengthM: 300 },
      { direction: 'left', lengthM: 5000, road_ref: 'A307' },
    ]);

    expect(listTexts(driveRoute(route), 'follow')).toEqual([
      'Follow the A three oh seven for 3 miles.',
    ]);
  });

  it('repeats the exit while on a large roundabout', () => {
    const route = buildRoute([
      { lengthM: 600 },
      {
        maneuver: 'roundabout',
        direction: 'right',
        ringLengthM: 250,
        lengthM: 600,
        road_ref: 'A38',
      },
    ]);

    expect(listTexts(driveRoute(route), 'roundabout_exit')).toEqual([
      'Leave the roundabout onto the A thirty-eight.',
    ]);
  });

  it('stays silent on a small roundabout', () => {
    expect(listKinds(driveRoute(roundaboutRoute))).not.toContain(
      'roundabout_exit',
    );
  });

  it('does not give the next direction to a driver waiting at the give-way line', () => {
    const route = buildRoute([
      { lengthM: 500 },
      { direction: 'left', lengthM: 40 },
      { direction: 'right', lengthM: 500 },
    ]);
    const runner = driveToOffset(route, 495, { speedMps: 5 });

    continueWith(runner, listStraightFixes(getPoint(500, -15), 270, 0, 30));

    expect(runner.state.approach.maneuverIndex).toBe(1);
  });

  it('does not give the next direction to a driver who goes straight past the turn', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0), 0, 3, 345),
    );

    expect(runner.state.approach.maneuverIndex).toBe(1);
  });

  it('speaks every direction when muted', () => {
    const listDirections = (isMuted: boolean) =>
      driveRoute(leftTurnRoute, {}, { isMuted })
        .utterances.filter(({ item }) => item.type === 'direction')
        .map(({ text }) => text);

    expect(listDirections(true)).toEqual(listDirections(false));
  });

  it('times the final direction between fixes that are 9 s apart', () => {
    const sparseFixes = listFixes(leftTurnRoute).filter(
      (_, index) => index % 9 === 0,
    );

    const [final] = new EngineRunner(leftTurnRoute)
      .feedFixes(sparseFixes)
      .listUtterances('final');

    expect(final.maneuverDistanceM).toBeCloseTo(77, -1);
  });
});
