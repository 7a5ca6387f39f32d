import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { useLocationPermission } from '../hooks/useLocationPermission';
import { Banner } from './Banner';

/** Renders nothing once navigation is allowed. */
export function LocationPermissionBanner() {
  const { t } = useTranslation();
  const { locationPermissions } = usePlatform();
  const { status, requestPermission } = useLocationPermission();

  if (status === null || status === 'granted') {
    return null;
  }
  const action =
    status === 'undetermined'
      ? {
          label: t('common.locationPermission.allow'),
          onPress: requestPermission,
        }
      : {
          label: t('common.locationPermission.openSettings'),
          onPress: () => locationPermissions.openSettings(),
        };
  return (
    <Banner
      icon="map-marker-off-outline"
      message={t(`common.locationPermission.${status}`)}
      action={action}
    />
  );
}
