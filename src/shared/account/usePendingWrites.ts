import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Write } from '../writeQueue/Write';
import { useAccount } from './AccountContext';

/** The writes that the server does not have yet, oldest first. */
export function usePendingWrites(): Write[] {
  const { writeQueue } = useAccount();
  const pending = useStore(writeQueue.store, state => state.pending);
  return useMemo(() => pending.map(({ write }) => write), [pending]);
}
