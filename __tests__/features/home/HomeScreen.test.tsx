import { act, screen, waitFor } from '@testing-library/react-native';
import type { LocationPermissionStatus } from '../../../src/platform/location/LocationPermissions';
import type { Point, SavedPlace } from '../../../src/shared/api/types';
import { buildPlace } from '../../support/accountFixtures';
import { pressControl, renderApp } from '../../support/renderApp';
import { emitFix, getMapProps, ORIGIN } from '../../support/tripFixtures';

const COVERAGE_CENTER = { lat: 51.45, lng: -2.59 };

async function renderHome(
  status: LocationPermissionStatus,
  places: SavedPlace[] = [],
) {
  const app = await renderApp({
    seed: { places },
    arrange({ platform, server }) {
      platform.locationPermissions.status = status;
      server.addRoute('GET /route/coverage', () => ({
        center: COVERAGE_CENTER,
        name: 'Bristol',
      }));
    },
  });
  await screen.findByText('No drives yet');
  return app;
}

function waitForMapCenter({ lat, lng }: Point) {
  return waitFor(() =>
    expect(getMapProps().camera).toMatchObject({
      center: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
    }),
  );
}

test('centres on the driver', async () => {
  const { platform } = await renderHome('granted');

  await emitFix(platform);

  await waitForMapCenter(ORIGIN);
});

test('centres on the last known position after a restart without location', async () => {
  const { platform, restart } = await renderHome('granted', [buildPlace()]);
  await emitFix(platform);
  platform.locationPermissions.status = 'denied';

  await restart();

  await waitForMapCenter(ORIGIN);
});

test('centres on a saved place when no position is known', async () => {
  const place = buildPlace();

  await renderHome('denied', [place]);

  await waitForMapCenter(place);
});

test('centres on the road data when nothing else is known', async () => {
  await renderHome('denied');

  await waitForMapCenter(COVERAGE_CENTER);
});

test('stops following the driver after a pan', async () => {
  const { platform } = await renderHome('granted');
  await emitFix(platform);
  await waitForMapCenter(ORIGIN);
  const { camera, markers, onUserPan } = getMapProps();

  await act(async () => onUserPan?.());
  await emitFix(platform, 100);

  await waitFor(() => expect(getMapProps().markers).not.toEqual(markers));
  expect(getMapProps().camera).toBe(camera);
});

test('removes the permission banner once location is allowed from it', async () => {
  const { platform } = await renderHome('undetermined');
  platform.locationPermissions.dialogResult = 'granted';

  await pressControl('Allow');

  expect(screen.queryByText(/needs your location/)).toBeNull();
});

test('asks for precise location when it is approximate', async () => {
  await renderHome('approximate');

  expect(screen.getByText(/precise location/)).toBeOnTheScreen();
});
