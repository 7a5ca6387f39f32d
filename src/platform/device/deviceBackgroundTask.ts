import type { AppRegistry } from 'react-native';
import type { DeviceLocationProvider } from '../location/deviceLocationProvider';
import type { Spec } from '../specs/NativeDriveService';
import type { BackgroundTask } from './BackgroundTask';

const HEADLESS_TASK_NAME = 'Drive';

/**
 * iOS keeps the app running while it receives background location, so
 * `driveService` is null there. Android needs a foreground service, and runs
 * timers in the background only while a Headless JS task is pending.
 */
export function createDeviceBackgroundTask(
  driveService: Spec | null,
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>,
  locationProvider: Pick<DeviceLocationProvider, 'setBackgroundEnabled'>,
): BackgroundTask {
  let pendingTask: Promise<void> | null = null;
  let resolveTask = () => {};

  if (driveService) {
    // A task that starts after `stop` finishes at once.
    appRegistry.registerHeadlessTask(
      HEADLESS_TASK_NAME,
      () => () => pendingTask ?? Promise.resolve(),
    );
  }

  return {
    async start({ title, body }) {
      pendingTask ??= new Promise(resolve => {
        resolveTask = resolve;
      });
      locationProvider.setBackgroundEnabled(true);
      await driveService?.startService(HEADLESS_TASK_NAME, title, body);
    },
    stop() {
      locationProvider.setBackgroundEnabled(false);
      driveService?.stopService();
      resolveTask();
      pendingTask = null;
    },
  };
}
