import { generateEmailAddress, waitForSignInCode } from './support/account';
import {
  completeOnboarding,
  enterSignInCode,
  getRadio,
  launchHistory,
  launchSavedPlaces,
  launchSettings,
  submitEmailAddress,
} from './support/accountScreens';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  openRoutePreview,
  selectPrediction,
  startDrive,
  waitForRoute,
} from './support/trips';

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

test('signs in with Apple', async ({ app, page }) => {
  await app.open();

  await getButton(page, 'Sign in with Apple').click();

  await expect(
    getVisibleText(page, /First, your location|Where to/),
  ).toBeVisible();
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

test('reaches the oldest of 120 drives by scrolling History', async ({
  account,
  app,
  page,
}) => {
  for (let number = 1; number <= 120; number++) {
    await account.addDrive({ dest_label: `Drive ${number}` });
  }
  await launchHistory({ account, app, page });
  await getButton(page, /^Drive 5,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getButton(page, /^Drive 120,/).isVisible()).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('adds a saved place from Search', async ({ account, app, page }) => {
  await launchSavedPlaces({ account, app, page });
  await getButton(page, 'Add a place').click();
  await page.getByRole('searchbox').fill(ISLAND_HOSPITAL);
  await selectPrediction(page, ISLAND_HOSPITAL);

  await page.getByRole('textbox', { name: 'Name' }).fill('Work');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Rename Work')).toBeVisible();
  await expect.poll(account.listPlaces).toMatchObject([{ label: 'Work' }]);
});

test('keeps an offline rename through a restart, then sends it', async ({
  account,
  app,
  page,
  simulator,
}) => {
  // 40 code points after NFC, and 80 UTF-16 code units as typed.
  const label = '🚗e\u0301'.repeat(20);
  await account.addPlace({ label: 'Work' });
  await launchSavedPlaces({ account, app, page });
  await getButton(page, 'Rename Work').click();
  await simulator.updateSettings({ isOnline: false });
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.restart();
  await expect(getVisibleText(page, label.normalize())).toBeVisible();
  await simulator.updateSettings({ isOnline: true });

  await expect
    .poll(account.listPlaces)
    .toMatchObject([{ label: label.normalize() }]);
});

test('shows a place that another device saves, without a refresh', async ({
  account,
  app,
  page,
}) => {
  await launchSavedPlaces({ account, app, page });
  await expect(getVisibleText(page, 'No saved places yet')).toBeVisible();

  await account.addPlace({ label: 'Gym' });

  await expect(getButton(page, 'Rename Gym')).toBeVisible();
});

test('waits for the drive to end before a revoked session leads to Welcome', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openRoutePreview(page, ISLAND_HOSPITAL);
  await startDrive(page);

  await account.api.POST('/auth/sign-out');
  await simulator.driveUntil({ routeDistanceM: 500 });
  await expect(getButton(page, 'End drive')).toBeVisible();
  await simulator.driveToDestination();

  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();
});

test('revokes the token on signing out', async ({ account, app, page }) => {
  await launchSettings({ account, app, page });

  await getButton(page, 'Sign out').click();

  await expect
    .poll(async () => (await account.api.GET('/profile')).response.status)
    .toBe(401);
});

test('leaves nothing of a deleted account on the phone', async ({
  account,
  app,
  page,
}) => {
  await account.addPlace();
  await account.addDrive();
  await launchSettings({ account, app, page });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getVisibleText(page, 'have been deleted')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(account.id);
});
