import { useEffect } from 'react';
import type { Account } from '../../../shared/account/Account';
import { useAccount } from '../../../shared/account/AccountContext';
import { useDrives } from '../../history/hooks/useDrives';

/** As many as the phone stores for offline use. */
const RETAINED_PAGE_COUNT = 2;

/** Every saved drive refetches each cached page, so the later pages must not stay. */
async function dropLaterPages({ queryClient, queries }: Account) {
  const { queryKey } = queries.drives;
  const data = queryClient.getQueryData(queryKey);
  if (!data || data.pages.length <= RETAINED_PAGE_COUNT) {
    return;
  }
  queryClient.setQueryData(queryKey, {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  });
  // Replaces any request in flight, which would put the pages back.
  await queryClient.invalidateQueries({ queryKey });
}

/** Loads every page of drives, for totals, while the caller is mounted. */
export function useAllDrives() {
  const account = useAccount();
  const { drives, hasNextPage, fetchNextPage } = useDrives();

  // Runs once per page received, so a failed page is not requested in a loop.
  useEffect(() => {
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [drives.length, hasNextPage, fetchNextPage]);

  useEffect(
    () => () => {
      dropLaterPages(account);
    },
    [account],
  );

  return drives;
}
