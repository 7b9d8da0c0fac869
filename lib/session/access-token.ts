import { jwtDecode } from 'jwt-decode';

import { ApiError, toApiError } from '@/lib/api/api-error';
import { refreshSession, type SessionResponse } from '@/lib/api/generated';

import { endSession, startSession, useSessionStore } from './session-store';

const EXPIRY_MARGIN_MS = 30_000;

/** The refresh requests in flight, by refresh token. */
const pendingRefreshes = new Map<string, Promise<void>>();

function requireSession(): SessionResponse {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError('invalid_token', 'No user is signed in', 401);
  return session;
}

async function rotateTokens(refreshToken: string): Promise<void> {
  const isCurrentSession = () => useSessionStore.getState().session?.refreshToken === refreshToken;
  try {
    const { data } = await refreshSession({ body: { refreshToken } });
    if (isCurrentSession()) startSession(data);
  } catch (error) {
    if (toApiError(error).status === 401 && isCurrentSession()) endSession('expired');
    throw error;
  } finally {
    pendingRefreshes.delete(refreshToken);
  }
}

/**
 * Return an access token that is newer than `rejectedToken`. Concurrent callers share one request.
 * A 401 response ends the session; any other failure keeps it.
 */
export async function refreshAccessToken(rejectedToken: string): Promise<string> {
  const { accessToken, refreshToken } = requireSession();
  if (accessToken !== rejectedToken) return accessToken;
  if (!pendingRefreshes.has(refreshToken)) {
    pendingRefreshes.set(refreshToken, rotateTokens(refreshToken));
  }
  await pendingRefreshes.get(refreshToken);
  return requireSession().accessToken;
}

/** Return an unexpired access token for a socket or download, which the API client cannot retry. */
export async function getValidAccessToken(): Promise<string> {
  const { accessToken } = requireSession();
  const { exp: expirySeconds = 0 } = jwtDecode(accessToken);
  const isExpiring = expirySeconds * 1000 - Date.now() < EXPIRY_MARGIN_MS;
  return isExpiring ? refreshAccessToken(accessToken) : accessToken;
}
