import type { StoreApi } from 'zustand';
import type { DrivePlan } from '../types';
import type { DriveView } from './DriveView';

export interface DriveController {
  store: StoreApi<DriveView>;
  /** Ends any drive in progress first. The store is `active` when this returns. */
  startDrive(plan: DrivePlan): void;
  /** Plays the route with a simulated position, and records no drive. */
  startRouteSimulation(plan: DrivePlan): void;
  /** Moves a route simulation to the approach of a stress event. */
  skipToStressEvent(target: 'previous' | 'next'): void;
  setSimulationPaused(isPaused: boolean): void;
  setMuted(isMuted: boolean): void;
  /** Saves a real drive as unfinished. Does nothing unless a drive is active. */
  endDrive(): void;
  /** Continues `resumableDrive`. Returns false if there is none or it has expired. */
  resumeDrive(): boolean;
  /** Declines `resumableDrive`, which is saved as unfinished. */
  dismissResumableDrive(): void;
}
