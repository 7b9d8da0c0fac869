import type { SessionUser } from './session-store';

export type EntryScreen = 'signIn' | 'noAccess' | 'mfaSetup' | 'main';

/** Select the part of the app that `user` may see. */
export function selectEntryScreen(user: SessionUser | undefined): EntryScreen {
  if (!user) return 'signIn';
  if (!user.orgId) return 'noAccess';
  if (user.role === 'admin' && !user.mfaEnabled) return 'mfaSetup';
  return 'main';
}
