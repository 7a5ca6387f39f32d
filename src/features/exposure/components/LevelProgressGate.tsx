import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadErrorMessage } from '../../../shared/components/LoadErrorMessage';
import { Skeleton } from '../../../shared/components/Skeleton';
import { useLevelProgress } from '../hooks/useLevelProgress';

type Props = { children: ReactNode };

/** Shows `children` once the completions are known, so that no level looks wrongly locked. */
export function LevelProgressGate({ children }: Props) {
  const { t } = useTranslation();
  const { levels, isLoading, error, refetch } = useLevelProgress();
  if (isLoading) {
    return <Skeleton rowCount={levels.length} />;
  }
  if (error) {
    return (
      <LoadErrorMessage
        title={t('exposure.loadFailed')}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return children;
}
