import { AppState } from 'react-native';
import type { Unsubscribe } from '../../shared/types/subscription';

export interface AppVisibility {
  isVisible(): boolean;
  /** Also fires when a system dialog closes, which can change a permission. */
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

// iOS is `inactive`, and still on screen, behind a system dialog or an incoming call.
export const appVisibility: AppVisibility = {
  isVisible: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
