import type { UseQueryResult } from '@tanstack/react-query';

export interface LoadStatus {
  isLoading: boolean;
  /** Set only when there is nothing to show: a failed refetch keeps the cached rows. */
  error: Error | null;
  refetch: () => void;
}

export function getLoadStatus(
  query: Pick<UseQueryResult, 'data' | 'error' | 'isPending'> & {
    refetch: () => unknown;
  },
  rowCount: number,
): LoadStatus {
  const hasNothingToShow = query.data === undefined && rowCount === 0;
  return {
    isLoading: hasNothingToShow && query.isPending,
    error: hasNothingToShow ? query.error : null,
    refetch: () => query.refetch(),
  };
}
