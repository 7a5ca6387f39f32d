import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { EngineRunner } from '../../../../dev/driveHarness/EngineRunner';
import {
  driveRoute,
  listFixesBetween,
  listKinds,
  MPH_30,
  MPH_70,
} from '../support/driving';
import { buildMotorwayRoute } from '../support/routes';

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

  it('has no exit prompt for an exit on the right, because a clip names the left lane', () => {
    const route = buildRoute([
      { lengthM: 5000, isMotorway: true },
      { maneuver: 'motorway_exit', direction: 'slight_right', lengthM: 500 },
    ]);

    expect(listKinds(driveRoute(route, { speedMps: MPH_70 }))).not.toContain(
      'motorway_exit',
    );
  });
});
