import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../../../shared/account/AccountContext';
import { getLoadStatus } from '../../../shared/account/getLoadStatus';
import { usePendingWrites } from '../../../shared/account/usePendingWrites';
import { applyWriteToCompletions } from '../../../shared/writeQueue/applyWrite';

/** Includes drives that have not been sent. */
export function useExposureCompletions() {
  const query = useQuery(useAccount().queries.completions);
  const writes = usePendingWrites();
  const completions = useMemo(
    () => writes.reduce(applyWriteToCompletions, query.data ?? []),
    [query.data, writes],
  );
  return { completions, ...getLoadStatus(query, completions.length) };
}
