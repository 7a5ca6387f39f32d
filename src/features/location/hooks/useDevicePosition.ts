import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import type { LocationFix } from '../../../platform/location/LocationProvider';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import type { Point } from '../../../shared/api/types';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { createStoredValue } from '../../../shared/storage/storedValue';

const MAX_LIVE_AGE_MS = 60_000;
const PERSIST_INTERVAL_MS = 30_000;
const LATEST_FIX_KEY = ['latestFix'];
const pointSchema = z.object({ lat: z.number(), lng: z.number() });

interface DevicePosition {
  /** The latest position, from this launch or an earlier one. */
  point: Point | null;
  isLive: boolean;
  isLoading: boolean;
}

/** Watches the device only while the calling screen is focused. */
export function useDevicePosition(): DevicePosition {
  const { clock, crashReporter, locationProvider } = usePlatform();
  const { storage } = useAccount();
  const { status } = useLocationPermission();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const storedPoint = useMemo(
    () => createStoredValue(storage, 'lastKnownPosition', 1, pointSchema),
    [storage],
  );

  // The account's query cache shares the fix between screens and drops it at sign-out.
  const { data: latestFix } = useQuery<LocationFix>({
    queryKey: LATEST_FIX_KEY,
    queryFn: skipToken,
    subscribed: isFocused,
  });
  const storedQuery = useQuery({
    queryKey: ['lastKnownPosition'],
    queryFn: () => storedPoint.read(),
    staleTime: Infinity,
  });

  const isGranted = status === 'granted';
  useEffect(() => {
    if (!isGranted || !isFocused) {
      return;
    }
    let persistedTimeMs = -Infinity;
    return locationProvider.subscribe(fix => {
      queryClient.setQueryData(LATEST_FIX_KEY, fix);
      if (fix.timestampMs - persistedTimeMs >= PERSIST_INTERVAL_MS) {
        persistedTimeMs = fix.timestampMs;
        storedPoint.write(fix.point).catch(crashReporter.captureError);
      }
    });
  }, [
    crashReporter,
    isFocused,
    isGranted,
    locationProvider,
    queryClient,
    storedPoint,
  ]);

  return {
    point: latestFix?.point ?? storedQuery.data ?? null,
    isLive:
      isGranted &&
      latestFix !== undefined &&
      clock.getTimeMs() - latestFix.timestampMs <= MAX_LIVE_AGE_MS,
    isLoading: status === null || storedQuery.isPending,
  };
}
