import { generateEmailAddress, waitForSignInCode } from '../support/account';
import {
  completeOnboarding,
  enterSignInCode,
  getRadio,
  submitEmailAddress,
} from '../support/accountScreens';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  openRoutePreview,
  startDrive,
  waitForRoute,
} from '../support/trips';

test('shows a new driver an empty Home with no sample data', async ({
  app,
  page,
}) => {
  const email = generateEmailAddress();
  await app.open();

  await submitEmailAddress(page, email);
  await enterSignInCode(page, await waitForSignInCode(email));
  await completeOnboarding(page);

  await expect(getVisibleText(page, 'No saved places yet')).toBeVisible();
  await expect(getVisibleText(page, 'No practice drives yet')).toBeVisible();
  await expect(getVisibleText(page, /^No drives yet/)).toBeVisible();
});

test('answers Start with a Settings link, not Drive, when location is denied', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account, locationPermission: 'denied' });
  await openRoutePreview(page, ISLAND_HOSPITAL);
  await waitForRoute(page);

  await getButton(page, 'Start').click();

  const banner = page
    .getByRole('status')
    .filter({ hasText: 'Turn on location' });
  await banner.getByRole('button', { name: 'Settings' }).click();
  expect(await simulator.getDeviceStatus()).toMatchObject({
    openSettingsCount: 1,
  });
  await expect(getButton(page, 'End drive')).toBeHidden();
});

test('removes a rated drive from History and from the server when it is deleted', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openRoutePreview(page, ISLAND_HOSPITAL);
  await startDrive(page);
  await simulator.driveUntil({ routeDistanceM: 300 });
  await simulator.stopCar();
  await simulator.advanceClock(10_000);
  await getButton(page, 'End drive').click();
  await getRadio(page, 'Calm').click();
  await getButton(page, 'Save drive').click();
  await expect.poll(account.listDrives).toMatchObject([{ calm_rating: 4 }]);

  await getButton(page, 'See all, Recent drives').click();
  await getButton(page, /Hospital.*Calm$/).click();
  await getButton(page, 'Delete drive').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Plan a drive')).toBeVisible();
  await expect.poll(account.listDrives).toEqual([]);
});
