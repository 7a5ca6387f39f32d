import { screen, waitFor } from '@testing-library/react-native';
import type { SavedPlace } from '../../../src/shared/api/types';
import { buildPlace } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';
import { enterText, pressControl, renderApp } from '../../support/renderApp';
import { emitFix } from '../../support/tripFixtures';

const PREDICTION = {
  place_id: 'street:2',
  name: 'Worsley Road',
  address: 'Newport',
  kind: 'street',
  lat: 50.7,
  lng: -1.3,
};

function renderHome(places: SavedPlace[] = []) {
  return renderApp({
    seed: { places },
    arrange: ({ server }) =>
      server.addRoute('GET /places/search', () => [PREDICTION]),
  });
}

test('lists matching saved places before predictions', async () => {
  await renderHome([buildPlace({ label: 'Work' })]);
  await pressControl('Where to?');

  await enterText('Where to?', 'wor');

  await screen.findByText('Worsley Road');
  const rows = screen.getAllByText(/^Wor/);
  expect(rows.map(row => row.props.children)).toEqual(['Work', 'Worsley Road']);
});

test('leaves a listed saved place out of the predictions', async () => {
  const { server } = await renderHome([
    buildPlace({ label: 'Work', place_id: 'street:3' }),
  ]);
  server.addRoute('GET /places/search', () => [
    { ...PREDICTION, place_id: 'street:3', name: 'Workhouse Lane' },
    PREDICTION,
  ]);
  await pressControl('Where to?');

  await enterText('Where to?', 'wor');

  await screen.findByText('Worsley Road');
  expect(screen.queryByText('Workhouse Lane')).toBeNull();
});

test('shows only saved places while offline', async () => {
  const { setOnline } = await renderHome([buildPlace({ label: 'Work' })]);
  await pressControl('Where to?');
  await enterText('Where to?', 'wor');
  await screen.findByText('Worsley Road');

  await setOnline(false);

  expect(screen.getByText('Work')).toBeOnTheScreen();
  expect(screen.queryByText('Worsley Road')).toBeNull();
});

test('searches again after a failure', async () => {
  const { server } = await renderHome();
  const restoreRoute = server.addRoute('GET /places/search', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await pressControl('Where to?');
  await enterText('Where to?', 'wor');
  await screen.findByLabelText('Try again');
  restoreRoute();

  await pressControl('Try again');

  expect(await screen.findByText('Worsley Road')).toBeOnTheScreen();
});

test('saves a prediction under the label that the driver types', async () => {
  const { account } = await renderHome();
  await pressControl(/^No saved places yet/);
  await enterText('Find a place to save', 'wor');
  await pressControl(/^Worsley Road/);

  await enterText('Name', 'Gym');
  await pressControl('Save');

  await waitFor(() =>
    expect([...account.places.values()]).toMatchObject([
      { label: 'Gym', place_id: 'street:2', address: 'Newport' },
    ]),
  );
});

test('lists three saved places above predictions, label matches first', async () => {
  const labels = ['Home', 'Gym', 'Dentist', 'Newport office'];
  await renderHome(
    labels.map(label => buildPlace({ label, address: 'Newport' })),
  );
  await pressControl('Where to?');

  await enterText('Where to?', 'newport');

  await screen.findByText('Worsley Road');
  const rows = screen.getAllByText(/^(Home|Gym|Dentist|Newport office)$/);
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent('Newport office');
});

test('lists twelve of many saved places, and says how to find the rest', async () => {
  await renderHome(
    Array.from({ length: 50 }, (_, index) =>
      buildPlace({ label: `Place ${index}` }),
    ),
  );

  await pressControl('Where to?');

  expect(screen.getAllByText(/^Place \d/)).toHaveLength(12);
  expect(screen.getByText(/^Type a name/)).toBeOnTheScreen();
});

test('suggests what to type when the only start is the current location', async () => {
  const { platform } = await renderHome();
  await pressControl(/^Gradual Exposure/);
  await pressControl('Build route');
  await pressControl('Somewhere else');

  await emitFix(platform);

  await screen.findByLabelText('Current location');
  expect(screen.getByText('Find a place')).toBeOnTheScreen();
});
