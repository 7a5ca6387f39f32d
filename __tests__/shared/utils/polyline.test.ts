import {
  decodePolyline,
  encodePolyline,
} from '../../../src/shared/utils/polyline';

it('decodes a polyline at precision 6', () => {
  expect(decodePolyline('_p~iF~ps|U')).toEqual([{ lat: 3.85, lng: -12.02 }]);
});

it('encodes a line without losing a sixth decimal place', () => {
  const points = [
    { lat: 51.5074, lng: -0.1278 },
    { lat: 51.500001, lng: 0.000001 },
  ];

  expect(decodePolyline(encodePolyline(points))).toEqual(points);
});
