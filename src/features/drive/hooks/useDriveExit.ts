import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDriveController } from './useDriveController';
import { useDriveStore } from './useDriveStore';

/** Keeps Drive open until the drive ends, then moves on. */
export function useDriveExit(navigation: ScreenProps<'Drive'>['navigation']) {
  const { endDrive } = useDriveController();
  const isActive = useDriveStore(view => view.status === 'active');
  const driveId = useDriveStore(view => view.driveId);

  // The system back action ends a route simulation, and is ignored in a real drive.
  usePreventRemove(isActive, () => {
    if (driveId === null) {
      endDrive();
    }
  });

  useEffect(() => {
    if (isActive) {
      return;
    }
    if (driveId === null) {
      navigation.goBack();
    } else {
      navigation.replace('DriveSummary', { driveId, source: 'drive' });
    }
  }, [driveId, isActive, navigation]);
}
