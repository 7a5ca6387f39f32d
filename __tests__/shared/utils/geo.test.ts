import {
  decodePolyline,
  encodePolyline,
  getBearingDeg,
  getBearingDifferenceDeg,
  getDistanceM,
  translatePoint,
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

  it('decodes a polyline at precision 6', () => {
    expect(decodePolyline('_p~iF~ps|U')).toEqual([{ lat: 3.85, lng: -12.02 }]);
  });

  it('encodes a line without losing a sixth decimal place', () => {
    const points = [london, { lat: 51.500001, lng: 0.000001 }];

    expect(decodePolyline(encodePolyline(points))).toEqual(points);
  });
});
