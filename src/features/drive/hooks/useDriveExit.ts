import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDriveStore } from './useDriveStore';

function ignoreBackAction() {}

/** Keeps Drive open until the drive ends, then moves on. */
export function useDriveExit(navigation: ScreenProps<'Drive'>['navigation']) {
  const isActive = useDriveStore(view => view.status === 'active');
  const driveId = useDriveStore(view => view.driveId);

  usePreventRemove(isActive, ignoreBackAction);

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
