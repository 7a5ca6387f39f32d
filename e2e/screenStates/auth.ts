import { generateEmailAddress } from '../support/account';
import {
  enterSignInCode,
  getHeading,
  submitEmailAddress,
} from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

export const states: ScreenState[] = [
  {
    name: 'welcome',
    async arrange({ app, page }) {
      await app.open();
      await expect(getHeading(page, 'Steadyway')).toBeVisible();
    },
  },
  {
    name: 'welcome-keyboard',
    hasKeyboard: true,
    async arrange({ app, page }) {
      await app.open();
      await page.getByLabel('Email address').fill('driver@example.com');
    },
  },
  {
    name: 'welcome-offline',
    async arrange({ app, page }) {
      await app.open({ isOnline: false });
      await expect(getVisibleText(page, 'Connect to sign in')).toBeVisible();
    },
  },
  {
    name: 'welcome-invalid-email',
    async arrange({ app, page }) {
      await app.open();
      await submitEmailAddress(page, 'driver.example.com');
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'welcome-session-expired',
    async arrange({ account, app, page }) {
      await account.api.POST('/auth/sign-out');
      await app.open({ account });
      await expect(getVisibleText(page, 'signed out')).toBeVisible();
    },
  },
  {
    name: 'code',
    hasKeyboard: true,
    async arrange({ app, page }) {
      await app.open();
      await submitEmailAddress(
        page,
        `a.rather.long.name.${generateEmailAddress()}`,
      );
      await enterSignInCode(page, '204');
    },
  },
  {
    name: 'code-wrong',
    async arrange({ app, page, simulator }) {
      await app.open();
      await app.failRequests('/auth/email/verify', {
        status: 400,
        code: 'invalid_code',
      });
      await submitEmailAddress(page, generateEmailAddress());
      await enterSignInCode(page, '000000');
      await simulator.advanceClock(31_000);
      await expect(getButton(page, 'Send a new code')).toBeVisible();
    },
  },
  {
    name: 'profile-loading',
    async arrange({ account, app, page }) {
      await app.stallRequests('/profile');
      await app.open({ account });
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'profile-error',
    async arrange({ account, app, page }) {
      await app.open({ account, isOnline: false });
      await expect(getButton(page, 'Try again')).toBeVisible();
    },
  },
];
