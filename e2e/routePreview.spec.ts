import { expect, test } from './support/fixtures';
import {
  BEYOND_MOTORWAY,
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
  ISLAND_HOSPITAL,
  ONLY_BY_MOTORWAY,
  openRoutePreview,
  selectFastestRoute,
  startDrive,
  waitForRoute,
} from './support/trips';

const NO_MOTORWAY = /^0 miMotorway$/;
const SOME_MOTORWAY = /^[1-9][\d.]* miMotorway$/;

test('offers the fastest route when none avoids motorways', async ({
  account,
  app,
  page,
}) => {
  await account.updateProfile({ avoid_motorways: true });
  await app.open({ account, point: await getMotorwayNetworkStart() });
  await openRoutePreview(page, ONLY_BY_MOTORWAY);

  await page
    .getByRole('dialog', { name: 'No route without motorways — show fastest?' })
    .getByRole('button', { name: 'Show fastest' })
    .click();

  await expect(getVisibleText(page, SOME_MOTORWAY)).toBeVisible();
});

test('gives a learner a motorway route only after they confirm an instructor', async ({
  account,
  app,
  page,
}) => {
  await account.updateProfile({ licence_type: 'provisional' });
  await app.open({ account, point: await getMotorwayNetworkStart() });
  await openRoutePreview(page, BEYOND_MOTORWAY);
  await expect(getVisibleText(page, NO_MOTORWAY)).toBeVisible();

  await page.getByRole('switch', { name: 'Avoid motorways' }).click();
  await getButton(page, 'Yes, I’m with one').click();
  await selectFastestRoute(page);

  await expect(getVisibleText(page, SOME_MOTORWAY)).toBeVisible();
});

test('starts guidance to a saved place in two taps', async ({
  account,
  app,
  page,
}) => {
  await account.addPlace({ label: 'Work' });
  await app.open({ account });

  await getButton(page, 'Work').click();

  await startDrive(page);
});

test('plans from a chosen start when location is denied', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account, locationPermission: 'denied' });
  await openRoutePreview(page, ISLAND_HOSPITAL);

  await getButton(page, 'Change').click();
  await page.getByRole('searchbox').fill('Ryde');
  await getButton(page, /^Ryde,/)
    .first()
    .click();

  await expect(getVisibleText(page, 'Starting from Ryde.')).toBeVisible();
  await waitForRoute(page);
});

test('times out a route request that gets no reply, and can retry it', async ({
  account,
  app,
  page,
}) => {
  await app.stallRequests('/route');
  await app.open({ account });
  await openRoutePreview(page, ISLAND_HOSPITAL);
  await expect(getVisibleText(page, 'Finding a calm route')).toBeVisible();

  await expect(getVisibleText(page, 'taking longer')).toBeVisible();
  await app.restoreRequests();
  await getButton(page, 'Try again').click();

  await waitForRoute(page);
});
