import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPlace } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

const PLACE = buildPlace({ label: 'Work' });

async function openSavedPlaces() {
  const app = await renderApp({ seed: { places: [PLACE] } });
  await pressControl('See all, Saved places');
  await screen.findByLabelText('Rename Work');
  return app;
}

async function renamePlace(label: string) {
  await pressControl('Rename Work');
  await enterText('Name', label);
  await pressControl('Save');
}

const announceChange = server =>
  act(async () =>
    server.sockets.at(-1).deliver({ type: 'changed', resource: 'places' }),
  );

describe('Saved Places', () => {
  it('deletes a place after confirmation', async () => {
    const { account } = await openSavedPlaces();

    await pressControl('Delete Work');
    await pressControl('Delete');

    expect(await screen.findByText('No saved places yet')).toBeVisible();
    await waitFor(() => expect(account.places.size).toBe(0));
  });

  it('explains a label that is too long', async () => {
    await openSavedPlaces();

    await renamePlace('a'.repeat(41));

    expect(await screen.findByText(/40 characters or fewer/)).toBeVisible();
  });

  it('shows an offline rename after a restart', async () => {
    const { setOnline, restart } = await openSavedPlaces();
    await setOnline(false);
    await renamePlace('Office');

    await restart();

    expect(await screen.findByText('Office')).toBeVisible();
  });

  it('sends an offline rename on reconnecting', async () => {
    const { setOnline, account } = await openSavedPlaces();
    await setOnline(false);
    await renamePlace('Office');

    await setOnline(true);

    await waitFor(() =>
      expect(account.places.get(PLACE.id).label).toBe('Office'),
    );
  });

  it('keeps an unsent rename visible across a refetch', async () => {
    const { server, account } = await openSavedPlaces();
    server.addRoute('PATCH /places/{id}', () =>
      createErrorResponse(503, 'down'),
    );
    await renamePlace('Office');
    account.places.set('other', buildPlace({ label: 'Gym' }));

    await announceChange(server);

    await screen.findByLabelText('Rename Gym');
    expect(screen.getByLabelText('Rename Office')).toBeVisible();
  });

  it('ignores a refetch that began before a rename and ends after it', async () => {
    const { server, account, platform } = await openSavedPlaces();
    const resolvers = [];
    server.addRoute(
      'GET /places',
      () => new Promise(resolve => resolvers.push(resolve)),
    );
    await announceChange(server);
    await renamePlace('Office');
    await waitFor(() => expect(resolvers).toHaveLength(2));

    await act(async () => resolvers[0]([PLACE]));

    const key = `account/${account.profile.id}/cache/places`;
    expect(await platform.keyValueStorage.getItem(key)).toContain('Office');
    expect(screen.getByLabelText('Rename Office')).toBeVisible();
    await act(async () => resolvers[1]([...account.places.values()]));
  });

  it('tells the driver about a rename that the server refuses, and undoes it', async () => {
    const { server } = await openSavedPlaces();
    server.addRoute('PATCH /places/{id}', () =>
      createErrorResponse(422, 'invalid_request'),
    );

    await renamePlace('Office');

    await screen.findByText(/couldn’t rename a place to “Office”/);
    await pressControl('OK');
    expect(await screen.findByLabelText('Rename Work')).toBeVisible();
  });
});
