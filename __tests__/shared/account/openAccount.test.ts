import { QueryObserver } from '@tanstack/react-query';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { openAccount } from '../../../src/shared/account/openAccount';
import { buildPlace } from '../../support/accountFixtures';
import { createFakeServer } from '../../support/fakeServer';

const HOME = buildPlace({ label: 'Home' });
const WORK = buildPlace({ label: 'Work' });
const GYM = buildPlace({ label: 'Gym' });

jest.useFakeTimers();

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** Observes the places, as an open screen does. */
async function openObservedAccount() {
  const server = createFakeServer();
  const rows = server.addAccount({ places: [HOME] });
  const platform = createFakePlatform(server);
  const account = await openAccount(
    platform,
    server.issueCredentials(rows),
    jest.fn(),
  );
  const { queryClient, queries, writeQueue } = account;
  const observer = new QueryObserver(queryClient, queries.places);
  observer.subscribe(jest.fn());
  await observer.refetch();

  async function createPlace(place) {
    await writeQueue.enqueue({ type: 'create_place', place });
    await new Promise(resolve => writeQueue.store.subscribe(resolve));
  }

  /** Each later `GET /places` stays pending until its resolver is called. */
  function stallFetches() {
    const resolvers = [];
    server.addRoute(
      'GET /places',
      () => new Promise(resolve => resolvers.push(resolve)),
    );
    return resolvers;
  }

  return {
    account,
    observer,
    platform,
    rows,
    server,
    createPlace,
    stallFetches,
  };
}

test('a fetch that began before a write does not overwrite it', async () => {
  const { observer, createPlace, stallFetches } = await openObservedAccount();
  const resolvers = stallFetches();
  observer.refetch();
  await createPlace(WORK);

  resolvers[0]([HOME]);
  await flushTasks();

  expect(observer.getCurrentResult().data).toEqual([HOME, WORK]);
});

test('a second write keeps the first while its refetch is pending', async () => {
  const { observer, createPlace, stallFetches } = await openObservedAccount();
  stallFetches();

  await createPlace(WORK);
  await createPlace(GYM);
  await flushTasks();

  expect(observer.getCurrentResult().data).toEqual([HOME, WORK, GYM]);
});

test('a live update refetches the resource that it names', async () => {
  const { observer, rows, server } = await openObservedAccount();
  rows.places.set(WORK.id, WORK);

  server.sockets[0].deliver({ type: 'changed', resource: 'places' });
  await flushTasks();

  expect(observer.getCurrentResult().data).toEqual([HOME, WORK]);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { account, observer, platform, stallFetches } =
    await openObservedAccount();
  const resolvers = stallFetches();
  observer.refetch();
  await flushTasks();
  await account.close('all_except_unsent');

  resolvers[0]([HOME, WORK]);
  await flushTasks();

  expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
});
