import { getHeading, launchSettings } from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getButton } from '../support/trips';

const ABOUT_PAGES = [
  { name: 'licences', title: 'Licences' },
  { name: 'terms', title: 'Terms of use' },
  { name: 'privacy', title: 'Privacy notice' },
];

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
      await getHeading(context.page, 'Coaching').evaluate(heading =>
        heading.scrollIntoView(),
      );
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
      await getHeading(context.page, 'Subscription').evaluate(heading =>
        heading.scrollIntoView(),
      );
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
  ...ABOUT_PAGES.map(({ name, title }): ScreenState => ({
    name,
    async arrange(context) {
      await launchSettings(context);
      await getButton(context.page, title).click();
      await expect(getHeading(context.page, title)).toBeVisible();
    },
  })),
];
