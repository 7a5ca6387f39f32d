import { launchSavedPlaces } from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState, StateContext } from '../support/screenStates';
import { getButton, getVisibleText } from '../support/trips';

const PLACES = [
  { label: 'Home', address: '12 Clatterford Road, Carisbrooke' },
  { label: 'Work' },
  {
    label: 'Grandma and Grandad’s bungalow, Shanklin',
    address: 'Upper Hyde Farm Lane, Shanklin, Isle of Wight, PO37 7PS',
  },
];

async function openPlaces(context: StateContext, count = PLACES.length) {
  for (let index = 0; index < count; index++) {
    await context.account.addPlace(
      PLACES[index] ?? { label: `Place ${index + 1}` },
    );
  }
  await launchSavedPlaces(context);
  await expect(getButton(context.page, 'Rename Work')).toBeVisible();
}

async function renameWork({ page }: StateContext, label: string) {
  await getButton(page, 'Rename Work').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await getButton(page, 'Save').click();
}

export const states: ScreenState[] = [
  {
    name: 'loading',
    async arrange(context) {
      await context.app.stallRequests('/places');
      await launchSavedPlaces(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'empty',
    async arrange(context) {
      await launchSavedPlaces(context);
      await expect(getVisibleText(context.page, 'two taps')).toBeVisible();
    },
  },
  {
    name: 'error',
    async arrange(context) {
      await context.app.failRequests('/places');
      await launchSavedPlaces(context);
      await expect(
        getVisibleText(context.page, 'We couldn’t load'),
      ).toBeVisible();
    },
  },
  { name: '50-places', arrange: context => openPlaces(context, 50) },
  {
    name: 'offline',
    async arrange(context) {
      await openPlaces(context);
      await context.simulator.updateSettings({ isOnline: false });
    },
  },
  {
    name: 'rename',
    hasKeyboard: true,
    submitLabel: 'Save',
    async arrange(context) {
      await openPlaces(context);
      await getButton(context.page, /^Rename Grandma/).click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'rename-too-long',
    hasKeyboard: true,
    submitLabel: 'Save',
    async arrange(context) {
      await openPlaces(context);
      await renameWork(
        context,
        'The office car park round the back of the hospital',
      );
      await expect(context.page.getByRole('alert')).toBeVisible();
      await context.page.getByRole('textbox', { name: 'Name' }).focus();
    },
  },
  {
    name: 'delete-dialog',
    async arrange(context) {
      await openPlaces(context);
      await getButton(context.page, /^Delete Grandma/).click();
      await expect(context.page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'rejected-write-dialog',
    async arrange(context) {
      const { id } = await context.account.addPlace();
      await context.app.failRequests(`/places/${id}`, {
        status: 404,
        code: 'not_found',
      });
      await launchSavedPlaces(context);
      await renameWork(context, 'Office');
      await expect(getButton(context.page, 'OK')).toBeVisible();
    },
  },
];
