import type { LocationSharingResponse, PositionResponse } from '@/lib/api/generated';

import { buildUser } from './session-factories';

const MAX_POSITION_AGE_MS = 2 * 3_600_000;

export function buildPosition(overrides: Partial<PositionResponse> = {}): PositionResponse {
  const now = Date.now();
  return {
    userId: buildUser().id,
    lat: 51.37,
    lng: 6.17,
    updatedAt: new Date(now).toISOString(),
    visibleUntil: new Date(now + MAX_POSITION_AGE_MS).toISOString(),
    ...overrides,
  };
}

export function buildSharing(
  overrides: Partial<LocationSharingResponse> = {},
): LocationSharingResponse {
  return {
    mode: 'off',
    isThisDevice: false,
    windows: [],
    hasOpeningHours: false,
    nextOpeningHoursWindow: null,
    nextOnCallWindow: null,
    ...overrides,
  };
}
