import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import {
  continueWith,
  driveRoute,
  driveToOffset,
  getPoint,
  listFixesBetween,
  listKinds,
  listStraightFixes,
  MPH_30,
  MPH_70,
} from '../support/driving';
import { buildMotorwayRoute, leftTurnRoute } from '../support/routes';

const driveThrough = (...legs: Leg[]) =>
  driveRoute(buildRoute([{ lengthM: 1000 }, ...legs]));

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

describe('the junction prompt', () => {
  it.each<[Partial<Leg>, string]>([
    [{ direction: 'left' }, 'left'],
    [{ maneuver: 'end_of_road', direction: 'sharp_right' }, 'right'],
    [{ direction: 'straight' }, 'ahead'],
    [{ maneuver: 'roundabout', direction: 'left' }, 'roundabout'],
    [{ maneuver: 'mini_roundabout' }, 'mini_roundabout'],
  ])('for %j has the variant %s', (leg, variant) => {
    const [junction] = driveThrough({ ...leg, lengthM: 300 }).listUtterances(
      'junction',
    );

    expect(junction.item).toEqual({
      type: 'prompt',
      prompt: { category: 'junction', variant },
    });
  });

  it.each(['motorway_exit', 'slip_road', 'fork', 'merge'] as const)(
    'never plays for a %s',
    maneuver => {
      expect(
        listKinds(
          driveThrough({ maneuver, direction: 'slight_left', lengthM: 300 }),
        ),
      ).not.toContain('junction');
    },
  );

  it('plays once in a queue that stops and starts', () => {
    const stops = [720, 760, 800].map(offsetM => ({ offsetM, durationS: 20 }));

    const runner = driveRoute(leftTurnRoute, { speedMps: undefined, stops });

    expect(runner.listUtterances('junction')).toHaveLength(1);
  });

  it('takes the place of the advance direction on a short step', () => {
    const runner = driveThrough(
      { direction: 'left', lengthM: 280 },
      { direction: 'right', lengthM: 300 },
    );

    const kinds = runner.utterances
      .filter(({ maneuverIndex }) => maneuverIndex === 2)
      .map(({ kind }) => kind);

    expect(kinds).toEqual(['junction', 'final']);
  });

  it('gives way to the advance direction on a short step before a roundabout', () => {
    const runner = driveThrough(
      { direction: 'left', lengthM: 280 },
      { maneuver: 'roundabout', lengthM: 300 },
    );

    const kinds = runner.utterances
      .filter(({ maneuverIndex }) => maneuverIndex === 2)
      .map(({ kind }) => kind);

    expect(kinds).toEqual(['advance', 'final']);
  });

  it('gives way to an advance direction that has a lane hint on a short step', () => {
    const runner = driveThrough(
      { direction: 'left', lengthM: 280 },
      {
        direction: 'right',
        lengthM: 300,
        lanes: [
          { indications: ['straight'], is_valid: false },
          { indications: ['right'], is_valid: true },
        ],
      },
    );

    expect(runner.listUtterances('advance')[1].text).toContain(
      'Use the right-hand lane.',
    );
  });

  it('is dropped for a driver who crawls, by a look-ahead of 5 m/s', () => {
    const route = buildRoute([
      { lengthM: 105 },
      { direction: 'left', lengthM: 100 },
    ]);

    expect(listKinds(driveRoute(route, { speedMps: 1.5 }))).not.toContain(
      'junction',
    );
  });

  it('is dropped on a step too short for the 12-second rule', () => {
    const runner = driveThrough(
      { direction: 'left', lengthM: 150 },
      { direction: 'right', lengthM: 300 },
    );

    expect(
      runner
        .listUtterances('junction')
        .map(({ maneuverIndex }) => maneuverIndex),
    ).toEqual([1]);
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
    expect(driveThrough(...legs).listUtterances('manoeuvre_done')).toHaveLength(
      1,
    );
  });

  it('does not tell a driver on a slip road to relax', () => {
    const runner = driveThrough({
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

    const runner = driveThrough(roundabout, roundabout, roundabout);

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

describe('motorway prompts', () => {
  it('repeats the cruise prompt every 10 minutes', () => {
    const runner = driveRoute(buildMotorwayRoute(45_000), { speedMps: MPH_70 });

    const [first, second] = runner.listUtterances('motorway_cruise');

    expect(second.startTimeMs - first.startTimeMs).toBe(600_000);
  });

  it('holds the exit prompt until 10 s after the merge on a short stretch', () => {
    const runner = driveRoute(buildMotorwayRoute(2400), { speedMps: MPH_70 });

    const [exit] = runner.listUtterances('motorway_exit');

    expect(exit.startTimeMs / 1000 - 3400 / MPH_70).toBeGreaterThanOrEqual(10);
  });

  it('drops the exit prompt within half a mile of the exit', () => {
    expect(
      listKinds(driveRoute(buildMotorwayRoute(1000), { speedMps: MPH_70 })),
    ).not.toContain('motorway_exit');
  });

  it('times the join prompt from a slip road that leaves a roundabout', () => {
    const route = buildRoute([
      { lengthM: 3000, limitMph: 30 },
      {
        maneuver: 'roundabout',
        direction: 'right',
        ringLengthM: 200,
        lengthM: 3000,
        isMotorway: true,
      },
    ]);

    const [join] = driveRoute(route).listUtterances('motorway_join');

    expect(3200 - (join.startTimeMs / 1000) * MPH_30).toBeCloseTo(800, -1.3);
  });

  it('plays the join prompt before a junction prompt that is due with it', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { direction: 'left', lengthM: 450, limitMph: 60 },
      {
        maneuver: 'motorway_join',
        direction: 'left',
        lengthM: 2000,
        isMotorway: true,
      },
    ]);
    const runner = new EngineRunner(route, { isMuted: true }).feedFixes(
      listFixesBetween(route, 0, 1150),
    );

    runner.dispatch({ type: 'mute_changed', isMuted: false });

    expect(runner.utterances.at(-1)?.kind).toBe('motorway_join');
  });

  it('has no join prompt on a route that starts on the motorway', () => {
    expect(
      listKinds(driveRoute(buildRoute([{ lengthM: 3000, isMotorway: true }]))),
    ).not.toContain('motorway_join');
  });

  it('reminds the driver of their speed after the exit', () => {
    const runner = driveRoute(buildMotorwayRoute(8000), { speedMps: MPH_70 });

    expect(
      runner.listUtterances('manoeuvre_done').map(({ item }) => item),
    ).toEqual([
      {
        type: 'prompt',
        prompt: { category: 'manoeuvre_done', variant: 'motorway_exit' },
      },
    ]);
  });
});

describe('a motorway exit', () => {
  /** The slip road stays within 40 m of the main line for its first 450 m. */
  const shallowExitRoute = buildRoute([
    { lengthM: 3000, isMotorway: true },
    { maneuver: 'motorway_exit', angleDeg: -5, lengthM: 2500 },
  ]);

  it('is not praised when the driver stays on the main line', () => {
    const runner = new EngineRunner(shallowExitRoute).feedFixes(
      listStraightFixes(getPoint(0), 0, MPH_70, 130),
    );

    expect(listKinds(runner)).not.toContain('manoeuvre_done');
  });

  it('is praised once the driver is clear of the main line', () => {
    const runner = driveRoute(shallowExitRoute, { speedMps: MPH_70 });

    expect(listKinds(runner)).toContain('manoeuvre_done');
  });

  it('is praised once the driver slows on the slip road', () => {
    const runner = driveToOffset(shallowExitRoute, 3100, { speedMps: MPH_70 });

    continueWith(
      runner,
      listFixesBetween(shallowExitRoute, 3110, 3200, { speedMps: 18 }),
    );

    expect(listKinds(runner)).toContain('manoeuvre_done');
  });

  it('on the right has no prompt, because a clip names the left lane', () => {
    const route = buildRoute([
      { lengthM: 5000, isMotorway: true },
      { maneuver: 'motorway_exit', direction: 'slight_right', lengthM: 500 },
    ]);

    expect(listKinds(driveRoute(route, { speedMps: MPH_70 }))).not.toContain(
      'motorway_exit',
    );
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
