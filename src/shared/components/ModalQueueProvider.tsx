import { useState, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../utils/createRequiredContext';

type Props = { children: ReactNode };

interface ModalQueue {
  /** The modals that are requested, oldest first. */
  ids: string[];
  lastDismissalTimeMs: number;
}

const [ModalQueueContextProvider, useModalQueueStore] =
  createRequiredContext<StoreApi<ModalQueue>>('ModalQueueProvider');

export { useModalQueueStore };

export function ModalQueueProvider({ children }: Props) {
  const [store] = useState(() =>
    createStore<ModalQueue>(() => ({
      ids: [],
      lastDismissalTimeMs: -Infinity,
    })),
  );
  return (
    <ModalQueueContextProvider value={store}>
      {children}
    </ModalQueueContextProvider>
  );
}
