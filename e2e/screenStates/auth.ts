import { generateEmailAddress } from '../support/account';
import {
  enterSignInCode,
  getHeading,
  submitEmailAddress,
} from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState, StateContext } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

const LONG_EMAIL_PREFIX = 'a.rather.long.name.';

async function openEmailCode({ app, page }: StateContext, emailPrefix = '') {
  await app.open();
  await submitEmailAddress(page, emailPrefix + generateEmailAddress());
}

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
    submitLabel: 'Continue',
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
    hasKeyboard: true,
    submitLabel: 'Continue',
    async arrange({ app, page }) {
      await app.open();
      await submitEmailAddress(page, 'driver.example.com');
      await expect(page.getByRole('alert')).toBeVisible();
      await page.getByLabel('Email address').focus();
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
    async arrange(context) {
      await openEmailCode(context, LONG_EMAIL_PREFIX);
      await enterSignInCode(context.page, '204');
    },
  },
  {
    name: 'code-verifying',
    hasKeyboard: true,
    async arrange(context) {
      await context.app.stallRequests('/auth/email/verify');
      await openEmailCode(context);
      await enterSignInCode(context.page, '204816');
      await expect(getButton(context.page, 'Signing in')).toBeVisible();
    },
  },
  {
    name: 'code-wrong',
    hasKeyboard: true,
    submitLabel: 'Send a new code',
    async arrange(context) {
      await context.app.failRequests('/auth/email/verify', {
        status: 400,
        code: 'invalid_code',
      });
      await openEmailCode(context);
      await enterSignInCode(context.page, '000000');
      await context.simulator.advanceClock(31_000);
      await expect(getButton(context.page, 'Send a new code')).toBeVisible();
    },
  },
  {
    name: 'code-offline',
    hasKeyboard: true,
    submitLabel: 'Try again',
    async arrange(context) {
      await openEmailCode(context);
      await expect(getHeading(context.page, 'Check your email')).toBeVisible();
      await context.simulator.updateSettings({ isOnline: false });
      await enterSignInCode(context.page, '204816');
      await expect(getButton(context.page, 'Try again')).toBeVisible();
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
