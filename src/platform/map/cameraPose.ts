import type { Point } from '../../shared/api/types';
import { interpolatePoint, RADIANS_PER_DEGREE } from '../../shared/utils/geo';
import type { MapCamera, VehiclePose } from './MapView';

export const FOLLOW_PITCH_DEG = 45;
export const FIT_MARGIN = 28;
export const MAX_FIT_ZOOM = 17;
const TILE_SIZE = 256;

export interface CameraPose {
  center: Point;
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
}

/** The part of the map that no panel covers, in points. */
export interface Viewport {
  width: number;
  height: number;
}

export const UNITED_KINGDOM_POSE = getOverheadPose({ lat: 54, lng: -2.5 }, 5);

function getOverheadPose(center: Point, zoom: number): CameraPose {
  return { center, zoom, headingDeg: 0, pitchDeg: 0 };
}

/** Web Mercator, in degrees, so that it has the same scale as longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function fitAxis(values: number[], length: number) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  const usableLength = Math.max(length - 2 * FIT_MARGIN, FIT_MARGIN);
  return {
    center: (minimum + maximum) / 2,
    zoom: Math.log2(((usableLength / TILE_SIZE) * 360) / (maximum - minimum)),
  };
}

// The library's `fitToCoordinates` has no maximum zoom, and throws on Android before layout.
function fitPoints(points: readonly Point[], viewport: Viewport): CameraPose {
  const x = fitAxis(
    points.map(({ lng }) => lng),
    viewport.width,
  );
  const y = fitAxis(
    points.map(({ lat }) => projectLatitude(lat)),
    viewport.height,
  );
  return getOverheadPose(
    { lat: unprojectLatitude(y.center), lng: x.center },
    Math.min(x.zoom, y.zoom, MAX_FIT_ZOOM),
  );
}

/** Null when `camera` has nothing to show yet. */
export function getCameraPose(
  camera: MapCamera,
  vehicle: VehiclePose | undefined,
  viewport: Viewport,
): CameraPose | null {
  switch (camera.mode) {
    case 'center':
      return getOverheadPose(camera.center, camera.zoom);
    case 'fit':
      return camera.points.length > 0
        ? fitPoints(camera.points, viewport)
        : null;
    case 'follow':
      return vehicle
        ? {
            center: vehicle.point,
            zoom: camera.zoom,
            headingDeg: vehicle.headingDeg,
            pitchDeg: FOLLOW_PITCH_DEG,
          }
        : null;
  }
}

/** The heading turns through the smaller angle. */
export function interpolateCameraPose(
  from: CameraPose,
  to: CameraPose,
  fraction: number,
): CameraPose {
  const turnDeg = ((to.headingDeg - from.headingDeg + 540) % 360) - 180;
  return {
    center: interpolatePoint(from.center, to.center, fraction),
    zoom: from.zoom + (to.zoom - from.zoom) * fraction,
    headingDeg: (from.headingDeg + turnDeg * fraction + 360) % 360,
    pitchDeg: to.pitchDeg,
  };
}
