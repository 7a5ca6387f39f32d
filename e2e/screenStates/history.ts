import type { TestAccount } from '../support/account';
import { launchHistory } from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

const DAY_MS = 24 * 60 * 60 * 1000;

const DRIVES = [
  { dest_label: 'St Mary’s Hospital', calm_rating: 4 },
  { dest_label: 'Quiet streets', exposure_level: 1, calm_rating: 5 },
  {
    dest_label:
      'Isle of Wight Steam Railway Visitor Centre and Overflow Car Park',
    distance_m: 186_000,
    duration_s: 8100,
    calm_rating: 2,
  },
  { dest_label: 'Work' },
];

async function addDrives(account: TestAccount, count: number) {
  for (let index = 0; index < count; index++) {
    await account.addDrive({
      ...DRIVES[index % DRIVES.length],
      started_at: new Date(Date.now() - index * 3 * DAY_MS).toISOString(),
    });
  }
}

export const states: ScreenState[] = [
  {
    name: 'loading',
    async arrange(context) {
      await context.app.stallRequests('/drives');
      await launchHistory(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'empty',
    async arrange(context) {
      await launchHistory(context);
      await expect(getButton(context.page, 'Plan a drive')).toBeVisible();
    },
  },
  {
    name: 'error',
    async arrange(context) {
      await context.app.failRequests('/drives');
      await launchHistory(context);
      await expect(
        getVisibleText(context.page, 'We couldn’t load'),
      ).toBeVisible();
    },
  },
  {
    name: '200-drives',
    async arrange(context) {
      await addDrives(context.account, 200);
      await launchHistory(context);
      await expect(getVisibleText(context.page, /^\w+ \d{4}$/)).toBeVisible();
    },
  },
  {
    name: 'older-drives-error',
    scrollTargetText: 'Try again',
    async arrange(context) {
      const { account, page } = context;
      await addDrives(account, 51);
      await page.route(
        url => url.searchParams.has('cursor'),
        route => route.abort(),
      );
      await launchHistory(context);
      await getVisibleText(page, /^\w+ \d{4}$/).hover();
      await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(getButton(page, 'Try again')).toBeInViewport({
          timeout: 100,
        });
      }).toPass({ intervals: [100] });
    },
  },
  {
    name: 'offline',
    async arrange(context) {
      await addDrives(context.account, 2);
      await launchHistory(context);
      await expect(getVisibleText(context.page, /^\w+ \d{4}$/)).toBeVisible();
      await context.simulator.updateSettings({ isOnline: false });
    },
  },
];
