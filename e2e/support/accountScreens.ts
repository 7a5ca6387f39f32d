import { expect, type Page } from '@playwright/test';
import type { Fixtures } from './fixtures';
import { getButton } from './trips';

type Context = Pick<Fixtures, 'account' | 'app'> & { page: Page };

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** From Welcome. */
export async function submitEmailAddress(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Continue').click();
}

export async function enterSignInCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Accepts every default. */
export async function completeOnboarding(page: Page) {
  await expect(getHeading(page, 'First, your location')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, 'Choose your voice')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Finish').click();
}

async function launchAndPress({ account, app, page }: Context, name: string) {
  await app.open({ account });
  await getButton(page, name).click();
}

export const launchSettings = (context: Context) =>
  launchAndPress(context, 'Settings');

export const launchHistory = (context: Context) =>
  launchAndPress(context, 'See all, Recent drives');

export const launchSavedPlaces = (context: Context) =>
  launchAndPress(context, 'See all, Saved places');
