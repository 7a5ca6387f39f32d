import type { KeyValueStorage } from '../../src/platform/storage/KeyValueStorage';

/** Serves as `SecureStorage` too. Pass the same one to a second platform to simulate a restart. */
export function createFakeStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
