import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getVisibleText } from '../support/trips';

export const states: ScreenState[] = [
  {
    name: 'crash',
    async arrange({ account, app, page }) {
      // The crash is deliberate, so the fixture must not fail the test for it.
      page.removeAllListeners('pageerror').removeAllListeners('console');
      await page.route('**/exposure/completions', route =>
        route.fulfill({ json: { malformed: true } }),
      );
      await app.open({ account });
      await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
    },
  },
];
