import { NoAccessScreen } from '@/components/auth/no-access-screen';
import { SignInScreen } from '@/components/auth/sign-in-screen';
import { selectEntryScreen, type EntryScreen } from '@/lib/session/entry-screen';
import { useSessionStore } from '@/lib/session/session-store';

/** Create the `if` hook of a group whose routes exist only while `entryScreen` is selected. */
export function createEntryGuard(entryScreen: EntryScreen): () => boolean {
  return function useEntryGuard() {
    return useSessionStore((state) => selectEntryScreen(state.session?.user) === entryScreen);
  };
}

export const authGroups = {
  SignedOut: { if: createEntryGuard('signIn'), screens: { SignIn: SignInScreen } },
  WithoutOrganisation: { if: createEntryGuard('noAccess'), screens: { NoAccess: NoAccessScreen } },
};
