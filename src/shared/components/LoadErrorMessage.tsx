import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/getErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { StatusMessage } from './StatusMessage';

type Props = { title: string; error: unknown; onRetry: () => void };

/** Fills a screen whose data could not be loaded. */
export function LoadErrorMessage({ title, error, onRetry }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StatusMessage
      icon={isOnline ? 'cloud-question-outline' : 'cloud-off-outline'}
      tone="textSecondary"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
