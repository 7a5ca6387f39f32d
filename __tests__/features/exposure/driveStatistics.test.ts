import {
  countCalmerThanExpected,
  selectCalmRatings,
  sumPracticeDrives,
} from '../../../src/features/exposure/driveStatistics';
import { buildDrive } from '../../support/accountFixtures';

test('leaves ordinary trips out of the practice totals', () => {
  const drives = [
    buildDrive({ exposure_level: 1, distance_m: 1500, duration_s: 300 }),
    buildDrive({ exposure_level: 2, distance_m: 2500, duration_s: 500 }),
    buildDrive({ exposure_level: null }),
  ];

  expect(sumPracticeDrives(drives)).toEqual({
    distanceM: 4000,
    durationS: 800,
  });
});

test('charts rated drives only, oldest first', () => {
  const drives = [
    buildDrive({ calm_rating: 5 }),
    buildDrive(),
    buildDrive({ calm_rating_before: 2 }),
  ];

  expect(selectCalmRatings(drives)).toEqual([
    { before: 2, after: null },
    { before: null, after: 5 },
  ]);
});

test('charts the ten latest ratings', () => {
  const drives = [
    ...Array(10).fill(buildDrive({ calm_rating: 4 })),
    buildDrive({ calm_rating: 1 }),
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
