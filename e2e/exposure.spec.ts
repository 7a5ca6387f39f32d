import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  createIslandGpxTrack,
  getLevelButton,
  importGpxFile,
  openExposure,
} from './support/practice';
import {
  getButton,
  getMotorwayNetworkStart,
  getVisibleText,
  openPracticePreview,
  startDrive,
} from './support/trips';

/** A mile from the island's start point. */
const GUNVILLE = { lat: 50.7003, lng: -1.3215 };

async function buildRouteFromHere(page: Page) {
  await getButton(page, 'Build route').click();
  await getButton(page, 'Current location').click();
}

test('coaches a level 1 loop on the island through its junctions', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openPracticePreview(page);
  await startDrive(page);

  await simulator.driveToDestination();

  await expect(getVisibleText(page, 'Practice complete')).toBeVisible();
  const prompts = await simulator.getAudioLog('junction');
  expect(prompts.length).toBeGreaterThanOrEqual(2);
});

test('counts a completion at once while offline', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openPracticePreview(page);
  await startDrive(page);
  await simulator.updateSettings({ isOnline: false });

  await simulator.driveToDestination();
  await getButton(page, 'Save drive').click();

  await expect(getVisibleText(page, '1 of 3 drives')).toBeVisible();
});

test('says that the island has no motorway before a purchase', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account });

  await openExposure(page);

  await expect(getLevelButton(page, 5)).toContainText(
    'No roads like this near you',
  );
});

for (const level of [2, 3, 4, 5]) {
  test(`builds and completes a level ${level} loop`, async ({
    account,
    app,
    page,
    simulator,
  }) => {
    await account.grantPremium();
    await app.open({ account, point: await getMotorwayNetworkStart() });
    await openExposure(page);
    await getLevelButton(page, level).click();
    await buildRouteFromHere(page);
    await startDrive(page);

    await simulator.driveToDestination();

    await expect
      .poll(account.listDrives)
      .toMatchObject([{ exposure_level: level, completed: true, reroutes: 0 }]);
  });
}

test('drives an imported GPX track to its end', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await openExposure(page);
  await importGpxFile(
    page,
    await createIslandGpxTrack(account, 'Lesson route'),
  );
  await startDrive(page);

  await simulator.driveToDestination();

  await expect
    .poll(account.listDrives)
    .toMatchObject([{ dest_label: 'Lesson route', completed: true }]);
});

test('drives an imported track after the trip to its distant start', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account, point: GUNVILLE });
  await openExposure(page);
  await importGpxFile(
    page,
    await createIslandGpxTrack(account, 'Lesson route'),
  );
  await getButton(page, 'Start').click();
  await getButton(page, 'Take me to the start').click();
  await startDrive(page);
  await simulator.driveToDestination();

  await getButton(page, 'Save and open your route').click();
  await startDrive(page);
  await simulator.driveToDestination();

  await expect.poll(account.listDrives).toMatchObject([
    { dest_label: 'Lesson route', completed: true },
    { dest_label: 'Start of Lesson route', completed: true },
  ]);
});

test('unlocks level 2 after three loops driven back to back', async ({
  account,
  app,
  page,
  simulator,
}) => {
  async function completeLoop() {
    await startDrive(page);
    await simulator.driveToDestination();
    await getButton(page, 'Save drive').click();
  }
  async function previewNextLoop() {
    await getButton(page, 'Practise again').click();
    await getButton(page, 'Current location').click();
  }
  await app.open({ account });
  await openPracticePreview(page);

  await completeLoop();
  await previewNextLoop();
  await completeLoop();
  await previewNextLoop();
  await completeLoop();

  await expect(getButton(page, /^Level 2 is unlocked/)).toBeVisible();
});

test('names the cause when a file is not GPX', async ({
  account,
  app,
  page,
}) => {
  await app.open({ account });
  await openExposure(page);

  await importGpxFile(page, 'lat,lng\n50.7,-1.3\n');

  await expect(getVisibleText(page, 'isn’t a GPX track')).toBeVisible();
});

test('scrolls Build route into view when the last level opens', async ({
  account,
  app,
  page,
}) => {
  await account.grantPremium();
  await app.open({ account });
  await openExposure(page);

  await getLevelButton(page, 5).click();

  await expect(getVisibleText(page, 'Join a motorway')).toBeVisible();
  await expect(getButton(page, 'Build route')).toBeInViewport({ ratio: 1 });
});
