import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useDriveController } from '../../drive/hooks/useDriveController';
import type { DrivePlan } from '../../drive/types';

export function useDriveStart() {
  const navigation = useNavigation();
  const controller = useDriveController();
  const { status, refreshStatus, requestPermission } = useLocationPermission();
  const [wasStartBlocked, setWasStartBlocked] = useState(false);

  async function startDrive(plan: DrivePlan) {
    // Android's location switch can change without the app leaving the foreground.
    const currentStatus = await refreshStatus();
    // A second press during the transition would end this drive and start another.
    if (!navigation.isFocused()) {
      return;
    }
    if (currentStatus === 'undetermined') {
      await requestPermission();
    }
    // If location has only now been allowed, the route must first be planned from it.
    if (status !== 'granted' || currentStatus !== 'granted') {
      setWasStartBlocked(true);
      return;
    }
    controller.startDrive(plan);
    // Only Home stays under Drive, so an instructor confirmation cannot be used twice.
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'Drive' }],
      }),
    );
  }

  function startRouteSimulation(plan: DrivePlan) {
    controller.startRouteSimulation(plan);
    navigation.navigate('Drive');
  }

  return { wasStartBlocked, startDrive, startRouteSimulation };
}
