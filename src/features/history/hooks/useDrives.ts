import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../../shared/account/AccountContext';
import { getLoadStatus } from '../../../shared/account/getLoadStatus';
import { usePendingWrites } from '../../../shared/account/usePendingWrites';
import type { Drive } from '../../../shared/api/types';
import { applyWriteToDrives } from '../../../shared/writeQueue/applyWrite';

function compareNewestFirst(first: Drive, second: Drive): number {
  return Date.parse(second.started_at) - Date.parse(first.started_at);
}

/** The pages loaded so far, newest first, including unsent changes. */
export function useDrives() {
  const query = useInfiniteQuery(useAccount().queries.drives);
  const writes = usePendingWrites();
  const drives = useMemo(() => {
    const items = query.data?.pages.flatMap(page => page.items) ?? [];
    // A drive saved on this phone joins the first page, and may recur in a later one.
    const uniqueItems = new Map(items.map(drive => [drive.id, drive]));
    return writes
      .reduce(applyWriteToDrives, [...uniqueItems.values()])
      .sort(compareNewestFirst);
  }, [query.data, writes]);
  return {
    drives,
    ...getLoadStatus(query, drives.length),
    hasNextPage: query.hasNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    fetchNextPage: query.fetchNextPage,
  };
}
