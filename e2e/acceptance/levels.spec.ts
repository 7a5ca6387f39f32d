import { getHeading, getRadio } from '../support/accountScreens';
import { expect, test } from '../support/fixtures';
import {
  addCompletions,
  getLevelButton,
  openExposure,
} from '../support/practice';
import {
  getButton,
  getVisibleText,
  openPracticePreview,
  startDrive,
} from '../support/trips';

test('opens the Paywall when a free driver taps level 2 or voice 3', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account });

  await openExposure(page);
  await getLevelButton(page, 2).click();
  await expect(getHeading(page, 'Steadyway Premium')).toBeVisible();

  await app.restart();
  await getButton(page, 'Settings').click();
  await getRadio(page, /^Meadow/).click();
  await expect(getHeading(page, 'Steadyway Premium')).toBeVisible();
});

test('unlocks every level and voice after a purchase, without a restart', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account });
  await openExposure(page);
  await getLevelButton(page, 2).click();

  await getButton(page, 'Purchase').click();
  await getButton(page, 'Continue').click();

  for (const level of [5, 4, 3, 2]) {
    await getLevelButton(page, level).click();
    await expect(
      getVisibleText(page, `three drives at level ${level - 1}`),
    ).toBeVisible();
  }
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  for (const name of [/^Glen/, /^Cedar/, /^Meadow/]) {
    await getRadio(page, name).click();
    await expect(getRadio(page, name)).toBeChecked();
  }
  await expect
    .poll(async () => (await account.api.GET('/profile')).data)
    .toMatchObject({ is_premium: true, voice_id: 'meadow' });
});

test('shows level 2 as unlocked after the third level 1 drive', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await addCompletions(account, 1, 2);
  await app.open({ account });
  await openPracticePreview(page);
  await startDrive(page);

  await simulator.driveToDestination();
  await getButton(page, 'Save drive').click();
  await getButton(page, /^Level 2 is unlocked/).click();

  await expect(getLevelButton(page, 2)).toContainText('Unlocked');
});
