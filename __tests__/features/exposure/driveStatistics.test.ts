import {
  countCalmerThanExpected,
  selectCalmRatings,
  sumPracticeDrives,
} from '../../../src/features/exposure/driveStatistics';

const createDrive = overrides => ({
  exposure_level: 1,
  distance_m: 2000,
  duration_s: 400,
  calm_rating_before: null,
  calm_rating: null,
  ...overrides,
});

test('leaves ordinary trips out of the practice totals', () => {
  const drives = [
    createDrive(),
    createDrive(),
    createDrive({ exposure_level: null }),
  ];

  expect(sumPracticeDrives(drives)).toEqual({
    distanceM: 4000,
    durationS: 800,
  });
});

test('charts rated drives only, oldest first', () => {
  const drives = [
    createDrive({ calm_rating: 5 }),
    createDrive(),
    createDrive({ calm_rating_before: 2 }),
  ];

  expect(selectCalmRatings(drives)).toEqual([
    { before: 2, after: null },
    { before: null, after: 5 },
  ]);
});

test('charts the ten latest ratings', () => {
  const drives = [
    ...Array(10).fill(createDrive({ calm_rating: 4 })),
    createDrive({ calm_rating: 1 }),
  ];

  expect(selectCalmRatings(drives)).toEqual(
    Array(10).fill({ before: null, after: 4 }),
  );
});

test('counts a drive as calmer than expected only if it has both ratings', () => {
  const ratings = [
    { before: 2, after: 4 },
    { before: 3, after: 3 },
    { before: null, after: 5 },
  ];

  expect(countCalmerThanExpected(ratings)).toBe(1);
});
