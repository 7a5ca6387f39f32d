import { useEffect } from 'react';
import { useDrives } from '../../history/hooks/useDrives';

/** Loads every page of drives, for totals. */
export function useAllDrives() {
  const { drives, hasNextPage, fetchNextPage } = useDrives();

  // Runs once per page received, so a failed page is not requested in a loop.
  useEffect(() => {
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [drives.length, hasNextPage, fetchNextPage]);

  return drives;
}
