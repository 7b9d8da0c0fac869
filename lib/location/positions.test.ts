import { buildPosition } from '@/test/location-factories';
import { buildUser } from '@/test/session-factories';

import { listLocatedColleagues, sortByDistance } from './positions';

const MINUTE_MS = 60_000;
const user = buildUser();
const position = buildPosition();
const uploadTime = Date.parse(position.updatedAt);

test.each([
  [15 * MINUTE_MS, false],
  [15 * MINUTE_MS + 1, true],
])('at an age of %d ms, isStale is %s', (ageMs, isStale) => {
  expect(listLocatedColleagues([position], [user], uploadTime + ageMs)).toMatchObject([
    { isStale },
  ]);
});

test.each([
  [120 * MINUTE_MS - 1, 1],
  [120 * MINUTE_MS, 0],
])('at an age of %d ms, %d cached position is listed', (ageMs, expectedCount) => {
  expect(listLocatedColleagues([position], [user], uploadTime + ageMs)).toHaveLength(expectedCount);
});

test('a device clock behind the server gives no negative age', () => {
  const [colleague] = listLocatedColleagues([position], [user], uploadTime - MINUTE_MS);

  expect(colleague.ageMinutes).toBe(0);
});

test('colleagues are sorted by their distance from the origin', () => {
  const colleagues = [53, 51, 52].map((lat) => ({ point: { lat, lng: 6 } }));

  const sortedColleagues = sortByDistance(colleagues, { lat: 51.1, lng: 6 });

  expect(sortedColleagues.map(({ point }) => point.lat)).toEqual([51, 52, 53]);
});
