import { createStore } from 'zustand/vanilla';
import type { DrivePlan } from '../types';
import { AudioOutput } from './AudioOutput';
import type { Checkpoint } from './checkpointSchemas';
import { CheckpointStore } from './CheckpointStore';
import type { DriveController } from './DriveController';
import { createCheckpoint } from './driveRecord';
import { IDLE_DRIVE_VIEW, type DriveView } from './DriveView';
import { presentDriveState, reuseIfEqual } from './presentDriveState';
import { RecordedDrive, saveCheckpointAsDrive } from './RecordedDrive';
import { RouteSimulation } from './RouteSimulation';
import type { DriveAccount, DrivePlatform, Run, RunContext } from './Run';

const RESUME_TIMEOUT_MS = 30 * 60_000;

interface ResumeOffer {
  checkpoint: Checkpoint;
  cancelExpiry: () => void;
  allowInterruptions: () => void;
}

interface ManagedDriveController extends DriveController {
  /** Reads the checkpoint of an unfinished drive. The returned function stops all activity. */
  open(): () => void;
}

export function createDriveController(
  platform: DrivePlatform,
  account: DriveAccount,
): ManagedDriveController {
  const { clock, keepAwake, crashReporter } = platform;
  const store = createStore<DriveView>(() => IDLE_DRIVE_VIEW);
  const checkpoints = new CheckpointStore(account.storage, error =>
    crashReporter.captureError(error),
  );
  const audioOutput = new AudioOutput(
    platform,
    () => account.getActiveVoiceId(),
    promptCaption => updateView({ promptCaption }),
  );
  let run: Run | null = null;
  /** Identifies the latest run, so that a late callback from an earlier one is dropped. */
  let runNumber = 0;
  let resumable: ResumeOffer | null = null;

  function isActive(): boolean {
    return store.getState().status === 'active';
  }

  function updateView(changes: Partial<DriveView>): void {
    store.setState(view => reuseIfEqual(view, { ...view, ...changes }));
  }

  function beginRun(plan: DrivePlan, driveId: string | null): RunContext {
    const ownNumber = ++runNumber;
    run?.end();
    keepAwake.setEnabled(true);
    updateView({
      ...IDLE_DRIVE_VIEW,
      status: 'active',
      driveId,
      destination: plan.destination,
      resumableDrive: store.getState().resumableDrive,
    });
    return {
      platform,
      account,
      audioOutput,
      presentState(state, overrides) {
        updateView({
          ...presentDriveState(state, store.getState(), clock.getTimeMs()),
          ...overrides,
        });
      },
      onEnded() {
        if (ownNumber === runNumber) {
          keepAwake.setEnabled(false);
          updateView({ status: 'ended', isTouchLocked: false });
        }
      },
    };
  }

  function beginRecordedDrive(checkpoint: Checkpoint): void {
    const { plan, driveId } = checkpoint.route;
    run = new RecordedDrive(beginRun(plan, driveId), checkpoints, checkpoint);
  }

  function getResumeTimeLeftMs({ progress }: Checkpoint): number {
    return progress.savedAtMs + RESUME_TIMEOUT_MS - clock.getTimeMs();
  }

  /** Passes the offered checkpoint to `consume`, and allows interruptions only once it is done. */
  function takeResumable(
    consume: (checkpoint: Checkpoint) => Promise<void> | void,
  ): void {
    if (!resumable) {
      return;
    }
    const { checkpoint, cancelExpiry, allowInterruptions } = resumable;
    resumable = null;
    cancelExpiry();
    updateView({ resumableDrive: null });
    Promise.resolve(consume(checkpoint)).then(allowInterruptions);
  }

  function saveUnfinished(checkpoint: Checkpoint): Promise<void> {
    return saveCheckpointAsDrive(
      { account, platform },
      checkpoints,
      checkpoint,
      false,
    );
  }

  function dismissResumableDrive(): void {
    takeResumable(saveUnfinished);
  }

  function offerResume(checkpoint: Checkpoint): void {
    const timeLeftMs = getResumeTimeLeftMs(checkpoint);
    if (timeLeftMs <= 0 || run instanceof RecordedDrive) {
      saveUnfinished(checkpoint);
      return;
    }
    resumable = {
      checkpoint,
      cancelExpiry: clock.setTimeout(dismissResumableDrive, timeLeftMs),
      allowInterruptions: account.deferInterruptions(),
    };
    const destinationLabel = checkpoint.route.plan.destination.label;
    updateView({ resumableDrive: { destinationLabel } });
  }

  return {
    store,
    dismissResumableDrive,
    startDrive(plan) {
      dismissResumableDrive();
      beginRecordedDrive(createCheckpoint(plan, clock.getTimeMs()));
    },
    resumeDrive() {
      // Timers do not run while the app is suspended, so the expiry may be overdue.
      const canResume =
        resumable !== null && getResumeTimeLeftMs(resumable.checkpoint) > 0;
      takeResumable(canResume ? beginRecordedDrive : saveUnfinished);
      return canResume;
    },
    startRouteSimulation(plan) {
      run = new RouteSimulation(beginRun(plan, null), plan);
    },
    skipToStressEvent(target) {
      if (run instanceof RouteSimulation && isActive()) {
        run.skipToStressEvent(target);
      }
    },
    setSimulationPaused(isPaused) {
      if (run instanceof RouteSimulation && isActive()) {
        run.setPaused(isPaused);
      }
    },
    setMuted: isMuted => run?.setMuted(isMuted),
    endDrive() {
      if (isActive()) {
        run?.end();
      }
    },
    open() {
      let isOpen = true;
      checkpoints.read().then(checkpoint => {
        if (checkpoint && isOpen) {
          offerResume(checkpoint);
        }
      });
      return () => {
        isOpen = false;
        // The checkpoint stays on disk for the next launch.
        takeResumable(() => undefined);
        run?.suspend();
        run = null;
        keepAwake.setEnabled(false);
        updateView(IDLE_DRIVE_VIEW);
      };
    },
  };
}
