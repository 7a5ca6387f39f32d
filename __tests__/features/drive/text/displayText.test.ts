import { buildStep } from '../../../../dev/driveHarness/buildRoute';
import { formatStepDistance } from '../../../../src/features/drive/text/distanceText';
import {
  formatBriefInstruction,
  formatInstruction,
  formatRoadLabel,
} from '../../../../src/features/drive/text/instructionText';
import type { Step } from '../../../../src/shared/api/types';

const buildRoundabout = (exitNumber: number) => ({
  exit_number: exitNumber,
  exit_angle_deg: 180,
  exit_idx: 1,
});

describe('formatInstruction', () => {
  it.each<[Partial<Step>, string]>([
    [{ direction: 'slight_left' }, 'Bear left'],
    [{ maneuver: 'end_of_road', direction: 'right' }, 'Turn right at the end'],
    [
      {
        maneuver: 'roundabout',
        direction: 'left',
        roundabout: buildRoundabout(1),
      },
      '1st exit, to the left',
    ],
    [
      { maneuver: 'roundabout', roundabout: buildRoundabout(2) },
      '2nd exit, straight ahead',
    ],
    [
      {
        maneuver: 'roundabout',
        direction: 'right',
        roundabout: buildRoundabout(3),
      },
      '3rd exit, to the right',
    ],
    [
      {
        maneuver: 'roundabout',
        direction: 'u_turn',
        roundabout: buildRoundabout(4),
      },
      '4th exit, back the way you came',
    ],
    [
      { maneuver: 'mini_roundabout', direction: 'left' },
      'Mini-roundabout: turn left',
    ],
    [{ maneuver: 'motorway_exit', junction_ref: '19' }, 'Leave at junction 19'],
    [
      { maneuver: 'arrive', direction: 'left' },
      'Your destination is on the left',
    ],
  ])('shows %j as "%s"', (step, expected) => {
    expect(formatInstruction(buildStep(step))).toBe(expected);
  });
});

describe('formatBriefInstruction', () => {
  it('names only the road for a plain turn', () => {
    const step = buildStep({ maneuver: 'turn', road_name: 'Forest Road' });

    expect(formatBriefInstruction(step)).toBe('Forest Road');
  });

  it('gives only the action at a mini-roundabout', () => {
    const step = buildStep({ maneuver: 'mini_roundabout', direction: 'left' });

    expect(formatBriefInstruction(step)).toBe('Turn left');
  });
});

describe('formatRoadLabel', () => {
  it('falls back to the first two signed destinations', () => {
    expect(
      formatRoadLabel(buildStep({ destinations: ['Bath', 'Wells', 'Frome'] })),
    ).toBe('Bath, Wells');
  });
});

describe('formatStepDistance', () => {
  it.each([
    [-5, '0 yd'],
    [37, '40 yd'],
    [183, '200 yd'],
    [805, '0.5 mi'],
    [19_312, '12 mi'],
  ])('shows %i m as %s', (distanceM, expected) => {
    expect(formatStepDistance(distanceM)).toBe(expected);
  });
});
