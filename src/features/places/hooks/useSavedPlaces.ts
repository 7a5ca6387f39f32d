import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../../shared/account/AccountContext';
import { getLoadStatus } from '../../../shared/account/getLoadStatus';
import { usePendingWrites } from '../../../shared/account/usePendingWrites';
import { applyWriteToPlaces } from '../../../shared/writeQueue/applyWrite';

/** Oldest first, including unsent changes. */
export function useSavedPlaces() {
  const query = useQuery(useAccount().queries.places);
  const writes = usePendingWrites();
  const places = useMemo(
    () => writes.reduce(applyWriteToPlaces, query.data ?? []),
    [query.data, writes],
  );
  return { places, ...getLoadStatus(query, places.length) };
}
