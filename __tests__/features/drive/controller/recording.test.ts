import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import { buildPlan } from '../../../../dev/driveHarness/createTestController';
import type { DrivePlan } from '../../../../src/features/drive/types';
import { getDistanceM } from '../../../../src/shared/utils/geo';
import { decodePolyline } from '../../../../src/shared/utils/polyline';
import {
  getPoint,
  listFixes,
  listFixesBetween,
  listStraightFixes,
  startDrive,
} from '../support/driving';
import { leftTurnRoute, loopRoute } from '../support/routes';

const practice: Partial<DrivePlan> = { source: { kind: 'practice', level: 2 } };

async function completeDrive(route = leftTurnRoute, plan?: Partial<DrivePlan>) {
  const drive = startDrive(route, plan);
  await drive.feedFixes(listFixes(route));
  return drive;
}

async function leaveLoop(plan: Partial<DrivePlan>) {
  const drive = startDrive(loopRoute, plan);
  drive.server.reply = buildRoute([{ lengthM: 300 }], getPoint(520, 60));
  await drive.feedFixes([
    ...listFixesBetween(loopRoute, 0, 500),
    ...listStraightFixes(getPoint(500, 60), 0, 10, 3),
  ]);
  return drive;
}

describe('saving a drive', () => {
  it('records an arrival as completed, with its figures', async () => {
    const drive = await completeDrive(leftTurnRoute, { calmRatingBefore: 2 });

    expect(drive.savedDrives).toMatchObject([
      {
        id: drive.getView().driveId,
        completed: true,
        dest_label: 'Library',
        distance_m: expect.closeTo(1990, -2),
        duration_s: expect.closeTo(148, -1),
        planned_distance_m: 2000,
        prompts_played: 2,
        calm_rating_before: 2,
        exposure_level: null,
        practice_polyline: null,
      },
    ]);
  });

  it('records an ended drive as unfinished, once however often End is pressed', async () => {
    const drive = startDrive(leftTurnRoute);
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 0, 500));

    drive.controller.endDrive();
    drive.controller.endDrive();

    expect(drive.savedDrives).toMatchObject([{ completed: false }]);
  });

  it('does not save again when End is pressed after the arrival', async () => {
    const drive = await completeDrive();

    drive.controller.endDrive();

    expect(drive.savedDrives).toHaveLength(1);
  });

  it('still ends, and reports the error, when the save fails', async () => {
    const drive = startDrive(leftTurnRoute);
    drive.account.saveDrive = () =>
      Promise.reject(new Error('The disk is full.'));

    drive.controller.endDrive();
    await drive.clock.advance(0);

    expect(drive.getView().status).toBe('ended');
    expect(drive.crashReporter.errors).toHaveLength(1);
  });

  it('keeps the duration right when the clock is set back during the drive', async () => {
    const drive = startDrive(leftTurnRoute);
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 0, 500));
    const { getTimeMs } = drive.clock;

    drive.clock.getTimeMs = () => getTimeMs() - 3_600_000;
    await drive.feedFixes(listFixesBetween(leftTurnRoute, 500, 2000));

    expect(drive.savedDrives).toMatchObject([
      { completed: true, duration_s: expect.closeTo(148, -1) },
    ]);
  });
});

describe('a second drive straight after the first', () => {
  it('starts with fresh counters, prompts and arrival', async () => {
    const drive = await completeDrive();

    drive.controller.startDrive(buildPlan(leftTurnRoute));
    await drive.feedFixes(listFixes(leftTurnRoute));

    const [first, second] = drive.savedDrives;
    expect(second.id).not.toBe(first.id);
    expect(second).toMatchObject({
      distance_m: first.distance_m,
      prompts_played: first.prompts_played,
      completed: true,
    });
  });

  it('is not muted by the first', async () => {
    const drive = startDrive(leftTurnRoute);
    drive.controller.setMuted(true);

    drive.controller.startDrive(buildPlan(leftTurnRoute));
    await drive.clock.advance(1000);

    expect(drive.getView()).toMatchObject({ status: 'active', isMuted: false });
  });
});

describe('device services', () => {
  const getServices = (drive: ReturnType<typeof startDrive>) => [
    drive.keepAwake.isEnabled,
    drive.backgroundTask.isRunning,
    drive.locationProvider.getListenerCount() > 0,
    drive.interruptions.store.getState().deferralCount > 0,
  ];

  it('are all held during a drive', () => {
    expect(getServices(startDrive(leftTurnRoute))).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it('are all released after the arrival', async () => {
    expect(getServices(await completeDrive())).toEqual([
      false,
      false,
      false,
      false,
    ]);
  });

  it('are all released when the controller closes during a drive', () => {
    const drive = startDrive(leftTurnRoute);

    drive.close();

    expect(getServices(drive)).toEqual([false, false, false, false]);
  });
});

describe('a practice drive', () => {
  it('is completed by driving the whole loop', async () => {
    expect(
      (await completeDrive(loopRoute, practice)).savedDrives,
    ).toMatchObject([
      {
        completed: true,
        exposure_level: 2,
        practice_polyline: loopRoute.polyline,
      },
    ]);
  });

  it('is not completed by arriving after under 80% of the planned distance', async () => {
    const drive = await leaveLoop(practice);

    await drive.feedFixes(listFixes(drive.server.reply!));

    expect(drive.savedDrives).toMatchObject([
      { completed: false, planned_distance_m: 4000 },
    ]);
  });

  it.each([
    [4900, true],
    [5100, false],
  ])(
    'of about 4,000 m against a plan of %i m has completed = %s',
    async (plannedM, completed) => {
      const drive = await completeDrive(
        { ...loopRoute, distance_m: plannedM },
        practice,
      );

      expect(drive.savedDrives).toMatchObject([{ completed }]);
    },
  );

  it('is not completed when it is ended just short of the end', async () => {
    const drive = startDrive(loopRoute, practice);
    await drive.feedFixes(listFixesBetween(loopRoute, 0, 3800));

    drive.controller.endDrive();

    expect(drive.savedDrives).toMatchObject([{ completed: false }]);
  });

  it('rejoins the part of the loop that is not yet driven', async () => {
    const [{ path, body }] = (await leaveLoop(practice)).server.requests;

    const [firstPoint] = decodePolyline(body.remaining_polyline as string);
    expect({ path, level: body.level }).toEqual({
      path: '/route/rejoin',
      level: 2,
    });
    expect(getDistanceM(firstPoint, getPoint(500))).toBeLessThan(15);
  });
});

describe('a reroute request', () => {
  it('rejoins an imported route with no level', async () => {
    const drive = await leaveLoop({ source: { kind: 'imported' } });

    expect(drive.server.requests).toMatchObject([
      { path: '/route/rejoin', body: { level: null } },
    ]);
  });

  it('keeps the limits of a trip', async () => {
    const drive = await leaveLoop({
      source: {
        kind: 'trip',
        routePreference: 'fastest',
        avoidMotorways: true,
        avoidTraffic: true,
      },
      hasApprovedInstructor: true,
    });

    expect(drive.server.requests).toMatchObject([
      {
        path: '/route',
        body: {
          route_preference: 'fastest',
          avoid_motorways: true,
          avoid_traffic: true,
          has_approved_instructor: true,
          heading_deg: 0,
        },
      },
    ]);
  });
});
