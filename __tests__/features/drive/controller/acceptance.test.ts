import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { decodePolyline } from '../../../../src/shared/utils/polyline';
import {
  getPoint,
  listFixes,
  listFixesBetween,
  listStraightFixes,
  MPH_30,
  MPH_70,
  startDrive,
} from '../support/driving';
import {
  buildMotorwayRoute,
  leftTurnRoute,
  roundaboutRoute,
} from '../support/routes';

const deviation = listStraightFixes(getPoint(310, 60), 0, 10, 3);
const newRoute = buildRoute(
  [{ lengthM: 1500 }, { direction: 'left', lengthM: 800 }],
  getPoint(330, 60),
);

async function leaveRoute(drive: ReturnType<typeof startDrive>) {
  await drive.feedFixes([
    ...listFixesBetween(leftTurnRoute, 0, 300),
    ...deviation,
  ]);
}

describe('approaching a roundabout at 30 mph', () => {
  it('does not play the junction clip before 300 m', async () => {
    const drive = startDrive(roundaboutRoute);

    await drive.feedFixes(listFixesBetween(roundaboutRoute, 0, 685));

    expect(drive.listClips('junction')).toEqual([]);
  });

  it('plays the junction clip at 300 m', async () => {
    const drive = startDrive(roundaboutRoute);

    await drive.feedFixes(listFixesBetween(roundaboutRoute, 0, 700));

    expect(drive.getView().promptCaption).toMatch(/roundabout/i);
  });

  it('plays it once, and does not cut off the direction that follows', async () => {
    const drive = startDrive(roundaboutRoute);

    await drive.feedFixes(listFixesBetween(roundaboutRoute, 0, 1030));

    expect(drive.listClips('junction')).toMatchObject([{ result: 'finished' }]);
    expect(drive.audioLog.at(-1)).toMatchObject({
      content:
        'At the roundabout, take the second exit, straight ahead, onto the A three oh two oh.',
      result: 'finished',
    });
  });
});

describe('a direction that falls due during a check-in', () => {
  it('stops the prompt and plays at once', async () => {
    const route = buildRoute([
      { lengthM: 4650, limitMph: 60 },
      { direction: 'left', lengthM: 500 },
    ]);
    const drive = startDrive(route);
    await drive.feedFixes(listFixesBetween(route, 0, 4005, { speedMps: 5 }));

    await drive.feedFixes(listStraightFixes(getPoint(4025), 0, 25, 1));

    const [checkIn, direction] = drive.audioLog.slice(-2);
    expect(drive.listClips('quiet_checkin')).toEqual([checkIn]);
    expect(checkIn.result).toBe('stopped');
    expect(direction).toMatchObject({
      content: expect.stringContaining('turn left'),
      startTimeMs: checkIn.endTimeMs,
    });
  });
});

describe('a deviation of 60 m for three fixes', () => {
  async function driveThroughReroute() {
    const drive = startDrive(leftTurnRoute);
    drive.server.reply = newRoute;
    await leaveRoute(drive);
    await drive.feedFixes(listFixesBetween(newRoute, 10, 80));
    return drive;
  }

  it('plays the whole reroute clip', async () => {
    expect((await driveThroughReroute()).listClips('reroute')).toMatchObject([
      { result: 'finished' },
    ]);
  });

  it('draws the new route', async () => {
    expect((await driveThroughReroute()).getView().routeLine).toEqual(
      decodePolyline(newRoute.polyline),
    );
  });

  it('counts one reroute', async () => {
    const drive = await driveThroughReroute();

    drive.controller.endDrive();

    expect(drive.savedDrives).toMatchObject([{ reroutes: 1 }]);
  });

  it('leaves breadcrumbs that hold no location', async () => {
    expect((await driveThroughReroute()).crashReporter.breadcrumbs).toEqual([
      { category: 'reroute', outcome: 'requested' },
      { category: 'reroute', outcome: 'applied' },
    ]);
  });
});

describe('a route that joins a motorway', () => {
  it('plays the join, cruise and exit clips at 800 m, 10 minutes and 1.5 miles', async () => {
    const route = buildMotorwayRoute(24_000);
    const drive = startDrive(route);
    const startTimeMs = drive.clock.getTimeMs();

    await drive.feedFixes(listFixes(route, { speedMps: MPH_70 }));

    const listOffsetsM = (category: string) =>
      drive
        .listClips(category)
        .map(clip => ((clip.startTimeMs - startTimeMs) / 1000) * MPH_70);
    expect(listOffsetsM('motorway_join')).toEqual([
      expect.closeTo(3000 - 800, -1.6),
    ]);
    expect(listOffsetsM('motorway_cruise')).toEqual([
      expect.closeTo(3000 + 600 * MPH_70, -2),
    ]);
    expect(listOffsetsM('motorway_exit')).toEqual([
      expect.closeTo(27_400 - 2414, -1.6),
    ]);
  });
});

describe('leaving the route while offline', () => {
  async function driveOffline(durationS: number) {
    const drive = startDrive(leftTurnRoute);
    await leaveRoute(drive);
    await drive.feedFixes(
      listStraightFixes(getPoint(340, 60), 0, 5, durationS),
    );
    return drive;
  }

  it('plays the offline clip once in 65 s', async () => {
    expect((await driveOffline(65)).listClips('offline')).toMatchObject([
      { result: 'finished' },
    ]);
  });

  it('keeps the old route on the map', async () => {
    expect((await driveOffline(5)).getView()).toMatchObject({
      guidanceStatus: 'reroute_failed',
      routeLine: decodePolyline(leftTurnRoute.polyline),
      nextStep: null,
      speedLimitMph: null,
    });
  });

  it('sends requests 20 s apart', async () => {
    const { requests } = (await driveOffline(65)).server;

    expect(requests.map(({ timeMs }) => timeMs - requests[0].timeMs)).toEqual([
      0, 20_000, 40_000, 60_000,
    ]);
  });

  it('applies the retry once the connection returns', async () => {
    const drive = await driveOffline(10);

    drive.server.reply = buildRoute([{ lengthM: 1500 }], getPoint(500, 60));
    await drive.feedFixes(listStraightFixes(getPoint(390, 60), 0, MPH_30, 12));

    expect(drive.getView()).toMatchObject({
      guidanceStatus: 'on_route',
      routeLine: decodePolyline(drive.server.reply.polyline),
    });
  });

  it('can be ended, which stops the retries', async () => {
    const drive = await driveOffline(10);

    drive.controller.endDrive();
    await drive.clock.advance(60_000);

    expect(drive.getView().status).toBe('ended');
    expect(drive.server.requests).toHaveLength(1);
  });
});
