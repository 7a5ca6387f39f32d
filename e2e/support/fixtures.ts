import { test as base, expect } from '@playwright/test';
import { createAccount, type TestAccount } from './account';
import { createAppControl, type AppControl } from './app';
import { pinRouteRequests } from './pinRouteRequests';
import { createSimulatorControl, type SimulatorControl } from './simulator';

/** The browser's own notices of a failed request, which the app is expected to handle. */
const NETWORK_NOTICE_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

export interface Fixtures {
  account: TestAccount;
  app: AppControl;
  simulator: SimulatorControl;
}

interface InternalFixtures {
  /** Off by default, because drawing the map in software takes most of a test's time. */
  isMapDrawn: boolean;
  pageErrorCheck: void;
}

export const test = base.extend<Fixtures & InternalFixtures>({
  isMapDrawn: [false, { option: true }],
  // Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),
  app: async ({ context, page, isMapDrawn }, provide) => {
    await pinRouteRequests(context);
    await provide(createAppControl(page, isMapDrawn));
  },
  simulator: ({ page }, provide) => provide(createSimulatorControl(page)),
  pageErrorCheck: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_NOTICE_PATTERN.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      await provide();
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
