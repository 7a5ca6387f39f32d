import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import {
  continueWith,
  driveRoute,
  driveThroughLegs,
  driveToOffset,
  getPoint,
  listFixesBetween,
  listKinds,
  listStraightFixes,
  MPH_30,
} from '../support/driving';
import { leftTurnRoute } from '../support/routes';

describe('the start prompt', () => {
  it('comes before the first direction when the car is still', () => {
    const runner = new EngineRunner(leftTurnRoute).feedFixes(
      listStraightFixes(getPoint(0), 0, 0, 15),
    );

    expect(listKinds(runner)).toEqual(['start', 'follow']);
  });

  it('gives way to a turn in the first 20 m', () => {
    const route = buildRoute([
      { lengthM: 10 },
      { direction: 'left', lengthM: 1000 },
    ]);

    const runner = new EngineRunner(route).feedFixes(
      listStraightFixes(getPoint(0), 0, 0, 15),
    );

    expect(listKinds(runner)).toEqual(['final', 'start']);
  });

  it('follows the first direction when the car is moving', () => {
    expect(listKinds(driveToOffset(leftTurnRoute, 200))).toEqual([
      'follow',
      'start',
    ]);
  });

  it('plays while the first fix is still awaited', () => {
    const runner = new EngineRunner(leftTurnRoute);

    runner.advanceTo(3000);

    expect(listKinds(runner)).toEqual(['start']);
  });

  it('expires after 30 s of back-to-back directions', () => {
    const turns = Array.from({ length: 6 }, (_, index): Leg => ({
      direction: index % 2 ? 'left' : 'right',
      lengthM: 90,
    }));

    const runner = driveRoute(
      buildRoute([
        { lengthM: 90 },
        ...turns,
        { direction: 'left', lengthM: 2000 },
      ]),
    );

    expect(listKinds(runner)).not.toContain('start');
  });
});

describe('the manoeuvre-done prompt', () => {
  it.each<[string, Leg[]]>([
    [
      'a stress event',
      [
        {
          direction: 'right',
          lengthM: 2000,
          stressEventType: 'right_turn_across_traffic',
        },
      ],
    ],
    ['five arms', [{ direction: 'left', lengthM: 2000, arm_count: 5 }]],
    [
      'two manoeuvres within 50 m',
      [
        { direction: 'left', lengthM: 40 },
        { direction: 'right', lengthM: 2000 },
      ],
    ],
  ])('follows a junction with %s', (_, legs) => {
    expect(
      driveThroughLegs(...legs).listUtterances('manoeuvre_done'),
    ).toHaveLength(1);
  });

  it('does not tell a driver on a slip road to relax', () => {
    const runner = driveThroughLegs({
      maneuver: 'roundabout',
      lengthM: 2000,
      isMotorway: true,
    });

    expect(listKinds(runner)).not.toContain('manoeuvre_done');
  });

  it('does not take the moment of the next junction prompt', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { maneuver: 'roundabout', lengthM: 440, limitMph: 30 },
      { direction: 'left', lengthM: 300 },
    ]);

    const runner = driveRoute(route, { speedMps: 15.5 });

    expect(runner.listUtterances('junction')).toHaveLength(2);
  });

  it.each([
    [10_000, 1],
    [22_000, 0],
  ])(
    'blocked until %i ms after the roundabout plays %i times',
    (blockedMs, expectedCount) => {
      const route = buildRoute([
        { lengthM: 1000 },
        { maneuver: 'roundabout', lengthM: 1500 },
      ]);
      const unmuteOffsetM = 1040 + (MPH_30 * blockedMs) / 1000;
      const runner = new EngineRunner(route, { isMuted: true }).feedFixes(
        listFixesBetween(route, 0, unmuteOffsetM),
      );

      runner.dispatch({ type: 'mute_changed', isMuted: false });
      runner.feedFixes(listFixesBetween(route, unmuteOffsetM, 1800));

      expect(runner.listUtterances('manoeuvre_done')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('does not follow a simple turn', () => {
    expect(listKinds(driveRoute(leftTurnRoute))).not.toContain(
      'manoeuvre_done',
    );
  });

  it('plays at most once in 3 minutes', () => {
    const roundabout: Leg = { maneuver: 'roundabout', lengthM: 1300 };

    const runner = driveThroughLegs(roundabout, roundabout, roundabout);

    expect(
      runner
        .listUtterances('manoeuvre_done')
        .map(({ maneuverIndex }) => maneuverIndex),
    ).toEqual([2, 4]);
  });

  it('does not praise a turn that the driver did not make', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { direction: 'left', lengthM: 2000, arm_count: 5 },
    ]);

    const runner = new EngineRunner(route).feedFixes(
      listStraightFixes(getPoint(0), 0, 5, 230),
    );

    expect(listKinds(runner)).not.toContain('manoeuvre_done');
  });
});

describe('the quiet check-in', () => {
  const longRoad = buildRoute([{ lengthM: 20_000 }]);

  it.each([
    ['low', 540],
    ['normal', 360],
    ['high', 252],
  ] as const)(
    'at %s frequency comes %i s after the last prompt',
    (promptFrequency, intervalS) => {
      const runner = driveRoute(
        longRoad,
        { speedMps: 25 },
        { promptFrequency },
      );

      const [start] = runner.listUtterances('start');
      const [checkIn] = runner.listUtterances('quiet_checkin');
      expect((checkIn.startTimeMs - start.startTimeMs) / 1000).toBeCloseTo(
        intervalS,
        -0.3,
      );
    },
  );

  it('waits for 4 km without a step', () => {
    const [checkIn] = driveToOffset(longRoad, 4500, {
      speedMps: 8,
    }).listUtterances('quiet_checkin');

    expect(checkIn.state.totals.distanceM).toBeCloseTo(4000, -2);
  });
});

describe('mute', () => {
  it('stops the prompt that is playing', () => {
    const runner = driveToOffset(leftTurnRoute, 720);

    runner.dispatch({ type: 'mute_changed', isMuted: true });

    expect(runner.utterances.at(-1)).toMatchObject({
      kind: 'junction',
      isCutOff: true,
    });
  });

  it('does not stop the direction that is playing', () => {
    const runner = driveToOffset(leftTurnRoute, 930);

    runner.dispatch({ type: 'mute_changed', isMuted: true });

    expect(runner.utterances.at(-1)).toMatchObject({
      kind: 'final',
      isCutOff: false,
    });
  });

  it('lets prompts play again once it is off', () => {
    const runner = new EngineRunner(leftTurnRoute, { isMuted: true }).feedFixes(
      listFixesBetween(leftTurnRoute, 0, 500),
    );

    runner.dispatch({ type: 'mute_changed', isMuted: false });
    continueWith(runner, listFixesBetween(leftTurnRoute, 500, 900));

    expect(runner.listUtterances('junction')).toHaveLength(1);
  });
});
