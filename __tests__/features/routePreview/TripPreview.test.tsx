import { act, screen, waitFor } from '@testing-library/react-native';
import { decodePolyline } from '../../../src/shared/utils/polyline';
import { createErrorResponse } from '../../support/fakeServer';
import { enterText, pressControl } from '../../support/renderApp';
import { renderTripPreview, waitForRoute } from '../../support/renderTrip';
import {
  buildRoute,
  buildStressEvents,
  emitFix,
  getMapProps,
  ORIGIN,
} from '../../support/tripFixtures';

const OTHER_ROUTE = buildRoute({ duration_s: 420 }, 80);

test('shows one card when both preferences give the same route', async () => {
  await renderTripPreview();

  await screen.findByText('The calmest way is also the quickest');

  expect(screen.queryByRole('radio')).toBeNull();
});

test('starts the route whose card is selected', async () => {
  await renderTripPreview({
    respond: request =>
      request.route_preference === 'fastest' ? OTHER_ROUTE : buildRoute(),
  });

  await pressControl(/^Fastest/);
  await pressControl('Start');

  await screen.findByLabelText('End drive');
  expect(getMapProps().routeLine).toEqual(decodePolyline(OTHER_ROUTE.polyline));
});

test('disables Start until the route for a changed toggle arrives', async () => {
  let releaseReply = () => {};
  const heldReply = new Promise(resolve => {
    releaseReply = () => resolve(OTHER_ROUTE);
  });
  await renderTripPreview({
    respond: request => (request.avoid_motorways ? heldReply : buildRoute()),
  });
  await waitForRoute();

  await pressControl('Avoid motorways');

  expect(screen.getByLabelText('Start')).toBeDisabled();
  releaseReply();
  await waitForRoute();
});

test('keeps Start disabled when the request for a changed toggle fails', async () => {
  await renderTripPreview({
    respond: request =>
      request.avoid_traffic
        ? createErrorResponse(503, 'road_data_unavailable')
        : buildRoute(),
  });
  await waitForRoute();

  await pressControl('Avoid heavy traffic');

  await screen.findByLabelText('Try again');
  expect(screen.getByLabelText('Start')).toBeDisabled();
});

test('does not request the route again for a nearby fix', async () => {
  const { platform, requests } = await renderTripPreview();
  await waitForRoute();

  await emitFix(platform, 40);
  await waitForRoute();

  expect(requests).toHaveLength(2);
});

test('names the fallback start when no fix arrives', async () => {
  const { platform } = await renderTripPreview({ hasFix: false });

  await act(() => platform.clock.advance(2000));

  expect(
    await screen.findByText('No location yet, so starting from Work.'),
  ).toBeOnTheScreen();
});

test('plans from the live position once a late fix arrives', async () => {
  const { platform, requests } = await renderTripPreview({ hasFix: false });
  await act(() => platform.clock.advance(2000));
  await waitForRoute();

  await emitFix(platform);

  await waitFor(() => expect(requests.at(-1)?.origin.lat).toBeCloseTo(50.69));
  expect(screen.queryByText(/No location yet/)).toBeNull();
});

test('keeps motorways excluded for a learner who has no instructor', async () => {
  const { requests } = await renderTripPreview({
    profile: { licence_type: 'provisional' },
  });
  await waitForRoute();

  await pressControl('Avoid motorways');
  await pressControl('No, not today');

  expect(screen.getByLabelText('Avoid motorways')).toBeChecked();
  expect(requests.some(request => request.has_approved_instructor)).toBe(false);
});

test('lists a stress event after its step', async () => {
  await renderTripPreview({
    respond: () =>
      buildRoute({
        stress_events: buildStressEvents('right_turn_across_traffic'),
      }),
  });
  await waitForRoute();

  await pressControl('Directions');

  const rows = screen.getAllByText(/^(Set off|Turn right|Tricky|Arrive)/);
  expect(rows.map(row => row.props.children)).toEqual([
    'Set off',
    'Turn right',
    'Tricky spot · Right turn across traffic',
    'Arrive at your destination',
  ]);
});

test('does not round a short motorway stretch down to zero', async () => {
  await renderTripPreview({ respond: () => buildRoute({ motorway_m: 60 }) });

  expect(await screen.findByText('0.1 mi')).toBeOnTheScreen();
});

test('offers no drive to where the driver already is', async () => {
  await renderTripPreview({ respond: () => buildRoute({ distance_m: 2 }) });

  await screen.findByText('You’re already here.');

  expect(screen.getByLabelText('Start')).toBeDisabled();
});

test('says when the time includes typical peak traffic', async () => {
  await renderTripPreview({
    respond: () => buildRoute({ is_peak_period: true }),
  });

  expect(await screen.findByText(/^Usually busy now/)).toBeOnTheScreen();
});

test('saves the destination under its own name', async () => {
  const { account, server } = await renderTripPreview();
  server.addRoute('GET /places/search', () => [
    {
      ...ORIGIN,
      place_id: 'poi:2',
      name: 'Castle',
      address: 'Newport',
      kind: 'leisure',
    },
  ]);
  await pressControl('Back');
  await pressControl('Where to?');
  await enterText('Where to?', 'castle');
  await pressControl(/^Castle/);

  await pressControl('Save this place');
  await pressControl('Save');

  await waitFor(() =>
    expect([...account.places.values()].at(-1)?.label).toBe('Castle'),
  );
});

test('does not start when location was switched off after the preview opened', async () => {
  const { platform } = await renderTripPreview();
  await waitForRoute();
  platform.locationPermissions.status = 'denied';

  await pressControl('Start');

  expect(
    await screen.findByText('Turn on location to drive.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('End drive')).toBeNull();
});

test('asks for location as it opens, so that one press of Start is enough', async () => {
  const { platform } = await renderTripPreview({
    locationPermission: 'undetermined',
    hasFix: false,
  });
  await emitFix(platform);
  await waitForRoute();

  await pressControl('Start');

  expect(await screen.findByLabelText('End drive')).toBeOnTheScreen();
});

describe('Start from a chosen origin far from the driver', () => {
  async function startFromDistantOrigin() {
    const app = await renderTripPreview({ hasFix: false });
    await act(() => app.platform.clock.advance(2000));
    await pressControl('Change');
    await pressControl(/^Work,/);
    await emitFix(app.platform, -3219);
    await waitForRoute();
    await pressControl('Start');
    await screen.findByText('This route starts 2 mi away');
    return app;
  }

  it('plans from the driver on request', async () => {
    const { requests } = await startFromDistantOrigin();

    await pressControl('Plan from where I am');

    await waitForRoute();
    expect(requests.at(-1)?.origin.lat).toBeCloseTo(50.661, 3);
  });

  it('starts once the driver confirms it', async () => {
    await startFromDistantOrigin();

    await pressControl('Start anyway');

    expect(await screen.findByLabelText('End drive')).toBeOnTheScreen();
  });
});
