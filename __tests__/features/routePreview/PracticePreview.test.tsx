import { screen, waitFor } from '@testing-library/react-native';
import { ExposureProgressScreen } from '../../../src/features/exposure/screens/ExposureProgressScreen';
import type { LocationPermissionStatus } from '../../../src/platform/location/LocationPermissions';
import type { Profile } from '../../../src/shared/api/types';
import { decodePolyline } from '../../../src/shared/utils/polyline';
import { buildDrive } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForRoute } from '../../support/renderTrip';
import { buildRoute, emitFix, getMapProps } from '../../support/tripFixtures';

const LOOP = buildRoute();

/** Opens the preview through "Drive this route again". */
async function renderRepeatPreview({
  level = 1,
  profile = {} as Partial<Profile>,
  buildResult = LOOP as unknown,
  locationPermission = 'granted' as LocationPermissionStatus,
} = {}) {
  const repeatRequests: unknown[] = [];
  const buildRequests: Record<string, unknown>[] = [];
  const drive = buildDrive({
    exposure_level: level,
    practice_polyline: LOOP.polyline,
  });
  const app = await renderApp({
    seed: { profile, drives: [drive] },
    arrange({ platform, server }) {
      platform.locationPermissions.status = locationPermission;
      server.addRoute('POST /route/practice/repeat', ({ body }) => {
        repeatRequests.push(body);
        return LOOP;
      });
      server.addRoute('POST /route/practice', ({ body }) => {
        buildRequests.push(body);
        return buildResult;
      });
    },
  });
  await pressControl(new RegExp(drive.dest_label));
  await pressControl('Drive this route again');
  return { ...app, repeatRequests, buildRequests };
}

test('repeats the loop of an earlier drive', async () => {
  const { repeatRequests } = await renderRepeatPreview();

  await waitForRoute();

  expect(repeatRequests).toMatchObject([{ level: 1, polyline: LOOP.polyline }]);
});

test('has no avoid toggles', async () => {
  await renderRepeatPreview();

  await waitForRoute();

  expect(screen.queryByRole('switch')).toBeNull();
});

test('sends a new seed for each different loop', async () => {
  const { buildRequests } = await renderRepeatPreview();

  await pressControl('Build a different one');
  await pressControl('Build a different one');
  await waitForRoute();

  expect(buildRequests).toHaveLength(2);
  expect(buildRequests[0]?.seed).not.toBe(buildRequests[1]?.seed);
});

test('asks for a loop that differs from the one shown', async () => {
  const { buildRequests } = await renderRepeatPreview();

  await pressControl('Build a different one');
  await waitForRoute();

  expect(buildRequests).toMatchObject([
    { previous_polylines: [LOOP.polyline] },
  ]);
});

test('returns to the loop shown when the start has no other', async () => {
  const { repeatRequests } = await renderRepeatPreview({
    buildResult: createErrorResponse(422, 'no_different_practice_route'),
  });
  await pressControl('Build a different one');

  await pressControl('Keep that route');
  await waitForRoute();

  expect(repeatRequests[1]).toMatchObject({ polyline: LOOP.polyline });
});

test('suggests another start when no loop is found', async () => {
  await renderRepeatPreview({
    buildResult: createErrorResponse(422, 'practice_route_not_found'),
  });

  await pressControl('Build a different one');

  expect(
    await screen.findByText(/build a route here — try another start point/),
  ).toBeOnTheScreen();
});

test('requests a learner’s motorway loop only with an instructor confirmed', async () => {
  const { repeatRequests } = await renderRepeatPreview({
    level: 5,
    profile: { licence_type: 'provisional', is_premium: true },
  });

  await pressControl('Yes, I’m with one');
  await waitForRoute();

  expect(repeatRequests).toMatchObject([{ has_approved_instructor: true }]);
});

test('offers Premium for a level that a lapsed subscriber repeats', async () => {
  await renderRepeatPreview({ level: 2 });

  expect(await screen.findByLabelText('See Premium')).toBeOnTheScreen();
});

test('leads to Exposure Progress once a practice drive is saved', async () => {
  await renderRepeatPreview();
  await waitForRoute();
  await pressControl('Start');
  await pressControl('End drive');

  await pressControl('Save drive');

  expect(screen.UNSAFE_queryByType(ExposureProgressScreen)).not.toBeNull();
});

test('builds the next loop of the same level from Exposure Progress', async () => {
  const { platform, buildRequests } = await renderRepeatPreview({
    level: 2,
    profile: { is_premium: true },
  });
  await waitForRoute();
  await pressControl('Start');
  await pressControl('End drive');
  await pressControl('Save drive');

  await pressControl('Practise again');
  await emitFix(platform);
  await pressControl('Current location');

  await waitForRoute();
  expect(buildRequests).toMatchObject([{ level: 2 }]);
});

test('starts at once when location is allowed from Start', async () => {
  await renderRepeatPreview({ locationPermission: 'undetermined' });
  await waitForRoute();

  await pressControl('Start');

  expect(await screen.findByLabelText('End drive')).toBeOnTheScreen();
});

describe('a loop that starts far from the driver', () => {
  async function renderTripToStart() {
    const app = await renderRepeatPreview();
    app.server.addRoute('POST /route', () => buildRoute({}, 80));
    await emitFix(app.platform, -3000);
    await waitForRoute();
    await pressControl('Start');
    await pressControl('Take me to the start');
    // The fake trip begins at the origin, wherever it is requested from.
    await emitFix(app.platform);
    await waitForRoute();
    return app;
  }

  async function finishTripToStart() {
    await pressControl('Start');
    await pressControl('End drive');
    await pressControl('Save and open your route');
  }

  it('offers a trip to its start', async () => {
    await renderTripToStart();

    expect(screen.getByText('Start of Quiet streets')).toBeOnTheScreen();
  });

  it('can be started after that trip, without a connection', async () => {
    const { setOnline } = await renderTripToStart();
    await setOnline(false);
    await finishTripToStart();

    await pressControl('Start');

    await screen.findByLabelText('End drive');
    expect(getMapProps().routeLine).toEqual(decodePolyline(LOOP.polyline));
  });

  it('is left for Home when that trip is ended early and saved', async () => {
    await renderTripToStart();
    await pressControl('Start');
    await pressControl('End drive');

    await pressControl('Save drive');

    expect(await screen.findByLabelText('Where to?')).toBeOnTheScreen();
  });

  it('is not offered again once it has been driven', async () => {
    await renderTripToStart();
    await finishTripToStart();

    await pressControl('Start');
    await pressControl('End drive');

    expect(await screen.findByLabelText('Save drive')).toBeOnTheScreen();
  });
});

test('builds from another start without leaving the level', async () => {
  const { platform, buildRequests } = await renderRepeatPreview({
    buildResult: createErrorResponse(422, 'practice_route_not_found'),
  });
  await pressControl('Build a different one');
  await pressControl('Choose another start');
  await emitFix(platform, -3219);

  await pressControl('Current location');

  await waitFor(() => expect(buildRequests).toHaveLength(2));
  expect(buildRequests.at(-1)).toMatchObject({
    level: 1,
    origin: { lat: expect.closeTo(50.661, 3) },
  });
});
