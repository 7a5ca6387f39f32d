import type { KeyValueStorage } from '../../platform/storage/KeyValueStorage';
import { createSerialExecutor } from '../utils/createSerialExecutor';

interface AccountStorage extends KeyValueStorage {
  /**
   * Removes the keys that match `shouldRemoveKey` and ignores later writes, so
   * that a late response cannot recreate them.
   */
  close(shouldRemoveKey: (key: string) => boolean): Promise<void>;
}

/** One account's keys within `storage`. Operations run in call order. */
export function createAccountStorage(
  storage: KeyValueStorage,
  accountId: string,
): AccountStorage {
  const prefix = `account/${accountId}/`;
  const runInOrder = createSerialExecutor();
  let isClosed = false;

  async function runUnlessClosed(operation: () => Promise<void>) {
    if (!isClosed) {
      await runInOrder(operation);
    }
  }

  async function getAllKeys() {
    const keys = await runInOrder(() => storage.getAllKeys());
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  return {
    getItem: key => runInOrder(() => storage.getItem(prefix + key)),
    setItem: (key, value) =>
      runUnlessClosed(() => storage.setItem(prefix + key, value)),
    removeItem: key => runUnlessClosed(() => storage.removeItem(prefix + key)),
    getAllKeys,
    async close(shouldRemoveKey) {
      isClosed = true;
      const keys = (await getAllKeys()).filter(shouldRemoveKey);
      await Promise.all(keys.map(key => storage.removeItem(prefix + key)));
    },
  };
}
