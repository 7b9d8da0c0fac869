import { useState } from 'react';

import { useSessionStore, type SessionUser } from '@/lib/session/session-store';

/** Return the signed-in user. Only for components that mount while a session exists. */
export function useSessionUser(): SessionUser {
  const currentUser = useSessionStore((state) => state.session?.user);
  // A component in a portal can render once more between sign-out and its unmount.
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) throw new Error('useSessionUser was called without a session');
  return user;
}
