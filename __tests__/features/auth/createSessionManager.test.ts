import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createSessionManager } from '../../../src/features/auth/api/createSessionManager';
import { buildDrive } from '../../support/accountFixtures';
import {
  createErrorResponse,
  createFakeServer,
} from '../../support/fakeServer';

let stopCallbacks = [];

afterEach(() => {
  stopCallbacks.forEach(stop => stop());
  stopCallbacks = [];
});

async function startSignedIn() {
  const server = createFakeServer();
  const platform = createFakePlatform(server);
  const manager = createSessionManager(platform);
  stopCallbacks.push(
    platform.networkMonitor.subscribe(value => onlineManager.setOnline(value)),
    manager.start(),
  );

  async function signIn(accountRows) {
    await manager.signIn(server.issueCredentials(accountRows));
    return manager.store.getState().account;
  }

  const rows = server.addAccount();
  const account = await signIn(rows);
  await account.queryClient.fetchQuery(account.queries.profile);
  const getStatus = () => manager.store.getState().status;
  return { server, platform, manager, rows, account, signIn, getStatus };
}

describe('a session', () => {
  it('keeps its token in the keychain and nowhere else', async () => {
    const { platform, manager } = await startSignedIn();
    const { keyValueStorage, secureStorage } = platform;
    const { token } = manager.store.getState();

    const keys = await keyValueStorage.getAllKeys();
    const values = await Promise.all(keys.map(keyValueStorage.getItem));

    expect(await secureStorage.getItem('session')).toContain(token);
    expect(values.join()).not.toContain(token);
  });

  it('ends on a 401', async () => {
    const { server, account, getStatus } = await startSignedIn();
    server.accountsByToken.clear();

    await account.apiClient.GET('/profile');

    await waitFor(() => expect(getStatus()).toBe('signed_out'));
  });

  it('outlasts a 401 until the drive in progress ends', async () => {
    const { server, platform, account, getStatus } = await startSignedIn();
    const endDrive = account.deferInterruptions();
    server.accountsByToken.clear();
    await account.apiClient.GET('/profile');
    await platform.clock.advance(60_000);
    expect(getStatus()).toBe('signed_in');

    endDrive();

    await waitFor(() => expect(getStatus()).toBe('signed_out'));
  });

  it('ignores a late 401 that belongs to an earlier session', async () => {
    const { server, platform, manager, account, rows, signIn, getStatus } =
      await startSignedIn();
    await manager.signOut();
    await waitFor(() => expect(server.accountsByToken.size).toBe(0));
    await signIn(rows);

    await account.apiClient.GET('/profile');
    await platform.clock.advance(0);

    expect(getStatus()).toBe('signed_in');
  });
});

describe('signing out', () => {
  it('removes the cached data and the session from the phone', async () => {
    const { platform, manager, account } = await startSignedIn();
    await account.saveDrive(buildDrive());
    await waitFor(() =>
      expect(account.writeQueue.store.getState().pending).toEqual([]),
    );

    await manager.signOut();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await platform.secureStorage.getItem('session')).toBeNull();
  });

  it('revokes the token once the phone is back online', async () => {
    const { server, platform, manager } = await startSignedIn();
    platform.networkMonitor.setOnline(false);
    await manager.signOut();

    platform.networkMonitor.setOnline(true);

    await waitFor(() => expect(server.accountsByToken.size).toBe(0));
  });
});

describe('an unsent write', () => {
  async function signOutWithUnsentDrive() {
    const context = await startSignedIn();
    context.platform.networkMonitor.setOnline(false);
    await context.account.saveDrive(buildDrive());
    await context.manager.signOut();
    context.platform.networkMonitor.setOnline(true);
    return context;
  }

  it('is sent when the same account signs in again', async () => {
    const { rows, signIn } = await signOutWithUnsentDrive();

    await signIn(rows);

    await waitFor(() => expect(rows.drives.size).toBe(1));
  });

  it('never reaches another account', async () => {
    const { server, signIn } = await signOutWithUnsentDrive();
    const otherRows = server.addAccount();
    const otherDrive = buildDrive();

    await (await signIn(otherRows)).saveDrive(otherDrive);

    await waitFor(() =>
      expect([...otherRows.drives.values()]).toEqual([otherDrive]),
    );
  });

  it('survives a 401', async () => {
    const { server, account, rows, signIn, getStatus } = await startSignedIn();
    server.accountsByToken.clear();
    await account.saveDrive(buildDrive());
    await waitFor(() => expect(getStatus()).toBe('signed_out'));

    await signIn(rows);

    await waitFor(() => expect(rows.drives.size).toBe(1));
  });
});

describe('deleting the account', () => {
  it('clears the phone, unsent writes included', async () => {
    const { server, platform, manager, account } = await startSignedIn();
    server.addRoute('POST /drives', () => createErrorResponse(503, 'down'));
    await account.saveDrive(buildDrive());

    await manager.deleteAccount();

    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
    expect(await platform.secureStorage.getAllKeys()).toEqual([]);
  });

  it('is not mistaken for an expiry when the socket closes first', async () => {
    const { server, manager } = await startSignedIn();
    server.addRoute('DELETE /account', () => server.sockets.at(-1).close(4401));

    await manager.deleteAccount();

    expect(manager.store.getState().reason).toBe('account_deleted');
  });

  it('changes nothing when the server cannot be reached', async () => {
    const { platform, manager, getStatus } = await startSignedIn();
    platform.networkMonitor.setOnline(false);

    await expect(manager.deleteAccount()).rejects.toThrow('network_error');

    expect(getStatus()).toBe('signed_in');
  });
});

describe('an account deleted on another device', () => {
  async function deleteAccountElsewhere() {
    const context = await startSignedIn();
    await context.account.storage.setItem('lastKnownPosition', '{}');
    context.server.accounts.delete(context.rows);
    return context;
  }

  it('is cleared from the phone by the next request', async () => {
    const { platform, account, getStatus } = await deleteAccountElsewhere();

    await account.saveDrive(buildDrive());

    await waitFor(() => expect(getStatus()).toBe('signed_out'));
    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('is cleared from the phone when its socket closes', async () => {
    const { server, platform, getStatus } = await deleteAccountElsewhere();

    server.sockets.at(-1).close(4410);

    await waitFor(() => expect(getStatus()).toBe('signed_out'));
    expect(await platform.keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('leaves no token in the keychain after signing out', async () => {
    const { platform, manager } = await deleteAccountElsewhere();

    await manager.signOut();

    await waitFor(async () =>
      expect(await platform.secureStorage.getAllKeys()).toEqual([]),
    );
  });
});
