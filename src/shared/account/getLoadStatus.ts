import type { UseQueryResult } from '@tanstack/react-query';

interface LoadStatus {
  isLoading: boolean;
  /** Set only when there are no rows: a failed refetch keeps the cached rows. */
  error: Error | null;
  refetch: () => void;
}

export function getLoadStatus(
  query: Pick<UseQueryResult, 'data' | 'error' | 'isPending'> & {
    refetch: () => unknown;
  },
  rowCount: number,
): LoadStatus {
  const isEmpty = query.data === undefined && rowCount === 0;
  return {
    isLoading: isEmpty && query.isPending,
    error: isEmpty ? query.error : null,
    refetch: () => query.refetch(),
  };
}
