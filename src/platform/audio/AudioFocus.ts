import type { Unsubscribe } from '../../shared/types/subscription';

export interface AudioFocus {
  /** Ducks other apps' audio. Resolves to false if the system refuses, as in a call. */
  request(): Promise<boolean>;
  release(): void;
  /** The system does not guarantee an `ended` after each `began`. */
  subscribeToInterruptions(
    listener: (phase: 'began' | 'ended') => void,
  ): Unsubscribe;
}
