import { expect, test } from './support/fixtures';
import {
  BEYOND_MOTORWAY,
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
  openRoutePreview,
  selectFastestRoute,
  waitForRoute,
} from './support/trips';

test.beforeEach(async ({ account, app, page }) => {
  await app.open({ account, point: await getMotorwayNetworkStart() });
  await openRoutePreview(page, BEYOND_MOTORWAY);
  await selectFastestRoute(page);
  await getButton(page, 'Rehearse').click();
  await expect(getVisibleText(page, /^Rehearsal/)).toBeVisible();
});

test('plays directions and prompts while the car stays parked', async ({
  simulator,
}) => {
  await simulator.advanceUntil({ audioStarts: 'junction' });

  expect(await simulator.getAudioLog('direction')).not.toHaveLength(0);
  expect(await simulator.getCarStatus()).toMatchObject({ routeDistanceM: 0 });
});

test('skips from one stress event to the next', async ({ page, simulator }) => {
  await getButton(page, 'Next tricky spot').click();
  await simulator.advanceClock(2000);
  await getButton(page, 'Next tricky spot').click();
  await simulator.advanceClock(2000);

  await expect(getButton(page, 'Previous tricky spot')).toBeEnabled();
  await expect(getVisibleText(page, /Tricky spot [2-9] of/)).toBeVisible();
});

test('returns to the preview and records no drive', async ({
  account,
  page,
  simulator,
}) => {
  await simulator.advanceClock(60_000);

  await getButton(page, 'End rehearsal').click();

  await waitForRoute(page);
  await simulator.advanceClock(5000);
  expect(await account.listDrives()).toEqual([]);
});
