/** Keeps location, timers, requests and audio running while the screen is off. */
export interface BackgroundTask {
  /** Must be called while the app is visible. Android shows `notification` until `stop`. */
  start(notification: { title: string; body: string }): Promise<void>;
  stop(): void;
}
