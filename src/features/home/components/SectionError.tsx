import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';

type Props = { message: string; onRetry: () => void };

export function SectionError({ message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-alert-outline"
      message={message}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
