import { devServer } from '../support/account';
import { getRadio } from '../support/accountScreens';
import type { LaunchOptions } from '../support/app';
import { expect } from '../support/fixtures';
import type { ScreenState, StateContext } from '../support/screenStates';
import {
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
} from '../support/trips';

async function openPaywall(
  { account, app, page }: StateContext,
  options: LaunchOptions = {},
) {
  await app.open({
    account,
    point: await getMotorwayNetworkStart(),
    ...options,
  });
  await getButton(page, 'Settings').click();
  await getButton(page, /^Steadyway Premium/).click();
}

const PURCHASE_OUTCOMES = [
  { storeOutcome: 'succeed', text: 'Premium is yours' },
  { storeOutcome: 'pending', text: 'waiting for approval' },
  { storeOutcome: 'fail', text: 'didn’t go through' },
] as const;

export const states: ScreenState[] = [
  {
    name: 'packages',
    async arrange(context) {
      await openPaywall(context);
      await expect(getRadio(context.page, /^Annual/)).toBeChecked();
    },
  },
  {
    name: 'levels-not-nearby',
    scrollTargetText: 'no roads near you',
    async arrange(context) {
      const [island] = await devServer.getStartPoints();
      await openPaywall(context, { point: island });
      await expect(
        getVisibleText(context.page, 'no roads near you'),
      ).toBeVisible();
    },
  },
  {
    name: 'checking-roads',
    async arrange(context) {
      await context.app.stallRequests('/route/practice/availability');
      await openPaywall(context);
      await expect(
        getVisibleText(context.page, 'Checking the roads'),
      ).toBeVisible();
    },
  },
  {
    name: 'loading',
    async arrange(context) {
      await openPaywall(context, { storeOutcome: 'unresponsive' });
      await expect(
        context.page.getByRole('progressbar', { name: 'Loading' }),
      ).toBeVisible();
    },
  },
  {
    name: 'store-unavailable',
    async arrange(context) {
      await openPaywall(context, { storeOutcome: 'unavailable' });
      await expect(getButton(context.page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'offline',
    scrollTargetText: 'Connect to buy',
    async arrange(context) {
      await openPaywall(context);
      await context.simulator.updateSettings({ isOnline: false });
      await expect(getButton(context.page, 'Purchase')).toBeDisabled();
    },
  },
  ...PURCHASE_OUTCOMES.map(({ storeOutcome, text }): ScreenState => ({
    name: `purchase-${storeOutcome}`,
    scrollTargetText: text,
    async arrange(context) {
      await openPaywall(context, { storeOutcome });
      await getButton(context.page, 'Purchase').click();
      await expect(getVisibleText(context.page, text)).toBeVisible();
    },
  })),
];
