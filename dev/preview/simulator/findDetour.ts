import type { Point, Route } from '../../../src/shared/api/types';
import { translatePoint } from '../../utils/translatePoint';
import { getDistanceM } from '../../../src/shared/utils/geo';
import { decodePolyline } from '../../../src/shared/utils/polyline';

const TARGET_DISTANCE_M = 700;
const TARGET_ANGLES_DEG = [-90, 90, -45, 45, -135, 135];
const MIN_SEPARATION_M = 150;

interface Options {
  origin: Point;
  headingDeg: number;
  routeLine: readonly Point[];
  authorization: string;
}

/** Asks the server for real roads that lead from `origin` away from `routeLine`. */
export async function findDetour({
  origin,
  headingDeg,
  routeLine,
  authorization,
}: Options): Promise<Point[] | null> {
  for (const angleDeg of TARGET_ANGLES_DEG) {
    const response = await fetch(`${API_BASE_URL}/route`, {
      method: 'POST',
      headers: {
        Authorization: authorization,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({
        origin,
        destination: translatePoint(
          origin,
          headingDeg + angleDeg,
          TARGET_DISTANCE_M,
        ),
        heading_deg: headingDeg,
        route_preference: 'fastest',
        avoid_motorways: false,
        avoid_traffic: false,
      }),
    });
    if (response.ok) {
      const path = decodePolyline(((await response.json()) as Route).polyline);
      const end = path.at(-1);
      if (
        end &&
        routeLine.every(point => getDistanceM(point, end) > MIN_SEPARATION_M)
      ) {
        return path;
      }
    }
  }
  return null;
}
