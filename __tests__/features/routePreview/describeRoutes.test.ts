import { describeRouteDifference } from '../../../src/features/routePreview/describeRoutes';
import type { StressEvent } from '../../../src/shared/api/types';
import { buildRoute, buildStressEvents } from '../../support/tripFixtures';

const RIGHT_TURN = 'right_turn_across_traffic';
const ROUNDABOUT = 'multi_lane_roundabout';

function buildRoutes(
  lowStressTypes: StressEvent['type'][],
  fastestTypes: StressEvent['type'][],
) {
  return {
    low_stress: buildRoute({
      duration_s: 540,
      stress_events: buildStressEvents(...lowStressTypes),
    }),
    fastest: buildRoute(
      { duration_s: 420, stress_events: buildStressEvents(...fastestTypes) },
      80,
    ),
  };
}

test('names the skipped stress events, most frequent first', () => {
  const routes = buildRoutes(
    [RIGHT_TURN],
    [ROUNDABOUT, RIGHT_TURN, RIGHT_TURN, RIGHT_TURN],
  );

  expect(describeRouteDifference(routes, 'low_stress')).toBe(
    'Skips two right turns and a big roundabout',
  );
});

test('gives only the net count when the route adds another type of event', () => {
  const routes = buildRoutes([ROUNDABOUT], [RIGHT_TURN, RIGHT_TURN]);

  expect(describeRouteDifference(routes, 'low_stress')).toBe(
    'Has one fewer tricky spot than the fastest way',
  );
});

test('claims no benefit when the event counts are equal', () => {
  const routes = buildRoutes([ROUNDABOUT], [RIGHT_TURN]);

  expect(describeRouteDifference(routes, 'low_stress')).toBe(
    'There’s little to choose between these two',
  );
});

test('states the fastest route’s saving and its cost', () => {
  const routes = buildRoutes([], [RIGHT_TURN, ROUNDABOUT]);

  expect(describeRouteDifference(routes, 'fastest')).toBe(
    'Saves 2 min, with two more tricky spots',
  );
});
