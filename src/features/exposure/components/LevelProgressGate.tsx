import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Skeleton } from '../../../shared/components/Skeleton';
import { StatusMessage } from '../../../shared/components/StatusMessage';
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
      <StatusMessage
        icon="cloud-off-outline"
        tone="textSecondary"
        title={t('exposure.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <OfflineBanner />
      {children}
    </>
  );
}
