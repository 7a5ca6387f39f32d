import { useState } from 'react';
import { fetchPracticeRoute } from '../api/routeRequests';
import type { PracticeRequest } from '../types';
import { useRouteQuery } from './useRouteQuery';

type LoopRequirements = Pick<
  PracticeRequest,
  'level' | 'origin' | 'hasApprovedInstructor'
>;

const SEED_LIMIT = 2 ** 31;
const MAX_PREVIOUS_LOOP_COUNT = 4;

function createLoopRequest(
  polyline?: string,
  previousPolylines: string[] = [],
) {
  return {
    polyline,
    previousPolylines: previousPolylines.slice(-MAX_PREVIOUS_LOOP_COUNT),
    seed: Math.floor(Math.random() * SEED_LIMIT),
  };
}

/** Repeats `initialPolyline`, or builds a loop. Requests nothing while `requirements` is null. */
export function usePracticeRoute(
  requirements: LoopRequirements | null,
  initialPolyline: string | undefined,
) {
  const [loop, setLoop] = useState(() => createLoopRequest(initialPolyline));
  const { data: route, ...query } = useRouteQuery(
    fetchPracticeRoute,
    requirements && { ...loop, ...requirements },
  );

  return {
    ...query,
    route,
    isRepeat: loop.polyline !== undefined,
    buildDifferentLoop() {
      const shownPolylines = route
        ? [...loop.previousPolylines, route.polyline]
        : [];
      setLoop(createLoopRequest(undefined, shownPolylines));
    },
    restorePreviousLoop() {
      setLoop(createLoopRequest(loop.previousPolylines.at(-1)));
    },
  };
}
