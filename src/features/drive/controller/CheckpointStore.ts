import type { KeyValueStorage } from '../../../platform/storage/KeyValueStorage';
import {
  createStoredValue,
  type StoredValue,
} from '../../../shared/storage/storedValue';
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
  private writtenRoute: Checkpoint['route'] | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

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
    return this.enqueue(async () => {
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
    const isNewRoute = route !== this.writtenRoute;
    this.writtenRoute = route;
    this.enqueue(async () => {
      if (isNewRoute) {
        await this.route.write(route);
      }
      await this.progress.write(progress);
    });
  }

  /** Does nothing if a later drive has taken the place of `driveId`. */
  remove(driveId: string): void {
    if (this.writtenRoute && this.writtenRoute.driveId !== driveId) {
      return;
    }
    this.writtenRoute = null;
    this.enqueue(async () => {
      await this.progress.remove();
      await this.route.remove();
    });
  }

  private enqueue<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    const result = this.lastOperation.then(operation).catch(error => {
      this.reportError(error);
      return null;
    });
    this.lastOperation = result;
    return result;
  }
}
