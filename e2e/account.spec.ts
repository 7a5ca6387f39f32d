import { generateEmailAddress } from './support/account';
import {
  enterSignInCode,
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
} from './support/trips';

test('signs in with Apple', async ({ app, page }) => {
  await app.open();

  await getButton(page, 'Sign in with Apple').click();

  await expect(
    getVisibleText(page, /First, your location|Where to/),
  ).toBeVisible();
});

test('appends the next digit of the code after a tap on its first box', async ({
  app,
  page,
}) => {
  await app.open();
  await submitEmailAddress(page, generateEmailAddress());
  await enterSignInCode(page, '2048');
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.click({ position: { x: 16, y: 30 } });

  await page.keyboard.press('1');

  await expect(codeField).toHaveValue('20481');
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

test('clears the phone when another device deletes the account', async ({
  account,
  app,
  page,
}) => {
  await account.addPlace({ label: 'Work' });
  await app.open({ account });
  await expect(getVisibleText(page, 'Work')).toBeVisible();

  await account.api.DELETE('/account');

  await expect(getVisibleText(page, 'have been deleted')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(account.id);
});
