import { expect } from '../support/fixtures';
import {
  createIslandGpxTrack,
  getLevelButton,
  importGpxFile,
  openDistantPracticePreview,
  openExposure,
} from '../support/practice';
import type { ScreenState, StateContext } from '../support/screenStates';
import {
  BEYOND_MOTORWAY,
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
  ISLAND_HOSPITAL,
  ONLY_BY_MOTORWAY,
  openPracticePreview,
  openRoutePreview,
  selectFastestRoute,
  waitForRoute,
} from '../support/trips';

async function previewIslandTrip({ account, app, page }: StateContext) {
  await app.open({ account });
  await openRoutePreview(page, ISLAND_HOSPITAL);
}

async function previewMotorwayTrip(
  { account, app, page }: StateContext,
  placeName: string,
) {
  await app.open({ account, point: await getMotorwayNetworkStart() });
  await openRoutePreview(page, placeName);
}

export const states: ScreenState[] = [
  {
    name: 'trip',
    async arrange(context) {
      await previewIslandTrip(context);
      await waitForRoute(context.page);
    },
  },
  {
    name: 'long-trip',
    async arrange({ account, app, page }) {
      const label = 'Sandown and Shanklin Community Hospital';
      await account.addPlace({ label, lat: 50.6561, lng: -1.1553 });
      await app.open({ account });
      await getButton(page, label).click();
      await waitForRoute(page);
    },
  },
  {
    name: 'at-destination',
    async arrange({ account, app, page }) {
      const point = await getMotorwayNetworkStart();
      await account.addPlace({ label: 'Home', ...point });
      await app.open({ account, point });
      await getButton(page, 'Home').click();
      await expect(getVisibleText(page, 'already here')).toBeVisible();
    },
  },
  {
    name: 'steps',
    async arrange(context) {
      await previewMotorwayTrip(context, BEYOND_MOTORWAY);
      await selectFastestRoute(context.page);
      await getButton(context.page, 'Directions').click();
    },
  },
  {
    name: 'expected-rating',
    async arrange(context) {
      await previewIslandTrip(context);
      await waitForRoute(context.page);
      await getButton(context.page, 'How do you feel?').click();
    },
  },
  {
    name: 'loading',
    async arrange(context) {
      const { app, page, simulator } = context;
      await app.stallRequests('/route');
      await previewIslandTrip(context);
      await simulator.updateSettings({ timeScale: 0 });
      await expect(getVisibleText(page, 'Finding a calm route')).toBeVisible();
    },
  },
  {
    name: 'error',
    async arrange(context) {
      await context.app.failRequests('/route');
      await previewIslandTrip(context);
      await expect(getButton(context.page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'offline',
    async arrange({ account, app, page, simulator }) {
      await account.addPlace({ label: 'Work' });
      await app.open({ account });
      await expect(getButton(page, 'Work')).toBeVisible();
      await simulator.updateSettings({ isOnline: false });
      await getButton(page, 'Work').click();
      await expect(getButton(page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'location-denied',
    async arrange({ account, app, page }) {
      await app.open({ account, locationPermission: 'denied' });
      await openRoutePreview(page, ISLAND_HOSPITAL);
      await getButton(page, 'Start').click();
      await expect(getVisibleText(page, 'Turn on location')).toBeVisible();
    },
  },
  {
    name: 'motorway-required',
    async arrange(context) {
      await context.account.updateProfile({ avoid_motorways: true });
      await previewMotorwayTrip(context, ONLY_BY_MOTORWAY);
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'instructor-confirmation',
    async arrange(context) {
      const { account, page } = context;
      await account.updateProfile({ licence_type: 'provisional' });
      await previewMotorwayTrip(context, BEYOND_MOTORWAY);
      await waitForRoute(page);
      await page.getByRole('switch', { name: 'Avoid motorways' }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'practice',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openPracticePreview(page);
      await waitForRoute(page);
    },
  },
  {
    name: 'practice-without-instructor',
    async arrange({ account, app, page }) {
      await account.grantPremium();
      await account.updateProfile({ licence_type: 'provisional' });
      await app.open({ account });
      await openExposure(page);
      await getLevelButton(page, 5).click();
      await getButton(page, 'Build route').click();
      await getButton(page, 'Current location').click();
      await getButton(page, 'No, not today').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  },
  {
    name: 'imported',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openExposure(page);
      await importGpxFile(
        page,
        await createIslandGpxTrack(account, 'Newport test route 3'),
      );
      await waitForRoute(page);
    },
  },
  {
    name: 'distant-start',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openDistantPracticePreview(page);
      await getButton(page, 'Start').click();
      await expect(getButton(page, 'Take me to the start')).toBeVisible();
    },
  },
  {
    name: 'practice-not-found',
    async arrange({ account, app, page }) {
      await app.failRequests('/route/practice', {
        status: 422,
        code: 'practice_route_not_found',
      });
      await app.open({ account });
      await openPracticePreview(page);
      await expect(getButton(page, 'Choose another start')).toBeVisible();
    },
  },
];
