import { getHeading, getRadio, launchSettings } from './support/accountScreens';
import { expect, test } from './support/fixtures';
import { getButton } from './support/trips';

test('opens the Paywall when a free driver chooses the third voice', async ({
  account,
  app,
  page,
}) => {
  await launchSettings({ account, app, page });

  await getRadio(page, /^Meadow/).click();

  await expect(getHeading(page, 'Steadyway Premium')).toBeVisible();
});

test('unlocks every voice after a purchase, without a restart', async ({
  account,
  app,
  page,
}) => {
  await launchSettings({ account, app, page });
  await getRadio(page, /^Meadow/).click();

  await getButton(page, 'Purchase').click();
  await getButton(page, 'Continue').click();

  for (const name of [/^Glen/, /^Cedar/, /^Meadow/]) {
    await getRadio(page, name).click();
    await expect(getRadio(page, name)).toBeChecked();
  }
  await expect
    .poll(async () => (await account.api.GET('/profile')).data)
    .toMatchObject({ is_premium: true, voice_id: 'meadow' });
});
