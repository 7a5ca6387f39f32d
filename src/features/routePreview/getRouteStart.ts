import type { Point, Route } from '../../shared/api/types';

export function getRouteStart({ steps: [departureStep] }: Route): Point {
  if (!departureStep) {
    throw new Error('route.steps must start with a depart step.');
  }
  return departureStep.location;
}
