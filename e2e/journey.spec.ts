import { generateEmailAddress, waitForSignInCode } from './support/account';
import {
  completeOnboarding,
  enterSignInCode,
  submitEmailAddress,
} from './support/accountScreens';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  openRoutePreview,
  startDrive,
  waitForRoute,
} from './support/trips';

const NOTE = 'The roundabout was easier than I thought.';

test.use({ isMapDrawn: true });

test('a new driver signs in, drives to a place on the island and finds the drive in History', async ({
  app,
  page,
  simulator,
}) => {
  test.slow(
    true,
    'The map is drawn for the whole drive, in software without a GPU.',
  );
  await app.open({ locationPermission: 'undetermined', speedMph: 25 });

  await test.step('sign in with the emailed code', async () => {
    const email = generateEmailAddress();
    await submitEmailAddress(page, email);
    await enterSignInCode(page, await waitForSignInCode(email));
  });

  await test.step('finish onboarding', async () => {
    await completeOnboarding(page);
    await expect(getVisibleText(page, 'No drives yet')).toBeVisible();
  });

  await test.step('search and preview the route', async () => {
    await openRoutePreview(page, ISLAND_HOSPITAL);
    await waitForRoute(page);
    await expect(page.getByRole('radio', { name: /^Calmest/ })).toBeChecked();
  });

  await test.step('drive with directions and prompts', async () => {
    await startDrive(page);
    await simulator.driveToDestination();
    await expect(getVisibleText(page, 'You’ve arrived')).toBeVisible();

    const directions = await simulator.getAudioLog('direction');
    expect(directions.length).toBeGreaterThan(3);
    expect(directions.at(-1)?.text).toMatch(/arrived/);
    expect(await simulator.getAudioLog('junction')).not.toEqual([]);
    expect(await simulator.getAudioLog('reroute')).toEqual([]);
  });

  await test.step('rate and save the drive', async () => {
    await page.getByRole('radio', { name: 'Calm', exact: true }).click();
    await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE);
    const upload = page.waitForResponse(
      response =>
        response.ok() && !!response.request().postData()?.includes(NOTE),
    );
    await getButton(page, 'Save drive').click();
    await upload;
  });

  await test.step('find it in History after a restart', async () => {
    await app.restart();
    await getButton(page, 'See all, Recent drives').click();
    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await getButton(page, /Hospital.*Calm$/).click();
    await expect(page.getByRole('textbox', { name: 'Your note' })).toHaveValue(
      NOTE,
    );
  });
});
