import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Profile } from '../api/types';
import { applyWriteToProfile } from '../writeQueue/applyWrite';
import { useAccount } from './AccountContext';
import { usePendingWrites } from './usePendingWrites';

/** Includes unsent changes. */
export function useProfile(): Profile {
  const { data } = useQuery(useAccount().queries.profile);
  const writes = usePendingWrites();
  return useMemo(() => {
    if (!data) {
      throw new Error('useProfile must be called inside ProfileGate.');
    }
    return writes.reduce(applyWriteToProfile, data);
  }, [data, writes]);
}
