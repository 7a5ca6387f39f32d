import { createDriveController } from '../../src/features/drive/controller/createDriveController';
import type { DriveAccount } from '../../src/features/drive/controller/Run';
import type { DrivePlan } from '../../src/features/drive/types';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createApiClient } from '../../src/shared/api/createApiClient';
import type { Drive, Profile, Route } from '../../src/shared/api/types';
import { createInterruptionGate } from '../../src/shared/account/createInterruptionGate';
import { getItem } from '../../src/shared/utils/getItem';
import { FREE_VOICE_ID } from '../../src/shared/voices';
import { createFakeAudio, createFakeAudioFocus } from '../fakes/fakeAudio';
import { createFakeClock } from '../fakes/fakeClock';
import {
  createFakeBackgroundTask,
  createFakeCrashReporter,
  createFakeKeepAwake,
} from '../fakes/fakeDevice';
import { createFakeLocationProvider } from '../fakes/fakeLocation';
import { createFakeStorage } from '../fakes/fakeStorage';

const PROFILE: Profile = {
  id: 'account',
  created_at: '2027-01-01T00:00:00Z',
  email: null,
  voice_id: FREE_VOICE_ID,
  prompt_frequency: 'normal',
  avoid_motorways: false,
  avoid_traffic: false,
  licence_type: 'full',
  is_premium: false,
  onboarding_done: true,
};

export interface TestControllerOptions {
  fetch?: PlatformServices['fetch'];
  /** Pass an earlier controller's storage to simulate a relaunch. */
  storage?: DriveAccount['storage'];
  startTimeMs?: number;
}

export function buildPlan(
  route: Route,
  overrides: Partial<DrivePlan> = {},
): DrivePlan {
  return {
    route,
    source: {
      kind: 'trip',
      routePreference: 'low_stress',
      avoidMotorways: false,
      avoidTraffic: false,
    },
    destination: {
      label: 'Library',
      point: getItem(route.steps, route.steps.length - 1).location,
    },
    hasApprovedInstructor: false,
    calmRatingBefore: null,
    ...overrides,
  };
}

/** The real controller on fake devices. It imports no component, so it also runs in plain Node. */
export function createTestController({
  fetch = () => Promise.reject(new TypeError('Network request failed')),
  storage = createFakeStorage(),
  startTimeMs,
}: TestControllerOptions = {}) {
  const clock = createFakeClock(startTimeMs);
  const audio = createFakeAudio(clock);
  const platform = {
    apiBaseUrl: 'http://api.test',
    fetch,
    clock,
    audioPlayer: audio.audioPlayer,
    speechSynthesizer: audio.speechSynthesizer,
    audioFocus: createFakeAudioFocus(),
    backgroundTask: createFakeBackgroundTask(),
    crashReporter: createFakeCrashReporter(),
    keepAwake: createFakeKeepAwake(),
    locationProvider: createFakeLocationProvider(),
  };
  const savedDrives: Drive[] = [];
  const interruptions = createInterruptionGate();
  const account: DriveAccount = {
    // Lazy, because Node's `Request` needs WebAssembly, which `--jitless` turns off.
    get apiClient() {
      return createApiClient(platform);
    },
    storage,
    async saveDrive(drive) {
      savedDrives.push(drive);
    },
    getProfile: () => PROFILE,
    getActiveVoiceId: () => FREE_VOICE_ID,
    deferInterruptions: interruptions.defer,
  };
  const controller = createDriveController(platform, account);
  const close = controller.open();
  return {
    ...platform,
    account,
    audioLog: audio.log,
    controller,
    close,
    interruptions,
    savedDrives,
  };
}
