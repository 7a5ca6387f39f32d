import type { KeyValueStorage } from '../../../platform/storage/KeyValueStorage';
import {
  createStoredValue,
  type StoredValue,
} from '../../../shared/storage/storedValue';
import { createSerialExecutor } from '../../../shared/utils/createSerialExecutor';
import {
  progressCheckpointSchema,
  routeCheckpointSchema,
  type Checkpoint,
} from './checkpointSchemas';

const VERSION = 1;

/** Holds the one drive in progress. Operations run in order, and a failure never stops a drive. */
export class CheckpointStore {
  private readonly route: StoredValue<Checkpoint['route']>;
  private readonly progress: StoredValue<Checkpoint['progress']>;
  private readonly runSerially = createSerialExecutor();
  private writtenRoute: Checkpoint['route'] | null = null;
  private latestDriveId: string | null = null;

  constructor(
    storage: KeyValueStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.route = createStoredValue(
      storage,
      'activeDrive.route',
      VERSION,
      routeCheckpointSchema,
    );
    this.progress = createStoredValue(
      storage,
      'activeDrive.progress',
      VERSION,
      progressCheckpointSchema,
    );
  }

  read(): Promise<Checkpoint | null> {
    return this.enqueueOperation(async () => {
      const route = await this.route.read();
      const progress = await this.progress.read();
      if (!route || progress?.driveId !== route.driveId) {
        return null;
      }
      // The app can be killed between the two writes that follow a reroute.
      const isForThisRoute =
        progress.totals.rerouteCount === route.rerouteCount;
      const totals = { ...progress.totals, rerouteCount: route.rerouteCount };
      return {
        route,
        progress: isForThisRoute
          ? progress
          : { ...progress, progressM: 0, totals },
      };
    });
  }

  /** The route is large, so it is written only when its reference has changed. */
  write({ route, progress }: Checkpoint): void {
    this.latestDriveId = route.driveId;
    this.enqueueOperation(async () => {
      if (route !== this.writtenRoute) {
        await this.route.write(route);
        this.writtenRoute = route;
      }
      await this.progress.write(progress);
    });
  }

  /** Does nothing if a later drive has replaced `driveId`. */
  remove(driveId: string): void {
    if (this.latestDriveId !== null && this.latestDriveId !== driveId) {
      return;
    }
    this.enqueueOperation(async () => {
      this.writtenRoute = null;
      await this.progress.remove();
      await this.route.remove();
    });
  }

  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    return this.runSerially(operation).catch(error => {
      this.reportError(error);
      return null;
    });
  }
}
