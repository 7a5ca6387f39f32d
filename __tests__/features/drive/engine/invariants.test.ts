import fc from 'fast-check';
import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import {
  EngineRunner,
  type Utterance,
} from '../../../../dev/driveHarness/EngineRunner';
import type { DriveInput } from '../../../../src/features/drive/engine/types';
import { driveRoute, listFixes } from '../support/driving';

const RUN_OPTIONS = { seed: 20270111, numRuns: 40 };

const leg: fc.Arbitrary<Leg> = fc.record({
  maneuver: fc.constantFrom(
    'turn',
    'end_of_road',
    'fork',
    'roundabout',
    'mini_roundabout',
    'slip_road',
    'merge',
    'motorway_join',
    'motorway_exit',
  ),
  direction: fc.constantFrom(
    'straight',
    'left',
    'right',
    'slight_left',
    'slight_right',
  ),
  lengthM: fc.oneof(
    fc.integer({ min: 90, max: 400 }),
    fc.integer({ min: 400, max: 2000 }),
  ),
  limitMph: fc.constantFrom(undefined, 20, 30, 40, 60, 70),
  isMotorway: fc.constantFrom(false, false, true),
  arm_count: fc.integer({ min: 3, max: 5 }),
});

const route = fc
  .tuple(
    fc.integer({ min: 90, max: 1200 }),
    fc.array(leg, { minLength: 1, maxLength: 6 }),
  )
  .map(([lengthM, legs]) => buildRoute([{ lengthM }, ...legs]));

const steadySpeedMps = fc.integer({ min: 6, max: 31 });

const driver = fc.record({
  speedMps: fc.option(steadySpeedMps, { nil: undefined, freq: 2 }),
  noiseM: fc.integer({ min: 0, max: 8 }),
  seed: fc.nat(),
});

function assertForEveryDrive(check: (runner: EngineRunner) => void) {
  fc.assert(
    fc.property(route, driver, (generatedRoute, options) =>
      check(driveRoute(generatedRoute, options)),
    ),
    RUN_OPTIONS,
  );
}

const isPrompt = ({ item }: Utterance) => item.type === 'prompt';
const isDirection = ({ item }: Utterance) => item.type === 'direction';
const isCoaching = (utterance: Utterance) =>
  isPrompt(utterance) && utterance.kind !== 'arrival';

describe('on any route, at any speed and with any noise', () => {
  // At a steady speed without noise, the direction predicted is the one that is then spoken.
  it('no prompt starts within 12 s before a direction', () => {
    fc.assert(
      fc.property(route, steadySpeedMps, (generatedRoute, speedMps) => {
        const { utterances } = driveRoute(generatedRoute, { speedMps });

        const gapsMs = utterances
          .filter(isCoaching)
          .map(
            prompt =>
              utterances.slice(utterances.indexOf(prompt)).find(isDirection)!
                .startTimeMs - prompt.startTimeMs,
          );

        expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(11_950);
      }),
      RUN_OPTIONS,
    );
  });

  it('no prompt starts when the final direction is under 12 s away at the current speed', () => {
    assertForEveryDrive(runner => {
      const timesToFinalS = runner.utterances
        .filter(
          utterance => isCoaching(utterance) && utterance.kind !== 'start',
        )
        .map(({ maneuverDistanceM, state }) => {
          const speedMps = Math.max(5, state.motion!.speedMps);
          return (maneuverDistanceM - Math.max(50, 6 * speedMps)) / speedMps;
        });

      expect(Math.min(...timesToFinalS)).toBeGreaterThanOrEqual(12);
    });
  });

  // A driver who has not yet set off hears the start prompt first.
  it('no prompt delays a final direction once the vehicle is moving', () => {
    fc.assert(
      fc.property(route, driver, (generatedRoute, options) => {
        const listFinals = (isMuted: boolean) =>
          driveRoute(generatedRoute, options, { isMuted }).listUtterances(
            'final',
          );
        const withPrompts = listFinals(false);

        const delaysMs = listFinals(true).map(({ startTimeMs }, index) =>
          startTimeMs > 0 ? withPrompts[index].startTimeMs - startTimeMs : 0,
        );

        // The end of a clip is one more moment at which a trigger can fire, between two ticks.
        expect(Math.max(...delaysMs)).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });

  it('no direction is cut off by a prompt', () => {
    assertForEveryDrive(({ utterances }) => {
      const interrupters = utterances.filter(
        (_, index) => index > 0 && utterances[index - 1].isCutOff,
      );

      expect(interrupters.filter(isPrompt)).toEqual([]);
    });
  });

  it('every manoeuvre gets one final direction', () => {
    assertForEveryDrive(runner => {
      const announcedIndexes = runner
        .listUtterances('final')
        .map(({ maneuverIndex }) => maneuverIndex);

      expect(announcedIndexes).toEqual(
        [...runner.state.route.maneuvers.keys()].slice(1),
      );
    });
  });

  it('no step gets two junction prompts', () => {
    assertForEveryDrive(runner => {
      const indexes = runner
        .listUtterances('junction')
        .map(({ maneuverIndex }) => maneuverIndex);

      expect(indexes).toEqual([...new Set(indexes)]);
    });
  });

  it('no coaching prompt starts on a roundabout or within 60 m of a manoeuvre', () => {
    assertForEveryDrive(({ utterances }) => {
      const distancesM = utterances
        .filter(
          utterance => isCoaching(utterance) && utterance.kind !== 'start',
        )
        .map(({ maneuverDistanceM }) => maneuverDistanceM);

      expect(Math.min(...distancesM)).toBeGreaterThan(60);
    });
  });

  it('the drive arrives without a reroute', () => {
    assertForEveryDrive(runner => {
      expect(runner.routeRequests).toEqual([]);
      expect(runner.state.hasArrived).toBe(true);
    });
  });

  it('the audio focus is held exactly while something plays, whatever interrupts', () => {
    const disturbance = fc.oneof<fc.Arbitrary<DriveInput>[]>(
      fc.record({ type: fc.constant('mute_changed'), isMuted: fc.boolean() }),
      fc.record({
        type: fc.constant('audio_interruption'),
        phase: fc.constantFrom('began', 'ended'),
      }),
      fc.record({
        type: fc.constant('audio_finished'),
        audioId: fc.nat(30),
        result: fc.constantFrom('failed', 'stopped', 'focus_refused'),
      }),
      fc.constant({ type: 'tick' }),
    );
    fc.assert(
      fc.property(
        route,
        driver,
        fc.array(disturbance, { minLength: 20, maxLength: 60 }),
        (generatedRoute, options, disturbances) => {
          const runner = new EngineRunner(generatedRoute);

          const mismatches = listFixes(generatedRoute, options).filter(
            (fix, index) => {
              runner
                .feedFixes([fix])
                .dispatch(disturbances[index % disturbances.length]);
              return (
                runner.isFocusHeld !== (runner.state.audio.current !== null)
              );
            },
          );
          runner.advanceTo(runner.state.timeMs + 60_000);

          expect(mismatches).toEqual([]);
          expect(runner.isFocusHeld).toBe(false);
        },
      ),
      RUN_OPTIONS,
    );
  });
});
