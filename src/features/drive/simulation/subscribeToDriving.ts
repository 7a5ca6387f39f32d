import type { LocationProvider } from '../../../platform/location/LocationProvider';
import type { Unsubscribe } from '../../../shared/types/subscription';
import { TOUCH_LOCK_SPEED_MPS } from '../engine/touchLock';

/** Indoors, a single fix can report any speed. */
const CONFIRMATION_FIX_COUNT = 3;

/** Calls `listener` when consecutive fixes show that the device is in a moving vehicle. */
export function subscribeToDriving(
  locationProvider: LocationProvider,
  listener: () => void,
): Unsubscribe {
  let fastFixCount = 0;
  return locationProvider.subscribe(({ speedMps }) => {
    fastFixCount =
      (speedMps ?? 0) > TOUCH_LOCK_SPEED_MPS ? fastFixCount + 1 : 0;
    if (fastFixCount === CONFIRMATION_FIX_COUNT) {
      listener();
    }
  });
}
