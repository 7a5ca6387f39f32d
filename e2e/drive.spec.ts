import { expect, test } from './support/fixtures';
import { resizeScreen } from './support/screenEmulation';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  openRoutePreview,
  selectFastestRoute,
  startFastestDrive,
} from './support/trips';

test('resumes a drive after the app is killed, and saves it once', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await startFastestDrive(page, ISLAND_HOSPITAL);
  await simulator.driveUntil({ routeDistanceM: 800 });
  await app.restart();

  await getButton(page, 'Resume drive').click();
  await getButton(page, 'End drive').click();

  await expect.poll(account.listDrives).toHaveLength(1);
});

test('hides a caption that would cover the manoeuvre panel in landscape', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openRoutePreview(page, ISLAND_HOSPITAL);
  await selectFastestRoute(page);
  await simulator.updateSettings({ timeScale: 0 });
  await getButton(page, 'Rehearse').click();
  await simulator.advanceClock(1000);
  const [prompt] = await simulator.getAudioLog('start');
  const caption = getVisibleText(page, prompt!.text);
  await resizeScreen(page, { width: 844, height: 390 });
  await expect(caption).toBeVisible();

  await resizeScreen(page, { width: 568, height: 320 });

  await expect(caption).toBeHidden();
});
