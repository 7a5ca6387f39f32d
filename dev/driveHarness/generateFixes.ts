import type { IndexedRoute } from '../../src/features/drive/engine/indexedRoute';
import {
  getHeadingAtOffset,
  getPointAtOffset,
} from '../../src/features/drive/engine/routeLine';
import { getCruisingSpeedMps } from '../../src/features/drive/simulation/cruisingSpeed';
import type { LocationFix } from '../../src/platform/location/LocationProvider';
import type { Point } from '../../src/shared/api/types';
import { translatePoint } from '../utils/translatePoint';
import { createRandom, type Random } from './random';

const ACCELERATION_MPS2 = 1.5;
const BRAKING_MPS2 = 2;
const PARKED_FIX_COUNT = 20;
const SPEED_NOISE_MPS = 0.3;
const HEADING_NOISE_DEG = 5;

export interface Stop {
  offsetM: number;
  durationS: number;
}

export interface DriverOptions {
  /** Held from start to end. Without it, the driver follows the limits and slows for junctions. */
  speedMps?: number;
  /** The standard deviation on each axis, drawn afresh for every fix. */
  noiseM?: number;
  /** In route order. */
  stops?: readonly Stop[];
  seed?: number;
  startTimeMs?: number;
}

export interface SimulatedFix extends LocationFix {
  trueOffsetM: number;
  trueSpeedMps: number;
}

function addNoise(point: Point, noiseM: number, random: Random): Point {
  const shifted = translatePoint(point, 0, random.getNormal(noiseM));
  return translatePoint(shifted, 90, random.getNormal(noiseM));
}

/** One fix a second along `route`, then a few more while parked at its end. */
export function generateFixes(
  route: IndexedRoute,
  options: DriverOptions = {},
): SimulatedFix[] {
  const { noiseM = 0, stops = [], seed = 1, startTimeMs = 0 } = options;
  const { line } = route;
  const random = createRandom(seed);
  const fixes: SimulatedFix[] = [];

  function addFix(trueOffsetM: number, trueSpeedMps: number): void {
    const noiseScale = Math.sign(noiseM);
    const headingDeg =
      trueSpeedMps === 0 && noiseM > 0
        ? random.getUniform() * 360
        : getHeadingAtOffset(line, trueOffsetM) +
          random.getNormal(HEADING_NOISE_DEG * noiseScale);
    fixes.push({
      point: addNoise(getPointAtOffset(line, trueOffsetM), noiseM, random),
      accuracyM: Math.max(5, noiseM * 1.5),
      speedMps: Math.max(
        0,
        trueSpeedMps + random.getNormal(SPEED_NOISE_MPS * noiseScale),
      ),
      headingDeg: (headingDeg + 360) % 360,
      timestampMs: startTimeMs + fixes.length * 1000,
      trueOffsetM,
      trueSpeedMps,
    });
  }

  let offsetM = 0;
  let speedMps = options.speedMps ?? 0;
  addFix(offsetM, speedMps);
  const parking = { offsetM: line.lengthM, durationS: PARKED_FIX_COUNT };
  for (const stop of [...stops, parking]) {
    while (offsetM < stop.offsetM) {
      const remainingM = stop.offsetM - offsetM;
      speedMps =
        options.speedMps ??
        Math.min(
          speedMps + ACCELERATION_MPS2,
          getCruisingSpeedMps(route, offsetM),
          Math.sqrt(2 * BRAKING_MPS2 * remainingM),
        );
      offsetM = Math.min(stop.offsetM, offsetM + speedMps);
      addFix(offsetM, speedMps);
    }
    speedMps = 0;
    for (let second = 0; second < stop.durationS; second++) {
      addFix(offsetM, 0);
    }
  }
  return fixes;
}
