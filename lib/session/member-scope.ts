import { selectEntryScreen } from './entry-screen';
import { getSessionUser, useSessionStore } from './session-store';

type StartFunction = () => () => void;

/** Identify the signed-in user and organisation; undefined while the user has no access to one. */
export function getMemberKey(): string | undefined {
  const user = getSessionUser();
  return user && selectEntryScreen(user) === 'main' ? `${user.orgId}/${user.id}` : undefined;
}

/**
 * Call `startFunctions` when a user gains access to an organisation, and the stop functions that
 * they return when that access ends. Returns the stop function.
 */
export function startMemberSubscriptions(startFunctions: StartFunction[]): () => void {
  let activeMemberKey: string | undefined;
  let stopFunctions: (() => void)[] = [];

  function switchMember(memberKey: string | undefined) {
    if (memberKey === activeMemberKey) return;
    activeMemberKey = memberKey;
    stopFunctions.forEach((stopSubscription) => stopSubscription());
    stopFunctions = memberKey ? startFunctions.map((startSubscription) => startSubscription()) : [];
  }

  switchMember(getMemberKey());
  const unsubscribeFromSession = useSessionStore.subscribe(() => switchMember(getMemberKey()));
  return () => {
    unsubscribeFromSession();
    switchMember(undefined);
  };
}
