import { METERS_PER_MILE, MPS_PER_MPH } from '../../src/shared/utils/units';
import { expect, test } from '../support/fixtures';
import { findManeuver, startDriveAndGetRoute } from '../support/plannedRoute';
import {
  BEYOND_BYPASS,
  BEYOND_MOTORWAY,
  getMotorwayNetworkStart,
  getVisibleText,
  ISLAND_HOSPITAL,
  startFastestDrive,
} from '../support/trips';

const FIX_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;

/** A clip starts on the first fix past its trigger, so up to a second's travel late. */
function expectWithinOneFix(
  distanceM: number,
  triggerDistanceM: number,
  speedMph: number,
) {
  expect(Math.abs(distanceM - triggerDistanceM)).toBeLessThanOrEqual(
    speedMph * MPS_PER_MPH + 1,
  );
}

test('plays the junction prompt once, 300 m before a roundabout, and the direction after it in full', async ({
  account,
  app,
  page,
  simulator,
}) => {
  const point = await getMotorwayNetworkStart();
  await app.open({ account, point, speedMph: 30 });
  const route = await startDriveAndGetRoute(page, BEYOND_BYPASS);
  const { startOffsetM } = findManeuver(route, 'roundabout');

  await simulator.driveUntil({ routeDistanceM: startOffsetM });

  const approachAudio = (await simulator.getAudioLog()).filter(
    entry => entry.routeDistanceM >= startOffsetM - 320,
  );
  expect(approachAudio).toMatchObject([
    { category: 'junction', result: 'finished' },
    { category: 'direction', text: expect.stringMatching(/roundabout/i) },
  ]);
  expectWithinOneFix(startOffsetM - approachAudio[0]!.routeDistanceM, 300, 30);
  await simulator.stopCar();
  await simulator.advanceClock(10_000);
  const directions = await simulator.getAudioLog('direction');
  expect(directions.at(-1)?.result).toBe('finished');
});

test('stops a quiet check-in the moment that a direction falls due', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await account.updateProfile({ avoid_motorways: true });
  const point = await getMotorwayNetworkStart();
  await app.open({ account, point, speedMph: 40 });
  const route = await startDriveAndGetRoute(page, BEYOND_MOTORWAY);
  await simulator.driveUntil({ audioStarts: 'quiet_checkin' });
  const { routeDistanceM } = await simulator.getCarStatus();
  const { startOffsetM } = findManeuver(route, 'roundabout', routeDistanceM);

  await simulator.jumpAhead(startOffsetM - routeDistanceM - 120);
  await simulator.advanceUntil({ audioStarts: 'direction' });

  const [checkIn, direction] = (await simulator.getAudioLog()).slice(-2);
  expect(checkIn).toMatchObject({
    category: 'quiet_checkin',
    result: 'stopped',
    endTimeMs: direction?.startTimeMs,
  });
});

test('answers three fixes 60 m off the route with the calm clip, a new route and one more reroute', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await startFastestDrive(page, ISLAND_HOSPITAL);
  await simulator.driveUntil({ routeDistanceM: 800 });
  const plannedLine = await simulator.getRouteLine();

  await simulator.deviate(60);
  await simulator.advanceClock(3 * FIX_INTERVAL_MS);

  expect(await simulator.getRouteLine()).not.toEqual(plannedLine);
  await simulator.driveToDestination();
  expect(await simulator.getAudioLog('reroute')).toHaveLength(1);
  const transcript = (await simulator.getAudioLog()).map(({ text }) => text);
  expect(transcript.join(' ')).not.toMatch(/recalculat/i);
  await expect(getVisibleText(page, /^1new route$/)).toBeVisible();
});

test('coaches joining, cruising on and leaving a motorway at their set distances', async ({
  account,
  app,
  page,
  simulator,
}) => {
  const point = await getMotorwayNetworkStart();
  await app.open({ account, point, speedMph: 50 });
  const route = await startDriveAndGetRoute(page, BEYOND_MOTORWAY);
  const joinOffsetM = route.motorways[0]!.startOffsetM;
  const exitOffsetM = findManeuver(route, 'motorway_exit').startOffsetM;
  await simulator.driveUntil({ routeDistanceM: joinOffsetM });
  const joinTimeMs = (await simulator.getState()).timeMs;

  await simulator.driveUntil({ routeDistanceM: exitOffsetM });

  const [join] = await simulator.getAudioLog('motorway_join');
  const [cruise] = await simulator.getAudioLog('motorway_cruise');
  const [exit] = await simulator.getAudioLog('motorway_exit');
  expectWithinOneFix(joinOffsetM - join!.routeDistanceM, 800, 50);
  expect((cruise!.startTimeMs - joinTimeMs) / MINUTE_MS).toBeCloseTo(10, 0);
  expectWithinOneFix(
    exitOffsetM - exit!.routeDistanceM,
    1.5 * METERS_PER_MILE,
    50,
  );
});

test('keeps the old route while offline, and reroutes when the connection returns', async ({
  account,
  app,
  page,
  simulator,
}) => {
  await app.open({ account });
  await startFastestDrive(page, ISLAND_HOSPITAL);
  await simulator.driveUntil({ routeDistanceM: 800 });
  const plannedLine = await simulator.getRouteLine();

  await simulator.updateSettings({ isOnline: false });
  await simulator.deviate(60);
  await simulator.advanceUntil({ audioStarts: 'offline' });

  await expect(getVisibleText(page, 'keep trying')).toBeVisible();
  expect(await simulator.getRouteLine()).toEqual(plannedLine);

  await simulator.updateSettings({ isOnline: true });
  await simulator.advanceClock(21_000);

  expect(await simulator.getRouteLine()).not.toEqual(plannedLine);
  await expect(getVisibleText(page, 'keep trying')).toBeHidden();
});
