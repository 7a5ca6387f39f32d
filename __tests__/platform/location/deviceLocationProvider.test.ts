import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeCrashReporter } from '../../../dev/fakes/fakeDevice';
import { createFakeLocationPermissions } from '../../../dev/fakes/fakeLocation';
import { createDeviceLocationProvider } from '../../../src/platform/location/deviceLocationProvider';
import { createFakeAppVisibility } from '../fakeAppVisibility';
import { createPosition } from './positions';

async function startProvider({ os = 'android', permission = 'granted' } = {}) {
  const watchers = new Map();
  const geolocation = {
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn((onPosition, onError) => {
      const watchId = 1000 + watchers.size;
      watchers.set(watchId, { onPosition, onError });
      return watchId;
    }),
    clearWatch: watchId => watchers.delete(watchId),
  };
  const dependencies = {
    geolocation,
    os,
    permissions: createFakeLocationPermissions(permission),
    appVisibility: createFakeAppVisibility(),
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
  };
  const provider = createDeviceLocationProvider(dependencies);
  const fixes = [];
  const unsubscribe = provider.subscribe(fix => fixes.push(fix));
  await dependencies.clock.advance(0);
  return {
    ...dependencies,
    provider,
    fixes,
    unsubscribe,
    async countWatchers() {
      await dependencies.clock.advance(0);
      return watchers.size;
    },
    emitPosition: options =>
      watchers.get(1000).onPosition(createPosition(options)),
    emitError: () => watchers.get(1000).onError({ code: 2 }),
  };
}

test('asks for an accurate, unfiltered fix every second', async () => {
  const { geolocation } = await startProvider();
  expect(geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    maximumAge: 0,
  });
});

test('shares one watcher between subscribers', async () => {
  const { provider, countWatchers } = await startProvider();
  provider.subscribe(jest.fn());
  expect(await countWatchers()).toBe(1);
});

test('stops the watcher after the last subscriber leaves', async () => {
  const { unsubscribe, countWatchers } = await startProvider();
  unsubscribe();
  expect(await countWatchers()).toBe(0);
});

test('stops the watcher in the background outside a drive', async () => {
  const { appVisibility, countWatchers } = await startProvider();
  appVisibility.setVisible(false);
  expect(await countWatchers()).toBe(0);
});

test('keeps the same watcher in the background during a drive', async () => {
  const { provider, appVisibility, geolocation, countWatchers } =
    await startProvider();
  provider.setBackgroundEnabled(true);
  appVisibility.setVisible(false);
  expect(await countWatchers()).toBe(1);
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('allows iOS background updates only while a drive is active', async () => {
  const { provider, geolocation } = await startProvider({ os: 'ios' });
  provider.setBackgroundEnabled(true);
  provider.setBackgroundEnabled(false);
  expect(
    geolocation.setRNConfiguration.mock.calls.map(
      ([config]) => config.enableBackgroundLocationUpdates,
    ),
  ).toEqual([false, true, false]);
});

test('stops the watcher when a drive ends in the background', async () => {
  const { provider, appVisibility, countWatchers } = await startProvider();
  provider.setBackgroundEnabled(true);
  appVisibility.setVisible(false);
  provider.setBackgroundEnabled(false);
  expect(await countWatchers()).toBe(0);
});

test('does not watch without permission', async () => {
  const { countWatchers } = await startProvider({ permission: 'denied' });
  expect(await countWatchers()).toBe(0);
});

test('starts watching when the driver returns with permission granted', async () => {
  const { permissions, appVisibility, countWatchers } = await startProvider({
    permission: 'denied',
  });
  permissions.status = 'granted';
  appVisibility.setVisible(true);
  expect(await countWatchers()).toBe(1);
});

test("stamps an Android fix with the device's clock, not satellite time", async () => {
  const { emitPosition, fixes, clock } = await startProvider();
  emitPosition({ elapsedS: -300 });
  expect(fixes).toMatchObject([{ timestampMs: clock.getTimeMs() }]);
});

test.each([
  ['cached', { elapsedS: -300 }],
  ['invalid', { accuracy: -1 }],
])('drops an iOS position that is %s', async (_name, options) => {
  const { emitPosition, fixes } = await startProvider({ os: 'ios' });
  emitPosition(options);
  expect(fixes).toEqual([]);
});

test.each([
  ['android', 2],
  ['ios', 1],
])(
  'on %s, has started %d watchers 15 s after an error',
  async (os, expectedCount) => {
    const { emitError, clock, geolocation } = await startProvider({ os });
    emitError();
    await clock.advance(15_000);
    expect(geolocation.watchPosition).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not restart a watcher that recovers by itself', async () => {
  const { emitError, emitPosition, clock, geolocation } = await startProvider();
  emitError();
  emitPosition();
  await clock.advance(15_000);
  expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
