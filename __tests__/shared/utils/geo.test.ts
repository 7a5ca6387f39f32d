import { translatePoint } from '../../../dev/utils/translatePoint';
import {
  getBearingDeg,
  getBearingDifferenceDeg,
  getDistanceM,
} from '../../../src/shared/utils/geo';

const london = { lat: 51.5074, lng: -0.1278 };

describe('geo', () => {
  it('measures London to Edinburgh as 534 km', () => {
    expect(
      getDistanceM(london, { lat: 55.9533, lng: -3.1883 }) / 1000,
    ).toBeCloseTo(534, 0);
  });

  it.each([0, 45, 180, 270])(
    'translates a point 500 m on a bearing of %i degrees',
    bearingDeg => {
      const point = translatePoint(london, bearingDeg, 500);

      expect(getDistanceM(london, point)).toBeCloseTo(500, 1);
      expect(getBearingDeg(london, point)).toBeCloseTo(bearingDeg, 3);
    },
  );

  it('measures the difference between bearings across north', () => {
    expect(getBearingDifferenceDeg(350, 10)).toBe(20);
  });
});
