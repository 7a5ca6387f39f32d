import { resolveDataPaths } from '../../../dev/runner/resolveDataPaths';

test.each([
  ['data/a.pbf', '/project/data/a.pbf'],
  ['a.pbf, /maps/b.pbf,', '/project/a.pbf,/maps/b.pbf'],
  ['~/a.pbf', '~/a.pbf'],
])('resolves the extracts "%s" to "%s"', (extracts, expected) => {
  const variables = resolveDataPaths(
    { ROAD_DATA_EXTRACTS: extracts },
    '/project',
  );

  expect(variables).toEqual({ ROAD_DATA_EXTRACTS: expected });
});

test('resolves the road data directory', () => {
  const variables = resolveDataPaths(
    { ROAD_DATA_DIRECTORY: 'backend/var/rutland' },
    '/project',
  );

  expect(variables).toEqual({
    ROAD_DATA_DIRECTORY: '/project/backend/var/rutland',
  });
});
