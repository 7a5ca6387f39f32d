import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createAccountStorage } from '../../../src/shared/storage/accountStorage';

describe('createAccountStorage', () => {
  it('removes only its own account’s keys', async () => {
    const storage = createFakeStorage();
    const firstAccount = createAccountStorage(storage, 'first');
    await firstAccount.setItem('key', 'a');
    await createAccountStorage(storage, 'second').setItem('key', 'b');

    await firstAccount.close(() => true);

    expect(await storage.getAllKeys()).toEqual(['account/second/key']);
  });

  it('ignores a write that arrives after closing', async () => {
    const storage = createFakeStorage();
    const accountStorage = createAccountStorage(storage, 'first');
    await accountStorage.close(() => true);

    await accountStorage.setItem('key', 'late');

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
