import { addLocationServicesCheck } from '../../../src/platform/location/addLocationServicesCheck';

function createPermissions(status, isEnabled) {
  const appPermissions = {
    getStatus: async () => status,
    requestWhileInUse: async () => status,
    openSettings: jest.fn(),
  };
  const locationServices = {
    isEnabled: async () => isEnabled,
    openSettings: jest.fn(),
  };
  const permissions = addLocationServicesCheck(
    appPermissions,
    locationServices,
  );
  return { permissions, appPermissions, locationServices };
}

test.each([
  ['granted', true, 'granted'],
  ['granted', false, 'denied'],
  ['undetermined', false, 'undetermined'],
  ['approximate', false, 'approximate'],
])(
  'reports %s with isEnabled %s as %s',
  async (status, isEnabled, expected) => {
    const { permissions } = createPermissions(status, isEnabled);
    expect(await permissions.getStatus()).toBe(expected);
  },
);

test('reports a grant as denied while location is switched off', async () => {
  const { permissions } = createPermissions('granted', false);
  expect(await permissions.requestWhileInUse()).toBe('denied');
});

test('opens the location settings when only the switch is off', async () => {
  const { permissions, locationServices } = createPermissions('granted', false);
  await permissions.openSettings();
  expect(locationServices.openSettings).toHaveBeenCalledTimes(1);
});

test("opens the app's settings when the permission is denied", async () => {
  const { permissions, appPermissions } = createPermissions('denied', false);
  await permissions.openSettings();
  expect(appPermissions.openSettings).toHaveBeenCalledTimes(1);
});
