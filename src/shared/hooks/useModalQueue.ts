import { useEffect, useId, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** Longer than the fade of a `Modal`. */
const IOS_DISMISSAL_DURATION_MS = 400;

const useQueueStore = create<{ ids: string[] }>(() => ({ ids: [] }));
let lastDismissalTimeMs = -Infinity;

/**
 * Whether a requested modal may be presented now. iOS silently drops a modal that is
 * presented while another is on screen or still fading out, so modals are serialised.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const id = useId();
  const isFirst = useQueueStore(({ ids }) => ids[0] === id);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    useQueueStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useQueueStore.setState(({ ids }) => ({
        ids: ids.filter(queuedId => queuedId !== id),
      }));
  }, [id, isRequested]);

  useEffect(() => {
    if (!isFirst) {
      return;
    }
    const delayMs =
      lastDismissalTimeMs + IOS_DISMISSAL_DURATION_MS - Date.now();
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (Platform.OS === 'ios' && delayMs > 0) {
      timer = setTimeout(
        () => setIsPresented(true),
        Math.min(delayMs, IOS_DISMISSAL_DURATION_MS),
      );
    } else {
      setIsPresented(true);
    }
    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      lastDismissalTimeMs = Date.now();
    };
  }, [isFirst]);

  return isRequested && isPresented;
}
