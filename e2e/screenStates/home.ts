import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  startFastestDrive,
} from '../support/trips';

export const states: ScreenState[] = [
  {
    name: 'empty',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await expect(getVisibleText(page, 'No drives yet')).toBeVisible();
    },
  },
  {
    name: 'filled',
    async arrange({ account, app, page }) {
      for (const label of ['Home', 'Work', 'Mum’s']) {
        await account.addPlace({ label });
      }
      await account.addDrive({ calm_rating: 4 });
      await account.addDrive({ exposure_level: 1 });
      await account.addDrive({ exposure_level: 1 });
      await app.open({ account });
      await expect(getButton(page, 'Mum’s')).toBeVisible();
      await expect(getVisibleText(page, '2 of 3 drives')).toBeVisible();
    },
  },
  {
    name: 'collapsed-long-name',
    async arrange({ account, app, page }) {
      await account.addPlace({
        label: 'Carisbrooke Church of England Primary',
      });
      await app.open({ account });
      await getButton(page, 'Practice and recent drives').click();
      await expect(getButton(page, /^Carisbrooke/)).toBeVisible();
    },
  },
  {
    name: 'loading',
    async arrange({ account, app, page }) {
      await app.stallRequests('/places');
      await app.stallRequests('/drives');
      await app.open({ account });
      await expect(getButton(page, 'Where to?')).toBeVisible();
    },
  },
  {
    name: 'error',
    async arrange({ account, app, page }) {
      await app.failRequests('/places');
      await app.failRequests('/drives');
      await app.open({ account });
      await expect(getVisibleText(page, 'load your places')).toBeVisible();
    },
  },
  {
    name: 'offline-and-denied',
    async arrange({ account, app, page, simulator }) {
      await Promise.all([
        page.waitForResponse('**/route/coverage'),
        app.open({ account, locationPermission: 'denied' }),
      ]);
      await expect(getVisibleText(page, 'No drives yet')).toBeVisible();
      await simulator.updateSettings({ isOnline: false });
      await expect(getVisibleText(page, /offline/i)).toBeVisible();
    },
  },
  {
    name: 'resume-offer',
    async arrange({ account, app, page, simulator }) {
      await app.open({ account });
      await startFastestDrive(page, ISLAND_HOSPITAL);
      await simulator.driveFor(30_000);
      await app.restart();
      await expect(getButton(page, 'Resume drive')).toBeVisible();
    },
  },
];
