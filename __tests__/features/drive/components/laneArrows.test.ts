import { getLaneShapes } from '../../../../src/features/drive/components/arrowShapes';
import { selectRouteIndication } from '../../../../src/features/drive/components/laneArrows';
import type { Step } from '../../../../src/shared/api/types';

test('selects the arrow that matches the direction in a shared lane', () => {
  const lanes: Step['lanes'] = [
    { indications: ['left', 'straight'], is_valid: true },
    { indications: ['right'], is_valid: false },
  ];

  expect(selectRouteIndication(lanes, 'straight')).toBe('straight');
});

test('prefers the turn arrow to straight ahead for a slight turn', () => {
  const lanes: Step['lanes'] = [
    { indications: ['straight', 'left'], is_valid: true },
  ];

  expect(selectRouteIndication(lanes, 'slight_left')).toBe('left');
});

test('selects straight ahead at a fork whose other branch is marked as a turn', () => {
  const lanes: Step['lanes'] = [
    { indications: ['straight', 'slight_right'], is_valid: true },
    { indications: ['slight_right'], is_valid: false },
  ];

  expect(selectRouteIndication(lanes, 'slight_left')).toBe('straight');
});

test('dims every arrow of a lane except the one that the route follows', () => {
  const shapes = getLaneShapes(['straight', 'right'], 'straight');

  expect(shapes).toMatchObject([
    { head: { bearingDeg: 90 }, isDimmed: true },
    { head: { bearingDeg: 0 } },
  ]);
  expect(shapes[1]?.isDimmed).toBeUndefined();
});
