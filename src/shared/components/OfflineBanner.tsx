import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

type Props = { message?: string };

export function OfflineBanner({ message }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Banner icon="cloud-off-outline" message={message ?? t('common.offline')} />
  );
}
