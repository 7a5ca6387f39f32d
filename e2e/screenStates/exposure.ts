import { expect } from '../support/fixtures';
import {
  addCompletions,
  getLevelButton,
  importGpxFile,
  openExposure,
} from '../support/practice';
import type { ScreenState } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

const RATING_PAIRS = [
  [4, 5],
  [3, 4],
  [3, 3],
  [null, 4],
  [2, 4],
  [2, 3],
  [1, 2],
];

export const states: ScreenState[] = [
  {
    name: 'free',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openExposure(page);
      await expect(getButton(page, 'Build route')).toBeVisible();
    },
  },
  {
    name: 'free-unlocked',
    async arrange({ account, app, page }) {
      await addCompletions(account, 1, 3);
      await app.open({ account });
      await openExposure(page);
      await expect(getVisibleText(page, 'Unlocked')).toBeVisible();
    },
  },
  {
    name: 'premium',
    async arrange({ account, app, page }) {
      await account.grantPremium();
      await addCompletions(account, 1, 3);
      await addCompletions(account, 2, 1);
      await app.open({ account });
      await openExposure(page);
      await expect(
        getVisibleText(page, 'at least one roundabout'),
      ).toBeVisible();
    },
  },
  {
    name: 'premium-skipping-ahead',
    async arrange({ account, app, page }) {
      await account.grantPremium();
      await app.open({ account });
      await openExposure(page);
      await getLevelButton(page, 3).click();
      await expect(getVisibleText(page, 'We suggest')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async arrange({ account, app, page }) {
      await app.stallRequests('/exposure/completions');
      await app.open({ account });
      await openExposure(page);
      await expect(getVisibleText(page, 'One step at a time')).toBeVisible();
    },
  },
  {
    name: 'error',
    async arrange({ account, app, page }) {
      await app.failRequests('/exposure/completions');
      await app.open({ account });
      await openExposure(page);
      await expect(getButton(page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'offline',
    async arrange({ account, app, page, simulator }) {
      await app.open({ account });
      await openExposure(page);
      await expect(getButton(page, 'Build route')).toBeVisible();
      await simulator.updateSettings({ isOnline: false });
      await expect(getVisibleText(page, /offline/)).toBeVisible();
    },
  },
  {
    name: 'start-point',
    async arrange({ account, app, page }) {
      for (const label of ['Home', 'Work', 'Mum’s', 'Test centre']) {
        await account.addPlace({ label });
      }
      await app.open({ account });
      await openExposure(page);
      await getButton(page, 'Build route').click();
      await expect(getButton(page, 'Current location')).toBeVisible();
    },
  },
  {
    name: 'import-failed',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openExposure(page);
      await importGpxFile(page, 'Not a route');
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'progress-empty',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openExposure(page);
      await getButton(page, 'Your progress').click();
      await expect(getVisibleText(page, 'No calm ratings yet')).toBeVisible();
    },
  },
  {
    name: 'progress-unlocked',
    async arrange({ account, app, page }) {
      await addCompletions(account, 1, 2);
      await account.addDrive({ exposure_level: 1, calm_rating: 4 });
      await app.open({ account });
      await openExposure(page);
      await getButton(page, 'Your progress').click();
      await expect(getButton(page, /^Level 2 is unlocked/)).toBeVisible();
    },
  },
  {
    name: 'progress',
    async arrange({ account, app, page }) {
      await account.grantPremium();
      for (const [index, [before, after]] of RATING_PAIRS.entries()) {
        await account.addDrive({
          exposure_level: index < 2 ? 2 : 1,
          calm_rating_before: before,
          calm_rating: after,
        });
      }
      await app.open({ account });
      await openExposure(page);
      await getButton(page, 'Your progress').click();
      await expect(getVisibleText(page, 'How calm you felt')).toBeVisible();
    },
  },
];
