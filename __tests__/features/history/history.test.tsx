import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { groupDrivesByMonth } from '../../../src/features/history/groupDrivesByMonth';
import { buildDrive } from '../../support/accountFixtures';
import { createErrorResponse } from '../../support/fakeServer';
import { pressControl, renderApp } from '../../support/renderApp';

const countListedDrives = () =>
  screen
    .UNSAFE_getByType(SectionList)
    .props.sections.flatMap(section => section.data).length;

describe('groupDrivesByMonth', () => {
  it('separates the same month of different years', () => {
    const drives = ['2027-06-20', '2027-06-10', '2026-06-15'].map(date =>
      buildDrive({ started_at: `${date}T12:00:00Z` }),
    );

    expect(groupDrivesByMonth(drives)).toEqual([
      { title: 'June 2027', data: drives.slice(0, 2) },
      { title: 'June 2026', data: drives.slice(2) },
    ]);
  });
});

describe('History', () => {
  it('loads the next page at the end of the list', async () => {
    const drives = Array.from({ length: 70 }, () => buildDrive());
    await renderApp({ seed: { drives } });
    await pressControl('See all, Recent drives');
    const heading = await screen.findByText('June 2027');
    expect(countListedDrives()).toBe(50);

    await act(async () => fireEvent(heading, 'endReached'));

    await waitFor(() => expect(countListedDrives()).toBe(70));
  });

  it('keeps the cached drives when a refetch fails', async () => {
    const { server, restart } = await renderApp({
      seed: { drives: [buildDrive({ dest_label: 'Cowes' })] },
    });
    await screen.findByText('Cowes');
    server.addRoute('GET /drives', () => createErrorResponse(503, 'down'));

    await restart();
    await pressControl('See all, Recent drives');

    expect(await screen.findByText('June 2027')).toBeVisible();
  });
});
