import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../../platform/network/NetworkMonitor';

/** Tells React Query when the phone is online and when the app is in the foreground. */
export function useDeviceStatusSync(networkMonitor: NetworkMonitor): void {
  useEffect(
    () =>
      networkMonitor.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
