import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createDeviceLocationPermissions } from '../../../src/platform/location/deviceLocationPermissions';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

describe('iOS', () => {
  test.each([
    ['denied', null, 'undetermined'],
    ['blocked', null, 'denied'],
    ['unavailable', null, 'denied'],
    ['granted', 'reduced', 'approximate'],
    ['granted', 'full', 'granted'],
  ])('maps %s with accuracy %s to %s', async (status, accuracy, expected) => {
    const library = {
      check: async () => status,
      checkLocationAccuracy: async () =>
        accuracy ?? Promise.reject(new Error('No permission')),
    };
    const permissions = createDeviceLocationPermissions(
      library,
      'ios',
      createFakeStorage(),
    );
    expect(await permissions.getStatus()).toBe(expected);
  });
});

describe('Android', () => {
  function createPermissions({
    dialogGrants = [],
    storage = createFakeStorage(),
  } = {}) {
    const granted = new Set();
    // `check` never returns `blocked`.
    const getStatus = name => (granted.has(name) ? 'granted' : 'denied');
    const library = {
      check: async name => getStatus(name),
      request: jest.fn(async name => getStatus(name)),
      requestNotifications: jest.fn(),
      async requestMultiple(names) {
        dialogGrants.forEach(name => granted.add(name));
        return Object.fromEntries(names.map(name => [name, getStatus(name)]));
      },
    };
    const permissions = createDeviceLocationPermissions(
      library,
      'android',
      storage,
    );
    return { permissions, library, granted };
  }

  test('is undetermined before the first request', async () => {
    expect(await createPermissions().permissions.getStatus()).toBe(
      'undetermined',
    );
  });

  test.each([
    [[FINE, COARSE], 'granted'],
    [[COARSE], 'approximate'],
    [[], 'denied'],
  ])('maps a grant of %j to %s', async (dialogGrants, expected) => {
    expect(
      await createPermissions({ dialogGrants }).permissions.requestWhileInUse(),
    ).toBe(expected);
  });

  test('remembers a refusal after a restart', async () => {
    const storage = createFakeStorage();
    await createPermissions({ storage }).permissions.requestWhileInUse();
    expect(await createPermissions({ storage }).permissions.getStatus()).toBe(
      'denied',
    );
  });

  test('is undetermined again when a one-time grant expires', async () => {
    const { permissions, granted } = createPermissions({
      dialogGrants: [FINE, COARSE],
    });
    await permissions.requestWhileInUse();
    granted.clear();
    expect(await permissions.getStatus()).toBe('undetermined');
  });

  test('needs no background permission before Android 10', async () => {
    const { permissions, library, granted } = createPermissions();
    granted.add(FINE);
    library.request.mockResolvedValue('unavailable');
    expect(await permissions.requestBackground()).toBe(true);
  });
});
