import { buildStep } from '../../../../dev/driveHarness/buildRoute';
import {
  maneuverSchema,
  turnDirectionSchema,
} from '../../../../src/features/drive/controller/checkpointSchemas';
import type { Direction } from '../../../../src/features/drive/engine/types';
import { formatSpokenDistance } from '../../../../src/features/drive/text/distanceText';
import { formatSpokenDirection } from '../../../../src/features/drive/text/spokenDirection';
import {
  formatSpokenName,
  formatSpokenRoadRef,
} from '../../../../src/features/drive/text/spokenRoadNames';
import type { Step } from '../../../../src/shared/api/types';

const previousStep = buildStep({ road_name: 'Mill Lane' });

const formatAdvance = (step: Partial<Step>) =>
  formatSpokenDirection({
    kind: 'advance',
    step: buildStep(step),
    previousStep,
    distanceM: 805,
  });

const formatFinal = (step: Partial<Step>, distanceM = 80) =>
  formatSpokenDirection({
    kind: 'final',
    step: buildStep(step),
    previousStep,
    distanceM,
    thenStep: null,
  });

const buildLanes = (...validities: boolean[]) =>
  validities.map(isValid => ({ indications: [], is_valid: isValid }));

describe('road numbers', () => {
  it.each([
    ['A307', 'A three oh seven'],
    ['M25', 'M twenty-five'],
    ['A1(M)', 'A one M'],
    ['B3323', 'B three three two three'],
    ['M4', 'M four'],
    ['A40', 'A forty'],
    ['A14', 'A fourteen'],
    ['A500', 'A five hundred'],
    ['B4000', 'B four thousand'],
    ['E 15;A1(M)', 'A one M'],
    ['E 15', null],
    ['C123', null],
  ])('%s is spoken as %s', (roadRef, expected) => {
    expect(formatSpokenRoadRef(roadRef)).toBe(expected);
  });
});

describe('names', () => {
  it.each([
    ['St Cross Road', 'Saint Cross Road'],
    ['High St', 'High Street'],
    ['St. John’s St', 'Saint John’s Street'],
    ['Upper St James Street', 'Upper Saint James Street'],
    ['High St North', 'High Street North'],
    ['Station Rd', 'Station Road'],
    ['M5(N)', 'M five North'],
    ['<break/> Fox & Hounds', 'break/ Fox and Hounds'],
  ])('%s is spoken as %s', (name, expected) => {
    expect(formatSpokenName(name)).toBe(expected);
  });

  it('are not read as translation syntax', () => {
    expect(
      formatFinal({
        direction: 'left',
        road_name: '{{action}} $t(common.back)',
      }),
    ).toBe('Turn left onto {{action}} $t(common.back).');
  });
});

describe('distances', () => {
  it.each([
    [46, '50 yards'],
    [183, '200 yards'],
    [402, 'a quarter of a mile'],
    [590, '600 yards'],
    [805, 'half a mile'],
    [1207, 'three quarters of a mile'],
    [1609, 'one mile'],
    [2414, 'a mile and a half'],
    [19_312, '12 miles'],
  ])('%i m is spoken as %s', (distanceM, expected) => {
    expect(formatSpokenDistance(distanceM)).toBe(expected);
  });
});

describe('a spoken direction', () => {
  it('gives the exit number and the direction at a roundabout', () => {
    const roundabout = { exit_number: 3, exit_angle_deg: 270, exit_idx: 1 };

    expect(
      formatFinal({
        maneuver: 'roundabout',
        direction: 'right',
        roundabout,
        road_name: 'Forest Road',
      }),
    ).toBe(
      'At the roundabout, take the third exit, to the right, onto Forest Road.',
    );
  });

  it('prefers the road number to the name', () => {
    expect(
      formatFinal({
        direction: 'left',
        road_ref: 'A307',
        road_name: 'Portsmouth Road',
      }),
    ).toBe('Turn left onto the A three oh seven.');
  });

  it('names the motorway that a slip road joins', () => {
    expect(
      formatAdvance({
        maneuver: 'motorway_join',
        direction: 'slight_left',
        road_ref: 'M25',
      }),
    ).toBe(
      'In half a mile, take the slip road on the left to join the M twenty-five.',
    );
  });

  it('gives the distance, junction and destination in the final direction for a motorway exit', () => {
    expect(
      formatFinal(
        {
          maneuver: 'motorway_exit',
          direction: 'slight_left',
          junction_ref: '9',
          destinations: ['Leatherhead'],
        },
        274,
      ),
    ).toBe(
      'In 300 yards, at junction 9, take the exit on the left towards Leatherhead.',
    );
  });

  it.each([
    [[true, false], ' Use the left-hand lane.'],
    [[false, true, true], ' Use either of the two right-hand lanes.'],
    [[false, true, false], ' Use the middle lane.'],
    [[true, true], ''],
    [[false, true, false, false], ''],
    [[], ''],
  ])('with the lanes %j adds "%s"', (validities, hint) => {
    expect(
      formatAdvance({ direction: 'left', lanes: buildLanes(...validities) }),
    ).toBe(`In half a mile, turn left.${hint}`);
  });
});

describe('every direction', () => {
  const steps = maneuverSchema.options.flatMap(maneuver =>
    turnDirectionSchema.options.flatMap(direction =>
      [null, 'Forest Road'].map(name =>
        buildStep({
          maneuver,
          direction,
          road_name: name,
          roundabout: maneuver.endsWith('roundabout')
            ? { exit_number: name ? 2 : 9, exit_angle_deg: 180, exit_idx: 1 }
            : null,
        }),
      ),
    ),
  );
  const directions: Direction[] = [
    { kind: 'arrived' },
    { kind: 'notice', notice: 'gps_lost' },
    { kind: 'notice', notice: 'reroute_failed' },
    { kind: 'notice', notice: 'simulation_stopped' },
    ...steps.flatMap((step): Direction[] => [
      { kind: 'join_route', step },
      { kind: 'follow', step, distanceM: 3000 },
      { kind: 'advance', step, previousStep, distanceM: 400 },
      { kind: 'final', step, previousStep, distanceM: 80, thenStep: null },
      { kind: 'final', step, previousStep, distanceM: 80, thenStep: step },
      { kind: 'roundabout_exit', step },
    ]),
  ];
  const texts = directions.map(formatSpokenDirection);

  it.each([
    [
      'a forbidden phrase',
      /recalculat|wrong way|you missed|slow lane|pull over|signal now|it['’]s clear|\bgo\b/i,
    ],
    ['"left" or "right" as its first word', /^(left|right)\b/i],
    ['metric units', /metre|meter/i],
    [
      'an untranslated key or placeholder',
      /directions\.\w|\{\{|undefined|null/,
    ],
  ])('is free of %s', (_, pattern) => {
    expect(texts.filter(text => pattern.test(text))).toEqual([]);
  });
});
