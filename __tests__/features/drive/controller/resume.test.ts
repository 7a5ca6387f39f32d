import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { buildPlan } from '../../../../dev/driveHarness/createTestController';
import { decodePolyline } from '../../../../src/shared/utils/polyline';
import {
  getPoint,
  listFixesBetween,
  listStraightFixes,
  setUpController,
  startDrive,
} from '../support/driving';
import { leftTurnRoute } from '../support/routes';

const MINUTE_MS = 60_000;

type Harness = ReturnType<typeof setUpController>;

async function driveToSixtyPercent() {
  const drive = startDrive(leftTurnRoute);
  await drive.feedFixes(listFixesBetween(leftTurnRoute, 0, 1210));
  return drive;
}

/** The earlier controller's clock is never advanced again, as if its process had been killed. */
async function relaunchApp(killed: Harness, delayMs = MINUTE_MS) {
  const app = setUpController({
    storage: killed.account.storage,
    startTimeMs: killed.clock.getTimeMs() + delayMs,
  });
  await app.clock.advance(0);
  return app;
}

describe('after the app is killed during a drive', () => {
  it('offers to resume', async () => {
    const app = await relaunchApp(await driveToSixtyPercent());

    expect(app.getView().resumableDrive).toEqual({
      destinationLabel: 'Library',
    });
  });

  it('resumes offline and saves exactly one drive, with both parts', async () => {
    const killed = await driveToSixtyPercent();
    const app = await relaunchApp(killed);

    app.controller.resumeDrive();
    await app.feedFixes(listFixesBetween(leftTurnRoute, 1210, 2000));

    expect([...killed.savedDrives, ...app.savedDrives]).toMatchObject([
      {
        id: killed.getView().driveId,
        completed: true,
        distance_m: expect.closeTo(1980, -2),
      },
    ]);
  });

  it('finds a vehicle that moved on while the app was not running', async () => {
    const app = await relaunchApp(await driveToSixtyPercent());

    app.controller.resumeDrive();
    await app.feedFixes(listFixesBetween(leftTurnRoute, 1700, 1750));

    expect(app.getView()).toMatchObject({
      guidanceStatus: 'on_route',
      routeProgress: expect.closeTo(0.87, 1),
    });
  });

  it('resumes the latest route after a reroute', async () => {
    const killed = startDrive(leftTurnRoute);
    const newRoute = buildRoute([{ lengthM: 1500 }], getPoint(330, 60));
    killed.server.reply = newRoute;
    await killed.feedFixes([
      ...listFixesBetween(leftTurnRoute, 0, 300),
      ...listStraightFixes(getPoint(310, 60), 0, 10, 4),
    ]);
    const app = await relaunchApp(killed);

    app.controller.resumeDrive();

    expect(app.getView().routeLine).toEqual(decodePolyline(newRoute.polyline));
  });

  it('saves the drive as unfinished when the offer is declined', async () => {
    const app = await relaunchApp(await driveToSixtyPercent());

    app.controller.dismissResumableDrive();

    expect(app.savedDrives).toMatchObject([
      { completed: false, distance_m: expect.closeTo(1200, -2) },
    ]);
  });

  it('saves the drive as unfinished on a launch over 30 minutes later', async () => {
    const app = await relaunchApp(await driveToSixtyPercent(), 31 * MINUTE_MS);

    expect(app.getView().resumableDrive).toBeNull();
    expect(app.savedDrives).toMatchObject([{ completed: false }]);
  });

  it('withdraws an offer that is still open after 30 minutes', async () => {
    const app = await relaunchApp(await driveToSixtyPercent());

    await app.clock.advance(30 * MINUTE_MS);

    expect(app.controller.resumeDrive()).toBe(false);
    expect(app.savedDrives).toHaveLength(1);
  });

  it('saves the old drive and keeps the new checkpoint when another drive starts', async () => {
    const app = await relaunchApp(await driveToSixtyPercent());
    const destination = { label: 'Station', point: getPoint(1000, -1000) };

    app.controller.startDrive(buildPlan(leftTurnRoute, { destination }));
    await app.clock.advance(0);

    expect(app.savedDrives).toMatchObject([{ dest_label: 'Library' }]);
    expect((await relaunchApp(app)).getView().resumableDrive).toEqual({
      destinationLabel: 'Station',
    });
  });

  it.each([
    ['is not JSON', '{"version":1,"val'],
    ['has another version', '{"version":0,"value":{}}'],
    ['has the wrong shape', '{"version":1,"value":{"driveId":7}}'],
  ])('offers nothing when the checkpoint %s', async (_, text) => {
    const killed = await driveToSixtyPercent();
    await killed.account.storage.setItem('activeDrive.route', text);

    expect((await relaunchApp(killed)).getView().resumableDrive).toBeNull();
  });
});

describe('the checkpoint', () => {
  it('is removed when the drive ends', async () => {
    const drive = await driveToSixtyPercent();

    drive.controller.endDrive();
    await drive.clock.advance(0);

    expect(await drive.account.storage.getAllKeys()).toEqual([]);
  });

  it('is written in full after a first write that failed', async () => {
    const killed = setUpController();
    jest
      .spyOn(killed.account.storage, 'setItem')
      .mockRejectedValueOnce(new Error('The disk is full.'));
    killed.controller.startDrive(buildPlan(leftTurnRoute));
    await killed.feedFixes(listFixesBetween(leftTurnRoute, 0, 300));

    const app = await relaunchApp(killed);

    expect(app.getView().resumableDrive).toEqual({
      destinationLabel: 'Library',
    });
  });

  it('does not stop the drive when it cannot be written', async () => {
    const drive = setUpController();
    drive.account.storage.setItem = () =>
      Promise.reject(new Error('The disk is full.'));

    drive.controller.startDrive(buildPlan(leftTurnRoute));
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 0, 2000));

    expect(drive.savedDrives).toMatchObject([{ completed: true }]);
  });
});
