import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useState } from 'react';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { getDistanceM } from '../../../shared/utils/geo';
import { METERS_PER_MILE } from '../../../shared/utils/units';
import { useDriveController } from '../../drive/hooks/useDriveController';
import type { DrivePlan } from '../../drive/types';
import { useDevicePosition } from '../../location/hooks/useDevicePosition';
import { getRouteStart } from '../getRouteStart';

/** More than a route planned from the driver's position can be snapped from it. */
const MAX_START_DISTANCE_M = METERS_PER_MILE / 2;

/**
 * Removes the current preview, so that its instructor confirmation cannot be used twice.
 * A preview under it holds the route whose start this trip leads to, and stays for the arrival.
 */
function resetStackToDrive(state: NavigationState) {
  const keptRoutes = state.routes
    .slice(0, -1)
    .filter(({ name }) => name === 'Home' || name === 'RoutePreview');
  return CommonActions.reset({
    ...state,
    index: keptRoutes.length,
    routes: [...keptRoutes, { name: 'Drive' }],
  });
}

export function useDriveStart(plan: DrivePlan | undefined) {
  const navigation = useNavigation();
  const controller = useDriveController();
  const { status, refreshStatus, requestPermission } = useLocationPermission();
  const { point, isLive } = useDevicePosition();
  const [wasStartBlocked, setWasStartBlocked] = useState(false);
  const [distanceToStartM, setDistanceToStartM] = useState<number | null>(null);

  function startDrive() {
    // A second press during the transition would end this drive and start another.
    if (!plan || !navigation.isFocused()) {
      return;
    }
    controller.startDrive(plan);
    navigation.dispatch(resetStackToDrive);
  }

  /** Starts the drive, unless location is off or the route starts far from the driver. */
  async function requestStart() {
    if (!plan) {
      return;
    }
    // Android's location switch can change without the app leaving the foreground.
    const refreshedStatus = await refreshStatus();
    const currentStatus =
      refreshedStatus === 'undetermined'
        ? await requestPermission()
        : refreshedStatus;
    // Once location is allowed a trip is planned again, and the driver must see that route.
    const isPlanOutdated = status !== 'granted' && plan.source.kind === 'trip';
    if (currentStatus !== 'granted' || isPlanOutdated) {
      setWasStartBlocked(true);
      return;
    }
    const distanceM =
      point && isLive ? getDistanceM(point, getRouteStart(plan.route)) : 0;
    if (distanceM > MAX_START_DISTANCE_M) {
      setDistanceToStartM(distanceM);
    } else {
      startDrive();
    }
  }

  function startRouteSimulation() {
    if (plan && navigation.isFocused()) {
      controller.startRouteSimulation(plan);
      navigation.navigate('Drive');
    }
  }

  return {
    wasStartBlocked,
    /** Set while a distant start awaits the driver's decision. */
    distanceToStartM,
    cancelStart: () => setDistanceToStartM(null),
    requestStart,
    startDrive,
    startRouteSimulation,
  };
}
