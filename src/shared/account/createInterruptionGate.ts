import { createStore, type StoreApi } from 'zustand';

export interface InterruptionGate {
  store: StoreApi<{ deferralCount: number }>;
  /** Defers interruptions until the returned function is called. */
  defer(): () => void;
  /** Runs `callback` now, or when the last deferral ends. */
  runWhenAllowed(callback: () => void): void;
}

export function createInterruptionGate(): InterruptionGate {
  const store = createStore(() => ({ deferralCount: 0 }));
  const deferrals = new Set<symbol>();
  const deferredCallbacks = new Set<() => void>();

  function applyDeferrals() {
    store.setState({ deferralCount: deferrals.size });
    if (deferrals.size === 0) {
      const callbacks = [...deferredCallbacks];
      deferredCallbacks.clear();
      callbacks.forEach(callback => callback());
    }
  }

  return {
    store,
    defer() {
      const deferral = Symbol();
      deferrals.add(deferral);
      applyDeferrals();
      return () => {
        deferrals.delete(deferral);
        applyDeferrals();
      };
    },
    runWhenAllowed(callback) {
      deferredCallbacks.add(callback);
      applyDeferrals();
    },
  };
}
