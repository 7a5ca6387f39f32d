import { setGenericPassword } from 'react-native-keychain';
import { keychainStorage } from '../../../src/platform/storage/keychainStorage';

// The library holds one credential for each service, and returns false for none.
jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) =>
      credentials.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentials.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => credentials.delete(service),
  };
});

test('keeps keys apart', async () => {
  await keychainStorage.setItem('first', '1');
  await keychainStorage.setItem('second', '2');
  expect(await keychainStorage.getItem('first')).toBe('1');
});

test('returns null for a removed key', async () => {
  await keychainStorage.setItem('token', 'secret');
  await keychainStorage.removeItem('token');
  expect(await keychainStorage.getItem('token')).toBeNull();
});

test('keeps an item on this device', async () => {
  await keychainStorage.setItem('token', 'secret');
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('ThisDeviceOnly');
});

test('rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychainStorage.setItem('token', 'secret')).rejects.toThrow(
    '"token"',
  );
});
