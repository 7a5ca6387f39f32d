import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/phone/previewOptions';
import type { DeviceState } from '../../dev/preview/simulator/deviceState';
import type { TestAccount } from './account';
import { API_BASE_URL } from './server';

export interface LaunchOptions extends Partial<DeviceState> {
  /** Opens the app signed in to this account. */
  account?: TestAccount;
}

/** Puts the session in the keychain as the app stores it, before the first launch only. */
async function storeSession(page: Page, { token, id }: TestAccount) {
  await page.addInitScript(
    session => {
      if (localStorage.length === 0) {
        localStorage.setItem('keychain:session', JSON.stringify(session));
      }
    },
    { version: 1, value: { token, accountId: id } },
  );
}

export function createAppControl(page: Page, isMapDrawn: boolean) {
  const waitForLaunch = () => page.waitForFunction(() => !!window.simulator);
  const matchApiPath = (apiPath: string) => (url: URL) =>
    url.origin === API_BASE_URL && url.pathname === apiPath;

  async function preparePhone(
    { account, ...deviceState }: LaunchOptions,
    isSoundEnabled: boolean,
  ) {
    const options: Partial<PreviewOptions> = {
      isMapDrawn,
      isSoundEnabled,
      initialDeviceState: { locationPermission: 'granted', ...deviceState },
    };
    await page.addInitScript(value => {
      window.previewOptions = value;
    }, options);
    if (account) {
      await storeSession(page, account);
    }
  }

  return {
    /** Launches the app on a new phone, parked on the island with location granted. */
    async open(options: LaunchOptions = {}) {
      await preparePhone(options, false);
      await page.goto('/phone.html');
      await waitForLaunch();
    },
    /** Like `open`, but with sound and beside the control panel. Returns the phone's frame. */
    async openWithPanel(options: LaunchOptions = {}) {
      await preparePhone(options, true);
      await page.setViewportSize({ width: 1000, height: 900 });
      await page.goto('/');
      return page.getByTitle('Phone').contentFrame();
    },
    /** Kills the app and launches it again. Storage and the device's state are kept. */
    async restart() {
      await page.reload();
      await waitForLaunch();
    },
    /** Leaves requests to `apiPath` unanswered, to hold a screen in its loading state. */
    stallRequests: (apiPath: string) =>
      page.route(matchApiPath(apiPath), () => {}),
    /** Drops requests to `apiPath`, or answers them with the server's kind of error. */
    failRequests: (apiPath: string, error?: { status: number; code: string }) =>
      page.route(matchApiPath(apiPath), route =>
        error
          ? route.fulfill({
              status: error.status,
              json: { code: error.code, message: 'Injected by a test.' },
            })
          : route.abort(),
      ),
    /** The phone is online, but the server is down. */
    failAllRequests: () =>
      page.route(`${API_BASE_URL}/**`, route =>
        route.abort('connectionrefused'),
      ),
    restoreRequests: () => page.unrouteAll(),
  };
}

export type AppControl = ReturnType<typeof createAppControl>;
