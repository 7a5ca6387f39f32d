import { useIsPremium } from '../../billing/hooks/useIsPremium';
import { useExposureCompletions } from '../../history/hooks/useExposureCompletions';
import { getLevelProgress, selectCurrentLevel } from '../levelProgress';

export function useLevelProgress() {
  const { completions, isLoading, error, refetch } = useExposureCompletions();
  const levels = getLevelProgress(completions, useIsPremium());
  return {
    levels,
    currentLevel: selectCurrentLevel(levels),
    completionCount: completions.length,
    isLoading,
    error,
    refetch,
  };
}
