import { expect, type Page } from '@playwright/test';
import type { AudioLogEntry } from '../../dev/preview/simulator/audioLog';
import type {
  Simulator,
  StopCondition,
} from '../../dev/preview/simulator/createSimulator';
import type { DeviceSettings } from '../../dev/preview/simulator/deviceState';

/** Simulated time. A condition that is not met within it fails the test. */
const MAX_WAIT_MS = 90 * 60 * 1000;

type MethodName = Exclude<keyof Simulator, 'locationProvider'>;

/**
 * Controls the simulator in `page`. Driving or advancing pauses the clock, which then
 * moves only when a test moves it, until the drive ends or `timeScale` is set again.
 */
export function createSimulatorControl(page: Page) {
  function callMethod<Name extends MethodName>(
    methodName: Name,
    ...methodArguments: Parameters<Simulator[Name]>
  ) {
    return page.evaluate(
      ([name, values]) => Reflect.apply(window.simulator![name], null, values),
      [methodName as MethodName, methodArguments as unknown[]] as const,
    ) as Promise<Awaited<ReturnType<Simulator[Name]>>>;
  }

  const updateSettings = (changes: Partial<DeviceSettings>) =>
    callMethod('updateSettings', changes);

  async function advanceClock(durationMs: number) {
    await updateSettings({ timeScale: 0 });
    await callMethod('advanceClock', durationMs);
  }

  async function advanceUntil(condition: StopCondition) {
    await updateSettings({ timeScale: 0 });
    const isMet = await callMethod('advanceClock', MAX_WAIT_MS, condition);
    expect(isMet, `waiting for ${JSON.stringify(condition)}`).toBe(true);
  }

  async function startCar() {
    await updateSettings({ timeScale: 0 });
    await page.waitForFunction(() => window.simulator?.getCarStatus().hasRoute);
    await callMethod('setMoving', true);
  }

  async function driveUntil(condition: StopCondition) {
    await startCar();
    await advanceUntil(condition);
  }

  return {
    updateSettings,
    advanceClock,
    advanceUntil,
    driveUntil,
    async driveFor(durationMs: number) {
      await startCar();
      await advanceClock(durationMs);
    },
    /** Drives until Drive closes, then lets the clock run again. */
    async driveToDestination() {
      await driveUntil({ event: 'drive_ended' });
      await updateSettings({ timeScale: 1 });
    },
    stopCar: () => callMethod('setMoving', false),
    jumpAhead: (distanceM: number) => callMethod('jumpAhead', distanceM),
    deviate: (offsetM: number) => callMethod('deviate', offsetM),
    getState: () => callMethod('getState'),
    getCarStatus: () => callMethod('getCarStatus'),
    getDeviceStatus: () => callMethod('getDeviceStatus'),
    getRouteLine: () => callMethod('getRouteLine'),
    async getAudioLog(category?: AudioLogEntry['category']) {
      const entries = await callMethod('getAudioLog');
      return entries.filter(entry => !category || entry.category === category);
    },
  };
}

export type SimulatorControl = ReturnType<typeof createSimulatorControl>;
