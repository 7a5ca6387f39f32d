export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}
