import { generateEmailAddress } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getVisibleText,
  searchFromHome,
  waitForRoute,
} from './support/trips';

const UNREACHABLE_MESSAGE =
  'We can’t reach Steadyway. Check your connection and try again.';

test('sign-in says that the server is unreachable and keeps the address', async ({
  app,
  page,
}) => {
  const email = generateEmailAddress();
  const emailField = page.getByRole('textbox', { name: 'Email address' });
  await app.open();
  await app.failAllRequests();

  await emailField.fill(email);
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await expect(emailField).toHaveValue(email);
});

test('a first launch says that the server is unreachable', async ({
  account,
  app,
  page,
}) => {
  await app.failAllRequests();

  await app.open({ account });

  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();
});

test('search says that the server is unreachable', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account });
  await expect(getVisibleText(page, 'No drives yet')).toBeVisible();
  await app.failAllRequests();

  await searchFromHome(page, 'Newport');

  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();
});

test('Route Preview says that the server is unreachable, and recovers on a retry', async ({
  account,
  app,
  page,
}) => {
  await account.addPlace({ label: 'Work' });
  await app.open({ account });
  await expect(getButton(page, 'Work')).toBeVisible();
  await app.failAllRequests();

  await getButton(page, 'Work').click();
  await expect(getVisibleText(page, UNREACHABLE_MESSAGE)).toBeVisible();
  await app.restoreRequests();
  await getButton(page, 'Try again').click();

  await waitForRoute(page);
});
