import type { Schemas, Step } from '../../../shared/api/types';
import { DEFAULT_EXIT_ANGLES_DEG } from './arrowShapes';

type TurnDirection = Schemas['TurnDirection'];

/**
 * The painted arrow that the route follows: one that every valid lane has and no other
 * lane has. Of several, the nearest to `direction`, with a turn before straight ahead.
 */
export function selectRouteIndication(
  lanes: Step['lanes'],
  direction: TurnDirection,
): TurnDirection | undefined {
  const getDifferenceDeg = (indication: TurnDirection) =>
    Math.abs(
      DEFAULT_EXIT_ANGLES_DEG[indication] - DEFAULT_EXIT_ANGLES_DEG[direction],
    );
  return lanes
    .flatMap(lane => lane.indications)
    .filter(indication =>
      lanes.every(
        lane => lane.indications.includes(indication) === lane.is_valid,
      ),
    )
    .sort(
      (a, b) =>
        getDifferenceDeg(a) - getDifferenceDeg(b) ||
        Number(a === 'straight') - Number(b === 'straight'),
    )[0];
}
