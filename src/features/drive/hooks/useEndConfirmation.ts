import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useDriveController } from './useDriveController';
import { useDriveStore } from './useDriveStore';

const CONFIRMATION_TIMEOUT_MS = 4000;

/** While the touch lock is on, ending the drive takes a second press. */
export function useEndConfirmation() {
  const { clock } = usePlatform();
  const { endDrive } = useDriveController();
  const isTouchLocked = useDriveStore(view => view.isTouchLocked);
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false);

  useEffect(() => {
    if (!isAwaitingConfirmation) {
      return;
    }
    return clock.setTimeout(
      () => setIsAwaitingConfirmation(false),
      CONFIRMATION_TIMEOUT_MS,
    );
  }, [clock, isAwaitingConfirmation]);

  function requestEnd() {
    if (isTouchLocked && !isAwaitingConfirmation) {
      setIsAwaitingConfirmation(true);
    } else {
      endDrive();
    }
  }

  return { isTouchLocked, isAwaitingConfirmation, requestEnd };
}
