import type { Page } from '@playwright/test';
import { getHeading, launchSettings } from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

const ABOUT_PAGES = [
  { name: 'licences', title: 'Licences' },
  { name: 'terms', title: 'Terms of use' },
  { name: 'privacy', title: 'Privacy notice' },
];

function scrollToHeading(page: Page, name: string) {
  return getHeading(page, name).evaluate(heading => heading.scrollIntoView());
}

export const states: ScreenState[] = [
  {
    name: 'free',
    async arrange(context) {
      await launchSettings(context);
      await expect(getHeading(context.page, 'Voice')).toBeVisible();
    },
  },
  {
    name: 'routes',
    async arrange(context) {
      await context.account.updateProfile({ licence_type: 'provisional' });
      await launchSettings(context);
      await scrollToHeading(context.page, 'Coaching');
    },
  },
  {
    name: 'premium-account',
    async arrange(context) {
      await context.account.grantPremium();
      await launchSettings(context);
      await expect(
        getButton(context.page, /^Manage subscription/),
      ).toBeVisible();
      await scrollToHeading(context.page, 'Subscription');
    },
  },
  {
    name: 'offline-playing-voice',
    async arrange(context) {
      await launchSettings(context);
      await context.simulator.updateSettings({ isOnline: false, timeScale: 0 });
      await getButton(context.page, 'Play Willow').click();
      await expect(getButton(context.page, 'Stop Willow')).toBeVisible();
    },
  },
  {
    name: 'toast',
    async arrange(context) {
      await launchSettings(context);
      await getButton(context.page, 'Restore purchases').click();
      await expect(
        getVisibleText(context.page, 'no active subscription'),
      ).toBeVisible();
    },
  },
  {
    name: 'sign-out-dialog',
    async arrange(context) {
      const { page, simulator } = context;
      await launchSettings(context);
      await simulator.updateSettings({ isOnline: false });
      await page.getByRole('switch', { name: 'Avoid motorways' }).click();
      await getButton(page, 'Sign out').click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'delete-account-dialog',
    async arrange(context) {
      await context.account.grantPremium();
      await launchSettings(context);
      await getButton(context.page, 'Delete account').click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'licences-libraries',
    async arrange(context) {
      await launchSettings(context);
      await getButton(context.page, 'Licences').click();
      await scrollToHeading(context.page, 'Open-source libraries');
    },
  },
  ...ABOUT_PAGES.map(({ name, title }): ScreenState => ({
    name,
    async arrange(context) {
      await launchSettings(context);
      await getButton(context.page, title).click();
      await expect(getHeading(context.page, title)).toBeVisible();
    },
  })),
];
