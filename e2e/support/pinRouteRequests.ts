import type { BrowserContext } from '@playwright/test';
import { API_BASE_URL } from './server';

const OFF_PEAK_TIME = '2027-01-11T22:00:00Z';

async function overrideRequestFields(
  context: BrowserContext,
  apiPath: string,
  getFields: (body: Record<string, unknown>) => object,
) {
  await context.route(`${API_BASE_URL}${apiPath}`, route => {
    const body = route.request().postDataJSON();
    return route.continue({ postData: { ...body, ...getFields(body) } });
  });
}

/**
 * Makes routes the same on every run. A trip otherwise depends on the server's
 * time of day, and a practice loop on a seed that the app picks at random.
 */
export async function pinRouteRequests(context: BrowserContext) {
  await overrideRequestFields(context, '/route', () => ({
    departure_time: OFF_PEAK_TIME,
  }));

  const appSeeds: unknown[] = [];
  await overrideRequestFields(context, '/route/practice', ({ seed }) => {
    if (!appSeeds.includes(seed)) {
      appSeeds.push(seed);
    }
    return { seed: appSeeds.indexOf(seed) };
  });
}
