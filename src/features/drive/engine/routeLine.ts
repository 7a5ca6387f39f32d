import type { Point } from '../../../shared/api/types';
import { clamp } from '../../../shared/utils/clamp';
import {
  getBearingDeg,
  getDistanceM,
  interpolatePoint,
} from '../../../shared/utils/geo';
import { getItem } from '../../../shared/utils/getItem';

/** An offset is a distance along the line from its first point. */
export interface LineSegment {
  start: Point;
  end: Point;
  startOffsetM: number;
  lengthM: number;
  bearingDeg: number;
}

export interface RouteLine {
  points: readonly Point[];
  /** Segment `i` joins points `i` and `i + 1`. */
  segments: readonly LineSegment[];
  lengthM: number;
}

const HEADING_CHORD_M = 8;

/** Binary search of `items`, which are sorted by `startOffsetM`. Returns -1 if all start later. */
export function findIndexAtOffset(
  items: readonly { startOffsetM: number }[],
  offsetM: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getItem(items, middle).startOffsetM <= offsetM) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

export function createRouteLine(points: readonly Point[]): RouteLine {
  const segments: LineSegment[] = [];
  let start = getItem(points, 0);
  let startOffsetM = 0;
  for (const end of points.length > 1 ? points.slice(1) : points) {
    const lengthM = getDistanceM(start, end);
    const bearingDeg =
      lengthM > 0
        ? getBearingDeg(start, end)
        : (segments[segments.length - 1]?.bearingDeg ?? 0);
    segments.push({ start, end, startOffsetM, lengthM, bearingDeg });
    start = end;
    startOffsetM += lengthM;
  }
  return { points, segments, lengthM: startOffsetM };
}

export function getVertexOffsetM(line: RouteLine, pointIndex: number): number {
  return line.segments[pointIndex]?.startOffsetM ?? line.lengthM;
}

export function findSegmentIndex(line: RouteLine, offsetM: number): number {
  return Math.max(0, findIndexAtOffset(line.segments, offsetM));
}

export function getPointAtOffset(line: RouteLine, offsetM: number): Point {
  const { start, end, startOffsetM, lengthM } = getItem(
    line.segments,
    findSegmentIndex(line, offsetM),
  );
  const fraction = lengthM > 0 ? (offsetM - startOffsetM) / lengthM : 0;
  return interpolatePoint(start, end, clamp(fraction, 0, 1));
}

/** Measured over a short chord, so that it turns smoothly through a corner. */
export function getHeadingAtOffset(line: RouteLine, offsetM: number): number {
  return getBearingDeg(
    getPointAtOffset(line, offsetM - HEADING_CHORD_M),
    getPointAtOffset(line, offsetM + HEADING_CHORD_M),
  );
}

export function getPointsAfterOffset(
  line: RouteLine,
  offsetM: number,
): Point[] {
  return [
    getPointAtOffset(line, offsetM),
    ...line.points.slice(findSegmentIndex(line, offsetM) + 1),
  ];
}
