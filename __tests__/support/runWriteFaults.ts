/** Makes seeded random writes through a faulty network and restarts the app at random intervals. */
import { createRandom } from '../../dev/driveHarness/random';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeCrashReporter } from '../../dev/fakes/fakeDevice';
import { createUnconnectedWebSocket } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import type { Account } from '../../src/shared/account/Account';
import {
  openAccount,
  type Credentials,
} from '../../src/shared/account/openAccount';
import type { Drive, SavedPlace } from '../../src/shared/api/types';
import { applyWriteToPlaces } from '../../src/shared/writeQueue/applyWrite';
import type { Write } from '../../src/shared/writeQueue/Write';
import { buildDrive, buildPlace } from './accountFixtures';

type Fetch = (request: Request) => Promise<Response>;
type GetRandom = () => number;

interface Options {
  apiBaseUrl: string;
  fetch: Fetch;
  credentials: Credentials;
  seed: number;
  writeCount: number;
}

const FAULTS = ['dropped', 'lost_reply', 'server_error', 'late'] as const;
const FAULT_PROBABILITY = 0.3;
const RESTART_PROBABILITY = 0.05;
const MAX_RETRY_DELAY_MS = 60_000;

function pickItem<Item>(items: readonly Item[], getRandom: GetRandom) {
  return items[Math.floor(getRandom() * items.length)];
}

function createFaultyNetwork(fetch: Fetch, getRandom: GetRandom) {
  const faultCounts = { dropped: 0, lost_reply: 0, server_error: 0, late: 0 };
  const lateRequests: Request[] = [];

  async function deliverLateRequests() {
    await Promise.all(lateRequests.splice(0).map(request => fetch(request)));
  }

  async function fetchWithFaults(request: Request) {
    const fault =
      getRandom() < FAULT_PROBABILITY && pickItem(FAULTS, getRandom);
    if (!fault) {
      return fetch(request);
    }
    faultCounts[fault] += 1;
    if (fault === 'server_error') {
      return Response.json({ code: 'internal_error' }, { status: 500 });
    }
    if (fault === 'lost_reply') {
      await fetch(request);
    } else if (fault === 'late') {
      lateRequests.push(request);
    }
    throw new TypeError('Network request failed');
  }

  return { faultCounts, fetchWithFaults, deliverLateRequests };
}

/** Chooses a valid write, and applies it to `places` and `drives`, which model the server. */
function generateWrite(
  places: Map<string, SavedPlace>,
  drives: Map<string, Drive>,
  text: string,
  getRandom: GetRandom,
): Write {
  const oldPlace = pickItem([...places.values()], getRandom);
  const oldDrive = pickItem([...drives.values()], getRandom);
  const action = pickItem(
    ['create', 'create', 'edit', 'edit', 'delete'],
    getRandom,
  );
  const isPlaceWrite = getRandom() < 0.5;
  if (isPlaceWrite && oldPlace && action === 'delete') {
    places.delete(oldPlace.id);
    return { type: 'delete_place', id: oldPlace.id };
  }
  if (isPlaceWrite && oldPlace && action === 'edit') {
    places.set(oldPlace.id, { ...oldPlace, label: text });
    return { type: 'rename_place', id: oldPlace.id, label: text };
  }
  if (isPlaceWrite) {
    const place = buildPlace({ label: text });
    places.set(place.id, place);
    return { type: 'create_place', place };
  }
  if (oldDrive && action === 'delete') {
    drives.delete(oldDrive.id);
    return { type: 'delete_drive', id: oldDrive.id };
  }
  const drive = buildDrive({ ...(action === 'edit' && oldDrive), note: text });
  drives.set(drive.id, drive);
  return { type: 'save_drive', drive };
}

function getVisiblePlaces({ queryClient, queries, writeQueue }: Account) {
  const cachedPlaces = queryClient.getQueryData(queries.places.queryKey) ?? [];
  return writeQueue.store
    .getState()
    .pending.map(({ write }) => write)
    .reduce(applyWriteToPlaces, cachedPlaces);
}

/** Resolves once the queue is empty, to the rows that the server should hold. */
export async function runWriteFaults(options: Options) {
  const { apiBaseUrl, credentials, seed, writeCount } = options;
  const getRandom = createRandom(seed).getUniform;
  const network = createFaultyNetwork(
    options.fetch,
    createRandom(seed + 1).getUniform,
  );
  const clock = createFakeClock();
  const platform = {
    apiBaseUrl,
    clock,
    fetch: network.fetchWithFaults,
    createWebSocket: createUnconnectedWebSocket,
    crashReporter: createFakeCrashReporter(),
    keyValueStorage: createFakeStorage(),
  };
  const places = new Map<string, SavedPlace>();
  const drives = new Map<string, Drive>();
  const restarts: { visible: SavedPlace[]; expected: SavedPlace[] }[] = [];
  const launchApp = () => openAccount(platform, credentials, () => {});
  let account = await launchApp();

  async function runRetryTimers() {
    await clock.advance(MAX_RETRY_DELAY_MS);
    await new Promise(resolve => setTimeout(resolve));
  }

  const getPendingCount = () =>
    account.writeQueue.store.getState().pending.length;

  for (let index = 0; index < writeCount; index++) {
    const write = generateWrite(places, drives, `Write ${index}`, getRandom);
    await account.writeQueue.enqueue(write);
    if (getRandom() < RESTART_PROBABILITY) {
      // As in a kill, a request in flight still arrives, but nothing more is stored.
      await account.close('none');
      account = await launchApp();
      const visible = getVisiblePlaces(account);
      restarts.push({ visible, expected: [...places.values()] });
      await network.deliverLateRequests();
    }
    const maxPendingCount = getRandom() * 40;
    while (getPendingCount() > maxPendingCount) {
      await runRetryTimers();
    }
  }
  while (getPendingCount() > 0) {
    await runRetryTimers();
  }
  await network.deliverLateRequests();
  await account.close('none');

  return {
    expectedPlaces: [...places.values()],
    expectedDrives: [...drives.values()],
    rejectedWrites: account.writeQueue.store.getState().rejected,
    reportedErrors: platform.crashReporter.errors,
    faultCounts: network.faultCounts,
    restarts,
  };
}
