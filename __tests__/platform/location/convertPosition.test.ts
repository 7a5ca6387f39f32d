import { convertPosition } from '../../../src/platform/location/convertPosition';
import { createPosition } from './positions';

const convertSecondPosition = options =>
  convertPosition(createPosition(options), createPosition(), 0);

test('reports unknown speed and heading as null on the first fix', () => {
  expect(convertPosition(createPosition(), null, 0)).toMatchObject({
    speedMps: null,
    headingDeg: null,
  });
});

test('derives unknown speed and heading from the previous position', () => {
  const fix = convertSecondPosition({ eastM: 26, elapsedS: 2 });
  expect(fix.speedMps).toBeCloseTo(13, 1);
  expect(fix.headingDeg).toBeCloseTo(90, 1);
});

test('keeps a reported speed of zero when the position drifts', () => {
  expect(
    convertSecondPosition({ eastM: 6, elapsedS: 1, speed: 0 }).speedMps,
  ).toBe(0);
});

test('derives no heading from a small displacement', () => {
  expect(
    convertSecondPosition({ eastM: 1, elapsedS: 1 }).headingDeg,
  ).toBeNull();
});

test.each([
  ['an inaccurate fix', { elapsedS: 1, accuracy: 65 }],
  ['a long gap', { elapsedS: 30 }],
  ['a repeated timestamp', { elapsedS: 0 }],
])('derives no speed from %s', (_name, options) => {
  expect(convertSecondPosition({ eastM: 50, ...options }).speedMps).toBeNull();
});
