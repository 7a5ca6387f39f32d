import { screen, waitFor } from '@testing-library/react-native';
import type { LocationPermissionStatus } from '../../src/platform/location/LocationPermissions';
import type { Schemas } from '../../src/shared/api/types';
import { buildPlace } from './accountFixtures';
import type { AccountSeed } from './fakeServer';
import { pressControl, renderApp } from './renderApp';
import { buildRoute, emitFix } from './tripFixtures';

type RouteRequest = Schemas['RouteRequest'];

interface Options {
  profile?: AccountSeed['profile'];
  /** Answers `POST /route`. */
  respond?: (request: RouteRequest) => unknown;
  hasFix?: boolean;
  locationPermission?: LocationPermissionStatus;
}

/** Opens Route Preview for a saved place. */
export async function renderTripPreview({
  profile,
  respond = () => buildRoute(),
  hasFix = true,
  locationPermission = 'granted',
}: Options = {}) {
  const requests: RouteRequest[] = [];
  const app = await renderApp({
    seed: { profile, places: [buildPlace({ label: 'Work' })] },
    arrange({ platform, server }) {
      platform.locationPermissions.status = locationPermission;
      server.addRoute('POST /route', ({ body }) => {
        const request = body as unknown as RouteRequest;
        requests.push(request);
        return respond(request);
      });
    },
  });
  await screen.findByLabelText('Work');
  if (hasFix) {
    await emitFix(app.platform);
  }
  await pressControl('Work');
  return { ...app, requests };
}

export function waitForRoute() {
  return waitFor(() => expect(screen.getByLabelText('Start')).toBeEnabled());
}

/** Starts a drive along `buildRoute()`, parked at its origin. */
export async function renderDrive(options?: Options) {
  const app = await renderTripPreview(options);
  await waitForRoute();
  await pressControl('Start');
  await screen.findByLabelText('End drive');
  await emitFix(app.platform);
  return app;
}
