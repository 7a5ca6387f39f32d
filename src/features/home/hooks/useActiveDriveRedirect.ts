import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDriveStore } from '../../drive/hooks/useDriveStore';

/** Opens Drive for a resumed drive, and for one that outlived a crashed screen. */
export function useActiveDriveRedirect() {
  const navigation = useNavigation();
  const isDriveActive = useDriveStore(view => view.status === 'active');
  useFocusEffect(
    useCallback(() => {
      if (isDriveActive) {
        navigation.navigate('Drive');
      }
    }, [isDriveActive, navigation]),
  );
}
