import type { GeoPoint, PositionResponse, UserResponse } from '@/lib/api/generated';

import { getDistanceMeters } from './geometry';

const MINUTE_MS = 60_000;
const STALE_AGE_MS = 15 * MINUTE_MS;

export type LocatedColleague = {
  user: UserResponse;
  point: GeoPoint;
  ageMinutes: number;
  isStale: boolean;
  distanceMeters?: number;
};

/** Join `positions` with `users`, without those that have expired since they were fetched. */
export function listLocatedColleagues(
  positions: PositionResponse[],
  users: UserResponse[],
  now: number,
): LocatedColleague[] {
  return positions.flatMap(({ userId, lat, lng, updatedAt, visibleUntil }) => {
    const user = users.find(({ id }) => id === userId);
    if (!user || now >= Date.parse(visibleUntil)) return [];
    const ageMs = Math.max(0, now - Date.parse(updatedAt));
    const ageMinutes = Math.floor(ageMs / MINUTE_MS);
    return { user, point: { lat, lng }, ageMinutes, isStale: ageMs > STALE_AGE_MS };
  });
}

export function sortByDistance(
  colleagues: LocatedColleague[],
  origin: GeoPoint,
): LocatedColleague[] {
  return colleagues
    .map((colleague) => ({
      ...colleague,
      distanceMeters: getDistanceMeters(origin, colleague.point),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
