import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { buildPlan } from '../../../../dev/driveHarness/createTestController';
import {
  getPoint,
  listStraightFixes,
  MPH_30,
  setUpController,
} from '../support/driving';

const route = buildRoute([
  { lengthM: 1500, limitMph: 30 },
  {
    direction: 'right',
    lengthM: 1500,
    limitMph: 30,
    road_name: 'Mill Lane',
    stressEventType: 'right_turn_across_traffic',
  },
  {
    maneuver: 'roundabout',
    lengthM: 300,
    limitMph: 30,
    stressEventType: 'multi_lane_roundabout',
  },
]);

function startSimulation() {
  const app = setUpController();
  app.controller.startRouteSimulation(buildPlan(route));
  return app;
}

describe('a route simulation', () => {
  it('plays to the arrival with real prompts, and records nothing', async () => {
    const app = startSimulation();

    await app.clock.advance(330_000);

    expect(app.getView()).toMatchObject({ status: 'ended', driveId: null });
    expect(app.listClips('junction')).toHaveLength(2);
    expect(app.savedDrives).toEqual([]);
    expect(await app.account.storage.getAllKeys()).toEqual([]);
  });

  it('does not use the background task', () => {
    expect(startSimulation().backgroundTask.isRunning).toBe(false);
  });

  it('releases the device location at the arrival', async () => {
    const app = startSimulation();

    await app.clock.advance(330_000);

    expect(app.locationProvider.getListenerCount()).toBe(0);
  });

  it('releases the device location when it is ended', () => {
    const app = startSimulation();

    app.controller.endDrive();

    expect(app.locationProvider.getListenerCount()).toBe(0);
  });

  it('never engages the touch lock', async () => {
    const app = startSimulation();

    await app.clock.advance(30_000);

    expect(app.getView()).toMatchObject({ speedMph: 30, isTouchLocked: false });
  });

  it('skips to the whole approach of the next stress event', async () => {
    const app = startSimulation();

    app.controller.skipToStressEvent('next');
    await app.clock.advance(30_000);

    expect(app.audioLog.map(({ content }) => content)).toEqual([
      'In a quarter of a mile, turn right onto Mill Lane.',
      expect.stringContaining('junction_right'),
      'Turn right onto Mill Lane.',
    ]);
  });

  it('cannot skip beyond the last stress event', () => {
    const app = startSimulation();

    app.controller.skipToStressEvent('next');
    app.controller.skipToStressEvent('next');

    expect(app.getView().simulation).toMatchObject({
      stressEventIndex: 1,
      canSkipToNext: false,
      canSkipToPrevious: true,
    });
  });

  it('skips back to the previous stress event', () => {
    const app = startSimulation();
    app.controller.skipToStressEvent('next');
    app.controller.skipToStressEvent('next');

    app.controller.skipToStressEvent('previous');

    expect(app.getView().simulation).toMatchObject({
      stressEventIndex: 0,
      canSkipToPrevious: false,
    });
  });

  it('stays muted across a skip', () => {
    const app = startSimulation();
    app.controller.setMuted(true);

    app.controller.skipToStressEvent('next');

    expect(app.getView().isMuted).toBe(true);
  });

  it('stands still while paused, with no loss of signal', async () => {
    const app = startSimulation();
    await app.clock.advance(30_000);
    app.controller.setSimulationPaused(true);
    await app.clock.advance(2000);
    const { vehicle } = app.getView();

    await app.clock.advance(60_000);

    expect(app.getView()).toMatchObject({
      vehicle,
      guidanceStatus: 'on_route',
    });
  });
});

describe('a route simulation on a device that moves', () => {
  async function moveDevice(speedMps: number, fixCount: number) {
    const app = startSimulation();
    await app.feedFixes(listStraightFixes(getPoint(0), 0, speedMps, fixCount));
    await app.clock.advance(10_000);
    return app;
  }

  it.each([
    ['ends after three fixes at 30 mph', MPH_30, 3, 'ended'],
    ['continues after two fixes at 30 mph', MPH_30, 2, 'active'],
    ['continues at walking speed', 2, 10, 'active'],
  ])('%s', async (_, speedMps, fixCount, expectedStatus) => {
    const app = await moveDevice(speedMps, fixCount);

    expect(app.getView().status).toBe(expectedStatus);
  });

  it('says why it has ended', async () => {
    const app = await moveDevice(MPH_30, 3);

    expect(app.audioLog.at(-1)).toMatchObject({
      content: expect.stringContaining('the rehearsal has stopped'),
      result: 'finished',
    });
  });

  it('releases the audio focus after saying so', async () => {
    expect((await moveDevice(MPH_30, 3)).audioFocus.isHeld).toBe(false);
  });
});
