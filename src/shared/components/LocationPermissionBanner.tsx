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
      ? { label: t('home.permission.allow'), onPress: requestPermission }
      : {
          label: t('home.permission.openSettings'),
          onPress: () => locationPermissions.openSettings(),
        };
  return (
    <Banner
      icon="map-marker-off-outline"
      message={t(`home.permission.${status}`)}
      action={action}
    />
  );
}
