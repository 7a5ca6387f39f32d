import { buildRoute, type Leg } from '../../../../dev/driveHarness/buildRoute';
import { driveRoute, driveThroughLegs, listKinds } from '../support/driving';
import { leftTurnRoute } from '../support/routes';

describe('the junction prompt', () => {
  it.each<[Partial<Leg>, string]>([
    [{ direction: 'left' }, 'left'],
    [{ maneuver: 'end_of_road', direction: 'sharp_right' }, 'right'],
    [{ direction: 'straight' }, 'ahead'],
    [{ maneuver: 'roundabout', direction: 'left' }, 'roundabout'],
    [{ maneuver: 'mini_roundabout' }, 'mini_roundabout'],
  ])('for %j has the variant %s', (leg, variant) => {
    const [junction] = driveThroughLegs({
      ...leg,
      lengthM: 300,
    }).listUtterances('junction');

    expect(junction.item).toEqual({
      type: 'prompt',
      prompt: { category: 'junction', variant },
    });
  });

  it.each(['motorway_exit', 'slip_road', 'fork', 'merge'] as const)(
    'never plays for a %s',
    maneuver => {
      expect(
        listKinds(
          driveThroughLegs({
            maneuver,
            direction: 'slight_left',
            lengthM: 300,
          }),
        ),
      ).not.toContain('junction');
    },
  );

  it('plays once in a queue that stops and starts', () => {
    const stops = [720, 760, 800].map(offsetM => ({ offsetM, durationS: 20 }));

    const runner = driveRoute(leftTurnRoute, { speedMps: undefined, stops });

    expect(runner.listUtterances('junction')).toHaveLength(1);
  });

  it('takes the place of the advance direction on a short step', () => {
    const runner = driveThroughLegs(
      { direction: 'left', lengthM: 280 },
      { direction: 'right', lengthM: 300 },
    );

    const kinds = runner.utterances
      .filter(({ maneuverIndex }) => maneuverIndex === 2)
      .map(({ kind }) => kind);

    expect(kinds).toEqual(['junction', 'final']);
  });

  it('plays on a short step as soon as the heading shows that the last turn is made', () => {
    const route = buildRoute([
      { lengthM: 502 },
      { direction: 'left', lengthM: 118 },
      { direction: 'right', lengthM: 300 },
    ]);

    const runner = driveRoute(route, { speedMps: 5 });

    expect(runner.listUtterances('junction')).toHaveLength(2);
  });

  it('gives way to the advance direction on a short step before a roundabout', () => {
    const runner = driveThroughLegs(
      { direction: 'left', lengthM: 280 },
      { maneuver: 'roundabout', lengthM: 300 },
    );

    const kinds = runner.utterances
      .filter(({ maneuverIndex }) => maneuverIndex === 2)
      .map(({ kind }) => kind);

    expect(kinds).toEqual(['advance', 'final']);
  });

  it('gives way to an advance direction that has a lane hint on a short step', () => {
    const runner = driveThroughLegs(
      { direction: 'left', lengthM: 280 },
      {
        direction: 'right',
        lengthM: 300,
        lanes: [
          { indications: ['straight'], is_valid: false },
          { indications: ['right'], is_valid: true },
        ],
      },
    );

    expect(runner.listUtterances('advance')[1].text).toContain(
      'Use the right-hand lane.',
    );
  });

  it('is dropped for a driver who crawls, by a look-ahead of 5 m/s', () => {
    const route = buildRoute([
      { lengthM: 105 },
      { direction: 'left', lengthM: 100 },
    ]);

    expect(listKinds(driveRoute(route, { speedMps: 1.5 }))).not.toContain(
      'junction',
    );
  });

  it('is dropped on a step too short for the 12-second rule', () => {
    const runner = driveThroughLegs(
      { direction: 'left', lengthM: 150 },
      { direction: 'right', lengthM: 300 },
    );

    expect(
      runner
        .listUtterances('junction')
        .map(({ maneuverIndex }) => maneuverIndex),
    ).toEqual([1]);
  });
});
