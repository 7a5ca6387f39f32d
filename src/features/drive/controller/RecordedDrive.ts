import { i18n } from '../../../i18n';
import { showToast } from '../../../store/toastStore';
import { requestReroute } from '../api/requestReroute';
import { indexRoute } from '../engine/indexedRoute';
import type { DriveState, RerouteRequest } from '../engine/types';
import type { Checkpoint } from './checkpointSchemas';
import type { CheckpointStore } from './CheckpointStore';
import {
  createDriveRecord,
  getRemainingPlannedPoints,
  updateCheckpoint,
} from './driveRecord';
import { GuidanceSession } from './GuidanceSession';
import type { Run, RunContext } from './Run';

const CHECKPOINT_INTERVAL_MS = 10_000;

/** Never rejects. The checkpoint outlives a failed save, so the next launch can try again. */
export async function saveCheckpointAsDrive(
  { account, platform }: Pick<RunContext, 'account' | 'platform'>,
  checkpoints: CheckpointStore,
  checkpoint: Checkpoint,
  hasArrived: boolean,
): Promise<void> {
  try {
    await account.saveDrive(createDriveRecord(checkpoint, hasArrived));
    checkpoints.remove(checkpoint.route.driveId);
  } catch (error) {
    platform.crashReporter.captureError(error);
    showToast(i18n.t('directions.saveFailed'));
  }
}

/** A real drive: guided from the device's location, checkpointed, and saved once. */
export class RecordedDrive implements Run {
  private readonly session: GuidanceSession;
  private readonly priorDurationMs: number;
  private readonly allowInterruptions: () => void;
  private lastWriteAtMs: number;
  private hasEnded = false;

  constructor(
    private readonly context: RunContext,
    private readonly checkpoints: CheckpointStore,
    private checkpoint: Checkpoint,
  ) {
    const { platform, account, audioOutput } = context;
    const { plan, currentRoute } = checkpoint.route;
    const { progress } = checkpoint;
    this.priorDurationMs = progress.durationMs;
    this.session = new GuidanceSession({
      platform,
      audioOutput,
      locationProvider: platform.locationProvider,
      options: {
        route: indexRoute(currentRoute ?? plan.route),
        destination: plan.destination.point,
        promptFrequency: account.getProfile().prompt_frequency,
        isMuted: progress.isMuted,
        resumeFrom: progress.durationMs > 0 ? progress : undefined,
      },
      requestRoute: request => this.requestRoute(request),
      onChange: state => this.handleChange(state),
      onArrival: () => this.saveDrive(),
      onClose: () => platform.backgroundTask.stop(),
    });
    this.allowInterruptions = account.deferInterruptions();
    this.lastWriteAtMs = this.session.state.timeMs;
    this.checkpoints.write(this.refreshCheckpoint());
    platform.backgroundTask
      .start(i18n.t('directions.notification', { returnObjects: true }))
      .catch(error => platform.crashReporter.captureError(error));
    this.session.start();
    context.presentState(this.session.state);
  }

  setMuted(isMuted: boolean): void {
    this.session.dispatch({ type: 'mute_changed', isMuted });
  }

  end(): void {
    this.session.close();
    this.saveDrive();
  }

  suspend(): void {
    this.session.close();
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.checkpoints.write(this.refreshCheckpoint());
      this.allowInterruptions();
    }
  }

  private refreshCheckpoint(): Checkpoint {
    this.checkpoint = updateCheckpoint(
      this.checkpoint,
      this.session.state,
      this.priorDurationMs,
      this.context.platform.clock.getTimeMs(),
    );
    return this.checkpoint;
  }

  private requestRoute(request: RerouteRequest) {
    const checkpoint = this.refreshCheckpoint();
    return requestReroute(
      this.context.account.apiClient,
      checkpoint.route.plan,
      request,
      getRemainingPlannedPoints(checkpoint),
    );
  }

  private handleChange(state: DriveState): void {
    this.context.presentState(state);
    const isWriteDue =
      state.timeMs - this.lastWriteAtMs >= CHECKPOINT_INTERVAL_MS ||
      state.totals.rerouteCount !== this.checkpoint.route.rerouteCount;
    if (isWriteDue && !this.hasEnded) {
      this.lastWriteAtMs = state.timeMs;
      this.checkpoints.write(this.refreshCheckpoint());
    }
  }

  private async saveDrive(): Promise<void> {
    if (this.hasEnded) {
      return;
    }
    this.hasEnded = true;
    await saveCheckpointAsDrive(
      this.context,
      this.checkpoints,
      this.refreshCheckpoint(),
      this.session.state.hasArrived,
    );
    this.context.onEnded();
    this.allowInterruptions();
  }
}
