import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import type { Utterance } from '../../../../dev/driveHarness/EngineRunner';
import { MPS_PER_MPH } from '../../../../src/shared/utils/units';
import { driveRoute } from '../support/driving';
import { buildMotorwayRoute } from '../support/routes';

const SPEEDS_MPH = [20, 25, 30, 35, 39, 40, 45, 50, 55, 60, 65, 70];

describe.each(SPEEDS_MPH)('at %i mph', speedMph => {
  const speedMps = speedMph * MPS_PER_MPH;
  const junctionTriggerM = Math.max(speedMph < 40 ? 300 : 500, 19 * speedMps);

  /** A trigger fires on the first half-second tick after it. */
  function expectAtTrigger(prompts: Utterance[], triggerM: number) {
    expect(prompts).toHaveLength(1);
    expect(prompts[0].isCutOff).toBe(false);
    expect(prompts[0].maneuverDistanceM).toBeLessThanOrEqual(triggerM);
    expect(prompts[0].maneuverDistanceM).toBeGreaterThanOrEqual(
      triggerM - speedMps / 2 - 0.5,
    );
  }

  it.each([
    ['the mapped limit', speedMph],
    ['the recent speed', undefined],
  ])('plays the junction prompt at its trigger, by %s', (_, limitMph) => {
    const route = buildRoute([
      { lengthM: 3000, limitMph },
      { maneuver: 'roundabout', lengthM: 500, road_ref: 'A3020' },
    ]);

    expectAtTrigger(
      driveRoute(route, { speedMps }).listUtterances('junction'),
      junctionTriggerM,
    );
  });

  it('plays the join prompt 800 m before the slip road', () => {
    const runner = driveRoute(buildMotorwayRoute(4000, speedMph), { speedMps });

    expectAtTrigger(runner.listUtterances('motorway_join'), 800);
  });

  it('plays the exit prompt 1.5 miles before the exit', () => {
    const runner = driveRoute(buildMotorwayRoute(4000, speedMph), { speedMps });

    expectAtTrigger(runner.listUtterances('motorway_exit'), 2414.1);
  });

  it('plays the manoeuvre-done prompt 5 s after the exit of a roundabout', () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { maneuver: 'roundabout', lengthM: 4000 },
    ]);

    const [done] = driveRoute(route, { speedMps }).listUtterances(
      'manoeuvre_done',
    );

    const delayS = done.startTimeMs / 1000 - 1040 / speedMps;
    expect(delayS).toBeGreaterThan(4.9);
    expect(delayS).toBeLessThan(5.6);
  });
});
