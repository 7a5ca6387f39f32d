import type { PlatformServices } from '../../../platform/PlatformServices';
import type { Account } from '../../../shared/account/Account';
import type { DriveState } from '../engine/types';
import type { AudioOutput, AudioPlatform } from './AudioOutput';
import type { DriveView } from './DriveView';

export type DrivePlatform = AudioPlatform &
  Pick<PlatformServices, 'backgroundTask' | 'keepAwake' | 'locationProvider'>;

export type DriveAccount = Pick<
  Account,
  | 'apiClient'
  | 'storage'
  | 'saveDrive'
  | 'getProfile'
  | 'getActiveVoiceId'
  | 'deferInterruptions'
>;

/** The controller's dependencies and callbacks for one run. */
export interface RunContext {
  platform: DrivePlatform;
  account: DriveAccount;
  audioOutput: AudioOutput;
  /** `overrides` replace the fields that follow from `state`. */
  presentState(state: DriveState, overrides?: Partial<DriveView>): void;
  /** Called once, when the Drive screen should close. */
  onEnded(): void;
}

/** A recorded drive or a route simulation. */
export interface Run {
  setMuted(isMuted: boolean): void;
  /** Stops the audio at once, even after the arrival. It can be called more than once. */
  end(): void;
  /** Stops without ending, as when the app's tree unmounts. */
  suspend(): void;
}
