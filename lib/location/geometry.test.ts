import fc from 'fast-check';

import { formatDistance } from './formatting';
import { getDistanceMeters, getEnclosingRegion } from './geometry';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  // The documentation of the Python package haversine.
  ['Lyon to Paris', [45.7597, 4.8422], [48.8567, 2.3508], 392.217],
  // The documentation of geopy: 536.998 miles.
  ['Newport to Cleveland', [41.49008, -71.312796], [41.499498, -81.695391], 864.214],
  // Rosetta Code's haversine task, for a radius of 6,371 km.
  ['Nashville to Los Angeles', [36.12, -86.67], [33.94, -118.4], 2886.444],
])(
  'the distance of %s matches the published value',
  (_pair, [fromLat, fromLng], [toLat, toLng], expectedKilometers) => {
    const distanceMeters = getDistanceMeters(
      { lat: fromLat, lng: fromLng },
      { lat: toLat, lng: toLng },
    );

    expect(distanceMeters / 1000 / expectedKilometers).toBeCloseTo(1, 3);
  },
);

test('the distance across the antimeridian is the shorter one', () => {
  expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111_195,
    0,
  );
});

test('no distance exceeds half the circumference', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      expect(getDistanceMeters(from, to)).toBeLessThan(20_015_200);
    }),
    { seed: 1 },
  );
});

test('the enclosing region contains every point', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary), (points) => {
      const region = getEnclosingRegion(points);
      for (const { lat, lng } of points) {
        expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
        expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  [347, '350 m'],
  [998, '1 km'],
  [2140, '2.1 km'],
  [128_400, '128 km'],
])('%d metres are formatted as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});
