import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { PlatformProvider } from '../../../src/platform/PlatformContext';
import { AccountProvider } from '../../../src/shared/account/AccountContext';
import { openAccount } from '../../../src/shared/account/openAccount';
import { ModalQueueProvider } from '../../../src/shared/components/ModalQueueProvider';
import { RejectedWritesDialog } from '../../../src/shared/writeQueue/RejectedWritesDialog';
import { buildDrive } from '../../support/accountFixtures';
import {
  createErrorResponse,
  createFakeServer,
} from '../../support/fakeServer';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

it('defers the dialog until the drive in progress ends', async () => {
  const server = createFakeServer();
  server.addRoute('POST /drives', () => createErrorResponse(410, 'deleted'));
  const platform = createFakePlatform(server);
  const credentials = server.issueCredentials(server.addAccount());
  const account = await openAccount(platform, credentials, jest.fn());
  const endDrive = account.deferInterruptions();
  const rejection = new Promise(resolve =>
    account.writeQueue.store.subscribe(
      ({ rejected }) => rejected[0] && resolve(rejected),
    ),
  );
  await account.saveDrive(buildDrive({ dest_label: 'Cowes' }));
  await rejection;
  render(
    <PlatformProvider value={platform}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <AccountProvider value={account}>
          <ModalQueueProvider>
            <RejectedWritesDialog />
          </ModalQueueProvider>
        </AccountProvider>
      </SafeAreaInsetsContext>
    </PlatformProvider>,
  );
  expect(screen.queryByText(/Cowes/)).toBeNull();

  await act(async () => endDrive());

  expect(screen.getByText(/drive to Cowes. It was deleted/)).toBeVisible();
});
