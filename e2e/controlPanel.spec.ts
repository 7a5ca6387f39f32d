import { generateEmailAddress, waitForSignInCode } from './support/account';
import { expect, test } from './support/fixtures';

test('the panel shows the code that was emailed', async ({ app, page }) => {
  const email = generateEmailAddress();
  // Other tests sign in at the same time, so the panel is limited to this address.
  await page.route('**/dev/emails/latest', route =>
    route.continue({ url: `${route.request().url()}?to=${email}` }),
  );
  const phone = await app.openWithPanel();

  await phone.getByRole('textbox', { name: 'Email address' }).fill(email);
  await phone.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('status')).toHaveText(
    await waitForSignInCode(email),
  );
});

test('the panel takes the phone offline', async ({ app, page }) => {
  const phone = await app.openWithPanel();

  await page.getByRole('combobox', { name: 'Network' }).selectOption('offline');

  await expect(phone.getByText('Connect to sign in')).toBeVisible();
});

test('a wrong turn from the panel is rerouted, and the drive still arrives', async ({
  account,
  app,
  page,
}) => {
  await account.addPlace({ label: 'Work' });
  const phone = await app.openWithPanel({ account });
  await phone.getByRole('button', { name: 'Work', exact: true }).click();
  await phone.getByRole('button', { name: 'Start', exact: true }).click();

  await page.getByLabel('Time scale').selectOption('× 20');
  await page.getByRole('button', { name: 'Take a wrong turn' }).click();

  await expect
    .poll(account.listDrives, { timeout: 90_000 })
    .toMatchObject([{ completed: true, reroutes: 1 }]);
});

test('a prompt plays its sound file', async ({ account, app, page }) => {
  await account.addPlace({ label: 'Work' });
  const phone = await app.openWithPanel({ account });
  await phone.getByRole('button', { name: 'Work', exact: true }).click();
  const clipResponse = page.waitForResponse(/willow_start.*\.mp3$/);

  await phone.getByRole('button', { name: 'Start', exact: true }).click();

  expect((await clipResponse).headers()['content-type']).toBe('audio/mpeg');
});
