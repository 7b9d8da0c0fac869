import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SessionResponse } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';

export type SessionUser = SessionResponse['user'];

/**
 * 'expired': the server rejected the refresh token, and the same user may sign in again.
 * 'signedOut': the user signed out, or a different user signed in after an expiry.
 * 'leftOrganisation': the user stays signed in, but no longer belongs to the same organisation.
 */
type SessionEndReason = 'signedOut' | 'expired' | 'leftOrganisation';

type SessionState = {
  session?: SessionResponse;
  /** The user of the last session if it expired, until the next sign-in. */
  expiredUser?: Pick<SessionUser, 'id' | 'email' | 'orgId'>;
};

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({}), {
    name: 'crewline.session',
    // The secure storage is unavailable until the entry point has registered its services.
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => getServices().secureStorage.getItem(key),
      setItem: (key, value) => getServices().secureStorage.setItem(key, value),
      removeItem: (key) => getServices().secureStorage.removeItem(key),
    })),
  }),
);

const sessionEndListeners = new Set<(reason: SessionEndReason) => void>();

/** Every store that holds a user's data subscribes at module scope, and clears that data. */
export function subscribeToSessionEnd(listener: (reason: SessionEndReason) => void): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

export function endSession(reason: SessionEndReason): void {
  const user = getSessionUser();
  const expiredUser =
    user && reason === 'expired'
      ? { id: user.id, email: user.email, orgId: user.orgId }
      : undefined;
  useSessionStore.setState({ session: undefined, expiredUser });
  sessionEndListeners.forEach((listener) => listener(reason));
}

function leaveOrganisation(session: SessionResponse): void {
  // Without an orgId the member subscriptions stop, before the listeners clear their data.
  useSessionStore.setState({ session: { ...session, user: { ...session.user, orgId: null } } });
  sessionEndListeners.forEach((listener) => listener('leftOrganisation'));
}

/** Store `session`, after clearing the data of any other user or organisation. */
export function startSession(session: SessionResponse): void {
  const previousUser = getSessionUser() ?? useSessionStore.getState().expiredUser;
  if (previousUser && previousUser.id !== session.user.id) endSession('signedOut');
  else if (previousUser?.orgId && previousUser.orgId !== session.user.orgId)
    leaveOrganisation(session);
  useSessionStore.setState({ session, expiredUser: undefined });
}

export function getSessionUser(): SessionUser | undefined {
  return useSessionStore.getState().session?.user;
}

/** Replace the cached profile, unless `user` is no longer the signed-in user. */
export function setSessionUser(user: SessionUser): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) startSession({ ...session, user });
}
