import { buildRoute } from '../../../../dev/driveHarness/buildRoute';
import type { DriveView } from '../../../../src/features/drive/controller/DriveView';
import type { Route } from '../../../../src/shared/api/types';
import {
  getPoint,
  listFixesBetween,
  listStraightFixes,
  startDrive,
} from '../support/driving';
import { buildMotorwayRoute, leftTurnRoute } from '../support/routes';

const townRoute = buildRoute([
  { lengthM: 1000, limitMph: 60 },
  {
    maneuver: 'roundabout',
    lengthM: 200,
    lanes: [{ indications: ['straight'], is_valid: true }],
    stressEventType: 'multi_lane_roundabout',
  },
  { direction: 'left', lengthM: 3400 },
]);

async function driveTo(route: Route, offsetM: number) {
  const drive = startDrive(route);
  await drive.feedFixes(listFixesBetween(route, 0, offsetM));
  return drive;
}

describe('the drive view', () => {
  it('shows the route and its first step before any fix', () => {
    expect(startDrive(leftTurnRoute).getView()).toMatchObject({
      status: 'active',
      nextStep: leftTurnRoute.steps[1],
      stepDistance: { value: '0.6', unit: 'mi' },
      speedMph: null,
    });
  });

  it('describes the approach to a manoeuvre', async () => {
    expect((await driveTo(townRoute, 820)).getView()).toMatchObject({
      nextStep: townRoute.steps[1],
      thenStep: townRoute.steps[2],
      stepDistance: { value: '200', unit: 'yd' },
      stepProgress: expect.closeTo(0.82, 1),
      lanes: townRoute.steps[1].lanes,
      aheadChips: [
        { kind: 'stress_event', stressEventType: 'multi_lane_roundabout' },
      ],
      timelineItems: [{ step: townRoute.steps[1], hasStressEvent: true }],
      speedMph: 30,
      speedLimitMph: 60,
      isTouchLocked: true,
    });
  });

  it('hides the limit on a road where none is mapped', async () => {
    expect((await driveTo(townRoute, 1100)).getView().speedLimitMph).toBeNull();
  });

  it('shows the quiet miles after the next manoeuvre', async () => {
    expect((await driveTo(townRoute, 1100)).getView().aheadChips).toEqual([
      { kind: 'quiet_stretch', mileCount: 2 },
    ]);
  });

  it('holds back a stress event’s chip until its manoeuvre is next', async () => {
    const route = buildRoute([
      { lengthM: 1000 },
      { direction: 'left', lengthM: 100 },
      {
        direction: 'right',
        lengthM: 500,
        stressEventType: 'right_turn_across_traffic',
      },
    ]);

    const beforeLeftTurn = (await driveTo(route, 900)).getView().aheadChips;
    const afterLeftTurn = (await driveTo(route, 1060)).getView().aheadChips;

    expect(beforeLeftTurn).toEqual([]);
    expect(afterLeftTurn).toMatchObject([{ kind: 'stress_event' }]);
  });

  it('warns of a motorway within a mile', async () => {
    expect(
      (await driveTo(buildMotorwayRoute(5000), 1500)).getView().aheadChips,
    ).toEqual([{ kind: 'motorway' }]);
  });

  it('keeps the position and hides the speed and limit without GPS', async () => {
    const drive = await driveTo(leftTurnRoute, 300);
    const { vehicle } = drive.getView();

    await drive.clock.advance(10_000);

    expect(drive.getView()).toMatchObject({
      guidanceStatus: 'weak_gps',
      vehicle,
      speedMph: null,
      speedLimitMph: null,
    });
  });

  it('reports the last 150 m as arriving', async () => {
    expect((await driveTo(leftTurnRoute, 1900)).getView().guidanceStatus).toBe(
      'arriving',
    );
  });

  it('changes only the fields that a fix affects', async () => {
    const drive = await driveTo(townRoute, 790);
    const before = drive.getView();

    await drive.feedFixes(listStraightFixes(getPoint(780), 0, 13.4, 1));

    const changedFields = (Object.keys(before) as (keyof DriveView)[]).filter(
      field => drive.getView()[field] !== before[field],
    );
    expect(['vehicle', 'stepProgress', 'routeProgress']).toEqual(
      expect.arrayContaining(changedFields),
    );
  });

  it('notifies no subscriber while the vehicle stands still', async () => {
    const drive = await driveTo(leftTurnRoute, 300);
    await drive.feedFixes(listStraightFixes(getPoint(300), 0, 0, 5));
    const listener = jest.fn();
    drive.controller.store.subscribe(listener);

    await drive.feedFixes(listStraightFixes(getPoint(300), 0, 0, 10));

    expect(listener).not.toHaveBeenCalled();
  });
});
