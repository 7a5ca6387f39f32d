import type { Page } from '@playwright/test';
import { generateEmailAddress } from './support/account';
import { submitEmailAddress } from './support/accountScreens';
import { expect, test } from './support/fixtures';
import { getButton } from './support/trips';

test.use({ viewport: { width: 320, height: 568 } });

/** A browser has no on-screen keyboard, so the viewport loses its height instead. */
function openKeyboard(page: Page) {
  return page.setViewportSize({ width: 320, height: 330 });
}

test('keeps the email field and Continue above the keyboard', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByLabel('Email address').focus();

  await openKeyboard(page);

  await expect(page.getByLabel('Email address')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
});

test('keeps the code field above the keyboard', async ({ app, page }) => {
  await app.open();
  await submitEmailAddress(page, generateEmailAddress());
  const codeField = page.getByRole('textbox', { name: /code/i });
  await expect(codeField).toBeFocused();

  await openKeyboard(page);

  await expect(codeField).toBeInViewport({ ratio: 1 });
});

test('keeps a drive’s note above the keyboard', async ({
  account,
  app,
  page,
}) => {
  await account.addDrive({ dest_label: 'Work' });
  await app.open({ account });
  await getButton(page, /^Work/).click();
  await page.getByLabel('Your note').focus();

  await openKeyboard(page);

  await expect(page.getByLabel('Your note')).toBeInViewport({ ratio: 1 });
});
