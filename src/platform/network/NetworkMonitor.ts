import type { Unsubscribe } from '../../shared/types/subscription';

export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
