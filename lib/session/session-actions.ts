import { endSession as revokeSession, getCurrentUser, refreshSession } from '@/lib/api/generated';

import { endSession, setSessionUser, useSessionStore, type SessionUser } from './session-store';

/** Fetch the signed-in user's profile and replace the cached one. */
export async function reloadSessionUser(): Promise<SessionUser> {
  const { data: user } = await getCurrentUser();
  setSessionUser(user);
  return user;
}

/** End the session on this device at once, then revoke it on the server if that is reachable. */
export async function signOut(): Promise<void> {
  const refreshToken = useSessionStore.getState().session?.refreshToken;
  if (!refreshToken) return;
  endSession('signedOut');
  // The stored access token may have expired, so the revocation uses a new one.
  const { data } = await refreshSession({ body: { refreshToken }, throwOnError: false });
  if (data) await revokeSession({ auth: data.accessToken, throwOnError: false });
}
