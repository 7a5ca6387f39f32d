import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from './SecureStorage';

function getService(key: string): string {
  return `uk.steadyway.app.${key}`;
}

export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      // Readable while the phone is locked during a drive, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key "${key}".`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
