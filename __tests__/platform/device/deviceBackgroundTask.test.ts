import { createDeviceBackgroundTask } from '../../../src/platform/device/deviceBackgroundTask';

const NOTIFICATION = { title: 'Steadyway', body: 'Guiding you' };

function createTask() {
  const taskProviders = new Map();
  const driveService = { startService: jest.fn(), stopService: jest.fn() };
  const task = createDeviceBackgroundTask(
    driveService,
    {
      registerHeadlessTask: (name, provider) =>
        taskProviders.set(name, provider),
    },
    { setBackgroundEnabled: jest.fn() },
  );
  // The service runs the task that `startService` named, some time later.
  function runHeadlessTask() {
    const [taskName] = driveService.startService.mock.lastCall;
    const onFinished = jest.fn();
    taskProviders.get(taskName)()().then(onFinished);
    return onFinished;
  }
  return { task, driveService, runHeadlessTask };
}

const flushPromises = () => new Promise(setImmediate);

test('keeps the headless task pending during a drive', async () => {
  const { task, runHeadlessTask } = createTask();
  await task.start(NOTIFICATION);
  const onFinished = runHeadlessTask();
  await flushPromises();
  expect(onFinished).not.toHaveBeenCalled();
});

test('ends the headless task and the service on stop', async () => {
  const { task, driveService, runHeadlessTask } = createTask();
  await task.start(NOTIFICATION);
  const onFinished = runHeadlessTask();
  task.stop();
  await flushPromises();
  expect(onFinished).toHaveBeenCalled();
  expect(driveService.stopService).toHaveBeenCalled();
});

test('ends a headless task that starts after the drive has stopped', async () => {
  const { task, runHeadlessTask } = createTask();
  await task.start(NOTIFICATION);
  task.stop();
  const onFinished = runHeadlessTask();
  await flushPromises();
  expect(onFinished).toHaveBeenCalled();
});

test('keeps the headless task of a second drive pending', async () => {
  const { task, runHeadlessTask } = createTask();
  await task.start(NOTIFICATION);
  task.stop();
  await task.start(NOTIFICATION);
  const onFinished = runHeadlessTask();
  await flushPromises();
  expect(onFinished).not.toHaveBeenCalled();
});

test('on iOS, enables background location for the drive only', async () => {
  const setBackgroundEnabled = jest.fn();
  const task = createDeviceBackgroundTask(null, {}, { setBackgroundEnabled });
  await task.start(NOTIFICATION);
  task.stop();
  expect(setBackgroundEnabled.mock.calls).toEqual([[true], [false]]);
});
