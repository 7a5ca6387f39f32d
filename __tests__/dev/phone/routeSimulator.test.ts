import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeLocationProvider } from '../../../dev/fakes/fakeLocation';
import { createRouteSimulator } from '../../../dev/phone/routeSimulator';
import { translatePoint } from '../../../dev/utils/translatePoint';
import { getDistanceM } from '../../../src/shared/utils/geo';

const START = { lat: 50.7, lng: -1.3 };

function startDriving() {
  const clock = createFakeClock();
  const simulator = createRouteSimulator(clock, createFakeLocationProvider());
  const fixes = [];
  simulator.locationProvider.subscribe(fix => fixes.push(fix));
  simulator.setRouteLine([START, translatePoint(START, 0, 1000)]);
  simulator.setSpeedMph(30);
  return { simulator, clock, fixes };
}

test('drives the route at the chosen speed', async () => {
  const { clock, fixes } = startDriving();
  await clock.advance(10_000);
  expect(getDistanceM(START, fixes.at(-1).point)).toBeCloseTo(134, 0);
});

test('stops when the drive ends', async () => {
  const { simulator, clock, fixes } = startDriving();
  simulator.setRouteLine(null);
  await clock.advance(1000);
  expect(fixes.at(-1).speedMps).toBe(0);
});
