import { ForgotPasswordScreen } from '@/components/auth/forgot-password-screen';
import { NoAccessScreen } from '@/components/auth/no-access-screen';
import { ResetPasswordScreen } from '@/components/auth/reset-password-screen';
import { SignInScreen } from '@/components/auth/sign-in-screen';
import { InvitationScreen } from '@/components/invitation/invitation-screen';
import { RecoveryCodesScreen } from '@/components/mfa/recovery-codes-screen';
import { TotpChallengeScreen } from '@/components/mfa/totp-challenge-screen';
import { TotpSetupScreen } from '@/components/mfa/totp-setup-screen';
import { selectEntryScreen, type EntryScreen } from '@/lib/session/entry-screen';
import { useSessionStore } from '@/lib/session/session-store';

/** Create the `if` hook of a group whose routes exist only while `entryScreen` is selected. */
export function createEntryGuard(entryScreen: EntryScreen): () => boolean {
  return function useEntryGuard() {
    return useSessionStore((state) => selectEntryScreen(state.session?.user) === entryScreen);
  };
}

export const authGroups = {
  SignedOut: {
    if: createEntryGuard('signIn'),
    screens: { SignIn: SignInScreen, TotpChallenge: TotpChallengeScreen },
  },
  WithoutMfa: { if: createEntryGuard('mfaSetup'), screens: { RequiredTotpSetup: TotpSetupScreen } },
  WithoutOrganisation: { if: createEntryGuard('noAccess'), screens: { NoAccess: NoAccessScreen } },
};

/** These stay open when the session changes. They come last, so that none is the initial route. */
export const sessionIndependentScreens = {
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  Invitation: InvitationScreen,
  RecoveryCodes: { screen: RecoveryCodesScreen, options: { gestureEnabled: false } },
};
