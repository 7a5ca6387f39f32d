import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import { getPointAtOffset } from '../../../../src/features/drive/engine/routeLine';
import { MPS_PER_MPH } from '../../../../src/shared/utils/units';
import {
  continueWith,
  driveRoute,
  driveToOffset,
  getPoint,
  listFixesBetween,
  listStraightFixes,
  MPH_70,
} from '../support/driving';

const EXIT_OFFSET_M = 3000;
const MPH_48 = 48 * MPS_PER_MPH;
const roundabout: Leg = {
  maneuver: 'roundabout',
  direction: 'left',
  lengthM: 1000,
};

/** The slip road stays within 40 m of the main line for its first 570 m. */
function buildExitRoute(exit: Leg, ...legs: Leg[]) {
  return buildRoute([
    { lengthM: EXIT_OFFSET_M, limitMph: 70 },
    { maneuver: 'motorway_exit', angleDeg: -4, limitMph: 70, ...exit },
    ...legs,
  ]);
}

function listKindsAfterExit(runner: EngineRunner) {
  return runner.utterances
    .filter(({ maneuverIndex }) => maneuverIndex > 1)
    .map(({ kind }) => kind);
}

describe('a driver who misses an exit at 70 mph', () => {
  it.each<[string, Leg, Leg[]]>([
    ['a roundabout 400 m on', { lengthM: 400 }, [roundabout]],
    ['a roundabout 700 m on', { lengthM: 700 }, [roundabout]],
    ['a destination 300 m on', { lengthM: 300 }, []],
    [
      'the roundabout after a dual carriageway',
      { maneuver: 'slip_road', lengthM: 400 },
      [roundabout],
    ],
  ])(
    'hears only the final direction for %s, then the reroute clip',
    (_, exit, legs) => {
      const runner = new EngineRunner(buildExitRoute(exit, ...legs));

      runner.feedFixes(listStraightFixes(getPoint(0), 0, MPH_70, 130));

      expect(listKindsAfterExit(runner)).toEqual(['final', 'reroute']);
    },
  );

  it('is not prompted to slow for a junction at the end of a long slip road', () => {
    const runner = new EngineRunner(
      buildExitRoute({ lengthM: 900 }, roundabout),
    );

    runner.feedFixes(listStraightFixes(getPoint(0), 0, MPH_70, 130));

    expect(listKindsAfterExit(runner)).not.toContain('junction');
  });

  it('is not praised where the main line bends towards the slip road', () => {
    const mainLine = buildExitRoute({ angleDeg: -12, lengthM: 2000 });
    const route = buildExitRoute({ angleDeg: -16, lengthM: 2000 });

    const runner = new EngineRunner(route).feedFixes(
      listFixesBetween(mainLine, 0, 4000, { speedMps: MPH_70 }),
    );

    expect(listKindsAfterExit(runner)).toEqual(['reroute']);
  });
});

describe('a driver who takes an exit at 70 mph', () => {
  it('hears of the junction at its end before leaving the main line', () => {
    const route = buildExitRoute({ lengthM: 600 }, roundabout);

    const [final] = driveRoute(route, { speedMps: MPH_70 }).listUtterances(
      'final',
    );

    expect(final.text).toBe(
      'In 300 yards, take the exit, then at the roundabout, take the first exit, to the left.',
    );
  });

  it('gets the final direction 5 s before the junction, even when braking late and hard', () => {
    const route = buildExitRoute({ lengthM: 400 }, roundabout);
    const runner = driveToOffset(route, EXIT_OFFSET_M + 230, {
      speedMps: MPH_70,
    });
    const speedsMps = [28, 25, 22, 19, 16, 13, 10, 7, 7, 7];
    let offsetM = runner.state.tracking.progressM;
    const brakingFixes = speedsMps.flatMap(speedMps => {
      offsetM += speedMps;
      return listStraightFixes(
        getPointAtOffset(runner.state.route.line, offsetM),
        356,
        speedMps,
        1,
      );
    });

    continueWith(runner, brakingFixes);

    const [, final] = runner.listUtterances('final');
    expect(runner.state.timeMs - final.startTimeMs).toBeGreaterThanOrEqual(
      5000,
    );
  });

  it.each(['fork', 'merge', 'turn', 'roundabout'] as const)(
    'gets the final direction for a %s without slowing',
    maneuver => {
      const route = buildExitRoute(
        { lengthM: 250 },
        { maneuver, direction: 'slight_left', lengthM: 2000 },
      );

      const final = driveRoute(route, { speedMps: MPH_70 })
        .listUtterances('final')
        .find(({ maneuverIndex }) => maneuverIndex === 2);

      expect(final?.maneuverDistanceM).toBeGreaterThan(5 * MPH_70);
    },
  );

  it('gets the advance direction for a fork without slowing', () => {
    const route = buildExitRoute(
      { lengthM: 620 },
      { maneuver: 'fork', direction: 'slight_right', lengthM: 2000 },
    );

    const runner = driveToOffset(route, EXIT_OFFSET_M + 600, {
      speedMps: MPH_70,
    });

    expect(listKindsAfterExit(runner)).toEqual(['advance', 'final']);
  });

  it('gets the lane hint for the junction at its end without slowing', () => {
    const lanes: Leg['lanes'] = [
      { directions: ['left'], is_valid: true },
      { directions: ['right'], is_valid: false },
    ];
    const route = buildExitRoute({ lengthM: 600 }, { ...roundabout, lanes });

    const runner = driveToOffset(route, EXIT_OFFSET_M + 100, {
      speedMps: MPH_70,
    });

    expect(runner.utterances.at(-1)?.text).toContain('Use the left-hand lane.');
  });

  it('gets the advance direction for a junction too far on for "then"', () => {
    const route = buildExitRoute({ lengthM: 900 }, roundabout);

    const runner = driveToOffset(route, EXIT_OFFSET_M + 880, {
      speedMps: MPH_70,
    });

    expect(listKindsAfterExit(runner)).toEqual(['advance', 'final']);
  });

  it('gets the join prompt for a motorway that the slip road leads to', () => {
    const route = buildExitRoute(
      { maneuver: 'slip_road', lengthM: 950 },
      {
        maneuver: 'motorway_join',
        direction: 'slight_left',
        lengthM: 2000,
        isMotorway: true,
      },
    );

    const runner = driveRoute(route, { speedMps: MPH_70 });

    expect(listKindsAfterExit(runner)).toContain('motorway_join');
  });

  it('gets a fresh direction after a phone call on the slip road', () => {
    const route = buildExitRoute({ lengthM: 700 }, roundabout);
    const runner = driveToOffset(route, EXIT_OFFSET_M + 100, {
      speedMps: MPH_70,
    });

    runner.dispatch({ type: 'audio_interruption', phase: 'began' });
    runner.dispatch({ type: 'audio_interruption', phase: 'ended' });

    expect(listKindsAfterExit(runner)).toEqual(['advance']);
  });

  it('gets every direction on a long link road without slowing', () => {
    const route = buildExitRoute({ lengthM: 1800 }, roundabout);

    const runner = driveToOffset(route, EXIT_OFFSET_M + 1700, {
      speedMps: MPH_70,
    });

    expect(listKindsAfterExit(runner)).toEqual([
      'advance',
      'junction',
      'final',
    ]);
  });

  it('is reminded of their speed once they slow on the slip road', () => {
    const route = buildExitRoute({ lengthM: 2500 });
    const runner = driveToOffset(route, 3100, { speedMps: MPH_70 });

    continueWith(runner, listFixesBetween(route, 3110, 3200, { speedMps: 18 }));

    expect(runner.utterances.at(-1)?.item).toEqual({
      type: 'prompt',
      prompt: { category: 'manoeuvre_done', variant: 'motorway_exit' },
    });
  });
});

describe('a driver at 48 mph', () => {
  it('gets every direction and the junction prompt on the slip road without slowing', () => {
    const route = buildExitRoute({ lengthM: 700 }, roundabout);

    const runner = driveToOffset(route, EXIT_OFFSET_M + 680, {
      speedMps: MPH_48,
    });

    expect(listKindsAfterExit(runner)).toEqual([
      'advance',
      'junction',
      'final',
    ]);
  });

  it('is not praised for an exit that they miss', () => {
    const runner = new EngineRunner(buildExitRoute({ lengthM: 2500 }));

    runner.feedFixes(listStraightFixes(getPoint(0), 0, MPH_48, 190));

    expect(listKindsAfterExit(runner)).not.toContain('manoeuvre_done');
  });
});

describe('a driver who takes an exit in slow traffic', () => {
  it('gets every direction without slowing', () => {
    const route = buildExitRoute({ lengthM: 700 }, roundabout);

    const runner = driveToOffset(route, EXIT_OFFSET_M + 690);

    expect(listKindsAfterExit(runner)).toEqual(
      expect.arrayContaining(['advance', 'junction', 'final']),
    );
  });
});
