import {
  createRouteLine,
  getHeadingAtOffset,
  getPointAtOffset,
} from '../../../src/features/drive/engine/routeLine';
import type { Point } from '../../../src/shared/api/types';
import { translatePoint } from '../../utils/translatePoint';

/** A car that moves along a path. It has no clock and no dependency on app state. */
export function createSimulatedCar(initialPoint: Point | null) {
  let path = initialPoint && createRouteLine([initialPoint]);
  let pathDistanceM = 0;
  let lateralOffsetM = 0;

  const getHeadingDeg = () =>
    path ? getHeadingAtOffset(path, pathDistanceM) : 0;

  return {
    getHeadingDeg,
    getPathDistanceM: () => pathDistanceM,
    getPoint: () =>
      path &&
      translatePoint(
        getPointAtOffset(path, pathDistanceM),
        getHeadingDeg() + 90,
        lateralOffsetM,
      ),
    /** Puts the car at the start of `points`. A single point parks it there. */
    setPath(points: readonly Point[]) {
      path = createRouteLine(points);
      pathDistanceM = 0;
      lateralOffsetM = 0;
    },
    /** Positive is to the right of the path. It lasts until the next path. */
    setLateralOffset(offsetM: number) {
      lateralOffsetM = offsetM;
    },
    /** Returns the distance moved, which is less than `distanceM` at the path's end. */
    move(distanceM: number): number {
      const movedM = Math.min(distanceM, (path?.lengthM ?? 0) - pathDistanceM);
      pathDistanceM += movedM;
      return movedM;
    },
  };
}

export type SimulatedCar = ReturnType<typeof createSimulatedCar>;
