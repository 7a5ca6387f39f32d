import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import type { ScreenProps } from '../../../shared/types/navigation';
import { formatMiles, preventLineBreaks } from '../../../shared/utils/format';
import type { DrivePlan } from '../../drive/types';
import { getRouteStart } from '../getRouteStart';

type Props = {
  plan: DrivePlan;
  distanceM: number;
  onStart: () => void;
  onClose: () => void;
};

/** The roads to a distant start are not in the preview, so this offers a route that has them. */
export function DistantStartDialog({
  plan,
  distanceM,
  onStart,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'RoutePreview'>['navigation']>();
  const isTrip = plan.source.kind === 'trip';

  function planFromDriver() {
    onClose();
    navigation.setParams({ origin: undefined });
  }

  function planTripToStart() {
    onClose();
    const point = getRouteStart(plan.route);
    navigation.push('RoutePreview', {
      kind: 'trip',
      destination: {
        label: t('routePreview.distantStart.destination', {
          name: plan.destination.label,
        }),
        point,
        placeId: `point:${point.lat},${point.lng}`,
        address: '',
      },
    });
  }

  return (
    <Dialog
      isVisible
      icon="map-marker-distance"
      title={t('routePreview.distantStart.title', {
        distance: preventLineBreaks(formatMiles(distanceM)),
      })}
      message={t(
        isTrip
          ? 'routePreview.distantStart.tripMessage'
          : 'routePreview.distantStart.fixedRouteMessage',
      )}
      onDismiss={onClose}
    >
      <Button
        label={t(
          isTrip
            ? 'routePreview.distantStart.planFromHere'
            : 'routePreview.distantStart.planToStart',
        )}
        onPress={isTrip ? planFromDriver : planTripToStart}
      />
      <Button
        variant="secondary"
        label={t('routePreview.distantStart.startAnyway')}
        onPress={onStart}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
