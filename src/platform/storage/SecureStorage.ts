import type { KeyValueStorage } from './KeyValueStorage';

/** The keychain. Its items stay on this device and out of backups. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
