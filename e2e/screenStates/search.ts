import { expect } from '../support/fixtures';
import { openExposure } from '../support/practice';
import type { ScreenState } from '../support/screenStates';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  searchFromHome,
  selectPrediction,
} from '../support/trips';

function createQueryState(
  name: string,
  query: string,
  expectedText: string | RegExp,
): ScreenState {
  return {
    name,
    hasKeyboard: true,
    async arrange({ account, app, page }) {
      await account.addPlace({ label: 'Work' });
      await app.open({ account });
      await searchFromHome(page, query);
      await expect(getVisibleText(page, expectedText)).toBeVisible();
    },
  };
}

export const states: ScreenState[] = [
  {
    name: '50-saved-places',
    async arrange({ account, app, page }) {
      for (let number = 1; number <= 50; number += 1) {
        await account.addPlace({ label: `Place ${number}` });
      }
      await app.open({ account });
      await getButton(page, 'Where to?').click();
      await expect(getVisibleText(page, 'Type a name')).toBeVisible();
    },
  },
  {
    name: 'empty',
    hasKeyboard: true,
    async arrange({ account, app, page }) {
      await app.open({ account });
      await searchFromHome(page, '');
      await expect(getVisibleText(page, 'Find a place')).toBeVisible();
    },
  },
  createQueryState('predictions', 'park', /^Places$/),
  createQueryState('long-names', 'church of england', /^Places$/),
  createQueryState('no-match', 'qqqqzzzz', 'Nothing found'),
  {
    name: 'start-point',
    hasKeyboard: true,
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openExposure(page);
      await getButton(page, 'Build route').click();
      await getButton(page, 'Somewhere else').click();
      await page.getByRole('searchbox').focus();
      await expect(getButton(page, 'Current location')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async arrange({ account, app, page }) {
      await app.stallRequests('/places/search');
      await app.open({ account, timeScale: 0 });
      await searchFromHome(page, 'newport');
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'error',
    hasKeyboard: true,
    async arrange({ account, app, page }) {
      await app.failRequests('/places/search');
      await app.open({ account });
      await searchFromHome(page, 'newport');
      await expect(getButton(page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'offline',
    hasKeyboard: true,
    async arrange({ account, app, page, simulator }) {
      await account.addPlace({ label: 'Work' });
      await app.open({ account });
      await expect(getButton(page, 'Work')).toBeVisible();
      await simulator.updateSettings({ isOnline: false });
      await searchFromHome(page, '');
      await expect(getVisibleText(page, 'only saved places')).toBeVisible();
    },
  },
  {
    name: 'save-place',
    hasKeyboard: true,
    submitLabel: 'Save',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await getButton(page, /^No saved places yet/).click();
      await page.getByRole('searchbox').fill(ISLAND_HOSPITAL);
      await selectPrediction(page, ISLAND_HOSPITAL);
      await expect(getVisibleText(page, 'Save a place')).toBeVisible();
      await page.getByRole('textbox', { name: 'Name' }).focus();
    },
  },
];
