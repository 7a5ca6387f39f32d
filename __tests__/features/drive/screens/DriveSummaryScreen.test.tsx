import { screen, waitFor } from '@testing-library/react-native';
import type { Drive } from '../../../../src/shared/api/types';
import { buildDrive } from '../../../support/accountFixtures';
import { enterText, pressControl, renderApp } from '../../../support/renderApp';

async function renderSummary(fields: Partial<Drive> = {}) {
  const drive = buildDrive(fields);
  const { account } = await renderApp({ seed: { drives: [drive] } });
  await pressControl(new RegExp(drive.dest_label));
  return { getServerDrive: () => account.drives.get(drive.id) };
}

test('saves the rating and the trimmed note', async () => {
  const { getServerDrive } = await renderSummary();

  await pressControl('Calm');
  await enterText('Your note', ' Left lane next time ');
  await pressControl('Save changes');

  await waitFor(() =>
    expect(getServerDrive()).toMatchObject({
      calm_rating: 4,
      note: 'Left lane next time',
    }),
  );
});

test.each([
  ['Very calm', 'Calmer than you expected'],
  ['OK', 'Just as you expected'],
  ['Tense', 'Harder than you expected, and you still went'],
])('compares %p with an expected rating of 3', async (rating, expectedText) => {
  await renderSummary({ calm_rating_before: 3 });

  await pressControl(rating);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('names the limit of a note that is too long', async () => {
  await renderSummary();

  await enterText('Your note', 'a'.repeat(501));
  await pressControl('Save changes');

  expect(await screen.findByText(/500 characters/)).toBeOnTheScreen();
});

test('keeps a typed note when the driver declines to leave', async () => {
  await renderSummary();
  await enterText('Your note', 'Left lane');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Left lane')).toBeOnTheScreen();
});

test('leaves without saving once the driver confirms it', async () => {
  const { getServerDrive } = await renderSummary();
  await enterText('Your note', 'Left lane');

  await pressControl('Back');
  await pressControl('Leave without saving');

  expect(screen.queryByLabelText('Your note')).toBeNull();
  expect(getServerDrive()?.note).toBeNull();
});

test('saves a typed note before repeating a practice route', async () => {
  const { getServerDrive } = await renderSummary({
    exposure_level: 1,
    practice_polyline: '_p~iF~ps|U',
  });
  await enterText('Your note', 'Left lane');

  await pressControl('Drive this route again');

  await waitFor(() => expect(getServerDrive()?.note).toBe('Left lane'));
});

test('deletes a drive without asking about its unsaved note', async () => {
  await renderSummary();
  await enterText('Your note', 'Left lane');

  await pressControl('Delete drive');
  await pressControl(/^Delete/);

  expect(await screen.findByText('No drives yet')).toBeOnTheScreen();
});
