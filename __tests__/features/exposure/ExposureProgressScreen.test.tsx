import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import type { Drive } from '../../../src/shared/api/types';
import { buildDrive } from '../../support/accountFixtures';
import { pressControl, renderApp } from '../../support/renderApp';

function buildPracticeDrives(count: number) {
  return Array.from({ length: count }, () =>
    buildDrive({ exposure_level: 1, duration_s: 120 }),
  );
}

async function renderProgress(drives: Drive[]) {
  await renderApp({ seed: { drives } });
  await pressControl(/^Gradual Exposure/);
  await pressControl('Your progress');
}

test('totals the minutes of drives on every page', async () => {
  await renderProgress(buildPracticeDrives(200));

  expect(await screen.findByText('400')).toBeOnTheScreen();
});

test('keeps only the first 100 drives cached once it closes', async () => {
  await renderProgress(buildPracticeDrives(200));
  await screen.findByText('400');

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('See all, Recent drives');

  const [month] = screen.UNSAFE_getByType(SectionList).props.sections;
  expect(month.data).toHaveLength(100);
});

test('announces no unlocked level before the third drive', async () => {
  await renderProgress(buildPracticeDrives(2));

  await screen.findByLabelText('2 of 3 drives');

  expect(screen.queryByText(/is unlocked/)).toBeNull();
});
