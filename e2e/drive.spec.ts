import { expect, test } from './support/fixtures';
import { getButton, ISLAND_HOSPITAL, startFastestDrive } from './support/trips';

test('resumes a drive after the app is killed, and saves it once', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await startFastestDrive(page, ISLAND_HOSPITAL);
  await simulator.driveUntil({ routeDistanceM: 800 });
  await app.restart();

  await getButton(page, 'Resume drive').click();
  await getButton(page, 'End drive').click();

  await expect.poll(account.listDrives).toHaveLength(1);
});
