import {
  FIT_MARGIN,
  getCameraPose,
  interpolateCameraPose,
  MAX_FIT_ZOOM,
} from '../../../src/platform/map/cameraPose';

const VIEWPORT = { width: 256 + 2 * FIT_MARGIN, height: 256 + 2 * FIT_MARGIN };
const fitPoints = points =>
  getCameraPose({ mode: 'fit', points }, undefined, VIEWPORT);

test('fits the width of one zoom 10 tile at zoom 10', () => {
  const pose = fitPoints([
    { lat: 51, lng: 0 },
    { lat: 51, lng: 360 / 1024 },
  ]);
  expect(pose.zoom).toBeCloseTo(10);
  expect(pose.center.lng).toBeCloseTo(180 / 1024);
});

test('fits latitude on the Mercator scale', () => {
  // The zoom 2 tile north of the equator ends at 66.5133°, and its centre is at 40.9799°.
  const pose = fitPoints([
    { lat: 0, lng: 0 },
    { lat: 66.5133, lng: 0 },
  ]);
  expect(pose.zoom).toBeCloseTo(2);
  expect(pose.center.lat).toBeCloseTo(40.9799);
});

test('limits the zoom for a single point', () => {
  expect(fitPoints([{ lat: 51, lng: -1 }]).zoom).toBe(MAX_FIT_ZOOM);
});

test('has no pose for no points', () => {
  expect(fitPoints([])).toBeNull();
});

test('has a finite zoom when panels cover the whole map', () => {
  const points = [
    { lat: 51, lng: -1 },
    { lat: 52, lng: 0 },
  ];
  const { zoom } = getCameraPose({ mode: 'fit', points }, undefined, {
    width: 300,
    height: -20,
  });
  expect(Number.isFinite(zoom)).toBe(true);
});

test('turns the short way through north', () => {
  const pose = { center: { lat: 51, lng: -1 }, zoom: 17, pitchDeg: 45 };
  const { headingDeg } = interpolateCameraPose(
    { ...pose, headingDeg: 350 },
    { ...pose, headingDeg: 30 },
    0.5,
  );
  expect(headingDeg).toBe(10);
});
