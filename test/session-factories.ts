import { randomUUID } from 'node:crypto';

import type { SessionResponse } from '@/lib/api/generated';
import type { SessionUser } from '@/lib/session/session-store';

export function buildUser(overrides: Partial<SessionUser> = {}): SessionUser {
  return {
    id: 'user-sanne',
    orgId: 'org-maasveld',
    name: 'Sanne de Vries',
    email: 'sanne@maasveld.example',
    role: 'agent',
    language: 'en',
    avatarId: null,
    mfaEnabled: overrides.role === 'admin',
    isActive: true,
    ...overrides,
  };
}

export function buildAccessToken({ lifetimeSeconds = 900 } = {}): string {
  const claims = { jti: randomUUID(), exp: Math.floor(Date.now() / 1000) + lifetimeSeconds };
  return `header.${btoa(JSON.stringify(claims))}.signature`;
}

export function buildSession(overrides: Partial<SessionResponse> = {}): SessionResponse {
  return {
    accessToken: buildAccessToken(),
    refreshToken: randomUUID(),
    user: buildUser(),
    ...overrides,
  };
}
