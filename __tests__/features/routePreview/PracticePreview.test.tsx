import { screen } from '@testing-library/react-native';
import { ExposureProgressScreen } from '../../../src/features/exposure/screens/ExposureProgressScreen';
import type { Profile } from '../../../src/shared/api/types';
import { buildDrive } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';
import { pressControl, renderApp } from '../../support/renderApp';
import { waitForRoute } from '../../support/renderTrip';
import { buildRoute } from '../../support/tripFixtures';

const LOOP = buildRoute();

/** Opens the preview through "Drive this route again". */
async function renderRepeatPreview({
  level = 1,
  profile = {} as Partial<Profile>,
  buildResult = LOOP as unknown,
} = {}) {
  const repeatRequests: unknown[] = [];
  const buildRequests: Record<string, unknown>[] = [];
  const drive = buildDrive({
    exposure_level: level,
    practice_polyline: LOOP.polyline,
  });
  await renderApp({
    seed: { profile, drives: [drive] },
    arrange({ platform, server }) {
      platform.locationPermissions.status = 'granted';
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
  return { repeatRequests, buildRequests };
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
