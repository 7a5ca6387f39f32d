import type { Drive } from '../../src/shared/api/types';
import { expect, test } from '../support/fixtures';
import { openDistantPracticePreview } from '../support/practice';
import type { ScreenState, StateContext } from '../support/screenStates';
import {
  getButton,
  getVisibleText,
  ISLAND_HOSPITAL,
  openPracticePreview,
  openRoutePreview,
  startDrive,
} from '../support/trips';

async function openRecentDrive(
  { account, app, page }: StateContext,
  fields: Partial<Drive>,
) {
  const drive = await account.addDrive(fields);
  await app.open({ account });
  await getButton(page, new RegExp(`^${drive.dest_label}`)).click();
  await expect(getButton(page, 'Delete drive')).toBeVisible();
}

function driveWholeRoute(simulator: StateContext['simulator']) {
  test.slow(
    true,
    'A screenshot run draws the map for the whole drive, without a GPU.',
  );
  return simulator.driveToDestination();
}

export const states: ScreenState[] = [
  {
    name: 'arrived',
    async arrange({ account, app, page, simulator }) {
      await app.open({ account });
      await openRoutePreview(page, ISLAND_HOSPITAL);
      await getButton(page, 'How do you feel?').click();
      await page.getByRole('radio', { name: 'Tense', exact: true }).click();
      await startDrive(page);
      await driveWholeRoute(simulator);
      await page.getByRole('radio', { name: 'Calm', exact: true }).click();
      await expect(getVisibleText(page, 'Calmer than you')).toBeVisible();
    },
  },
  {
    name: 'practice-complete',
    async arrange({ account, app, page, simulator }) {
      await app.open({ account });
      await openPracticePreview(page);
      await startDrive(page);
      await driveWholeRoute(simulator);
      await expect(getVisibleText(page, 'Practice complete')).toBeVisible();
    },
  },
  {
    name: 'ended-before-loop-start',
    async arrange({ account, app, page }) {
      await app.open({ account });
      await openDistantPracticePreview(page);
      await getButton(page, 'Start').click();
      await getButton(page, 'Take me to the start').click();
      await startDrive(page);
      await getButton(page, 'End drive').click();
      await expect(getButton(page, 'Save and open your route')).toBeVisible();
    },
  },
  {
    name: 'note',
    hasKeyboard: true,
    submitLabel: 'Save changes',
    async arrange(context) {
      await openRecentDrive(context, {});
      await context.page
        .getByRole('textbox')
        .fill(
          'The second roundabout was busy. Stay in the left lane next time.',
        );
    },
  },
  {
    name: 'history-long-name',
    arrange: context =>
      openRecentDrive(context, {
        dest_label: 'Carisbrooke Church of England Controlled Primary School',
        calm_rating_before: 4,
        calm_rating: 2,
        note: 'The second roundabout was busy. Stay in the left lane next time.',
      }),
  },
  {
    name: 'history-unfinished-practice',
    arrange: context =>
      openRecentDrive(context, {
        dest_label: 'Quiet streets',
        exposure_level: 1,
        practice_polyline: '_p~iF~ps|U_ulLnnqC',
        completed: false,
      }),
  },
  {
    name: 'delete-dialog',
    async arrange(context) {
      await openRecentDrive(context, {});
      await getButton(context.page, 'Delete drive').click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'unsaved-note',
    async arrange(context) {
      const { page } = context;
      await openRecentDrive(context, {});
      await page.getByRole('textbox').fill('Left lane at the lights');
      await getButton(page, 'Back').click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
];
