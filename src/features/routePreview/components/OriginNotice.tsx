import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import type { TripOrigin } from '../hooks/useTripOrigin';

type Props = { origin: TripOrigin | null; onChange: () => void };

/** Says where the route starts, whenever that is not the driver's live position. */
export function OriginNotice({ origin, onChange }: Props) {
  const { t } = useTranslation();
  if (!origin || origin.source === 'live') {
    return null;
  }
  const { source, name } = origin;
  const messageKey = source === 'coverage' && !name ? 'unnamed' : source;
  return (
    <Banner
      icon="map-marker-radius-outline"
      message={t(`routePreview.origin.${messageKey}`, { name })}
      action={{ label: t('routePreview.origin.change'), onPress: onChange }}
    />
  );
}
