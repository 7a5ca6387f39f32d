import type { Drive } from '../../shared/api/types';

const MAX_CHART_DRIVES = 10;

export interface CalmRatingPair {
  before: number | null;
  after: number | null;
}

export function sumPracticeDrives(drives: readonly Drive[]): {
  distanceM: number;
  durationS: number;
} {
  const practiceDrives = drives.filter(drive => drive.exposure_level !== null);
  return {
    distanceM: practiceDrives.reduce((sum, drive) => sum + drive.distance_m, 0),
    durationS: practiceDrives.reduce((sum, drive) => sum + drive.duration_s, 0),
  };
}

/** Takes drives newest first, and returns the latest rated ones oldest first. */
export function selectCalmRatings(drives: readonly Drive[]): CalmRatingPair[] {
  return drives
    .map(drive => ({
      before: drive.calm_rating_before,
      after: drive.calm_rating,
    }))
    .filter(({ before, after }) => before !== null || after !== null)
    .slice(0, MAX_CHART_DRIVES)
    .reverse();
}

export function countCalmerThanExpected(
  ratings: readonly CalmRatingPair[],
): number {
  return ratings.filter(
    ({ before, after }) => before !== null && after !== null && after > before,
  ).length;
}
