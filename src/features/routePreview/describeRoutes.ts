import { i18n } from '../../i18n';
import type {
  Route,
  RoutePreference,
  StressEvent,
} from '../../shared/api/types';
import { convertToMinutes } from '../../shared/utils/format';
import type { TripRoutes } from './types';

const NUMBER_WORD_KEYS = ['2', '3', '4', '5', '6', '7', '8', '9'] as const;
/** More kinds than this would not fit on a line. */
const MAX_NAMED_TYPE_COUNT = 2;

function formatCount(count: number): string {
  const key = NUMBER_WORD_KEYS[count - 2];
  return key ? i18n.t(`routePreview.numbers.${key}`) : String(count);
}

/** For each type whose count differs, how many more `fastest` has. Largest first. */
function getEventCountDifferences(routes: TripRoutes) {
  const differences = new Map<StressEvent['type'], number>();
  for (const { type } of routes.fastest.stress_events) {
    differences.set(type, (differences.get(type) ?? 0) + 1);
  }
  for (const { type } of routes.low_stress.stress_events) {
    differences.set(type, (differences.get(type) ?? 0) - 1);
  }
  return [...differences]
    .map(([type, count]) => ({ type, count }))
    .filter(({ count }) => count !== 0)
    .sort((a, b) => b.count - a.count);
}

function describeSkippedEvents(routes: TripRoutes, total: number): string {
  const differences = getEventCountDifferences(routes);
  // Naming what is skipped would mislead if the route adds events of another type.
  if (
    differences.length > MAX_NAMED_TYPE_COUNT ||
    differences.some(({ count }) => count < 0)
  ) {
    return i18n.t('routePreview.reason.fewer', {
      count: total,
      number: formatCount(total),
    });
  }
  const [first, second] = differences.map(({ type, count }) =>
    i18n.t(`routePreview.skipped.${type}`, {
      count,
      number: formatCount(count),
    }),
  );
  return second
    ? i18n.t('routePreview.reason.skipsTwoTypes', { first, second })
    : i18n.t('routePreview.reason.skipsOneType', { first });
}

export function areRoutesIdentical(routes: TripRoutes): boolean {
  return routes.low_stress.polyline === routes.fastest.polyline;
}

/** One line on how the selected route differs from the other. */
export function describeRouteDifference(
  routes: TripRoutes,
  selected: RoutePreference,
): string {
  if (areRoutesIdentical(routes)) {
    return i18n.t('routePreview.reason.identical');
  }
  const extraEventCount =
    routes.fastest.stress_events.length -
    routes.low_stress.stress_events.length;
  if (extraEventCount <= 0) {
    return i18n.t('routePreview.reason.similar');
  }
  if (selected === 'low_stress') {
    return describeSkippedEvents(routes, extraEventCount);
  }
  const minutes =
    convertToMinutes(routes.low_stress.duration_s) -
    convertToMinutes(routes.fastest.duration_s);
  return i18n.t(
    minutes > 0 ? 'routePreview.reason.saves' : 'routePreview.reason.sameTime',
    { minutes, count: extraEventCount, number: formatCount(extraEventCount) },
  );
}

export function formatStressEventCount({ stress_events }: Route): string {
  return i18n.t('routePreview.stressEventCount', {
    count: stress_events.length,
  });
}
