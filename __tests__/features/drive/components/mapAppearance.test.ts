import {
  getFollowZoom,
  getMapTheme,
} from '../../../../src/features/drive/components/mapAppearance';

const BRISTOL = { lat: 51.45, lng: -2.59 };

test('zooms out as speed rises', () => {
  expect(getFollowZoom(70)).toBeLessThan(getFollowZoom(30));
  expect(getFollowZoom(30)).toBeLessThan(getFollowZoom(0));
});

test('zooms out no further above the motorway limit', () => {
  expect(getFollowZoom(120)).toBe(getFollowZoom(70));
});

test.each([
  ['2027-06-21T18:00:00Z', 'day'],
  ['2027-12-21T18:00:00Z', 'night'],
  ['2027-12-21T12:00:00Z', 'day'],
  ['2027-06-21T01:00:00Z', 'night'],
])('the map theme in Bristol at %s is %s', (time, expectedTheme) => {
  expect(getMapTheme(Date.parse(time), BRISTOL)).toBe(expectedTheme);
});
