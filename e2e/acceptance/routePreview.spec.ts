import { expect, test } from '../support/fixtures';
import {
  BEYOND_MOTORWAY,
  getMotorwayNetworkStart,
  getVisibleText,
  openRoutePreview,
  selectFastestRoute,
} from '../support/trips';

const NO_MOTORWAY = /^0 miMotorway$/;
const SOME_MOTORWAY = /^[1-9][\d.]* miMotorway$/;

test('avoiding motorways leaves no motorway on a trip whose fastest route has one', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account, point: await getMotorwayNetworkStart() });
  await openRoutePreview(page, BEYOND_MOTORWAY);
  await selectFastestRoute(page);
  await expect(getVisibleText(page, SOME_MOTORWAY)).toBeVisible();

  await page.getByRole('switch', { name: 'Avoid motorways' }).click();

  await expect(getVisibleText(page, NO_MOTORWAY)).toBeVisible();
});
