import { useEffect, useId, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useModalQueueStore } from '../components/ModalQueueProvider';

/** Longer than the fade of a `Modal`. */
const IOS_DISMISSAL_DURATION_MS = 400;

/**
 * Whether a requested modal may be presented now. iOS silently drops a modal that is
 * presented while another is on screen or still fading out, so modals are serialised.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const id = useId();
  const store = useModalQueueStore();
  const isFirst = useStore(store, ({ ids }) => ids[0] === id);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    store.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      store.setState(({ ids }) => ({
        ids: ids.filter(queuedId => queuedId !== id),
      }));
  }, [id, isRequested, store]);

  useEffect(() => {
    if (!isFirst) {
      return;
    }
    const elapsedMs = Date.now() - store.getState().lastDismissalTimeMs;
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (Platform.OS === 'ios' && elapsedMs < IOS_DISMISSAL_DURATION_MS) {
      timer = setTimeout(() => setIsPresented(true), IOS_DISMISSAL_DURATION_MS);
    } else {
      setIsPresented(true);
    }
    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      store.setState({ lastDismissalTimeMs: Date.now() });
    };
  }, [isFirst, store]);

  return isRequested && isPresented;
}
