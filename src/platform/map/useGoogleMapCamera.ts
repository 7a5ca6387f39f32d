import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type RefObject,
} from 'react';
import type MapView from 'react-native-maps';
import type { Camera } from 'react-native-maps';
import { useIsReduceMotionEnabled } from '../../shared/hooks/useIsReduceMotionEnabled';
import { appVisibility } from '../device/appVisibility';
import { systemClock } from '../device/systemClock';
import { getCameraPose, type CameraPose, type Viewport } from './cameraPose';
import { createFollowAnimator } from './followAnimator';
import type { MapCamera, VehiclePose } from './MapView';
import { toLatLng } from './toLatLng';

const TRANSITION_DURATION_MS = 400;

export function toGoogleCamera(pose: CameraPose): Camera {
  return {
    center: toLatLng(pose.center),
    zoom: pose.zoom,
    heading: pose.headingDeg,
    pitch: pose.pitchDeg,
  };
}

/**
 * Android drops camera calls until the map is ready, and recreates the map when its
 * screen returns to the top of the stack. `readyCount` counts `onMapReady` events.
 */
export function useGoogleMapCamera(
  mapRef: RefObject<MapView | null>,
  readyCount: number,
  camera: MapCamera,
  vehicle: VehiclePose | undefined,
  viewport: Viewport,
): void {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const isAppVisible = useSyncExternalStore(
    appVisibility.subscribe,
    appVisibility.isVisible,
  );
  const [followAnimator] = useState(() =>
    createFollowAnimator(systemClock, pose =>
      mapRef.current?.setCamera(toGoogleCamera(pose)),
    ),
  );

  const moveCamera = useEffectEvent(() => {
    const pose = getCameraPose(camera, vehicle, viewport);
    if (!pose) {
      return;
    }
    if (isReduceMotionEnabled) {
      followAnimator.resetAnimation();
      mapRef.current?.setCamera(toGoogleCamera(pose));
    } else if (camera.mode === 'follow') {
      followAnimator.animateToPose(pose);
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(pose), {
        duration: TRANSITION_DURATION_MS,
      });
    }
  });

  // Only a fit depends on the viewport. Reapplying a centre would undo the driver's pan.
  const fitWidth = camera.mode === 'fit' ? viewport.width : null;
  const fitHeight = camera.mode === 'fit' ? viewport.height : null;
  useEffect(() => {
    if (readyCount > 0 && camera.mode !== 'follow') {
      moveCamera();
    }
  }, [readyCount, camera, fitWidth, fitHeight]);

  const isFollowing =
    readyCount > 0 && isAppVisible && camera.mode === 'follow';
  useEffect(() => {
    if (isFollowing) {
      moveCamera();
    }
  }, [isFollowing, camera, vehicle]);

  useEffect(() => followAnimator.resetAnimation, [followAnimator, isFollowing]);
}
