import { getArrowShape } from '../../../../src/features/drive/components/arrowShapes';
import { buildStep } from '../../../support/tripFixtures';

function getRoundaboutShape(exitAngleDeg: number) {
  return getArrowShape(
    buildStep({
      maneuver: 'roundabout',
      roundabout: { exit_number: 3, exit_angle_deg: exitAngleDeg, exit_idx: 2 },
    }),
  );
}

test.each([
  [90, { x: 13, y: 32, bearingDeg: 270 }],
  [180, { x: 32, y: 13, bearingDeg: 0 }],
  [270, { x: 51, y: 32, bearingDeg: 90 }],
])('leaves a roundabout at an exit angle of %i°', (angleDeg, expectedHead) => {
  expect(getRoundaboutShape(angleDeg).head).toEqual(expectedHead);
});

test('sweeps clockwise the long way round to a right-hand exit', () => {
  // The two flags of an SVG arc are "large arc" and "clockwise".
  expect(getRoundaboutShape(270).path).toContain('A11 11 0 1 1 43 32');
});

test('keeps a full circle’s exit clear of the entry', () => {
  expect(getRoundaboutShape(360).head.bearingDeg).toBe(135);
});

test('takes a mini-roundabout’s angle from its direction', () => {
  const step = buildStep({ maneuver: 'mini_roundabout', direction: 'left' });

  expect(getArrowShape(step).head.bearingDeg).toBe(270);
});

test('mirrors the right arrow for a left turn', () => {
  expect(getArrowShape(buildStep({ direction: 'left' }))).toEqual({
    ...getArrowShape(buildStep({ direction: 'right' })),
    isMirrored: true,
  });
});
